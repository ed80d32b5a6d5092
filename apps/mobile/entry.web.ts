// Routes load on demand. Those imported here are in the first script, so Sign-in needs no other.
import './app/_layout';
import './app/index';
import './app/sign-in';
import './bundling/offline-copy';
import 'expo-router/entry';

// In the first script, so that Sign-in waits for no other.
import './app/index';
import './app/sign-in';
// Routes load on demand. Those imported here are in the first script, so that sign-in needs no other.
import './app/_layout';
import './bundling/offline-copy';
import 'expo-router/entry';

// The system can start the app with no screen, only to deliver a position. Routes are not loaded
// then, so whatever takes part in that is imported here.
import './features/shell/report-positions';
import 'expo-router/entry';

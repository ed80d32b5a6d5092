import { resetPhone } from './state';

// The other native modules are replaced in jest.config.js. These two are parts of React Native.
jest.mock('react-native/Libraries/AppState/AppState', () => require('./modules/app-state'));
jest.mock('react-native/Libraries/Linking/Linking', () => require('./modules/linking'));

beforeEach(() => {
  resetPhone();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

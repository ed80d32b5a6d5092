// Each module of platform/ by itself. It is one file to Jest, which loads React Native per file.
afterEach(() => jest.useRealTimers());

describe('the keyboard and dialogs', () => void require('./keyboard-and-dialogs'));
describe('a second tap', () => void require('./second-tap'));
describe('the card sheet', () => void require('./card'));
describe('the device', () => void require('./device'));
describe('the map', () => void require('./map'));
describe('sign-in', () => void require('./sign-in'));
describe('push', () => void require('./push'));
// It comes before any other that kills the app, which would take its task away.
describe('location', () => void require('./location'));
describe('photos', () => void require('./photos'));
describe('storage', () => void require('./storage'));

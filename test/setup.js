import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real AppState, so that tests can send it the events that a phone does.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));
const reanimated = require('react-native-reanimated');
reanimated.setUpTests();
// The drag list passes dependency lists, which Reanimated warns about on every render.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

// The preset's TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();

let errors;

beforeEach(() => {
  errors = [];
  global.cleanups = [];
  console.error = (...args) => errors.push(format(...args));
});

afterEach(() => {
  global.cleanups.forEach(cleanUp => cleanUp());
  if (errors.length > 0) {
    throw new Error(`The test logged errors:\n${errors.join('\n')}`);
  }
});

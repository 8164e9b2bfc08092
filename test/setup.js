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
require('react-native-reanimated').setUpTests();

// The preset's TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();

let errors;

beforeEach(() => {
  errors = [];
  global.cleanups = [];
  console.error = console.warn = (...args) => errors.push(format(...args));
});

afterEach(() => {
  global.cleanups.forEach(cleanUp => cleanUp());
  if (errors.length > 0) {
    throw new Error(`The test logged errors or warnings:\n${errors.join('\n')}`);
  }
});

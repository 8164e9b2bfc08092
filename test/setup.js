import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
const reanimated = require('react-native-reanimated');
reanimated.setUpTests();
// The drag list passes dependency lists, which Reanimated warns about on every render.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

// The preset's TextInput lacks this method.
require('react-native').TextInput.prototype.setSelection = jest.fn();

let errors;

beforeEach(() => {
  errors = [];
  console.error = (...args) => errors.push(format(...args));
});

afterEach(() => {
  if (errors.length > 0) {
    throw new Error(`The test logged errors:\n${errors.join('\n')}`);
  }
});

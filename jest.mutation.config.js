// For StrykerJS, which runs one Jest project. The screens' tests are left out, as they are slow.
const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects[0],
  testTimeout,
  testPathIgnorePatterns: ['/src/screens/', '/src/services/engine/'],
};

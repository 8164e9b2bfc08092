const shared = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // The patch is on the source, which is also what Metro uses.
  moduleNameMapper: { '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|standard-navigation))',
  ],
};

function project(platform, folder) {
  return {
    ...shared,
    displayName: platform,
    // `test` is a root so that `--findRelatedTests` can follow imports through its helpers.
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    globals: { TESTED_PLATFORM: platform },
  };
}

module.exports = {
  // Only the screens depend on the platform.
  projects: [project('ios', 'src'), project('android', 'src/screens')],
  testTimeout: 60_000,
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  'cheap-ruler',
  '@notifee',
  '@shopify/flash-list',
  '@gorhom',
  'nanoevents',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

// Neither Colombo nor UTC, so that code which depends on the phone's time zone fails its tests.
process.env.TZ = 'Asia/Dubai';

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeLibraries.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  fakeTimers: { enableGlobally: true },
  // The first test of a file pays for transforming React Native on a cold cache.
  testTimeout: 120_000,
};

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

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

const sharedConfig = {
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeLibraries.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  // Without `now`, each file would start at the real time, and tests would depend on the date.
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-09T11:30+05:30') },
};

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = transform[SOURCE_PATTERN];
/** Unlike the default preset, Android's has no Babel options of its own. */
const androidBabelOptions = {
  ...babelOptions,
  caller: { ...babelOptions.caller, platform: 'android' },
};

module.exports = {
  projects: [
    // This preset resolves React Native's iOS files.
    {
      ...sharedConfig,
      preset: 'jest-expo',
      testPathIgnorePatterns: ['/node_modules/', '.android.test.'],
    },
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: ['**/*.android.test.ts'],
      transform: { [SOURCE_PATTERN]: ['babel-jest', androidBabelOptions] },
    },
  ],
  // The first test of a file pays for transforming React Native on a cold cache.
  testTimeout: 120_000,
};

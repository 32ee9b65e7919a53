const reactNativePreset = require('@react-native/jest-preset');

// Workers inherit it. Its offset from UTC exposes a time that is not localised.
process.env.TZ = 'Europe/Berlin';

const NODE_TEST_DIRECTORIES =
  '__tests__/(api|dev|integration|pmu|store|utils|validation)/';

// These packages publish ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'color[^/]*',
  'immer',
  'react-redux',
];

const baseProject = {
  clearMocks: true,
  // The time at which `jest.useFakeTimers()` starts.
  fakeTimers: {now: Date.parse('2027-01-04T09:41:00+01:00')},
};

const reactNativeProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['<rootDir>/__tests__/support/native/setUpNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpReactNativeTests.js'],
};

module.exports = {
  // With a cold cache, a file's first render transforms much of React Native.
  testTimeout: 180000,
  projects: [
    {
      ...baseProject,
      displayName: 'node',
      transform: {'\\.m?js$': 'babel-jest'},
      transformIgnorePatterns: ['node_modules/(?!get-port/)'],
      testRegex: `${NODE_TEST_DIRECTORIES}.*\\.test\\.js$`,
    },
    {
      ...reactNativeProject,
      displayName: 'ios',
      testRegex: '__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: [NODE_TEST_DIRECTORIES, '\\.android\\.test\\.'],
    },
    // The adapters and the entry point run a second time, as Android.
    {
      ...reactNativeProject,
      displayName: 'android',
      haste: {...reactNativePreset.haste, defaultPlatform: 'android'},
      testRegex: '__tests__/(services/.*|index)\\.test\\.js$',
      testPathIgnorePatterns: ['\\.ios\\.test\\.'],
    },
  ],
};

const reactNativePreset = require('@react-native/jest-preset');

const NODE_TEST_DIRECTORIES =
  '__tests__/(api|fakes|integration|pmu|store|utils|validation)/';
const PLATFORM_TEST_PATHS = '__tests__/(services/|index)';

// These packages publish ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'color[^/]*',
  'get-port',
  'immer',
  'react-redux',
];

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpTestingLibrary.js'],
};

function createPlatformProject({platform, excludedPlatform}) {
  return {
    ...reactNativeProject,
    displayName: platform,
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    setupFiles: ['<rootDir>/__tests__/support/native/setUpNativeModules.js'],
    testRegex: `${PLATFORM_TEST_PATHS}.*\\.test\\.js$`,
    testPathIgnorePatterns: [`__tests__/services/${excludedPlatform}/`],
  };
}

module.exports = {
  // With a cold cache, a file's first render transforms much of React Native.
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      transform: {'\\.m?js$': 'babel-jest'},
      transformIgnorePatterns: ['node_modules/(?!get-port/)'],
      testRegex: `${NODE_TEST_DIRECTORIES}.*\\.test\\.js$`,
    },
    {
      ...reactNativeProject,
      displayName: 'ui',
      testRegex: '__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: [NODE_TEST_DIRECTORIES, PLATFORM_TEST_PATHS],
    },
    createPlatformProject({platform: 'android', excludedPlatform: 'ios'}),
    createPlatformProject({platform: 'ios', excludedPlatform: 'android'}),
  ],
};

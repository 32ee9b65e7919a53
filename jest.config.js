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

function createPlatformProject(platform) {
  return {
    ...reactNativeProject,
    displayName: platform,
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testRegex: `${PLATFORM_TEST_PATHS}.*\\.test\\.js$`,
  };
}

module.exports = {
  // With a cold cache, a file's first render transforms much of React Native.
  testTimeout: 60000,
  projects: [
    {
      displayName: 'node',
      testRegex: `${NODE_TEST_DIRECTORIES}.*\\.test\\.js$`,
    },
    {
      ...reactNativeProject,
      displayName: 'ui',
      testRegex: '__tests__/.*\\.test\\.js$',
      testPathIgnorePatterns: [NODE_TEST_DIRECTORIES, PLATFORM_TEST_PATHS],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};

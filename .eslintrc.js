module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'vendor/'],
  env: {es2022: true},
  overrides: [
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', '__tests__/**'],
      env: {browser: true, node: true},
    },
  ],
};

/** Forbids `files` to import from dev/ and from the given parts of src/. */
function forbidImports(files, directories) {
  const group = ['dev', ...directories].map(name => `**/${name}/**`);
  const message = 'docs/architecture.md gives the direction of imports.';
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
  };
}

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'vendor/'],
  env: {es2022: true},
  overrides: [
    forbidImports(['./index.js'], []),
    forbidImports(['./App.js', 'src/**'], ['services']),
    forbidImports(['src/{components,hooks}/**'], ['services', 'screens']),
    forbidImports(['src/store/**'], ['services', ...UI_DIRECTORIES]),
    forbidImports(
      ['src/{api,constants,pmu,services,utils,validation}/**'],
      ['services', 'store', ...UI_DIRECTORIES],
    ),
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

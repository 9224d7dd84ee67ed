const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const forbidImports = (targets, sources) => ({
  target: toSourcePaths(targets),
  from: toSourcePaths(sources),
});
const forbidPackages = (files, packages) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex: `^(${packages.join('|')})` }] }],
  },
});

const VIEW_LAYER = ['screens', 'navigation', 'ui'];
const WORKFLOW_LAYER = ['auth', 'backup', 'spreadsheet', 'journal'];
const IO_LAYER = ['db', 'api', 'device', 'observability'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/public/', 'functions/lib/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './app', './src'], from: ['./dev', './test'] },
            { target: './src', from: './app' },
            forbidImports(
              ['core'],
              [...VIEW_LAYER, ...WORKFLOW_LAYER, ...IO_LAYER, 'bootstrap', 'drawing', 'theme'],
            ),
            forbidImports(IO_LAYER, [...VIEW_LAYER, ...WORKFLOW_LAYER, 'bootstrap']),
            forbidImports(WORKFLOW_LAYER, ['screens']),
            forbidImports(['ui', 'theme'], ['screens', 'db', 'api', ...WORKFLOW_LAYER]),
          ],
        },
      ],
    },
  },
  forbidPackages(['src/core/**'], ['react', 'expo', 'firebase', '@']),
  forbidPackages(
    ['app/**', 'src/{screens,ui,navigation}/**'],
    ['firebase', '@react-native-async-storage'],
  ),
]);

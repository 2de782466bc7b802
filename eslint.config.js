// Expo's rules, the Jest rules, and the one-way import direction between layers.

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'contexts', 'stores', 'services', 'domain'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  })),
  { target: './src/domain', from: './src', except: ['./domain'] },
  {
    target: './src/components',
    from: ['navigation', 'screens', 'hooks', 'contexts', 'stores', 'services'].map(
      (layer) => `./src/${layer}`,
    ),
  },
  { target: ['./src/!(platform)/**', './web', './App.js'], from: './src/platform' },
  {
    target: ['./src', './web', './functions', './scripts', './App.js', './index.js'],
    from: ['./dev', './e2e'],
  },
  { target: './src', from: ['./web', './functions', './App.js'] },
  { target: './functions', from: './src', except: ['./domain'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'screenshots/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { files: ['src/**', 'web/**', 'App.js', 'index.js'], rules: { 'no-console': 'error' } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo|@?firebase)' }] }],
    },
  },
  {
    files: ['src/{screens,components,hooks}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?firebase' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from src/constants/theme.js.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{dev,functions,plugins,scripts}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);

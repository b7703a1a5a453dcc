const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer imports only the layers after it.
const LAYERS = [
  './app',
  './components',
  './services/store',
  './services/adapters',
  './services/domain',
  './constants',
];
const PRODUCTION_FILES = ['index.tsx', '{app,components,constants,services}/**/*.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['./app', './components', './services/store'],
    from: './services/adapters',
    except: ['./types.ts'],
    message: 'Only the entry points import adapter implementations.',
  },
  { target: './components/ui', from: './services', message: 'UI primitives take props only.' },
  {
    target: [...LAYERS, './index.tsx'],
    from: ['./dev', './test'],
    message: 'Production code never imports dev/ or test/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', '**/.expo', 'android', 'ios', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: [...PRODUCTION_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], Literal[value='web']",
          message: 'The dev entry hands in stand-ins; production code has no preview branch.',
        },
      ],
    },
  },
  {
    files: ['services/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*', '@*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const TOOLING = ['./dev', './tests', './bench'];

/** Each directory, with what it must not import. */
const FORBIDDEN_IMPORTS = {
  './index.ts': [...TOOLING, './functions'],
  './app': [...TOOLING, './functions'],
  './functions': [...TOOLING, './app', './map-page'],
  './map-page': [...TOOLING, './app', './functions'],
  './region': [...TOOLING, './app'],
  './domain': [...TOOLING, './app', './functions', './map-page', './region'],
};

const FEATURES = [
  'auth',
  'groups',
  'invites',
  'map',
  'meetings',
  'notifications',
  'people',
  'places',
  'settings',
  'sharing',
];
const FOUNDATIONS = ['backend', 'components', 'device', 'locale', 'storage', 'theme'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/dist.*', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
            {
              target: FOUNDATIONS.map((name) => `./app/${name}`),
              from: FEATURES.map((name) => `./app/${name}`),
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'domain/**', 'map-page/**'],
    ignores: ['app/backend/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^firebase', message: 'Only app/backend talks to Firebase.' }] },
      ],
    },
  },
  {
    files: ['functions/src/**'],
    ignores: ['functions/src/shared/logging.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'firebase-functions/logger', message: 'Use logFailure, which redacts.' },
      ],
    },
  },
]);

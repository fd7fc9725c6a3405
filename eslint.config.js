const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';
const COLOR_MESSAGE = 'Use a color role from src/theme instead of a color literal.';

module.exports = [
  {
    ignores: [
      '.dev/',
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'server/',
      'vendor/',
      '**/*.gen.ts',
    ],
  },
  ...reactNativeConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'react/react-in-jsx-scope': 'off', 'no-void': ['error', { allowAsStatement: true }] },
  },
  {
    files: ['**/*.js'],
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['*.js', 'dev/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.{js,ts,tsx}'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.{1,2}/)+(dev|test)(/|$)',
              message: 'The app must build without dev/ and test/. Pass stand-ins in as props.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      ],
    },
  },
];

const NO_DEV_CODE = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The app must work with dev/ and test/ deleted.',
};

const NO_DEVICE_CODE = {
  group: [
    '**/device/**',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-share',
  ],
  message: 'Reach the phone through the services that App is handed.',
};

const ONLY_DOMAIN_CODE = {
  group: [
    'react',
    'react-*',
    '@react*/**',
    '@reduxjs/*',
    ...[
      'components',
      'context',
      'hooks',
      'navigation',
      'screens',
      'services',
      'storage',
    ].map(folder => `**/${folder}/**`),
  ],
  message: 'domain/ holds pure rules.',
};

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const STAYS_ON_PHONE = 'Nothing leaves the phone.';
// Node has these, so a test would pass and the phone would crash.
const NOT_IN_HERMES = 'Hermes does not have this.';

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        ...forbidImports(NO_DEV_CODE, NO_DEVICE_CODE),
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({ name, message: STAYS_ON_PHONE })),
          ...['structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...NETWORK.map(property => ({ property, message: STAYS_ON_PHONE })),
          ...[
            'toSorted',
            'groupBy',
            'fromAsync',
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
          ].map(property => ({ property, message: NOT_IN_HERMES })),
        ],
      },
    },
    {
      files: ['src/services/device/*.{ts,tsx}'],
      rules: forbidImports(NO_DEV_CODE),
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: forbidImports(NO_DEV_CODE, NO_DEVICE_CODE, ONLY_DOMAIN_CODE),
    },
    {
      files: ['{__tests__,test,e2e,bench,scripts}/**/*.{js,mjs,ts,tsx}'],
      env: { node: true, jest: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
  ],
};

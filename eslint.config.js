import reactNative from '@react-native/eslint-config/flat';
import importSort from 'eslint-plugin-simple-import-sort';

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const noReact = {
  group: ['react', 'react-native*'],
  message: 'Only the app draws screens.',
};
const noNode = {group: ['node:*'], message: 'This code runs on the phone.'};
const noPhoneLibraries = {
  group: [
    '@invertase/*',
    '@maplibre/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    '@sayem314/*',
    'maplibre-gl',
    'react-native-background-geolocation',
    'react-native-blob-util',
    'react-native-fbsdk-next',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-view-shot',
    'react-native-zip-archive',
  ],
  message: 'Only device/ and the map component talk to the phone.',
};

const message = 'Hermes, the JavaScript engine on the phone, lacks this.';
const missingInHermes = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts'].map(property => ({property, message})),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Intl.DisplayNames',
      'Intl.ListFormat',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
    ].map(name => {
      const [object, property] = name.split('.');
      return {object, property, message};
    }),
  ],
};

const tests = ['**/*.test.*', '**/tests/**'];

export default [
  {ignores: ['**/dist', 'data', 'app/android', 'app/ios', '**/test-results']},
  // The preset's Flow block is left out: there is no Flow here.
  ...reactNative.filter(block => !block.plugins?.['ft-flow']),
  {
    rules: {
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    plugins: {sort: importSort},
    rules: {
      'sort/imports': [
        'error',
        {groups: [['^\\u0000', '^node:', '^@?\\w', '^']]},
      ],
    },
  },
  {files: ['server/src/**'], rules: forbid(noReact)},
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {...forbid(noReact, noNode), ...missingInHermes},
  },
  {
    files: ['app/**/*.ts', 'app/**/*.tsx'],
    ignores: [...tests, 'app/web/**', '**/*.web.*'],
    rules: missingInHermes,
  },
  {
    files: ['app/*/**'],
    ignores: tests,
    rules: forbid(noNode, noPhoneLibraries),
  },
  {
    files: ['app/{device,web}/**', 'app/components/map/**'],
    rules: forbid(noNode),
  },
  {
    files: ['app/{shell,views,components,ui}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|white$|black$)/i]',
          message: 'Every colour comes from the theme.',
        },
      ],
    },
  },
];

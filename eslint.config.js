import reactNative from '@react-native/eslint-config/flat';

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

const noServer = {
  group: ['@sailtrack/server', '**/server/src/**'],
  message: 'Only the tests and benchmarks reach into the server.',
};
const noApp = {
  group: ['@sailtrack/app', '**/../app/**', 'react', 'react-native*'],
  message: 'Only the tests and benchmarks reach into the app.',
};
const noNode = {group: ['node:*'], message: 'This code runs on the phone.'};
const noViews = {
  group: ['**/views/**'],
  message: 'Views use the store, services and components, not the reverse.',
};
const noOtherViews = {
  regex: '^\\.\\./(?!\\.\\./|[^/]+/messages$)',
  message: 'What two screens share belongs in components/ or helpers/.',
};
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
  {files: ['server/src/**'], rules: forbid(noApp)},
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: {...forbid(noApp, noServer, noNode), ...missingInHermes},
  },
  {
    files: ['app/**/*.ts', 'app/**/*.tsx'],
    ignores: [...tests, 'app/web/**', '**/*.web.*'],
    rules: missingInHermes,
  },
  {
    files: ['app/{views,navigation}/**'],
    ignores: tests,
    rules: forbid(noServer, noNode, noPhoneLibraries),
  },
  {
    files: ['app/views/*/*'],
    rules: forbid(noServer, noNode, noPhoneLibraries, noOtherViews),
  },
  {
    files: ['app/{components,helpers,services,store}/**'],
    ignores: tests,
    rules: forbid(noServer, noNode, noViews, noPhoneLibraries),
  },
  {
    files: ['app/device/**', 'app/components/map/**'],
    ignores: tests,
    rules: forbid(noServer, noNode, noViews),
  },
  {
    files: ['app/{views,components}/**'],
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

/** The app's folders, from the top. Each imports only from those after it. */
const APP_LAYERS = [
  'web',
  'shell',
  'views',
  'components',
  'ui',
  'navigation',
  'services',
  'theme',
  'locale',
  'store',
  'client',
  'device',
  'i18n',
  'helpers',
];

/** A sail's way through core, from the end. */
const CORE_LAYERS = [
  'fleet',
  'debrief',
  'analysis',
  'wind',
  'timeline',
  'track',
];

/** What the server's subjects (accounts, sails, posts…) stand on, from the top. */
const SERVER_FOUNDATION = [
  'http|access',
  'context',
  'workers|secrets',
  'database',
  'config|errors|memory|paths|changes|longLists',
];

/** What puts the subjects together, and so is imported by none of them. */
const SERVER_ENTRIES = 'cli|commands|demo|app|resources|housekeeping';

const inServer = (...names) => `^server/src/(${names.join('|')})\\b`;

const forbid = (name, from, to, more) => ({
  name,
  severity: 'error',
  from,
  to,
  ...more,
});

const downwardOnly = (root, layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid(
        'imports-point-down',
        {path: `^${root}/${layer}/`},
        {path: `^${root}/(${layers.slice(0, index + 1).join('|')})/`},
      ),
    );

export default {
  forbidden: [
    ...downwardOnly('app', APP_LAYERS),
    ...downwardOnly('core/src', CORE_LAYERS),
    ...SERVER_FOUNDATION.map((layer, index) =>
      forbid(
        'imports-point-down',
        {path: inServer(layer)},
        {
          path: '^server/',
          pathNot: inServer(...SERVER_FOUNDATION.slice(index)),
        },
      ),
    ),
    forbid(
      'imports-point-down',
      {path: '^server/', pathNot: inServer(SERVER_ENTRIES)},
      {path: inServer(SERVER_ENTRIES)},
    ),
    forbid(
      'no-circle-of-folders',
      {path: '^(app|core|server)/'},
      {circular: true},
      {scope: 'folder'},
    ),
    forbid(
      'packages-share-only-core',
      {path: '^(app|server|core)/'},
      {path: '^(app|server)/', pathNot: '^$1/'},
    ),
    forbid(
      'views-share-only-messages',
      {path: '^app/views/([^/]+)/'},
      {path: '^app/views/', pathNot: ['^app/views/$1/', '/messages\\.ts$']},
    ),
  ],
  options: {
    exclude: [
      'node_modules',
      '^app/(android|ios|tests)/',
      '\\.test\\.',
      '/tests/',
      '/testing\\.ts$',
    ],
    // A type import ties two folders together as any other does.
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
    skipAnalysisNotInRules: true,
  },
};

import {defineConfig} from 'vitest/config';

/** What they test is the same on either database, or uses none. */
const RUN_ONCE =
  'analyse,chartCells,chartTiles,demo,http,memory,migrations,package';

const projectOn = (database, more) => ({
  test: {
    name: database,
    provide: {database},
    // Each file starts a server of its own, so they can share its loaded code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    ...more,
  },
});

export default defineConfig({
  test: {
    maxWorkers: '50%',
    globalSetup: '../scripts/buildServer.cjs',
    projects: [
      projectOn('sqlite'),
      projectOn('postgres', {
        globalSetup: 'tests/support/sharedPostgres.ts',
        exclude: [`tests/{${RUN_ONCE}}.test.ts`],
      }),
    ],
  },
});

import {defineConfig} from 'vitest/config';

const projectOn = (database, globalSetup) => ({
  test: {
    name: database,
    provide: {database},
    globalSetup,
    // Each file starts a server of its own, so they can share its loaded code.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      projectOn('sqlite', []),
      projectOn('postgres', ['tests/support/sharedPostgres.ts']),
    ],
  },
});

import {defineConfig} from 'vitest/config';

const projectOn = (database, globalSetup) => ({
  test: {
    name: database,
    provide: {database},
    globalSetup,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      projectOn('sqlite', []),
      projectOn('postgres', ['tests/support/sharedPostgres.ts']),
    ],
  },
});

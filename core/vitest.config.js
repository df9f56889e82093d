import {defineConfig} from 'vitest/config';

export default defineConfig({
  // Pure functions leave nothing behind for another file to trip on.
  test: {isolate: false, maxWorkers: '100%', testTimeout: 60_000},
});

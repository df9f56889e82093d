import {join} from 'node:path';

/** Tests and benchmarks run the TypeScript source; everything else runs the bundle in dist/. */
export const RUNS_FROM_SOURCE = import.meta.filename.endsWith('.ts');

export const PACKAGE_ROOT = join(
  import.meta.dirname,
  RUNS_FROM_SOURCE ? '../..' : '..',
);

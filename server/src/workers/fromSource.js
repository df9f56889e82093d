import {register} from 'tsx/esm/api';

// A thread does not inherit the loader with which benchmarks and scripts run TypeScript. The tests
// start hundreds of threads, and have just built the bundle, which loads much sooner.
const isBuilt = !!process.env.VITEST;
if (!isBuilt) {
  register();
}

export default (await import(isBuilt ? '../../../dist/tasks.js' : './tasks.ts'))
  .default;

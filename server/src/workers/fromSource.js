import {register} from 'tsx/esm/api';

// A thread does not inherit the loader with which tests and benchmarks run TypeScript.
register();

export default (await import('./tasks.ts')).default;

export * from './boats';
export * from './random';
export * from './regatta';
export * from './sampleSail';
export * from './script';
export * from './simulateSail';

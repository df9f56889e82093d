export * from './boats';
export * from './random';
export * from './sampleSail';
export * from './script';
export * from './simulateSail';

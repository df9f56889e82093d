export * from './receiver';
export * from './useGps';

export * from './ground';
export * from './layers';
export * from './mercator';
export * from './tiles';
export * from './viewport';

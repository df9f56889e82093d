export * from './angles';
export * from './plane';
export * from './sphere';
export * from './units';

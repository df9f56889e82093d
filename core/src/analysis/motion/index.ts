export * from './grid';
export * from './motion';
export * from './spells';

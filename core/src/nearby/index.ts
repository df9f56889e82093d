export * from './presence';
export * from './waters';

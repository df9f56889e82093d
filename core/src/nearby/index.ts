export * from './presence';
export * from './seemTogether';
export * from './waters';

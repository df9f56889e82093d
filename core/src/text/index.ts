export * from './foldName';

export * from './season';
export * from './summary';

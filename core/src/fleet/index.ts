export * from './compareFleet';
export * from './findings';
export * from './losses';
export * from './report';
export * from './sideBySide';
export * from './standing';
export * from './texts';
export * from './types';

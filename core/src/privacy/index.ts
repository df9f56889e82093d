export * from './circles';
export * from './cut';
export * from './edits';
export * from './zone';
export * from './simplify';
export * from './visibility';

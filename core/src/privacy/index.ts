export * from './circles';
export * from './cover';
export * from './cut';
export * from './edits';
export * from './landfalls';
export * from './zone';
export * from './simplify';
export * from './visibility';

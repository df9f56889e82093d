export * from './boats';
export * from './checklist';
export * from './hooks';
export * from './upkeep';

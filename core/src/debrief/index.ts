export * from './figures';
export * from './findings';
export * from './findingTexts';

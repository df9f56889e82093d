export {analyseSail, ANALYSIS_VERSION} from './analyseSail';
export * from './figures';
export * from './findings';
export * from './findingTexts';
export * from './series';
export {racesOf} from './starts';
export * from './stretch';
export * from './trim';
export * from './types';

export {analyseSail, ANALYSIS_VERSION} from './analyseSail';
export * from './figures';
export * from './findings';
export * from './findingTexts';
export * from './series';
export {racesOf} from './starts';
export * from './stretch';
export * from './road/suggestTrim';
export * from './types';

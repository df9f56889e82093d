export * from './aboutStart';
export {isEstimate, statedWindDeg} from './aboutWind';
export * from './debrief';
export * from './figures';
export {type Finding, type FindingFormats, findingValues} from './finding';
export * from './findingTexts';
export * from './notedWind';

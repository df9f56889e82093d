export type {Start} from '../start';
export * from './analyseSail';
export * from './polar';
export * from './report';
export * from './road/suggestTrim';
export * from './series';
export * from './slice';
export {racesOf} from './starts';
export * from './types';

export * from './days';
export * from './useSources';
export {entriesOf, type Entry} from './entries';
export * from './eventEntries';
export * from './useFleet';

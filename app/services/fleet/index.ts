export * from './days';
export type {Source} from './sources';
export * from './useSources';
export * from './entries';
export * from './useFleet';

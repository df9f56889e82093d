export * from './days';
export type {Source} from './sources';
export * from './useSources';

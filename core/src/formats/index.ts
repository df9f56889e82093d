export * from './errors';
export * from './fingerprint';
export * from './readTrackFile';
export type {Outing} from './types';
export * from './writeGpx';

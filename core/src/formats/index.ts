export {
  localShiftMs,
  otherShiftMs,
  shiftOuting,
  timeZoneOfOuting,
} from './clock';
export * from './errors';
export * from './fingerprint';
export type {Refusal} from './logs';
export * from './readTrackFile';
export type {ClockDoubt, Outing} from './types';
export * from './writeGpx';

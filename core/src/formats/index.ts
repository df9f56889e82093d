export {
  dateDoubtOf,
  localShiftMs,
  ROLLOVER_MS,
  otherShiftMs,
  shiftOuting,
} from './clock';
export * from './errors';
export * from './fingerprint';
export type {Refusal} from './logs';
export * from './readTrackFile';
export type {ClockDoubt, Outing} from './types';
export * from './writeGpx';

import {MINUTE_MS} from '../time';

/** Closer than this, two guns are one start timed twice: a sequence takes at least three minutes. */
const SAME_START_MS = 2 * MINUTE_MS;

export const isSameStart = (gunAt: string, otherGunMs: number): boolean =>
  Math.abs(Date.parse(gunAt) - otherGunMs) <= SAME_START_MS;

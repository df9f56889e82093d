import {MINUTE_MS, SECOND_MS} from '../time';

// A countdown is only the gun's timestamp, so no lock screen or restart can put it wrong.

/** The warning, preparatory and one-minute signals of racing rule 26. */
export const COUNTDOWN_PRESETS_MIN = [5, 4, 1] as const;

/** Rounded up, so that it reads 0 as the gun fires. Negative afterwards. */
export const secondsToGun = (gunMs: number, nowMs: number): number =>
  Math.ceil((gunMs - nowMs) / SECOND_MS) || 0;

/** The gun that puts the countdown on its nearest whole minute. */
export const syncedGunMs = (gunMs: number, nowMs: number): number =>
  nowMs + Math.round((gunMs - nowMs) / MINUTE_MS) * MINUTE_MS;

export type Cue = 'minute' | 'second' | 'gun';

/** What to signal as the countdown reaches `seconds`. */
export const cueAt = (seconds: number): Cue | null => {
  if (seconds <= 0) {
    return seconds === 0 ? 'gun' : null;
  }
  if (seconds <= 10) {
    return 'second';
  }
  return seconds % 60 === 0 ? 'minute' : null;
};

/** Until the countdown's figure next changes. */
export const msToNextSecond = (gunMs: number, nowMs: number): number =>
  gunMs - nowMs - (secondsToGun(gunMs, nowMs) - 1) * SECOND_MS;

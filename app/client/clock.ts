import {clamp} from '@sailtrack/core/maths';
import {isoTime} from '@sailtrack/core/time';

// Of two changes the server keeps the later, so a phone whose clock is wrong must not date its own.

let clockErrorMs = 0;

/** HTTP dates are in whole seconds, rounded down. */
const DATE_STEP_MS = 1000;

/** Takes the `Date` header of a reply to a request that left at `sentAt`, by the phone's clock. */
export const noteServerDate = (date: unknown, sentAt: number) => {
  const serverMs = Date.parse(String(date));
  if (!Number.isNaN(serverMs)) {
    clockErrorMs =
      serverMs - clamp(serverMs, sentAt - DATE_STEP_MS, Date.now());
  }
};

let lastChangeMs = 0;

/**
 * Now, by the phone's clock put right if the server's last reply showed it to be wrong, but later
 * than every change before it, even if the clock has been set back.
 */
export const nextChangeTime = (latestStored = '') => {
  lastChangeMs = Math.max(
    Date.now() + clockErrorMs,
    lastChangeMs + 1,
    Date.parse(latestStored) + 1 || 0,
  );
  return isoTime(lastChangeMs);
};

import type {EventStatus} from '../limits';
import {HOUR_MS} from '../time';

/** An event that was never set live counts as past this long after its gun. */
export const STILL_UPCOMING_MS = 12 * HOUR_MS;

export const isUpcoming = (
  {status, startsAt}: {status: EventStatus; startsAt: string},
  now: number,
): boolean =>
  status === 'live' ||
  (status === 'scheduled' && Date.parse(startsAt) > now - STILL_UPCOMING_MS);

/** Boats can register and withdraw until the race is over. */
export const isOpen = (status: EventStatus): boolean =>
  status === 'scheduled' || status === 'live';

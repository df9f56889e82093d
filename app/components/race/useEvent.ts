import {SECOND_MS} from '@sailtrack/core/time';
import {useEventQuery} from '../../store/eventsApi';

/** A sailor waits on this screen to be accepted, and for the race to go live. */
const REFRESH_MS = 15 * SECOND_MS;

export interface EventProps {
  eventId: string;
}

/** An event, kept fresh while its screen is in view. */
export const useEvent = (eventId: string) =>
  useEventQuery(eventId, {pollingInterval: REFRESH_MS});

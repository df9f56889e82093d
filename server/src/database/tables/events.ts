import type {
  EventStatus,
  RegistrationStatus,
  ResultCode,
} from '@sailtrack/core/limits';
import type {Flag} from '../columns';

export interface EventTables {
  events: {
    id: string;
    clubId: string;
    name: string;
    startsAt: string;
    status: EventStatus;
    /** `Layout`, as JSON. */
    layout: string;
    /** JSON. */
    earlierLayouts: string;
    shortenedAtMark: number | null;
    /** Positions up to this `t` were sent before the buoys were last corrected. */
    correctedUntil: number;
  };
  registrations: {
    eventId: string;
    boatId: string;
    userId: string | null;
    status: RegistrationStatus;
    retired: Flag;
    /** The session that last sent for the boat. */
    phoneId: string | null;
    /** When it did, by the server's clock, and the position's own time. Both are 0 at first. */
    heardAt: number;
    lastT: number;
    positions: number;
    /** Counts removals from the replay, so that what was worked out before one is known to be stale. */
    removals: number;
    createdAt: string;
  };
  positions: {
    eventId: string;
    boatId: string;
    t: number;
    senderId: string;
    lat: number;
    lon: number;
    sogKn: number | null;
    cogDeg: number | null;
    /** Shown to no one, but kept, since the standings rest on it. */
    removed: Flag;
  };
  results: {
    id: string;
    eventId: string;
    boatId: string | null;
    /** Keeps tied boats in the order in which they were published. */
    line: number;
    place: number;
    elapsedS: number | null;
    code: ResultCode | null;
  };
  /** Apart from the result, which outlives its sailor's account. */
  resultNames: {
    resultId: string;
    ownerId: string;
    boatName: string;
    sailNumber: string;
  };
}

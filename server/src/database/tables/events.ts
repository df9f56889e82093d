import type {
  EventStatus,
  RegistrationStatus,
  ResultCode,
} from '@sailtrack/core/limits';
import type {Layout} from '@sailtrack/core/race';
import type {Flag} from '../columns';

/** How the buoys lay before they were moved in a live race. */
export interface Move extends Layout {
  /** The event's `courseVersion` until then. */
  version: number;
  /** The time of the newest position that anyone could see, if there was one. */
  until: string | null;
}

export interface EventTables {
  events: {
    id: string;
    clubId: string;
    name: string;
    startsAt: string;
    status: EventStatus;
    /** `Layout`, as JSON. */
    layout: string;
    /** `Move[]`, as JSON. */
    earlierLayouts: string;
    shortenedAtMark: number | null;
    /** Counts changes of the buoys. */
    courseVersion: number;
    /** What that count came to with the last correction. */
    correctedVersion: number;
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
    /** The `Layout` when its first position came, as JSON. `null` in races of version 0.1.0. */
    joinedLayout: string | null;
    /** `KeptStanding`, as JSON, once positions have been removed. */
    keptStanding: string | null;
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
    /** The event's, when it was received. */
    courseVersion: number;
    /** Version 0.1.0 only marked removed positions. Such are deleted when the server starts. */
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

import type {Visibility} from '@sailtrack/core/limits';
import type {Visit} from '@sailtrack/core/nearby';
import type {Generated} from 'kysely';
import type {Flag} from '../columns';

export type Audience = 'owner' | 'others';

export interface SailTables {
  tracks: {
    id: string;
    points: number;
    chunks: number;
    createdAt: string;
  };
  /** A track's JSON, in pieces small enough that no one query holds the server up. */
  trackChunks: {trackId: string; position: number; bytes: Uint8Array};
  sails: {
    id: string;
    userId: string;
    trackId: string;
    title: string;
    visibility: Visibility;
    boatId: string | null;
    /** Whose zones also cut this sail. It stays when the boat is deleted. */
    boatOwnerId: string | null;
    /** Circles in their place, as JSON, once that account is deleted or if the sailor had left the crew. */
    keptCircles: string | null;
    sailNumber: string | null;
    eventId: string | null;
    /** `SailEdits`, as JSON. */
    edits: string;
    editsVersion: number;
    /** Rises with every change to any of the user's sails: other phones catch up by it. */
    revision: number;
    /** 0 until a sail of version 0.1.0 has its rows in `sailVisits`. */
    hasVisits: Generated<Flag>;
    changeTimes: Generated<string>;
    createdAt: string;
  };
  /** The owner's analysis, as their phone sent it. */
  sailAnalyses: {sailId: string; analysis: string};
  sailSummaries: {
    sailId: string;
    audience: Audience;
    /** The `SUMMARY_VERSION` that gave it. */
    version: string;
    /** The versions of the edits and zones that gave it. */
    madeFrom: string;
    startedAt: string | null;
    /** Its share of a season. */
    year: number | null;
    distanceNm: number | null;
    hours: number | null;
    /** The figures and edits that this audience gets, as JSON. */
    summary: string;
  };
  /** Of the whole track, so that no zone or trim outdates them. They only find candidates for a match. */
  sailVisits: {sailId: string} & Visit;
  /** The `Presence` of the part that others may see, as JSON. It decides a match. */
  sailPresences: {sailId: string; madeFrom: string; presence: string};
  deletedSails: {userId: string; id: string; revision: number};
}

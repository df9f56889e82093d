import {NO_EDITS, type SailEdits} from '@sailtrack/core/analysis';
import type {Sail, SailSummary} from '@sailtrack/core/api/sails';
import omit from 'lodash/omit';
import {defineFormat} from '../device/formats';
import {defineRecords} from './records';

export type SailSettings = SailEdits &
  Pick<Sail, 'title' | 'visibility' | 'boatId' | 'sailNumber' | 'eventId'>;

/** One of my sails, without its track. */
export interface SailEntry extends SailSettings, SailSummary {
  id: string;
  /** Of the file that it was imported from. */
  fingerprint: string | null;
  /** Simulated: never uploaded, never counted. */
  sample: boolean;
  /** As the server last said. It stays so after the boat has gone, when `boatId` no longer tells. */
  onOthersBoat?: boolean;
  /** The sail's boat, if the server said that it was mine. It may since have been deleted. */
  ownBoatId?: string;
  /** The server has confirmed every point. */
  uploaded: boolean;
  /** What this phone made the summary from; `null` when it is the server's. */
  summaryKey: string | null;
}

/** What was unsent is in the outbox since version 2: see services/upgrade.ts. */
export const entryOfVersion1 = (entry: object) => ({
  ...NO_EDITS,
  ...omit(entry, 'unsent', 'deleted'),
  summaryKey: null,
});

/** As the server last told them, or as saved. Screens read them through services/library. */
export const sailRecords = defineRecords(
  'sails',
  defineFormat<SailEntry>(({entry}) => entryOfVersion1(entry)),
);

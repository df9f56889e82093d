import type {SailEdits} from '@sailtrack/core/analysis';
import type {SailSummary} from '@sailtrack/core/api/sails';
import {defineFormat} from '../device/formats';
import {defineRecords} from './records';

/** Someone else's outing, from a file, without its track. Nothing sends it anywhere. */
export interface OtherBoat
  extends
    Pick<SailEdits, 'trim' | 'starts'>,
    Pick<SailSummary, 'startedAt' | 'endedAt' | 'distanceNm' | 'outline'> {
  id: string;
  name: string;
  /** Of the file that it was imported from. */
  fingerprint: string;
}

/** Apart from my sails, so that no list, total, export or upload of those can meet one. */
export const otherBoatRecords = defineRecords(
  'otherBoats',
  defineFormat<OtherBoat>(),
);

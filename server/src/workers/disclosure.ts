import {analyseSail, type SailEdits} from '@sailtrack/core/analysis';
import type {NoSummary, Sail, SailSummary} from '@sailtrack/core/api/sails';
import {
  type Circle,
  cutEdits,
  cutTrack,
  visibleOutline,
} from '@sailtrack/core/privacy';
import {cleanTrack, type Track} from '@sailtrack/core/track';
import type {Audience} from '../database/tables/sails';
import {decodeJson, encodeJson} from './json';

// These run in a worker.

export interface Disclosure {
  trackJson: Uint8Array;
  edits: SailEdits;
  audience: Audience;
  /** The zones of the sailor and of the boat's owner. */
  circles: Circle[];
  onOthersBoat: boolean;
}

export type Summary = (SailSummary | NoSummary) &
  SailEdits &
  Pick<Sail, 'onOthersBoat'>;

const NO_SUMMARY: NoSummary = {
  startedAt: null,
  endedAt: null,
  points: null,
  durationS: null,
  distanceNm: null,
  maxSogKn: null,
  tacks: null,
  outline: null,
};

/** All that an audience may know of a sail. Whatever others get is made from this and nothing else. */
const disclose = ({trackJson, edits, audience, circles}: Disclosure) => {
  const whole = decodeJson<Track>(trackJson);
  if (audience === 'owner') {
    return {track: cutTrack(whole, [], edits.trim), edits, circles: []};
  }
  const track = cutTrack(whole, circles, edits.trim);
  return {track, edits: cutEdits(edits, track, circles), circles};
};

export const discloseTrack = (sail: Disclosure) =>
  encodeJson(disclose(sail).track);

export const discloseSummary = (sail: Disclosure): Summary => {
  const {track, edits, circles} = disclose(sail);
  const clean = cleanTrack(track);
  const report = analyseSail(clean, edits);
  const rest = {
    ...edits,
    ...(sail.audience === 'owner' && sail.onOthersBoat && {onOthersBoat: true}),
  };
  if (!report) {
    return {...NO_SUMMARY, ...rest};
  }
  return {
    startedAt: report.startedAt,
    endedAt: report.endedAt,
    points: report.points,
    durationS: report.durationS,
    distanceNm: report.distanceNm,
    maxSogKn: report.maxSogKn,
    tacks: report.tacks,
    outline: visibleOutline(clean, circles),
    ...rest,
  };
};

import {
  analyseSail,
  ANALYSIS_VERSION,
  reportOf,
  type SailEdits,
} from '@sailtrack/core/analysis';
import type {
  NoSummary,
  Sail,
  SailDetail,
  SailSummary,
} from '@sailtrack/core/api/sails';
import {presenceOf} from '@sailtrack/core/nearby';
import {
  type Circle,
  cutEdits,
  cutTrack,
  withoutFarStarts,
} from '@sailtrack/core/privacy';
import {summariseSail} from '@sailtrack/core/summary';
import {onTrueClock, type Track} from '@sailtrack/core/track';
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
const disclose = ({
  trackJson,
  edits,
  audience,
  circles,
  onOthersBoat,
}: Disclosure) => {
  const whole = decodeJson<Track>(trackJson);
  if (audience === 'owner') {
    return {
      track: whole,
      circles: [],
      edits: {...edits, ...(onOthersBoat && {onOthersBoat})},
    };
  }
  const dated = onTrueClock(whole, edits);
  const track = cutTrack(dated.track, circles, dated.edits.trim);
  const shown = onOthersBoat
    ? withoutFarStarts(dated.edits, track)
    : dated.edits;
  return {track, circles, edits: cutEdits(shown, track, circles)};
};

type Disclosed = ReturnType<typeof disclose>;

const analyse = ({track, edits}: Disclosed) => {
  const dated = onTrueClock(track, edits);
  return analyseSail(dated.track, dated.edits);
};

const summarise = (disclosed: Disclosed): Summary => {
  const {edits, circles} = disclosed;
  const sail = analyse(disclosed);
  return {...(sail ? summariseSail(sail, circles) : NO_SUMMARY), ...edits};
};

export const discloseSummary = (sail: Disclosure) => summarise(disclose(sail));

/** A `Presence` in JSON. */
export const disclosePresence = (sail: Disclosure) =>
  JSON.stringify(presenceOf(disclose(sail).track));

interface DetailDisclosure extends Disclosure {
  settings: Omit<SailDetail, keyof Summary | 'track' | 'analysis'>;
  /** Each as it is stored, or `null`. */
  summaryJson: string | null;
  analysisJson: string | null;
}

/** The analysis that the owner sent, made again if it is from an older version of the app. */
const currentAnalysis = (json: string, disclosed: Disclosed) => {
  const sent = JSON.parse(json);
  const sail = sent.version < ANALYSIS_VERSION && analyse(disclosed);
  return sail ? reportOf(sail).analysis : sent;
};

/** A `SailDetail` in JSON, with its summary in case that had to be made. */
export const discloseDetail = (sail: DetailDisclosure) => {
  const disclosed = disclose(sail);
  const summary: Summary = sail.summaryJson
    ? JSON.parse(sail.summaryJson)
    : summarise(disclosed);
  const detail: SailDetail = {
    ...sail.settings,
    ...summary,
    analysis: sail.analysisJson
      ? currentAnalysis(sail.analysisJson, disclosed)
      : null,
    track: disclosed.track,
  };
  return {summary, json: encodeJson(detail)};
};

/** When each piece of the track that the audience gets begins and ends, on the corrected clock. */
export const discloseSpans = (sail: Disclosure) => {
  const {track, edits} = disclose(sail);
  return onTrueClock(track, edits).track.map(({t}) => ({
    fromMs: t[0],
    toMs: t[t.length - 1],
  }));
};

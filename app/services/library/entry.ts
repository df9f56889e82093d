import {analyseSail, NO_EDITS, type SailEdits} from '@sailtrack/core/analysis';
import type {Sail, SailSummary} from '@sailtrack/core/api/sails';
import {summariseSail, SUMMARY_VERSION} from '@sailtrack/core/summary';
import {isoNow} from '@sailtrack/core/time';
import {onTrueClock, type Track} from '@sailtrack/core/track';
import pick from 'lodash/pick';
import {keysOf} from '../../helpers/keysOf';
import type {SailSettings} from '../../store/sails';

export const SETTINGS_FIELDS: (keyof SailSettings)[] = [
  'title',
  'visibility',
  'boatId',
  'sailNumber',
  'eventId',
  ...keysOf(NO_EDITS),
];

export const editsOf = (sail: SailEdits): SailEdits =>
  pick(sail, keysOf(NO_EDITS));

export const settingsOf = (sail: SailSettings): SailSettings =>
  pick(sail, SETTINGS_FIELDS);

/** A summary with any other key is stale. */
export const summaryKeyOf = (edits: SailEdits) =>
  JSON.stringify([SUMMARY_VERSION, ...Object.values(editsOf(edits))]);

/** A sail as it is stored, on its corrected clock. `analysed` is `null` when there is nothing to analyse. */
export const openSail = (stored: Track, storedEdits: SailEdits) => {
  const {track, edits} = onTrueClock(stored, editsOf(storedEdits));
  return {track, analysed: analyseSail(track, edits)};
};

/** `null` when the track holds nothing to analyse. */
export const summaryMadeHere = (track: Track, edits: SailEdits) => {
  const {analysed} = openSail(track, edits);
  return (
    analysed && {...summariseSail(analysed), summaryKey: summaryKeyOf(edits)}
  );
};

/** A sail of mine with no usable point is still listed, so that I can delete it. */
export const summaryFromServer = (sail: Sail): SailSummary => {
  const now = isoNow();
  const empty = {
    startedAt: now,
    endedAt: now,
    points: 0,
    durationS: 0,
    distanceNm: 0,
    maxSogKn: 0,
    tacks: 0,
    outline: [],
    racing: null,
  };
  return sail.startedAt === null ? empty : pick(sail, keysOf(empty));
};

/** The subject under which a sail waits in the outbox. */
export const sailSubject = (id: string) => `sail:${id}`;

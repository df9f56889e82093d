import {
  type AnalysedSail,
  NO_EDITS,
  type SailEdits,
} from '@sailtrack/core/analysis';
import type {Sail, SailSummary} from '@sailtrack/core/api/sails';
import {isoNow} from '@sailtrack/core/time';
import {outlineOf, sliceTrack, type Track} from '@sailtrack/core/track';
import pick from 'lodash/pick';
import {keysOf} from '../../helpers/keysOf';
import type {SailEntry, SailSettings} from '../../store/sails';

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

const TOTALS_FIELDS = [
  'startedAt',
  'endedAt',
  'points',
  'durationS',
  'distanceNm',
  'maxSogKn',
] as const;

export const summarise = (
  track: Track,
  {trim}: SailEdits,
  analysed: AnalysedSail,
): SailSummary => ({
  ...pick(analysed, TOTALS_FIELDS),
  tacks: analysed.tacks,
  outline: outlineOf(trim ? sliceTrack(track, trim) : track),
});

/** A sail of mine with no usable point is still listed, so that I can delete it. */
export const summaryOf = (sail: Sail): SailSummary => {
  if (sail.startedAt !== null) {
    return pick(sail, [...TOTALS_FIELDS, 'tacks', 'outline']);
  }
  const now = isoNow();
  return {
    startedAt: now,
    endedAt: now,
    points: 0,
    durationS: 0,
    distanceNm: 0,
    maxSogKn: 0,
    tacks: 0,
    outline: [],
  };
};

export const UNSYNCED = {uploaded: false, unsent: {}, deleted: false};

export const needsSending = (entry: SailEntry) =>
  !entry.sample &&
  (!entry.uploaded || entry.deleted || keysOf(entry.unsent).length > 0);

/** The subject under which a sail waits in the outbox. */
export const sailSubject = (id: string) => `sail:${id}`;

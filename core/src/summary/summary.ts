import {type AnalysedSail, ANALYSIS_VERSION} from '../analysis';
import type {SailSummary} from '../api/sails';
import {type Circle, visibleOutline} from '../privacy';
import {timeZoneAt} from '../time';
import {outlineLines} from '../track';
import {racingOf} from './racing';

/**
 * A summary made under any other version is stale. Raise the first number with any change to the
 * cut, the totals, the outline or the verdict.
 */
export const SUMMARY_VERSION = `3.${ANALYSIS_VERSION}`;

/** The few figures of a sail that lists and seasons keep. A cut one comes with the circles that cut it. */
export const summariseSail = (
  sail: AnalysedSail,
  circles: readonly Circle[] = [],
): SailSummary => ({
  startedAt: sail.startedAt,
  endedAt: sail.endedAt,
  points: sail.points,
  durationS: sail.durationS,
  distanceNm: sail.distanceNm,
  maxSogKn: sail.maxSogKn,
  tacks: sail.tacks,
  outline: visibleOutline(sail.track, circles),
  racing: racingOf(sail, circles),
});

/** Where the sail was sailed. It is read off the outline, so it rests on no point that a viewer lacks. */
export const timeZoneOfSail = ({outline}: Pick<SailSummary, 'outline'>) => {
  const start = outlineLines(outline.slice(0, 1))[0]?.[0];
  return start && timeZoneAt(start);
};

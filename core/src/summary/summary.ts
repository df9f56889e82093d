import {ANALYSIS_VERSION, type SailReport} from '../analysis';
import type {SailSummary} from '../api/sails';
import {type Circle, visibleOutline} from '../privacy';
import {timeZoneAt} from '../time';
import {outlineLines, sliceTrack, type Track} from '../track';

/**
 * A summary made under any other version is stale. Raise the first number with any change to the
 * cut, the totals or the outline.
 */
export const SUMMARY_VERSION = `2.${ANALYSIS_VERSION}`;

/**
 * The few figures of a sail that lists and seasons keep. `report` is the analysis of `track`, which
 * is clean. A cut track comes with the circles that cut it.
 */
export const summariseSail = (
  track: Track,
  report: SailReport,
  circles: readonly Circle[] = [],
): SailSummary => ({
  startedAt: report.startedAt,
  endedAt: report.endedAt,
  points: report.points,
  durationS: report.durationS,
  distanceNm: report.distanceNm,
  maxSogKn: report.maxSogKn,
  tacks: report.analysis.tacks,
  outline: visibleOutline(
    sliceTrack(track, {from: report.startedAt, to: report.endedAt}),
    circles,
  ),
});

/** Where the sail was sailed. It is read off the outline, so it rests on no point that a viewer lacks. */
export const timeZoneOfSail = ({outline}: Pick<SailSummary, 'outline'>) => {
  const start = outlineLines(outline.slice(0, 1))[0]?.[0];
  return start && timeZoneAt(start);
};

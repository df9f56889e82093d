import {meanDirectionDeg} from '../geo';
import {rounded} from '../maths';
import {isoTime} from '../time';
import {type Stretch, type Track, trackTotals} from '../track';
import {countsOf} from './analyseSail';
import {measureLeg} from './legs';
import {revisit} from './revisit';
import type {SailReport} from './types';

/**
 * One race, or any other part of a sail, as a report of its own. It keeps the wind that the whole
 * day showed, so a run alone still has its gybes. `null` if the stretch holds no fix.
 */
export const analyseStretch = (
  track: Track,
  report: SailReport,
  stretch: Stretch,
): SailReport | null => {
  const {analysis} = report;
  const from = isoTime(
    Math.max(Date.parse(stretch.from), Date.parse(report.startedAt)),
  );
  const to = isoTime(
    Math.min(Date.parse(stretch.to), Date.parse(report.endedAt)),
  );
  const part = revisit(track, analysis, {from, to});
  const totals = trackTotals(part.track);
  if (!totals) {
    return null;
  }
  const isWithin = ({t}: {t: string}) => from <= t && t <= to;
  const manoeuvres = analysis.manoeuvres.filter(isWithin);
  const starts = analysis.starts.filter(({gunAt}) => isWithin({t: gunAt}));
  const readings = analysis.windSeries
    .filter(isWithin)
    .map(({fromDeg}) => fromDeg);
  return {
    ...totals,
    analysis: {
      ...analysis,
      ...countsOf(manoeuvres),
      wind:
        analysis.wind && readings.length > 0
          ? {
              ...analysis.wind,
              fromDeg: rounded(meanDirectionDeg(readings), 1) % 360,
            }
          : analysis.wind,
      manoeuvres,
      legs: part.legs.map(leg => measureLeg(part, leg)),
      shifts: analysis.shifts.filter(isWithin),
      starts,
      start: starts[0] ?? null,
    },
  };
};

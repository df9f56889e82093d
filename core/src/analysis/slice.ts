import {meanDirectionDeg} from '../geo';
import {overlapOf, spanOf} from '../timeline';
import {sliceTrack, type Stretch, trackTotals} from '../track';
import {compassDeg} from '../wind';
import {measureLeg} from './legs';
import {countsOf} from './manoeuvres';
import type {AnalysedSail} from './types';

/**
 * One race, or any other part of a sail. It keeps the wind that the whole day showed, so a run
 * alone still has its gybes. `null` if the stretch holds no fix.
 */
export const sliceSail = (
  sail: AnalysedSail,
  stretch: Stretch,
): AnalysedSail | null => {
  const {timeline, wind} = sail;
  const track = sliceTrack(sail.track, stretch);
  const totals = trackTotals(track);
  if (!totals) {
    return null;
  }
  const span = overlapOf(sail.span, spanOf(timeline, stretch));
  const [fromMs, toMs] = [stretch.from, stretch.to].map(Date.parse);
  const isWithin = ({t}: {t: number}) => fromMs <= t && t <= toMs;
  const manoeuvres = sail.manoeuvres.filter(isWithin);
  const windsDeg = wind?.series.filter(isWithin).map(({fromDeg}) => fromDeg);
  return {
    ...totals,
    track,
    timeline,
    span,
    wind:
      wind && windsDeg?.length
        ? {...wind, fromDeg: compassDeg(meanDirectionDeg(windsDeg))}
        : wind,
    ...countsOf(manoeuvres),
    manoeuvres,
    legs: sail.legs
      .map(leg => ({...leg, ...overlapOf(leg, span)}))
      .filter(({from, to}) => from < to)
      .map(leg => measureLeg(timeline, leg)),
    shifts: sail.shifts.filter(isWithin),
    starts: sail.starts.filter(({gunAt}) => isWithin({t: Date.parse(gunAt)})),
  };
};

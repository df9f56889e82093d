import {overlapOf, spanOf} from '../timeline';
import {sliceTrack, type Stretch} from '../track';
import {meanWindDeg} from '../wind';
import {currentOver} from './current';
import {windKnOver} from './instruments';
import {measureLeg} from './legs';
import {countsOf} from './manoeuvres';
import {sailTotals} from './totals';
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
  const totals = sailTotals(track, sail.motoring);
  if (!totals) {
    return null;
  }
  const span = overlapOf(sail.span, spanOf(timeline, stretch));
  const [fromMs, toMs] = [stretch.from, stretch.to].map(Date.parse);
  const isWithin = ({t}: {t: number}) => fromMs <= t && t <= toMs;
  const manoeuvres = sail.manoeuvres.filter(isWithin);
  const readings = wind?.series.filter(isWithin);
  const legs = sail.legs
    .map(leg => ({...leg, ...overlapOf(leg, span)}))
    .filter(({from, to}) => from < to)
    .map(leg => measureLeg(timeline, leg));
  const isMeasured = sail.windKn === windKnOver(timeline, sail.span);
  return {
    ...totals,
    track,
    timeline,
    span,
    motoring: sail.motoring,
    wind:
      wind && readings?.length
        ? {...wind, fromDeg: meanWindDeg(readings)}
        : wind,
    candidates: sail.candidates.map(candidate =>
      sliceSail(candidate, stretch)!,
    ),
    windKn: isMeasured ? windKnOver(timeline, span) : sail.windKn,
    current: currentOver(timeline, legs),
    ...countsOf(manoeuvres),
    manoeuvres,
    legs,
    shifts: sail.shifts.filter(isWithin),
    starts: sail.starts.filter(({gunAt}) => isWithin({t: Date.parse(gunAt)})),
    races: sail.races.filter(
      ({gun, finish}) => gun.t < toMs && fromMs < finish.t,
    ),
  };
};

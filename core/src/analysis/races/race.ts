import {MPS_PER_KN} from '../../geo';
import {isoTime, SECOND_MS} from '../../time';
import {meanOver, type Span, type Timeline} from '../../timeline';
import type {Stretch} from '../../track';
import {momentOf} from '../sailing';
import type {Race, RaceLeg, RaceLegKind} from '../types';

export interface CourseLeg extends Span {
  kind: RaceLegKind;
}

const measured = (timeline: Timeline, {from, to, kind}: CourseLeg): RaceLeg => {
  const {t, sogKn} = timeline;
  const durationS = (t[to] - t[from]) / SECOND_MS;
  const sogMps = meanOver(sogKn, {from, to}) * MPS_PER_KN;
  const distanceM = Math.round(sogMps * durationS);
  return {from, to, kind, t: t[from], durationS, distanceM};
};

/** The race that is made of these legs, each of which ends where the next begins. */
export const raceThrough = (timeline: Timeline, legs: CourseLeg[]): Race => {
  const [from, to] = [legs[0].from, legs[legs.length - 1].to];
  return {
    from,
    to,
    source: 'track',
    gun: momentOf(timeline, from),
    line: null,
    roundings: legs.slice(1).map(leg => momentOf(timeline, leg.from)),
    finish: momentOf(timeline, to),
    lastLegInDoubt: false,
    legs: legs.map(leg => measured(timeline, leg)),
  };
};

/** A race's or a leg's time, as `sliceSail` takes it. */
export const stretchOf = ({t}: Timeline, {from, to}: Span): Stretch => ({
  from: isoTime(t[from]),
  to: isoTime(t[to]),
});

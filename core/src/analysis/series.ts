import {wrap360} from '../geo';
import {meanOver, overlapOf, type Span, withCrawl} from '../timeline';
import {firstIndexFrom, positionAt} from '../track';
import {heelDegOver, windKnOver} from './instruments';
import {meanVmgKn} from './legs';
import type {AnalysedSail, Moment, Side} from './types';

export interface SeriesPoint extends Moment {
  sogKn: number;
  /** Positive towards the wind. Like `side`, `null` outside the legs: at rest, motoring, no wind. */
  vmgKn: number | null;
  side: Side | null;
  windFromDeg: number | null;
  /** Both are `null` without an instrument. */
  windKn: number | null;
  heelDeg: number | null;
}

/** Every `stride`th sample, and the last. */
const samplesOf = ({from, to}: Span, stride: number): number[] =>
  Array.from({length: Math.ceil((to - from) / stride) + 1}, (_, i) =>
    Math.min(to, from + i * stride),
  );

/** For charts and track colours: about `maxPoints` in all, in one list for each unbroken line. */
export const sailSeries = (
  {timeline, span, legs, wind, races}: AnalysedSail,
  maxPoints = 600,
): SeriesPoint[][] => {
  const {t, track, sogKn} = withCrawl(timeline, races);
  const stride = Math.ceil((span.to - span.from + 1) / maxPoints);
  const reach = Math.floor(stride / 2);
  const legStarts = legs.map(({from}) => from);

  const pointAt = (segment: Span, sample: number): SeriesPoint => {
    const {lat, lon} = positionAt(track, t[sample])!;
    const near = overlapOf({from: sample - reach, to: sample + reach}, segment);
    const latest = legs[firstIndexFrom(legStarts, sample + 1) - 1];
    const leg = latest && sample <= latest.to ? latest : null;
    return {
      t: t[sample],
      lat,
      lon,
      sogKn: meanOver(sogKn, near),
      vmgKn: leg && meanVmgKn(timeline, overlapOf(near, leg)),
      side: leg && leg.side,
      windFromDeg: wind && wrap360(wind.fromDegAt(t[sample])),
      windKn: windKnOver(timeline, near),
      heelDeg: heelDegOver(timeline, near),
    };
  };
  return timeline.segments
    .map(segment => overlapOf(segment, span))
    .filter(({from, to}) => from <= to)
    .map(segment =>
      samplesOf(segment, stride).map(sample => pointAt(segment, sample)),
    );
};

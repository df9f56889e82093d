import {type LatLon, wrap360} from '../geo';
import {firstIndexFrom, positionAt, type Track} from '../track';
import {meanVmgKn} from './legs';
import {meanOver, overlapOf, type Span} from './motion';
import {revisit, stretchOf} from './revisit';
import type {SailReport, Side} from './types';

export interface SeriesPoint extends LatLon {
  /** Epoch milliseconds. */
  t: number;
  sogKn: number;
  /** Positive towards the wind. Like `side`, `null` outside the legs: at rest, motoring, no wind. */
  vmgKn: number | null;
  side: Side | null;
  windFromDeg: number | null;
}

/** Every `stride`th sample, and the last. */
const samplesOf = ({from, to}: Span, stride: number): number[] =>
  Array.from({length: Math.ceil((to - from) / stride) + 1}, (_, i) =>
    Math.min(to, from + i * stride),
  );

/** For charts and track colours: about `maxPoints` in all, in one list for each unbroken line. */
export const sailSeries = (
  track: Track,
  report: SailReport,
  maxPoints = 600,
): SeriesPoint[][] => {
  const sail = revisit(track, report.analysis, stretchOf(report));
  const {t, legs, wind} = sail;
  const stride = Math.ceil(t.length / maxPoints);
  const reach = Math.floor(stride / 2);
  const legStarts = legs.map(({from}) => from);

  const pointAt = (segment: Span, sample: number): SeriesPoint => {
    const {lat, lon} = positionAt(sail.track, t[sample])!;
    const near = overlapOf({from: sample - reach, to: sample + reach}, segment);
    const latest = legs[firstIndexFrom(legStarts, sample + 1) - 1];
    const leg = latest && sample <= latest.to ? latest : null;
    return {
      t: t[sample],
      lat,
      lon,
      sogKn: meanOver(sail.sogKn, near),
      vmgKn: leg && meanVmgKn(sail, overlapOf(near, leg)),
      side: leg && leg.side,
      windFromDeg: wind && wrap360(wind(t[sample])),
    };
  };
  return sail.segments.map(segment =>
    samplesOf(segment, stride).map(sample => pointAt(segment, sample)),
  );
};

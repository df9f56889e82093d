import {MINUTE_MS, SECOND_MS} from '../time';
import {type Channel, CHANNELS, type Track} from '../track';
import type {Grid, Span} from './grid';

/** What each instrument read at each sample; `NaN` where it read nothing. */
export type Channels = Partial<Record<Channel, Float32Array>>;

/** Instruments may report less often than the GPS. */
const FRESH_MS = 15 * SECOND_MS;
/** On the water nothing holds still for this long. */
const STUCK_MS = 10 * MINUTE_MS;

const dropStuck = (values: Float32Array, t: Float64Array) => {
  for (let from = 0, i = 1; i <= values.length; i++) {
    if (values[i] !== values[from]) {
      if (t[i - 1] - t[from] >= STUCK_MS) {
        values.fill(NaN, from, i);
      }
      from = i;
    }
  }
};

const sampled = (track: Track, {t, fixGapS}: Grid, name: Channel) => {
  const values = new Float32Array(t.length).fill(NaN);
  let sample = 0;
  for (const {t: times, [name]: readings = []} of track) {
    let value = NaN;
    let readMs = 0;
    for (let fix = 0; t[sample] <= times[times.length - 1]; sample++) {
      const ms = t[sample];
      for (; fix < readings.length && times[fix] <= ms; fix++) {
        if (readings[fix] !== null) {
          value = readings[fix]!;
          readMs = times[fix];
        }
      }
      if (
        ms - readMs <= FRESH_MS ||
        ms - readMs <= fixGapS[sample] * SECOND_MS
      ) {
        values[sample] = value;
      }
    }
  }
  dropStuck(values, t);
  return values;
};

export const channelsOf = (track: Track, grid: Grid): Channels =>
  Object.fromEntries(
    CHANNELS.filter(name => track.some(segment => segment[name])).map(name => [
      name,
      sampled(track, grid, name),
    ]),
  );

/** An instrument's readings over a span; none unless it read for at least half of it. */
export const readingsIn = (
  values: Float32Array | undefined,
  {from, to}: Span,
): number[] => {
  const known: number[] = [];
  for (let i = from; values && i <= to; i++) {
    if (!isNaN(values[i])) {
      known.push(values[i]);
    }
  }
  return known.length * 2 > to - from ? known : [];
};

export const meanReading = (
  values: Float32Array | undefined,
  span: Span,
): number | null => {
  const known = readingsIn(values, span);
  return known.length > 0 ? known.reduce((a, b) => a + b) / known.length : null;
};

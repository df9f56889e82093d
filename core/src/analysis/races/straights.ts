import {wrap180} from '../../geo';
import {chordM, courseOver, piecesOf, type Span} from '../../timeline';
import {type Climbing, elapsedS} from './heights';

/** A stretch on one course, at one speed. */
export interface Straight extends Span {
  lengthM: number;
  durationS: number;
  courseDeg: number;
  /** Between its course and the wind, on either side. */
  offWindDeg: number;
}

/** Cutting a long span up first keeps the work in step with its length. */
const PIECE_S = 1200;
const LOOKS = 24;

export const straightOver = (
  climbing: Climbing,
  {from, to}: Span,
): Straight => {
  const {t, wind} = climbing;
  const courseDeg = courseOver(climbing, {from, to});
  const windDeg = wind.fromDegAt((t[from] + t[to]) / 2);
  return {
    from,
    to,
    lengthM: chordM(climbing, from, to),
    durationS: elapsedS(climbing, {from, to}),
    courseDeg,
    offWindDeg: Math.abs(wrap180(windDeg - courseDeg)),
  };
};

export const turnDeg = (a: Straight, b: Straight): number =>
  Math.abs(wrap180(a.courseDeg - b.courseDeg));

/** The sample at which the boat was furthest from one that sailed straight and evenly through `span`. */
export const furthestFromEven = ({t, x, y}: Climbing, span: Span) => {
  const {from, to} = span;
  const east = (x[to] - x[from]) / (t[to] - t[from]);
  const north = (y[to] - y[from]) / (t[to] - t[from]);
  const stride = Math.ceil((to - from) / LOOKS);
  let sample = from;
  let most = 0;
  const look = (first: number, last: number, step: number) => {
    for (let i = first; i < last; i += step) {
      const dx = x[i] - x[from] - east * (t[i] - t[from]);
      const dy = y[i] - y[from] - north * (t[i] - t[from]);
      if (dx * dx + dy * dy > most) {
        most = dx * dx + dy * dy;
        sample = i;
      }
    }
  };
  look(from + stride, to, stride);
  look(Math.max(from, sample - stride) + 1, Math.min(to, sample + stride), 1);
  return {sample, offM: Math.sqrt(most)};
};

/** Douglas–Peucker in space and time, so that slowing down ends a straight as turning does. */
export function* straightsIn(
  climbing: Climbing,
  span: Span,
  toleranceM: number,
): Generator<Straight> {
  const pending = piecesOf(climbing, span, PIECE_S).reverse();
  for (let next = pending.pop(); next; next = pending.pop()) {
    const {sample, offM} = furthestFromEven(climbing, next);
    if (offM > toleranceM) {
      pending.push({from: sample, to: next.to}, {from: next.from, to: sample});
    } else if (next.to > next.from) {
      yield straightOver(climbing, next);
    }
  }
}

/** The sample of a span that is nearest to where the boat was at `place`. */
export const nearestTo = (
  {x, y}: Climbing,
  place: number,
  {from, to}: Span,
) => {
  let sample = to;
  let least = Infinity;
  for (let i = to; i >= from; i -= 2) {
    const dx = x[i] - x[place];
    const dy = y[i] - y[place];
    if (dx * dx + dy * dy < least) {
      least = dx * dx + dy * dy;
      sample = i;
    }
  }
  return sample;
};

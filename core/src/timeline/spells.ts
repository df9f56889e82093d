import {firstIndexFrom, type Stretch} from '../track';
import {type Grid, type Span, stepsIn} from './grid';

/** A boat that takes over a minute to get this far, at under 0.8 kn, is at rest. */
const REST_RADIUS_M = 25;
const REST_S = 60;
/** Swinging at anchor and GPS wander stay within this. */
const MIN_VOYAGE_M = 75;

/** The first sample that is more than `radiusM` from the span's first; past its end if none is. */
const leaves = ({x, y}: Grid, from: number, to: number, radiusM: number) => {
  let i = from + 1;
  for (; i <= to; i++) {
    const east = x[i] - x[from];
    const north = y[i] - y[from];
    if (east * east + north * north > radiusM * radiusM) {
      break;
    }
  }
  return i;
};

const spellsOf = (grid: Grid, segment: Span): Span[] => {
  const restSteps = stepsIn(grid, REST_S);
  const spells: Span[] = [];
  let from = segment.from;
  for (let i = from; i < segment.to;) {
    const left = leaves(grid, i, segment.to, REST_RADIUS_M);
    if (left - i > restSteps) {
      spells.push({from, to: i});
      from = left;
    }
    i = left;
  }
  return [...spells, {from, to: segment.to}];
};

/** The unbroken spells in which the boat was under way. */
export const spellsUnderWay = (grid: Grid): Span[] =>
  grid.segments
    .flatMap(segment => spellsOf(grid, segment))
    .filter(({from, to}) => leaves(grid, from, to, MIN_VOYAGE_M) <= to);

/** The samples within a stretch of time. */
export const spanOf = ({t}: Grid, {from, to}: Stretch): Span => ({
  from: firstIndexFrom(t, Date.parse(from)),
  to: firstIndexFrom(t, Date.parse(to) + 1) - 1,
});

export const withoutStretches = (
  grid: Grid,
  spells: Span[],
  stretches: Stretch[],
): Span[] =>
  stretches
    .map(stretch => spanOf(grid, stretch))
    .reduce(
      (kept, cut) =>
        kept
          .flatMap(({from, to}) => [
            {from, to: Math.min(to, cut.from - 1)},
            {from: Math.max(from, cut.to + 1), to},
          ])
          .filter(({from, to}) => from < to),
      spells,
    );

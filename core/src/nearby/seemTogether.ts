import {distanceM} from '../geo';
import {type Outline, outlineLines, type Totals} from '../track';
import {NEAR_M} from './presence';

type Sketch = Pick<Totals, 'startedAt' | 'endedAt'> & {outline: Outline};

const POINTS_TRIED = 12;

/** Of the first's turning points, which is where the sailing was done. */
const shareNear = (one: Sketch, other: Sketch) => {
  const [mine, theirs] = [one, other].map(({outline}) =>
    outlineLines(outline).flat(),
  );
  const stride = Math.ceil(mine.length / POINTS_TRIED);
  const tried = mine.filter((_, i) => i % stride === 0);
  const near = tried.filter(point =>
    theirs.some(their => distanceM(point, their) <= NEAR_M),
  );
  return near.length / tried.length;
};

/** From two listed sails alone: out at once for half of the shorter, and mostly on the same water. */
export const seemTogether = (one: Sketch, other: Sketch): boolean => {
  if (one.endedAt <= other.startedAt || other.endedAt <= one.startedAt) {
    return false;
  }
  const [starts, ends] = (['startedAt', 'endedAt'] as const).map(end =>
    [one[end], other[end]].map(Date.parse),
  );
  const sharedMs = Math.min(...ends) - Math.max(...starts);
  return (
    2 * sharedMs >= Math.min(ends[0] - starts[0], ends[1] - starts[1]) &&
    (shareNear(one, other) >= 0.5 || shareNear(other, one) >= 0.5)
  );
};

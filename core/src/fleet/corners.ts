import type {AnalysedSail, Race, RaceLegKind} from '../analysis';
import type {Point} from '../geo';
import {bestOf, median} from '../maths';

/** One race, as one boat alone read it. */
export interface Reading {
  sail: AnalysedSail;
  race: Race;
  /** Her sailor corrected it or added it. */
  isMarked: boolean;
}

/** Where one boat's own leg ended. */
export interface Corner extends Point {
  sail: AnalysedSail;
  sample: number;
  /** The sample at which the leg began. */
  legFrom: number;
  isMarked: boolean;
  elapsedMs: number;
  before: RaceLegKind;
  /** `null` at her finish. */
  after: RaceLegKind | null;
  /** The leg that led here may have been her way home. */
  isInDoubt: boolean;
}

/** As a share of a usual leg. */
const WIDEST_GATE = 0.4;
/** No boat of one fleet takes twice as long to a mark as another. */
export const MAX_PACE_RATIO = 2;
/** A mark is known by its first few boats, which keeps the work in step with the fleet's size. */
const KNOWN_BY = 6;

export const apartM = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const pointOf = ({timeline}: AnalysedSail, sample: number): Point => ({
  x: timeline.x[sample],
  y: timeline.y[sample],
});

export const middleOf = (points: Point[]): Point => ({
  x: median(points.map(({x}) => x)),
  y: median(points.map(({y}) => y)),
});

export const commonest = <Value>(values: Value[]): Value =>
  bestOf([...new Set(values)], one => values.filter(v => v === one).length)!;

export const cornersOf = (
  {sail, race, isMarked}: Reading,
  gunT: number,
): Corner[] =>
  race.legs.map(({from, to, kind}, i) => ({
    ...pointOf(sail, to),
    sail,
    sample: to,
    legFrom: from,
    isMarked,
    elapsedMs: Math.max(1, sail.timeline.t[to] - gunT),
    before: kind,
    after: race.legs[i + 1]?.kind ?? null,
    isInDoubt: race.lastLegInDoubt && to === race.to,
  }));

/** Positive if the corner may be a rounding of the same mark, on the same lap, as these. */
const likeness = (corner: Corner, mark: Corner[], legM: number): number => {
  let best = 0;
  for (const other of mark.slice(0, KNOWN_BY)) {
    const near = 1 - apartM(corner, other) / (WIDEST_GATE * legM);
    const timely =
      1 -
      Math.abs(Math.log(corner.elapsedMs / other.elapsedMs)) /
        Math.log(MAX_PACE_RATIO);
    if (near > 0 && timely > 0) {
      const alike =
        +(corner.before === other.before) + +(corner.after === other.after);
      best = Math.max(best, near + timely + alike / 2);
    }
  }
  return best;
};

/** Lines one boat's corners up with the marks so far, keeping the order of both. One that fits none starts a new mark. */
const alignedWith = (marks: Corner[][], corners: Corner[], legM: number) => {
  const best = [...marks, null].map(() => new Float64Array(corners.length + 1));
  for (let m = marks.length - 1; m >= 0; m--) {
    for (let c = corners.length - 1; c >= 0; c--) {
      best[m][c] = Math.max(
        best[m + 1][c],
        best[m][c + 1],
        best[m + 1][c + 1] + likeness(corners[c], marks[m], legM),
      );
    }
  }
  const aligned: Corner[][] = [];
  for (let m = 0, c = 0; m < marks.length || c < corners.length;) {
    const skipsMark = best[m][c] === best[m + 1]?.[c];
    const skipsCorner = best[m][c] === best[m][c + 1];
    if (
      skipsMark &&
      !(skipsCorner && corners[c].elapsedMs < marks[m][0].elapsedMs)
    ) {
      aligned.push(marks[m++]);
    } else if (skipsCorner) {
      aligned.push([corners[c++]]);
    } else {
      marks[m].push(corners[c++]);
      aligned.push(marks[m++]);
    }
  }
  return aligned;
};

/** The corners of all the boats, gathered by mark, in the order of the course. */
export const gatherCorners = (boats: Corner[][], legM: number): Corner[][] => {
  const usual = commonest(boats.map(({length}) => length));
  return [...boats]
    .sort((a, b) => Math.abs(a.length - usual) - Math.abs(b.length - usual))
    .reduce<Corner[][]>((marks, boat) => alignedWith(marks, boat, legM), []);
};

import {wrap360} from '../geo';

/** How far from its direction a sign counts in full, and where it has faded to nothing. */
export interface Spread {
  full: number;
  none: number;
}

/**
 * What a track can show of the wind, each as a log-likelihood at full strength: weights add up, and
 * 1 is worth odds of about 3 to 1. docs/analysis.md says how they were found.
 */
export const SIGNS = {
  /** No boat holds a course into the wind. Mild, because boats do motor, and tides skew courses. */
  heldCourse: {weight: -0.3, full: 18, none: 35},
  /** Nor does a boat plane anywhere near it. */
  planingCourse: {weight: -1.5, full: 20, none: 38},
  /** A displacement boat often runs dead before it. */
  runningCourse: {weight: 0.2, full: 10, none: 30},
  /** Its slower courses are close-hauled. */
  slowCourse: {weight: 1.5, full: 50, none: 80},
  /** On a run, heading up brings speed. */
  headingUpPays: {weight: 1.4, full: 20, none: 40},
  /** On a beat, bearing away does; less plainly, as the helm follows the shifts too. */
  footingPays: {weight: 0.8, full: 20, none: 40},
  /** A planing craft goes faster the further it bears away. */
  slowPlaning: {weight: 8, full: 30, none: 150},
  /** A boat heels away from the wind. */
  heel: {weight: 5, full: 60, none: 120},
  /** Speed rises in a turn away from the wind, and falls in a turn towards it. */
  slowEndOfTurn: {weight: 2, full: 45, none: 110},
  /** The wind blows along the middle of a corner, one way or the other. */
  corner: {weight: 0.6, full: 5, none: 35},
  /** A corner of about a right angle that cost speed. */
  tack: {weight: 1.4, full: 5, none: 35},
  /** A helm goes into a tack all at once, and comes out low to build speed. A gybe or a rounding is eased in and out. It spreads over the turn. */
  crispTurn: {weight: 2.9, full: 0, none: 0},
  /** Boats beat more than they run in zigzags, so a track that is nothing else is a beat. */
  plainZigzag: {weight: 2.5, full: 5, none: 35},
  /** Boats gybe through narrower angles than they tack. */
  gybe: {weight: 2, full: 5, none: 35},
  /** Any turn that cost a displacement boat speed probably went through the wind. It spreads over the turn. */
  costlyTurn: {weight: 3.7, full: 0, none: 0},
  /** The course on which a turn lost its speed points into the wind. */
  losingWay: {weight: 1.1, full: 20, none: 60},
  /** The one on which it came back is no dead run. */
  gatheringWay: {weight: -1.6, full: 20, none: 60},
  /** Only a gybe can be carried through near top speed. It spreads over the turn. */
  fastTurn: {weight: -1.5, full: 0, none: 0},
  /** A race begins with a beat. */
  raceStart: {weight: 2.2, full: 30, none: 120},
  /** So do most laps, where there is no start to be seen. */
  firstLeg: {weight: 2.2, full: 30, none: 120},
} satisfies Record<string, Spread & {weight: number}>;

/** One thing that the boat did, which speaks for or against a wind from `fromDeg`. */
export interface Sign {
  kind: keyof typeof SIGNS;
  sample: number;
  fromDeg: number;
  strength: number;
  spread?: Spread;
}

/** The rest tell one end of the wind's line from the other only by how boats usually sail, and a boat may be unusual all day. */
const FACTS: Sign['kind'][] = ['corner', 'heel', 'plainZigzag', 'raceStart'];

export const isHabit = ({kind}: Sign): boolean => !FACTS.includes(kind);

const SECTORS = 24;

/**
 * For each item, the weight of all those within `windowMs` and about `withinDeg` of its direction,
 * or of that turned by `offDeg`. A crew does the same thing in the same way, so repeats count for less than news.
 */
export const repeatsOf = (
  items: {t: number; deg: number; weight: number}[],
  {windowMs, withinDeg}: {windowMs: number; withinDeg: number},
  offDeg = 0,
): number[] => {
  const sectors = items.map(({deg}) =>
    Math.floor((wrap360(deg) * SECTORS) / 360),
  );
  const reach = Math.floor((withinDeg * SECTORS) / 360);
  const offSectors = (offDeg * SECTORS) / 360;
  const weights = new Float64Array(SECTORS);
  let first = 0;
  let next = 0;
  return items.map(({t}, i) => {
    for (; next < items.length && items[next].t <= t + windowMs; next++) {
      weights[sectors[next]] += items[next].weight;
    }
    for (; items[first].t < t - windowMs; first++) {
      weights[sectors[first]] -= items[first].weight;
    }
    const middle = sectors[i] + offSectors + SECTORS;
    let sum = 0;
    for (let sector = middle - reach; sector <= middle + reach; sector++) {
      sum += weights[sector % SECTORS];
    }
    return sum;
  });
};

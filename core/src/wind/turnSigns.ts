import {meanDirectionDeg, wrap180} from '../geo';
import {median, ramp, sumOf} from '../maths';
import {MINUTE_MS} from '../time';
import type {Timeline} from '../timeline';
import {
  type Corner,
  costlyTack,
  NARROW_TACK_DEG,
  USUAL_COST,
  WIDE_DEG,
} from './corners';
import {slowness} from './courses';
import {repeatsOf, type Sign, type Spread} from './signs';

// Each pair runs from where a sign says nothing to where it speaks in full.
const BEYOND_TACK_DEG = [210, 170] as const;
const SHARE_OF_TOP_SPEED = [0.45, 0.75] as const;
/** How many corners shaped like tacks face the other way. */
const WIDE_GYBES = [1, 3] as const;
/** How many that cost speed too face each way. */
const COSTLY_BOTH_WAYS = [0.6, 1.5] as const;
const SHARE_OF_TURNS = [0.6, 0.9] as const;

const MIN_ZIGS = 2;
const FAIR_ZIG = 0.3;
const SAME_AXIS_DEG = 15;
/** A turn begins and ends at least this far from the wind that it passes through. */
const CLEAR_OF_WIND_DEG = 15;
const SAME_TURN = {windowMs: 90 * MINUTE_MS, withinDeg: 45};
/** However many like turns there are, they weigh no more than this many, or a long run could turn the wind round. */
const MAX_LIKE_TURNS = 3;

export const turnSigns = ({t, sogKn}: Timeline, corners: Corner[]): Sign[] => {
  const weighed = (weightOf: (corner: Corner) => number) =>
    corners.map(corner => ({
      t: t[corner.middle],
      deg: corner.middleDeg,
      weight: weightOf(corner),
    }));
  const repeats = repeatsOf(
    weighed(({earnest}) => earnest),
    SAME_TURN,
  );
  const opposites = repeatsOf(
    weighed(({shape}) => shape.tack),
    SAME_TURN,
    180,
  );
  const costlyTacks = weighed(costlyTack);
  const [costlyFellows, costlyOpposites] = [0, 180].map(offDeg =>
    repeatsOf(costlyTacks, SAME_TURN, offDeg),
  );

  const signs: Sign[] = [];
  corners.forEach((corner, i) => {
    const {
      middle: sample,
      middleDeg,
      before,
      after,
      earnest,
      shape,
      lost,
      gained,
    } = corner;
    const {planing, topKn} = corner.pace;
    const like = Math.max(1, repeats[i]);
    const news = Math.min(Math.sqrt(like), MAX_LIKE_TURNS) / like;
    // A boat that gybes as widely as it tacks, as in light air, may well lose more in a gybe.
    const levelling = Math.max(
      ramp(opposites[i], ...WIDE_GYBES) * shape.tack,
      ramp(Math.min(costlyFellows[i], costlyOpposites[i]), ...COSTLY_BOTH_WAYS),
    );
    const cost =
      corner.cost + (USUAL_COST * shape.tack - corner.cost) * levelling;

    const angleDeg = Math.abs(corner.angleDeg);
    const swept = {full: angleDeg / 2 - CLEAR_OF_WIND_DEG, none: angleDeg / 2};
    const displacing = news * (1 - planing);
    // What a repeat no longer says of the wind's direction, it still says of its line.
    const line = Math.max(shape.either * (1 - displacing), shape.uTurn);
    // A foiler's tacks and gybes are much alike.
    const shaped = news * (1 - planing / 2);
    // Half of a displacement boat's change may be the tide's.
    const gain =
      (news * earnest * slowness(before.sogKn, after.sogKn) * (1 + planing)) /
      2;
    const costly =
      displacing *
      earnest *
      cost *
      ramp(angleDeg, ...NARROW_TACK_DEG) *
      ramp(angleDeg, ...BEYOND_TACK_DEG);
    const telling = displacing * (1 - levelling);
    const fast =
      news * planing * ramp(sogKn[sample] / topKn, ...SHARE_OF_TOP_SPEED);

    const add = (
      kind: Sign['kind'],
      fromDeg: number,
      strength: number,
      spread?: Spread,
    ) => strength && signs.push({kind, sample, fromDeg, strength, spread});
    add('corner', middleDeg, line);
    add('corner', middleDeg + 180, line);
    add('tack', middleDeg, shaped * shape.tack * cost);
    add('gybe', middleDeg + 180, shaped * shape.gybe);
    add('losingWay', lost.deg, telling * lost.share);
    add('gatheringWay', gained.deg + 180, telling * gained.share);
    add('slowEndOfTurn', before.courseDeg, gain);
    add('slowEndOfTurn', after.courseDeg, -gain);
    add(
      'crispTurn',
      middleDeg,
      displacing * shape.either * corner.crisp,
      swept,
    );
    add('costlyTurn', middleDeg, costly, swept);
    add('fastTurn', middleDeg, fast, swept);
  });
  return signs;
};

/** Where all that the boat did was to go from one course to another and back, through about a right angle. */
export const zigzagSigns = (corners: Corner[]): Sign[] => {
  const zigs = corners.filter(({shape}) => shape.tack > FAIR_ZIG);
  const fromDeg = meanDirectionDeg(zigs.map(({middleDeg}) => middleDeg));
  const alike = zigs.filter(
    ({middleDeg}) => Math.abs(wrap180(middleDeg - fromDeg)) < SAME_AXIS_DEG,
  );
  if (alike.length < MIN_ZIGS) {
    return [];
  }
  const earnestOf = (some: Corner[]) => sumOf(some, ({earnest}) => earnest);
  const strength =
    ramp(earnestOf(alike) / earnestOf(corners), ...SHARE_OF_TURNS) *
    ramp(median(alike.map(({angleDeg}) => Math.abs(angleDeg))), ...WIDE_DEG);
  return alike.map(({middle: sample, pace}) => ({
    kind: 'plainZigzag',
    sample,
    fromDeg,
    strength: (strength * (1 - pace.planing)) / alike.length,
  }));
};

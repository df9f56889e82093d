import {cosDeg} from '../geo';
import {sumOf} from '../maths';
import type {Timeline} from '../timeline';
import {type Corner, costlyTack} from './corners';
import {turnsFacing} from './pointing';
import type {RoughWind} from './rough';
import type {Sign} from './signs';

/** The chance at which a wind is stated. Signs are less independent than it assumes, and it errs on the low side. */
const SURE = 0.75;
/** Where the boat seemed to tack against the reverse too, or hardly tacked at all, it takes more. */
const VERY_SURE = 0.86;
/** Of a clean tack. A wind is only sure if the boat beat against it. */
const TACKS = {fair: 0.5, least: 0.2};
/** On a day of reaching to and fro, a stray corner or two is no beat. */
const TACKS_PER_U_TURN = 0.25;
/** With this many gybes as wide as tacks, for each tack, a run looks just like a beat. */
const WIDE_GYBES_PER_TACK = 0.45;

/** One turn's cost may be a gust's. */
const MIN_COSTED = 1.5;

/** Of those that a displacement boat made from one settled course to another; `NaN` if they are too few. */
const meanCost = (corners: Corner[]): number => {
  const weightOf = ({shape, pace}: Corner) => shape.either * (1 - pace.planing);
  const weight = sumOf(corners, weightOf);
  return weight < MIN_COSTED
    ? NaN
    : sumOf(corners, corner => weightOf(corner) * corner.cost) / weight;
};

/** Whether the track settles that this was the wind. */
export const isSure = (
  timeline: Timeline,
  corners: Corner[],
  starts: Sign[],
  {fromDegAt, chance}: RoughWind,
): boolean => {
  const tacks = turnsFacing(timeline, corners, fromDegAt);
  const gybes = turnsFacing(timeline, corners, t => fromDegAt(t) + 180);
  const tacked = sumOf(tacks, ({shape}) => shape.tack);

  const hasBeaten =
    tacked >=
    Math.max(
      TACKS.least,
      TACKS_PER_U_TURN * sumOf(corners, ({shape}) => shape.uTurn),
    );
  // Positive if the boat's races began with a beat, as nearly all do.
  const started = sumOf(
    starts,
    ({sample, fromDeg, strength}) =>
      strength * cosDeg(fromDeg - fromDegAt(timeline.t[sample])),
  );
  // A tide that runs to windward makes a beat as narrow and fast as a run, but leaves the tacks their cost.
  const gybesCostMore = meanCost(gybes) > meanCost(tacks);
  // In light air a gybe can cost more than a tack, and then only the start tells them apart.
  const runsAsItBeats =
    sumOf(gybes, ({shape}) => shape.wideTack) >
    Math.max(TACKS.fair, WIDE_GYBES_PER_TACK * tacked);
  const isClear = tacked >= TACKS.fair && sumOf(gybes, costlyTack) < TACKS.fair;

  return (
    hasBeaten &&
    !(gybesCostMore && started <= 0) &&
    !(runsAsItBeats && started < 0) &&
    chance >= (isClear ? SURE : VERY_SURE)
  );
};

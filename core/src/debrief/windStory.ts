import {type AnalysedSail, windKnOver} from '../analysis';
import {wrap180} from '../geo';
import {median, quantile} from '../maths';
import {MINUTE_MS} from '../time';
import {piecesOf} from '../timeline';
import {firstIndexFrom} from '../track';

/** What the wind did. Directions are unwrapped, so that they subtract across north. */
export interface WindStory {
  firstDeg: number;
  lastDeg: number;
  /** The ends of its slow movement, with the oscillations taken out. */
  leftDeg: number;
  rightDeg: number;
  /** How far it strayed from that slow movement, to either side. */
  swingDeg: number;
  /** How often it went from one side of it to the other. */
  swings: number;
}

const READING_S = 30;
/** In less wind a vane points anywhere. */
const CALM_KN = 3;
const MIN_READINGS = 30;
/** An oscillation comes back within this; a trend does not. */
const SLOW_REACH_MS = 8 * MINUTE_MS;
/** A helm wanders by less. */
const SWING_DEG = 4;
const SWING_SHARE = 0.85;

/** A track shows the wind only close-hauled: elsewhere its series is carried over from there. */
const readingsOf = ({wind, legs, timeline}: AnalysedSail) => {
  const times = legs
    .filter(leg => wind!.source !== 'track' || leg.pointOfSail === 'upwind')
    .flatMap(leg => piecesOf(timeline, leg, READING_S))
    .filter(piece => (windKnOver(timeline, piece) ?? CALM_KN) >= CALM_KN)
    .map(({from, to}) => (timeline.t[from] + timeline.t[to]) / 2);
  const degs = times.map(wind!.fromDegAt);
  for (let i = 1; i < degs.length; i++) {
    degs[i] = degs[i - 1] + wrap180(degs[i] - degs[i - 1]);
  }
  return {times, degs};
};

/** `null` for a wind that was entered, or seen for under a quarter of an hour. */
export const windStory = (sail: AnalysedSail): WindStory | null => {
  if (!sail.wind || sail.wind.source === 'entered') {
    return null;
  }
  const {times, degs} = readingsOf(sail);
  if (times.length < MIN_READINGS) {
    return null;
  }
  // Counted in readings where they are scarce, so that one short beat has no say alone.
  const least = MIN_READINGS / 3;
  const slowDegs = times.map((t, i) => {
    const from = Math.min(firstIndexFrom(times, t - SLOW_REACH_MS), i - least);
    const to = Math.max(firstIndexFrom(times, t + SLOW_REACH_MS), i + least);
    return median(degs.slice(Math.max(0, from), to));
  });
  const straysDeg = degs.map((deg, i) => deg - slowDegs[i]);
  const sides = straysDeg
    .filter(deg => Math.abs(deg) >= SWING_DEG)
    .map(Math.sign);
  return {
    firstDeg: slowDegs[0],
    lastDeg: slowDegs[slowDegs.length - 1],
    leftDeg: quantile(slowDegs, 0),
    rightDeg: quantile(slowDegs, 1),
    swingDeg: quantile(straysDeg.map(Math.abs), SWING_SHARE),
    swings: sides.filter((side, i) => i > 0 && side !== sides[i - 1]).length,
  };
};

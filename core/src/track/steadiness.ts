import {MPS_PER_KN, wrap180} from '../geo';
import type {Step} from './smoother';

const MIN_STEPS = 4;
const MIN_KN = 1.5;
const MIN_MPS2 = (MIN_KN * MPS_PER_KN) ** 2;
/** A dinghy spinning a penalty turns less than this between two fixes. */
const MAX_TURN_DEG = 50;
const MIN_MOVING_SHARE = 0.75;
const MIN_SIGNAL_TO_NOISE = 1.5;

/** From the receiver's own speed and course, which noise in the positions does not touch. */
export const steadyByReceiver = () => {
  let steps = 0;
  let movingShare = 0;
  let lastDeg = 0;
  return ({weight}: Step, sogKn: number, cogDeg: number): boolean => {
    const turnDeg = ++steps > 1 ? wrap180(cogDeg - lastDeg) : 0;
    const moving = sogKn >= MIN_KN && Math.abs(turnDeg) < MAX_TURN_DEG;
    movingShare += ((moving ? 1 : 0) - movingShare) * weight;
    lastDeg = cogDeg;
    return steps >= MIN_STEPS && movingShare > MIN_MOVING_SHARE;
  };
};

/** From positions alone: a boat's steps agree on a direction, even in a tight circle; noise's don't. */
export const steadyByPositions = () => {
  let lastEast = 0;
  let lastNorth = 0;
  let olderEast = 0;
  let olderNorth = 0;
  // Running averages in (m/s)²: of the speed squared, and of the part of it that persists.
  let power = 0;
  let agreement = 0;
  return ({count, weight, dtS, eastM, northM, noiseM}: Step): boolean => {
    const east = eastM / dtS;
    const north = northM / dtS;
    power += (east * east + north * north - power) * weight;
    // Neighbouring steps share a fix and its noise, so each is compared with the last but one.
    agreement += (east * olderEast + north * olderNorth - agreement) * weight;
    olderEast = lastEast;
    olderNorth = lastNorth;
    lastEast = east;
    lastNorth = north;
    return (
      count >= MIN_STEPS &&
      agreement > MIN_MPS2 &&
      agreement > power / 2 &&
      agreement * dtS * dtS > MIN_SIGNAL_TO_NOISE * noiseM * noiseM
    );
  };
};

import {
  destination,
  directionDeg,
  type LatLon,
  MPS_PER_KN,
  RAD_PER_DEG,
} from '../geo';
import {clamp} from '../maths';
import type {Fix} from '../track';
import type {LineFrame} from './lineFrame';

type Motion = Pick<Fix, 'lat' | 'lon' | 'sogKn' | 'cogDeg'>;

export interface Approach {
  bow: LatLon;
  /** Negative on the course side. */
  distanceM: number;
  /** How fast the bow nears the line; negative while it draws away. */
  closingKn: number;
  /** `null` while the boat is not closing on the line. */
  timeToLineS: number | null;
}

const MIN_CLOSING_KN = 0.2;

/** With no course to go by, the bow could be anywhere round the phone, so it stays there. */
export const bowPosition = (
  {lat, lon, cogDeg}: Motion,
  bowOffsetM: number,
): LatLon =>
  cogDeg === null ? {lat, lon} : destination({lat, lon}, cogDeg, bowOffsetM);

export const approachTo = (
  frame: LineFrame,
  motion: Motion,
  bowOffsetM: number,
): Approach => {
  const bow = bowPosition(motion, bowOffsetM);
  const distanceM = frame.distanceM(bow);
  const {x, y} = frame.toPoint(bow);
  const nearestX = clamp(x, 0, frame.lengthM);
  const toLineDeg = frame.courseDeg + directionDeg(nearestX - x, -y);
  const closingKn =
    motion.sogKn === null || motion.cogDeg === null
      ? 0
      : motion.sogKn * Math.cos((motion.cogDeg - toLineDeg) * RAD_PER_DEG);
  return {
    bow,
    distanceM,
    closingKn,
    timeToLineS:
      closingKn > MIN_CLOSING_KN
        ? Math.abs(distanceM) / (closingKn * MPS_PER_KN)
        : null,
  };
};

/** Seconds to waste before heading in; negative when late. `null` once over, or after the gun. */
export const timeToBurnS = (
  {distanceM, timeToLineS}: Approach,
  secondsToGun: number,
): number | null =>
  timeToLineS === null || distanceM < 0 || secondsToGun <= 0
    ? null
    : secondsToGun - timeToLineS;

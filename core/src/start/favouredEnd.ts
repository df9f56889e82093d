import {type Line, planeAt, RAD_PER_DEG} from '../geo';

interface Bias {
  /** `null` on a square line. */
  end: keyof Line | null;
  advantageM: number;
}

/** Anything less would read as 0 m. */
const SQUARE_WITHIN_M = 0.5;

/** The end further upwind, and by how much: the line's length × the sine of its angle off square. */
export const favouredEnd = (line: Line, windFromDeg: number): Bias => {
  const {x, y} = planeAt(line.pin).toPoint(line.boat);
  const wind = windFromDeg * RAD_PER_DEG;
  const boatUpwindM = x * Math.sin(wind) + y * Math.cos(wind);
  const advantageM = Math.abs(boatUpwindM);
  const upwindEnd = boatUpwindM > 0 ? 'boat' : 'pin';
  return {end: advantageM < SQUARE_WITHIN_M ? null : upwindEnd, advantageM};
};

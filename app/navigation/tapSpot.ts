import type {Size} from '@sailtrack/core/chart';
import type {Point} from '@sailtrack/core/geo';

/** As long as the systems themselves allow for a double click. */
export const DOUBLE_TAP_MS = 500;

/** How far a wet thumb on a moving boat strays between the two taps. */
const STRAY = 40;

/** A part of the glass, in the window's coordinates. */
export interface Spot {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * Where the second tap of a double tap would land: near the finger, and within the control as it
 * lay, so that a tap on its neighbour always counts.
 */
export const spotOf = (finger: Point, control: Point & Size): Spot => ({
  left: Math.max(control.x, finger.x - STRAY),
  top: Math.max(control.y, finger.y - STRAY),
  right: Math.min(control.x + control.width, finger.x + STRAY),
  bottom: Math.min(control.y + control.height, finger.y + STRAY),
});

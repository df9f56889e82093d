import {RAD_PER_DEG} from '@sailtrack/core/geo';

/** A point of a drawing centred on 0,0, at an angle clockwise from the top. */
export const rosePoint = (angleDeg: number, radius: number) => ({
  x: radius * Math.sin(angleDeg * RAD_PER_DEG),
  y: -radius * Math.cos(angleDeg * RAD_PER_DEG),
});

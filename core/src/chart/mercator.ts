import {type LatLon, type Point, RAD_PER_DEG, wrap180} from '../geo';
import {clamp} from '../maths';

/** Where Web Mercator's square ends. */
const MAX_LAT = 85.051128;

/** On a world 1 wide and 1 high, from its north-west corner. */
export const toWorld = ({lat, lon}: LatLon): Point => {
  const clamped = clamp(lat, -MAX_LAT, MAX_LAT);
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clamped * RAD_PER_DEG)) / (2 * Math.PI),
  };
};

export const fromWorld = ({x, y}: Point): LatLon => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD_PER_DEG,
  lon: wrap180((x - 0.5) * 360),
});

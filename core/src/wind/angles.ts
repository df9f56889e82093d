import {wrap180} from '../geo';
import type {Span, Timeline} from '../timeline';
import type {WindCurve} from './curve';

/** The wind moves too slowly to need looking up at every sample. */
const LOOK_UP_STEPS = 8;

/** The angle between course and wind at each sample of the spans; positive on starboard tack. */
export const windAnglesDeg = (
  {t, courseDeg}: Timeline,
  spans: Span[],
  wind: WindCurve,
): Float64Array => {
  const anglesDeg = new Float64Array(t.length);
  for (const {from, to} of spans) {
    for (let first = from; first <= to; first += LOOK_UP_STEPS) {
      const windDeg =
        courseDeg[first] + wrap180(wind(t[first]) - courseDeg[first]);
      const last = Math.min(to, first + LOOK_UP_STEPS - 1);
      for (let i = first; i <= last; i++) {
        const deg = windDeg - courseDeg[i];
        anglesDeg[i] = deg >= -180 && deg < 180 ? deg : wrap180(deg);
      }
    }
  }
  return anglesDeg;
};

import type {Span, Timeline} from '../timeline';
import type {WindCurve} from './curve';

/** The wind moves too slowly to need looking up at every sample. */
const LOOK_UP_STEPS = 5;

/** The angle between course and wind at each sample of the spans; positive on starboard tack. */
export const windAnglesDeg = (
  {t, courseDeg}: Timeline,
  spans: Span[],
  wind: WindCurve,
): Float64Array => {
  const anglesDeg = new Float64Array(t.length);
  for (const {from, to} of spans) {
    let windDeg = 0;
    for (let i = from; i <= to; i++) {
      if ((i - from) % LOOK_UP_STEPS === 0) {
        windDeg = wind(t[i]);
      }
      const deg = windDeg - courseDeg[i];
      anglesDeg[i] = deg - 360 * Math.round(deg / 360);
    }
  }
  return anglesDeg;
};

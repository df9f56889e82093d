import {wrap180, wrap360} from '../geo';
import {ramp} from '../maths';
import type {Channel} from '../track';
import type {Situation} from './helm';
import type {Random} from './random';

/** Both are close-hauled, and fade away as the boat bears off. */
const LEEWAY_DEG = 3;
const HEEL_DEG_PER_KN = 1.5;

export const readInstruments = (
  {windFromDeg, headingDeg, sogKn}: Situation,
  windKn: number,
  {normal}: Random,
): Record<Channel, number> => {
  const angleDeg = wrap180(windFromDeg - headingDeg);
  const pressed = Math.sign(angleDeg) * ramp(Math.abs(angleDeg), 150, 45);
  return {
    headingDeg: wrap360(headingDeg + LEEWAY_DEG * pressed + normal()),
    heelDeg: -HEEL_DEG_PER_KN * windKn * pressed + normal(),
    boatSpeedKn: Math.abs(sogKn + normal() / 10),
    windFromDeg: wrap360(windFromDeg + 3 * normal()),
    windKn: Math.abs(windKn + normal() / 2),
  };
};

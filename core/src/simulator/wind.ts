import {wrap360} from '../geo';
import {clamp} from '../maths';

export interface WindPlan {
  fromDeg: number;
  /** A regular swing to either side. */
  swing?: {deg: number; periodS: number};
  /** Lasting shifts, each centred on `atS`; positive to the right. */
  shifts?: {atS: number; deltaDeg: number}[];
}

const SHIFT_S = 20;

export const windFromDegAt = (plan: WindPlan, atS: number): number => {
  let fromDeg = plan.fromDeg;
  if (plan.swing) {
    fromDeg +=
      plan.swing.deg * Math.sin((2 * Math.PI * atS) / plan.swing.periodS);
  }
  for (const shift of plan.shifts ?? []) {
    const arrived = (atS - shift.atS) / SHIFT_S + 0.5;
    fromDeg += shift.deltaDeg * clamp(arrived, 0, 1);
  }
  return wrap360(fromDeg);
};

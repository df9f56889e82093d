import {
  directionDeg,
  MPS_PER_KN,
  type Plane,
  type Point,
  RAD_PER_DEG,
  wrap180,
} from '../geo';
import {clamp} from '../maths';
import {type BoatModel, polarKn} from './boats';
import type {Random} from './random';
import type {MarkStep, Step} from './script';

export interface Situation extends Point {
  atS: number;
  windFromDeg: number;
  headingDeg: number;
  sogKn: number;
}

export interface Order {
  headingDeg: number;
  sogKn: number;
  /** `null` when not under sail. */
  windAngleDeg: number | null;
}

export type Orders = Generator<Order, void>;

/** Says how to steer now, or `null` once its step is done. */
type Helm = (now: Situation) => Order | null;

export interface Crew {
  boat: BoatModel;
  plane: Plane;
  random: Random;
}

/** Nobody tacks for a mark that they can fetch by pinching this much. */
const PINCH_DEG = 4;

export const turningRadiusM = (boat: BoatModel, sogKn: number): number =>
  (sogKn * MPS_PER_KN) / (boat.turnDegPerS * RAD_PER_DEG);

export const underSail = (
  boat: BoatModel,
  now: Situation,
  windAngleDeg: number,
  power = 1,
): Order => ({
  headingDeg: now.windFromDeg - windAngleDeg,
  sogKn: power * polarKn(boat, windAngleDeg),
  windAngleDeg,
});

const markHelm = (step: MarkStep, {boat, plane, random}: Crew): Helm => {
  const mark = plane.toPoint(step.to);
  const boardS = () =>
    (step.boardS ?? Infinity) * (0.6 + 0.8 * random.uniform());
  // Any closer, and the boat could circle the mark for ever.
  const arrivedM = turningRadiusM(boat, boat.reachKn);
  let side = 0;
  let turnAtS = 0;

  return now => {
    const [east, north] = [mark.x - now.x, mark.y - now.y];
    if (Math.hypot(east, north) < arrivedM) {
      return null;
    }
    const directDeg = wrap180(now.windFromDeg - directionDeg(east, north));
    const offWindDeg = Math.abs(directDeg);
    const nearestDeg = clamp(offWindDeg, boat.beatDeg, boat.runDeg);
    const shortDeg = Math.abs(nearestDeg - offWindDeg);
    const markSide = directDeg < 0 ? -1 : 1;

    if (side === 0) {
      side = wrap180(now.windFromDeg - now.headingDeg) < 0 ? -1 : 1;
      turnAtS = now.atS + boardS();
    }
    if (shortDeg <= (side === markSide ? PINCH_DEG : 0)) {
      side = markSide;
      turnAtS = now.atS + boardS();
      return underSail(boat, now, directDeg);
    }
    if (now.atS >= turnAtS && shortDeg > 3 * PINCH_DEG) {
      side = -side;
      turnAtS = now.atS + boardS();
    }
    return underSail(boat, now, side * nearestDeg);
  };
};

export const helmFor = (step: Step, fromS: number, crew: Crew): Helm => {
  if (typeof step === 'function') {
    let orders: Orders | undefined;
    return now => (orders ??= step(now)).next().value ?? null;
  }
  if ('to' in step) {
    return markHelm(step, crew);
  }
  return now => {
    if (now.atS >= fromS + step.forS) {
      return null;
    }
    return 'windAngleDeg' in step
      ? underSail(crew.boat, now, step.windAngleDeg)
      : {headingDeg: step.courseDeg, sogKn: step.sogKn, windAngleDeg: null};
  };
};

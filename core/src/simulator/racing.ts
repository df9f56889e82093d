import {
  cosDeg,
  directionDeg,
  MPS_PER_KN,
  type Point,
  RAD_PER_DEG,
  wrap180,
} from '../geo';
import {type BoatModel, polarKn} from './boats';
import {type Orders, type Situation, turningRadiusM, underSail} from './helm';

/** A boat under way. Like an angle to the wind, its side is positive on starboard. */
export interface Racer {
  boat: BoatModel;
  now: Situation;
}

/** How to sail a beat or a run. Progress along it goes from 0 to 1. */
export interface LegPlan {
  to: Point;
  /** Where to tack or gybe. After the last of these the boat holds on to the layline. */
  turnsAt: number[];
  /** How far beyond the layline it goes. */
  overstandM?: number;
  /** For how long it wallows after each turn. */
  stallS?: number;
  mishap?: {at: number; orders: (racer: Racer) => Orders};
}

/** Nobody tacks for a mark that they can fetch by pinching this much. */
const PINCH_DEG = 5;
/** The share of its speed that a boat keeps with its sails flapping. */
const EASED = 0.3;
/** The final approach begins this long before the gun, and would take this long at full speed. */
const APPROACH_S = {allowed: 62, needed: 36};
const MILLING_BOARD_S = 50;

const sinDeg = (deg: number) => Math.sin(deg * RAD_PER_DEG);

const sideOf = ({windFromDeg, headingDeg}: Situation) =>
  wrap180(windFromDeg - headingDeg) < 0 ? -1 : 1;

const awayM = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** The angle to the wind that leads straight to a point. */
const directDeg = (now: Situation, to: Point) =>
  wrap180(now.windFromDeg - directionDeg(to.x - now.x, to.y - now.y));

export function* hold(
  {boat, now}: Racer,
  windAngleDeg: number,
  forS: number,
  power = 1,
): Orders {
  for (const untilS = now.atS + forS; now.atS < untilS;) {
    yield underSail(boat, now, windAngleDeg, power);
  }
}

/** Close-hauled on the present side, with little or no way on. */
export const wallow = (racer: Racer, forS: number, power = EASED): Orders =>
  hold(racer, sideOf(racer.now) * racer.boat.beatDeg, forS, power);

export function* capsize(racer: Racer, forS: number): Orders {
  // The rig in the water is a brake.
  yield* wallow(racer, racer.boat.accelerationS / 2, -1);
  yield* wallow(racer, forS, 0.03);
}

/** From close-hauled: a tack and a gybe for each turn. */
export function* penaltyTurns(racer: Racer, turns: number): Orders {
  const {beatDeg, runDeg, turnDegPerS} = racer.boat;
  const side = sideOf(racer.now);
  const circle = [-beatDeg, -runDeg, runDeg, beatDeg];
  for (let i = 0; i < turns * circle.length; i++) {
    const [fromDeg, toDeg] = [i + 3, i].map(k => circle[k % circle.length]);
    const forS = Math.abs(wrap180(toDeg - fromDeg)) / turnDegPerS;
    yield* hold(racer, side * toDeg, forS, 0.8);
  }
}

export function* sailLeg(racer: Racer, plan: LegPlan): Orders {
  const {boat, now} = racer;
  const {to, overstandM = 0, stallS = 0} = plan;
  const from = {x: now.x, y: now.y};
  const upwind = Math.abs(directDeg(now, to)) < 90;
  // Angles are from the leg's end of the wind, which makes a run the mirror of a beat.
  const mirror = (deg: number) => (upwind ? deg : wrap180(180 - deg));
  const bestDeg = mirror(upwind ? boat.beatDeg : boat.runDeg);
  const radiusM = turningRadiusM(boat, upwind ? boat.beatKn : boat.runKn);
  const vmgKn = (deg: number) => polarKn(boat, mirror(deg)) * cosDeg(deg);
  const turnsAt = [...plan.turnsAt];
  let {mishap} = plan;
  let side = sideOf(now);
  let stalledUntilS = 0;

  while (awayM(now, to) > 1.2 * radiusM) {
    const progress =
      ((now.x - from.x) * (to.x - from.x) +
        (now.y - from.y) * (to.y - from.y)) /
      awayM(from, to) ** 2;
    if (mishap && progress >= mishap.at) {
      yield* mishap.orders(racer);
      mishap = undefined;
    }
    const markDeg = side * mirror(directDeg(now, to));
    const fetches =
      markDeg >= bestDeg - PINCH_DEG ||
      (markDeg > 0 && awayM(now, to) * sinDeg(bestDeg - markDeg) < radiusM);
    // The turn itself carries the boat on, so it begins short of the layline.
    const pastLaylineM =
      awayM(now, to) * sinDeg(-markDeg - bestDeg) +
      (radiusM * (1 - cosDeg(2 * bestDeg))) / 2;
    if (
      !fetches &&
      (progress >= turnsAt[0] || (markDeg < 0 && pastLaylineM >= overstandM))
    ) {
      turnsAt.shift();
      side = -side;
      stalledUntilS = now.atS + stallS;
      continue;
    }
    const steeredDeg = fetches
      ? Math.max(markDeg, bestDeg - PINCH_DEG)
      : bestDeg;
    // A real polar is round at its top, so a little pinching trades speed for height and loses nothing.
    const pinched =
      steeredDeg < bestDeg ? vmgKn(bestDeg) / vmgKn(steeredDeg) : 1;
    const power = now.atS < stalledUntilS ? EASED : pinched;
    yield underSail(boat, now, mirror(side * steeredDeg), power);
  }
}

/** Straight there, on a course that the boat can lay. */
export function* reachTo({boat, now}: Racer, to: Point, power = 1): Orders {
  while (awayM(now, to) > 2 * turningRadiusM(boat, now.sogKn)) {
    const deg = directDeg(now, to);
    const laidDeg = Math.max(Math.abs(deg), boat.beatDeg);
    const side = Math.abs(deg) < boat.beatDeg ? sideOf(now) : Math.sign(deg);
    yield underSail(boat, now, side * laidDeg, power);
  }
}

/**
 * Reaches to and fro below the line, comes in on starboard, kills time, and sheets in so as to cross
 * at `spot` at full speed, at `crossAtS`. `lineDeg` is square to the line.
 */
export function* start(
  racer: Racer,
  {spot, lineDeg}: {spot: Point; lineDeg: number},
  crossAtS: number,
  millingPower: number,
): Orders {
  const {boat, now} = racer;
  const beatMps = boat.beatKn * MPS_PER_KN;
  const backM = beatMps * APPROACH_S.needed;
  const turnIn = {
    x: spot.x - backM * sinDeg(lineDeg - boat.beatDeg),
    y: spot.y - backM * cosDeg(lineDeg - boat.beatDeg),
  };
  const spareS = () => crossAtS - APPROACH_S.allowed - now.atS;
  const reachMps = boat.reachKn * MPS_PER_KN * millingPower;
  const turnS = 180 / boat.turnDegPerS + boat.accelerationS;

  yield* reachTo(racer, turnIn, millingPower);
  while (spareS() > 3 * turnS) {
    const rounds = Math.max(1, Math.round(spareS() / (2 * MILLING_BOARD_S)));
    const backAtS = now.atS + spareS() / rounds;
    while (now.atS + awayM(now, turnIn) / reachMps + turnS / 2 < backAtS) {
      yield underSail(boat, now, -95, millingPower);
    }
    yield* hold(racer, 120, turnS / 2, millingPower);
    yield* reachTo(racer, turnIn, millingPower);
  }

  while (now.atS < crossAtS) {
    const leftS = crossAtS - now.atS;
    const belowM =
      (spot.x - now.x) * sinDeg(lineDeg) + (spot.y - now.y) * cosDeg(lineDeg);
    const buildingM =
      (beatMps - now.sogKn * MPS_PER_KN) *
      boat.accelerationS *
      (1 - Math.exp(-leftS / boat.accelerationS));
    const early = (beatMps * leftS - buildingM) * cosDeg(boat.beatDeg) > belowM;
    yield underSail(boat, now, boat.beatDeg, early ? EASED : 1);
  }
}

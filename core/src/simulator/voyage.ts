import {MPS_PER_KN, RAD_PER_DEG, wrap180, wrap360} from '../geo';
import {clamp} from '../maths';
import {type Crew, helmFor, type Order, type Situation} from './helm';
import {wander} from './random';
import type {Step} from './script';
import {windFromDegAt, type WindPlan} from './wind';

export const TICK_S = 0.25;

export interface TrueManoeuvre {
  /** When the bow or the stern passed through the wind. */
  atS: number;
  kind: 'tack' | 'gybe';
  /** Against a boat that turned in an instant and kept its speed. */
  lossM: number;
}

interface Conditions extends Crew {
  wind: WindPlan;
  turnLoss: boolean;
  /** 0 for a perfect helm in a steady breeze, 1 for an ordinary day. */
  roughness: number;
}

const STEERING = {spreadDeg: 2.5, memoryS: 8};
const GUSTS = {spread: 0.04, memoryS: 40};
/** After this many acceleration times, less than 1% of the dip is left. */
const RECOVERED_AFTER = 5;

const windwardMps = (now: Situation, headingDeg: number, sogKn: number) =>
  sogKn * MPS_PER_KN * Math.cos((now.windFromDeg - headingDeg) * RAD_PER_DEG);

/** Sails the script, showing `observe` the boat at every tick. */
export const sailScript = (
  script: Step[],
  conditions: Conditions,
  observe: (now: Situation) => void,
): TrueManoeuvre[] => {
  const {boat, wind, turnLoss, roughness, random} = conditions;
  const steeringDeg = wander(
    random,
    STEERING.spreadDeg * roughness,
    STEERING.memoryS,
    TICK_S,
  );
  const gust = wander(random, GUSTS.spread * roughness, GUSTS.memoryS, TICK_S);
  const now = {
    x: 0,
    y: 0,
    atS: 0,
    windFromDeg: windFromDegAt(wind, 0),
    headingDeg: wind.fromDeg - 90,
    sogKn: 0,
  };
  const manoeuvres: TrueManoeuvre[] = [];
  let last: Order | null = null;
  let turn = {untilS: 0, keptPerTick: 1};

  const beginManoeuvre = (fromDeg: number, toDeg: number) => {
    const isTack = Math.abs(fromDeg) + Math.abs(toDeg) <= 180;
    const turnS = Math.abs(wrap180(toDeg - fromDeg)) / boat.turnDegPerS;
    const toAxisDeg = isTack ? Math.abs(fromDeg) : 180 - Math.abs(fromDeg);
    const dip = turnLoss ? (isTack ? boat.tackDip : boat.gybeDip) : 0;
    manoeuvres.push({
      atS: now.atS + toAxisDeg / boat.turnDegPerS,
      kind: isTack ? 'tack' : 'gybe',
      lossM: 0,
    });
    turn = {
      untilS: now.atS + turnS,
      keptPerTick: (1 - dip) ** (TICK_S / Math.max(TICK_S, turnS)),
    };
  };

  const follow = (order: Order, errorSide: number) => {
    if (!last) {
      now.headingDeg = wrap360(order.headingDeg);
      now.sogKn = order.sogKn;
    } else if ((last.windAngleDeg ?? 0) * (order.windAngleDeg ?? 0) < 0) {
      beginManoeuvre(last.windAngleDeg ?? 0, order.windAngleDeg ?? 0);
    }
    last = order;
    const sailing = order.windAngleDeg !== null;
    const headingDeg =
      order.headingDeg + (sailing ? errorSide * steeringDeg() : 0);
    const sogKn = order.sogKn * (1 + (sailing ? gust() : 0));
    const limitDeg = boat.turnDegPerS * TICK_S;
    const wantedDeg = wrap180(headingDeg - now.headingDeg);
    now.headingDeg = wrap360(
      now.headingDeg + clamp(wantedDeg, -limitDeg, limitDeg),
    );
    now.sogKn =
      now.atS < turn.untilS
        ? now.sogKn * turn.keptPerTick
        : now.sogKn + ((sogKn - now.sogKn) * TICK_S) / boat.accelerationS;

    const latest = manoeuvres[manoeuvres.length - 1];
    if (
      latest &&
      now.atS < turn.untilS + RECOVERED_AFTER * boat.accelerationS
    ) {
      const behindMps =
        windwardMps(now, headingDeg, sogKn) -
        windwardMps(now, now.headingDeg, now.sogKn);
      latest.lossM +=
        (latest.kind === 'tack' ? behindMps : -behindMps) * TICK_S;
    }
  };

  for (const step of script) {
    const helm = helmFor(step, now.atS, conditions);
    for (let order = helm(now); order; order = helm(now)) {
      // A routine errs high or low, not left or right, so that a seed's errors cost the same wherever it tacks.
      const onPort = typeof step === 'function' && order.windAngleDeg! < 0;
      follow(order, onPort ? -1 : 1);
      observe(now);
      const runM = now.sogKn * MPS_PER_KN * TICK_S;
      now.x += runM * Math.sin(now.headingDeg * RAD_PER_DEG);
      now.y += runM * Math.cos(now.headingDeg * RAD_PER_DEG);
      now.atS += TICK_S;
      now.windFromDeg = windFromDegAt(wind, now.atS);
    }
  }
  observe(now);
  return manoeuvres;
};

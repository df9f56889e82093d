import {
  cosDeg,
  type LatLon,
  type Line,
  MPS_PER_KN,
  planeAt,
  type Point,
  RAD_PER_DEG,
} from '../geo';
import {clamp} from '../maths';
import type {Start} from '../start';
import {isoTime, SECOND_MS} from '../time';
import {BOATS} from './boats';
import type {Orders, Situation} from './helm';
import {
  capsize,
  hold,
  type LegPlan,
  penaltyTurns,
  type Racer,
  sailLeg,
  start,
  wallow,
} from './racing';
import {seededRandom} from './random';
import {
  CASCAIS_BAY,
  SAMPLE_DAY,
  type SimulatedSail,
  simulateSail,
  type Simulation,
} from './simulateSail';
import type {WindPlan} from './wind';

/** Its true cost is the race's elapsed time, less that of the same regatta without it. */
export type Fault =
  | 'lateStart'
  | 'overstanding'
  | 'slowTacks'
  /** Needs `shiftDeg`. */
  | 'wrongSide'
  | 'penaltyTurn'
  | 'slowRounding'
  | 'capsize'
  /** By 3%. */
  | 'slower'
  /** Four, on the first beat. */
  | 'moreTacks';

export interface Regatta extends Pick<
  Simulation,
  'origin' | 'startedAt' | 'fixIntervalS' | 'noiseM' | 'positionsOnly'
> {
  boat?: keyof typeof BOATS;
  /** Decides the wind, the course and the guns, which all sailors share. */
  seed?: number;
  /** Decides one boat's place on the line, its tacks, its gusts and its GPS error. */
  sailor?: number;
  races?: number;
  laps?: number;
  /** About how long a beat takes. */
  beatS?: number;
  windFromDeg?: number;
  /** The wind swings this far to either side, every few minutes. */
  swingDeg?: number;
  /** The wind shifts this far to the right halfway up each race's second beat. */
  shiftDeg?: number;
  /** Where the boat goes on that beat, looking upwind. */
  side?: Route;
  faults?: Fault[];
  /** Scales the faults that have a size. */
  severity?: number;
  /** The index of the one race that has the faults. Without it they all do. */
  faultyRace?: number;
}

/** Times are epoch milliseconds. */
export interface TrueRace {
  gunAt: number;
  /** With the mark's own position. */
  roundings: (LatLon & {t: number})[];
  finishAt: number;
}

export interface SimulatedRegatta extends SimulatedSail {
  races: TrueRace[];
  /** The guns and the line, as the start assistant would have kept them. */
  starts: (Start & {line: Line})[];
}

/** Where the boat tacks on a beat that it begins on port. Each has three tacks, with the layline's. The middle one is about on the rhumb line at `shiftAt`. */
const routes = (shiftAt = 0.5) => ({
  left: [0.09, 0.51],
  middle: [shiftAt / 2 - 0.017, shiftAt + 0.03],
  right: [0.22, 0.31],
});
type Route = keyof ReturnType<typeof routes>;
const FIRST_BEAT = [0.14, 0.42, 0.56];
const BUSY_BEAT = [0.09, 0.2, 0.29, 0.42, 0.52, 0.64, 0.72];
const RUN = [0.24, 0.52];

const FIRST_GUN_S = 720;
const BETWEEN_RACES_S = 780;
const SAIL_HOME_S = 300;
/** As shares of the beat. */
const LINE_LENGTH = 0.16;
const LEEWARD_MARK = 0.06;

/**
 * One boat's day of windward-leeward races: out to the line, milling, laps with the marks to port, a
 * downwind finish, and home. Calls that differ only in `sailor`, `side` and `faults` make a fleet.
 */
export const simulateRegatta = ({
  boat: kind = 'keelboat',
  seed = 1,
  sailor = 0,
  races: raceCount = 1,
  laps = 2,
  beatS: wantedBeatS,
  windFromDeg: wantedWindDeg,
  swingDeg = 1,
  shiftDeg = 0,
  side = 'middle',
  faults = [],
  severity = 1,
  faultyRace,
  origin = CASCAIS_BAY,
  startedAt = SAMPLE_DAY,
  ...receiver
}: Regatta = {}): SimulatedRegatta => {
  const day = seededRandom(seed * 7919);
  const sailorSeed = seed * 1009 + sailor * 104729;
  const own = seededRandom(sailorSeed + 3e6);
  const between = (low: number, high: number, {uniform} = own) =>
    low + (high - low) * uniform();
  const [anyBeatS, anyWindDeg] = [between(440, 600, day), between(0, 360, day)];
  const beatS = wantedBeatS ?? anyBeatS;
  const windDeg = wantedWindDeg ?? anyWindDeg;

  const model = BOATS[kind];
  const beatMps = model.beatKn * MPS_PER_KN;
  const beatM = beatS * beatMps * cosDeg(model.beatDeg);
  const runS = beatM / (model.runKn * MPS_PER_KN * -cosDeg(model.runDeg));
  const cycleS =
    60 * Math.round((laps * (beatS + runS) + BETWEEN_RACES_S) / 60);
  const gunsS = Array.from(
    {length: raceCount},
    (_, i) => FIRST_GUN_S + i * cycleS,
  );
  const midSecondBeatS =
    beatS + (1 - LEEWARD_MARK) * (runS + beatS / 2) + 2 * model.accelerationS;
  const wind: WindPlan = {
    fromDeg: windDeg,
    swing: {deg: swingDeg, periodS: between(240, 420, day)},
    shifts: gunsS.flatMap(gunS => [
      {atS: gunS + midSecondBeatS, deltaDeg: shiftDeg},
      {atS: gunS + cycleS - FIRST_GUN_S / 2, deltaDeg: -shiftDeg},
    ]),
  };

  /** In beats, from the middle of the line. The boat sets out from the right of it. */
  const onCourse = (upwind: number, right: number): Point => {
    const [upM, rightM] = [(upwind + 0.15) * beatM, (right - 0.7) * beatM];
    const sin = Math.sin(windDeg * RAD_PER_DEG);
    return {
      x: upM * sin + rightM * cosDeg(windDeg),
      y: upM * cosDeg(windDeg) - rightM * sin,
    };
  };
  const {toLatLon} = planeAt(origin);
  const msAt = (atS: number) => Date.parse(startedAt) + atS * SECOND_MS;
  const races: TrueRace[] = [];

  function* race(now: Situation, index: number): Orders {
    const has = (fault: Fault) =>
      faults.includes(fault) && index === (faultyRace ?? index);
    const pace = has('slower') ? 0.97 : 1;
    const racer: Racer = {
      now,
      boat: {
        ...model,
        beatKn: model.beatKn * pace,
        reachKn: model.reachKn * pace,
        runKn: model.runKn * pace,
      },
    };
    // Every number is drawn whatever the faults, so that one fault changes nothing else.
    const size = severity * between(0.8, 1.2);
    const spot = onCourse(0, LINE_LENGTH * between(-0.3, 0.3));
    const lateS = between(0.2, 1) + (has('lateStart') ? 36 * size : 0);
    const varied = (turnsAt: number[]) => {
      const by = between(-0.01, 0.01);
      return turnsAt.map(at => at + by);
    };
    const beat = (lap: number): LegPlan => {
      const wrongSide = shiftDeg > 0 ? 'left' : 'right';
      const route = lap > 1 ? 'middle' : has('wrongSide') ? wrongSide : side;
      const first = has('moreTacks') ? BUSY_BEAT : FIRST_BEAT;
      const shiftAt =
        (gunS + midSecondBeatS - now.atS) / (1 - LEEWARD_MARK) / beatS;
      const later = routes(lap === 1 ? clamp(shiftAt, 0.4, 0.6) : undefined)[
        route
      ];
      const plan: LegPlan = {
        to: onCourse(1, 0),
        turnsAt: varied(lap === 0 ? first : later),
        stallS: has('slowTacks') ? 22 * size : 0,
      };
      if (lap === 0 && has('overstanding')) {
        plan.overstandM = 0.178 * size * beatM;
      }
      if (lap === 0 && has('penaltyTurn')) {
        plan.mishap = {
          at: 0.3,
          orders: r => penaltyTurns(r, severity < 1 ? 1 : 2),
        };
      }
      if (lap === 1 && has('slowRounding')) {
        plan.mishap = {at: 0, orders: r => wallow(r, 42 * size)};
      }
      if (lap === 1 && has('capsize')) {
        plan.mishap = {at: 0.4, orders: r => capsize(r, 70 * size)};
      }
      return plan;
    };

    const gunS = gunsS[index];
    const millingPower = kind === 'dinghy' ? 0.45 : 0.85;
    yield* start(racer, {spot, lineDeg: windDeg}, gunS + lateS, millingPower);
    const passed: TrueRace['roundings'] = [];
    for (let lap = 0; lap < laps; lap++) {
      const to = onCourse(lap === laps - 1 ? 0 : LEEWARD_MARK, 0);
      for (const plan of [beat(lap), {to, turnsAt: varied(RUN)}]) {
        yield* sailLeg(racer, plan);
        passed.push({t: msAt(now.atS), ...toLatLon(plan.to)});
      }
    }
    const finishAt = passed.pop()!.t;
    races.push({gunAt: msAt(gunS), roundings: passed, finishAt});
    yield* hold(racer, -model.runDeg, 12);
    yield* hold(racer, -100, 60, 0.25);
    if (index === raceCount - 1) {
      yield* hold(racer, -85, SAIL_HOME_S, 0.85);
    }
  }

  const sail = simulateSail({
    ...receiver,
    script: gunsS.map((_, index) => now => race(now, index)),
    boat: model,
    wind,
    seed: sailorSeed,
    origin,
    startedAt,
  });
  const [pin, boat] = [-0.5, 0.5].map(end =>
    toLatLon(onCourse(0, end * LINE_LENGTH)),
  );
  return {
    ...sail,
    races,
    starts: races.map(({gunAt}) => ({
      gunAt: isoTime(gunAt),
      line: {pin, boat},
    })),
  };
};

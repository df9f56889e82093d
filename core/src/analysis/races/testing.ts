import {cosDeg, MPS_PER_KN, planeAt, RAD_PER_DEG} from '../../geo';
import {
  type BoatKind,
  BOATS,
  CASCAIS_BAY,
  reachSteps,
  restStep,
  simulateSail,
  type Simulation,
  type Step,
} from '../../simulator';
import {SECOND_MS} from '../../time';

/** Upwind and to the right of the start, in beats. */
export type Place = [upwind: number, right: number];

/** A place to sail to, steps to take, or `'now'` to note the time. */
export type Plan = (Place | Step | 'now')[];

/** The minutes before a gun, about where the boat is. */
export const SEQUENCE: Plan = reachSteps(7, 45, 86);

const noted = (places: Place[]): Plan =>
  places.flatMap(place => [place, 'now']);

/** A start, and then these marks, of which the last is the finish. */
export const raceRound = (marks: Place[], start: Place = [0, 0]): Plan => [
  start,
  ...SEQUENCE,
  'now',
  ...noted(marks),
];

const [TOP, FOOT, LINE]: Place[] = [
  [1, 0],
  [0.05, 0],
  [0, 0],
];
// prettier-ignore
export const COURSES = {
  windwardLeeward: [TOP, FOOT, TOP, LINE],
  upwindFinish: [TOP, FOOT, TOP, FOOT, TOP],
  triangleSausage: [TOP, [0.5, -0.8], FOOT, TOP, FOOT, TOP],
  outerLoop: [TOP, [0.8, -0.65], [-0.15, -0.65], [0.8, -0.65], [-0.15, -0.65], [-0.25, -0.2]],
  innerLoop: [TOP, FOOT, TOP, [0.8, -0.65], [-0.15, -0.65], [-0.25, -0.2]],
  oneLap: [TOP, LINE],
  roundTheCans: [TOP, [1.1, 1.2], [-0.7, 1.1], [-0.8, 0], LINE],
} satisfies Record<string, Place[]>;

interface Day extends Partial<
  Pick<Simulation, 'seed' | 'fixIntervalS' | 'noiseM' | 'positionsOnly'>
> {
  boat?: BoatKind;
  beatS?: number;
  windFromDeg?: number;
  /** Where the day begins. */
  berth?: Place;
}

/** A simulated day, and the times that its plan noted. */
export const sailPlan = (
  plan: Plan,
  {
    boat = 'keelboat',
    beatS = 600,
    windFromDeg = 0,
    berth = [-0.3, 1.5],
    ...receiver
  }: Day = {},
) => {
  const {beatKn, beatDeg} = BOATS[boat];
  const beatM = beatS * beatKn * MPS_PER_KN * cosDeg(beatDeg);
  const [sin, cos] = [Math.sin(windFromDeg * RAD_PER_DEG), cosDeg(windFromDeg)];
  const positionOf = ([upwind, right]: Place) => {
    const [upM, rightM] = [
      (upwind - berth[0]) * beatM,
      (right - berth[1]) * beatM,
    ];
    return planeAt(CASCAIS_BAY).toLatLon({
      x: upM * sin + rightM * cos,
      y: upM * cos - rightM * sin,
    });
  };
  const notedS: number[] = [];
  const stepOf = (item: Plan[number]): Step => {
    if (item === 'now') {
      return function* note(now) {
        notedS.push(now.atS);
        yield* [];
      };
    }
    return Array.isArray(item)
      ? {to: positionOf(item), boardS: beatS / 4}
      : item;
  };
  const {track} = simulateSail({
    ...receiver,
    boat,
    wind: {fromDeg: windFromDeg, swing: {deg: 5, periodS: 330}},
    script: [restStep(120), ...plan, restStep(120)].map(stepOf),
  });
  return {track, times: notedS.map(atS => track[0].t[0] + atS * SECOND_MS)};
};

import type {Manoeuvre, Moment, Race, RaceLeg} from '../../analysis';
import type {Line} from '../../geo';
import type {Span} from '../../timeline';

/** Looking upwind, on a run too. */
export type CourseSide = 'left' | 'right';

/** Samples in which time was lost. No second is in two of a race's losses. */
export interface Loss extends Span {
  /** In whole seconds. */
  lossS: number;
}

/** Its moment is its middle. A `stop` is one that does not look like a capsize. */
export interface Incident extends Loss, Moment {
  kind: 'penalty' | 'capsize' | 'stop';
  /** Full circles: 0 but for a penalty. */
  turns: number;
  usualKn: number;
  minSogKn: number;
}

/** A tack or gybe away from the marks, and in no incident. */
export interface RaceTurn extends Span {
  manoeuvre: Manoeuvre;
  /** `null` where the track can't tell. */
  lossS: number | null;
}

/** From where the boat crossed the layline to the mark. */
export interface Overstanding extends Loss {
  /** Square to the layline. */
  distanceM: number;
  /** The tack beyond it. */
  tack: Moment;
}

/** A shift that came on a beat and stayed. */
export interface LastingShift extends Moment {
  /** Positive to the right. */
  deltaDeg: number;
  /** Where the boat was at the time. */
  side: CourseSide | 'middle';
  /** Against a boat in the middle, if the whole course had the shift; negative for a gain. */
  lossS: number;
}

export interface BeatFigures {
  /** Time on the tack that the wind favoured, and on the other. In a steady wind both are 0. */
  liftedS: number;
  headedS: number;
  headers: number;
  headersTackedOn: number;
  /** `null` where the track does not show the approach to the mark. */
  overstoodM: number | null;
  overstanding: Overstanding | null;
  shift: LastingShift | null;
}

export interface LegFigures extends RaceLeg {
  /** Among the race's legs of its kind, from 1: Beat 2. */
  nth: number;
  straightM: number;
  avgSogKn: number;
  /** Made good from mark to mark. */
  vmgKn: number;
  /** `null` on a reach. */
  side: CourseSide | 'middle' | null;
  /** One at a mark is the rounding's. */
  tacks: number;
  quickTacks: number;
  gybes: number;
  turns: RaceTurn[];
  incidents: Incident[];
  /** What `turns` cost, with each that could not be measured at the day's usual cost. */
  turnsLossS: number;
  /** `null` on a reach or a run. */
  beat: BeatFigures | null;
  /** The index of the same leg on the lap before, or else on the next. */
  otherLap: number | null;
}

export interface RoundingFigures extends Moment {
  /** Ten seconds before the mark, and ten after. */
  inKn: number;
  outKn: number;
  tacks: number;
  gybes: number;
  /** From the mark until back to speed. `null` where the track can't tell. */
  recoveryS: number | null;
  /** `null` if the boat kept its speed, or an incident there has the cost. */
  loss: (Loss & {minSogKn: number}) | null;
}

export interface LineBias {
  /** `null` where the line was square, as near as the wind is known. */
  end: keyof Line | null;
  /** How much further upwind that end lay than the other. */
  advantageM: number;
  /** And than the place where the boat crossed. */
  gaveAwayM: number;
  gaveAwayS: number;
}

/** Its span is the last two minutes before the gun, as far as they were recorded. */
export interface StartFigures extends Span {
  speedAtGunKn: number;
  /** What the boat settled at on the first leg. */
  fullSpeedKn: number;
  /** Both need a line, and are negative for a boat that was over it. */
  lineDistAtGunM: number | null;
  secondsLate: number | null;
  /** Until a boat that was over had gone back and started. */
  restart: Loss | null;
  /** Speed still missing once started. `null` for a gun found from the track, which is found by that speed. */
  buildUp: Loss | null;
  /** Needs a line and a beat. */
  bias: LineBias | null;
}

export interface RaceFigures {
  race: Race;
  start: StartFigures;
  /** One for each of the race's legs, and of its roundings. */
  legs: LegFigures[];
  roundings: RoundingFigures[];
}

import type {LatLon, Line} from '../geo';
import type {Start} from '../start';
import type {Span, Timeline} from '../timeline';
import type {Stretch, Totals, Track} from '../track';
import type {Wind, WindTold} from '../wind';

/** A race as the sailor corrected or added it, from its gun to its finish. */
export interface MarkedRace extends Stretch {
  roundings: string[];
  /** `false` where the sailor said that it was none. */
  isRace: boolean;
  /** Whether the sailor set the gun too. If not, it is still an estimate. */
  gunEntered?: boolean;
}

/** What the sailor adds to a track. The track itself never changes. */
export interface SailEdits extends WindTold {
  /** The wind's strength, as typed. */
  windKn?: number | null;
  /** The part to keep. */
  trim: Stretch | null;
  /** Under engine or on tow. */
  motoring: Stretch[];
  starts: Start[];
  markedRaces?: MarkedRace[];
  /** Corrects the clock that the track and the times above are on. `onTrueClock` applies it. */
  clockShiftMs?: number;
}

export const NO_EDITS: SailEdits = {
  windFromDeg: null,
  windAnswerDeg: null,
  windKn: null,
  trim: null,
  motoring: [],
  starts: [],
  markedRaces: [],
  clockShiftMs: 0,
};

export type Side = 'port' | 'starboard';
export type PointOfSail = 'upwind' | 'reach' | 'downwind';

/** A track seen against the wind. */
export interface WindwardTimeline extends Timeline {
  /** Between course and wind; positive on starboard tack. */
  anglesDeg: Float64Array;
}

/** When and where. Like every `t` of an analysed sail, it is in epoch milliseconds. */
export interface Moment extends LatLon {
  t: number;
}

/** Its moment is mid-turn. */
export interface Manoeuvre extends Moment {
  kind: 'tack' | 'quickTack' | 'gybe' | 'turn';
  /** Between the settled courses before and after. */
  angleDeg: number;
  /** Ground lost to windward (to leeward in a gybe); `null` where the track can't tell. */
  lossM: number | null;
  /** `null`, like `recoveryS`, where the whole turn may have fallen between two fixes. */
  minSogKn: number | null;
  recoveryS: number | null;
}

/** A spell on one side and one point of sail. */
export interface LegSpan extends Span {
  side: Side;
  pointOfSail: PointOfSail;
}

export interface Leg extends LegSpan {
  /** Its start. */
  t: number;
  durationS: number;
  avgSogKn: number;
  /** Positive towards the wind. */
  vmgKn: number;
  windAngleDeg: number;
  /** Both are means, and `null` without an instrument. Heel is to either side. */
  windKn: number | null;
  heelDeg: number | null;
}

export interface Shift extends Moment {
  /** Positive when the wind veered (went right). */
  deltaDeg: number;
  effect: 'lift' | 'header';
}

/** The mean set and drift of the water. */
export interface Current {
  towardsDeg: number;
  kn: number;
}

export interface StartSummary {
  gunAt: string;
  /** Negative on the course side. */
  lineDistAtGunM: number;
  speedAtGunKn: number;
  /** Negative when over early; `null` when the boat never crossed. */
  secondsLate: number | null;
}

export type RaceLegKind = 'beat' | 'reach' | 'run';

/** From one mark to the next. Its last sample is the next leg's first. */
export interface RaceLeg extends Span {
  kind: RaceLegKind;
  /** Its start. */
  t: number;
  durationS: number;
  /** As sailed. */
  distanceM: number;
}

/** Its span runs from the gun to the finish. Each moment has the boat's place at that time. */
export interface Race extends Span {
  /** Of the gun: one that the track gave is an estimate. */
  source: 'track' | 'entered';
  gun: Moment;
  line: Line | null;
  /** `roundings[i]` ends `legs[i]`, and the finish ends the last leg. */
  roundings: Moment[];
  finish: Moment;
  legs: RaceLeg[];
  /** The track shows no finish, so the last leg may be the way home. Nothing on it is judged. */
  lastLegInDoubt: boolean;
}

/** All that a track tells of a sail, or of a slice of one. Screens read it; nothing works it out again. */
export interface AnalysedSail extends Totals {
  /** Clean and trimmed. */
  track: Track;
  /** Always the whole sail's. */
  timeline: WindwardTimeline;
  /** The samples that this covers. */
  span: Span;
  /** As marked, in the whole sail. */
  motoring: Stretch[];
  /** `null` where there is no telling, or two winds fit. Then nothing that depends on it is here either. */
  wind: Wind | null;
  /** Where two winds fit, the sail as it reads under each, the likelier first. Otherwise none. */
  candidates: AnalysedSail[];
  /** As typed, or else the instruments' mean. */
  windKn: number | null;
  current: Current | null;
  tacks: number;
  gybes: number;
  manoeuvres: Manoeuvre[];
  legs: Leg[];
  shifts: Shift[];
  /** Of those that have a line. */
  starts: StartSummary[];
  /** In time order. A slice keeps, whole, each one that it has a part of. */
  races: Race[];
}

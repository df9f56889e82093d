import type {LatLon, Line} from '../geo';
import type {Stretch, Totals} from '../track';

export interface Start {
  gunAt: string;
  line: Line;
  /** From the GPS forward to the bow, where that is known. */
  bowOffsetM?: number;
}

/** What the sailor adds to a track. The track itself never changes. */
export interface SailEdits {
  windFromDeg: number | null;
  /** The part to keep. */
  trim: Stretch | null;
  /** Under engine or on tow. */
  motoring: Stretch[];
  starts: Start[];
}

export const NO_EDITS: SailEdits = {
  windFromDeg: null,
  trim: null,
  motoring: [],
  starts: [],
};

export type Side = 'port' | 'starboard';
export type PointOfSail = 'upwind' | 'reach' | 'downwind';

export interface Wind {
  fromDeg: number;
  source: 'track' | 'entered';
}

export interface Manoeuvre extends LatLon {
  /** Mid-turn. */
  t: string;
  kind: 'tack' | 'quickTack' | 'gybe' | 'turn';
  /** Between the settled courses before and after. */
  angleDeg: number;
  /** Ground lost to windward (to leeward in a gybe); `null` where the track can't tell. */
  lossM: number | null;
  /** `null`, like `recoveryS`, where the whole turn may have fallen between two fixes. */
  minSogKn: number | null;
  recoveryS: number | null;
}

export interface Leg {
  side: Side;
  pointOfSail: PointOfSail;
  startedAt: string;
  durationS: number;
  avgSogKn: number;
  /** Positive towards the wind. */
  vmgKn: number;
  windAngleDeg: number;
}

export interface Shift extends LatLon {
  t: string;
  /** Positive when the wind veered (went right). */
  deltaDeg: number;
  effect: 'lift' | 'header';
}

export interface StartSummary {
  gunAt: string;
  /** Negative on the course side. */
  lineDistAtGunM: number;
  speedAtGunKn: number;
  /** Negative when over early; `null` when the boat never crossed. */
  secondsLate: number | null;
}

export interface Analysis {
  version: number;
  wind: Wind | null;
  windSeries: {t: string; fromDeg: number}[];
  tacks: number;
  gybes: number;
  manoeuvres: Manoeuvre[];
  legs: Leg[];
  shifts: Shift[];
  starts: StartSummary[];
  start: StartSummary | null;
}

export interface SailReport extends Totals {
  analysis: Analysis;
}

import type {AnalysedSail, Race, RaceLegKind, SailEdits} from '../analysis';
import type {RaceInFleet} from '../debrief';
import type {LatLon} from '../geo';
import type {Track} from '../track';
import type {Wind} from '../wind';

export interface Named {
  id: string;
  /** What sentences call it. */
  name: string;
}

/** One boat's recording, as `onTrueClock` gives it. */
export interface FleetEntry extends Named {
  track: Track;
  edits?: Partial<SailEdits>;
}

export interface FleetBoat extends Named {
  /** On the fleet's clock, under its wind, and with its guns and roundings. */
  sail: AnalysedSail;
  /** What was added to a clock that was whole hours out. */
  clockShiftMs: number;
}

export interface LeftOut extends Named {
  why: 'noPositions' | 'otherTime' | 'otherWater';
}

/** A gate's position is midway between its buoys. */
export interface FleetMark extends LatLon {
  gate: [LatLon, LatLon] | null;
}

/** How one leg was sailed, in the terms that boats are compared in. */
export interface Passage {
  /** The whole second at which it ended. */
  endT: number;
  durationS: number;
  /** The distance sailed, with each tack and gybe as a sharp corner. */
  routeM: number;
  /** Lost in tacks and gybes, and in any penalty turn, capsize or stop. */
  manoeuvresS: number;
  hadIncident: boolean;
  /** The track has too few positions here to tell distance from speed. */
  isPatchy: boolean;
  /** It may be the way home, and is not compared. */
  isInDoubt: boolean;
  /** What the start had cost a minute on, against a boat that left the fleet's middle at full speed; 0 on later legs. */
  behindS: number;
  overstoodS: number;
  /** Half the usual angle of its tacks or gybes; `null` if it made too few. */
  angleDeg: number | null;
  /** The mean offset from the straight line, as a share of its length; positive to the right, looking upwind. */
  rightShare: number;
  /** When it reached each of the evenly spaced rungs of the leg. The last is `endT`. */
  rungsT: Float64Array;
}

/** What a boat can be compared with: another, or the fleet's middle. */
export interface Rival {
  /** `null` for the middle. */
  boat: FleetBoat | null;
  /** One for each leg that it completed. */
  passages: Passage[];
}

/** A boat's race against the whole fleet's. Boats that can't be parted share a place. */
export interface Standing extends RaceInFleet {
  /** At the gun. Like `startBehindS`, it says nothing of a start that was not recorded. */
  startKn: number;
  fleetStartKn: number;
}

export interface Starter extends Rival {
  boat: FleetBoat;
  /** As far as it followed the course. */
  race: Race;
  finished: boolean;
  /** `null` with fewer than six starters. */
  standing: Standing | null;
}

export interface FleetRace {
  gunT: number;
  source: Race['source'];
  legs: RaceLegKind[];
  /** `marks[i]` ends `legs[i]`, so a mark that is rounded twice is here twice, where it then lay. */
  marks: FleetMark[];
  finish: LatLon;
  /** In the order of the entries. Only one, where no other boat sailed this race. */
  starters: Starter[];
  middle: Rival;
}

export interface Fleet {
  /** In the order of the entries. None, unless two were out together. */
  boats: FleetBoat[];
  leftOut: LeftOut[];
  /** `null` where there is no telling. Unless it is `sure`, ask which of two it was, and state nothing that depends on it. */
  wind: Wind | null;
  /** The less likely of two winds that fit. */
  otherWind: Wind | null;
  /** In time order. */
  races: FleetRace[];
}

import type {Finding} from '../finding';
import type {CourseSide, RaceFigures} from '../race/types';

/** What to show on the map for a sentence. */
export interface Evidence {
  stretches: {fromMs: number; toMs: number}[];
  /** The moment to show the boat at. */
  atMs: number;
}

export type Topic =
  | 'start'
  | 'lineBias'
  | 'layline'
  | 'side'
  | 'tacks'
  | 'gybes'
  | 'rounding'
  | 'penalty'
  | 'capsize'
  | 'stop'
  | 'speed';

export interface Remark {
  topic: Topic;
  finding: Finding;
  evidence: Evidence;
}

export interface Cost extends Remark {
  /** In whole seconds, as its sentence has it. */
  lossS: number;
}

export interface Verdict {
  /** At most three, the dearest first. */
  costs: Cost[];
  /** Said in their place when there are none. */
  noCosts: Finding | null;
  /** That the last leg is left out, where it may be the way home. */
  unjudged: Finding | null;
  wentWell: Remark;
  practise: Remark;
  /** That the boat never started properly; or else how its place changed, where a fleet tells it. */
  standing: Finding | null;
}

export interface RaceDebrief extends RaceFigures {
  verdict: Verdict;
}

/** What only the other boats can tell of one boat's race. */
export interface RaceInFleet {
  boats: number;
  /** At each mark, and then at the finish. */
  places: number[];
  /** Behind the front row, at the gun. */
  startBehindS: number | null;
  /** One for each of the race's legs. */
  legs: {
    paid: {side: CourseSide; gainS: number} | null;
    /** What this boat's side cost it; 0 if it went the right way. */
    lostS: number;
  }[];
}

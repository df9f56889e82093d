import type {LatLon} from '../geo';

/** One GPS reading. `t` is epoch milliseconds; `null` is a value that the source did not give. */
export interface Fix extends LatLon {
  t: number;
  sogKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
}

/** An unbroken run of fixes, in time order, as parallel arrays. */
export type Segment = {[Field in keyof Fix]: Fix[Field][]};

/** A pause, a gap and the privacy cut each end a segment. */
export type Track = Segment[];

/** A span of time, as ISO 8601 in UTC. */
export interface Stretch {
  from: string;
  to: string;
}

export interface Totals {
  startedAt: string;
  endedAt: string;
  points: number;
  /** Time within segments: pauses and gaps don't count. */
  durationS: number;
  distanceNm: number;
  maxSogKn: number;
}

import type {Channel, ColumnOf} from './columns';

/** One GPS reading, with the instruments' at that moment. `null` is a value that the source did not give. */
export type Fix = Record<ColumnOf<'position'>, number> &
  Record<ColumnOf<'receiver'>, number | null> &
  Partial<Record<Channel, number | null>>;

/** An unbroken run of fixes, in time order, as parallel arrays. */
export type Segment = {[Name in keyof Fix]: Exclude<Fix[Name], undefined>[]};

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

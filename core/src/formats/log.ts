import {MAX_SAIL_POINTS} from '../limits';
import type {Start} from '../start';
import {appendFix, emptySegment, type Fix, type Segment} from '../track';
import {TrackFileError} from './errors';

/** No GPS track is older than GPS time. */
const EARLIEST_MS = Date.UTC(1980, 0, 6);
const LATEST_MS = Date.UTC(2100, 0, 1);

export const isBelievable = (t: number) => t >= EARLIEST_MS && t < LATEST_MS;

export interface Part {
  title: string | null;
  segment: Segment;
}

/** A fix with nothing known yet. */
export const blankFix = (): Fix => ({
  t: NaN,
  lat: NaN,
  lon: NaN,
  sogKn: null,
  cogDeg: null,
  accuracyM: null,
});

/** What a reader finds in a file, before it is cleaned and cut into outings. */
export class Log {
  readonly parts: Part[] = [];
  readonly starts: Start[] = [];
  /** The title of the segments that begin from now on. */
  title: string | null = null;
  /** Fixes with a position, and those of them that have a believable time too. */
  points = 0;
  timed = 0;
  wrongYear: number | null = null;
  private segment: Segment | null = null;

  /** `NaN` stands for a time or a position that the file does not give. */
  add(fix: Fix): void {
    if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180)) {
      return;
    }
    if (++this.points > MAX_SAIL_POINTS) {
      throw new TrackFileError('tooManyPoints', {maxPoints: MAX_SAIL_POINTS});
    }
    if (isBelievable(fix.t)) {
      if (!this.segment) {
        this.segment = emptySegment();
        this.parts.push({title: this.title, segment: this.segment});
      }
      appendFix(this.segment, fix);
      this.timed++;
    } else {
      this.wrongYear ??= new Date(fix.t).getUTCFullYear() || null;
    }
  }

  endSegment(): void {
    this.segment = null;
  }
}

import {MAX_SAIL_POINTS} from '../limits';
import type {Start} from '../start';
import {appendFix, emptySegment, type Fix, type Track} from '../track';
import {TrackFileError} from './errors';
import type {NorthClaim} from './instruments/names';
import {hasZone, isBelievable, isTimeOfDay, writtenTimeMs} from './times';

export const MAX_BOATS = 500;
/** Fewer timed points than this, in a mostly untimed file, are a scrap and not the track. */
const SCRAP_POINTS = 100;

/** One run of points as the file groups them: a GPX track, a KML folder, a boat's rows. */
export interface Source {
  title: string | null;
  /** What tells it from the others, should they be different boats. */
  name: string | null;
  /** The file says that this is a boat of its own. */
  isBoat: boolean;
  track: Track;
  /** The next fix continues the last segment. */
  joins: boolean;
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

export const newSource = (details: Partial<Source> = {}): Source => ({
  title: null,
  name: null,
  isBoat: false,
  track: [],
  joins: false,
  ...details,
});

/** What a reader finds in a file, before it is cleaned and cut into outings. */
export class Log {
  readonly sources: Source[] = [];
  readonly starts: Start[] = [];
  /** Where fixes go from now on. */
  source = newSource();
  /** Fixes with a position, and those of them that have a believable time too. */
  points = 0;
  timed = 0;
  wrongYear: number | null = null;
  lacksDates = false;
  /** Whether the times name their zone, going by the first. */
  zoned: boolean | undefined;
  /** Set by a format whose directions may be magnetic, with what it says of them. */
  northClaims: NorthClaim[] | undefined;

  constructor(
    readonly fileName: string | null = null,
    /** What the files before it in an archive have used of the limit. */
    private readonly earlierPoints = 0,
  ) {}

  /** `NaN` stands for a time or a position that the file does not give. */
  add(fix: Fix, source = this.source): void {
    if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180)) {
      return;
    }
    if (++this.points + this.earlierPoints > MAX_SAIL_POINTS) {
      throw new TrackFileError('tooManyPoints', {maxPoints: MAX_SAIL_POINTS});
    }
    if (!isBelievable(fix.t)) {
      this.wrongYear ??= new Date(fix.t).getUTCFullYear() || null;
      return;
    }
    const {track} = source;
    if (!source.joins) {
      source.joins = true;
      if (track.push(emptySegment()) === 1) {
        this.sources.push(source);
      }
    }
    appendFix(track[track.length - 1], fix);
    this.timed++;
  }

  endSegment(): void {
    this.source.joins = false;
  }

  /** A written time in epoch milliseconds, or `NaN`. */
  readTime(written: string): number {
    const text = written.trim();
    const t = writtenTimeMs(text);
    if (Number.isNaN(t)) {
      this.lacksDates ||= isTimeOfDay(text);
    } else {
      this.zoned ??= hasZone(text);
    }
    return t;
  }

  /** Throws the reason why the log has no track to speak of, if it has none. */
  checkTimes(): void {
    const {points, timed, wrongYear, sources} = this;
    if (points === 0) {
      throw new TrackFileError('noPositions');
    }
    if (timed < SCRAP_POINTS && timed < points / 4) {
      if (wrongYear !== null) {
        throw new TrackFileError('wrongTimes', {year: wrongYear});
      }
      throw timed > 0
        ? new TrackFileError('fewTimes', {timed, points})
        : new TrackFileError(this.lacksDates ? 'noDates' : 'noTimes');
    }
    const [firstMs] = sources[0].track[0].t;
    const isStopped = ({track}: Source) =>
      track.every(({t}) => t.every(ms => ms === firstMs));
    if (timed > 1 && sources.every(isStopped)) {
      throw new TrackFileError('oneTime');
    }
  }
}

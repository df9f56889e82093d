import {sumOf} from '../../maths';
import {
  appendFix,
  BREAK_MS,
  emptySegment,
  fixAt,
  MAX_SILENCE_MS,
  type Track,
} from '../../track';

/** A gap is a habit if it comes this often, and such gaps fill this share of the time. */
const MIN_REPEATS = 4;
const MIN_TIME_SHARE = 0.2;
/** A logger may miss a report or two. */
const HABITS_PER_DROPOUT = 4;

/** How long a silence must be to count as a dropout, for the logger that wrote this track. */
export const dropoutMsOf = (track: Track): number => {
  let totalMs = 0;
  const longMs: number[] = [];
  for (const {t} of track) {
    for (let i = 1; i < t.length; i++) {
      const gapMs = t[i] - t[i - 1];
      if (gapMs < MAX_SILENCE_MS) {
        totalMs += gapMs;
        if (gapMs * HABITS_PER_DROPOUT > BREAK_MS) {
          longMs.push(gapMs);
        }
      }
    }
  }
  let filledMs = 0;
  const habitMs = longMs
    .sort((a, b) => b - a)
    .find((gapMs, i) => {
      filledMs += gapMs;
      return i + 1 >= MIN_REPEATS && filledMs >= totalMs * MIN_TIME_SHARE;
    });
  return habitMs
    ? Math.min(habitMs * HABITS_PER_DROPOUT, MAX_SILENCE_MS)
    : BREAK_MS;
};

/** Some loggers begin a segment at every fix. Their segments say nothing, so they are joined. */
export const withTrueSegments = (track: Track): Track => {
  if (sumOf(track, ({t}) => (t.length === 1 ? 1 : -1)) <= 0) {
    return track;
  }
  const whole = emptySegment();
  for (const segment of track) {
    segment.t.forEach((_, i) => appendFix(whole, fixAt(segment, i)));
  }
  return [whole];
};

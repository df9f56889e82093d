// A wall time is what a clock in some zone shows, held as the epoch milliseconds of the same
// reading in UTC.

/** Every zone changes its clocks on a quarter of an hour. */
const QUARTER_MS = 900_000;

const DAY_BEFORE_MS = 96 * QUARTER_MS;

const offsetReader = (timeZone: string | undefined) => {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  // `Intl` is slow on a phone, and a scrubber asks many times a second.
  let last = {quarterMs: NaN, offsetMs: 0};
  return (ms: number) => {
    const quarterMs = Math.floor(ms / QUARTER_MS) * QUARTER_MS;
    if (quarterMs !== last.quarterMs) {
      const [month, day, year, hour, minute] = (
        clock.format(quarterMs).match(/\d+/g) ?? []
      ).map(Number);
      const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute);
      last = {quarterMs, offsetMs: wallMs - quarterMs};
    }
    return last.offsetMs;
  };
};

const readers = new Map<string | undefined, (ms: number) => number>();

export const toWallClock = (
  ms: number,
  timeZone: string | undefined,
): number => {
  const offsetAt = readers.get(timeZone) ?? offsetReader(timeZone);
  readers.set(timeZone, offsetAt);
  return ms + offsetAt(ms);
};

export const fromWallClock = (
  wallMs: number,
  timeZone: string | undefined,
): number => {
  const guess = (nearMs: number) =>
    wallMs - (toWallClock(nearMs, timeZone) - nearMs);
  // Twice, since the clocks may have changed. Of an hour that comes twice, this gives the first.
  return guess(guess(wallMs - DAY_BEFORE_MS));
};

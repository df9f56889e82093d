// A wall time is what a clock in some zone shows, held as the epoch milliseconds of the same
// reading in UTC.

const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

export const toWallClock = (
  ms: number,
  timeZone: string | undefined,
): number => {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  clocks.set(timeZone, clock);
  // Hermes on iOS has no `formatToParts` to rely on.
  const [month, day, year, hour, minute, second] = (
    clock.format(ms).match(/\d+/g) ?? []
  ).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second, ms % 1000);
};

export const fromWallClock = (
  wallMs: number,
  timeZone: string | undefined,
): number => {
  const guess = (nearMs: number) =>
    wallMs - (toWallClock(nearMs, timeZone) - nearMs);
  // Twice, since the clocks may change between the first guess and the truth.
  return guess(guess(wallMs));
};

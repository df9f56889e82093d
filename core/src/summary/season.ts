import type {SailSummary, Season} from '../api/sails';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../time';
import {timeZoneOfSail} from './summary';

const utcYear = (ms: number) => new Date(ms).getUTCFullYear();

/** A sail counts in the year that the calendar showed where it began. */
const yearOf = (sail: Pick<SailSummary, 'startedAt' | 'outline'>) => {
  const startMs = Date.parse(sail.startedAt);
  // `Intl` is slow on a phone, and the place matters only around New Year.
  if (utcYear(startMs - DAY_MS) === utcYear(startMs + DAY_MS)) {
    return utcYear(startMs);
  }
  const timeZone = timeZoneOfSail(sail);
  return Number(
    new Intl.DateTimeFormat('en-US', {timeZone, year: 'numeric'}).format(
      startMs,
    ),
  );
};

/** What one sail adds to its season. */
export const seasonShare = (sail: SailSummary): Season => ({
  year: yearOf(sail),
  sails: 1,
  distanceNm: sail.distanceNm,
  hours: (sail.durationS * SECOND_MS) / HOUR_MS,
});

export const emptySeason = (year: number): Season => ({
  year,
  sails: 0,
  distanceNm: 0,
  hours: 0,
});

/** One season for each year among the shares, newest first. */
export const sumSeasons = (shares: Season[]): Season[] => {
  const seasons = new Map<number, Season>();
  for (const {year, sails, distanceNm, hours} of shares) {
    const season = seasons.get(year) ?? emptySeason(year);
    season.sails += sails;
    season.distanceNm += distanceNm;
    season.hours += hours;
    seasons.set(year, season);
  }
  return [...seasons.values()].sort((a, b) => b.year - a.year);
};

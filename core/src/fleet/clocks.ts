import {cosDeg, METRES_PER_DEG} from '../geo';
import {bestOf} from '../maths';
import {HOUR_MS} from '../time';
import type {Track} from '../track';

/** No time zone is further from UTC. */
const MAX_HOURS_OUT = 14;
/** Boats that sail together pass through the same squares in the same few minutes. */
const SQUARE_M = 250;
const SLOTS_AN_HOUR = 20;
/** A clock is moved only if the boat then follows the others this much better, and for this much of its way. */
const BETTER_FIT = 2;
const MIN_SHARED = {squares: 10, share: 0.2};

/** A boat entering a square. The key names the square and the minutes past the hour. */
interface Visit {
  key: number;
  hour: number;
}

export const visitsOf = (track: Track): Visit[] => {
  const visits: Visit[] = [];
  const squaresADeg = METRES_PER_DEG / SQUARE_M;
  const columns = Math.ceil(360 * squaresADeg);
  const recent = [NaN, NaN];
  let [row, columnsADeg] = [NaN, 0];
  for (const {t, lat, lon} of track) {
    for (let i = 0; i < t.length; i++) {
      if (row !== Math.floor(lat[i] * squaresADeg)) {
        row = Math.floor(lat[i] * squaresADeg);
        columnsADeg = squaresADeg * cosDeg(row / squaresADeg);
      }
      const square = row * columns + Math.floor(lon[i] * columnsADeg);
      // A moored boat wanders to and fro over one edge.
      if (square !== recent[0] && square !== recent[1]) {
        recent[visits.length % 2] = square;
        const slot = Math.floor((t[i] / HOUR_MS) * SLOTS_AN_HOUR);
        visits.push({
          key: square * SLOTS_AN_HOUR + (slot % SLOTS_AN_HOUR),
          hour: Math.floor(slot / SLOTS_AN_HOUR),
        });
      }
    }
  }
  return visits;
};

/** Who was where, to tell a clock that is whole hours out. */
export const trafficLog = () => {
  const boatsByHour = new Map<number, Map<number, number>>();
  const count = (visits: Visit[], hours: number, boats: number) => {
    for (const {key, hour} of visits) {
      const byHour = boatsByHour.get(key) ?? new Map<number, number>();
      byHour.set(hour + hours, (byHour.get(hour + hours) ?? 0) + boats);
      boatsByHour.set(key, byHour);
    }
  };

  /** The hours to add to a logged boat's clock. It stays in the log on the corrected one. */
  const correct = (visits: Visit[]): number => {
    count(visits, 0, -1);
    const fits = Array.from({length: 2 * MAX_HOURS_OUT + 1}, (_, i) => ({
      hours: i - MAX_HOURS_OUT,
      boats: 0,
      squares: 0,
    }));
    for (const {key, hour} of visits) {
      boatsByHour.get(key)!.forEach((boats, theirHour) => {
        const fit = fits[theirHour - hour + MAX_HOURS_OUT];
        if (fit && boats > 0) {
          fit.boats += boats;
          fit.squares++;
        }
      });
    }
    const best = bestOf(fits, ({boats}) => boats)!;
    const isOut =
      best.boats > BETTER_FIT * fits[MAX_HOURS_OUT].boats &&
      best.squares >=
        Math.max(MIN_SHARED.squares, MIN_SHARED.share * visits.length);
    const hours = isOut ? best.hours : 0;
    count(visits, hours, 1);
    return hours;
  };

  return {add: (visits: Visit[]) => count(visits, 0, 1), correct};
};

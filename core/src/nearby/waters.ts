import {METRES_PER_DEG, RAD_PER_DEG} from '../geo';
import {HOUR_MS, MINUTE_MS} from '../time';
import type {Track} from '../track';
import {HELD_MINUTES, NEAR_M} from './presence';

const SQUARES_PER_DEG = 4;
const COLUMNS = 360 * SQUARES_PER_DEG;

/** Over half of `NEAR_M`, so that two near boats both reach the square that lies midway. */
const REACH_DEG = (0.6 * NEAR_M) / METRES_PER_DEG;

/** No visit is longer, so those that overlap a moment are found by their beginnings alone. */
export const LONGEST_VISIT_MS = 6 * HOUR_MS;

/** Twice round the world. */
const MAX_VISITS = 10_000;

/** A boat's time in or beside one square of the globe. */
export interface Visit {
  square: number;
  fromMs: number;
  toMs: number;
}

const rowOf = (lat: number) => Math.floor((lat + 90) * SQUARES_PER_DEG);
const columnOf = (lon: number) => Math.floor((lon + 360) * SQUARES_PER_DEG);

/**
 * The waters that a track visits, roughly. If any parts of two tracks are together, on whatever
 * clocks, two of their visits overlap in one square. So these find candidates, and decide nothing.
 */
export const visitsOf = (track: Track): Visit[] => {
  const visits: Visit[] = [];
  const latest = new Map<number, Visit>();
  const note = (square: number, t: number) => {
    const toMs = t + HELD_MINUTES * MINUTE_MS;
    const visit = latest.get(square);
    if (visit && t >= visit.fromMs && toMs - visit.fromMs <= LONGEST_VISIT_MS) {
      visit.toMs = Math.max(visit.toMs, toMs);
    } else if (visits.length < MAX_VISITS) {
      visits.push({square, fromMs: t, toMs});
      latest.set(square, visits[visits.length - 1]);
    }
  };
  for (const {t, lat, lon} of track) {
    for (let i = 0; i < t.length; i++) {
      const lonReach = Math.min(1, REACH_DEG / Math.cos(lat[i] * RAD_PER_DEG));
      const north = rowOf(lat[i] + REACH_DEG);
      const east = columnOf(lon[i] + lonReach);
      for (let row = rowOf(lat[i] - REACH_DEG); row <= north; row++) {
        for (
          let column = columnOf(lon[i] - lonReach);
          column <= east;
          column++
        ) {
          note(row * COLUMNS + (column % COLUMNS), t[i]);
        }
      }
    }
  }
  return visits;
};

import type {FleetBoat} from '@sailtrack/core/api/live';
import {type LatLon, wrap180} from '@sailtrack/core/geo';
import {NO_SIGNAL_MS, POSITION_INTERVAL_MS} from '@sailtrack/core/limits';

/** A boat's way on the chart, from where it was drawn to where it was last heard. */
export interface Glide {
  from: LatLon;
  to: LatLon;
  fixT: number;
  startedAt: number;
}

export const positionOn = (
  {from, to, startedAt}: Glide,
  now: number,
): LatLon => {
  const share = Math.min(1, (now - startedAt) / POSITION_INTERVAL_MS);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrap180(from.lon + wrap180(to.lon - from.lon) * share),
  };
};

/**
 * Boats trail their news by one position, and are never drawn ahead of it. After a silence or a
 * private stretch a boat jumps, so no way is drawn that it did not report.
 */
export const nextGlides = (
  before: Map<string, Glide>,
  boats: FleetBoat[],
  now: number,
): Map<string, Glide> => {
  const glides = new Map<string, Glide>();
  for (const {boatId, t, lat, lon} of boats) {
    if (t !== null && lat !== null && lon !== null) {
      const old = before.get(boatId);
      const to = {lat, lon};
      const fixT = Date.parse(t);
      const from =
        old && fixT - old.fixT < NO_SIGNAL_MS ? positionOn(old, now) : to;
      glides.set(
        boatId,
        old?.fixT === fixT ? old : {from, to, fixT, startedAt: now},
      );
    }
  }
  return glides;
};

import type {FleetBoat} from '@sailtrack/core/api/live';
import {NO_SIGNAL_MS, POSITION_INTERVAL_MS} from '@sailtrack/core/limits';
import {
  appendFix,
  emptySegment,
  type Fix,
  positionAt,
  type Track,
} from '@sailtrack/core/track';

/** A boat's way since the screen opened, timed by when it is drawn there. */
export interface LiveTrack {
  track: Track;
  fixes: Fix[];
  /** Of its latest position, by the boat's own clock. */
  heardT: number;
}

/** More than a trail shows. */
const KEPT_FIXES = 100;

/**
 * A boat glides to each new position, and then waits there: it is never drawn ahead of its news. After
 * a silence or a private stretch it jumps and its trail begins again, so no way is drawn that it did
 * not report.
 */
const extended = (old: LiveTrack | undefined, heard: Fix, now: number) => {
  const drawn =
    old && heard.t - old.heardT < NO_SIGNAL_MS && positionAt(old.track, now);
  const fixes = drawn
    ? [
        ...old.fixes.filter(({t}) => t < now).slice(-KEPT_FIXES),
        {...drawn, cogDeg: heard.cogDeg},
        {...heard, t: now + POSITION_INTERVAL_MS},
      ]
    : [{...heard, t: now}];
  const waiting = {...heard, t: Number.MAX_SAFE_INTEGER};
  const segment = emptySegment();
  [...fixes, waiting].forEach(fix => appendFix(segment, fix));
  return {fixes, track: [segment], heardT: heard.t};
};

export const nextLiveTracks = (
  before: Map<string, LiveTrack>,
  boats: FleetBoat[],
  now: number,
): Map<string, LiveTrack> => {
  const tracks = new Map<string, LiveTrack>();
  for (const {boatId, t, lat, lon, sogKn, cogDeg} of boats) {
    if (t !== null && lat !== null && lon !== null) {
      const old = before.get(boatId);
      const heard = {
        t: Date.parse(t),
        lat,
        lon,
        sogKn,
        cogDeg,
        accuracyM: null,
      };
      tracks.set(
        boatId,
        old?.heardT === heard.t ? old : extended(old, heard, now),
      );
    }
  }
  return tracks;
};

import {METRES_PER_NM, MPS_PER_KN} from '../geo';
import {isoTime, SECOND_MS} from '../time';
import {createDistanceMeter} from './distanceMeter';
import {BERTH_M} from './mooring';
import {pointCount} from './segment';
import type {Totals, Track} from './types';

/** The figures of a clean track; `null` if it has no fixes. */
export const trackTotals = (track: Track): Totals | null => {
  const segments = track.filter(({t}) => t.length > 0);
  if (segments.length === 0) {
    return null;
  }
  let endMs = 0;
  let durationMs = 0;
  let distanceM = 0;
  let maxSogKn = 0;
  for (const {t, lat, lon, sogKn, cogDeg, accuracyM} of segments) {
    const {add, reading} = createDistanceMeter(t[0], lat[0], lon[0]);
    for (let i = 1; i < t.length; i++) {
      add(t[i], lat[i], lon[i], sogKn[i], cogDeg[i], accuracyM[i]);
    }
    endMs = t[t.length - 1];
    durationMs += endMs - t[0];
    distanceM += reading.distanceM;
    maxSogKn = Math.max(maxSogKn, reading.topKn);
  }
  return {
    startedAt: isoTime(segments[0].t[0]),
    endedAt: isoTime(endMs),
    points: pointCount(segments),
    durationS: durationMs / SECOND_MS,
    distanceNm: distanceM / METRES_PER_NM,
    // A few fixes confirm no speed, but the boat did at least her average.
    maxSogKn:
      maxSogKn ||
      (distanceM > BERTH_M
        ? (distanceM * SECOND_MS) / durationMs / MPS_PER_KN
        : 0),
  };
};

import {distanceM, type LatLon} from '../geo';
import {MINUTE_MS} from '../time';
import type {Track} from '../track';

/** A boat swings this far across her mooring or anchor. One that is becalmed, or waits for a start, drifts further. */
const SWING_M = 60;
const MIN_STAY_MS = 20 * MINUTE_MS;

/** Where the boat lay on the way, as for lunch or the night, whether the recording ran or was paused. */
export const findStopovers = (track: Track): LatLon[] => {
  const stopovers: LatLon[] = [];
  let stay: {place: LatLon; fromT: number; toT: number} | undefined;
  let hasSetOff = false;
  for (const segment of track) {
    segment.t.forEach((t, i) => {
      const place = {lat: segment.lat[i], lon: segment.lon[i]};
      if (stay && distanceM(stay.place, place) <= SWING_M) {
        stay.toT = t;
        return;
      }
      if (stay && hasSetOff && stay.toT - stay.fromT >= MIN_STAY_MS) {
        stopovers.push(stay.place);
      }
      hasSetOff = stay !== undefined;
      stay = {place, fromT: t, toT: t};
    });
  }
  return stopovers;
};

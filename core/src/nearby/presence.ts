import {distanceM} from '../geo';
import {MINUTE_MS, SECOND_MS} from '../time';
import type {Track} from '../track';

/** Boats on one race course are this near for most of a race. */
export const NEAR_M = 1000;

/** Longer than two boats take to pass each other. */
const TOGETHER_MINUTES = 10;

/** A tracker may give a fix only so often, and its boat is then taken to be at the last one. */
export const HELD_MINUTES = 5;

/** Two months under way. */
const MAX_MINUTES = 90_000;

/** Where a boat was in each minute of its sail, counted from 1970. */
export interface Presence {
  minute: number[];
  lat: number[];
  lon: number[];
}

export const presenceOf = (track: Track): Presence => {
  const presence: Presence = {minute: [], lat: [], lon: []};
  let next = -Infinity;
  for (const {t, lat, lon} of track) {
    for (let i = 0; i < t.length && presence.lat.length < MAX_MINUTES; i++) {
      const first = Math.floor(t[i] / MINUTE_MS);
      const following = Math.floor((t[i + 1] ?? t[i]) / MINUTE_MS);
      const end = Math.max(
        first + 1,
        Math.min(first + HELD_MINUTES, following),
      );
      for (next = Math.max(next, first); next < end; next++) {
        presence.minute.push(next);
        presence.lat.push(lat[i]);
        presence.lon.push(lon[i]);
      }
    }
  }
  return presence;
};

const positionOf = ({lat, lon}: Presence, i: number) => ({
  lat: lat[i],
  lon: lon[i],
});

/** How long two boats were on the same water. It is 0 unless that is ten minutes, or half of the shorter sail. */
export const secondsTogether = (one: Presence, other: Presence) => {
  let minutes = 0;
  let j = 0;
  one.minute.forEach((minute, i) => {
    while (other.minute[j] < minute) {
      j++;
    }
    if (
      other.minute[j] === minute &&
      distanceM(positionOf(one, i), positionOf(other, j)) <= NEAR_M
    ) {
      minutes++;
    }
  });
  const shorter = Math.min(one.minute.length, other.minute.length);
  return minutes >= Math.min(TOGETHER_MINUTES, shorter / 2)
    ? (minutes * MINUTE_MS) / SECOND_MS
    : 0;
};

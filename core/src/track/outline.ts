import {type LatLon, wrap180} from '../geo';
import {simplifyTrack} from './simplify';
import type {Track} from './types';

export const MAX_OUTLINE_POINTS = 120;
/** About a metre. */
const STEPS_PER_DEG = 1e5;

/**
 * A track's shape, small enough for a list. Each line is latitude, longitude, latitude, … in
 * hundred-thousandths of a degree, each as the change from the point before.
 */
export type Outline = number[][];

export const outlineOf = (track: Track): Outline =>
  simplifyTrack(track, MAX_OUTLINE_POINTS).map(({lat, lon}) =>
    lat
      .flatMap((deg, i) => [deg, lon[i]])
      .map(deg => Math.round(deg * STEPS_PER_DEG))
      .map((steps, i, all) => steps - (all[i - 2] ?? 0)),
  );

export const outlineLines = (outline: Outline): LatLon[][] =>
  outline.map(changes => {
    const line: LatLon[] = [];
    let lat = 0;
    let lon = 0;
    for (let i = 0; i < changes.length; i += 2) {
      lat += changes[i];
      lon += changes[i + 1];
      line.push({lat: lat / STEPS_PER_DEG, lon: wrap180(lon / STEPS_PER_DEG)});
    }
    return line;
  });

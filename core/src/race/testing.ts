import {bearingDeg, distanceM, type LatLon, MPS_PER_KN, planeAt} from '../geo';
import {isoTime, SECOND_MS} from '../time';
import type {Course} from './course';
import type {RaceFix} from './hop';

export const GUN = Date.UTC(2026, 5, 6, 13);

/** Metres east and north of the middle of the start line. The wind is northerly. */
export const at = (x: number, y: number): LatLon =>
  planeAt({lat: 38.65, lon: -9.4}).toLatLon({x, y});

export const courseOf = (changes: Partial<Course>): Course => ({
  startsAt: isoTime(GUN),
  startLine: {pin: at(-100, 0), boat: at(100, 0)},
  marks: [at(0, 1000)],
  finishLine: null,
  shortenedAtMark: null,
  earlierLayouts: [],
  ...changes,
});

/** A fix every 5 s along straight legs between corners, given as `[x, y]`. */
export const sail = (
  corners: [number, number][],
  {sogKn = 6, fromS = 0} = {},
): RaceFix[] => {
  const stepM = sogKn * MPS_PER_KN * 5;
  const fixes: RaceFix[] = [];
  let alongM = 0;
  corners.slice(1).forEach(([toX, toY], i) => {
    const [x, y] = corners[i];
    const legM = distanceM(at(x, y), at(toX, toY));
    for (; alongM <= legM; alongM += stepM) {
      fixes.push({
        ...at(x + ((toX - x) * alongM) / legM, y + ((toY - y) * alongM) / legM),
        t: GUN + (fromS + fixes.length * 5) * SECOND_MS,
        sogKn,
        cogDeg: bearingDeg(at(x, y), at(toX, toY)),
      });
    }
    alongM -= legM;
  });
  return fixes;
};

/** Seconds that so many metres take. */
export const secondsFor = (runM: number, sogKn = 6): number =>
  runM / (sogKn * MPS_PER_KN);

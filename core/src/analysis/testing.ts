import {destination, type LatLon, MPS_PER_KN} from '../geo';
import {isoTime, SECOND_MS} from '../time';
import {appendFix, emptySegment, type Track} from '../track';
import {analyseSail} from './analyseSail';

const START_MS = Date.parse('2025-06-14T13:00:00Z');
export const ORIGIN = {lat: 38.655, lon: -9.41};

/** The ISO time this many seconds into a test's sail. */
export const after = (seconds: number): string =>
  isoTime(START_MS + seconds * SECOND_MS);

export const secondsInto = (tMs: number): number =>
  (tMs - START_MS) / SECOND_MS;

export type Run = [courseDeg: number, forS: number, sogKn?: number];

/** Straight lines with square corners and no noise: a check that owes nothing to the simulator. */
export const ruledTrack = (runs: Run[], origin: LatLon = ORIGIN): Track => {
  const segment = emptySegment();
  let position = origin;
  const add = () =>
    appendFix(segment, {
      ...position,
      t: START_MS + segment.t.length * SECOND_MS,
      sogKn: null,
      cogDeg: null,
      accuracyM: null,
    });
  add();
  for (const [courseDeg, forS, sogKn = 5] of runs) {
    for (let second = 0; second < forS; second++) {
      position = destination(position, courseDeg, sogKn * MPS_PER_KN);
      add();
    }
  }
  return [segment];
};

/** `turns` turns between two courses. */
export const zigzag = (
  turns: number,
  forS: number,
  courses = [315, 45],
): Run[] => Array.from({length: turns + 1}, (_, i) => [courses[i % 2], forS]);

/** For a track that is known to hold a fix. */
export const analyse = (...args: Parameters<typeof analyseSail>) =>
  analyseSail(...args)!;

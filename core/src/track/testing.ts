import {
  directionDeg,
  type LatLon,
  METRES_PER_NM,
  MPS_PER_KN,
  planeAt,
  type Point,
} from '../geo';
import {CASCAIS_BAY, seededRandom, wander} from '../simulator';
import {SECOND_MS} from '../time';
import {CHANNELS} from './columns';
import {appendFix, emptySegment} from './segment';
import type {Fix, Segment, Track} from './types';

export const START_MS = Date.UTC(2025, 5, 14, 13);

type Path = (atS: number) => Point;

export const eastAt =
  (kn: number): Path =>
  atS => ({x: atS * kn * MPS_PER_KN, y: 0});

export const circlingAt =
  (kn: number, radiusM: number): Path =>
  atS => {
    const angle = (atS * kn * MPS_PER_KN) / radiusM;
    return {x: radiusM * Math.cos(angle), y: radiusM * Math.sin(angle)};
  };

export const nmOf = (kn: number, forS: number): number =>
  (kn * MPS_PER_KN * forS) / METRES_PER_NM;

interface Receiver {
  everyS?: number;
  origin?: LatLon;
  noiseM?: number;
  /** How slowly the error wanders; 0 is white noise. */
  memoryS?: number;
  reportsSpeed?: boolean;
  seed?: number;
}

/** What a receiver gives along an exact path. */
export const fixesAlong = (
  path: Path,
  forS: number,
  {
    everyS = 1,
    origin = CASCAIS_BAY,
    noiseM = 0,
    memoryS = 0,
    reportsSpeed = false,
    seed = 1,
  }: Receiver = {},
): Fix[] => {
  const plane = planeAt(origin);
  const random = seededRandom(seed);
  const errorX = wander(random, noiseM, memoryS, everyS);
  const errorY = wander(random, noiseM, memoryS, everyS);
  const errorMps = () => random.normal() * noiseM * 0.03;
  return Array.from({length: Math.round(forS / everyS) + 1}, (_, i) => {
    const {x, y} = path(i * everyS);
    const ahead = path(i * everyS + 0.01);
    const eastMps = (ahead.x - x) * 100 + errorMps();
    const northMps = (ahead.y - y) * 100 + errorMps();
    return {
      t: START_MS + Math.round(i * everyS * SECOND_MS),
      ...plane.toLatLon({x: x + errorX(), y: y + errorY()}),
      sogKn: reportsSpeed ? Math.hypot(eastMps, northMps) / MPS_PER_KN : null,
      cogDeg: reportsSpeed ? directionDeg(eastMps, northMps) : null,
      accuracyM: 5,
    };
  });
};

export const segmentOf = (fixes: Fix[]): Segment => {
  const segment = emptySegment();
  fixes.forEach(fix => appendFix(segment, fix));
  return segment;
};

/** A track with every channel, whose values name their own fix: the seconds of its minute. */
export const withInstruments = (track: Track): Track =>
  track.map(segment => ({
    ...segment,
    ...Object.fromEntries(
      CHANNELS.map((name, c) => [
        name,
        segment.t.map(t => (Math.floor(t / SECOND_MS) % 60) + c / 8),
      ]),
    ),
  }));

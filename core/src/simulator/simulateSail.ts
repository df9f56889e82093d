import {
  directionDeg,
  type LatLon,
  METRES_PER_NM,
  MPS_PER_KN,
  planeAt,
  RAD_PER_DEG,
} from '../geo';
import {rounded} from '../maths';
import {SECOND_MS} from '../time';
import {appendFix, emptySegment, type Track} from '../track';
import {type BoatKind, type BoatModel, BOATS} from './boats';
import {readInstruments} from './instruments';
import {seededRandom, wander} from './random';
import type {Step} from './script';
import {sailScript, TICK_S, type TrueManoeuvre} from './voyage';
import {windFromDegAt, type WindPlan} from './wind';

export interface Simulation {
  script: Step[];
  boat?: BoatKind | BoatModel;
  wind?: WindPlan;
  seed?: number;
  origin?: LatLon;
  startedAt?: string;
  /** A multiple of a quarter of a second. */
  fixIntervalS?: number;
  /** The spread of the GPS error. With 0 the helm and the breeze are perfect too. */
  noiseM?: number;
  /** With `false`, tacks and gybes cost no speed. */
  turnLoss?: boolean;
  /** With `true`, the fixes carry no speed or course. */
  positionsOnly?: boolean;
  /** It carries the marks along too, as if they were not anchored. */
  current?: {towardsDeg: number; kn: number};
  /** With a strength, the boat logs wind, heading, heel and speed through the water. */
  windKnAt?: (atS: number) => number;
}

export interface SimulatedSail {
  track: Track;
  truth: {
    distanceNm: number;
    /** `t` is epoch milliseconds. */
    manoeuvres: (TrueManoeuvre & {t: number})[];
    windFromDegAt: (t: number) => number;
  };
}

/** Open water in Cascais Bay. */
export const CASCAIS_BAY: LatLon = {lat: 38.678, lon: -9.387};

export const SAMPLE_DAY = '2025-06-14T13:00:00Z';

const GPS_MEMORY_S = 60;
/** Doppler speed is far better than position: about 0.1 kn where the position is 2 m out. */
const SPEED_NOISE_KN_PER_M = 0.05;
const BEST_ACCURACY_M = 3;

/** A recording of a scripted sail, with what really happened. The same input gives the same sail. */
export const simulateSail = ({
  script,
  boat = 'keelboat',
  wind = {fromDeg: 0},
  seed = 1,
  origin = CASCAIS_BAY,
  startedAt = SAMPLE_DAY,
  fixIntervalS = 1,
  noiseM = 1.5,
  turnLoss = true,
  positionsOnly = false,
  current = {towardsDeg: 0, kn: 0},
  windKnAt,
}: Simulation): SimulatedSail => {
  const plane = planeAt(origin);
  const startMs = Date.parse(startedAt);
  // The receiver has its own numbers, so that the fix interval does not change the sail.
  const gps = seededRandom(seed + 1e6);
  const errorEastM = wander(gps, noiseM, GPS_MEMORY_S, fixIntervalS);
  const errorNorthM = wander(gps, noiseM, GPS_MEMORY_S, fixIntervalS);
  const errorKn = () => gps.normal() * noiseM * SPEED_NOISE_KN_PER_M;
  const segment = emptySegment();
  const setEastKn = current.kn * Math.sin(current.towardsDeg * RAD_PER_DEG);
  const setNorthKn = current.kn * Math.cos(current.towardsDeg * RAD_PER_DEG);
  const instruments = seededRandom(seed + 2e6);
  let sailedM = 0;

  const manoeuvres = sailScript(
    script,
    {
      boat: typeof boat === 'string' ? BOATS[boat] : boat,
      wind,
      plane,
      turnLoss,
      roughness: noiseM > 0 ? 1 : 0,
      random: seededRandom(seed),
    },
    now => {
      const {x, y, atS, headingDeg, sogKn} = now;
      sailedM += sogKn * MPS_PER_KN * TICK_S;
      if (atS % fixIntervalS !== 0) {
        return;
      }
      const {lat, lon} = plane.toLatLon({
        x: x + errorEastM() + setEastKn * MPS_PER_KN * atS,
        y: y + errorNorthM() + setNorthKn * MPS_PER_KN * atS,
      });
      const eastKn =
        sogKn * Math.sin(headingDeg * RAD_PER_DEG) + setEastKn + errorKn();
      const northKn =
        sogKn * Math.cos(headingDeg * RAD_PER_DEG) + setNorthKn + errorKn();
      appendFix(segment, {
        t: startMs + atS * SECOND_MS,
        lat: rounded(lat, 7),
        lon: rounded(lon, 7),
        sogKn: positionsOnly ? null : rounded(Math.hypot(eastKn, northKn), 2),
        cogDeg: positionsOnly
          ? null
          : rounded(directionDeg(eastKn, northKn), 1) % 360,
        accuracyM: positionsOnly ? null : Math.max(BEST_ACCURACY_M, 2 * noiseM),
        ...(windKnAt && readInstruments(now, windKnAt(atS), instruments)),
      });
    },
  );

  return {
    track: [segment],
    truth: {
      distanceNm: sailedM / METRES_PER_NM,
      manoeuvres: manoeuvres.map(m => ({...m, t: startMs + m.atS * SECOND_MS})),
      windFromDegAt: t => windFromDegAt(wind, (t - startMs) / SECOND_MS),
    },
  };
};

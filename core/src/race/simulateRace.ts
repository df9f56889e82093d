import {destination, distanceM, type LatLon} from '../geo';
import {
  type BoatKind,
  CASCAIS_BAY,
  seededRandom,
  simulateSail,
  type Step,
} from '../simulator';
import {lineFrame} from '../start';
import {SECOND_MS} from '../time';
import {fixAt, type Segment} from '../track';
import {type Course, gateBetween} from './course';
import type {RaceFix} from './hop';

interface RacePlan {
  boats: number;
  startsAt: string;
  /** Dealt out to the boats in turn. */
  kinds?: BoatKind[];
  beatM?: number;
  seed?: number;
}

interface SimulatedRacer {
  /** As a phone sends them: 5 s apart, with GPS error. */
  fixes: RaceFix[];
  /** When it really crossed the finish line. */
  finishedAt: number;
}

const WIND_FROM_DEG = 340;
const LINE_M = 240;
const MISLAID_M = 30;
const GPS_ERROR_M = 1.5;
const FIX_EVERY_S = 5;
const DROPOUT_S = 80;
const ONE_DROPOUT_IN = 5;
const PRE_START_S = 120;

/** Closer than this, positions 5 s apart cannot say who crossed first. */
const FINISH_GAP_MS = 3 * SECOND_MS;

/** So many metres upwind of the middle of the line, and to the right looking upwind. */
const onCourse = (upwindM: number, rightM: number): LatLon =>
  destination(
    destination(CASCAIS_BAY, WIND_FROM_DEG, upwindM),
    WIND_FROM_DEG + 90,
    rightM,
  );

const LINE = {pin: onCourse(0, -LINE_M / 2), boat: onCourse(0, LINE_M / 2)};
const FRAME = lineFrame(LINE);

/** When an exact track crosses the line's axis: first at the start, last at the finish. */
const crossingTimes = (segment: Segment): number[] =>
  segment.t.slice(1).flatMap((t, i) => {
    const crossing = FRAME.crossing(
      fixAt(segment, i),
      fixAt(segment, i + 1),
      Infinity,
    );
    return crossing && i >= PRE_START_S
      ? t - (1 - crossing.fraction) * SECOND_MS
      : [];
  });

/**
 * Two laps off Cascais: windward mark, offset mark, a gate below the line, both top marks again,
 * and a downwind finish. Boats mill round the gate before the gun and pass the line on every leg.
 * The buoys lie 30 m from where the course says, and one boat in five drops out at a rounding.
 */
export const simulateRace = ({
  boats,
  startsAt,
  kinds = ['keelboat'],
  beatM = 1200,
  seed = 1,
}: RacePlan): {course: Course; racers: SimulatedRacer[]} => {
  const random = seededRandom(seed);
  const between = (low: number, high: number) =>
    low + (high - low) * random.uniform();
  const windward = onCourse(beatM, 0);
  const offset = onCourse(beatM, -160);
  const gate = [onCourse(-200, -45), onCourse(-200, 45)] as const;
  const laid = (buoy: LatLon) =>
    destination(buoy, WIND_FROM_DEG + 45, MISLAID_M);
  const finishes: number[] = [];

  const racers = Array.from({length: boats}, (_, boat): SimulatedRacer => {
    const sailTo = (to: LatLon): Step => ({to, boardS: between(70, 260)});
    const round = (buoy: LatLon) =>
      sailTo(destination(laid(buoy), between(0, 360), 8));
    const finishRightM = between(-80, 80);
    const [exact] = simulateSail({
      script: [
        {windAngleDeg: 95, forS: PRE_START_S / 2},
        {windAngleDeg: -95, forS: PRE_START_S / 2},
        sailTo(onCourse(0, between(-100, 100))),
        ...[windward, offset, gate[boat % 2], windward, offset].map(round),
        sailTo(onCourse(70, finishRightM + 40)),
        {windAngleDeg: 145, forS: 60},
      ],
      boat: kinds[boat % kinds.length],
      wind: {fromDeg: WIND_FROM_DEG, swing: {deg: 7, periodS: 420}},
      origin: onCourse(-180, between(-60, 160)),
      seed: seed * 1000 + boat,
      noiseM: 0.01,
    }).track;

    const crossings = crossingTimes(exact);
    const finishT = crossings[crossings.length - 1];
    let shiftMs = Math.round(
      Date.parse(startsAt) + between(1, 40) * SECOND_MS - crossings[0],
    );
    const isCrowded = (t: number) =>
      finishes.some(other => Math.abs(other - t) < FINISH_GAP_MS);
    while (isCrowded(finishT + shiftMs)) {
      shiftMs += SECOND_MS;
    }
    finishes.push(finishT + shiftMs);

    const all = exact.t.map((__, i) => fixAt(exact, i));
    const roundsAt = all.findIndex(fix => distanceM(fix, laid(windward)) < 40);
    const isLost = (i: number) =>
      boat % ONE_DROPOUT_IN === ONE_DROPOUT_IN - 1 &&
      Math.abs(i - roundsAt) < DROPOUT_S;
    return {
      finishedAt: Math.round(finishT + shiftMs),
      fixes: all
        .filter((__, i) => i % FIX_EVERY_S === 0 && !isLost(i))
        .map(fix => ({
          ...destination(fix, between(0, 360), random.normal() * GPS_ERROR_M),
          t: fix.t + shiftMs,
          sogKn: fix.sogKn,
          cogDeg: fix.cogDeg,
        })),
    };
  });

  return {
    racers,
    course: {
      startsAt,
      startLine: LINE,
      marks: [windward, offset, gateBetween(...gate), windward, offset],
      finishLine: null,
      shortenedAtMark: null,
      earlierLayouts: [],
    },
  };
};

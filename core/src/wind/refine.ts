import {wrap180, wrap360} from '../geo';
import {clamp, median, ramp} from '../maths';
import {MINUTE_MS, SECOND_MS} from '../time';
import {
  courseOver,
  meanOver,
  piecesOf,
  type Span,
  type Timeline,
} from '../timeline';
import type {Corner} from './corners';
import {blur, curveThrough, type WindCurve, type WindReading} from './curve';
import {beatDegIn, ROUGH_DEG, turnsFacing} from './pointing';
import {meanWindDeg, type Wind, windThrough} from './wind';

/** How this boat sailed close-hauled, over the ground. */
interface Beat {
  angleDeg: number;
  sogKn: number;
}

/** A tack this much wider than the day's usual one was not from close-hauled to close-hauled. */
const WIDER_DEG = {fair: 5, useless: 30};
const LEAST_TRUST = 0.02;
/** A helm has a wide choice of angles downwind, so a gybe says less than a tack. */
const GYBE_TRUST = 0.3;
const CORNER_MEMORY_MS = 5 * MINUTE_MS;

const READING_S = 30;
const COURSE_MEMORY_MS = 45 * SECOND_MS;
/** The wind expected from the corners counts as one reading, and takes over away from the beats. */
const EXPECTED_WEIGHT = 1;
// Each pair runs from where a course says nothing about the wind to where it counts in full.
const BELOW_BEAT_DEG = [22, 8] as const;
const ABOVE_BEAT_DEG = [35, 20] as const;
const TURNED_DEG = [50, 25] as const;
const SHARE_OF_BEAT_SPEED = [0.3, 0.6] as const;

/** The wind from corner to corner: at each the mean of its two courses, steadied by its neighbours. */
const windAtCorners = (
  {t}: Timeline,
  tacks: Corner[],
  gybes: Corner[],
  beat: Beat,
  rough: WindCurve,
): WindCurve => {
  const pointAt = (corner: Corner, value: number, trust: number) => ({
    t: t[corner.middle],
    value,
    weight: corner.shape.either * Math.max(trust, LEAST_TRUST),
  });
  const points = [
    ...tacks.map(tack => {
      const widerDeg = Math.abs(tack.angleDeg) - 2 * beat.angleDeg;
      return pointAt(
        tack,
        tack.middleDeg,
        ramp(widerDeg, WIDER_DEG.useless, WIDER_DEG.fair),
      );
    }),
    ...gybes.map(gybe => pointAt(gybe, gybe.middleDeg + 180, GYBE_TRUST)),
  ].sort((a, b) => a.t - b.t);
  if (points.length === 0) {
    return rough;
  }
  // Unwrapped, so that a mean across north is not south.
  for (let i = 1; i < points.length; i++) {
    points[i].value =
      points[i - 1].value + wrap180(points[i].value - points[i - 1].value);
  }
  const steadiedDeg = blur(points, CORNER_MEMORY_MS, 0);
  const curve = curveThrough(
    points.map((point, i) => ({t: point.t, fromDeg: steadiedDeg[i]})),
  );
  // Far from any corner, the courses sailed may show that the wind has gone elsewhere.
  return tMs => {
    const roughDeg = rough(tMs);
    return (
      roughDeg + clamp(wrap180(curve(tMs) - roughDeg), -ROUGH_DEG, ROUGH_DEG)
    );
  };
};

/** Close-hauled, a boat's course follows the wind, which fills in the shifts between the tacks. */
const followCourses = (
  timeline: Timeline,
  spells: Span[],
  beat: Beat,
  expected: WindCurve,
): (WindReading & {closeHauled: boolean})[] => {
  const points = spells
    .flatMap(spell => piecesOf(timeline, spell, READING_S))
    .map(span => {
      const t = timeline.t[Math.round((span.from + span.to) / 2)];
      const expectedDeg = expected(t);
      const angleDeg = wrap180(expectedDeg - courseOver(timeline, span));
      const belowDeg = Math.abs(angleDeg) - beat.angleDeg;
      const turnedDeg = Math.abs(
        timeline.courseDeg[span.to] - timeline.courseDeg[span.from],
      );
      const weight =
        ramp(belowDeg, ...BELOW_BEAT_DEG) *
        ramp(-belowDeg, ...ABOVE_BEAT_DEG) *
        ramp(turnedDeg, ...TURNED_DEG) *
        ramp(
          meanOver(timeline.sogKn, span) / beat.sogKn,
          ...SHARE_OF_BEAT_SPEED,
        );
      return {t, expectedDeg, value: -Math.sign(angleDeg) * belowDeg, weight};
    });
  const shiftsDeg = blur(points, COURSE_MEMORY_MS, EXPECTED_WEIGHT);
  return points.map(({t, expectedDeg, weight}, i) => ({
    t,
    fromDeg: wrap360(expectedDeg + shiftsDeg[i]),
    closeHauled: weight > 0,
  }));
};

/** A rough wind, made good to a few degrees. Its one figure is the mean over the time spent beating. */
export const refinedWind = (
  timeline: Timeline,
  spells: Span[],
  corners: Corner[],
  rough: WindCurve,
): Wind => {
  const likely = corners.filter(({shape}) => shape.either > 0);
  const tacks = turnsFacing(timeline, likely, rough);
  const gybes = turnsFacing(timeline, likely, t => rough(t) + 180);
  const beat = {
    angleDeg: beatDegIn(timeline, tacks, rough),
    sogKn: median(tacks.map(({before}) => before.sogKn)) ?? Infinity,
  };
  const readings = followCourses(
    timeline,
    spells,
    beat,
    windAtCorners(timeline, tacks, gybes, beat, rough),
  );
  const beating = readings.filter(({closeHauled}) => closeHauled);
  return windThrough(
    readings,
    'track',
    meanWindDeg(beating.length > 0 ? beating : readings),
  );
};

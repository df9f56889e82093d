import {meanDirectionDeg, MINUTE_MS, wrap180, wrap360} from '../../geo';
import {clamp, median, ramp} from '../maths';
import {
  courseOver,
  meanOver,
  type Motion,
  piecesOf,
  type Span,
} from '../motion';
import {bisectorDeg, type Turn} from '../turns';
import {blur, curveThrough, type WindCurve, type WindReading} from './curve';
import {gatherClues, zigzagShare} from './evidence';
import {likeliestWindDeg} from './likeliest';

export interface WindEstimate {
  fromDeg: number;
  readings: WindReading[];
  /** The angle to the wind, over the ground, at which this boat beat. */
  beatDeg: number;
}

const READING_S = 30;
const USUAL_BEAT_DEG = 45;
/** A turn whose middle is further than this from the wind had a reach on one side. */
const TACK_OFF_WIND_DEG = 30;
/** A tack this much wider than the day's usual one was not from close-hauled to close-hauled. */
const WIDE_TACK_DEG = {fair: 10, useless: 40};
const TACK_MEMORY_MS = 5 * MINUTE_MS;
const COURSE_MEMORY_MS = 1.5 * MINUTE_MS;
/** The wind expected from the tacks counts as one reading, and takes over away from the beats. */
const EXPECTED_WEIGHT = 1;
/** Sailing this much lower than expected is more likely a freed sheet than a header. */
const LOW_DEG = {header: 8, freed: 22};
/** Sailing this much higher is a luff or a tack. */
const HIGH_DEG = {lift: 20, luff: 35};

const tacksOnBeats = (motion: Motion, turns: Turn[], wind: WindCurve) =>
  turns.filter(
    turn =>
      zigzagShare(motion, turn) > 0 &&
      Math.abs(wrap180(bisectorDeg(turn) - wind(motion.t[turn.middle]))) <
        TACK_OFF_WIND_DEG,
  );

const beatDegOf = (tacks: Turn[]) =>
  tacks.length > 0
    ? median(tacks.map(({angleDeg}) => Math.abs(angleDeg))) / 2
    : USUAL_BEAT_DEG;

/** The wind from tack to tack: each is the mean of its two headings, steadied by its neighbours. */
const windFromTacks = (
  motion: Motion,
  tacks: Turn[],
  beatDeg: number,
  rough: WindCurve,
): WindCurve => {
  let lastDeg = bisectorDeg(tacks[0]);
  const points = tacks.map(tack => {
    lastDeg += wrap180(bisectorDeg(tack) - lastDeg);
    const widerDeg = Math.abs(tack.angleDeg) - 2 * beatDeg;
    const trust =
      0.02 + ramp(widerDeg, WIDE_TACK_DEG.useless, WIDE_TACK_DEG.fair);
    return {
      t: motion.t[tack.middle],
      value: lastDeg,
      weight: trust * zigzagShare(motion, tack),
    };
  });
  const steadied = blur(points, TACK_MEMORY_MS, 0);
  const curve = curveThrough(
    points.map(({t}, i) => ({t, fromDeg: steadied[i]})),
  );
  // Far from any tack, the courses sailed may show that the wind has gone elsewhere.
  return tMs => {
    const roughDeg = rough(tMs);
    return (
      roughDeg +
      clamp(
        wrap180(curve(tMs) - roughDeg),
        -TACK_OFF_WIND_DEG,
        TACK_OFF_WIND_DEG,
      )
    );
  };
};

/** Close-hauled, a boat's course follows the wind, which fills in the shifts between the tacks. */
const followCourses = (
  motion: Motion,
  spans: Span[],
  expected: WindCurve,
  beatDeg: number,
  beatKn: number,
) => {
  const points = spans.map(span => {
    const t = motion.t[Math.round((span.from + span.to) / 2)];
    const expectedDeg = expected(t);
    const angleDeg = wrap180(expectedDeg - courseOver(motion, span));
    const lowDeg = Math.abs(angleDeg) - beatDeg;
    const turnedDeg = Math.abs(
      motion.courseDeg[span.to] - motion.courseDeg[span.from],
    );
    const weight =
      ramp(lowDeg, LOW_DEG.freed, LOW_DEG.header) *
      ramp(-lowDeg, HIGH_DEG.luff, HIGH_DEG.lift) *
      ramp(turnedDeg, 50, 25) *
      ramp(meanOver(motion.sogKn, span) / beatKn, 0.3, 0.6);
    return {t, expectedDeg, value: -Math.sign(angleDeg) * lowDeg, weight};
  });
  const shiftsDeg = blur(points, COURSE_MEMORY_MS, EXPECTED_WEIGHT);
  return points.map(({t, expectedDeg, weight}, i) => ({
    t,
    fromDeg: wrap360(expectedDeg + shiftsDeg[i]),
    closeHauled: weight > 0,
  }));
};

/** `null` where the track holds no beat to tell the wind by. */
export const estimateWind = (
  motion: Motion,
  spells: Span[],
  turns: Turn[],
): WindEstimate | null => {
  const clues = gatherClues(motion, spells, turns);
  const path = likeliestWindDeg(motion, clues);
  const rough = curveThrough(
    clues.flatMap(({from, to}, i) => [
      {t: motion.t[from], fromDeg: path[i]},
      {t: motion.t[to], fromDeg: path[i]},
    ]),
  );
  const tacks = tacksOnBeats(motion, turns, rough);
  if (tacks.length === 0) {
    return null;
  }
  const beatDeg = beatDegOf(tacks);
  const readings = followCourses(
    motion,
    spells.flatMap(spell => piecesOf(motion, spell, READING_S)),
    windFromTacks(motion, tacks, beatDeg, rough),
    beatDeg,
    median(tacks.map(({before}) => before.sogKn)),
  );
  const beating = readings.filter(({closeHauled}) => closeHauled);
  const fromDeg = meanDirectionDeg(
    (beating.length > 0 ? beating : readings).map(reading => reading.fromDeg),
  );
  return {fromDeg, readings, beatDeg};
};

/** The sailor's own figure holds all day. */
export const enteredWind = (
  motion: Motion,
  turns: Turn[],
  fromDeg: number,
): WindEstimate => ({
  fromDeg,
  readings: motion.segments.flatMap(({from, to}) => [
    {t: motion.t[from], fromDeg},
    {t: motion.t[to], fromDeg},
  ]),
  beatDeg: beatDegOf(tacksOnBeats(motion, turns, () => fromDeg)),
});

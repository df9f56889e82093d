import {type AnalysedSail, momentOf, type RaceLeg} from '../../analysis';
import {cosDeg, RAD_PER_DEG, wrap180} from '../../geo';
import {bestOf, median, sumOf} from '../../maths';
import {
  chordM,
  courseOver,
  piecesOf,
  secondsIn,
  type Span,
  stepsIn,
} from '../../timeline';
import {around, middleOf, overlap} from './pace';
import {rightOfRhumbM, sideAt} from './sides';
import {isFullTack, sampleOf} from './turns';
import type {BeatFigures, LastingShift} from './types';

/** A short spell close-hauled. */
export interface Reading extends Span {
  /** 1 on starboard, -1 on port. */
  side: number;
  /** The wind at the boat, to the right of the leg: a vane's, or else what its course shows. */
  metDeg: number;
  /** The sail's wind, likewise. From a track it is smoothed over minutes. */
  windDeg: number;
  /** Here a helm steers for the mark, and mostly lower than the wind allows. */
  isApproach: boolean;
}

const READING_S = 20;
/** Out of a tack and into the next, the course is the helm's doing. */
const SETTLING_S = {after: 14, before: 6};
/** Any further off the wind than usual, the boat was not beating. */
const MAX_FOOTING_DEG = 25;
const APPROACH_S = 60;
/** A helm wanders by less. */
const SHIFTED_DEG = 4;
const HEADER_DEG = 6;
const BESIDE_TACK_S = [
  [-22, -6],
  [14, 30],
] as const;
const TACKED_WITHIN_S = 60;
/** A lasting shift is this big, and has this many readings before and after it. Each tack shows this share of it. */
const LASTING = {deg: 8, readings: 4, share: 0.5};
/**
 * In a wandering wind the step that fits best is mostly a patch, which boats elsewhere never get. So a
 * shift must be this many times the square of the readings' scatter: 14° in 3° of it, and 24° in 4°.
 */
const DEG_PER_VARIANCE = 1.5;

/** The race's usual angle between the tacks counts for this many readings. */
const USUAL_ANGLE_READINGS = 6;

/** A helm's error lasts, so this many readings in a row count as one. */
const READINGS_ALIKE = 3;

/** `boards` run from tack to tack. `skipped` are the spells in which the boat was not steered by the wind. */
export const readingsOn = (
  {timeline, wind}: AnalysedSail,
  leg: RaceLeg,
  boards: Span[],
  skipped: Span[],
  tackingDeg: number,
): Reading[] => {
  const legDeg = courseOver(timeline, leg);
  const readings: Reading[] = [];
  for (const board of boards) {
    const from = board.from + stepsIn(timeline, SETTLING_S.after);
    const to = board.to - stepsIn(timeline, SETTLING_S.before);
    if (secondsIn(timeline, {from, to}) < READING_S / 2) {
      continue;
    }
    for (const piece of piecesOf(timeline, {from, to}, READING_S)) {
      const courseDeg = wrap180(courseOver(timeline, piece) - legDeg);
      const windDeg = wrap180(
        wind!.fromDegAt(timeline.t[middleOf(piece)]) - legDeg,
      );
      const angleDeg = windDeg - courseDeg;
      if (
        Math.abs(angleDeg) < tackingDeg / 2 + MAX_FOOTING_DEG &&
        !skipped.some(span => overlap(span, piece))
      ) {
        const side = Math.sign(angleDeg);
        readings.push({
          from: piece.from,
          to: piece.to,
          side,
          metDeg:
            wind!.source === 'instruments'
              ? windDeg
              : courseDeg + (side * tackingDeg) / 2,
          windDeg,
          isApproach:
            board.to === leg.to &&
            secondsIn(timeline, {from: middleOf(piece), to: leg.to}) <
              APPROACH_S,
        });
      }
    }
  }
  return readings;
};

/** The angle between the tacks, read so close to each that a swinging wind had little time to move. */
export const swungDegOf = (
  {timeline, manoeuvres}: AnalysedSail,
  race: Span,
): number | null =>
  median(
    manoeuvres.filter(isFullTack).map(tack => {
      const [beforeDeg, afterDeg] = BESIDE_TACK_S.map(window =>
        courseOver(
          timeline,
          around(timeline, sampleOf(timeline, tack), window, race),
        ),
      );
      return Math.abs(wrap180(afterDeg - beforeDeg));
    }),
  ) ?? null;

/** Against the beat's mean wind. `widerDeg` is what `swungDegOf` adds to the angle that the readings assumed. */
export const liftsAndHeaders = (
  {timeline, wind}: AnalysedSail,
  all: Reading[],
  widerDeg: number,
): Pick<BeatFigures, 'liftedS' | 'headedS' | 'headers' | 'headersTackedOn'> => {
  const readings = all.filter(({isApproach}) => !isApproach);
  const degOf = ({metDeg, side}: Reading) =>
    wind!.source === 'instruments' ? metDeg : metDeg + (side * widerDeg) / 2;
  const middleDeg = sumOf(readings, degOf) / readings.length;
  const figures = {liftedS: 0, headedS: 0, headers: 0, headersTackedOn: 0};
  let header: Reading | null = null;
  for (const reading of readings) {
    const liftDeg = reading.side * (degOf(reading) - middleDeg);
    if (Math.abs(liftDeg) >= SHIFTED_DEG) {
      figures[liftDeg > 0 ? 'liftedS' : 'headedS'] += secondsIn(
        timeline,
        reading,
      );
    }
    if (header && header.side !== reading.side) {
      const waitedS = secondsIn(timeline, {
        from: header.from,
        to: reading.from,
      });
      figures.headersTackedOn += Number(waitedS <= TACKED_WITHIN_S + READING_S);
      header = null;
    } else if (liftDeg > -SHIFTED_DEG) {
      header = null;
    }
    if (!header && liftDeg <= -HEADER_DEG) {
      header = reading;
      figures.headers++;
    }
  }
  return figures;
};

/**
 * Each moment at which the wind may have stepped, and how much of the courses' scatter that explains. The angle
 * between the tacks is fitted with it: more breeze or a current changes that, and is no shift.
 */
const stepsThrough = (readings: Reading[]) => {
  const count = readings.length;
  const centred = (values: number[]) => {
    const mean = sumOf(values, value => value) / count;
    return values.map(value => value - mean);
  };
  const sides = centred(readings.map(({side}) => side));
  const windsDeg = centred(readings.map(({metDeg}) => metDeg));
  const sideWeight = sumOf(sides, side => side * side) + USUAL_ANGLE_READINGS;
  const widerDeg =
    sides.reduce((sum, side, i) => sum + side * windsDeg[i], 0) / sideWeight;
  const straysDeg = windsDeg.map((deg, i) => deg - sides[i] * widerDeg);

  const steps: {index: number; deltaDeg: number; explained: number}[] = [];
  let [sumDeg, sumSides] = [0, 0];
  for (let index = 1; index <= count - LASTING.readings; index++) {
    sumDeg += straysDeg[index - 1];
    sumSides += sides[index - 1];
    const weight =
      (index * (count - index)) / count - sumSides ** 2 / sideWeight;
    if (index >= LASTING.readings) {
      steps.push({
        index,
        deltaDeg: -sumDeg / weight,
        explained: sumDeg ** 2 / weight,
      });
    }
  }
  return {steps, squares: sumOf(straysDeg, deg => deg * deg)};
};

/** A shift turns the ladder of the beat: a boat gains its distance towards that side, times the shift's sine. */
export const lastingShift = (
  {timeline, wind}: AnalysedSail,
  leg: RaceLeg,
  all: Reading[],
): LastingShift | null => {
  const readings = all.filter(({isApproach}) => !isApproach);
  const {steps, squares} = stepsThrough(readings);
  const best = bestOf(steps, ({explained}) => explained);
  if (!best) {
    return null;
  }
  const {index, deltaDeg} = best;
  const scatterDeg = Math.max(
    1,
    Math.sqrt((squares - best.explained) / readings.length) || 0,
  );
  if (
    Math.abs(deltaDeg) <
    Math.max(LASTING.deg, DEG_PER_VARIANCE * scatterDeg ** 2)
  ) {
    return null;
  }
  const before = readings.slice(0, index);
  // Footing for the mark can pass for a header, but not for a lift.
  const after = all
    .slice(index)
    .filter(({isApproach, side}) => !isApproach || side * deltaDeg > 0);
  const shareSeen = (field: 'metDeg' | 'windDeg', side?: number) => {
    const meanDeg = (half: Reading[]) => {
      const some = half.filter(one => one.side === (side ?? one.side));
      return sumOf(some, one => one[field]) / some.length;
    };
    return (meanDeg(after) - meanDeg(before)) / deltaDeg;
  };
  // On one tack alone it may be bad air, or a change of gear.
  const isOnBothTacks = [-1, 1].every(
    side => shareSeen('metDeg', side) >= LASTING.share,
  );
  // The wind that is drawn beside the sentence must show it too, unless that is one entered figure.
  const isDrawn =
    wind!.source === 'entered' || shareSeen('windDeg') >= LASTING.share;
  if (!isOnBothTacks || !isDrawn) {
    return null;
  }
  const sampleAt = (step: typeof best) =>
    middleOf({
      from: readings[step.index - 1].to,
      to: readings[step.index].from,
    });
  // Other moments fit nearly as well, above all if it came slowly, and the boat was elsewhere then.
  const oddsOf = ({explained}: typeof best) =>
    Math.exp(
      (explained - best.explained) / (2 * READINGS_ALIKE * scatterDeg ** 2),
    );
  const rightM =
    sumOf(
      steps,
      step => oddsOf(step) * rightOfRhumbM(timeline, leg, sampleAt(step)),
    ) / sumOf(steps, oddsOf);
  const legM = chordM(timeline, leg.from, leg.to);
  // What a boat in the middle had to climb: the beat is skewed for about half of it.
  const middleM = (legM * (1 + cosDeg(deltaDeg))) / 2;
  const lostM = -rightM * Math.sin(deltaDeg * RAD_PER_DEG);
  return {
    ...momentOf(timeline, sampleAt(best)),
    deltaDeg: Math.round(deltaDeg),
    // At one moment a boat is twice as far out as it is on average.
    side: sideAt(rightM, 2 * legM),
    lossS: Math.round((lostM / (middleM + lostM)) * leg.durationS) + 0,
  };
};

import {type AnalysedSail, momentOf, type RaceLeg} from '../../analysis';
import {RAD_PER_DEG, wrap180} from '../../geo';
import {median, sumOf} from '../../maths';
import {
  chordM,
  courseOver,
  piecesOf,
  secondsIn,
  type Span,
  stepsIn,
} from '../../timeline';
import {middleOf, overlap} from './pace';
import {rightOfRhumbM, sideAt} from './sides';
import type {BeatFigures, LastingShift} from './types';

/** A short spell close-hauled. */
export interface Reading extends Span {
  /** 1 on starboard, -1 on port. */
  side: number;
  /** The course, to the right of the leg's. */
  courseDeg: number;
  /** The sail's wind, likewise. */
  windDeg: number;
}

const READING_S = 20;
/** Out of a tack and into the next, the course is the helm's doing. */
const SETTLING_S = {after: 14, before: 6};
/** Any further off the wind than usual, the boat was not beating. */
const MAX_FOOTING_DEG = 25;
/** A helm wanders by less. */
const SHIFTED_DEG = 4;
const HEADER_DEG = 6;
const TACKED_WITHIN_S = 60;
/** A lasting shift is this big, this many times the scatter of the courses, and is seen for this many readings on each side of it. */
const LASTING = {deg: 8, scatters: 1.8, readings: 5};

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
          courseDeg,
          windDeg,
        });
      }
    }
  }
  return readings;
};

/** Against the beat's middle wind. */
export const liftsAndHeaders = (
  {timeline}: AnalysedSail,
  readings: Reading[],
): Pick<BeatFigures, 'liftedS' | 'headedS' | 'headers' | 'headersTackedOn'> => {
  const middleDeg = median(readings.map(({windDeg}) => windDeg));
  const figures = {liftedS: 0, headedS: 0, headers: 0, headersTackedOn: 0};
  let header: Reading | null = null;
  for (const reading of readings) {
    const liftDeg = reading.side * (reading.windDeg - middleDeg);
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
 * The one step in the courses that explains most of their scatter. Each tack is held against itself,
 * since a boat that points higher in more breeze, or is set by a current, would otherwise show a shift.
 */
const bestStep = (readings: Reading[]) => {
  const [port, starboard] = [-1, 1].map(side => {
    const own = readings.filter(reading => reading.side === side);
    const meanDeg = sumOf(own, ({courseDeg}) => courseDeg) / (own.length || 1);
    return {count: own.length, meanDeg, before: 0};
  });
  const tackOf = ({side}: Reading) => (side > 0 ? starboard : port);
  const strayDeg = (one: Reading) => one.courseDeg - tackOf(one).meanDeg;
  const weightOf = ({count, before}: typeof port) =>
    (before * (count - before)) / (count || 1);

  let best = {index: 0, deltaDeg: 0, explained: 0};
  let sumDeg = 0;
  for (let i = 1; i <= readings.length - LASTING.readings; i++) {
    tackOf(readings[i - 1]).before++;
    sumDeg += strayDeg(readings[i - 1]);
    const weight = weightOf(port) + weightOf(starboard);
    if (
      i >= LASTING.readings &&
      weight > 0 &&
      sumDeg ** 2 / weight > best.explained
    ) {
      best = {
        index: i,
        deltaDeg: -sumDeg / weight,
        explained: sumDeg ** 2 / weight,
      };
    }
  }
  const left = sumOf(readings, one => strayDeg(one) ** 2) - best.explained;
  return {...best, scatterDeg: Math.sqrt(Math.max(0, left) / readings.length)};
};

/** A shift turns the ladder of the beat: a boat gains its distance towards that side, times the shift's sine. */
export const lastingShift = (
  {timeline, wind}: AnalysedSail,
  leg: RaceLeg,
  readings: Reading[],
): LastingShift | null => {
  const {index, deltaDeg, scatterDeg} = bestStep(readings);
  if (
    !(
      Math.abs(deltaDeg) >= Math.max(LASTING.deg, LASTING.scatters * scatterDeg)
    )
  ) {
    return null;
  }
  const meanWindDeg = (some: Reading[]) =>
    sumOf(some, ({windDeg}) => windDeg) / some.length;
  // The wind that is drawn beside the sentence must show it too, unless that is one entered figure.
  const drawnDeg =
    meanWindDeg(readings.slice(index)) - meanWindDeg(readings.slice(0, index));
  if (wind!.source !== 'entered' && drawnDeg / deltaDeg < 0.5) {
    return null;
  }
  const sample = middleOf({
    from: readings[index - 1].to,
    to: readings[index].from,
  });
  const rightM = rightOfRhumbM(timeline, leg, sample);
  const legM = chordM(timeline, leg.from, leg.to);
  const lostM = -rightM * Math.sin(deltaDeg * RAD_PER_DEG);
  return {
    ...momentOf(timeline, sample),
    deltaDeg: Math.round(deltaDeg),
    side: sideAt(rightM, 1.5 * legM),
    lossS: Math.round((lostM / legM) * leg.durationS) + 0,
  };
};

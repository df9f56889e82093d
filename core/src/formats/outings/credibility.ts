import {bearingDeg, distanceM, MPS_PER_KN, wrap180, wrap360} from '../../geo';
import {median, sumOf} from '../../maths';
import {SECOND_MS} from '../../time';
import {
  buildSegment,
  type Column,
  firstIndexFrom,
  type Fix,
  fixAt,
  type Segment,
  type Track,
} from '../../track';
import type {NorthClaim} from '../instruments/names';
import {variationDeg} from '../instruments/variation';
import {thousandths} from '../numbers';

const SAMPLES = 200;
const MIN_SAMPLES = 10;
/** Over such a stretch the positions give speed and course well, whatever their noise. */
const STRETCH_MS = 30 * SECOND_MS;
const MAX_STRETCH_MS = 3 * STRETCH_MS;
const MIN_STRETCH_M = 40;
/** Less than knots differ from m/s or km/h; more than short tacks differ from a straight line. */
const MAX_SPEED_RATIO = 1.6;
const MAX_COURSE_ERROR_DEG = 60;
/** Less variation than this can't be told from noise, and does no harm. */
const MIN_VARIATION_DEG = 2;
/** Leeway and current turn a boat's course too, but not the same way all round the compass. */
const QUADRANTS_TO_OVERRULE = 3;

/** What the positions show along a segment, each beside the file's fix in the middle. */
const stretchesOf = (segment: Segment) => {
  const {t} = segment;
  const stretches: {fix: Fix; kn: number; deg: number}[] = [];
  for (let i = 0; i < t.length; i += Math.ceil(t.length / SAMPLES)) {
    const end = firstIndexFrom(t, t[i] + STRETCH_MS);
    if (end === t.length || t[end] - t[i] > MAX_STRETCH_MS) {
      continue;
    }
    const [from, to] = [fixAt(segment, i), fixAt(segment, end)];
    const runM = distanceM(from, to);
    if (runM >= MIN_STRETCH_M) {
      stretches.push({
        fix: fixAt(segment, Math.floor((i + end) / 2)),
        kn: (runM * SECOND_MS) / (to.t - from.t) / MPS_PER_KN,
        deg: bearingDeg(from, to),
      });
    }
  }
  return stretches;
};

const mostlyWrong = (verdicts: boolean[]) =>
  verdicts.length >= MIN_SAMPLES &&
  verdicts.filter(right => !right).length > verdicts.length * 0.75;

/**
 * Drops the file's speeds, or its courses, where its own positions belie them: some programs write
 * knots where the format says m/s, or zero for unknown. The positions then give those figures.
 */
export const withCredibleMotion = (segment: Segment): Segment => {
  const speedsRight: boolean[] = [];
  const coursesRight: boolean[] = [];
  for (const {fix, kn, deg} of stretchesOf(segment)) {
    if (fix.sogKn !== null) {
      speedsRight.push(
        Math.max(fix.sogKn / kn, kn / fix.sogKn) < MAX_SPEED_RATIO,
      );
    }
    if (fix.cogDeg !== null) {
      coursesRight.push(
        Math.abs(wrap180(fix.cogDeg - deg)) < MAX_COURSE_ERROR_DEG,
      );
    }
  }
  const unknown = () => segment.t.map(() => null);
  return {
    ...segment,
    sogKn: mostlyWrong(speedsRight) ? unknown() : segment.sogKn,
    cogDeg: mostlyWrong(coursesRight) ? unknown() : segment.cogDeg,
  };
};

/**
 * A column named just "COG" or "HDG" may be true or magnetic, and Vakaros calls a heading true that
 * is not. It is magnetic if it differs from the positions by about the variation. A wind that names
 * no north goes with the heading.
 */
export const withTrueNorth = (track: Track, fields: NorthClaim[]): Track => {
  const variationOf = (segment: Segment) =>
    variationDeg(fixAt(segment, 0), segment.t[0]);
  const variation = variationOf(track[0]);
  if (Math.abs(variation) < MIN_VARIATION_DEG) {
    return track;
  }
  const stretches = track.flatMap(stretchesOf);
  const looksMagnetic = (name: 'cogDeg' | 'headingDeg', minQuadrants = 1) => {
    const quadrants: number[][] = [[], [], [], []];
    for (const {fix, deg} of stretches) {
      const writtenDeg = fix[name] ?? null;
      if (writtenDeg !== null) {
        quadrants[Math.floor(deg / 90)].push(wrap180(deg - writtenDeg));
      }
    }
    const sailed = quadrants.filter(({length}) => length >= MIN_SAMPLES);
    const offsetDeg = sumOf(sailed, median) / sailed.length;
    return (
      sailed.length >= minQuadrants && Math.abs(offsetDeg / variation - 1) < 0.5
    );
  };
  const fieldOf = (quantity: RegExp) =>
    fields.find(field => quantity.test(field.quantity));
  const [heading, wind] = [fieldOf(/headingDeg/i), fieldOf(/windFromDeg/i)];

  const cogDeg = looksMagnetic('cogDeg');
  const headingDeg = heading
    ? heading.statesNorth
      ? looksMagnetic('headingDeg', QUADRANTS_TO_OVERRULE)
      : cogDeg || looksMagnetic('headingDeg')
    : cogDeg;
  const followsCompass = wind && heading?.quantity === 'magneticHeadingDeg';
  const magnetic: Partial<Record<Column, boolean>> = {
    cogDeg,
    headingDeg,
    windFromDeg: !wind?.statesNorth && (headingDeg || followsCompass),
  };
  if (!Object.values(magnetic).some(Boolean)) {
    return track;
  }
  return track.map(segment => {
    const byDeg = variationOf(segment);
    return buildSegment(name =>
      magnetic[name]
        ? segment[name]?.map(deg =>
            deg === null ? null : thousandths(wrap360(deg + byDeg)),
          )
        : segment[name],
    );
  });
};

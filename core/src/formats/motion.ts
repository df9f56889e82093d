import {bearingDeg, distanceM, MPS_PER_KN, wrap180} from '../geo';
import {SECOND_MS} from '../time';
import {firstIndexFrom, fixAt, type Segment} from '../track';

const SAMPLES = 200;
const MIN_SAMPLES = 10;
/** Over such a stretch the positions give speed and course well, whatever their noise. */
const STRETCH_MS = 30 * SECOND_MS;
const MAX_STRETCH_MS = 3 * STRETCH_MS;
const MIN_STRETCH_M = 40;
/** Less than knots differ from m/s or km/h; more than short tacks differ from a straight line. */
const MAX_SPEED_RATIO = 1.6;
const MAX_COURSE_ERROR_DEG = 60;

const mostlyWrong = (verdicts: boolean[]) =>
  verdicts.length >= MIN_SAMPLES &&
  verdicts.filter(right => !right).length > verdicts.length * 0.75;

/**
 * Drops the file's speeds, or its courses, where its own positions belie them: some programs write
 * knots where the format says m/s, or zero for unknown. The positions then give those figures.
 */
export const withCredibleMotion = (segment: Segment): Segment => {
  const {t} = segment;
  const speedsRight: boolean[] = [];
  const coursesRight: boolean[] = [];
  for (let i = 0; i < t.length; i += Math.ceil(t.length / SAMPLES)) {
    const end = firstIndexFrom(t, t[i] + STRETCH_MS);
    if (end === t.length || t[end] - t[i] > MAX_STRETCH_MS) {
      continue;
    }
    const [from, to] = [fixAt(segment, i), fixAt(segment, end)];
    const runM = distanceM(from, to);
    if (runM < MIN_STRETCH_M) {
      continue;
    }
    const {sogKn, cogDeg} = fixAt(segment, Math.floor((i + end) / 2));
    if (sogKn !== null) {
      const ratio = (sogKn * MPS_PER_KN * (to.t - from.t)) / SECOND_MS / runM;
      speedsRight.push(Math.max(ratio, 1 / ratio) < MAX_SPEED_RATIO);
    }
    if (cogDeg !== null) {
      const errorDeg = Math.abs(wrap180(cogDeg - bearingDeg(from, to)));
      coursesRight.push(errorDeg < MAX_COURSE_ERROR_DEG);
    }
  }
  return {
    ...segment,
    sogKn: mostlyWrong(speedsRight) ? t.map(() => null) : segment.sogKn,
    cogDeg: mostlyWrong(coursesRight) ? t.map(() => null) : segment.cogDeg,
  };
};

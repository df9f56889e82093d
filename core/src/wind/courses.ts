import {MPS_PER_KN, wrap180} from '../geo';
import {clamp, median, quantile, ramp, sumOf} from '../maths';
import {DAY_MS, MINUTE_MS} from '../time';
import {
  chordM,
  courseOver,
  meanOver,
  meanReading,
  piecesOf,
  secondsIn,
  type Span,
  stepsIn,
  type Timeline,
} from '../timeline';
import {repeatsOf, type Sign} from './signs';

/** A short run on a steady course. */
export interface Course extends Span {
  t: number;
  deg: number;
  sogKn: number;
  /** Its minutes, less for a boat that was turning or drifting. */
  weight: number;
  /** How far turning to starboard brought speed, and turning to port cost it; negative for the reverse. */
  starboardGain: number;
}

/** How fast the boat was going for about half an hour round a moment. */
export interface Pace {
  usualKn: number;
  topKn: number;
  /** From 0 for a displacement boat to 1 for a craft that planes or foils. */
  planing: number;
}

export type PaceAt = (sample: number) => Pace;

const COURSE_S = 20;
// Each pair runs from where a sign says nothing to where it speaks in full.
/** Slower, a boat may be drifting. */
const STEERAGE_MPS = [0.4, 1] as const;
/** Through a tack the course made good points into the wind, though the boat never held it. */
const STRAIGHTNESS = [0.85, 0.95] as const;
const SHARE_OF_USUAL_SPEED = [0.4, 0.8] as const;
const HEEL_DEG = [2, 6] as const;
const PLANING_KN = [8, 10.5] as const;

const PACE_BLOCK_MS = 10 * MINUTE_MS;
const TOP_SHARE = 0.9;
const SAME_COURSE = {windowMs: 15 * MINUTE_MS, withinDeg: 20};
/** On a passage, a day on one course says no more than this much of it does. */
const MAX_COURSE_MINUTES = 45;
/** Beyond this, a difference in speed is a gust or a lull. */
const MAX_SPEED_LOG = 0.4;
/** Any further, and the boat was not steering for speed but going somewhere else. */
const STEERING_DEG = 25;
/** Courses this alike are read as one, which saves most of the work. */
const JOINED = {withinDeg: 10, ms: 2 * MINUTE_MS};
const BEAT_DEG = 40;
const RUN_DEG = 140;
const MIN_HEELED_MINUTES = 20;

/** A helm turns towards the beam to build speed, and spends it on turning away. A gust alone has no such order. */
const steeringGain = (first: Course, second: Course, third: Course): number => {
  const earlierDeg = wrap180(second.deg - first.deg);
  const laterDeg = wrap180(third.deg - second.deg);
  if (
    first.to !== second.from ||
    second.to !== third.from ||
    Math.max(Math.abs(earlierDeg), Math.abs(laterDeg)) >= STEERING_DEG
  ) {
    return 0;
  }
  const built = (earlierDeg + laterDeg) * Math.log(third.sogKn / second.sogKn);
  const spent = laterDeg * Math.log(second.sogKn / first.sogKn);
  return clamp(built - spent, -1, 1);
};

export const findCourses = (timeline: Timeline, spells: Span[]): Course[] => {
  const courses = spells
    .flatMap(spell => piecesOf(timeline, spell, COURSE_S))
    .map(span => {
      const {from, to} = span;
      const seconds = secondsIn(timeline, span);
      const sogKn = meanOver(timeline.sogKn, span);
      const madeGoodMps = chordM(timeline, from, to) / seconds;
      const weight =
        (seconds / 60) *
        ramp(madeGoodMps, ...STEERAGE_MPS) *
        ramp(madeGoodMps / (sogKn * MPS_PER_KN || 1), ...STRAIGHTNESS);
      return {
        from,
        to,
        t: timeline.t[from],
        deg: courseOver(timeline, span),
        sogKn,
        weight,
        starboardGain: 0,
      };
    })
    .filter(({weight}) => weight > 0);
  const joined: Course[] = [];
  courses.forEach((course, i) => {
    const {from, to, t, deg, sogKn, weight} = course;
    const starboardGain =
      i < 2 ? 0 : steeringGain(courses[i - 2], courses[i - 1], course);
    const last = joined[joined.length - 1];
    if (
      last?.to === from &&
      t - last.t < JOINED.ms &&
      Math.abs(wrap180(deg - last.deg)) < JOINED.withinDeg
    ) {
      const share = weight / (last.weight + weight);
      last.to = to;
      last.weight += weight;
      last.deg += share * wrap180(deg - last.deg);
      last.sogKn += share * (sogKn - last.sogKn);
      last.starboardGain += share * (starboardGain - last.starboardGain);
    } else {
      joined.push({from, to, t, deg, sogKn, weight, starboardGain});
    }
  });
  return joined;
};

export const paceOf = (timeline: Timeline, courses: Course[]): PaceAt => {
  const {t} = timeline;
  const blockAt = (sample: number) =>
    Math.floor((t[sample] - t[0]) / PACE_BLOCK_MS);
  const step = stepsIn(timeline, COURSE_S);
  const blocks: number[][] = [];
  for (const {from, to, sogKn} of courses) {
    // Once for each 20 s, so that a long course counts for more than a short one.
    const block = (blocks[blockAt(from)] ??= []);
    for (let i = from; i < to; i += step) {
      block.push(sogKn);
    }
  }
  const paces: Pace[] = [];
  const paceIn = (block: number): Pace => {
    const speedsKn = (blocks[block - 1] ?? []).concat(
      blocks[block] ?? [],
      blocks[block + 1] ?? [],
    );
    const topKn = quantile(speedsKn, TOP_SHARE) ?? 1;
    return {
      // A rider spends half the day off the foil.
      usualKn: median(speedsKn.filter(kn => kn > topKn / 2)) ?? 1,
      topKn,
      planing: ramp(topKn, ...PLANING_KN),
    };
  };
  return sample => (paces[blockAt(sample)] ??= paceIn(blockAt(sample)));
};

/** From 0 for a boat that was stopped or luffing, to 1 for one that was sailing in earnest. */
export const earnestness = (sogKn: number, {usualKn}: Pace): number =>
  ramp(sogKn / usualKn, ...SHARE_OF_USUAL_SPEED);

/** How much slower the first speed is, as a log, so that faster is its negative. */
export const slowness = (sogKn: number, thanKn: number): number =>
  clamp(Math.log(thanKn / sogKn) || 0, -MAX_SPEED_LOG, MAX_SPEED_LOG);

export const courseSigns = (courses: Course[], paceAt: PaceAt): Sign[] => {
  const repeats = repeatsOf(courses, SAME_COURSE);
  const allDay = repeatsOf(courses, {...SAME_COURSE, windowMs: DAY_MS / 2});
  const signs: Sign[] = [];
  courses.forEach(({from: sample, deg, sogKn, weight, starboardGain}, i) => {
    const pace = paceAt(sample);
    const news =
      (weight * earnestness(sogKn, pace)) /
      Math.sqrt(1 + repeats[i]) /
      Math.max(1, allDay[i] / MAX_COURSE_MINUTES);
    const slow = slowness(sogKn, pace.usualKn);
    const planing = news * pace.planing;
    const displacing = news - planing;
    if (displacing > 0) {
      signs.push(
        {kind: 'heldCourse', sample, fromDeg: deg, strength: displacing},
        {
          kind: 'runningCourse',
          sample,
          fromDeg: deg + 180,
          strength: displacing,
        },
        {kind: 'slowCourse', sample, fromDeg: deg, strength: displacing * slow},
      );
      for (const side of [1, -1]) {
        const strength = displacing * starboardGain * side;
        signs.push(
          {
            kind: 'headingUpPays',
            sample,
            fromDeg: deg + side * RUN_DEG,
            strength,
          },
          {
            kind: 'footingPays',
            sample,
            fromDeg: deg - side * BEAT_DEG,
            strength,
          },
        );
      }
    }
    if (planing > 0) {
      signs.push(
        {kind: 'planingCourse', sample, fromDeg: deg, strength: planing},
        {kind: 'slowPlaning', sample, fromDeg: deg, strength: planing * slow},
      );
    }
  });
  return signs;
};

/** All of them together are one sign, since one sensor mounted backwards makes them all wrong. */
export const heelSigns = ({channels}: Timeline, courses: Course[]): Sign[] => {
  const minutes = Math.max(
    MIN_HEELED_MINUTES,
    sumOf(courses, ({weight}) => weight),
  );
  return courses.flatMap(course => {
    const heelDeg = meanReading(channels.heelDeg, course);
    return heelDeg
      ? {
          kind: 'heel',
          sample: course.from,
          fromDeg: course.deg - 90 * Math.sign(heelDeg),
          strength:
            (course.weight / minutes) * ramp(Math.abs(heelDeg), ...HEEL_DEG),
        }
      : [];
  });
};

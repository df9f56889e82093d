import {
  momentOf,
  type RaceLeg,
  wasSeen,
  type WindwardTimeline,
} from '../../analysis';
import {cosDeg, MPS_PER_KN, wrap180} from '../../geo';
import {median} from '../../maths';
import {
  chordM,
  courseOver,
  secondsIn,
  type Span,
  stepsIn,
} from '../../timeline';
import {
  around,
  dipAround,
  holds,
  middleOf,
  slowestIn,
  speedBeside,
} from './pace';
import type {Incident} from './types';

/** No tack or gybe turns a boat this far one way in this time. */
const CIRCLE = {deg: 290, withinS: 50};
/** A boat that turns more slowly than this has come out of its circles. */
const CIRCLING = {deg: 25, inS: 8};
/** Adrift, the course is the receiver's noise, and can go round by itself. */
const MIN_CIRCLE_SPEED = 0.15;
const MAX_ADRIFT = 0.25;
/** A faster loop is a stray fix. */
const MAX_CIRCLE_SPEED = 2;
/** At a mark, this much of a circle is the rounding. */
const ROUNDING_DEG = 70;
const ENTRY_S = [-30, -2] as const;
const RECOVERY_S = [0, 40] as const;

export const circlesIn = (timeline: WindwardTimeline, race: Span): Span[] => {
  const {courseDeg} = timeline;
  const reach = stepsIn(timeline, CIRCLE.withinS);
  const step = stepsIn(timeline, CIRCLING.inS);
  const circles: Span[] = [];
  for (let i = race.from; i + reach <= race.to; i += step) {
    const sweptDeg = courseDeg[i + reach] - courseDeg[i];
    if (Math.abs(sweptDeg) < CIRCLE.deg) {
      continue;
    }
    const turnsOn = (from: number) =>
      (courseDeg[from + step] - courseDeg[from]) * Math.sign(sweptDeg) >=
      CIRCLING.deg;
    let [from, to] = [i, i + reach];
    while (from < to && !turnsOn(from)) {
      from++;
    }
    while (to + step <= race.to && turnsOn(to - 1)) {
      to++;
    }
    circles.push({from, to});
    i = to;
  }
  return circles;
};

/** From the positions, since a boat that circles on one spot counts as at rest, and has no course. */
const sweptUnderWayDeg = (
  timeline: WindwardTimeline,
  {from, to}: Span,
  leastKn: number,
) => {
  const leastM = leastKn * MPS_PER_KN * timeline.stepS;
  let sweptDeg = 0;
  let adrift = 0;
  let lastDeg: number | null = null;
  for (let i = from; i < to; i++) {
    const deg =
      chordM(timeline, i, i + 1) > leastM
        ? courseOver(timeline, {from: i, to: i + 1})
        : null;
    sweptDeg += deg === null || lastDeg === null ? 0 : wrap180(deg - lastDeg);
    adrift += Number(deg === null);
    lastDeg = deg;
  }
  return adrift > MAX_ADRIFT * (to - from) ? 0 : sweptDeg;
};

/** The time that the boat would have needed, at full speed, for the ground that it made in a span. */
const neededS = (
  timeline: WindwardTimeline,
  span: Span,
  legs: RaceLeg[],
  fullKn: number,
) => {
  const {from, to} = span;
  const fullMps = fullKn * MPS_PER_KN;
  const leg = legs.find(one => from < one.to)!;
  const entry = around(timeline, from, ENTRY_S, leg);
  if (leg.kind === 'reach' || to > leg.to || entry.from >= entry.to) {
    const mark = Math.min(to, leg.to);
    return (
      (chordM(timeline, from, mark) + chordM(timeline, mark, to)) / fullMps
    );
  }
  // Ground counts along the wind, since the boat may come out on the other tack.
  const offAxisDeg =
    median(timeline.anglesDeg.subarray(entry.from, entry.to + 1)) -
    (leg.kind === 'run' ? 180 : 0);
  const axisDeg = courseOver(timeline, entry) + offAxisDeg;
  const madeM =
    chordM(timeline, from, to) * cosDeg(courseOver(timeline, span) - axisDeg);
  return madeM / (fullMps * Math.max(cosDeg(offAxisDeg), 0.5));
};

export const penaltyIn = (
  timeline: WindwardTimeline,
  circle: Span,
  race: Span,
  legs: RaceLeg[],
): Incident | null => {
  const {sogKn} = timeline;
  const fullKn = speedBeside(timeline, circle, race);
  const middle = middleOf(circle);
  const isAtMark = legs.some(
    ({from}) => from > race.from && holds(circle, from),
  );
  const sweptDeg =
    Math.abs(sweptUnderWayDeg(timeline, circle, MIN_CIRCLE_SPEED * fullKn)) -
    (isAtMark ? ROUNDING_DEG : 0);
  const isGlitch = sogKn
    .subarray(circle.from, circle.to + 1)
    .some(kn => kn > MAX_CIRCLE_SPEED * fullKn);
  if (sweptDeg < CIRCLE.deg || isGlitch || !wasSeen(timeline, {middle})) {
    return null;
  }
  const room = around(timeline, circle.to, RECOVERY_S, race);
  const span = {
    from: circle.from,
    to: dipAround(timeline, circle.to, fullKn, room).to,
  };
  const lossS =
    secondsIn(timeline, span) - neededS(timeline, span, legs, fullKn);
  return {
    ...span,
    ...momentOf(timeline, middle),
    kind: 'penalty',
    turns: Math.round(sweptDeg / 360),
    usualKn: fullKn,
    minSogKn: sogKn[slowestIn(timeline, span)],
    lossS: Math.max(0, Math.round(lossS)),
  };
};

import {chordM, type Span, stepsIn} from '../../timeline';
import {type Climbing, elapsedS, gainM} from './heights';
import type {SailedLeg} from './roundings';
import {AT_START, NEAR, passOf, type Scale} from './scale';

interface Lapped {
  legs: SailedLeg[];
  scale: Scale;
}

/** Of her pace, below which a boat has eased off. */
export const EASED = 0.6;
/** A boat that has finished has cleared the line, and then eased off or turned away, within this. */
const CLEARING_S = [30, 60, 90, 120];
/** Of the course's size. A finishing line lies nearer than this to the way that the lap before took. */
const CORRIDOR = 0.25;
/** Of her pace on the run before. */
const AMBLING = 0.75;

/** Tells whether, between two samples, the boat went on in the direction of `leg` without easing off. */
const paceOn = ({t, x, y}: Climbing, leg: Span) => {
  const [east, north] = [x[leg.to] - x[leg.from], y[leg.to] - y[leg.from]];
  const pace =
    (EASED * (east * east + north * north)) / (t[leg.to] - t[leg.from]);
  return (from: number, to: number) =>
    (x[to] - x[from]) * east + (y[to] - y[from]) * north >=
    pace * (t[to] - t[from]);
};

/** The legs, with the last one ending where the boat eased off. */
export const untilEased = (
  climbing: Climbing,
  legs: SailedLeg[],
): SailedLeg[] =>
  legs.map((leg, index) => {
    if (index < legs.length - 1) {
      return leg;
    }
    const keptPace = paceOn(climbing, leg);
    let to = leg.to;
    for (let i = to - 1; i > (leg.from + leg.to) / 2; i--) {
      to = keptPace(i, to) ? to : i;
    }
    return {...leg, to};
  });

/** Whether the boat sailed on through the end of a leg; `null` if the recording ends there. */
const sailsOn = (climbing: Climbing, leg: Span): boolean | null => {
  const keptPace = paceOn(climbing, leg);
  const ends = CLEARING_S.map(s => leg.to + stepsIn(climbing, s)).filter(
    to => to < climbing.t.length,
  );
  if (ends.some((to, i) => !keptPace(ends[i - 2] ?? leg.to, to))) {
    return false;
  }
  return ends.length < CLEARING_S.length ? null : true;
};

const isRun = (climbing: Climbing, leg: Span, {sizeM}: Scale) =>
  gainM(climbing, leg) < -NEAR * sizeM;

/** Whether the last leg left a windward mark for somewhere else than the run from there had gone before. */
const leavesCourse = (climbing: Climbing, {legs, scale}: Lapped) => {
  const {x, y} = climbing;
  const [before, last] = legs.slice(-2);
  if (!before.isBeat || !last || last.isBeat) {
    return false;
  }
  const asideM = ({from, to}: Span) =>
    Math.abs(
      (x[to] - x[from]) * (y[last.to] - y[from]) -
        (y[to] - y[from]) * (x[last.to] - x[from]),
    ) / chordM(climbing, from, to);
  const runs = legs
    .slice(0, -2)
    .filter(
      leg =>
        isRun(climbing, leg, scale) &&
        chordM(climbing, leg.from, last.from) < NEAR * scale.sizeM,
    );
  return (
    runs.length > 0 &&
    runs.every(
      run =>
        asideM(run) > CORRIDOR * scale.sizeM &&
        passOf(climbing, run.to, last, scale) === null,
    )
  );
};

/** Whether the boat only ambled a little way on from a run. A reach to the finish is the faster of the two. */
const ambles = (climbing: Climbing, {legs, scale}: Lapped) => {
  const [before, last] = legs.slice(-2);
  const mpsOn = (leg: Span) =>
    chordM(climbing, leg.from, leg.to) / elapsedS(climbing, leg);
  return (
    last?.isBeat === false &&
    isRun(climbing, before, scale) &&
    chordM(climbing, last.from, last.to) < NEAR * scale.sizeM &&
    mpsOn(last) < AMBLING * mpsOn(before)
  );
};

/**
 * A race's legs without a last one that was the way home, as after a shortened course, and whether
 * the last that is left may be that too. The day's other races show where a finish is, and is not.
 */
export const withoutLegHome = (
  climbing: Climbing,
  race: Lapped,
  day: Lapped[],
): {legs: SailedLeg[]; lastLegInDoubt: boolean} => {
  const {legs, scale} = race;
  const last = legs[legs.length - 1];
  const isNear = (a: number, b: number) =>
    chordM(climbing, a, b) < AT_START * scale.sizeM;
  const goesOn = sailsOn(climbing, last);
  const isOffCourse = leavesCourse(climbing, race);
  const isAmbled = ambles(climbing, race);
  if (legs.length === 1 || !(goesOn || isOffCourse || isAmbled)) {
    return {legs, lastLegInDoubt: false};
  }
  const others = day.filter(other => other !== race);
  const endsLikeAnother = others.some(
    ({legs: theirs}) =>
      theirs.length === legs.length &&
      isNear(theirs[legs.length - 1].to, last.to) &&
      !sailsOn(climbing, theirs[legs.length - 1]),
  );
  const isShortened = others.some(
    other =>
      other.legs.length > legs.length &&
      chordM(climbing, other.scale.foot, scale.foot) < NEAR * scale.sizeM,
  );
  const isWayHome = isOffCourse
    ? !endsLikeAnother &&
      (isShortened || (goesOn ?? !isNear(scale.foot, last.to)))
    : isAmbled;
  return isWayHome
    ? {legs: untilEased(climbing, legs.slice(0, -1)), lastLegInDoubt: false}
    : {legs, lastLegInDoubt: !endsLikeAnother};
};

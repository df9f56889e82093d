import {chordM, type Span, stepsIn} from '../../timeline';
import {type Climbing, elapsedS, gainM} from './heights';
import {EASED, untilEased} from './lastLeg';
import type {SailedLeg} from './roundings';
import {AT_START, isSameMark, MIN_LEG, NEAR, type Scale} from './scale';
import {nearestTo, straightOver} from './straights';

/** The legs of one race, and what speaks for its being one. */
export interface Course {
  legs: SailedLeg[];
  /** Whether a beat came back to a mark: to the very one, or to one moved a little. */
  laps: 'same' | 'moved' | null;
  /** Whether it finished by the start. */
  returns: boolean;
}

/** Of the course's size. A run that ends this far from the start, with a beat to follow, ended at a leeward mark. */
const WIDE_OF_LINE = 0.4;
/** A reach to the finish is sailed at least at this share of the speed on the beat. */
const RACING_REACH = 0.85;
/** A boat that has finished lies still for a while, longer than for a penalty turn. */
const STOP = {withinS: 150, forS: 40, speed: 0.4};
/** No boat runs this much faster than she did on the lap before, unless she is towed. */
const TOW_SPEED = 1.8;

/** The boat's straight-line speed over each `STOP.forS` of a span. */
const speedsMps = (climbing: Climbing, {from, to}: Span) => {
  const steps = stepsIn(climbing, STOP.forS);
  const speeds: number[] = [];
  for (let i = from; i + steps <= to; i += Math.ceil(steps / 3)) {
    speeds.push(
      chordM(climbing, i, i + steps) /
        elapsedS(climbing, {from: i, to: i + steps}),
    );
  }
  return speeds;
};

/** Whether the line was at the top of a last beat: the boat stopped there, or took a tow. */
const endsAfter = (
  climbing: Climbing,
  legs: SailedLeg[],
  beat: number,
  {gun, sogMps}: Scale,
) => {
  if (legs.slice(beat + 1).some(({isBeat}) => isBeat)) {
    return false;
  }
  const [top, end] = [legs[beat].to, (legs[beat + 1] ?? legs[beat]).to];
  const soon = {
    from: top,
    to: Math.min(end, top + stepsIn(climbing, STOP.withinS)),
  };
  const fastest = (span: Span) =>
    speedsMps(climbing, span).reduce((a, b) => Math.max(a, b), 0);
  return (
    speedsMps(climbing, soon).some(mps => mps < STOP.speed * sogMps) ||
    fastest({from: top, to: end}) > TOW_SPEED * fastest({from: gun, to: top})
  );
};

/** Cuts off the way home: a race ends where the boat is back by the start, or at a mark, with no lap to follow. */
const withoutWayHome = (
  climbing: Climbing,
  legs: SailedLeg[],
  scale: Scale,
): Course => {
  const {foot, sizeM, sogMps} = scale;
  const apart = (a: number, b: number) => chordM(climbing, a, b) / sizeM;
  const fromStart = (sample: number) => apart(foot, sample);
  const upTo = (i: number, to = legs[i].to) => [
    ...legs.slice(0, i),
    {...legs[i], to},
  ];
  /** A run that ends wide of the line ends at a mark, if the boat races on towards the line. */
  const leadsOn = (leg: SailedLeg, pass: number, next?: SailedLeg) => {
    if (!next || next.isBeat || gainM(climbing, leg) > -NEAR * sizeM) {
      return false;
    }
    const to = nearestTo(climbing, foot, next);
    const {lengthM, durationS} = straightOver(climbing, {from: next.from, to});
    return (
      fromStart(pass) > AT_START &&
      fromStart(to) < fromStart(leg.to) &&
      lengthM > RACING_REACH * sogMps * durationS &&
      speedsMps(climbing, {from: next.from, to}).every(
        mps => mps > EASED * sogMps,
      )
    );
  };

  let course: Course = {legs, laps: null, returns: false};
  let laps: Course['laps'] = null;
  let isBack = false;
  const first = legs.findIndex(({from}) => from >= foot);
  for (let i = first + 1; i < legs.length; i++) {
    const leg = legs[i];
    const marks = leg.isBeat ? legs.slice(0, i - 1).map(({to}) => to) : [];
    if (fromStart(leg.to) > NEAR && marks.some(m => apart(m, leg.to) < NEAR)) {
      const isSame = marks.some(m => isSameMark(climbing, m, leg.to, scale));
      laps = isSame ? 'same' : (laps ?? 'moved');
      const isOver = endsAfter(climbing, legs, i, scale);
      const wasAtLine =
        course.returns && fromStart(course.legs.at(-1)!.to) < WIDE_OF_LINE;
      if (isSame || !wasAtLine || (isOver && i < legs.length - 1)) {
        course = {legs: upTo(i), laps, returns: false};
      }
      if (isOver) {
        break;
      }
      isBack = false;
      continue;
    }
    const pass = nearestTo(climbing, foot, leg);
    const comesBack =
      fromStart(leg.from) > (isBack ? NEAR : AT_START) &&
      fromStart(pass) < NEAR &&
      apart(leg.from, pass) > MIN_LEG &&
      !leadsOn(leg, pass, legs[i + 1]);
    if (comesBack && !(isBack && laps)) {
      course = {legs: upTo(i, pass), laps, returns: true};
      isBack = true;
    } else if (!isBack && laps && fromStart(leg.to) < fromStart(leg.from)) {
      course = {legs: upTo(i), laps, returns: false};
    }
    if (leg.isBeat && (isBack || laps)) {
      break;
    }
  }
  return course;
};

/** The legs as far as the finish. */
export const finished = (
  climbing: Climbing,
  sailed: SailedLeg[],
  scale: Scale,
): Course => {
  const course = withoutWayHome(climbing, sailed, scale);
  return {...course, legs: untilEased(climbing, course.legs)};
};

import {chordM, type Span, stepsIn} from '../../timeline';
import type {SailedLeg} from './course';
import {type Climbing, gainM} from './heights';
import {AT_START, isSameMark, MIN_LEG, type Scale} from './scale';
import {nearestTo, straightOver} from './straights';

/** The legs of one race, and what speaks for its being one. */
export interface Course {
  legs: SailedLeg[];
  /** Whether a beat came back to a mark: to the very one, or to one moved a little. */
  laps: 'same' | 'moved' | null;
  /** Whether it finished by the start. */
  returns: boolean;
}

// Shares of the course's size.
/** A finishing line may lie this far from the start, and a mark be moved this far. */
const NEAR = 0.5;
/** A reach to the finish is sailed at least at this share of the speed on the beat. */
const RACING_REACH = 0.85;
const AFTER_MARK_S = 120;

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
      lengthM > RACING_REACH * sogMps * durationS
    );
  };
  const wayAfter = (mark: number) =>
    apart(
      mark,
      Math.min(
        mark + stepsIn(climbing, AFTER_MARK_S),
        legs[legs.length - 1].to,
      ),
    );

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
      if (isSame || !course.returns) {
        course = {legs: upTo(i), laps, returns: false};
      }
      isBack = false;
      const isLast = !legs.slice(i + 1).some(({isBeat}) => isBeat);
      if (isSame && isLast && wayAfter(leg.to) < wayAfter(legs[first].to) / 2) {
        break;
      }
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

/** Of her pace along the last leg, below which a boat has eased off. */
const EASED = 0.5;

const easedOffIn = ({t, x, y}: Climbing, {from, to}: Span) => {
  const [east, north] = [x[to] - x[from], y[to] - y[from]];
  const pace = (EASED * (east * east + north * north)) / (t[to] - t[from]);
  let finish = to;
  for (let i = to; i > (from + to) / 2; i--) {
    const short = (x[finish] - x[i]) * east + (y[finish] - y[i]) * north;
    if (short < pace * (t[finish] - t[i])) {
      finish = i;
    }
  }
  return finish;
};

/** The legs as far as the finish. */
export const finished = (
  climbing: Climbing,
  sailed: SailedLeg[],
  scale: Scale,
): Course => {
  const {legs, ...course} = withoutWayHome(climbing, sailed, scale);
  return {
    ...course,
    legs: legs.map((leg, i) =>
      i < legs.length - 1 ? leg : {...leg, to: easedOffIn(climbing, leg)},
    ),
  };
};

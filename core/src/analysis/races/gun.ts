import {MPS_PER_KN, wrap180} from '../../geo';
import {SECOND_MS} from '../../time';
import {meanOver, type Span, stepsIn} from '../../timeline';
import type {Beat} from './beats';
import {
  type Climbing,
  DOWNWIND_DEG,
  elapsedS,
  gainM,
  risesOver,
} from './heights';
import {MIN_LEG} from './scale';
import {straightOver} from './straights';

/** A timed run at the line looks like the beat's beginning, for up to this long. */
const OPENING_S = 240;
/** Off the line a boat keeps up this share of her VMG, even in bad air. */
const PACE = 0.62;
/** A tack loses less than this; holding back for the gun loses more. */
const PAUSE_S = 20;
/** After this much at full pace she has started, and a pause is a penalty turn. */
const RACING = {forS: 60, pace: 0.9};

/** Where the boat last set off to windward after holding back. */
const upwindGun = (climbing: Climbing, beat: Beat): number => {
  const steps = Math.min(
    stepsIn(climbing, OPENING_S),
    Math.ceil((beat.to - beat.from) / 3),
  );
  const settled = {from: beat.from + steps, to: beat.from + 2 * steps};
  const vmgOver = (span: Span) =>
    gainM(climbing, span) / elapsedS(climbing, span);
  const vmgMps = Math.min(beat.vmgMps, vmgOver(settled));
  const paceMps = PACE * vmgMps;
  const opening = {from: beat.from, to: settled.to};
  const rises = risesOver(climbing, opening, paceMps, paceMps * PAUSE_S).filter(
    ({from}) => from <= settled.from,
  );
  const racing = rises.find(
    rise =>
      elapsedS(climbing, rise) >= RACING.forS &&
      vmgOver(rise) >= RACING.pace * vmgMps,
  );
  return (racing ?? rises.at(-1) ?? beat).from;
};

/** A first run is at least this share of the beat's height, and the reach before it is short. */
const FIRST_RUN = 0.6;
const FIRST_REACH_S = 150;
const CLOSE_REACH_DEG = 55;
/** The boats cross the line at this share of the speed that they have at the mark. */
const LINE_SPEED = 0.72;
const AT_MARK_S = 16;
const ON_COURSE_DEG = 70;

/** A boat that is slow round a leeward mark is beating within this. */
const ROUNDING_S = 60;

/** The top of the run that led straight to this beat, if one did. */
const markBefore = (climbing: Climbing, beat: Beat, earliest: number) => {
  const {t, heightM} = climbing;
  const first = Math.max(earliest, 2 * beat.from - beat.to);
  const rounding = beat.from - stepsIn(climbing, ROUNDING_S);
  const pace = beat.vmgMps / 2 / SECOND_MS;
  let [mark, foot] = [beat.from, beat.from];
  for (let i = beat.from; i >= first; i--) {
    if (i >= rounding && heightM[i] < heightM[foot]) {
      mark = foot = i;
    } else if (heightM[i] - heightM[mark] > pace * (t[mark] - t[i])) {
      mark = i;
    }
  }
  const dropM = heightM[mark] - heightM[foot];
  const lastQuarterM =
    heightM[Math.floor((mark + 3 * foot) / 4)] - heightM[foot];
  return dropM >= FIRST_RUN * beat.heightM && lastQuarterM > dropM / 10
    ? mark
    : null;
};

/** Where the boat got up to speed on a short reach, which a run and then this beat followed. */
const reachingGun = (
  climbing: Climbing,
  beat: Beat,
  mark: number,
  earliest: number,
) => {
  const {sogKn, courseDeg} = climbing;
  const atMark = {
    from: Math.max(earliest, mark - stepsIn(climbing, AT_MARK_S)),
    to: mark,
  };
  const [fullKn, fullDeg] = [sogKn, courseDeg].map(of => meanOver(of, atMark));
  let gun = mark;
  while (
    gun > earliest &&
    sogKn[gun] > LINE_SPEED * fullKn &&
    Math.abs(wrap180(courseDeg[gun] - fullDeg)) < ON_COURSE_DEG
  ) {
    gun--;
  }
  const {lengthM, durationS, offWindDeg} = straightOver(climbing, {
    from: gun,
    to: mark,
  });
  return fullKn * MPS_PER_KN > beat.sogMps &&
    offWindDeg > CLOSE_REACH_DEG &&
    offWindDeg < DOWNWIND_DEG &&
    lengthM > MIN_LEG * beat.heightM &&
    durationS < FIRST_REACH_S
    ? gun
    : null;
};

/** When the gun went, if this was a race's first beat; `null` if it only followed a run. */
export const gunBefore = (
  climbing: Climbing,
  beat: Beat,
  earliest: number,
): number | null => {
  const mark = markBefore(climbing, beat, earliest);
  return mark === null
    ? upwindGun(climbing, beat)
    : reachingGun(climbing, beat, mark, earliest);
};

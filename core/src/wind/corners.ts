import {wrap180} from '../geo';
import {clamp, ramp} from '../maths';
import {
  bisectorDeg,
  courseOver,
  isZigzag,
  meanOver,
  secondsIn,
  type Settled,
  stepsIn,
  type Timeline,
  type Turn,
} from '../timeline';
import {earnestness, type Pace, type PaceAt} from './courses';

/** A turn, with what its shape and its speed say. Each figure runs from 0 to 1. */
export interface Corner extends Turn {
  pace: Pace;
  /** The course halfway round. */
  middleDeg: number;
  /** Whether the boat was sailing in earnest on both sides. */
  earnest: number;
  /** Whether it cost as much speed as luffing through the wind does. */
  cost: number;
  /** Whether it began at once and went past the new course. Down to -1 for one that was eased in and out. */
  crisp: number;
  shape: Shape;
  lost: SpeedChange;
  gained: SpeedChange;
}

/** How far a corner's angle, and the sailing on either side, make it look like each kind. */
interface Shape {
  tack: number;
  /** A tack too wide for most gybes. */
  wideTack: number;
  gybe: number;
  /** The greater of tack and gybe: how likely it is that the wind blew along its middle. */
  either: number;
  uTurn: number;
}

/** A share of the boat's speed, and the mean course on which it went or came. */
interface SpeedChange {
  share: number;
  deg: number;
}

type Range = readonly [number, number];

// Each pair runs from where a sign says nothing to where it speaks in full.
const STEERAGE_KN: Range = [1, 2.5];
const ROOM_S: Range = [5, 60];
const EVEN_SPEED: Range = [0.55, 0.78];
/** The share of its speed that the boat lacked coming out of the turn, and lost going into it. */
const SAG: Range = [0, 0.22];
const DIP: Range = [0.06, 0.32];
export const NARROW_TACK_DEG: Range = [50, 75];
const WIDE_TACK_DEG: Range = [140, 105];
const WIDE_GYBE_DEG: Range = [95, 60];
export const WIDE_DEG: Range = [72, 79];
const U_TURN_DEG: Range = [130, 160];
const GOOD_TACK_COST: Range = [0.1, 0.35];
/** With no cost to go by, a narrow zigzag is as likely a run. */
const PLAIN_TACK_DEG: Range = [65, 82];

/** Seconds from mid-turn. */
const WINDOWS_S = {
  entry: {from: -24, to: -6},
  slowest: {from: 0, to: 6},
  exit: {from: 0, to: 12},
  approach: {from: -20, to: -8},
  building: {from: 8, to: 20},
};
/** A course this far from the settled one, just before or after a turn, is plainly meant. */
const OFF_COURSE_DEG = 12;
/** With sparser fixes the whole dip can fall between two of them. */
const MAX_FIX_GAP_S = 15;
/** Between turns this close, the boat never regains the speed that it could be seen to lose. */
const DRILL_S = 36;
/** More than a gust or the GPS makes. */
const CLEAR_COST = 0.4;
/** Boats tack more than they gybe, so a zigzag with nothing against it is a beat. */
export const USUAL_COST = 0.6;
/** Speed is compared over this long, and a bigger change in that time is the receiver's. */
const SPEED_STEP = {s: 6, maxShare: 0.3};
/** More than this is a circle, which passes through every direction. */
const MAX_TURN_DEG = 270;

const windowOf = (
  {stepS}: Timeline,
  {middle, room}: Turn,
  name: keyof typeof WINDOWS_S,
) => {
  const from = Math.max(
    room.from,
    middle + Math.round(WINDOWS_S[name].from / stepS),
  );
  const to = Math.min(room.to, middle + Math.round(WINDOWS_S[name].to / stepS));
  return from <= to ? {from, to} : {from: room.from, to: middle};
};

const isSeen = (timeline: Timeline, {middle, room}: Turn) =>
  timeline.fixGapS[middle] <= MAX_FIX_GAP_S &&
  secondsIn(timeline, room) >= DRILL_S;

const crispnessOf = (timeline: Timeline, turn: Turn): number => {
  const furtherRound = (name: keyof typeof WINDOWS_S, {courseDeg}: Settled) =>
    clamp(
      wrap180(
        courseOver(timeline, windowOf(timeline, turn, name)) - courseDeg,
      ) / OFF_COURSE_DEG,
      -1,
      1,
    ) * Math.sign(turn.angleDeg);
  return (
    (furtherRound('building', turn.after) -
      furtherRound('approach', turn.before)) /
    2
  );
};

/** `null` where it can't be seen. */
const costOf = (timeline: Timeline, turn: Turn): number | null => {
  if (!isSeen(timeline, turn)) {
    return null;
  }
  const kn = (window: keyof typeof WINDOWS_S) =>
    meanOver(timeline.sogKn, windowOf(timeline, turn, window));
  const sag = 1 - kn('exit') / Math.min(turn.before.sogKn, turn.after.sogKn);
  const dip = 1 - kn('slowest') / kn('entry');
  return (ramp(sag, ...SAG) + ramp(dip, ...DIP)) / 2 || 0;
};

const speedChangesIn = (timeline: Timeline, {from, to, room}: Turn) => {
  const {sogKn, courseDeg} = timeline;
  const step = stepsIn(timeline, SPEED_STEP.s);
  const lost = {share: 0, deg: 0};
  const gained = {share: 0, deg: 0};
  const last = Math.min(room.to - 1, to + 2) - step;
  for (let i = Math.max(room.from + 1, from - 2); i <= last; i += step) {
    const log = Math.log(sogKn[i + step] / sogKn[i]);
    const share =
      Math.min(Math.abs(log), SPEED_STEP.maxShare) *
      ramp(sogKn[i], ...STEERAGE_KN);
    if (share > 0) {
      const change = log < 0 ? lost : gained;
      const deg = (courseDeg[i + 1] + courseDeg[i + step - 1]) / 2;
      change.share += share;
      change.deg += (share / change.share) * (deg - change.deg);
    }
  }
  return {lost, gained};
};

/** `settled` is whether it held both courses at a like speed, as in a tack on a beat or a gybe on a run. */
const shapeOf = (angleDeg: number, settled: number): Shape => {
  const tack =
    settled *
    ramp(angleDeg, ...NARROW_TACK_DEG) *
    ramp(angleDeg, ...WIDE_TACK_DEG);
  const gybe = settled * ramp(angleDeg, ...WIDE_GYBE_DEG);
  return {
    tack,
    wideTack: tack * ramp(angleDeg, ...WIDE_DEG),
    gybe,
    either: Math.max(tack, gybe),
    uTurn: settled * ramp(angleDeg, ...U_TURN_DEG),
  };
};

export const findCorners = (
  timeline: Timeline,
  allTurns: Turn[],
  paceAt: PaceAt,
): Corner[] => {
  const turns = allTurns.filter(
    ({angleDeg}) => Math.abs(angleDeg) <= MAX_TURN_DEG,
  );
  const costs = turns.map(turn => costOf(timeline, turn));
  // With no dip anywhere, the receiver may have smoothed them all away.
  const showsCosts = costs.some(cost => cost !== null && cost > CLEAR_COST);

  return turns.map((turn, i) => {
    const {before, after, middle, room, angleDeg} = turn;
    const slowerKn = Math.min(before.sogKn, after.sogKn);
    const evenness = slowerKn / (Math.max(before.sogKn, after.sogKn) || 1);
    const roomS =
      Math.min(middle - room.from, room.to - middle) * timeline.stepS;
    const pace = paceAt(middle);
    const earnest =
      ramp(slowerKn, ...STEERAGE_KN) * earnestness(slowerKn, pace);
    const isPlain = (!showsCosts || costs[i] === null) && isZigzag(turns, i);
    const settled =
      earnest * ramp(roomS, ...ROOM_S) * ramp(evenness, ...EVEN_SPEED);
    const {lost, gained} = speedChangesIn(timeline, turn);
    return {
      ...turn,
      pace,
      middleDeg: bisectorDeg(turn),
      earnest,
      shape: shapeOf(Math.abs(angleDeg), settled),
      lost,
      gained,
      cost: isPlain
        ? USUAL_COST * ramp(Math.abs(angleDeg), ...PLAIN_TACK_DEG)
        : (costs[i] ?? 0),
      crisp: isSeen(timeline, turn) ? crispnessOf(timeline, turn) : 0,
    };
  });
};

/** A wide tack that also cost at least what a good one does. */
export const costlyTack = ({shape, cost}: Corner): number =>
  shape.wideTack * ramp(cost, ...GOOD_TACK_COST);

import {wrap180} from '../geo';
import {clamp, ramp, sumOf} from '../maths';
import {
  courseOver,
  isZigzag,
  meanOver,
  overlapOf,
  secondsIn,
  type Settled,
  stepsIn,
  type Timeline,
  type Turn,
} from '../timeline';
import {earnestness, type Pace, type PaceAt} from './courses';
import type {WindCurve} from './curve';
import {turnsFacing} from './pointing';

/** A turn, with what its shape and its speed say. Each figure runs from 0 to 1. */
export interface Corner extends Turn {
  pace: Pace;
  /** Whether the boat was sailing in earnest on both sides. */
  earnest: number;
  /** Whether it also held both courses at a like speed, as in a tack on a beat or a gybe on a run. */
  settled: number;
  /** Whether it cost as much speed as luffing through the wind does. */
  cost: number;
  /** Whether it began at once and went past the new course. Down to -1 for one that was eased in and out. */
  crisp: number;
  lost: SpeedChange;
  gained: SpeedChange;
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
  entry: [-24, -6],
  slowest: [0, 6],
  exit: [0, 12],
  approach: [-20, -8],
  building: [8, 20],
} as const;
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
  const [from, to] = WINDOWS_S[name].map(s => middle + Math.round(s / stepS));
  const near = overlapOf({from, to}, room);
  return near.from <= near.to ? near : {from: room.from, to: middle};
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
    return {
      ...turn,
      ...speedChangesIn(timeline, turn),
      pace,
      earnest,
      settled: earnest * ramp(roomS, ...ROOM_S) * ramp(evenness, ...EVEN_SPEED),
      cost: isPlain
        ? USUAL_COST * ramp(Math.abs(angleDeg), ...PLAIN_TACK_DEG)
        : (costs[i] ?? 0),
      crisp: isSeen(timeline, turn) ? crispnessOf(timeline, turn) : 0,
    };
  });
};

export const tackShape = ({angleDeg, settled}: Corner): number =>
  settled *
  ramp(Math.abs(angleDeg), ...NARROW_TACK_DEG) *
  ramp(Math.abs(angleDeg), ...WIDE_TACK_DEG);

/** Too wide for most gybes. */
export const wideShape = (corner: Corner): number =>
  tackShape(corner) * ramp(Math.abs(corner.angleDeg), ...WIDE_DEG);

/** Whether it also cost at least what a good tack does. */
export const costlyTack = (corner: Corner): number =>
  wideShape(corner) * ramp(corner.cost, ...GOOD_TACK_COST);

export const gybeShape = ({angleDeg, settled}: Corner): number =>
  settled * ramp(Math.abs(angleDeg), ...WIDE_GYBE_DEG);

export const uTurnShape = ({angleDeg, settled}: Corner): number =>
  settled * ramp(Math.abs(angleDeg), ...U_TURN_DEG);

/** How likely it is that the wind blew along the middle of this turn. */
export const likenessOf = (corner: Corner): number =>
  Math.max(tackShape(corner), gybeShape(corner));

/** The lesser weight of the corners that face along a line, one way and the other. */
export const bothWays = (
  timeline: Timeline,
  corners: Corner[],
  degAt: WindCurve,
  weightOf: (corner: Corner) => number,
): number =>
  Math.min(
    ...[0, 180].map(offDeg =>
      sumOf(
        turnsFacing(timeline, corners, t => degAt(t) + offDeg),
        weightOf,
      ),
    ),
  );

import {ramp} from '../maths';
import {
  isZigzag,
  meanOver,
  overlapOf,
  secondsIn,
  type Timeline,
  type Turn,
} from '../timeline';
import {earnestness, type PaceAt} from './courses';

/** A turn, with what its shape and its speed say. Each figure runs from 0 to 1. */
export interface Corner extends Turn {
  /** Whether the boat was sailing in earnest on both sides. */
  earnest: number;
  /** Whether it also held both courses at a like speed, as in a tack on a beat or a gybe on a run. */
  settled: number;
  /** Whether it cost as much speed as luffing through the wind does. */
  cost: number;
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
const U_TURN_DEG: Range = [130, 160];
/** With no cost to go by, a narrow zigzag is as likely a run. */
const PLAIN_TACK_DEG: Range = [65, 82];

/** Seconds from mid-turn. */
const WINDOWS_S = {entry: [-24, -6], slowest: [0, 6], exit: [0, 12]} as const;
/** With sparser fixes the whole dip can fall between two of them. */
const MAX_FIX_GAP_S = 15;
/** Between turns this close, the boat never regains the speed that it could be seen to lose. */
const DRILL_S = 36;
/** More than a gust or the GPS makes. */
const CLEAR_COST = 0.4;
/** Boats tack more than they gybe, so a zigzag with nothing against it is a beat. */
export const USUAL_COST = 0.6;
/** More than this is a circle, which passes through every direction. */
const MAX_TURN_DEG = 270;

const speedIn = (
  timeline: Timeline,
  {middle, room}: Turn,
  [fromS, toS]: Range,
) => {
  const at = (seconds: number) => middle + Math.round(seconds / timeline.stepS);
  const near = overlapOf({from: at(fromS), to: at(toS)}, room);
  return meanOver(
    timeline.sogKn,
    near.from <= near.to ? near : {from: room.from, to: middle},
  );
};

/** `null` where it can't be seen. */
const costOf = (timeline: Timeline, turn: Turn): number | null => {
  if (
    timeline.fixGapS[turn.middle] > MAX_FIX_GAP_S ||
    secondsIn(timeline, turn.room) < DRILL_S
  ) {
    return null;
  }
  const kn = (window: keyof typeof WINDOWS_S) =>
    speedIn(timeline, turn, WINDOWS_S[window]);
  const sag = 1 - kn('exit') / Math.min(turn.before.sogKn, turn.after.sogKn);
  const dip = 1 - kn('slowest') / kn('entry');
  return (ramp(sag, ...SAG) + ramp(dip, ...DIP)) / 2 || 0;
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
    const earnest =
      ramp(slowerKn, ...STEERAGE_KN) * earnestness(slowerKn, paceAt(middle));
    const isPlain = (!showsCosts || costs[i] === null) && isZigzag(turns, i);
    return {
      ...turn,
      earnest,
      settled: earnest * ramp(roomS, ...ROOM_S) * ramp(evenness, ...EVEN_SPEED),
      cost: isPlain
        ? USUAL_COST * ramp(Math.abs(angleDeg), ...PLAIN_TACK_DEG)
        : (costs[i] ?? 0),
    };
  });
};

export const tackShape = ({angleDeg, settled}: Corner): number =>
  settled *
  ramp(Math.abs(angleDeg), ...NARROW_TACK_DEG) *
  ramp(Math.abs(angleDeg), ...WIDE_TACK_DEG);

export const gybeShape = ({angleDeg, settled}: Corner): number =>
  settled * ramp(Math.abs(angleDeg), ...WIDE_GYBE_DEG);

export const uTurnShape = ({angleDeg, settled}: Corner): number =>
  settled * ramp(Math.abs(angleDeg), ...U_TURN_DEG);

/** How likely it is that the wind blew along the middle of this turn. */
export const likenessOf = (corner: Corner): number =>
  Math.max(tackShape(corner), gybeShape(corner));

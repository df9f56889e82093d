import {chordM, type Span} from '../../timeline';
import {type Climbing, DOWNWIND_DEG, elapsedS} from './heights';
import {AT_START, isSameMark, MIN_LEG, passOf, type Scale} from './scale';
import {
  furthestFromEven,
  type Straight,
  straightOver,
  straightsIn,
  turnDeg,
} from './straights';

interface Part extends Straight {
  kind: 'pause' | 'downwind' | 'reach';
}

// Shares of the course's size.
const TOLERANCE = 0.035;
/** No boat goes this far on one course while she waits. */
const LONG_LEG = 0.4;
// Shares of the speed on the first beat, below which a boat has stopped racing.
const SLOW_REACH = 0.6;
const SLOW_RUN = 0.3;
/** A penalty turn or a broach takes less, and casts no doubt on the leg after it. */
const MISHAP_S = 60;
/** A foiler's turn round a mark is as long as a dinghy's leg, but takes less than this. */
const MIN_LEG_S = 30;
const SAME_COURSE_DEG = 30;
const DOUBLING_BACK_DEG = 140;
/** A reach strays from its line by less than this share of its length. */
const MAX_BEND = 0.12;

/** The way downwind has gybes in it, and a reach keeps its course. */
const goesOn = (part: Part, next: Part) =>
  part.kind === next.kind &&
  (part.kind !== 'reach' || turnDeg(part, next) < SAME_COURSE_DEG);

const joined = (climbing: Climbing, {from, kind}: Part, {to}: Span): Part => ({
  ...straightOver(climbing, {from, to}),
  kind,
});

const kindOf = (straight: Straight, {sogMps}: Scale): Part['kind'] => {
  const share = straight.lengthM / straight.durationS / sogMps;
  if (straight.offWindDeg >= DOWNWIND_DEG) {
    return share < SLOW_RUN ? 'pause' : 'downwind';
  }
  return share < SLOW_REACH ? 'pause' : 'reach';
};

function* partsIn(climbing: Climbing, span: Span, scale: Scale) {
  let part: Part | undefined;
  for (const straight of straightsIn(climbing, span, TOLERANCE * scale.sizeM)) {
    const next = {...straight, kind: kindOf(straight, scale)};
    if (
      part?.kind === 'reach' &&
      next.kind === 'downwind' &&
      next.offWindDeg < climbing.runFromDeg &&
      turnDeg(part, next) < SAME_COURSE_DEG
    ) {
      next.kind = 'reach';
    }
    if (part && !goesOn(part, next)) {
      yield part;
    }
    part = part && goesOn(part, next) ? joined(climbing, part, next) : next;
  }
  if (part) {
    yield part;
  }
}

/**
 * The way downwind is one run, unless it turns at a mark of an earlier lap, as before a trapezoid's
 * finish, or is two broad reaches, as on a triangle.
 */
const legsOf = (
  climbing: Climbing,
  part: Part,
  scale: Scale,
  marks: number[],
): Straight[] => {
  const halvesAt = (sample: number) => [
    straightOver(climbing, {from: part.from, to: sample}),
    straightOver(climbing, {from: sample, to: part.to}),
  ];
  const areLegs = ([a, b]: Straight[]) =>
    Math.min(a.lengthM, b.lengthM) >= MIN_LEG * scale.sizeM &&
    turnDeg(a, b) >= SAME_COURSE_DEG;
  const isReach = (half: Straight) =>
    half.offWindDeg < climbing.runFromDeg &&
    furthestFromEven(climbing, half).offM < MAX_BEND * half.lengthM;
  if (part.kind !== 'downwind') {
    return [part];
  }
  const reaches = halvesAt(furthestFromEven(climbing, part).sample);
  if (areLegs(reaches) && reaches.every(isReach)) {
    return reaches;
  }
  return (
    marks
      .flatMap(mark => {
        const pass = passOf(climbing, mark, part, scale);
        return pass === null ? [] : [halvesAt(pass)];
      })
      .find(areLegs) ?? [part]
  );
};

/** Where each leg ends. A reach that sags below the line has no mark in it. */
const endsOf = (legs: Straight[]): number[] =>
  legs
    .filter(
      (leg, i) =>
        i === legs.length - 1 || turnDeg(leg, legs[i + 1]) >= SAME_COURSE_DEG,
    )
    .map(({to}) => to);

/** The ends of the legs on the way to the next beat, and whether the boat stopped racing before it. */
export const offWindLegs = (
  climbing: Climbing,
  span: Span,
  scale: Scale,
  marks: number[],
) => {
  const parts: Part[] = [];
  const endsOfFirst = (count: number) =>
    endsOf(
      parts
        .slice(0, count)
        .flatMap(part => legsOf(climbing, part, scale, marks)),
    );
  let raced = 0;
  let idleS = 0;
  /** Where a run ended at the foot of the course. One leg may follow, to a finish; more is milling about. */
  let back: number | null = null;
  const isAtFoot = (sample: number) =>
    [scale.foot, ...marks].some(mark =>
      isSameMark(climbing, mark, sample, scale),
    );
  for (const part of partsIn(climbing, span, scale)) {
    const last = parts.at(-1);
    const isLong = part.lengthM >= LONG_LEG * scale.sizeM;
    const isDownwind = part.kind === 'downwind';
    const millsAbout =
      last !== undefined &&
      !(isLong && isDownwind) &&
      (chordM(climbing, scale.foot, last.to) < AT_START * scale.sizeM ||
        turnDeg(last, part) > DOUBLING_BACK_DEG);
    const carriesOn =
      last !== undefined && goesOn(last, part) && (isLong || idleS < MISHAP_S);
    const isLeg =
      part.kind !== 'pause' &&
      !millsAbout &&
      part.lengthM >= MIN_LEG * scale.sizeM &&
      (part.durationS >= MIN_LEG_S || span.from === scale.gun);

    if (carriesOn || (isLeg && last && goesOn(last, part))) {
      parts[parts.length - 1] = joined(climbing, last, part);
    } else if (isLeg) {
      parts.push(part);
    } else if (!isDownwind || millsAbout) {
      idleS += part.durationS;
    }
    const lingers =
      back !== null &&
      back < part.from &&
      !carriesOn &&
      elapsedS(climbing, {from: back, to: part.to}) >= scale.waitS;
    if (lingers || idleS >= scale.waitS) {
      return {ends: endsOfFirst(raced), stops: true};
    }
    if (isLeg && isLong) {
      idleS = 0;
    }
    if (idleS < MISHAP_S || (isLeg && isDownwind)) {
      raced = parts.length;
    }
    if (
      isDownwind &&
      (carriesOn || isLeg) &&
      (back === null || back === last?.to)
    ) {
      back = isAtFoot(part.to) ? part.to : null;
    }
  }
  return {ends: endsOfFirst(parts.length), stops: false};
};

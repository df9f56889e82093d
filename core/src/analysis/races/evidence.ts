import {MPS_PER_KN} from '../../geo';
import {sumOf} from '../../maths';
import {chordM, meanOver, type Span, stepsIn} from '../../timeline';
import {type Beat, beatOver, MIN_WAIT_S} from './beats';
import type {Course} from './finish';
import {type Climbing, elapsedS} from './heights';
import {isSameMark, type Scale} from './scale';

/** A dinghy hovers for the last minute or two; a keelboat reaches away and back. */
const WAITS_S = [90, 150, 240, 360, 480];
// Shares of her speed on the beat: in a straight line over the wait, and through the water.
const WAITING_WAY = 0.5;
const WAITING_SPEED = 0.8;

/** Whether the boat sailed slowly or got nowhere before the gun. A track that has only just begun can't deny it. */
export const waitedFor = (climbing: Climbing, {gun, sogMps}: Scale): boolean =>
  gun < stepsIn(climbing, MIN_WAIT_S) ||
  meanOver(climbing.sogKn, {
    from: gun - stepsIn(climbing, WAITS_S[0]),
    to: gun,
  }) *
    MPS_PER_KN <
    WAITING_SPEED * sogMps ||
  WAITS_S.some(seconds => {
    const from = Math.max(0, gun - stepsIn(climbing, seconds));
    const wayM = sogMps * elapsedS(climbing, {from, to: gun});
    return chordM(climbing, from, gun) < WAITING_WAY * wayM;
  });

const SEQUENCE = {seconds: 480, strideS: 10};
/** Nearer to the wind or to dead downwind, or at a crawl, the course can't tell the side. */
const SURE_SIDE = {deg: 25, kn: 1};
/** Hoisting the sails and getting under way can take three. */
const MIN_TACKS_AND_GYBES = 4;

/** Whether the boat went to and fro before the gun, as only a start makes her. */
const wentToAndFro = (climbing: Climbing, gun: number) => {
  const {anglesDeg, sogKn} = climbing;
  const first = Math.max(0, gun - stepsIn(climbing, SEQUENCE.seconds));
  const stride = stepsIn(climbing, SEQUENCE.strideS);
  const sides: number[] = [];
  for (let i = gun; i >= first; i -= stride) {
    const deg = Math.abs(anglesDeg[i]);
    if (Math.min(deg, 180 - deg) > SURE_SIDE.deg && sogKn[i] > SURE_SIDE.kn) {
      sides.push(Math.sign(anglesDeg[i]));
    }
  }
  return (
    sides.filter((side, i) => side === -sides[i - 1]).length >=
    MIN_TACKS_AND_GYBES
  );
};

const SAME_BERTH_M = 75;
const OFF_BERTH_M = 300;

/** Whether the gun would have gone just off the place where the day began and ended. */
const isOffBerth = (climbing: Climbing, gun: number) => {
  const {sogKn} = climbing;
  const last = sogKn.length - 1;
  return (
    (sogKn[0] === 0 || sogKn[last] === 0) &&
    chordM(climbing, 0, last) < SAME_BERTH_M &&
    chordM(climbing, 0, gun) < OFF_BERTH_M
  );
};

const MIN_FIRST_BEAT_M = 200;
// A board or a wing at play points no higher than 62°, gains its height on one side, or mostly reaches.
const MIN_POINTING = 0.47;
const MIN_SIDE_SHARE = 0.05;
const MIN_BEATING_SHARE = 0.3;
const SIDE_STRIDE = 8;

const beatsInEarnest = (climbing: Climbing, {legs}: Course, beats: Beat[]) => {
  const beating = sumOf(beats, ({from, to}) => to - from);
  let onPort = 0;
  for (const {from, to} of beats) {
    for (let i = from; i < to; i += SIDE_STRIDE) {
      onPort += climbing.anglesDeg[i] < 0 ? SIDE_STRIDE : 0;
    }
  }
  const [{heightM, vmgMps, sogMps}] = beats;
  return (
    heightM >= MIN_FIRST_BEAT_M &&
    vmgMps >= MIN_POINTING * sogMps &&
    Math.min(onPort, beating - onPort) >= MIN_SIDE_SHARE * beating &&
    beating >= MIN_BEATING_SHARE * sumOf(legs, ({from, to}) => to - from)
  );
};

const APPROACH = {mostS: 480, height: 0.7, speed: 0.72};

/** A short beat that is far lower or slower than those after it was the way to the line. */
const isApproach = (
  climbing: Climbing,
  [first, ...later]: Beat[],
  scale: Scale,
) =>
  first.durationS < APPROACH.mostS &&
  (later.some(
    ({heightM, to}) =>
      first.heightM < APPROACH.height * heightM &&
      !isSameMark(climbing, first.to, to, scale),
  ) ||
    first.sogMps < APPROACH.speed * later[0]?.sogMps);

/** A committee seldom changes a beat by more than this from one race to the next. */
const SAME_SIZE = 1.5;

const isSameCourse = (climbing: Climbing, scale: Scale, last?: Scale) =>
  last !== undefined &&
  SAME_SIZE * scale.sizeM > last.sizeM &&
  chordM(climbing, last.gun, scale.gun) < last.sizeM / 2;

const MIN_LONE_BEAT_S = 300;

/** Laps of the same marks make a race. With less than that, the start and the finish must speak for it. */
export const isRace = (
  climbing: Climbing,
  course: Course,
  scale: Scale,
  last?: Scale,
): boolean => {
  const {legs, laps, returns} = course;
  const beats = legs
    .filter(leg => leg.isBeat)
    .map(leg => beatOver(climbing, leg));
  if (
    beats.length === 0 ||
    isApproach(climbing, beats, scale) ||
    !beatsInEarnest(climbing, course, beats)
  ) {
    return false;
  }
  const gun = legs[0].from;
  if (isOffBerth(climbing, gun)) {
    return laps === 'same' && wentToAndFro(climbing, gun);
  }
  return (
    laps === 'same' ||
    (legs[0].isBeat &&
      beats[0].durationS >= MIN_LONE_BEAT_S &&
      (laps === 'moved' ||
        (returns &&
          (isSameCourse(climbing, scale, last) ||
            wentToAndFro(climbing, gun)))))
  );
};

/** The race that a practice beat or a recalled start was for follows within this, and its beat is this much higher. */
const REHEARSAL = {withinS: 3600, height: 1.5};

type Raced = Span & {scale: Scale; laps: Course['laps']};

export const isRehearsal = (climbing: Climbing, race: Raced, next?: Raced) =>
  next !== undefined &&
  race.laps !== 'same' &&
  elapsedS(climbing, {from: race.to, to: next.from}) < REHEARSAL.withinS &&
  next.scale.sizeM > REHEARSAL.height * race.scale.sizeM;

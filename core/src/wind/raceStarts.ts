import {ramp, sumOf} from '../maths';
import {
  chordM,
  courseOver,
  isZigzag,
  type Span,
  stepsIn,
  type Timeline,
  type Turn,
} from '../timeline';
import type {Corner} from './corners';
import {turnsFacing} from './pointing';
import type {Sign} from './signs';

const SEQUENCE_S = 360;
const STRIDE_S = 30;
/** A first leg is under way within the first of these, and the boat is back within the second. */
const LAP_S = {least: 300, most: 4500};
/** How near it comes back, as a share of how far it went. */
const RETURNED_SHARE = 0.4;
/** What laps say of a race with no clear sequence before it, and what one trip out and back does. */
const LAPS = 0.65;
const OUT_AND_BACK = 0.4;
/** A mark rounding can look this much like a start. */
const FAINT = 0.15;
/** Tacking up to a mark and gybing away from it is no sequence, so such turns count for less. */
const ZIGZAG = {maxDeg: 120, share: 0.25};
// Each pair runs from where a sign says nothing to where it speaks in full.
/** Turned in a sequence. A rounding with a tack beside it comes to less. */
const TURNED_DEG = [260, 420] as const;
/** The first leg, over the furthest that the boat strayed in the sequence. */
const LEG_TO_STRAY = [2, 3.2] as const;

/** From a sample to the furthest that the boat went before it came back; `null` if it never did. */
const firstLegFrom = (timeline: Timeline, from: number): Span | null => {
  const [least, most, stride] = [LAP_S.least, LAP_S.most, STRIDE_S].map(
    seconds => stepsIn(timeline, seconds),
  );
  const leg = {from, to: from};
  let legM = 0;
  for (let i = from; i <= from + most && i < timeline.t.length; i += stride) {
    const metres = chordM(timeline, from, i);
    if (metres > legM) {
      [legM, leg.to] = [metres, i];
    } else if (metres < legM * RETURNED_SHARE) {
      return leg.to - from >= least ? leg : null;
    }
  }
  return null;
};

/** Whether the boat came back from this leg and then set off on it again. */
const isLapped = (timeline: Timeline, leg: Span) =>
  firstLegFrom(timeline, leg.to) !== null;

/** A tracker's file, or a trimmed one, begins at the gun, and the boat sets off at once. */
const flyingStart = (timeline: Timeline, corners: Corner[]): Sign[] => {
  const sample = timeline.spells[0].from;
  const leg = firstLegFrom(timeline, sample);
  if (!leg) {
    return [];
  }
  const fromDeg = courseOver(timeline, leg);
  // Any day's sail may begin with a run, so this speaks only where the two ways look alike.
  const [out, back] = [0, 180].map(offDeg =>
    sumOf(
      turnsFacing(timeline, corners, () => fromDeg + offDeg),
      ({shape}) => shape.wideTack,
    ),
  );
  const strength =
    (isLapped(timeline, leg) ? LAPS : OUT_AND_BACK) * Math.min(1, out, back);
  return [{kind: 'firstLeg', sample, fromDeg, strength}];
};

/** Where a boat went to and fro in one place, then set off and later came back: it started a race. */
export const startSigns = (
  timeline: Timeline,
  turns: Turn[],
  corners: Corner[],
): Sign[] => {
  const signs: (Sign & {leg: Span})[] = [];
  let first = 0;
  let turnedDeg = 0;
  const turnedAt = (i: number) =>
    Math.abs(turns[i].angleDeg) *
    (Math.abs(turns[i].angleDeg) < ZIGZAG.maxDeg && isZigzag(turns, i)
      ? ZIGZAG.share
      : 1);
  turns.forEach(({middle: sample}, last) => {
    turnedDeg += turnedAt(last);
    for (
      ;
      sample - turns[first].middle > stepsIn(timeline, SEQUENCE_S);
      first++
    ) {
      turnedDeg -= turnedAt(first);
    }
    const leg = turnedDeg > TURNED_DEG[0] && firstLegFrom(timeline, sample);
    if (!leg) {
      return;
    }
    const strayedM = Math.max(
      chordM(
        timeline,
        Math.max(0, sample - stepsIn(timeline, SEQUENCE_S)),
        sample,
      ),
      ...turns
        .slice(first, last)
        .map(({middle}) => chordM(timeline, middle, sample)),
    );
    const strength =
      ramp(turnedDeg, ...TURNED_DEG) *
      ramp(chordM(timeline, sample, leg.to) / strayedM, ...LEG_TO_STRAY);
    const sign = {
      kind: 'raceStart',
      sample,
      fromDeg: courseOver(timeline, leg),
      strength,
      leg,
    } as const;
    const previous = signs.at(-1);
    if (!previous || sample > previous.leg.to) {
      signs.push(sign);
    } else if (strength > previous.strength) {
      signs[signs.length - 1] = sign;
    }
  });
  const starts = signs.filter(({strength}) => strength > 0);
  return starts.some(({strength}) => strength > FAINT)
    ? starts
    : flyingStart(timeline, corners);
};

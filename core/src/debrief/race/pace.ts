import {RECOVERED_SHARE} from '../../analysis';
import {quantile} from '../../maths';
import {overlapOf, secondsIn, type Span, type Timeline} from '../../timeline';
import type {Loss} from './types';

/** Above the median, since a boat's mishaps all slow it. */
const USUAL_QUANTILE = 0.6;
/** A dip that lasts this long, and keeps this share of the speed or loses no more than that on average, may be a lull or bad air. */
const LULL = {forS: 30, share: 0.5, meanLoss: 0.2};

/** The samples from so many seconds after `sample` (before it, if negative) to so many, that are in `room`. */
export const around = (
  {stepS}: Timeline,
  sample: number,
  [fromS, toS]: readonly [number, number],
  room: Span,
): Span =>
  overlapOf(
    {
      from: sample + Math.round(fromS / stepS),
      to: sample + Math.round(toS / stepS),
    },
    room,
  );

export const holds = ({from, to}: Span, sample: number): boolean =>
  from <= sample && sample <= to;

export const middleOf = ({from, to}: Span): number =>
  Math.round((from + to) / 2);

export const overlap = (a: Span, b: Span): boolean =>
  a.from < b.to && b.from < a.to;

/** The speed that the boat held when nothing was wrong; 0 for an empty span. */
export const usualKn = ({sogKn}: Timeline, {from, to}: Span): number =>
  from > to ? 0 : quantile(sogKn.subarray(from, to + 1), USUAL_QUANTILE);

export const slowestIn = ({sogKn}: Timeline, {from, to}: Span): number => {
  let slowest = from;
  for (let i = from + 1; i <= to; i++) {
    slowest = sogKn[i] < sogKn[slowest] ? i : slowest;
  }
  return slowest;
};

export interface Dip extends Loss {
  /** Whether the speed came back in the room given, and went in a way that no lull explains. */
  isClear: boolean;
}

/** The unbroken spell round `sample` in which the boat was short of `fullKn`, and the time that this cost. */
export const dipAround = (
  {sogKn, stepS}: Timeline,
  sample: number,
  fullKn: number,
  room: Span,
): Dip => {
  const backKn = RECOVERED_SHARE * fullKn;
  let [from, to] = [sample, sample];
  while (from > room.from && sogKn[from] < backKn) {
    from--;
  }
  while (to < room.to && sogKn[to] < backKn) {
    to++;
  }
  let lossS = 0;
  for (let i = from; i < to; i++) {
    lossS += (1 - (sogKn[i] + sogKn[i + 1]) / 2 / fullKn) * stepS;
  }
  return {
    from,
    to,
    lossS: Math.max(0, Math.round(lossS)),
    isClear:
      sogKn[to] >= backKn &&
      ((to - from) * stepS < LULL.forS ||
        (sogKn[sample] < LULL.share * fullKn &&
          lossS > LULL.meanLoss * (to - from) * stepS)),
  };
};

/** The gaps between spells under way. A boat that rounds a mark or circles within a few lengths makes one too. */
export const restsIn = ({spells}: Timeline, race: Span): Span[] =>
  spells
    .slice(1)
    .map(({from}, i) => ({from: spells[i].to, to: from}))
    .filter(rest => race.from < rest.from && rest.to < race.to);

export const BEFORE_S = [-90, -10] as const;
export const AFTER_S = [10, 120] as const;

/** The lower of the speeds on either side, so that a change of breeze or of leg costs nothing. */
export const speedBeside = (timeline: Timeline, span: Span, race: Span) =>
  Math.min(
    // Just after the gun the boat has had no speed yet.
    secondsIn(timeline, {from: race.from, to: span.from}) < -BEFORE_S[0]
      ? Infinity
      : usualKn(timeline, around(timeline, span.from, BEFORE_S, race)),
    usualKn(timeline, around(timeline, span.to, AFTER_S, race)),
  );

import {momentOf, type RaceLeg} from '../../analysis';
import {MPS_PER_KN} from '../../geo';
import {type Span, stepsIn, type Timeline} from '../../timeline';
import {
  AFTER_S,
  around,
  BEFORE_S,
  dipAround,
  middleOf,
  slowestIn,
  speedBeside,
} from './pace';
import type {Incident} from './types';

/** A stop is below this share of the speed before and after it, for this long. No lull comes and goes like that. */
const STOP = {share: 0.35, forS: 12};
/** Only a boat that falls over goes from sailing to nothing as fast, and stays there. */
const CAPSIZE = {
  fromShare: 0.7,
  share: 0.2,
  withinS: 8,
  forS: 20,
  heelDeg: 70,
};

/** The spells of at least `forS` below a speed. */
const spellsBelow = (
  timeline: Timeline,
  {from, to}: Span,
  limitKn: number,
  forS: number,
): Span[] => {
  const {sogKn} = timeline;
  const least = stepsIn(timeline, forS);
  const spells: Span[] = [];
  for (let i = from; i <= to; i += least) {
    if (sogKn[i] < limitKn) {
      let first = i;
      while (first > from && sogKn[first - 1] < limitKn) {
        first--;
      }
      while (i < to && sogKn[i + 1] < limitKn) {
        i++;
      }
      if (i - first >= least) {
        spells.push({from: first, to: i});
      }
    }
  }
  return spells;
};

const looksCapsized = (timeline: Timeline, stop: Span, fullKn: number) => {
  const {sogKn, channels} = timeline;
  const heels = channels.heelDeg?.subarray(stop.from, stop.to + 1);
  if (heels) {
    return heels.some(deg => Math.abs(deg) >= CAPSIZE.heelDeg);
  }
  const [down] = spellsBelow(
    timeline,
    stop,
    CAPSIZE.share * fullKn,
    CAPSIZE.forS,
  );
  return (
    down !== undefined &&
    sogKn[down.from - stepsIn(timeline, CAPSIZE.withinS)] >=
      CAPSIZE.fromShare * fullKn
  );
};

/** Where the boat had under half of the leg's average speed for long enough to have stopped. */
export const slowSpellsOn = (timeline: Timeline, leg: RaceLeg): Span[] =>
  spellsBelow(
    timeline,
    leg,
    leg.distanceM / leg.durationS / MPS_PER_KN / 2,
    STOP.forS,
  );

export const stopIn = (
  timeline: Timeline,
  slow: Span,
  race: Span,
): Incident | null => {
  const fullKn = speedBeside(timeline, slow, race);
  const slowest = slowestIn(timeline, slow);
  const dip = dipAround(timeline, slowest, fullKn, {
    from: around(timeline, slow.from, BEFORE_S, race).from,
    to: around(timeline, slow.to, AFTER_S, race).to,
  });
  const [stop] = spellsBelow(timeline, slow, STOP.share * fullKn, STOP.forS);
  if (!stop || !dip.isClear || dip.from === race.from) {
    return null;
  }
  return {
    from: dip.from,
    to: dip.to,
    ...momentOf(timeline, middleOf(slow)),
    kind: looksCapsized(timeline, slow, fullKn) ? 'capsize' : 'stop',
    turns: 0,
    usualKn: fullKn,
    minSogKn: timeline.sogKn[slowest],
    lossS: dip.lossS,
  };
};

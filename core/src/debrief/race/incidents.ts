import {
  momentOf,
  type RaceLeg,
  wasSeen,
  type WindwardTimeline,
} from '../../analysis';
import {cosDeg, MPS_PER_KN, wrap180} from '../../geo';
import {median} from '../../maths';
import {
  chordM,
  courseOver,
  secondsIn,
  type Span,
  stepsIn,
} from '../../timeline';
import {
  around,
  dipAround,
  holds,
  middleOf,
  overlap,
  restsIn,
  slowestIn,
  usualKn,
} from './pace';
import type {Incident} from './types';

/** No tack or gybe turns a boat this far one way in this time. */
const CIRCLE = {deg: 290, withinS: 50};
/** A boat that turns more slowly than this has come out of its circles. */
const CIRCLING = {deg: 25, inS: 8};
/** Adrift, the course is the receiver's noise, and can go round by itself. */
const MIN_CIRCLE_SPEED = 0.15;
const MAX_ADRIFT = 0.25;
/** A faster loop is a stray fix. */
const MAX_CIRCLE_SPEED = 2;
/** At a mark, this much of a circle is the rounding. */
const ROUNDING_DEG = 70;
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
const BEFORE_S = [-90, -10] as const;
const AFTER_S = [10, 120] as const;
const ENTRY_S = [-30, -2] as const;
const RECOVERY_S = [0, 40] as const;
/** A shorter stop in a tack, a gybe or a rounding is that turn's cost. */
const MAX_TURN_LOSS_S = 60;
const TURN_S = 12;

/** The lower of the speeds on either side, so that a change of breeze or of leg costs nothing. */
const speedBeside = (timeline: WindwardTimeline, span: Span, race: Span) =>
  Math.min(
    // Just after the gun the boat has had no speed yet.
    secondsIn(timeline, {from: race.from, to: span.from}) < -BEFORE_S[0]
      ? Infinity
      : usualKn(timeline, around(timeline, span.from, BEFORE_S, race)),
    usualKn(timeline, around(timeline, span.to, AFTER_S, race)),
  );

const circlesIn = (timeline: WindwardTimeline, race: Span): Span[] => {
  const {courseDeg} = timeline;
  const reach = stepsIn(timeline, CIRCLE.withinS);
  const step = stepsIn(timeline, CIRCLING.inS);
  const circles: Span[] = [];
  for (let i = race.from; i + reach <= race.to; i += step) {
    const sweptDeg = courseDeg[i + reach] - courseDeg[i];
    if (Math.abs(sweptDeg) < CIRCLE.deg) {
      continue;
    }
    const turnsOn = (from: number) =>
      (courseDeg[from + step] - courseDeg[from]) * Math.sign(sweptDeg) >=
      CIRCLING.deg;
    let [from, to] = [i, i + reach];
    while (from < to && !turnsOn(from)) {
      from++;
    }
    while (to + step <= race.to && turnsOn(to - 1)) {
      to++;
    }
    circles.push({from, to});
    i = to;
  }
  return circles;
};

/** From the positions, since a boat that circles on one spot counts as at rest, and has no course. */
const sweptUnderWayDeg = (
  timeline: WindwardTimeline,
  {from, to}: Span,
  leastKn: number,
) => {
  const leastM = leastKn * MPS_PER_KN * timeline.stepS;
  let sweptDeg = 0;
  let adrift = 0;
  let lastDeg: number | null = null;
  for (let i = from; i < to; i++) {
    const deg =
      chordM(timeline, i, i + 1) > leastM
        ? courseOver(timeline, {from: i, to: i + 1})
        : null;
    sweptDeg += deg === null || lastDeg === null ? 0 : wrap180(deg - lastDeg);
    adrift += Number(deg === null);
    lastDeg = deg;
  }
  return adrift > MAX_ADRIFT * (to - from) ? 0 : sweptDeg;
};

/** The time that the boat would have needed, at full speed, for the ground that it made in a span. */
const neededS = (
  timeline: WindwardTimeline,
  span: Span,
  legs: RaceLeg[],
  fullKn: number,
) => {
  const {from, to} = span;
  const fullMps = fullKn * MPS_PER_KN;
  const leg = legs.find(one => from < one.to)!;
  const entry = around(timeline, from, ENTRY_S, leg);
  if (leg.kind === 'reach' || to > leg.to || entry.from >= entry.to) {
    const mark = Math.min(to, leg.to);
    return (
      (chordM(timeline, from, mark) + chordM(timeline, mark, to)) / fullMps
    );
  }
  // Ground counts along the wind, since the boat may come out on the other tack.
  const offAxisDeg =
    median(timeline.anglesDeg.subarray(entry.from, entry.to + 1)) -
    (leg.kind === 'run' ? 180 : 0);
  const axisDeg = courseOver(timeline, entry) + offAxisDeg;
  const madeM =
    chordM(timeline, from, to) * cosDeg(courseOver(timeline, span) - axisDeg);
  return madeM / (fullMps * Math.max(cosDeg(offAxisDeg), 0.5));
};

const penaltyIn = (
  timeline: WindwardTimeline,
  circle: Span,
  race: Span,
  legs: RaceLeg[],
): Incident | null => {
  const {sogKn} = timeline;
  const fullKn = speedBeside(timeline, circle, race);
  const middle = middleOf(circle);
  const isAtMark = legs.some(
    ({from}) => from > race.from && holds(circle, from),
  );
  const sweptDeg =
    Math.abs(sweptUnderWayDeg(timeline, circle, MIN_CIRCLE_SPEED * fullKn)) -
    (isAtMark ? ROUNDING_DEG : 0);
  const isGlitch = sogKn
    .subarray(circle.from, circle.to + 1)
    .some(kn => kn > MAX_CIRCLE_SPEED * fullKn);
  if (sweptDeg < CIRCLE.deg || isGlitch || !wasSeen(timeline, {middle})) {
    return null;
  }
  const room = around(timeline, circle.to, RECOVERY_S, race);
  const span = {
    from: circle.from,
    to: dipAround(timeline, circle.to, fullKn, room).to,
  };
  const lossS =
    secondsIn(timeline, span) - neededS(timeline, span, legs, fullKn);
  return {
    ...span,
    ...momentOf(timeline, middle),
    kind: 'penalty',
    turns: Math.round(sweptDeg / 360),
    usualKn: fullKn,
    minSogKn: sogKn[slowestIn(timeline, span)],
    lossS: Math.max(0, Math.round(lossS)),
  };
};

/** The spells of at least `forS` below a speed. */
const spellsBelow = (
  timeline: WindwardTimeline,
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

const looksCapsized = (
  timeline: WindwardTimeline,
  stop: Span,
  fullKn: number,
) => {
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

const stopIn = (
  timeline: WindwardTimeline,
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

const joined = (spans: Span[]): Span[] => {
  const all: Span[] = [];
  for (const {from, to} of spans.sort((a, b) => a.from - b.from)) {
    const last = all.at(-1);
    if (last && from <= last.to) {
      last.to = Math.max(last.to, to);
    } else {
      all.push({from, to});
    }
  }
  return all;
};

/** Penalty turns, capsizes and other stops, in time order. `turns` are the samples of the tacks, gybes and roundings. */
export const findIncidents = (
  timeline: WindwardTimeline,
  race: Span,
  legs: RaceLeg[],
  turns: number[],
): Incident[] => {
  const slow = legs.flatMap(leg => {
    const legKn = leg.distanceM / leg.durationS / MPS_PER_KN;
    return spellsBelow(timeline, leg, legKn / 2, STOP.forS);
  });
  const isOfTurn = ({kind, lossS, from, to}: Incident) =>
    kind === 'stop' &&
    lossS <= MAX_TURN_LOSS_S &&
    turns.some(turn =>
      holds({from: from - stepsIn(timeline, TURN_S), to}, turn),
    );
  // A finish at a mark, and the sail home, look like one more leg with a stop in it.
  const mayHaveFinished = ({kind, to}: Incident) =>
    kind === 'stop' &&
    to + stepsIn(timeline, TURN_S) >= legs[legs.length - 1].from;
  // A pause in the recording hides what happened in it.
  const wasRecorded = ({from, to}: Span) =>
    timeline.segments.some(segment => segment.from <= from && to <= segment.to);

  return joined([
    ...circlesIn(timeline, race),
    ...restsIn(timeline, race),
    ...slow,
  ])
    .flatMap(
      span =>
        penaltyIn(timeline, span, race, legs) ??
        stopIn(timeline, span, race) ??
        [],
    )
    .filter(one => wasRecorded(one) && !isOfTurn(one) && !mayHaveFinished(one))
    .filter((one, i, all) => i === 0 || !overlap(one, all[i - 1]));
};

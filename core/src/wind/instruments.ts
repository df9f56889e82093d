import {meanDirectionDeg, wrap180, wrap360} from '../geo';
import {clamp, median, quantile, ramp} from '../maths';
import {MINUTE_MS} from '../time';
import {
  courseOver,
  piecesOf,
  readingsIn,
  type Span,
  type Timeline,
  type Turn,
} from '../timeline';
import {firstIndexFrom} from '../track';
import {curveThrough, type WindCurve, type WindReading} from './curve';
import {turnsFacing} from './pointing';
import {meanWindDeg, type Wind, windThrough} from './wind';

const READING_S = 30;
/** A few readings are a glitch, not a day's wind. */
const MIN_READINGS = 4;
/** A broken instrument is wrong all day. One that fits the track for more than this share of it is not. */
const MAX_SHARE_AGREEING = 0.25;
/** A jammed vane makes the wind swing round with the boat, by all of every turn. A fluky wind does so only at some. */
const MAX_SHARE_OF_TURN = 0.5;
const MIN_TURN_DEG = 45;
/** Badly set up, instruments are 20° out. Any further from a wind that the track settles, they are broken. */
const BELIED_DEG = 50;
const MIN_BELYING_TACKS = 4;
/** A reading this far from those of the minute on either side is the instruments catching up with a turn. */
const BLIP = {deg: 20, readings: 2};
const MIN_CALIBRATING_TURNS = 3;
const BEAT_TO_RUN_DEG = [60, 130] as const;
/** A reading this near head to wind is partly from each side. */
const MID_TACK_DEG = 30;
/** Where the instruments were off for longer, the track's wind fills in. */
const MAX_SILENCE_MS = 5 * MINUTE_MS;

const measuredDeg = ({channels}: Timeline, span: Span): number | null => {
  const degs = readingsIn(channels.windFromDeg, span);
  return degs.length > 0 ? meanDirectionDeg(degs) : null;
};

/** How far the measured wind moved over a turn. */
const stepDeg = (timeline: Timeline, {before, after}: Turn): number | null => {
  const [fromDeg, toDeg] = [before, after].map(span =>
    measuredDeg(timeline, span),
  );
  return fromDeg === null || toDeg === null ? null : wrap180(toDeg - fromDeg);
};

const turnsWithTheBoat = (timeline: Timeline, turns: Turn[]): boolean =>
  quantile(
    turns.flatMap(turn => {
      const deg = stepDeg(timeline, turn);
      const turnedDeg = Math.abs(wrap180(turn.angleDeg));
      return deg === null || turnedDeg < MIN_TURN_DEG
        ? []
        : Math.abs(deg) / turnedDeg;
    }),
    MAX_SHARE_AGREEING,
  ) > MAX_SHARE_OF_TURN;

/** Half of the usual step from before a turn to starboard to after it. */
const halfStepDeg = ({t}: Timeline, turns: Turn[], wind: WindCurve): number => {
  // Read at the far ends, which a lagging vane has not spoiled.
  const stepsDeg = turns.map(
    ({before, after, angleDeg}) =>
      wrap180(wind(t[after.to]) - wind(t[before.from])) * Math.sign(angleDeg),
  );
  return stepsDeg.length >= MIN_CALIBRATING_TURNS ? median(stepsDeg) / 2 : 0;
};

/** The sails bend the wind at the masthead, so that it reads to the right on one side and to the left on the other. */
const withoutSteps = (
  timeline: Timeline,
  turns: Turn[],
  readings: (WindReading & {courseDeg: number})[],
): WindReading[] => {
  const wind = curveThrough(readings);
  const upwindDeg = halfStepDeg(
    timeline,
    turnsFacing(timeline, turns, wind),
    wind,
  );
  const downwindDeg = -halfStepDeg(
    timeline,
    turnsFacing(timeline, turns, t => wind(t) + 180),
    wind,
  );
  return readings.map(({t, fromDeg, courseDeg}) => {
    const angleDeg = wrap180(fromDeg - courseDeg);
    const onStarboardDeg =
      upwindDeg +
      (downwindDeg - upwindDeg) * ramp(Math.abs(angleDeg), ...BEAT_TO_RUN_DEG);
    return {
      t,
      fromDeg: wrap360(
        fromDeg + onStarboardDeg * clamp(angleDeg / MID_TACK_DEG, -1, 1),
      ),
    };
  });
};

const isSteady = ({fromDeg}: WindReading, i: number, all: WindReading[]) =>
  Math.abs(
    median(
      all
        .slice(Math.max(0, i - BLIP.readings), i + BLIP.readings + 1)
        .map(other => wrap180(other.fromDeg - fromDeg)),
    ),
  ) < BLIP.deg;

const isBelied = (
  timeline: Timeline,
  turns: Turn[],
  readings: WindReading[],
  {fromDegAt}: Wind,
): boolean => {
  const errorsDeg = turnsFacing(timeline, turns, fromDegAt).flatMap(
    ({before, after, middle}) => {
      const deg = measuredDeg(timeline, {from: before.from, to: after.to});
      return deg === null
        ? []
        : Math.abs(wrap180(deg - fromDegAt(timeline.t[middle])));
    },
  );
  // Where it agrees for much of the day, it saw a change that the track did not show.
  const allDayDeg = quantile(
    readings.map(({t, fromDeg}) => Math.abs(wrap180(fromDeg - fromDegAt(t)))),
    MAX_SHARE_AGREEING,
  );
  return (
    errorsDeg.length >= MIN_BELYING_TACKS &&
    Math.min(median(errorsDeg), allDayDeg) > BELIED_DEG
  );
};

/**
 * The wind that the boat's instruments measured; `null` if there are none, or the track belies them.
 * `shown` is the wind that the track shows beyond doubt, if it does.
 */
export const measuredWind = (
  timeline: Timeline,
  spells: Span[],
  turns: Turn[],
  shown: Wind | null,
): Wind | null => {
  if (!timeline.channels.windFromDeg) {
    return null;
  }
  const readings = spells
    .flatMap(spell => piecesOf(timeline, spell, READING_S))
    .flatMap(span => {
      const fromDeg = measuredDeg(timeline, span);
      const t = timeline.t[Math.round((span.from + span.to) / 2)];
      return fromDeg === null
        ? []
        : {t, fromDeg, courseDeg: courseOver(timeline, span)};
    })
    .filter(isSteady);
  if (
    readings.length < MIN_READINGS ||
    turnsWithTheBoat(timeline, turns) ||
    (shown && isBelied(timeline, turns, readings, shown))
  ) {
    return null;
  }
  const times = readings.map(({t}) => t);
  const unmeasured = (shown?.series ?? []).filter(
    ({t}) =>
      !(times[firstIndexFrom(times, t - MAX_SILENCE_MS)] <= t + MAX_SILENCE_MS),
  );
  return windThrough(
    [...withoutSteps(timeline, turns, readings), ...unmeasured].sort(
      (a, b) => a.t - b.t,
    ),
    'instruments',
    meanWindDeg(readings),
  );
};

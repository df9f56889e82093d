import {meanDirectionDeg, wrap180} from '../geo';
import {median} from '../maths';
import {MINUTE_MS} from '../time';
import {
  piecesOf,
  readingsIn,
  type Span,
  type Timeline,
  type Turn,
} from '../timeline';
import {firstIndexFrom} from '../track';
import type {WindReading} from './curve';
import {meanWindDeg, type Wind, windThrough} from './wind';

const READING_S = 30;
/** A few readings are a glitch, not a day's wind. */
const MIN_READINGS = 4;
/** A jammed vane makes the wind swing round with the boat, by all of each turn. */
const MAX_SHARE_OF_TURN = 0.5;
/** Badly set up, instruments are 20° out. Any further from a wind that the track settles, they are broken. */
const BELIED_DEG = 50;
/** Where the instruments were off for longer, the track's wind fills in. */
const MAX_SILENCE_MS = 5 * MINUTE_MS;

const measuredDeg = ({channels}: Timeline, span: Span): number | null => {
  const degs = readingsIn(channels.windFromDeg, span);
  return degs.length > 0 ? meanDirectionDeg(degs) : null;
};

const turnsWithTheBoat = (timeline: Timeline, turns: Turn[]): boolean =>
  median(
    turns.flatMap(({before, after, angleDeg}) => {
      const [fromDeg, toDeg] = [before, after].map(span =>
        measuredDeg(timeline, span),
      );
      return fromDeg === null || toDeg === null
        ? []
        : Math.abs(wrap180(toDeg - fromDeg) / wrap180(angleDeg));
    }),
  ) > MAX_SHARE_OF_TURN;

const isBelied = (readings: WindReading[], {fromDegAt}: Wind): boolean =>
  median(
    readings.map(({t, fromDeg}) => Math.abs(wrap180(fromDeg - fromDegAt(t)))),
  ) > BELIED_DEG;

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
      return fromDeg === null ? [] : {t, fromDeg};
    });
  if (
    readings.length < MIN_READINGS ||
    turnsWithTheBoat(timeline, turns) ||
    (shown && isBelied(readings, shown))
  ) {
    return null;
  }
  const times = readings.map(({t}) => t);
  const unmeasured = (shown?.series ?? []).filter(
    ({t}) =>
      !(times[firstIndexFrom(times, t - MAX_SILENCE_MS)] <= t + MAX_SILENCE_MS),
  );
  return windThrough(
    [...readings, ...unmeasured].sort((a, b) => a.t - b.t),
    'instruments',
    meanWindDeg(readings),
  );
};

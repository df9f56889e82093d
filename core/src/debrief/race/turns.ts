import {
  type AnalysedSail,
  type Manoeuvre,
  type RaceLeg,
  wasSeen,
} from '../../analysis';
import {cosDeg, MPS_PER_KN} from '../../geo';
import type {Span, Timeline} from '../../timeline';
import {firstIndexFrom} from '../../track';
import {around, dipAround, holds, slowestIn, usualKn} from './pace';
import type {RaceTurn} from './types';

/** A turn this near a mark is part of the rounding. */
export const AT_MARK_S = 14;
const LOWEST_S = [-4, 16] as const;
const ROOM_S = [-14, 80] as const;
const BESIDE_S = [-100, 120] as const;
/** The ground lost is counted over a minute at most, which a slower recovery outlasts. */
const SLOW_RECOVERY_S = 25;
/** Mid-turn a boat heads straight for the mark, which repays about this much of the missing speed. */
const SHOOTING_S = 0.7;

export const sampleOf = ({t}: Timeline, moment: {t: number}): number =>
  firstIndexFrom(t, moment.t);

/** Only a tack whose loss was measured is surely from one close-hauled course to the other. */
export const isFullTack = ({kind, lossM}: Manoeuvre): boolean =>
  kind === 'tack' && lossM !== null;

export const isTack = ({kind}: Manoeuvre): boolean =>
  kind === 'tack' || kind === 'quickTack';

/**
 * Each turn's cost in seconds: the ground that it lost, at the boat's VMG. Where that was not
 * measured, it is the speed that went missing. `taken` holds the losses that are counted already.
 */
export const measureTurns = (
  {timeline}: AnalysedSail,
  leg: RaceLeg,
  manoeuvres: Manoeuvre[],
  taken: Span[],
): RaceTurn[] => {
  const clear = {
    from: around(timeline, leg.from, [0, AT_MARK_S], leg).to,
    to: around(timeline, leg.to, [-AT_MARK_S, 0], leg).from,
  };
  const turns = manoeuvres
    .map(manoeuvre => ({manoeuvre, middle: sampleOf(timeline, manoeuvre)}))
    .filter(
      ({middle}) =>
        holds(clear, middle) && !taken.some(span => holds(span, middle)),
    );
  let free = clear.from;
  return turns.map(({manoeuvre, middle}, i) => {
    const next = turns[i + 1]?.middle ?? leg.to;
    const room = around(timeline, middle, ROOM_S, {
      from: free,
      to: Math.min(
        next - 1,
        ...taken.flatMap(({from}) => (from > middle ? from : [])),
      ),
    });
    const fullKn = usualKn(timeline, around(timeline, middle, BESIDE_S, leg));
    const slowest = slowestIn(
      timeline,
      around(timeline, middle, LOWEST_S, room),
    );
    const dip = dipAround(timeline, slowest, fullKn, room);
    free = dip.to;
    const {lossM, recoveryS, angleDeg} = manoeuvre;
    const isMeasured =
      lossM !== null && (recoveryS ?? Infinity) < SLOW_RECOVERY_S;
    const vmgMps = fullKn * MPS_PER_KN * cosDeg(angleDeg / 2);
    const isKnown = dip.isClear && wasSeen(timeline, {middle});
    return {
      from: Math.min(dip.from, middle - 1),
      to: Math.max(dip.to, middle + 1),
      manoeuvre,
      lossS: isMeasured
        ? lossM / vmgMps
        : isKnown
          ? dip.lossS - SHOOTING_S
          : null,
    };
  });
};

import type {Race, RaceLegKind} from '../types';
import {upwindDegOf} from './beats';
import type {Climbing} from './heights';
import {raceThrough} from './race';
import {straightOver} from './straights';

/** A boat that fetches a mark sails a little freer than close-hauled, but not as free as the widest beat. */
const FETCH_SLACK_DEG = 10;

/** Of two legs downwind in a row, one that is this much higher is a reach. */
const HIGHER_DEG = 10;

/** The race with its gun, each rounding and its finish at these samples. */
export const raceOver = (climbing: Climbing, samples: number[]): Race => {
  const legs = samples
    .slice(1)
    .map((to, i) => straightOver(climbing, {from: samples[i], to}));
  const kindOf = (deg: number, i: number): RaceLegKind => {
    if (deg < upwindDegOf(climbing) - FETCH_SLACK_DEG) {
      return 'beat';
    }
    const isHigher = [legs[i - 1], legs[i + 1]].some(
      other => other?.offWindDeg > deg + HIGHER_DEG,
    );
    return deg < climbing.runFromDeg || isHigher ? 'reach' : 'run';
  };
  return raceThrough(
    climbing,
    legs.map(({from, to, offWindDeg}, i) => ({
      from,
      to,
      kind: kindOf(offWindDeg, i),
    })),
  );
};

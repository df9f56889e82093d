import {afterAll, describe, expect, it} from 'vitest';
import {analyse} from '../../analysis/testing';
import {type Fault, type Regatta, simulateRegatta} from '../../simulator';
import type {Topic} from './types';
import {debriefRaces} from './verdict';

// PROOF_RACES=100 runs the whole proof, and prints the table of docs/debrief.md.
const FULL = Number(process.env.PROOF_RACES ?? 0);
// With PROOF_SMALL=1 it plants small faults, and fails where they miss the aim.
const SMALL = Boolean(process.env.PROOF_SMALL);
/** No rule was tuned on the whole proof's seeds. */
const FIRST_SEED = FULL ? 30001 : 9001;
const SEEDS = Array.from({length: FULL || 4}, (_, i) => FIRST_SEED + i);
/** A few races can't show 9 in 10, so the quick run pools the three boats and allows two misses. */
const LEAST_SHARE = FULL ? 0.9 : 0.8;

const BOATS = ['dinghy', 'keelboat', 'foiler'] as const;
/** With the severity of a small one: 14 s late, 60 m overstood in a dinghy, tacks of 6 s or so, one penalty turn. */
const FAULTS: [Fault, Topic, number][] = [
  ['lateStart', 'start', 0.39],
  ['overstanding', 'layline', 0.43],
  ['slowTacks', 'tacks', 0.55],
  ['wrongSide', 'side', 1],
  ['penaltyTurn', 'penalty', 0.5],
  ['slowRounding', 'rounding', 0.5],
];

const shiftDegOf = (seed: number) =>
  (seed % 2 ? 1 : -1) * ((SMALL ? 10 : 18) + (seed % 5));

const finishes = new Map<string, number>();

/** From positions, speeds and nothing else, unless it is given the line. */
const sailed = (regatta: Regatta, withLine: boolean) => {
  const {track, starts, races} = simulateRegatta(regatta);
  const debriefs = debriefRaces(analyse(track, withLine ? {starts} : {}));
  return {
    finishAt: races[0].finishAt,
    costs: debriefs.length === 1 ? debriefs[0].verdict.costs : null,
  };
};

const cleanFinishAt = (regatta: Regatta): number => {
  const key = JSON.stringify(regatta);
  if (!finishes.has(key)) {
    finishes.set(key, simulateRegatta(regatta).races[0].finishAt);
  }
  return finishes.get(key)!;
};

const table: Record<string, Record<string, string>> = {};
const percent = (hits: boolean[]) =>
  `${((100 * hits.filter(Boolean).length) / hits.length).toFixed(1)}%`;
const expectMost = (byBoat: boolean[][]) => {
  for (const hits of FULL ? byBoat : [byBoat.flat()]) {
    expect(hits.filter(Boolean).length / hits.length).toBeGreaterThanOrEqual(
      LEAST_SHARE,
    );
  }
};

describe('on simulated races', {timeout: 3000 * SEEDS.length}, () => {
  it.each(FAULTS)(
    '%s is ranked first under %s, and sized within a quarter',
    (fault, topic, small) => {
      table[fault] = {};
      const byBoat = BOATS.map(boat => {
        const races = SEEDS.map(seed => {
          const day = {
            boat,
            seed,
            shiftDeg: fault === 'wrongSide' ? shiftDegOf(seed) : 0,
          };
          const {finishAt, costs} = sailed(
            {...day, faults: [fault], severity: SMALL ? small : 1},
            fault === 'lateStart',
          );
          const trueS = (finishAt - cleanFinishAt(day)) / 1000;
          const first = costs?.[0]?.topic === topic;
          return {
            trueS,
            first,
            sized: first && Math.abs(costs[0].lossS / trueS - 1) <= 0.25,
          };
        });
        const sized = races.map(race => race.sized);
        const meanS =
          races.reduce((sum, {trueS}) => sum + trueS, 0) / races.length;
        table[fault][boat] =
          `${percent(races.map(race => race.first))} first, ${percent(sized)} sized, ${Math.round(meanS)} s`;
        return sized;
      });
      expectMost(byBoat);
    },
  );

  it('a clean race is given no fault, with or without a line or a shift', () => {
    table.clean = {};
    const byBoat = BOATS.map(boat => {
      const clean = SEEDS.map(seed => {
        const shiftDeg = seed % 3 ? 0 : shiftDegOf(seed);
        return sailed({boat, seed, shiftDeg}, seed % 4 < 2).costs?.length === 0;
      });
      table.clean[boat] = percent(clean);
      return clean;
    });
    expectMost(byBoat);
  });
});

afterAll(() => {
  if (FULL) {
    console.table(table);
  }
});

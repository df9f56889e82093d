import fc from 'fast-check';
import {expect, it} from 'vitest';
import type {AnalysedSail, Side} from '../analysis';
import {analyse, ruledTrack} from '../analysis/testing';
import {METRES_PER_MILE, METRES_PER_NM, wrap180} from '../geo';
import {sumOf} from '../maths';
import {debriefOf, listedLossM} from '.';

const UNITS_PER_KN = [1, METRES_PER_NM / 1000, METRES_PER_NM / METRES_PER_MILE];

const between = (min: number, max: number) =>
  fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);

/** Beats whose sides differ by about as much as rounding hides, with any losses on their tacks. */
const beats = fc
  .record({
    sogKn: between(2, 9),
    gainKn: between(-0.5, 0.5),
    halfAngleDeg: between(36, 52),
    veerDeg: between(-5, 5),
    boards: fc.array(
      fc.record({
        forS: fc.integer({min: 70, max: 260}),
        gustKn: between(-0.1, 0.1),
        footingDeg: between(-3, 3),
        lossM: fc.option(fc.oneof(between(-1, 4), between(-8, 40))),
      }),
      {minLength: 3, maxLength: 12, size: 'max'},
    ),
  })
  .map(({sogKn, gainKn, halfAngleDeg, veerDeg, boards}): AnalysedSail => {
    const sail = analyse(
      ruledTrack(
        boards.map(({forS, gustKn, footingDeg}, i) => [
          i * veerDeg + (i % 2 ? 1 : -1) * (halfAngleDeg + footingDeg),
          forS,
          sogKn + gustKn + (i % 2 ? gainKn : 0),
        ]),
      ),
      {windAnswerDeg: 0},
    );
    const manoeuvres = sail.manoeuvres.map((tack, i) => ({
      ...tack,
      lossM: boards[i].lossM,
    }));
    return {...sail, manoeuvres};
  });

it('no table or list contradicts a sentence, in any units, as both are rounded', () => {
  const checked = new Set<string>();
  const check = (sail: AnalysedSail, unitsPerKn: number) => {
    const {figures, sailing, wind, sides} = debriefOf(sail);
    const shown = (kn: unknown) => Number((Number(kn) * unitsPerKn).toFixed(1));
    const upwind = (side: unknown) => figures[side as Side].upwind!;
    const facing = (side: unknown) =>
      upwind(side === 'port' ? 'starboard' : 'port');
    const both = [upwind('port'), upwind('starboard')];
    const tacks = sail.manoeuvres.filter(({kind}) => kind === 'tack');
    const listedM = tacks.flatMap(({lossM}) =>
      lossM === null ? [] : listedLossM(lossM),
    );

    const tacksCost = ({count, measured = count, cheap, lossM}) => {
      expect([count, measured]).toEqual([tacks.length, listedM.length]);
      const meanM = sumOf(listedM, m => m) / listedM.length;
      expect(
        cheap ? meanM < lossM : Math.round(meanM) === Math.round(lossM),
      ).toBe(true);
    };
    const rules = {
      tacks: ({count}) => expect(count).toBe(tacks.length),
      tacksCost,
      tacksSomeCost: tacksCost,
      worstTack: ({lossM}) => expect(lossM).toBe(Math.max(...listedM)),
      fasterSide: ({side, fastKn, slowKn}) => {
        expect(shown(fastKn)).toBe(shown(upwind(side).avgSogKn));
        expect(shown(slowKn)).toBe(shown(facing(side).avgSogKn));
        expect(shown(fastKn)).toBeGreaterThan(shown(slowKn));
        expect(shown(upwind(side).vmgKn)).toBeGreaterThanOrEqual(
          shown(facing(side).vmgKn),
        );
      },
      unevenSides: ({side}) =>
        expect(shown(upwind(side).avgSogKn)).toBeGreaterThan(
          shown(facing(side).avgSogKn),
        ),
      evenSides: () => {
        const [port, starboard] = both.map(pace => shown(pace.avgSogKn));
        expect(Math.abs(port - starboard)).toBeLessThan(
          0.11 + Math.max(0.1 * unitsPerKn, 0.03 * port),
        );
      },
      tackingAngle: ({degrees, vmgKn}) => {
        expect(degrees).toBe(
          sumOf(both, pace => Number(pace.windAngleDeg.toFixed(0))),
        );
        const vmgs = both.map(pace => shown(pace.vmgKn));
        expect(shown(vmgKn)).toBeGreaterThanOrEqual(Math.min(...vmgs));
        expect(shown(vmgKn)).toBeLessThanOrEqual(Math.max(...vmgs));
      },
      windTrend: ({degrees, direction, firstDeg, lastDeg}) =>
        expect(wrap180(lastDeg - firstDeg)).toBe(
          direction === 'left' ? -degrees : degrees,
        ),
    };
    for (const {id, values} of [...sailing, ...wind, ...sides]) {
      if (id in rules) {
        rules[id](values);
        checked.add(id);
      }
    }
    return Object.keys(rules);
  };

  let ruled: string[] = [];
  fc.assert(
    fc.property(beats, sail => {
      for (const unitsPerKn of UNITS_PER_KN) {
        ruled = check(sail, unitsPerKn);
      }
    }),
    {seed: 1, numRuns: 100},
  );
  expect([...checked].sort()).toEqual(ruled.sort());
});

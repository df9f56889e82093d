import {describe, expect, test} from 'vitest';
import {debriefRaces} from '../debrief';
import {destination} from '../geo';
import {sumOf} from '../maths';
import {
  BOATS,
  CASCAIS_BAY,
  type Regatta,
  simulateRegatta,
  simulateSail,
} from '../simulator';
import {aboutGains, aboutLineUp, aboutStanding} from './findings';
import {CAUSES, gapSeries, lossesTo, orderAt, totalLoss} from './losses';
import {sideBySide} from './sideBySide';
import {fleetOf, regatta} from './testing';

/** Two boats with the same luck, of which the second has the fault. */
const pair = (day: Regatta, faults: Regatta['faults']) => {
  const [race] = fleetOf(regatta({...day, sailor: 0}, [{}, {faults}])).races;
  const [clean, faulty] = race.starters;
  return {race, clean, faulty, legs: lossesTo(faulty, clean)};
};

describe.each(['dinghy', 'keelboat', 'foiler'] as const)(
  'of two %ss that differ in one thing',
  boat => {
    test.each([
      ['slower', 'speed', {}],
      ['wrongSide', 'route', {shiftDeg: 12, side: 'right'}],
      ['moreTacks', 'manoeuvres', {}],
    ] as const)('%s puts the gap under %s', (fault, cause, day) => {
      // Four tacks cost some boats only 6 s, which takes more races to measure.
      const seeds =
        fault === 'moreTacks' ? [1, 2, 3, 4, 5, 6, 7, 8] : [1, 2, 3];
      const losses = seeds.map(seed =>
        totalLoss(pair({boat, seed, ...day}, [fault]).legs),
      );
      const share =
        sumOf(losses, loss => loss[cause]) / sumOf(losses, ({total}) => total);

      expect(share).toBeGreaterThanOrEqual(0.8);
      expect(share).toBeLessThan(1.5);
    });
  },
);

describe('the first reason given', () => {
  test('for the whole race names a late start, and does not call it distance', () => {
    const {race, clean, faulty} = pair({seed: 7}, ['lateStart']);
    const [whole] = aboutGains(race, faulty, clean).overall;

    expect(whole.phrases!.parts[0].id).toBe('by.start');
  });

  test.each([
    ['lateStart', 0, {id: 'by.start'}],
    ['overstanding', 0, {id: 'by.overstanding'}],
    ['slowTacks', 0, {id: 'by.manoeuvres', values: {kind: 'beat'}}],
    ['capsize', 2, {id: 'by.manoeuvres', values: {kind: 'any'}}],
    ['wrongSide', 2, {id: 'by.side', values: {side: 'right'}}],
  ] as const)('for %s is the right one', (fault, leg, phrase) => {
    const {race, clean, faulty} = pair({seed: 7, shiftDeg: 12, side: 'right'}, [
      fault,
    ]);
    const {values, phrases} = aboutGains(race, faulty, clean).legs[leg];

    expect(values.name).toBe('A');
    expect(phrases!.parts[0]).toMatchObject(phrase);
  });
});

test('a fleet that finishes in line astern is not finished early by a chance narrowing', () => {
  const sides = ['left', 'middle', 'right'] as const;
  const days = Array.from({length: 9}, (_, sailor) =>
    simulateRegatta({
      boat: 'dinghy',
      seed: 3,
      fixIntervalS: 2,
      shiftDeg: 14,
      sailor,
      side: sides[sailor % 3],
    }),
  );
  const [{starters}] = fleetOf(
    days.map(({track, starts}) => ({track, edits: {starts}})),
  ).races;

  expect(
    Math.abs(starters[0].race.finish.t - days[0].races[0].finishAt),
  ).toBeLessThan(15_000);
});

describe('in a fleet of nine', () => {
  const sides = ['left', 'middle', 'right'] as const;
  const nine = (shiftDeg: number) =>
    fleetOf(
      regatta(
        {seed: 4, shiftDeg},
        [...sides, ...sides, ...sides].map((side, i) => ({
          side,
          faults: i ? [] : ['lateStart'],
        })),
      ),
    );
  const [race] = nine(14).races;
  const [late] = race.starters;

  test('the parts add up to the gap at each mark, in figures and in words', () => {
    for (const boat of race.starters) {
      for (const rival of [race.middle, late]) {
        const series = gapSeries(race, boat, rival);
        const sentences = aboutGains(race, boat, rival).legs;
        lossesTo(boat, rival).forEach(({lossS, gapS}, leg, all) => {
          expect(sumOf(CAUSES, cause => lossS[cause])).toBe(lossS.total);
          expect(Object.values(lossS).every(Number.isInteger)).toBe(true);
          expect(totalLoss(all.slice(0, leg + 1)).total).toBe(gapS);
          expect(series).toContainEqual({t: boat.passages[leg].endT, gapS});

          const {values, phrases = {}} = sentences[leg];
          const [parts, against] = [phrases.parts, phrases.against].map(
            (list = []) => sumOf(list, phrase => Number(phrase.values.seconds)),
          );
          expect(parts - against).toBe(values.seconds ?? 0);
        });
      }
    }
  });

  test('the late starter is behind at the gun and last at the first mark', () => {
    expect(late.standing!.startBehindS).toBeGreaterThan(10);
    expect(late.standing!.places[0]).toBeGreaterThanOrEqual(8);
    expect(orderAt(race, race.gunT + 60_000).at(-1)).toBe(late);
    expect(aboutStanding(race, late)[0].id).toBe('startBehind');
  });

  test('the order at the end is the order of finishing', () => {
    const places = orderAt(race, Infinity).map(({standing}) =>
      standing!.places.at(-1)!,
    );

    expect(places[0]).toBe(1);
    expect(places).toEqual([...places].sort());
  });

  test('the side of the shift paid, and the verdict hears of it', () => {
    const {legs} = late.standing!;
    expect(legs.map(({paid}) => paid?.side)).toEqual([
      undefined,
      undefined,
      'right',
      undefined,
    ]);
    expect(legs[2].lostS).toBeGreaterThan(25);
    expect(race.starters[2].standing!.legs[2].lostS).toBe(0);

    const [{verdict}] = debriefRaces(late.boat.sail, [late.standing]);
    expect(verdict.standing?.values.boats).toBe(9);
  });

  test('no side paid in a steady wind', () => {
    const {legs} = nine(0).races[0].starters[0].standing!;

    expect(legs.filter(({paid}) => paid)).toEqual([]);
  });
});

describe('side by side, with no race', () => {
  const tuning = (other: Partial<typeof BOATS.keelboat>, apartM = 30) => {
    const {boats, races} = fleetOf(
      [BOATS.keelboat, {...BOATS.keelboat, ...other}].map(
        (boat, i) =>
          simulateSail({
            boat,
            script: [1, -1, 1, -1].map(side => ({
              windAngleDeg: side * boat.beatDeg,
              forS: 180,
            })),
            origin: destination(CASCAIS_BAY, 90, i * apartM),
          }).track,
      ),
    );
    expect(races).toEqual([]);
    const [a, b] = boats;
    return sideBySide(a.sail, b.sail).map(lineUp => aboutLineUp(a, b, lineUp));
  };

  test('one boat is faster and the other points higher', () => {
    expect(tuning({beatKn: 6.3, beatDeg: 45})).toMatchObject([
      {
        values: {pointOfSail: 'upwind'},
        phrases: {
          parts: [
            {id: 'lineUp.faster', values: {name: 'B', byKn: 0.3}},
            {id: 'lineUp.higher', values: {name: 'A', degrees: 3}},
          ],
        },
      },
    ]);
  });

  test('like boats show no difference, and distant ones are not compared', () => {
    expect(tuning({})[0].phrases!.parts.map(({id}) => id)).toEqual([
      'lineUp.sameSpeed',
      'lineUp.sameHeight',
    ]);
    expect(tuning({beatKn: 6.3}, 600)).toEqual([]);
  });
});

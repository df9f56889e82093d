import {describe, expect, test} from 'vitest';
import {analyseSail} from '../analysis';
import {wrap180} from '../geo';
import {beatSteps, runSteps, simulateSail} from '../simulator';
import {DAY_MS, HOUR_MS} from '../time';
import {shiftTrack} from '../track';
import {compareFleet} from './compareFleet';
import {aboutFleet} from './findings';
import {fleetOf, regatta} from './testing';

const wind = {fromDeg: 225};
const beat = (more = {}) =>
  simulateSail({script: beatSteps(6), wind, ...more}).track;
const run = (seed = 1) =>
  simulateSail({boat: 'skiff', script: runSteps(6, 120, 'skiff'), wind, seed})
    .track;
const offDeg = ({wind: found}, deg = 225) =>
  Math.abs(wrap180(found.fromDeg - deg));
const said = fleet =>
  aboutFleet(fleet).map(({id, values}) =>
    [id, ...Object.values(values)].join(' '),
  );

const [a, b, c] = regatta({seed: 2}, [{}, {}, {}]).map(({track}) => track);

describe('the fleet’s wind', () => {
  test('settles a sail whose own was unsure', () => {
    expect(analyseSail(run())!.wind).toBeNull();
    const fleet = fleetOf([run(), beat()]);

    expect(fleet.wind).toMatchObject({source: 'fleet', sure: true});
    expect(offDeg(fleet)).toBeLessThan(4);
    expect(fleet.boats[0].sail).toMatchObject({
      wind: fleet.wind,
      gybes: 6,
      tacks: 0,
    });
  });

  test('stays a question while no boat is sure, until it is answered', () => {
    const unsure = fleetOf([run(), run(2)]);
    expect([unsure.wind?.sure, unsure.otherWind?.sure]).toEqual([false, false]);
    expect(said(unsure)).toEqual(['twoWinds']);

    const answered = fleetOf([run(), run(2)], {windAnswerDeg: 200});
    expect(answered.wind?.sure).toBe(true);
    expect(offDeg(answered)).toBeLessThan(5);
  });

  test('is not turned by one boat that reads it backwards', () => {
    const backwards = beat({wind: {fromDeg: 45}});

    expect(offDeg(fleetOf([backwards, beat(), beat({seed: 2})]))).toBeLessThan(
      4,
    );
    expect(fleetOf([backwards, beat()]).wind?.sure).toBe(false);
  });

  test('is the entered one, else the instruments’', () => {
    const measured = beat({seed: 2, windKnAt: () => 12});
    const entered = {track: beat(), edits: {windFromDeg: 220}};

    expect(fleetOf([beat(), measured]).wind?.source).toBe('instruments');
    expect(fleetOf([measured, entered]).wind).toMatchObject({
      source: 'entered',
      fromDeg: 220,
    });
    expect(fleetOf([measured, entered], {windFromDeg: 230}).wind?.fromDeg).toBe(
      230,
    );
  });

  test('is none without a beat or a run', () => {
    const reach = seed =>
      simulateSail({script: [{windAngleDeg: 90, forS: 600}], seed}).track;

    expect(said(fleetOf([reach(1), reach(2)]))).toEqual(['noWind']);
  });
});

describe('a clock that is whole hours out', () => {
  test.each([1, -2, 11])('by %i is noticed and corrected', hours => {
    const fleet = fleetOf([shiftTrack(a, hours * HOUR_MS), b, c]);

    expect(said(fleet)).toEqual([`clockOut A ${Math.abs(hours)} ${hours > 0}`]);
    expect(fleet.races.map(({starters}) => starters.length)).toEqual([3]);
  });

  test('is the second boat’s, of two', () => {
    expect(said(fleetOf([a, shiftTrack(b, HOUR_MS)]))).toEqual([
      'clockOut B 1 true',
    ]);
  });

  test('is left as its sailor set it', () => {
    const set = {
      track: shiftTrack(c, 2 * HOUR_MS),
      edits: {clockShiftMs: HOUR_MS},
    };

    expect(said(fleetOf([a, b, set]))).toEqual(['otherTime C']);
  });
});

describe('boats that were not together', () => {
  const [elsewhere] = regatta({seed: 2, origin: {lat: 38.4, lon: -9.1}}, [{}]);

  test('are named and left out', () => {
    const fleet = fleetOf([shiftTrack(c, DAY_MS), a, elsewhere.track, b, []]);

    expect(fleet.boats.map(({name}) => name)).toEqual(['B', 'D']);
    expect(said(fleet)).toEqual([
      'noPositions E',
      'otherTime A',
      'otherWater C',
    ]);
  });

  test('get the reason when none is left', () => {
    expect(said(fleetOf([a, shiftTrack(b, 2.5 * HOUR_MS)]))).toEqual([
      'neverTogether',
    ]);
    expect(said(fleetOf([a, elsewhere.track]))).toEqual(['neverNear']);
  });
});

test('progress rises in many small steps', () => {
  const shares = [
    ...compareFleet(
      [a, b, c].map((track, i) => ({id: `${i}`, name: `${i}`, track})),
    ),
  ];

  expect(shares.length).toBeGreaterThan(20);
  expect(shares).toEqual([...shares].sort((x, y) => x - y));
  expect(shares.at(-1)).toBe(1);
});

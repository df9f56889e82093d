import {describe, expect, test} from 'vitest';
import {beatSteps, runSteps, simulateSail} from '../simulator';
import {cleanTrack, createOdometer, emptySegment, trackTotals} from '.';
import {circlingAt, eastAt, fixesAlong, nmOf, segmentOf} from './testing';

const totalsOf = fixes => trackTotals(cleanTrack([segmentOf(fixes)]))!;
const errorOf = (value, truth) => Math.abs(value / truth - 1);

const NOISES = [0, 10, 60, 300].flatMap(memoryS =>
  [false, true].map(reportsSpeed => ({noiseM: 5, memoryS, reportsSpeed})),
);

describe.each(NOISES)('with %o', noise => {
  test('an hour at the mooring is under 0.05 nm', () => {
    for (const seed of [1, 2, 3, 4, 5]) {
      const fixes = fixesAlong(eastAt(0), 3600, {...noise, seed});
      expect(totalsOf(fixes).distanceNm).toBeLessThan(0.05);
    }
  });

  test('an hour’s drift at 1 kn is a mile', () => {
    const {distanceNm} = totalsOf(fixesAlong(eastAt(1), 3600, noise));
    expect(errorOf(distanceNm, 1)).toBeLessThan(0.05);
  });
});

test.each([
  [120, {}],
  [120, {noiseM: 1.5, memoryS: 60}],
  [600, {noiseM: 3, memoryS: 60, reportsSpeed: true}],
])(
  '%d s of circles of 6 m radius keep their distance with %o',
  (forS, noise) => {
    const {distanceNm} = totalsOf(fixesAlong(circlingAt(3, 6), forS, noise));
    expect(errorOf(distanceNm, nmOf(3, forS))).toBeLessThan(0.08);
  },
);

test.each([
  [0.3, 0.3],
  [0.2, 0.37],
  [0.7, 0.5],
  [0.15, 0.1],
])(
  'an hour of jitter that swings smoothly, at %d and %d radians a second, is no sailing',
  (eastRate, northRate) => {
    const swing = atS => ({
      x: 5 * Math.sin(atS * eastRate),
      y: 5 * Math.cos(atS * northRate),
    });
    const {distanceNm, maxSogKn} = totalsOf(fixesAlong(swing, 3600));
    expect(distanceNm).toBeLessThan(0.01);
    expect(maxSogKn).toBe(0);
  },
);

test.each([0.1, 1, 7])('a foiler at 48 kn, with a fix every %d s', everyS => {
  const totals = totalsOf(
    fixesAlong(eastAt(48), 700, {everyS, noiseM: 1.5, memoryS: 60}),
  );
  expect(errorOf(totals.distanceNm, nmOf(48, 700))).toBeLessThan(0.005);
  expect(errorOf(totals.maxSogKn, 48)).toBeLessThan(0.04);
});

test.each(
  (['cruiser', 'dinghy', 'foiler'] as const).flatMap(boat =>
    [1, 5].map(fixIntervalS => ({boat, fixIntervalS})),
  ),
)('a race is measured within 3%% from positions alone: %o', options => {
  const {track, truth} = simulateSail({
    script: [
      ...beatSteps(8, 90, options.boat),
      ...runSteps(4, 90, options.boat),
    ],
    positionsOnly: true,
    ...options,
  });
  const {distanceNm} = trackTotals(cleanTrack(track))!;
  expect(errorOf(distanceNm, truth.distanceNm)).toBeLessThan(0.03);
});

test('an hour at the mooring with a poor signal is under 0.05 nm', () => {
  const fixes = fixesAlong(eastAt(0), 3600, {noiseM: 15, memoryS: 20});
  expect(
    totalsOf(fixes.map(fix => ({...fix, accuracyM: 30}))).distanceNm,
  ).toBeLessThan(0.05);
});

test('179.999 to -179.999 at 17° S is 213 m', () => {
  const origin = {lat: -17, lon: 179.999};
  const fixes = fixesAlong(atS => ({x: atS * 4.2534, y: 0}), 50, {
    origin,
    everyS: 50,
  });
  expect(fixes[1].lon).toBeCloseTo(-179.999, 5);
  expect(totalsOf(fixes).distanceNm * 1852).toBeCloseTo(213, 0);
});

describe('top speed', () => {
  const sail = fixesAlong(eastAt(5), 120, {reportsSpeed: true});

  test('ignores a receiver that slides to a new place at 110 kn', () => {
    const fixes = fixesAlong(
      atS => ({...eastAt(5)(atS), y: 57 * Math.min(9, Math.max(0, atS - 100))}),
      300,
    );
    expect(totalsOf(fixes).maxSogKn).toBeLessThan(6);
  });

  test('ignores one wild reading', () => {
    const fixes = sail.with(60, {...sail[60], sogKn: 12});
    expect(totalsOf(fixes).maxSogKn).toBeCloseTo(5, 1);
  });

  test.each([0, 60])(
    'comes from positions when the phone says %d kn at 5',
    sogKn => {
      expect(totalsOf(sail.map(fix => ({...fix, sogKn})))).toMatchObject({
        maxSogKn: expect.closeTo(5, 1),
        distanceNm: expect.closeTo(nmOf(5, 120), 3),
      });
    },
  );
});

test('no fixes have no totals, and one has zeros', () => {
  expect(trackTotals([emptySegment()])).toBeNull();
  expect(totalsOf(fixesAlong(eastAt(5), 0))).toEqual({
    startedAt: '2025-06-14T13:00:00.000Z',
    endedAt: '2025-06-14T13:00:00.000Z',
    points: 1,
    durationS: 0,
    distanceNm: 0,
    maxSogKn: 0,
  });
});

describe('the odometer', () => {
  test('agrees with the saved sail, and never runs backwards', () => {
    const fixes = fixesAlong(circlingAt(4, 80), 900, {
      noiseM: 2,
      memoryS: 30,
    }).toSpliced(300, 90);
    const steps = fixes.map(createOdometer().add);
    const distances = steps.map(step => step!.distanceNm);
    expect(distances.at(-1)).toBeCloseTo(totalsOf(fixes).distanceNm, 9);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(
      steps.flatMap((step, i) => (step!.startsSegment ? [i] : [])),
    ).toEqual([0, 300]);
  });

  test('works out speed and course, and shows none at rest', () => {
    const last = kn =>
      fixesAlong(eastAt(kn), 60, {noiseM: 1, memoryS: 60})
        .map(createOdometer().add)
        .at(-1)!;
    expect(errorOf(last(6).sogKn, 6)).toBeLessThan(0.1);
    expect(errorOf(last(6).cogDeg, 90)).toBeLessThan(0.1);
    expect(last(0)).toMatchObject({sogKn: 0, cogDeg: null});
  });

  test('follows a jump within seconds, without counting it', () => {
    const steps = fixesAlong(
      atS => ({...eastAt(6)(atS), y: atS < 100 ? 0 : 300}),
      200,
    ).map(createOdometer().add);
    expect(steps.filter(step => !step)).toHaveLength(5);
    expect(steps.at(-1)!.distanceNm).toBeCloseTo(nmOf(6, 194), 3);
  });

  test('does not count a tow during a pause', () => {
    const fixes = fixesAlong(eastAt(6), 250);
    const odometer = createOdometer();
    fixes.slice(0, 101).forEach(odometer.add);
    odometer.breakLine();
    expect(odometer.add(fixes[50])).toBeNull();
    const steps = fixes.slice(150).map(odometer.add);
    expect(steps[0]!.startsSegment).toBe(true);
    expect(steps.at(-1)!.distanceNm).toBeCloseTo(nmOf(6, 200), 3);
  });
});

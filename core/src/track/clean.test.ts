import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {destination} from '../geo';
import {DAY_MS} from '../time';
import {
  BREAK_MS,
  cleanTrack,
  createOdometer,
  type Fix,
  pointCount,
  trackTotals,
} from '.';
import {eastAt, fixesAlong, nmOf, segmentOf} from './testing';

const sail = fixesAlong(eastAt(5), 600);
const moved = (fix, metres) => ({...fix, ...destination(fix, 0, metres)});
const changing = (from, to, change) =>
  sail.map((fix, i) => (i >= from && i <= to ? change(fix) : fix));
const cleaned = fixes => cleanTrack([segmentOf(fixes)], BREAK_MS);
const lengths = track => track.map(({t}) => t.length);

describe('a bad fix adds no distance or top speed', () => {
  const faults = {
    'accuracy over 50 m': fix => ({...moved(fix, 25), accuracyM: 51}),
    '0,0': fix => ({...fix, lat: 0, lon: 0}),
    'not a number': fix => ({...fix, lat: NaN}),
    '5 km off': fix => ({...moved(fix, 5000), sogKn: 90}),
    '100 m off': fix => moved(fix, 100),
    'a day ahead': fix => ({...fix, t: fix.t + DAY_MS}),
    'a day behind': fix => ({...fix, t: fix.t - DAY_MS}),
  };
  const places = [
    ['first', 0, 0],
    ['second', 1, 1],
    ['in the middle', 300, 300],
    ['last', 600, 600],
  ];
  const cases: [string, Fix[]][] = [
    ...Object.entries(faults).flatMap(([fault, change]) =>
      places.map(([place, from, to]): [string, Fix[]] => [
        `${fault}, ${place}`,
        changing(from, to, change),
      ]),
    ),
    ['5 km off for 20 s', changing(300, 320, faults['5 km off'])],
    ['5 km off for the first 20 s', changing(0, 20, faults['5 km off'])],
    ['every fix twice', sail.flatMap(fix => [fix, moved(fix, 10)])],
    [
      'a minute replayed',
      [...sail.slice(0, 400), ...sail.slice(200, 260), ...sail.slice(400)],
    ],
    [
      'a late fix',
      [
        ...sail.slice(0, 400),
        {...sail[100], t: sail[100].t + 1},
        ...sail.slice(400),
      ],
    ],
  ];

  test.each(cases)('%s', (_, fixes) => {
    const track = cleaned(fixes);
    const {distanceNm, maxSogKn, points} = trackTotals(track)!;
    expect(distanceNm).toBeLessThan(nmOf(5, 601));
    expect(distanceNm).toBeGreaterThan(nmOf(5, 575));
    expect(maxSogKn).toBeCloseTo(5, 1);
    expect(points).toBeGreaterThan(575);
    expect(new Set(track.flatMap(({lat}) => lat))).toEqual(
      new Set([sail[0].lat]),
    );
  });

  test.each(cases)('%s, on the odometer', (_, fixes) => {
    const steps = fixes.map(createOdometer().add).filter(step => step !== null);
    expect(steps.at(-1)!.distanceNm).toBeLessThan(nmOf(5, 601));
    expect(steps.at(-1)!.distanceNm).toBeGreaterThan(nmOf(5, 555));
    expect(
      Math.max(...steps.map(step => step.sogKn).filter(kn => kn !== 90)),
    ).toBeCloseTo(5, 1);
  });
});

describe('breaks', () => {
  const without = (from, count) => sail.toSpliced(from, count);

  test('a gap of 60 s is a break, and one of 59 s is not', () => {
    expect(lengths(cleaned(without(100, 59)))).toEqual([100, 442]);
    expect(lengths(cleaned(without(100, 58)))).toEqual([543]);
    expect(trackTotals(cleaned(without(100, 59)))).toMatchObject({
      durationS: 540,
      distanceNm: expect.closeTo(nmOf(5, 540), 3),
    });
  });

  test('a track that came with a plain dropout inside a segment breaks there too', () => {
    expect(lengths(cleanTrack([segmentOf(without(100, 59))]))).toEqual([
      100, 442,
    ]);
  });

  test('a jump that lasts is a break, and loses no fix', () => {
    const track = cleaned(changing(300, 600, fix => moved(fix, 500)));
    expect(lengths(track)).toEqual([300, 301]);
  });

  test.each([55, 60, 120, 600, 3600])(
    'a tracker that reports every %d s keeps its line through a missed report',
    everyS => {
      const fixes = fixesAlong(eastAt(6), everyS * 30, {everyS});
      const track = cleaned(fixes.toSpliced(10, 1));
      expect(lengths(track)).toEqual([30]);
      expect(trackTotals(track)!.distanceNm).toBeCloseTo(nmOf(6, everyS * 30));
    },
  );

  test('such a tracker still has spikes and dropouts', () => {
    const fixes = fixesAlong(eastAt(6), 7200, {everyS: 60});
    fixes[10] = moved(fixes[10], 5000);
    expect(lengths(cleaned(fixes.toSpliced(30, 60)))).toEqual([29, 31]);
  });

  test('segments given apart stay apart, and overlaps count once', () => {
    const parts = [
      [0, 200],
      [200, 400],
      [350, 601],
    ];
    const track = cleanTrack(parts.map(part => segmentOf(sail.slice(...part))));
    expect(lengths(track)).toEqual([200, 200, 201]);
  });
});

test('a foiler accelerating to 50 kn and a drive at 130 km/h lose no fix', () => {
  const takeOff = atS => ({
    x: atS < 10 ? 1.28 * atS ** 2 : 25.6 * (atS - 5),
    y: 0,
  });
  for (const path of [takeOff, eastAt(70)]) {
    expect(lengths(cleaned(fixesAlong(path, 300, {noiseM: 3})))).toEqual([301]);
  }
});

test('a speed or course of -1 is unknown', () => {
  const [segment] = cleaned(
    changing(0, 600, fix => ({...fix, sogKn: -1, cogDeg: -1})),
  );
  expect(new Set([...segment.sogKn, ...segment.cogDeg])).toEqual(
    new Set([null]),
  );
});

test('any fixes clean to a track in order, with finite totals, that cleans to itself', () => {
  const step = fc.record({
    dtS: fc.constantFrom(-200, 0, 0.2, 1, 1, 1, 1, 5, 45, 60, 300, 9000),
    hopM: fc.constantFrom(0, 3, 3, 3, 3, 40, 200, -200, 5000, -5000),
    accuracyM: fc.constantFrom(null, 5, 5, 5, 80),
    sogKn: fc.constantFrom(null, 0, 5, -1, NaN, 1e9),
  });
  const steps = fc.array(step, {maxLength: 80, size: 'max'});
  fc.assert(
    fc.property(fc.array(steps, {maxLength: 3}), segments => {
      let fix = sail[0];
      const given = segments.map(list =>
        segmentOf(
          list.map(({dtS, hopM, ...rest}) => {
            fix = {...moved(fix, hopM), ...rest, t: fix.t + dtS * 1000};
            return fix;
          }),
        ),
      );
      const track = cleanTrack(given);
      const times = track.flatMap(({t}) => t);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
      expect(cleanTrack(track)).toEqual(track);
      const totals = trackTotals(track);
      expect(totals === null).toBe(pointCount(track) === 0);
      expect(Object.values(totals ?? {})).not.toContain(NaN);
    }),
    {seed: 1, numRuns: 1000},
  );
});

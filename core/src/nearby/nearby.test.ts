import fc from 'fast-check';
import {expect, test} from 'vitest';
import {destination, type LatLon} from '../geo';
import {segmentThrough, straightRun} from '../privacy/testing';
import {HOUR_MS, MINUTE_MS} from '../time';
import {
  outlineOf,
  shiftTrack,
  sliceSegment,
  type Track,
  trackTotals,
} from '../track';
import {
  LONGEST_VISIT_MS,
  presenceOf,
  secondsTogether,
  seemTogether,
  visitsOf,
} from '.';

const BAY = {lat: 38.68, lon: -9.42};
const NOON = Date.UTC(2026, 5, 1, 12);

/** At 6 kn. */
const run = (
  from: LatLon,
  {courseDeg = 0, minutes = 60, startMs = NOON, stepS = 10} = {},
): Track => [
  segmentThrough(
    straightRun(from, courseDeg, (minutes * 60 - 1) * 3, stepS * 3),
    startMs,
    stepS * 1000,
  ),
];

const together = (one: Track, other: Track) =>
  secondsTogether(presenceOf(one), presenceOf(other)) / 60;

test.each([
  ['abreast', run(destination(BAY, 90, 900)), 60],
  ['a mile apart', run(destination(BAY, 90, 1852)), 0],
  ['on the same line an hour later', run(BAY, {startMs: NOON + HOUR_MS}), 0],
  ['passing', run(destination(BAY, 0, 10_000), {courseDeg: 180}), 0],
  ['abreast for a four-minute sail', run(BAY, {minutes: 4}), 4],
  ['with a fix every five minutes', run(BAY, {stepS: 300}), 56],
])('minutes together %s', (_, other, minutes) => {
  expect(together(run(BAY), other)).toBe(minutes);
  expect(together(other, run(BAY))).toBe(minutes);
});

test('a boat is not held in place across a cut', () => {
  const [whole] = run(BAY);
  const cut = [sliceSegment(whole, 0, 60), sliceSegment(whole, 120, 180)];

  expect(together([whole], cut)).toBe(20);
});

test('any parts of two tracks that are together share a visit, anywhere and on any clock', () => {
  const trips = fc.record({
    courseDeg: fc.integer({min: 0, max: 359}),
    minutes: fc.integer({min: 1, max: 30}),
    startMs: fc.integer({min: NOON, max: NOON + 6 * MINUTE_MS}),
    stepS: fc.constantFrom(20, 300),
  });
  const corners = fc.record({
    lat: fc.constantFrom(0, 38.75, -55, 80),
    lon: fc.constantFrom(0, -9.5, 180),
  });
  let met = 0;
  fc.assert(
    fc.property(corners, trips, trips, fc.nat(HOUR_MS), (at, a, b, byMs) => {
      const [one, other] = [a, b].map(trip =>
        run(destination(at, trip.courseDeg, 490), trip),
      );
      const meet = visitsOf(one).some(mine =>
        visitsOf(other).some(
          ({square, fromMs, toMs}) =>
            square === mine.square &&
            fromMs <= mine.toMs &&
            toMs >= mine.fromMs,
        ),
      );
      const minutes = together(shiftTrack(one, byMs), shiftTrack(other, byMs));
      met += Number(minutes > 0);
      return meet || minutes === 0;
    }),
    {seed: 1, numRuns: 1000},
  );
  expect(met).toBeGreaterThan(50);
});

test('a long stay in one square is several visits', () => {
  const stay = [segmentThrough(Array(25).fill(BAY), NOON, HOUR_MS)];
  const lengths = visitsOf(stay).map(({fromMs, toMs}) => toMs - fromMs);

  expect(lengths).toHaveLength(5);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(LONGEST_VISIT_MS);
});

test.each([
  ['abreast', run(destination(BAY, 90, 900)), true],
  ['a mile apart', run(destination(BAY, 90, 1852)), false],
  ['out for a part of it', run(BAY, {minutes: 15}), true],
  ['20 minutes later', run(BAY, {startMs: NOON + 20 * MINUTE_MS}), true],
  ['40 minutes later', run(BAY, {startMs: NOON + 40 * MINUTE_MS}), false],
  ['the next day', run(BAY, {startMs: NOON + 24 * HOUR_MS}), false],
  ['from the same harbour the other way', run(BAY, {courseDeg: 180}), false],
])('by their listed outlines, a sail and one %s', (_, track, expected) => {
  const [one, other] = [run(BAY), track].map(each => ({
    ...trackTotals(each)!,
    outline: outlineOf(each),
  }));

  expect([seemTogether(one, other), seemTogether(other, one)]).toEqual([
    expected,
    expected,
  ]);
});

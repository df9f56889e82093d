import {clockTicks} from '../ui/charts/clockTicks';

const HOUR_MS = 3_600_000;

const ticksOf = (from, to, most, aheadH) =>
  clockTicks(
    {fromMs: Date.parse(from), toMs: Date.parse(to)},
    most,
    aheadH * HOUR_MS,
  ).ticks.map(t => new Date(t).toISOString().slice(8, 16));

it('puts ticks on the round times of the clock where the boat sailed', () => {
  // Kathmandu is 5:45 ahead.
  expect(ticksOf('2026-06-01T04:00Z', '2026-06-01T07:00Z', 4, 5.75)).toEqual([
    '01T04:15',
    '01T05:15',
    '01T06:15',
  ]);
});

it('gives a passage its midnights, and no more than fit', () => {
  expect(ticksOf('2026-06-01T12:00Z', '2026-06-04T12:00Z', 3, -4)).toEqual([
    '02T04:00',
    '03T04:00',
    '04T04:00',
  ]);
  expect(ticksOf('2026-06-01T12:00Z', '2026-06-29T12:00Z', 4, 0)).toHaveLength(
    4,
  );
});

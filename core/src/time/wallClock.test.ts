import {expect, test} from 'vitest';
import {fromWallClock, toWallClock} from '.';

test.each([
  ['America/Toronto', '2023-07-14T21:59:42.018Z', '2023-07-14T17:59:42.018Z'],
  ['Asia/Kathmandu', '2024-12-31T18:15:00Z', '2025-01-01T00:00:00Z'],
  // Either side of the hour that Sydney skips.
  ['Australia/Sydney', '2025-10-04T15:30:00Z', '2025-10-05T01:30:00Z'],
  ['Australia/Sydney', '2025-10-04T16:30:00Z', '2025-10-05T03:30:00Z'],
])('in %s, %s reads %s', (zone, utc, wall) => {
  expect(toWallClock(Date.parse(utc), zone)).toBe(Date.parse(wall));
  expect(fromWallClock(Date.parse(wall), zone)).toBe(Date.parse(utc));
});

import {expect, test} from 'vitest';
import {destination} from '../geo';
import {simplifyTrack} from '../track';
import {simplifyVisible} from './simplify';
import {linesOf, nearestApproachM, segmentThrough} from './testing';

test('a simplified line goes round a circle that the boat went round', () => {
  const center = {lat: 38.69, lon: -9.42};
  const halfTurn = Array.from({length: 181}, (_, deg) =>
    destination(center, deg, 520),
  );
  const track = [segmentThrough(halfTurn)];
  const lines = linesOf(simplifyVisible(track, 3, [{center, radiusM: 500}]));

  expect(
    nearestApproachM(linesOf(simplifyTrack(track, 3)), center),
  ).toBeLessThan(400);
  expect(nearestApproachM(lines, center)).toBeGreaterThan(500);
  expect(lines).toHaveLength(1);
  expect(lines[0].length).toBeLessThan(12);
});

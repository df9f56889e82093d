import {describe, expect, test} from 'vitest';
import {distanceM} from '../geo';
import {sampleSail} from '../simulator';
import {
  courseAt,
  fixAt,
  outlineLines,
  outlineOf,
  pointCount,
  positionAt,
  simplifyTrack,
  sliceTrack,
  trackBounds,
} from '.';
import {eastAt, fixesAlong, segmentOf, START_MS} from './testing';

const fixes = fixesAlong(eastAt(5), 100, {everyS: 10, reportsSpeed: true});
const paused = [segmentOf(fixes.slice(0, 4)), segmentOf(fixes.slice(6))];
const acrossTheDateLine = [
  segmentOf([
    {...fixes[0], lat: -17, lon: 179.999, cogDeg: 350},
    {...fixes[5], lat: -17.001, lon: -179.997, cogDeg: 30},
  ]),
];

test('sliceTrack keeps both ends and the break', () => {
  const slice = (from, to) =>
    sliceTrack(paused, {
      from: `2025-06-14T13:${from}Z`,
      to: `2025-06-14T13:${to}Z`,
    });
  expect(slice('00:20', '01:00')).toEqual([
    segmentOf(fixes.slice(2, 4)),
    segmentOf([fixes[6]]),
  ]);
  expect(slice('00:31', '00:59')).toEqual([]);
});

describe('positionAt', () => {
  test('is the fix itself at its time, and nothing outside a segment', () => {
    expect(positionAt(paused, START_MS)).toEqual(fixes[0]);
    expect(positionAt(paused, START_MS + 100_000)).toEqual(fixes[10]);
    for (const afterMs of [-1, 45_000, 100_001]) {
      expect(positionAt(paused, START_MS + afterMs)).toBeNull();
    }
  });

  test('goes the short way over the antimeridian and through north', () => {
    expect(positionAt(acrossTheDateLine, START_MS + 25_000)).toMatchObject({
      lat: expect.closeTo(-17.0005, 6),
      lon: expect.closeTo(-179.999, 6),
      cogDeg: expect.closeTo(10),
    });
  });
});

test.each([1, 600])('courseAt needs only positions, %d s apart', everyS => {
  const track = [segmentOf(fixesAlong(eastAt(5), 3 * everyS, {everyS}))];
  for (const afterS of [0, 1.5 * everyS, 3 * everyS]) {
    const fix = positionAt(track, START_MS + afterS * 1000);
    expect(courseAt(track, fix!)).toBeCloseTo(90, 0);
  }
});

test('trackBounds is narrow across the antimeridian', () => {
  expect(trackBounds(acrossTheDateLine)).toEqual({
    south: -17.001,
    north: -17,
    west: 179.999,
    east: expect.closeTo(180.003, 6),
  });
  expect(trackBounds([])).toBeNull();
});

describe('simplifyTrack', () => {
  test('keeps the corners of a beat', () => {
    const zigzag = atS => ({x: 2 * Math.abs((atS % 200) - 100), y: 2 * atS});
    const beat = fixesAlong(zigzag, 600);
    expect(simplifyTrack([segmentOf(beat)], 7)).toEqual([
      segmentOf(beat.filter((_, i) => i % 100 === 0)),
    ]);
  });

  test('keeps each segment’s ends, or drops the shortest when there is no room', () => {
    const ends = (...indexes) => segmentOf(indexes.map(i => fixes[i]));
    expect(simplifyTrack(paused, 4)).toEqual([ends(0, 3), ends(6, 10)]);
    expect(simplifyTrack(paused, 2)).toEqual([ends(6, 10)]);
    expect(simplifyTrack(paused, 9)).toBe(paused);
  });
});

test('an outline is about a kilobyte, and lies on the track', () => {
  const {track} = sampleSail();
  const json = JSON.stringify(outlineOf(track));
  expect(json.length).toBeLessThan(1200);
  const [line] = outlineLines(JSON.parse(json));
  const simple = simplifyTrack(track, 120);
  expect(line).toHaveLength(pointCount(simple));
  line.forEach((point, i) =>
    expect(distanceM(point, fixAt(simple[0], i))).toBeLessThan(1),
  );
});

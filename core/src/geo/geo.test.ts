import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  bearingDeg,
  closestFraction,
  destination,
  directionDeg,
  distanceM,
  distanceToSegmentM,
  EARTH_RADIUS_M,
  meanDirectionDeg,
  planeAt,
  RAD_PER_DEG,
  wrap180,
  wrap360,
} from '.';

const between = (min, max) => fc.double({min, max, noNaN: true});
const position = fc.record({lat: between(-80, 80), lon: between(-180, 180)});
const seeded = {seed: 1};

// The worked example of Ed Williams's Aviation Formulary: 0.623585 rad, leaving on 66°.
const LAX = {lat: 33 + 57 / 60, lon: -(118 + 24 / 60)};
const JFK = {lat: 40 + 38 / 60, lon: -(73 + 47 / 60)};

/** By the chord between points in space, which shares no formula with the haversine. */
const byChordM = (...ends) => {
  const [a, b] = ends.map(({lat, lon}) => [
    Math.cos(lat * RAD_PER_DEG) * Math.cos(lon * RAD_PER_DEG),
    Math.cos(lat * RAD_PER_DEG) * Math.sin(lon * RAD_PER_DEG),
    Math.sin(lat * RAD_PER_DEG),
  ]);
  const chord = Math.hypot(...a.map((value, i) => value - b[i]));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord / 2));
};

describe('on the sphere', () => {
  test('Los Angeles to New York', () => {
    expect(distanceM(LAX, JFK) / EARTH_RADIUS_M).toBeCloseTo(0.623585, 5);
    expect(bearingDeg(LAX, JFK)).toBeCloseTo(66, 0);
  });

  test('179.999 to -179.999 at 17° S is 213 m east', () => {
    const [west, east] = [179.999, -179.999].map(lon => ({lat: -17, lon}));
    expect(distanceM(west, east)).toBeCloseTo(213, 0);
    expect(bearingDeg(west, east)).toBeCloseTo(90, 2);
  });

  test('distance agrees with the chord', () => {
    fc.assert(
      fc.property(position, position, (a, b) => {
        expect(distanceM(a, b)).toBeCloseTo(byChordM(a, b), 0);
      }),
      seeded,
    );
  });

  test('a destination lies at its distance, on its course', () => {
    fc.assert(
      fc.property(
        position,
        between(0, 360),
        between(1, 1e6),
        (from, deg, m) => {
          const to = destination(from, deg, m);
          expect(byChordM(from, to)).toBeCloseTo(m, 2);
          expect(wrap180(bearingDeg(from, to) - deg)).toBeCloseTo(0, 3);
        },
      ),
      seeded,
    );
  });
});

describe('on a plane', () => {
  test('distances over a race course are within a metre, and points map back', () => {
    fc.assert(
      fc.property(
        position,
        between(0, 360),
        between(0, 2000),
        (from, deg, m) => {
          const to = destination(from, deg, m);
          const plane = planeAt(from);
          const point = plane.toPoint(to);
          expect(Math.abs(Math.hypot(point.x, point.y) - m)).toBeLessThan(1);
          expect(byChordM(plane.toLatLon(point), to)).toBeLessThan(0.001);
        },
      ),
      seeded,
    );
  });

  test.each([
    [{x: 4, y: 3}, 0.4, 3],
    [{x: -3, y: 4}, 0, 5],
    [{x: 22, y: -5}, 1, 13],
  ])('%o is nearest at %d of a 10 m segment, %d m off', (point, share, m) => {
    const [a, b] = [0, 10].map(x => ({x, y: 0}));
    expect(closestFraction(point, a, b)).toBeCloseTo(share);
    expect(distanceToSegmentM(point, a, b)).toBeCloseTo(m);
  });

  test('a segment of no length is a point', () => {
    const end = {x: 1, y: 1};
    expect(distanceToSegmentM({x: 4, y: 5}, end, end)).toBe(5);
  });
});

describe('angles', () => {
  test('wrap', () => {
    expect([-10, 360, 725].map(wrap360)).toEqual([350, 0, 5]);
    expect([180, -190, 350, 20].map(wrap180)).toEqual([-180, 170, -10, 20]);
  });

  test('directions are a compass’s, and average across north', () => {
    expect(directionDeg(-1, 0)).toBe(270);
    expect(meanDirectionDeg([350, 20])).toBeCloseTo(5);
  });
});

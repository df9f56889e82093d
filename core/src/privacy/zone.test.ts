import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {destination, distanceM} from '../geo';
import {crossesHidden, isHidden} from './circles';
import {cutTrack} from './cut';
import {fitCircleCenter, linesOf, segmentThrough, straightRun} from './testing';
import {
  allZones,
  drawZoneOffset,
  hiddenCircles,
  HOME_ZONE_ID,
  withoutZone,
  withZone,
  type ZoneSettings,
} from './zone';

const home = {lat: 38.69, lon: -9.42};
const offsetFrom = (...draws) => drawZoneOffset(() => draws.pop());
const unit = fc.double({min: 0, max: 1, maxExcluded: true, noNaN: true});

test('the offset is 50 to 150 m long, and the hidden circle covers the chosen one', () => {
  fc.assert(
    fc.property(
      unit,
      unit,
      fc.constantFrom(home, {lat: 70, lon: 19}, {lat: -16.8, lon: 179.9995}),
      fc.integer({min: 200, max: 2000}),
      (first, second, privacyCenter, privacyRadiusM) => {
        const privacyOffset = offsetFrom(first, second);
        const circles = hiddenCircles({
          privacyCenter,
          privacyRadiusM,
          privacyOffset,
        });
        const movedM = distanceM(privacyCenter, circles[0].center);
        expect(movedM).toBeGreaterThan(49.99);
        expect(movedM).toBeLessThan(150.01);
        for (let deg = 0; deg < 360; deg += 5) {
          const edge = destination(privacyCenter, deg, privacyRadiusM - 0.01);
          expect(isHidden(edge, circles)).toBe(true);
        }
      },
    ),
    {seed: 1},
  );
});

test('an account with no zone hides nothing', () => {
  const account = {
    privacyCenter: null,
    privacyRadiusM: 500,
    privacyOffset: offsetFrom(0, 0),
  };
  expect(hiddenCircles(account, null)).toEqual([]);
});

test('a line on the far side of the world does not cross the circle', () => {
  const circles = [{center: {lat: 10, lon: 0}, radiusM: 500}];
  expect(
    crossesHidden({lat: 10, lon: 179.999}, {lat: 10, lon: -179.999}, circles),
  ).toBe(false);
});

test('a circle fitted to the cut ends of 30 sails misses the centre, whatever the radius', () => {
  const privacyOffset = offsetFrom(0.3, 0.1);
  const fit = privacyRadiusM => {
    const circles = hiddenCircles({
      privacyCenter: home,
      privacyRadiusM,
      privacyOffset,
    });
    const ends = Array.from({length: 30}, (_, i) => {
      const sail = [segmentThrough(straightRun(home, i * 12, 1500, 2))];
      return linesOf(cutTrack(sail, circles))[0][0];
    });
    return fitCircleCenter(ends);
  };
  expect(distanceM(fit(500), home)).toBeGreaterThan(50);
  expect(distanceM(fit(500), fit(1000))).toBeLessThan(2);
});

describe('further zones', () => {
  const horta = {lat: 38.531, lon: -28.625};
  const [homeOffset, first, second] = [0.1, 0.4, 0.7].map(n =>
    offsetFrom(n, n),
  );
  const settled: ZoneSettings = {
    privacyCenter: home,
    privacyRadiusM: 500,
    privacyOffset: homeOffset,
  };
  const at = (center, offset) => ({center, offset, radiusM: 300, name: null});
  const offsets = account => allZones(account).map(({offset}) => offset);
  const away = withZone(settled, 'a', at(horta, first));

  test("have offsets of their own, and leave the home port's circle as it was", () => {
    const three = withZone(away, 'b', at({lat: 32.6, lon: -16.9}, second));

    expect(offsets(three)).toEqual([homeOffset, first, second]);
    expect(hiddenCircles(three)[0]).toEqual(hiddenCircles(settled)[0]);
  });

  test('keep their offset when moved, however far', () => {
    expect(offsets(withZone(away, 'a', at({lat: 0, lon: 0}, second)))).toEqual([
      homeOffset,
      first,
    ]);
  });

  test('get the same offset each time that one is deleted and added again nearby', () => {
    let account = away;
    for (let step = 1; step <= 10; step++) {
      const center = destination(horta, 90, step * 900);
      account = withZone(withoutZone(account, 'a'), 'a', at(center, second));
      expect(offsets(account)).toEqual([homeOffset, first]);
    }
  });

  test('share the offset of another zone about the same berth, whichever came first', () => {
    const besideHome = at(destination(home, 0, 80), second);

    expect(offsets(withZone(settled, 'b', besideHome))).toEqual([
      homeOffset,
      homeOffset,
    ]);
    const moved = withZone(away, HOME_ZONE_ID, at(horta, second));
    expect(offsets(moved)).toEqual([first, first]);
    expect(
      hiddenCircles(
        withZone(moved, HOME_ZONE_ID, {...at(home, second), radiusM: 500}),
      ),
    ).toEqual(hiddenCircles(away));
  });
});

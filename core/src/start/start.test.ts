import {describe, expect, it} from 'vitest';
import {
  approachTo,
  cueAt,
  favouredEnd,
  lineFrame,
  secondsToGun,
  syncedGunMs,
  timeToBurnS,
} from '.';

// Laid out without core/geo: a degree of latitude is 111,195 m, and one of longitude that × cos(lat).
const grid = (lat: number, lon: number) => (eastM: number, northM: number) => {
  const east = lon + eastM / (111_195 * Math.cos((lat * Math.PI) / 180));
  return {lat: lat + northM / 111_195, lon: east >= 180 ? east - 360 : east};
};

describe.each([
  ['Cascais', grid(38.68, -9.42)],
  ['Sydney', grid(-33.85, 151.26)],
  ['Taveuni, across the antimeridian', grid(-16.8, 179.9995)],
  ['Tromsø', grid(69.7, 18.9)],
])('a 200 m line from west to east at %s', (_, at) => {
  const line = {pin: at(0, 0), boat: at(200, 0)};
  const frame = lineFrame(line);
  const sailing = (eastM: number, northM: number, cogDeg: number, sogKn = 5) =>
    approachTo(frame, {...at(eastM, northM), cogDeg, sogKn}, 0);

  it.each([
    ['between the ends', 80, -30, 30],
    ['over the line', 80, 12, -12],
    ['beyond the pin', -30, -40, 50],
    ['beyond the boat', 205, -12, 13],
    ['beyond the boat on the course side', 208, 15, -17],
  ])('measures the distance %s', (_name, eastM, northM, expectedM) => {
    expect(frame.distanceM(at(eastM, northM))).toBeCloseTo(expectedM, 1);
  });

  it('takes the course side from the wind when the boat is the port end', () => {
    const southerly = lineFrame(line, 170);
    expect(southerly.pinOnLeft).toBe(false);
    expect(southerly.courseDeg).toBeCloseTo(180, 1);
    expect(southerly.distanceM(at(80, 12))).toBeCloseTo(12, 1);
    expect(southerly.toPoint(at(150, 12)).x).toBeCloseTo(50, 1);
  });

  it('keeps the usual side at a reaching start', () => {
    expect(lineFrame(line, 100).distanceM(at(80, 12))).toBeCloseTo(-12, 1);
  });

  it('measures from the bow', () => {
    const phone = {...at(100, -20), sogKn: 4};
    const bowM = (cogDeg: number | null) =>
      approachTo(frame, {...phone, cogDeg}, 5).distanceM;
    expect(bowM(0)).toBeCloseTo(15, 1);
    expect(bowM(60)).toBeCloseTo(17.5, 1);
    expect(bowM(180)).toBeCloseTo(25, 1);
    expect(bowM(null)).toBeCloseTo(20, 1);
  });

  it('times the approach by the closing speed', () => {
    // 5 kn is 2.572 m/s.
    expect(sailing(100, -50, 0).timeToLineS).toBeCloseTo(19.44, 1);
    expect(sailing(100, -50, 300).timeToLineS).toBeCloseTo(38.88, 1);
    // Straight at the pin, along a 3-4-5 triangle.
    expect(sailing(-30, -40, 36.87).timeToLineS).toBeCloseTo(19.44, 1);
    expect(sailing(100, 10, 180).timeToLineS).toBeCloseTo(3.89, 1);
  });

  it('gives no time at 0.2 kn or less', () => {
    expect(sailing(100, -50, 90).timeToLineS).toBeNull();
    expect(sailing(100, -50, 180).timeToLineS).toBeNull();
    expect(sailing(100, -50, 0, 0.2).timeToLineS).toBeNull();
    expect(sailing(100, -50, 0, 0.21).timeToLineS).not.toBeNull();
  });

  it('gives the time to burn only before the line and the gun', () => {
    expect(timeToBurnS(sailing(100, -50, 0), 30)).toBeCloseTo(10.56, 1);
    expect(timeToBurnS(sailing(100, -50, 0), 10)).toBeCloseTo(-9.44, 1);
    expect(timeToBurnS(sailing(100, -50, 0), 0)).toBeNull();
    expect(timeToBurnS(sailing(100, 10, 180), 30)).toBeNull();
  });

  it.each([
    [10, 'boat', 34.7],
    [350, 'pin', 34.7],
    [30, 'boat', 100],
    [190, 'pin', 34.7],
    [0, null, 0],
  ])('in a wind from %i° favours %s by %d m', (windDeg, end, advantageM) => {
    expect(favouredEnd(line, windDeg)).toEqual({
      end,
      advantageM: expect.closeTo(advantageM, 1),
    });
  });

  it('finds where a hop crosses', () => {
    expect(frame.crossing(at(50, -3), at(60, 9))).toEqual({
      fraction: expect.closeTo(0.25, 3),
      toCourseSide: true,
    });
    expect(frame.crossing(at(60, 9), at(50, -3))?.toCourseSide).toBe(false);
    expect(frame.crossing(at(50, -9), at(60, -1))).toBeNull();
    expect(frame.crossing(at(210, -5), at(210, 5))).toBeNull();
    expect(frame.crossing(at(210, -5), at(210, 5), 15)).not.toBeNull();
  });

  it('measures square to a slanting line', () => {
    const slanting = lineFrame({pin: at(0, 0), boat: at(120, -160)});
    expect(slanting.lengthM).toBeCloseTo(200, 1);
    expect(slanting.courseDeg).toBeCloseTo(53.13, 1);
    expect(slanting.distanceM(at(20, -110))).toBeCloseTo(50, 1);
  });
});

describe('the countdown', () => {
  it.each([
    [252, 240],
    [228, 240],
    [275, 300],
    [20, 0],
    [-8, 0],
  ])('syncs %i s to %i s', (beforeS, afterS) => {
    const now = 1_750_000_000_123;
    const gun = syncedGunMs(now + beforeS * 1000, now);
    expect(secondsToGun(gun, now)).toBe(afterS);
  });

  it('reads 0 only once the gun has fired', () => {
    expect([1, 0, -999, -1000].map(ms => secondsToGun(ms, 0))).toEqual([
      1, 0, 0, -1,
    ]);
  });

  it('signals the minutes, the last ten seconds and the gun', () => {
    const seconds = Array.from({length: 421}, (_, i) => 300 - i);
    expect(seconds.filter(cueAt)).toEqual([
      300, 240, 180, 120, 60, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0,
    ]);
  });
});

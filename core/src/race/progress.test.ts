import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {distanceM} from '../geo';
import {courseCrosses, gateBetween} from './course';
import {advance, judge, NOT_STARTED} from './progress';
import {at, courseOf, GUN, sail, secondsFor} from './testing';

const elapsedS = (course, fixes) => {
  const {finishedAt} = judge(course, fixes);
  return finishedAt && (finishedAt - GUN) / 1000;
};
const rounded = (course, fixes) => judge(course, fixes).roundedAt.length;
const without = (fixes, position, radiusM) =>
  fixes.filter(fix => distanceM(fix, position) > radiusM);

const upAndDown = courseOf({});
const twoLaps = courseOf({marks: [at(0, 1000), at(0, -200), at(0, 1000)]});

describe('marks', () => {
  test('a mark rounded twice counts once a lap, and the line counts only at the end', () => {
    const laps: [number, number][] = [
      [0, 0],
      [0, 1000],
      [0, -200],
      [0, 1000],
      [0, -100],
    ];
    expect(rounded(twoLaps, sail(laps.slice(0, 2)))).toBe(1);
    expect(judge(twoLaps, sail(laps.slice(0, 4)))).toMatchObject({
      roundedAt: {length: 3},
      finishedAt: null,
    });
    expect(elapsedS(twoLaps, sail(laps))).toBeCloseTo(secondsFor(4400), 0);
  });

  test.each([-90, 90])('either buoy of a gate will do (%i m)', x => {
    const course = courseOf({
      marks: [gateBetween(at(-90, 1000), at(90, 1000))],
    });
    expect(
      rounded(
        course,
        sail([
          [0, 0],
          [x * 1.1, 1010],
          [x * 2, 800],
        ]),
      ),
    ).toBe(1);
  });

  test('a mark laid 30 m from where it was entered counts, even when rounded wide', () => {
    expect(
      rounded(
        upAndDown,
        sail([
          [200, 0],
          [50, 1000],
          [50, 950],
          [200, 0],
        ]),
      ),
    ).toBe(1);
    expect(
      rounded(
        upAndDown,
        sail([
          [0, 0],
          [0, 950],
          [0, 0],
        ]),
      ),
    ).toBe(1);
  });

  test('a boat that turns back well short of the mark neither rounds nor finishes', () => {
    expect(
      judge(
        upAndDown,
        sail([
          [0, 0],
          [0, 850],
          [0, -100],
        ]),
      ),
    ).toMatchObject({roundedAt: [], finishedAt: null});
  });

  test('sailing past a later mark counts for nothing', () => {
    const course = courseOf({marks: [at(0, 1000), at(0, 400)]});
    expect(
      rounded(
        course,
        sail([
          [0, 0],
          [0, 800],
        ]),
      ),
    ).toBe(0);
  });

  test('milling about before the gun counts for nothing', () => {
    const warmUp = sail(
      [
        [0, 0],
        [0, 1000],
        [0, -100],
        [0, 200],
      ],
      {fromS: -Math.round(secondsFor(2200))},
    );
    expect(judge(upAndDown, warmUp)).toMatchObject({
      roundedAt: [],
      finishedAt: null,
    });
  });

  test('at 30 kn, a mark between two fixes counts and the finish is interpolated', () => {
    const fixes = sail(
      [
        [0, 0],
        [0, 1000],
        [0, -200],
      ],
      {sogKn: 30},
    );
    expect(elapsedS(upAndDown, fixes)).toBeCloseTo(secondsFor(2000, 30), 1);
    const hop = [
      {...fixes[0], ...at(-90, 1010), t: GUN + 60_000},
      {...fixes[0], ...at(90, 1010), t: GUN + 70_000},
    ];
    expect(judge({...upAndDown, startLine: null}, hop).roundedAt).toEqual([
      GUN + 65_000,
    ]);
  });

  test('a fast boat may round wider than a slow one', () => {
    const wide = sogKn =>
      sail(
        [
          [90, 0],
          [90, 1200],
        ],
        {sogKn},
      );
    expect([rounded(upAndDown, wide(30)), rounded(upAndDown, wide(6))]).toEqual(
      [1, 0],
    );
  });

  test('a moved mark applies from that moment', () => {
    const until = new Date(GUN + 400_000).toISOString();
    const moved = courseOf({
      marks: [at(500, 1000)],
      earlierLayouts: [{...upAndDown, until}],
    });
    const toOldMark: [number, number][] = [
      [0, 0],
      [0, 1010],
    ];
    expect(rounded(moved, sail(toOldMark))).toBe(1);
    expect(rounded(moved, sail(toOldMark, {fromS: 200}))).toBe(0);
    expect(
      rounded(
        moved,
        sail(
          [
            [0, 0],
            [500, 1000],
          ],
          {fromS: 200},
        ),
      ),
    ).toBe(1);
  });
});

describe('the finish', () => {
  test.each([
    [110, true],
    [130, false],
  ])(
    'the line is 15 m longer at each end (%i m from its middle)',
    (x, finishes) => {
      const fixes = sail([
        [0, 0],
        [0, 1000],
        [x, 100],
        [x, -50],
      ]);
      expect(elapsedS(upAndDown, fixes) !== null).toBe(finishes);
    },
  );

  test('is crossed from the side of the last mark, though that mark is close to the line', () => {
    const course = courseOf({marks: [at(0, 1000), at(0, -50)]});
    const fixes = sail([
      [0, 0],
      [0, 1000],
      [0, -55],
      [0, 50],
    ]);
    expect(elapsedS(course, fixes)).toBeCloseTo(secondsFor(2110), 0);
  });

  test('can be a line of its own, with no marks before it', () => {
    const course = courseOf({
      marks: [],
      finishLine: {pin: at(50, 900), boat: at(-50, 900)},
    });
    expect(
      elapsedS(
        course,
        sail([
          [0, -20],
          [0, 1000],
        ]),
      ),
    ).toBeCloseTo(secondsFor(920), 0);
  });

  test('starting is not finishing, on a course with no marks yet', () => {
    expect(
      elapsedS(
        courseOf({marks: []}),
        sail([
          [0, -50],
          [0, 100],
          [0, -50],
        ]),
      ),
    ).toBeNull();
  });

  test('a race shortened at a mark ends alongside it', () => {
    const fixes = sail([
      [20, 0],
      [20, 1000],
      [20, -300],
    ]);
    expect(elapsedS({...twoLaps, shortenedAtMark: 1}, fixes)).toBeCloseTo(
      secondsFor(2200),
      0,
    );
  });

  test('a race shortened at a gate ends between its buoys', () => {
    const course = courseOf({
      marks: [at(0, 1000), gateBetween(at(-40, 200), at(40, 200)), at(0, 1000)],
      shortenedAtMark: 1,
    });
    expect(
      elapsedS(
        course,
        sail([
          [0, 0],
          [0, 1000],
          [0, 100],
        ]),
      ),
    ).toBeCloseTo(secondsFor(1800), 0);
  });
});

describe('a dropout', () => {
  const lap = sail([
    [0, 0],
    [300, 500],
    [0, 1000],
    [-300, 500],
    [0, -100],
  ]);

  test('across a rounding loses neither the mark nor the finish', () => {
    expect(elapsedS(upAndDown, without(lap, at(0, 1000), 400))).toBe(
      elapsedS(upAndDown, lap),
    );
  });

  test('is made up for with positions alone', () => {
    const bare = without(lap, at(0, 1000), 400).map(fix => ({
      ...fix,
      sogKn: null,
      cogDeg: null,
    }));
    expect(rounded(upAndDown, bare)).toBe(1);
  });

  test('can hide a mark and its offset mark', () => {
    const course = courseOf({marks: [at(0, 1000), at(-200, 1000)]});
    const fixes = sail([
      [0, 0],
      [0, 1000],
      [-200, 1000],
      [-200, 300],
    ]);
    expect(rounded(course, without(fixes, at(-100, 1000), 400))).toBe(2);
  });

  test('gives nothing to a boat that is still beating when it is heard again', () => {
    const slow = sail([
      [0, 0],
      [200, 600],
      [0, 800],
    ]).map((fix, i) => ({...fix, t: fix.t + (i > 45 ? 600_000 : 0)}));
    expect(rounded(upAndDown, slow)).toBe(0);
  });

  test('gives nothing to a boat that had no time to reach the mark', () => {
    expect(
      rounded(
        upAndDown,
        without(
          sail([
            [0, 0],
            [0, 500],
            [0, 0],
          ]),
          at(0, 500),
          100,
        ),
      ),
    ).toBe(0);
  });

  test('across the finish gives an estimate', () => {
    const fixes = without(
      sail([
        [0, 0],
        [0, 1000],
        [0, -10],
        [600, -60],
      ]),
      at(0, -10),
      300,
    );
    expect(
      Math.abs(elapsedS(upAndDown, fixes)! - secondsFor(2000)),
    ).toBeLessThan(10);
  });

  test('from before the gun until after the first mark is made up for', () => {
    const heardAgain = lap.filter(({t}) => t > GUN + secondsFor(1500) * 1000);
    expect(elapsedS(upAndDown, [lap[0], ...heardAgain])).toBe(
      elapsedS(upAndDown, lap),
    );
  });

  test('is not assumed of a boat that runs down to the start long after a postponed gun', () => {
    const arriving = sail(
      [
        [0, 600],
        [0, -100],
      ],
      {fromS: 1800},
    );
    expect(judge(upAndDown, arriving)).toMatchObject({
      roundedAt: [],
      finishedAt: null,
    });
  });
});

test('repeated and late positions change nothing', () => {
  const fixes = sail([
    [0, 0],
    [0, 1000],
    [0, -200],
    [0, 1000],
    [0, -100],
  ]);
  fc.assert(
    fc.property(fc.array(fc.nat(), {minLength: 1}), picks => {
      const progress = fixes.reduce((before, fix, i) => {
        const stale = fixes[picks[i % picks.length] % (i + 1)];
        return advance(twoLaps, advance(twoLaps, before, fix), stale);
      }, NOT_STARTED);
      expect(progress).toEqual(judge(twoLaps, fixes));
    }),
    {seed: 1, numRuns: 20},
  );
});

test('a course lies in a zone that holds a buoy, or only part of a leg', () => {
  const crosses = (x, y) =>
    courseCrosses(upAndDown, [{center: at(x, y), radiusM: 200}]);
  expect([crosses(0, 1150), crosses(-150, 500), crosses(400, 500)]).toEqual([
    true,
    true,
    false,
  ]);
});

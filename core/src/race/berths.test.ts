import {describe, expect, test} from 'vitest';
import type {GroundAt} from '../chart';
import {distanceM, type LatLon} from '../geo';
import {type Circle, isHidden} from '../privacy';
import {
  judge,
  mayBeAtBerth,
  type RaceFix,
  watchForBerths,
  type Waters,
} from '.';
import {at, courseOf, GUN, sail} from './testing';

type Corner = [x: number, y: number];

/** Land from so many metres east of the start. The course lies north of it. */
const coastAt =
  (x: number): GroundAt =>
  ({lon}) =>
    lon > at(x, 0).lon ? 'land' : 'sea';
const LAKE: GroundAt = () => 'land';
const COURSE = courseOf({marks: [at(0, 3000)]});

const lie = ([x, y]: Corner, forS: number): RaceFix[] =>
  Array(forS / 5).fill({...at(x, y), t: 0, sogKn: 0.1, cogDeg: null});
const go = (corners: Corner[], sogKn = 5) => sail(corners, {sogKn});

/** Plays these parts of a day to a phone that adds a zone, or takes it back, when told to. */
const play = (parts: RaceFix[][], waters: Partial<Waters>) => {
  const fixes = parts.flat().map((fix, i) => ({...fix, t: GUN + 5000 * i}));
  const zones: Circle[] = [];
  const now = {layout: COURSE, zones, hasRoomForZone: true, ...waters};
  const watch = watchForBerths();
  const [sent, seenLive]: RaceFix[][] = [[], []];
  let late = 0;
  for (const fix of fixes) {
    const {send, berth, wasBecalmed} = watch.next(fix, now);
    zones.push(...(berth ? [{center: berth, radiusM: 500}] : []));
    zones.length -= Number(!!wasBecalmed);
    sent.push(...send);
    seenLive.push(...send.filter(each => !isHidden(each, zones)));
    late += Number(!send.includes(fix));
  }
  const replay = sent.filter(fix => !isHidden(fix, zones));
  return {
    fixes,
    sent,
    seenLive,
    replay,
    zones,
    late,
    leave: () => watch.leave(now),
  };
};

const nearestM = (fixes: LatLon[], [x, y]: Corner) =>
  Math.min(...fixes.map(fix => distanceM(fix, at(x, y))));

describe('a boat that goes in without finishing', () => {
  const goingTo = (berth: Corner) => go([[0, 0], [0, 1000], berth]);

  test.each([1, 3600])(
    'off the course is never seen near its berth, %i s on or on the way home',
    stayS => {
      const berth: Corner = [2950, 0];
      const {seenLive} = play(
        [goingTo(berth), lie(berth, 5 * stayS), go([berth, [5000, 0]], 3)],
        {groundAt: coastAt(3000)},
      );

      expect(nearestM(seenLive, berth)).toBeGreaterThan(499);
      expect(seenLive.filter(({lon}) => lon > at(2500, 0).lon)).toEqual([]);
    },
  );

  test('there gets a zone, so that sailing out again gives nothing away', () => {
    const berth: Corner = [2700, 0];
    const {seenLive, zones, sent, fixes} = play(
      [goingTo(berth), lie(berth, 300), go([berth, [0, 0]])],
      {groundAt: coastAt(3000)},
    );

    expect(zones).toHaveLength(1);
    expect(nearestM(seenLive, berth)).toBeGreaterThan(499);
    expect(sent.at(-1)).toBe(fixes.at(-1));
  });

  test.each([
    ['a pontoon', 750, 65, coastAt(800)],
    ['a mooring', 400, 305, coastAt(800)],
    ['a lake shore', 400, 305, LAKE],
  ])(
    'to %s on the course is hidden once it has lain there, walk and all',
    (_, x, stayS, groundAt) => {
      const berth: Corner = [x, 1500];
      const walk = go(
        [
          [800, 1500],
          [1600, 1500],
          [1000, 2500],
        ],
        3,
      );
      const {replay} = play([goingTo(berth), lie(berth, stayS), walk], {
        groundAt,
      });

      expect(nearestM(replay, berth)).toBeGreaterThan(499);
      expect(replay.filter(({lon}) => lon > at(800, 0).lon)).toEqual([]);
    },
  );

  test('or as soon as it stops sending', () => {
    const berth: Corner = [750, 1500];
    const waters = {groundAt: coastAt(800)};

    expect(play([goingTo(berth), lie(berth, 10)], waters).leave()).toEqual(
      at(...berth),
    );
    expect(play([goingTo(berth)], waters).leave()).toBeUndefined();
  });

  test('with no room for a zone, is not seen there at all', () => {
    const berth: Corner = [750, 1500];
    const {sent} = play([goingTo(berth), lie(berth, 30)], {
      groundAt: coastAt(800),
      hasRoomForZone: false,
    });

    expect(nearestM(sent, berth)).toBeGreaterThan(499);
  });
});

describe('a boat that races', () => {
  const BEAT: Corner[] = [
    [0, 0],
    [750, 750],
    [750, 2250],
    [0, 3000],
  ];
  const RUN: Corner[] = [
    [0, 3000],
    [0, -60],
  ];

  test.each([
    ['close inshore', [go(BEAT), go(RUN)], coastAt(800)],
    ['close inshore in light air', [go(BEAT, 0.8), go(RUN)], coastAt(800)],
    [
      'on a lake that the chart lacks',
      [go(BEAT, 2), lie([0, 3000], 120), go(RUN)],
      LAKE,
    ],
    ['before the chart has come', [go(BEAT), go(RUN)], undefined],
    [
      'becalmed in open water',
      [go(BEAT), lie([0, 3000], 3600), go(RUN)],
      coastAt(800),
    ],
    [
      'waiting off the course',
      [
        go([
          [0, 0],
          [-3000, 0],
        ]),
        lie([-3000, 0], 3600),
      ],
      coastAt(800),
    ],
    [
      'waiting by a line off the quay',
      [
        go([
          [0, -200],
          [0, 0],
        ]),
        lie([0, 0], 240),
        go(RUN.toReversed()),
      ],
      coastAt(150),
    ],
  ])('%s is seen at once, all the way', (_, parts, groundAt) =>
    expect(play(parts, {groundAt})).toMatchObject({late: 0, zones: []}),
  );

  test.each([
    [
      'becalmed by the shore',
      [go(BEAT.slice(0, 2)), lie(BEAT[1], 600), go(BEAT.slice(1)), go(RUN)],
      {},
    ],
    ['with no room for a zone', [go(BEAT), go(RUN)], {hasRoomForZone: false}],
    [
      'the long way round',
      [
        go([
          [0, 0],
          [750, -1500],
          [750, 5000],
          [0, 3000],
        ]),
        go(RUN),
      ],
      {},
    ],
  ])('%s gets the same times, and an unbroken replay', (_, parts, more) => {
    const {fixes, replay, zones, late} = play(parts, {
      groundAt: coastAt(800),
      ...more,
    });
    const {roundedAt, finishedAt} = judge(COURSE, fixes);

    expect([late > 0, finishedAt !== null]).toEqual([true, true]);
    expect(judge(COURSE, replay)).toMatchObject({roundedAt, finishedAt});
    expect(zones).toEqual([]);
    expect(fixes.length - replay.length).toBeLessThan(2);
  });
});

describe('a boat that joins a race', () => {
  const line = {pin: at(-3000, 0), boat: at(-3100, 0)};

  test.each([
    ['at a pontoon', 50, 0.2, coastAt(0), true],
    ['at a mooring, with no speed yet', 500, null, coastAt(0), true],
    ['walking to the boat', -300, 2.5, coastAt(0), true],
    ['lying still, with no chart', 2000, 0, undefined, true],
    ['lying still at sea', 2000, 0, coastAt(0), false],
    ['in light air off the shore', 400, 2, coastAt(0), false],
    ['sailing by the shore', 50, 5, coastAt(0), false],
    ['in light air by the line, on a lake', 2800, 2, LAKE, false],
  ])('%s', (_, offshoreM, sogKn, chart, expected) => {
    expect(mayBeAtBerth({...at(-offshoreM, 0), sogKn}, line, chart)).toBe(
      expected,
    );
  });
});

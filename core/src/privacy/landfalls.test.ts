import {describe, expect, test} from 'vitest';
import {type GroundAt, groundRound} from '../chart';
import {destination, planeAt} from '../geo';
import {MAX_PRIVACY_RADIUS_M} from '../limits';
import {
  beatSteps,
  CASCAIS_BAY,
  restStep,
  runSteps,
  simulateSail,
  type Step,
} from '../simulator';
import {fixAt, sliceSegment, type Track} from '../track';
import {coverLandfalls, trimToHide} from './cover';
import {cutTrack} from './cut';
import {findLandfalls} from './landfalls';
import {findStopovers, landfallsAt} from './stopovers';
import {linesOf, nearestApproachM} from './testing';

const go = (courseDeg: number, sogKn: number, forS: number) => ({
  courseDeg,
  sogKn,
  forS,
});
const trackOf = (script: Step[], more = {}) =>
  simulateSail({script, ...more}).track;
const endsOf = (track: Track, chart?: GroundAt) =>
  findLandfalls(track, chart).map(({end}) => end);
const reversed = (script: ReturnType<typeof go>[]) =>
  script.map(step => ({...step, courseDeg: step.courseDeg + 180})).reverse();

const OPEN_SEA: GroundAt = () => 'sea';
/** Land from so far north of where the simulator starts. */
const coastAt =
  (northM: number, water: 'sea' | 'inland' = 'sea'): GroundAt =>
  position =>
    planeAt(CASCAIS_BAY).toPoint(position).y > northM ? 'land' : water;

const RACE = [...beatSteps(4, 150), ...runSteps(1, 100)];
/** Three kilometres north, from open water to the coast. */
const IN = go(0, 6, 972);
const OUTING = [go(180, 6, 600), go(0, 6, 600), IN];
const OUTING_S = 2172;
const COAST_M = 3000;
const WALK = [go(0, 2.7, 400), go(90, 2.7, 300), restStep(30), go(0, 2.7, 400)];
const RIDE = [go(0, 10, 600), restStep(40), go(90, 11, 400), go(20, 9, 700)];

describe.each([
  ['with a chart', OPEN_SEA],
  ['with none', undefined],
])('%s', (_, chart) => {
  test('a race in open water has no landfall', () => {
    expect(endsOf(trackOf(RACE), chart)).toEqual([]);
    expect(endsOf([], chart)).toEqual([]);
  });

  test.each([1, 5, 60])(
    'a berth is found at either end, with a fix every %i s',
    fixIntervalS => {
      const ends = (script: Step[]) =>
        endsOf(trackOf(script, {fixIntervalS, noiseM: 3}), chart);
      expect(ends([restStep(130), ...RACE])).toEqual(['start']);
      expect(ends([...RACE, restStep(130)])).toEqual(['finish']);
    },
  );

  test('so is a mooring that the boat swings on', () => {
    const swing = [go(90, 0.8, 50), go(270, 0.8, 100), go(90, 0.8, 50)];
    expect(endsOf(trackOf([...RACE, ...swing]), chart)).toEqual(['finish']);
  });
});

test('an end under way counts beside the shore, and further out only if it is slow', () => {
  const slowly = trackOf([IN, go(0, 2, 40)]);
  expect(endsOf(trackOf([IN]), coastAt(COAST_M + 100))).toEqual(['finish']);
  expect(endsOf(trackOf([IN]), coastAt(COAST_M + 500))).toEqual([]);
  expect(endsOf(slowly, coastAt(COAST_M + 500))).toEqual(['finish']);
  expect(endsOf(slowly, OPEN_SEA)).toEqual([]);
});

test('with no chart, a slow end or a round trip is in doubt, unless the boat sailed all round it', () => {
  expect(endsOf(trackOf([IN, go(0, 2, 40)]))).toEqual(['finish']);
  expect(endsOf(trackOf([IN, ...reversed([IN])]))).toEqual(['start', 'finish']);
  const circling = [0, 90, 180, 180, 270, 270, 0, 0, 90].map(deg =>
    go(deg, 6, 60),
  );
  expect(endsOf(trackOf([go(0, 2, 40), ...circling, IN]))).toEqual([]);
});

describe.each([
  ['a walk', WALK],
  ['a ride', RIDE],
])('%s is hidden whole, with the landing', (_, trip) => {
  const landing = destination(CASCAIS_BAY, 0, COAST_M);
  const expectHidden = (track: Track, chart?: GroundAt) => {
    const circles = coverLandfalls(findLandfalls(track, chart), []);
    const visible = linesOf(cutTrack(track, circles));
    expect(nearestApproachM(visible, landing)).toBeGreaterThan(400);
    expect(visible.flat().filter(fix => fix.lat > landing.lat)).toEqual([]);
    // And little more than that.
    expect(nearestApproachM(visible, landing)).toBeLessThan(900);
    expect(circles.length).toBeLessThanOrEqual(4);
    expect(circles.every(({radiusM}) => radiusM <= MAX_PRIVACY_RADIUS_M)).toBe(
      true,
    );
  };

  test.each([
    ['by the sea', coastAt(COAST_M)],
    ['on a lake', coastAt(COAST_M, 'inland')],
    ['with no chart', undefined],
  ])('%s', (__, chart) =>
    expectHidden(trackOf([...OUTING, restStep(300), ...trip]), chart),
  );

  test('with no stop on the quay', () =>
    expectHidden(trackOf([...OUTING, ...trip]), coastAt(COAST_M)));

  test('before the sail', () => {
    const [home] = trackOf([...OUTING, ...trip]);
    const origin = fixAt(home, home.t.length - 1);
    expectHidden(
      trackOf(reversed([...OUTING, restStep(300), ...trip]), {origin}),
    );
  });

  test('after a pause in the recording', () => {
    const [whole] = trackOf([...OUTING, restStep(600), ...trip]);
    expectHidden([
      sliceSegment(whole, 0, OUTING_S),
      sliceSegment(whole, OUTING_S + 600, Infinity),
    ]);
  });
});

test('the last leg from a lunch stop is no walk', () => {
  const track = trackOf([
    ...RACE,
    restStep(900),
    go(0, 3, 1500),
    restStep(120),
  ]);
  expect(findLandfalls(track, OPEN_SEA)).toMatchObject([
    {end: 'finish', path: {length: 1}},
  ]);
});

test('one circle serves both ends of a round trip, and none is added inside a zone', () => {
  const landfalls = findLandfalls(
    trackOf([restStep(90), IN, ...reversed([IN]), restStep(90)]),
  );
  expect(coverLandfalls(landfalls, [])).toHaveLength(1);
  expect(
    coverLandfalls(landfalls, [{center: CASCAIS_BAY, radiusM: 200}]),
  ).toEqual([]);
});

describe('a stop on the way', () => {
  const harbour = destination(CASCAIS_BAY, 0, COAST_M);
  const calling = (stayS: number) =>
    trackOf([IN, restStep(stayS), ...reversed([IN])]);
  const lunch = calling(1800);
  const paused = [
    sliceSegment(lunch[0], 0, 980),
    sliceSegment(lunch[0], 2760, Infinity),
  ];

  test.each([
    ['recorded', lunch],
    ['paused', paused],
  ])('is hidden, %s, by the shore or with no chart', (_, track) => {
    for (const chart of [coastAt(COAST_M + 100), undefined]) {
      const circles = coverLandfalls(
        landfallsAt(findStopovers(track), chart),
        [],
      );
      expect(circles).toHaveLength(1);
      expect(
        nearestApproachM(linesOf(cutTrack(track, circles)), harbour),
      ).toBeGreaterThan(400);
    }
  });

  test('of a few minutes is one only alongside a charted shore', () => {
    const stops = findStopovers(calling(300));
    const charts = [
      coastAt(COAST_M + 100),
      coastAt(COAST_M + 400),
      coastAt(-1e6),
      undefined,
    ];
    expect(charts.map(chart => landfallsAt(stops, chart).length)).toEqual([
      1, 0, 0, 0,
    ]);
  });

  test('is not one in open water, for a moment, or at an end', () => {
    expect(landfallsAt(findStopovers(lunch), OPEN_SEA)).toEqual([]);
    expect(findStopovers(calling(100))).toEqual([]);
    expect(
      findStopovers(trackOf([restStep(1800), IN, restStep(1800)])),
    ).toEqual([]);
  });
});

describe('a way ashore during a stop', () => {
  const harbour = destination(CASCAIS_BAY, 0, COAST_M);
  const OUT = [go(180, 6, 1500)];
  const legsOf = (kn: number) => [go(0, kn, 500), go(90, kn, 500)];
  const ashore = (kn: number, [before, after]: number[]) =>
    trackOf([
      ...[go(180, 6, 900), go(0, 6, 900), IN, restStep(before)],
      ...[...legsOf(kn), ...reversed(legsOf(kn)), restStep(after), ...OUT],
    ]);

  test.each([
    ['a walk', 2.7, [300, 300], coastAt(COAST_M)],
    ['a walk straight off the boat', 2.7, [1, 1500], coastAt(COAST_M)],
    ['a walk, and straight out again', 2.7, [1500, 1], coastAt(COAST_M)],
    ['a walk, with no chart', 2.7, [300, 300], undefined],
    ['a walk by a lake that the chart lacks', 2.7, [300, 300], coastAt(-1e6)],
    ['a ride', 11, [300, 300], coastAt(COAST_M)],
  ])('is hidden whole: %s', (_, kn, stops, chart) => {
    const track = ashore(kn, stops);
    const circles = coverLandfalls(
      landfallsAt(findStopovers(track), chart),
      [],
    );
    const visible = linesOf(cutTrack(track, circles));

    expect(visible.flat().filter(({lat}) => lat > harbour.lat)).toEqual([]);
    expect(nearestApproachM(visible, harbour)).toBeGreaterThan(400);
    expect(nearestApproachM(visible, harbour)).toBeLessThan(1100);
  });

  test.each([
    ['a race between two waits, on such a lake', 6, coastAt(-1e6)],
    ['one in light air, at sea', 2.7, OPEN_SEA],
  ])('is not %s', (_, kn, chart) =>
    expect(landfallsAt(findStopovers(ashore(kn, [300, 300])), chart)).toEqual(
      [],
    ),
  );
});

describe('a trim in place of circles', () => {
  const LAP = [IN, ...reversed([IN])];
  const trimOf = (track: Track, radiusM = 500) =>
    trimToHide(
      track,
      [{end: 'start', path: [CASCAIS_BAY]}],
      [{center: CASCAIS_BAY, radiusM}],
    );

  test('hides as much of the ends, unless nothing is left', () => {
    const track = trackOf(LAP);
    const kept = linesOf(cutTrack(track, [], trimOf(track)));
    expect(nearestApproachM(kept, CASCAIS_BAY)).toBeCloseTo(502, -1);
    expect(trimOf(track, 5000)).toBeNull();
  });

  test.each([1800, 60])(
    'will not do for a call of %i s at that berth in mid-sail',
    stayS =>
      expect(trimOf(trackOf([...LAP, restStep(stayS), ...LAP]))).toBeNull(),
  );
});

test('the ground is read from the tiles that could be had', async () => {
  // The tile south-east of 0° 0°: its western half is land, with a lake in the north.
  const coast = {
    land: {area: 'M0 0l1024 0 0 2048 -1024 0 0 -2048', edge: ''},
    lake: {area: 'M0 0l512 0 0 512 -512 0 0 -512', edge: ''},
  };
  const groundAt = await groundRound([{lat: 0, lon: 0}], async ({x, y}) =>
    x === 512 && y === 512 ? coast : undefined,
  );
  const places = [
    [-0.2, 0.1],
    [-0.2, 0.2],
    [-0.05, 0.05],
    [0.1, 0.1],
  ];
  expect(places.map(([lat, lon]) => groundAt({lat, lon}))).toEqual([
    'land',
    'sea',
    'inland',
    undefined,
  ]);
});

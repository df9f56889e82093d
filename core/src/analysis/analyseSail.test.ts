import {expect, it} from 'vitest';
import {debriefOf} from '../debrief';
import {destination} from '../geo';
import {
  beatSteps,
  BOATS,
  restStep,
  seededRandom,
  simulateSail,
} from '../simulator';
import {sliceTrack} from '../track';
import {
  analyseSail,
  reportOf,
  sailSeries,
  sliceSail,
  speedPolar,
  suggestTrim,
} from '.';
import {
  after,
  analyse,
  ORIGIN,
  ruledTrack,
  type Run,
  secondsInto,
  zigzag,
} from './testing';

it('has nothing to report without a fix, and no sailing to report with one', () => {
  expect(analyseSail([])).toBeNull();
  expect(
    analyseSail(ruledTrack([[0, 60]]), {
      trim: {from: after(100), to: after(200)},
    }),
  ).toBeNull();
  expect(analyseSail(ruledTrack([]), {windFromDeg: 0})).toMatchObject({
    points: 1,
    legs: [],
  });
});

it('takes every figure from the trimmed part, and leaves the track as it was', () => {
  const track = ruledTrack(zigzag(6, 100));
  const sail = analyse(track, {trim: {from: after(150), to: after(450)}});
  expect(sail).toMatchObject({
    startedAt: after(150),
    endedAt: after(450),
    tacks: 3,
  });
  expect(track).toEqual(ruledTrack(zigzag(6, 100)));
});

it('draws no leg or tack across a break in the line', () => {
  const track = ruledTrack(zigzag(4, 200));
  const sail = analyse([
    ...sliceTrack(track, {from: after(0), to: after(350)}),
    ...sliceTrack(track, {from: after(450), to: after(1000)}),
  ]);
  expect(sail.tacks).toBe(3);
  expect(sail.legs.reduce((sum, leg) => sum + leg.durationS, 0)).toBe(900);
});

it.each([
  ['across the antimeridian', {lat: -17, lon: 179.9995}],
  ['off Svalbard', {lat: 79, lon: 11}],
])('reads a beat %s', (_, origin) => {
  const sail = analyse(ruledTrack(zigzag(4, 100, [45, 135]), origin));
  expect(sail).toMatchObject({
    tacks: 4,
    wind: {fromDeg: expect.closeTo(90, 0)},
  });
});

it.each([0.25, 30, 60, 600])(
  'reads a beat at one fix in %d s',
  fixIntervalS => {
    const boardS = Math.max(150, 10 * fixIntervalS);
    const {track} = simulateSail({
      script: beatSteps(4, boardS),
      wind: {fromDeg: 90},
      fixIntervalS,
    });
    expect(analyseSail(track)).toMatchObject({
      tacks: 4,
      wind: {fromDeg: expect.closeTo(90, -1)},
    });
  },
);

it('gives finite, ordered figures that survive JSON for any sail and any edits', () => {
  const {uniform} = seededRandom(11);
  const pick = items => items[Math.floor(uniform() * items.length)];
  const stretch = () => {
    const fromS = uniform() * 600;
    return {from: after(fromS), to: after(fromS + pick([0, 3, 40, 900]))};
  };
  const step = () => {
    const forS = pick([1, 4, 9, 20, 45, 150]);
    return pick([
      {windAngleDeg: pick([-1, 1]) * pick([42, 42, 90, 150, 180]), forS},
      {courseDeg: uniform() * 360, sogKn: uniform() * 30, forS},
      restStep(forS),
    ]);
  };

  for (let seed = 0; seed < 200; seed++) {
    const {track} = simulateSail({
      seed,
      boat: pick(Object.keys(BOATS)),
      script: Array.from({length: pick([1, 3, 25])}, step),
      fixIntervalS: pick([1, 1, 2, 7, 45]),
      noiseM: pick([0, 2, 10]),
      positionsOnly: uniform() < 0.5,
    });
    const sail = analyse(track, {
      windFromDeg: pick([null, uniform() * 360]),
      motoring: pick([[], [stretch(), stretch()]]),
      starts: [
        {
          gunAt: stretch().from,
          line: {pin: ORIGIN, boat: destination(ORIGIN, 90, pick([0, 200]))},
        },
      ],
    });
    const part = sliceSail(sail, stretch());
    const all = [
      reportOf(sail),
      part && reportOf(part),
      debriefOf(sail),
      sailSeries(sail, 50),
      speedPolar(sail),
      suggestTrim(track),
    ];
    expect(JSON.parse(JSON.stringify(all))).toEqual(all);

    let endS = 0;
    for (const {t, durationS} of sail.legs) {
      expect(secondsInto(t)).toBeGreaterThanOrEqual(endS);
      expect(durationS).toBeGreaterThan(0);
      endS = secondsInto(t) + durationS;
    }
  }
});

it('takes the top speed from the sailing, and not from a marked tow', () => {
  const track = ruledTrack([...zigzag(4, 100), [180, 300, 12]]);
  const sail = analyse(track, {motoring: [{from: after(500), to: after(800)}]});
  expect(sail.maxSogKn).toBeCloseTo(5, 1);
  expect(sail.distanceNm).toBe(analyse(track).distanceNm);
  expect(
    sliceSail(sail, {from: after(300), to: after(700)})!.maxSogKn,
  ).toBeCloseTo(5, 1);
});

it('calls no leg upwind that was mostly spent off the wind', () => {
  const milling = Array.from({length: 6}, (_, i): Run => [
    i % 2 ? 100 : 150,
    30,
  ]);
  const {legs} = analyse(ruledTrack([[45, 50], ...milling]), {windFromDeg: 0});
  expect(legs.map(({pointOfSail}) => pointOfSail)).toEqual(['reach']);
});

import {describe, expect, it} from 'vitest';
import {destination, METRES_PER_DEG, wrap180} from '../geo';
import {cutEdits} from '../privacy';
import {
  beatSteps,
  type BoatModel,
  BOATS,
  CASCAIS_BAY,
  reachSteps,
  runSteps,
  simulateSail,
  type Simulation,
  type Step,
} from '../simulator';
import {seededRandom} from '../simulator/random';
import {pickFixes, sliceTrack} from '../track';
import {type AnalysedSail, NO_EDITS, reportOf, windQuestion} from '.';
import {after, analyse, ruledTrack, type Run, zigzag} from './testing';

const WIND = {fromDeg: 70, swing: {deg: 5, periodS: 400}};
const SEEDS = [1, 2, 3, 4];
const trackOf = (day: Simulation) => simulateSail({wind: WIND, ...day}).track;
const isRight = ({fromDeg}: {fromDeg: number}) =>
  Math.abs(wrap180(fromDeg - WIND.fromDeg)) < 20;
const windsOf = ({candidates}: AnalysedSail) =>
  candidates.map(({wind}) => wind!);

const PRE_START: Step[] = [100, -115, 100, -115].map(windAngleDeg => ({
  windAngleDeg,
  forS: 70,
}));
const laps = (beatM: number, boardS: number): Step[] =>
  [1, 2].flatMap(() => [
    {to: destination(CASCAIS_BAY, WIND.fromDeg, beatM), boardS},
    {to: CASCAIS_BAY, boardS},
  ]);
/** She gybes through 90°, at the speed at which she beats. */
const LIGHT_AIR: BoatModel = {
  ...BOATS.keelboat,
  beatDeg: 45,
  runDeg: 135,
  beatKn: 4,
  reachKn: 5,
  runKn: 4,
  tackDip: 0.3,
  gybeDip: 0.3,
};
const WING_SESSION: Simulation = {boat: 'wing', script: reachSteps(30, 50, 70)};

describe('the track settles the wind', () => {
  it.each([75, 90, 110])(
    'of a plain zigzag through %i° at a keelboat’s speed',
    angleDeg => {
      const sail = analyse(
        ruledTrack(zigzag(4, 90, [-angleDeg / 2, angleDeg / 2])),
      );
      expect(sail).toMatchObject({
        tacks: 4,
        wind: {sure: true},
        candidates: [],
      });
      expect(windQuestion(sail)).toBeNull();
    },
  );

  it.each([
    [1, 3],
    [5, 2],
    [5, 3],
    [10, 2],
  ])('of one with a fix every %i s and %i m of jitter', (everyS, jitterM) => {
    const [clean] = ruledTrack(zigzag(4, 120).map(([deg, s]) => [deg, s, 3.5]));
    for (let seed = 1; seed <= 20; seed++) {
      const {normal} = seededRandom(seed);
      const kept = pickFixes(
        clean,
        [...clean.t.keys()].filter(i => i % everyS === 0),
      );
      const shake = (deg: number) =>
        deg + (normal() * jitterM) / METRES_PER_DEG;
      expect(
        analyse([
          {...kept, lat: kept.lat.map(shake), lon: kept.lon.map(shake)},
        ]),
      ).toMatchObject({tacks: 4, wind: {sure: true}});
    }
  });

  it.each(SEEDS)(
    'of a kite racer, whose gybes cost more than her tacks (%i)',
    seed => {
      const {wind} = analyse(
        trackOf({
          boat: 'kite',
          script: laps(1500, 70),
          seed,
          fixIntervalS: seed,
          positionsOnly: true,
        }),
      );
      expect(isRight(wind!)).toBe(true);
    },
  );
});

it('half a day of like laps is no less sure than an hour of them', () => {
  const lap = [...beatSteps(7, 150), ...runSteps(3, 150)];
  for (const hours of [1, 14]) {
    const script = Array.from({length: 2 * hours}, () => lap).flat();
    const wind = {...WIND, swing: {deg: 8, periodS: 500}};
    expect(
      isRight(analyse(trackOf({script, wind, fixIntervalS: 3})).wind!),
    ).toBe(true);
  }
});

describe('no reversed wind is stated', () => {
  it.each<[string, Simulation]>([
    ['a light-air race', {boat: LIGHT_AIR, script: laps(1200, 150)}],
    [
      'one whose gybes cost more than its tacks',
      {
        boat: {...LIGHT_AIR, tackDip: 0.2, gybeDip: 0.4},
        script: laps(1200, 150),
      },
    ],
    ['a keelboat’s run', {script: runSteps(6, 150)}],
    ['a skiff’s run', {boat: 'skiff', script: runSteps(6, 120, 'skiff')}],
    ['a wing session, all gybes', WING_SESSION],
    ['reaching to and fro', {boat: 'dinghy', script: reachSteps(12, 150, 90)}],
  ])('for %s: the sailor is asked', (_, day) => {
    for (const seed of SEEDS) {
      const sail = analyse(trackOf({...day, seed, fixIntervalS: seed}));
      expect(sail).toMatchObject({
        wind: null,
        tacks: 0,
        gybes: 0,
        legs: [],
        shifts: [],
      });
      expect(windsOf(sail).filter(isRight)).toHaveLength(1);
    }
  });

  it('and a start makes the first leg the likelier beat', () => {
    const script = [...PRE_START, ...laps(1200, 150)];
    for (const seed of SEEDS) {
      expect(
        isRight(
          reportOf(analyse(trackOf({boat: LIGHT_AIR, script, seed}))).analysis
            .wind!,
        ),
      ).toBe(true);
    }
  });

  it.each([
    ['after a sequence', PRE_START, 300],
    ['in a file that begins at the gun', [], 175],
  ])(
    'and so it does %s, though her gybes cost more than her tacks',
    (_, before, boardS) => {
      const boat = {...LIGHT_AIR, tackDip: 0.2, gybeDip: 0.4};
      for (const seed of SEEDS) {
        const script = [...before, ...laps(1200, boardS)];
        const {wind} = reportOf(
          analyse(trackOf({boat, script, seed})),
        ).analysis;
        expect(isRight(wind!)).toBe(true);
      }
    },
  );

  it('and where the start says one thing and the cost of the turns the reverse, the sailor is asked', () => {
    const boat = {...LIGHT_AIR, tackDip: 0.1, gybeDip: 0.35};
    for (const seed of SEEDS) {
      const script = [...PRE_START, ...laps(1200, 400).slice(0, 2)];
      const {wind} = analyse(trackOf({boat, script, seed}));
      expect(wind === null || isRight(wind)).toBe(true);
    }
  });

  it('and a leeward mark, rounded wide from a reach, is not taken for a tack', () => {
    const rounding: Run[] = [
      [160, 900, 6.4],
      [175, 14, 6],
      [210, 6, 4.5],
      [245, 14, 5],
      [260, 900, 5.8],
    ];
    const {wind} = analyse(ruledTrack(rounding));
    expect(wind).toBeNull();
  });

  it('and the side that the boat heeled to makes the right one likelier', () => {
    for (const seed of SEEDS) {
      const [segment] = trackOf({
        boat: LIGHT_AIR,
        script: laps(1200, 150),
        seed,
        windKnAt: () => 6,
      });
      const {wind} = reportOf(
        analyse([{...segment, windFromDeg: undefined}]),
      ).analysis;
      expect([wind!.source, isRight(wind!)]).toEqual(['track', true]);
    }
  });

  it('and the report has the likelier reading, marked as unsure', () => {
    const {wind, tacks, gybes} = reportOf(
      analyse(trackOf(WING_SESSION)),
    ).analysis;
    expect({tacks, gybes}).toEqual({tacks: 0, gybes: 30});
    expect(wind).toMatchObject({
      sure: false,
      otherFromDeg: expect.closeTo(250, -1.5),
    });
  });
});

describe('an answer', () => {
  const shifts = [{atS: 900, deltaDeg: 20}];
  const track = trackOf({
    boat: LIGHT_AIR,
    script: laps(1200, 150),
    wind: {fromDeg: 60, shifts},
  });
  const unsure = analyse(track);

  it.each([0, 1])(
    'picks reading %i, with its series through the day',
    index => {
      const {answerDeg} = windQuestion(unsure)!.choices[index];
      const {wind, tacks} = analyse(track, {windAnswerDeg: answerDeg});
      expect(answerDeg % 45).toBe(0);
      expect(wind).toMatchObject({
        source: 'track',
        sure: true,
        series: windsOf(unsure)[index].series,
      });
      expect(tacks).toBe(unsure.candidates[index].tacks);
      expect(
        wrap180(wind!.series.at(-1)!.fromDeg - wind!.series[0].fromDeg),
      ).toBeGreaterThan(12);
    },
  );

  it('holds for a follower who sees only a run, which alone would pass for a beat', () => {
    const visible = sliceTrack(track, {from: after(950), to: after(1600)});
    const edits = cutEdits({...NO_EDITS, windAnswerDeg: 90}, visible, []);
    expect(isRight(analyse(visible).wind!)).toBe(false);
    expect(isRight(analyse(visible, edits).wind!)).toBe(true);
  });
});

describe('hints', () => {
  it('put first the reading in which a wingfoiler gybes', () => {
    const slow = analyse(
      trackOf({boat: 'dinghy', script: reachSteps(12, 150, 90)}),
    );
    expect(windQuestion(slow)!.favoured).toBe(false);
    const {choices, favoured} = windQuestion(slow, {boatClass: 'Wingfoil'})!;
    expect([isRight(choices[0]), favoured]).toEqual([true, true]);
  });

  it('put first the reading in which the boat tacks as on its other days', () => {
    const boat = {...BOATS.foiler, beatDeg: 55, runDeg: 150};
    const otherDays = [analyse(trackOf({boat, script: laps(4000, 100)}))];
    const script = beatSteps(6).map(step => ({
      ...step,
      windAngleDeg: Math.sign(step.windAngleDeg) * 55,
    }));
    const {choices} = windQuestion(analyse(trackOf({boat, script})), {
      otherDays,
    })!;
    expect(isRight(choices[0])).toBe(true);
  });
});

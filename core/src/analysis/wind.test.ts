import {describe, expect, it} from 'vitest';
import {wrap180} from '../geo';
import {
  beatSteps,
  BOAT_KINDS,
  restStep,
  runSteps,
  simulateSail,
} from '../simulator';
import {reportOf} from '.';
import {
  after,
  analyse,
  ruledTrack,
  type Run,
  secondsInto,
  zigzag,
} from './testing';

const apartDeg = (a, b) => Math.abs(wrap180(a - b));

describe('the wind from a track', () => {
  it.each([
    [315, 45, 0],
    [350, 72, 31],
    [130, 240, 185],
    [233, 157, 195],
  ])(
    'on a clean beat at %i° and %i° is their mean, within 1°',
    (a, b, meanDeg) => {
      const {wind} = analyse(ruledTrack(zigzag(3, 150, [a, b])));
      expect(wind!.source).toBe('track');
      for (const {fromDeg} of [wind!, ...wind!.series]) {
        expect(apartDeg(fromDeg, meanDeg)).toBeLessThan(1);
      }
    },
  );

  it.each(BOAT_KINDS)(
    'is not reversed for a %s that runs more than it beats',
    boat => {
      const script = [
        ...runSteps(5, 120, boat),
        ...beatSteps(3, 120, boat),
        ...runSteps(3, 120, boat),
      ];
      const {wind} = analyse(
        simulateSail({boat, script, wind: {fromDeg: 120}}).track,
      );
      expect(
        Math.max(...wind!.series.map(({fromDeg}) => apartDeg(fromDeg, 120))),
      ).toBeLessThan(8);
    },
  );

  it('is not turned round halfway by a long run whose gybes could pass for tacks', () => {
    const track = ruledTrack([
      ...zigzag(6, 150),
      [130, 60],
      ...zigzag(24, 150, [220, 140]),
    ]);
    expect(analyse(track).wind).toBeNull();
    expect(analyse(track, {windAnswerDeg: 0})).toMatchObject({
      tacks: 7,
      gybes: 25,
    });
  });

  it('is found on a long beat that a fair tide narrows to 75°', () => {
    const {track} = simulateSail({
      script: beatSteps(12, 600),
      current: {towardsDeg: 0, kn: 1},
    });
    expect(analyse(track).tacks).toBe(12);
  });

  it.each([0, 90, 180, 270])(
    'is not turned round on a race course by a knot and a half of tide towards %i°',
    towardsDeg => {
      const lap = [...beatSteps(4), ...runSteps(3)];
      const {track} = simulateSail({
        script: [...lap, ...lap],
        current: {towardsDeg, kn: 1.5},
      });
      const sail = analyse(track);
      const offered = sail.wind ? [sail] : sail.candidates;
      expect(offered.some(({wind}) => apartDeg(wind!.fromDeg, 0) < 25)).toBe(
        true,
      );
    },
  );

  it('is likeliest from the side towards which heading up brought speed', () => {
    // Up 10° and faster, then down again and slower.
    const weave = (deg: number, upDeg: number): Run[] =>
      Array.from({length: 15}, (): Run[] => [
        [deg + upDeg, 20, 5],
        [deg + upDeg, 20, 5.6],
        [deg, 20, 5.6],
        [deg, 20, 5],
      ]).flat();
    const likelierDeg = (upDeg: number) =>
      reportOf(
        analyse(ruledTrack([...weave(145, -upDeg), ...weave(215, upDeg)])),
      ).analysis.wind?.fromDeg;
    expect(apartDeg(likelierDeg(10), 0)).toBeLessThan(5);
    expect(likelierDeg(0)).toBeUndefined();
  });

  it.each([10, 600])(
    'is found on a passage of eight hours a side, at one fix in %i s',
    fixIntervalS => {
      const {track} = simulateSail({
        script: beatSteps(2, 8 * 3600),
        fixIntervalS,
      });
      expect(analyse(track).tacks).toBe(2);
    },
  );

  it('follows a breeze that veers 60° through the afternoon', () => {
    const shifts = Array.from({length: 20}, (_, i) => ({
      atS: 300 * (i + 1),
      deltaDeg: 3,
    }));
    const {track, truth} = simulateSail({
      script: beatSteps(25, 240),
      wind: {fromDeg: 330, shifts},
    });
    for (const {t, fromDeg} of analyse(track).wind!.series) {
      expect(apartDeg(fromDeg, truth.windFromDegAt(t))).toBeLessThan(5);
    }
  });

  it('finds the opposite breeze after a calm', () => {
    const {track} = simulateSail({
      script: [...beatSteps(8), restStep(3600), ...beatSteps(8)],
      wind: {fromDeg: 0, shifts: [{atS: 3000, deltaDeg: 170}]},
    });
    const {tacks, wind} = analyse(track);
    expect(tacks).toBe(16);
    expect(apartDeg(wind!.series[0].fromDeg, 0)).toBeLessThan(5);
    expect(apartDeg(wind!.series.at(-1)!.fromDeg, 170)).toBeLessThan(5);
  });

  it('holds through an hour’s reach, and through motoring into it unmarked', () => {
    const {track} = simulateSail({
      script: [
        {courseDeg: 0, sogKn: 5, forS: 900},
        ...beatSteps(4),
        {windAngleDeg: -100, forS: 3600},
      ],
    });
    const {wind, legs} = analyse(track);
    expect(apartDeg(wind!.fromDeg, 0)).toBeLessThan(5);
    expect(secondsInto(legs[0].t)).toBeGreaterThan(880);
    expect(legs.at(-1)).toMatchObject({side: 'port', pointOfSail: 'reach'});
  });

  it.each<[string, Run[]]>([
    ['a straight passage', [[80, 1200]]],
    ['a reach out and back', zigzag(5, 200, [90, 270])],
    [
      'a trip round three marks',
      [
        [0, 300, 6],
        [100, 300, 7],
        [200, 300, 5],
        [290, 300, 6],
      ],
    ],
  ])('is unknown after %s', (_, runs) => {
    expect(analyse(ruledTrack(runs))).toMatchObject({
      wind: null,
      tacks: 0,
      legs: [],
    });
  });

  it('takes nothing from a stretch marked as motoring', () => {
    const track = ruledTrack([...zigzag(8, 100, [45, 135]), ...zigzag(2, 100)]);
    const {wind, tacks, legs} = analyse(track, {
      motoring: [{from: after(0), to: after(900)}],
    });
    expect(apartDeg(wind!.fromDeg, 0)).toBeLessThan(1);
    expect(tacks).toBe(2);
    expect(secondsInto(legs[0].t)).toBeGreaterThanOrEqual(900);
  });
});

describe('an entered wind', () => {
  it('wins, even against the track', () => {
    const {wind, tacks, gybes, legs} = analyse(ruledTrack(zigzag(4, 100)), {
      windFromDeg: 180,
    });
    expect(wind).toMatchObject({fromDeg: 180, source: 'entered'});
    expect(new Set(wind!.series.map(({fromDeg}) => fromDeg))).toEqual(
      new Set([180]),
    );
    expect({tacks, gybes}).toEqual({tacks: 0, gybes: 4});
    expect(legs[0]).toMatchObject({side: 'port', pointOfSail: 'downwind'});
  });

  it('gives VMG as speed times the cosine of the angle, signed', () => {
    const {legs} = analyse(
      ruledTrack([
        [60, 600, 6],
        [120, 600, 6],
        [200, 600, 6],
      ]),
      {windFromDeg: 0},
    );
    [3, -3, -5.64].forEach((vmgKn, i) =>
      expect(legs[i].vmgKn).toBeCloseTo(vmgKn, 1),
    );
  });
});

import {describe, expect, it} from 'vitest';
import {
  beatSteps,
  BOAT_KINDS,
  BOATS,
  restStep,
  runSteps,
  seededRandom,
  simulateSail,
} from '../simulator';
import type {Track} from '../track';
import {analyse, ruledTrack, type Run, secondsInto, zigzag} from './testing';

const kindsOf = (track, edits?) =>
  analyse(track, edits).manoeuvres.map(m => m.kind);
const mean = values => values.reduce((a, b) => a + b) / values.length;
const NORTHERLY = {windFromDeg: 0};

describe('Acceptance 2: Tack count', () => {
  it.each([
    ['a sailed beat', simulateSail({script: beatSteps(4)}).track],
    [
      'tacks that cost no speed',
      simulateSail({script: beatSteps(4), turnLoss: false}).track,
    ],
    ['a short, clean zigzag', ruledTrack(zigzag(4, 40))],
  ])('finds 4 tacks, and legs on both sides, in %s', (_, track) => {
    const {tacks, gybes, legs} = analyse(track);
    expect({tacks, gybes}).toEqual({tacks: 4, gybes: 0});
    expect(legs.map(leg => leg.side)).toEqual([
      'starboard',
      'port',
      'starboard',
      'port',
      'starboard',
    ]);
    expect(legs.every(leg => leg.pointOfSail === 'upwind')).toBe(true);
  });
});

describe('what counts as a turn', () => {
  it('takes 60° or more', () => {
    expect(kindsOf(ruledTrack(zigzag(1, 90, [328, 32])), NORTHERLY)).toEqual([
      'tack',
    ]);
    expect(kindsOf(ruledTrack(zigzag(1, 90, [333, 27])), NORTHERLY)).toEqual(
      [],
    );
  });

  it('is not a slow curve through the wind', () => {
    const curve = Array.from({length: 45}, (_, i): Run => [315 + 2 * i, 1]);
    const slowly = curve.map(([deg]): Run => [deg, 2]);
    const quickly = curve.filter((_, i) => i % 3 === 0);
    expect(
      kindsOf(ruledTrack([[315, 90], ...slowly, [45, 90]]), NORTHERLY),
    ).toEqual([]);
    expect(
      kindsOf(ruledTrack([[315, 90], ...quickly, [45, 90]]), NORTHERLY),
    ).toEqual(['tack']);
  });

  it('is a tack through the wind, a gybe away from it, and otherwise just a turn', () => {
    const lap = ruledTrack([
      [315, 90],
      [45, 90],
      [140, 90],
      [220, 90],
    ]);
    expect(kindsOf(lap, NORTHERLY)).toEqual(['tack', 'turn', 'gybe']);
  });

  it.each([
    ['quick, tack first', 20],
    ['slow, tack first', 8],
    ['slow, gybe first', -8],
  ])('takes a penalty turn for one turn, and no tack: %s', (_, degPerS) => {
    const circle = Array.from(
      {length: 360 / Math.abs(degPerS)},
      (__, i): Run => [315 + degPerS * i, 1],
    );
    const track = ruledTrack([[315, 90], ...circle, [315, 90]]);
    expect(analyse(track, NORTHERLY).manoeuvres).toMatchObject([
      {kind: 'turn', angleDeg: expect.closeTo(360, -2)},
    ]);
  });

  it('takes a circle for a turn even if it ends on the other side', () => {
    const spin = Array.from({length: 15}, (_, i): Run => [30 + 21 * i, 1]);
    const track = ruledTrack([[25, 90], ...spin, [335, 90]]);
    expect(kindsOf(track, NORTHERLY)).toEqual(['turn']);
  });

  it('makes no leg of a few seconds’ drift on the other side', () => {
    const {legs} = analyse(
      ruledTrack([
        [100, 120],
        [40, 6, 1],
        [320, 12, 1],
        [40, 6, 1],
        [100, 120],
      ]),
      NORTHERLY,
    );
    expect(legs.map(({pointOfSail}) => pointOfSail)).toEqual([
      'reach',
      'reach',
    ]);
  });
});

describe('under a spinnaker', () => {
  it.each([25, 40, 55])('a gybe through %i° is a gybe', angleDeg => {
    const boat = {...BOATS.keelboat, runDeg: 180 - angleDeg / 2};
    const run = runSteps(4, 200).map(step => ({
      ...step,
      windAngleDeg: Math.sign(step.windAngleDeg) * boat.runDeg,
    }));
    const {track, truth} = simulateSail({
      boat,
      script: [...beatSteps(4), ...run],
    });
    const gybes = analyse(track).manoeuvres.filter(({kind}) => kind === 'gybe');
    expect(gybes.map(({t}) => t / 1000)).toEqual(
      truth.manoeuvres
        .filter(({kind}) => kind === 'gybe')
        .map(({t}) => expect.closeTo(t / 1000, -1)),
    );
    expect(gybes).toHaveLength(4);
  });

  it('wandering across the wind is none', () => {
    const drift = Array.from({length: 40}, (_, i): Run => [160 + i, 10]);
    expect(
      kindsOf(ruledTrack([[160, 120], ...drift, [200, 120]]), NORTHERLY),
    ).toEqual([]);
  });
});

describe('a drill of 20 tacks', () => {
  const [steady] = beatSteps(0, 90, 'dinghy');
  it.each([
    ['15 s apart', simulateSail({script: beatSteps(20, 15)}).track],
    [
      '15 s apart within a beat',
      simulateSail({
        boat: 'dinghy',
        script: [steady, ...beatSteps(20, 15, 'dinghy'), steady],
      }).track,
    ],
    ['15 s apart, ruled', ruledTrack(zigzag(20, 15))],
    ['10 s apart, ruled', ruledTrack(zigzag(20, 10))],
  ])('%s shows 20 quick tacks', (_, track) => {
    expect(kindsOf(track)).toEqual(Array(20).fill('quickTack'));
    expect(analyse(track).tacks).toBe(0);
  });
});

it.each([15, 40])(
  'a boat that drifts downwind, wandering by %i°, does not gybe',
  offDeg => {
    const gybesAt = (kn: number) =>
      analyse(
        ruledTrack(
          zigzag(3, 120, [180 - offDeg, 180 + offDeg]).map(([deg, s]) => [
            deg,
            s,
            kn,
          ]),
        ),
        {windFromDeg: 0},
      ).gybes;
    expect([gybesAt(1.5), gybesAt(4)]).toEqual([0, 3]);
  },
);

describe.each(BOAT_KINDS)('a %s', boat => {
  const lap = [...beatSteps(5, 100, boat), ...runSteps(3, 100, boat)];

  it.each([1, 3, 7])('has each tack found at one fix in %i s', fixIntervalS => {
    const {track, truth} = simulateSail({
      boat,
      script: [...lap, ...lap],
      wind: {fromDeg: 200, swing: {deg: 6, periodS: 400}},
      fixIntervalS,
      positionsOnly: true,
    });
    const trueS = truth.manoeuvres
      .filter(m => m.kind === 'tack')
      .map(m => m.atS);
    const foundS = analyse(track)
      .manoeuvres.filter(m => m.kind === 'tack')
      .map(m => secondsInto(m.t));
    expect(foundS).toHaveLength(trueS.length);
    foundS.forEach((atS, i) =>
      expect(Math.abs(atS - trueS[i])).toBeLessThan(8),
    );
  });

  it('has the loss of a clean tack measured to within 15%, or half a metre', () => {
    const {track, truth} = simulateSail({
      boat,
      script: beatSteps(1, 150, boat),
      noiseM: 0,
    });
    const [{lossM}] = truth.manoeuvres;
    expect(
      Math.abs(analyse(track, NORTHERLY).manoeuvres[0].lossM! - lossM),
    ).toBeLessThan(Math.max(0.5, lossM * 0.15));
  });
});

describe('the cost of a manoeuvre', () => {
  it('averages out to the true loss through noise, gusts and weaving', () => {
    const {track, truth} = simulateSail({script: beatSteps(60, 150)});
    const lossesM = analyse(track).manoeuvres.map(m => m.lossM);
    expect(
      Math.abs(mean(lossesM) - mean(truth.manoeuvres.map(m => m.lossM))),
    ).toBeLessThan(1.5);
  });

  it('is measured to leeward in a gybe', () => {
    const {track, truth} = simulateSail({
      boat: 'skiff',
      script: runSteps(1, 150, 'skiff'),
      noiseM: 0,
    });
    const [gybe] = analyse(track, NORTHERLY).manoeuvres;
    expect(gybe.kind).toBe('gybe');
    expect(gybe.lossM! / truth.manoeuvres[0].lossM).toBeCloseTo(1, 0.7);
  });

  it('gives the lowest speed and the time to get it back', () => {
    const track = ruledTrack([
      [315, 100, 6],
      [45, 16, 3],
      [45, 100, 6],
    ]);
    const [tack] = analyse(track, NORTHERLY).manoeuvres;
    expect(tack.minSogKn).toBeCloseTo(3, 1);
    expect(Math.abs(tack.recoveryS! - 16)).toBeLessThanOrEqual(2);
    // 3 kn short for 16 s, at 45° to the wind.
    expect(Math.abs(tack.lossM! - 17.5)).toBeLessThan(1);
  });

  it('is left open for a tack onto a reach', () => {
    const [tack] = analyse(
      ruledTrack([
        [315, 100],
        [100, 100],
      ]),
      NORTHERLY,
    ).manoeuvres;
    expect(tack).toMatchObject({kind: 'tack', lossM: null});
  });
});

describe('5 m of GPS jitter', () => {
  const jittered = ([segment]: Track) => {
    const random = seededRandom(5);
    const shake = metresPerDeg => deg =>
      deg + (5 * random.normal()) / metresPerDeg;
    return [
      {
        ...segment,
        lat: segment.lat.map(shake(111_000)),
        lon: segment.lon.map(shake(87_000)),
      },
    ];
  };

  it.each([
    ['from fix to fix', jittered(ruledTrack([[0, 3600, 0]]))],
    ['wandering', simulateSail({script: [restStep(3600)], noiseM: 5}).track],
  ])('makes no tacks or legs of an hour at the mooring: %s', (_, track) => {
    expect(analyse(track)).toMatchObject({
      wind: null,
      manoeuvres: [],
      legs: [],
    });
    expect(analyse(track, NORTHERLY)).toMatchObject({manoeuvres: [], legs: []});
  });

  it('hides no tacks and adds none', () => {
    expect(kindsOf(jittered(ruledTrack(zigzag(8, 120))))).toEqual(
      Array(8).fill('tack'),
    );
  });
});

import {describe, expect, it} from 'vitest';
import {
  beatSteps,
  type BoatKind,
  restStep,
  runSteps,
  simulateSail,
} from '../../simulator';
import {suggestTrim} from '..';
import {secondsInto} from '../testing';

const drive = (courseDeg, sogKn, forS) => ({courseDeg, sogKn, forS});
const SAIL = [...beatSteps(5, 200), ...runSteps(2, 400)];
const FOILING = [...beatSteps(5, 200, 'foiler'), ...runSteps(2, 400, 'foiler')];
const SAIL_S = 2400;
const TOWN = [
  drive(90, 6, 60),
  drive(90, 25, 120),
  restStep(45),
  drive(180, 25, 90),
  drive(180, 6, 20),
  drive(90, 6, 10),
  drive(90, 25, 150),
  restStep(45),
  drive(90, 22, 60),
];
const TOWN_S = 600;

const keptS = (script, boat: BoatKind = 'keelboat') => {
  const trim = suggestTrim(simulateSail({script, boat}).track);
  return trim && [trim.from, trim.to].map(Date.parse).map(secondsInto);
};
const near = seconds => expect.closeTo(seconds, -2);

describe('suggestTrim cuts', () => {
  it('the drive home, from the berth on', () => {
    expect(keptS([...SAIL, restStep(600), ...TOWN])).toEqual([0, near(SAIL_S)]);
  });

  it('the drive at both ends, and the walk to the door', () => {
    const script = [
      ...TOWN,
      restStep(600),
      ...SAIL,
      restStep(600),
      ...TOWN,
      restStep(90),
      drive(0, 2.5, 120),
    ];
    expect(keptS(script)).toEqual([
      near(TOWN_S + 600),
      near(TOWN_S + 600 + SAIL_S),
    ]);
  });

  it('both halves of a drive with a stop for fuel', () => {
    expect(
      keptS([...SAIL, restStep(600), ...TOWN, restStep(900), ...TOWN]),
    ).toEqual([0, near(SAIL_S)]);
  });

  it('a winding road, taken at speed', () => {
    const bends = [90, 160, 80, 10, 100, 190, 120, 30, 110].map(deg =>
      drive(deg, 35, 50),
    );
    expect(keptS([...SAIL, restStep(600), ...bends])).toEqual([
      0,
      near(SAIL_S),
    ]);
  });

  it('a main road, with no stop before it', () => {
    expect(keptS([...SAIL, drive(90, 48, 600)])).toEqual([0, near(SAIL_S)]);
  });

  it('a foiler’s drive home, though it is slower than the boat', () => {
    expect(keptS([...FOILING, restStep(900), ...TOWN], 'foiler')).toEqual([
      0,
      near(SAIL_S),
    ]);
  });
});

describe('suggestTrim leaves', () => {
  const tow = drive(0, 6, 900);
  it.each([
    ['a foiler’s race', FOILING],
    [
      'a foiler that was towed out',
      [tow, restStep(300), ...runSteps(6, 120, 'foiler')],
    ],
    [
      'a foiler that takes off and reaches away at 35 kn',
      [tow, drive(90, 35, 600)],
    ],
    ['a foiler’s run home at 35 kn', [tow, restStep(300), drive(180, 35, 150)]],
    [
      'a foiler’s delivery after a break',
      [...FOILING, restStep(600), drive(90, 35, 600)],
    ],
    ['a recording that is all at 35 kn', [drive(90, 35, 1200)]],
  ])('%s', (_, script) => {
    expect(keptS(script, 'foiler')).toBeNull();
  });

  it('an ordinary sail, and an empty track', () => {
    expect(keptS([restStep(300), ...SAIL, restStep(300)])).toBeNull();
    expect(suggestTrim([])).toBeNull();
  });
});

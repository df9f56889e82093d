import {expect, it} from 'vitest';
import {beatSteps, simulateSail} from '../simulator';
import {analyse, ruledTrack, type Run, secondsInto} from './testing';

const shiftsOf = (track, edits?) => analyse(track, edits).shifts;
const NORTHERLY = {windFromDeg: 0};

it.each([
  ['starboard', 1000, 12, 'lift'],
  ['starboard', 1000, -12, 'header'],
  ['port', 600, 12, 'header'],
  ['port', 600, -20, 'lift'],
])(
  'on %s at %i s, reads a shift of %i° as a %s',
  (_, atS, deltaDeg, effect) => {
    const {track} = simulateSail({
      script: beatSteps(4, 400),
      wind: {fromDeg: 0, shifts: [{atS, deltaDeg}]},
    });
    const shifts = shiftsOf(track);
    expect(shifts).toMatchObject([{effect}]);
    expect(Math.abs(shifts[0].deltaDeg - deltaDeg)).toBeLessThan(3);
    expect(Math.abs(secondsInto(shifts[0].t) - atS)).toBeLessThan(30);
  },
);

it('takes 8° or more', () => {
  expect(
    shiftsOf(
      ruledTrack([
        [45, 300],
        [54, 300],
      ]),
      NORTHERLY,
    ),
  ).toMatchObject([{deltaDeg: 9}]);
  expect(
    shiftsOf(
      ruledTrack([
        [45, 300],
        [52, 300],
      ]),
      NORTHERLY,
    ),
  ).toEqual([]);
});

it('finds a shift that takes the whole two minutes', () => {
  const bend = Array.from({length: 12}, (_, i): Run => [46 + i, 10]);
  expect(
    shiftsOf(ruledTrack([[45, 300], ...bend, [57, 300]]), NORTHERLY),
  ).toMatchObject([{effect: 'header'}]);
});

it.each<[string, Run[]]>([
  [
    'a bear-away onto a reach',
    [
      [45, 300],
      [90, 300],
    ],
  ],
  [
    'footing off for speed',
    [
      [45, 300, 5],
      [57, 300, 5.8],
    ],
  ],
  [
    'heading up off the start line',
    [
      [80, 100],
      [60, 60],
      [42, 300],
    ],
  ],
  [
    'bearing away for the mark',
    [
      [42, 300],
      [56, 80],
      [110, 100],
    ],
  ],
  [
    'a change of course on a close reach',
    [
      [50, 300],
      [63, 300],
    ],
  ],
  [
    'a change of course on a run',
    [
      [150, 300],
      [165, 300],
    ],
  ],
])('sees none in %s', (_, runs) => {
  expect(shiftsOf(ruledTrack(runs), NORTHERLY)).toEqual([]);
});

it('sees none in two hours of steady wind', () => {
  expect(shiftsOf(simulateSail({script: beatSteps(15, 450)}).track)).toEqual(
    [],
  );
});

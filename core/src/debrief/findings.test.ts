import {expect, it} from 'vitest';
import {analyse, ruledTrack, zigzag} from '../analysis/testing';
import {beatSteps, sampleSail, simulateSail} from '../simulator';
import {pickFixes} from '../track';
import {findings, findingValues} from '.';

const findingsOf = (track, edits?) => findings(analyse(track, edits));
const idsOf = (track, edits?) => findingsOf(track, edits).map(({id}) => id);

it('leads a race with its tacks, sides, start and biggest shift', () => {
  const {track, starts} = sampleSail();
  expect(findingsOf(track, {starts})).toMatchObject([
    {id: 'tacksCost', values: {count: 8}},
    {id: 'worstTack'},
    {id: 'fasterSide'},
    {id: 'startLate', values: {seconds: 3}},
    {id: 'shift', values: {direction: 'left', effect: 'lift'}},
  ]);
});

it('says that a day had no beat, and asks for the wind', () => {
  const reach = ruledTrack([[90, 900]]);
  expect(idsOf(reach)).toEqual(['distance', 'noBeat']);
  expect(idsOf(reach, {windFromDeg: 0})).toEqual([
    'noTacks',
    'distance',
    'average',
  ]);
});

it('names the faster side and by how much', () => {
  const track = ruledTrack([
    [315, 300, 5.3],
    [45, 300, 5],
    [315, 300, 5.3],
    [45, 300, 5],
  ]);
  expect(findingsOf(track)).toContainEqual({
    id: 'fasterSide',
    values: {side: 'starboard', gainKn: expect.closeTo(0.3, 1)},
  });
});

it('claims no cost, worst tack or faster side that the track does not show', () => {
  expect(idsOf(ruledTrack(zigzag(4, 150)))).toEqual([
    'tacksFree',
    'evenSides',
    'tackingAngle',
    'distance',
    'average',
  ]);
});

it('still has the angle and the pace when legs are too short to cost a tack', () => {
  expect(findingsOf(ruledTrack(zigzag(4, 40)))).toMatchObject([
    {id: 'tacks', values: {count: 4}},
    {id: 'tackingAngle', values: {degrees: 90}},
    {id: 'distance'},
    {id: 'average', values: {sogKn: expect.closeTo(5, 1)}},
  ]);
});

it('warns that a slow tracker misses tacks, and invents no figures for them', () => {
  const [segment] = ruledTrack(zigzag(4, 1200));
  const everyOtherMinute = segment.t.flatMap((_, i) => (i % 120 ? [] : [i]));
  const sail = analyse([pickFixes(segment, everyOtherMinute)]);
  expect(sail.manoeuvres).toMatchObject(
    Array(4).fill({lossM: null, minSogKn: null, recoveryS: null}),
  );
  expect(findings(sail)[1]).toEqual({
    id: 'sparse',
    values: {minutes: 2},
  });
});

it('counts a drill’s quick tacks', () => {
  const [first] = findingsOf(simulateSail({script: beatSteps(20, 15)}).track);
  expect(first).toEqual({id: 'quickTacks', values: {count: 20}});
});

it('has one thing to say of a boat that never left', () => {
  expect(idsOf(ruledTrack([[0, 600, 0]]))).toEqual(['atRest']);
  expect(idsOf(ruledTrack([[0, 20, 6]]))).toEqual(['tooShort']);
});

it('puts each value into the units that its name gives', () => {
  const values = {
    count: 3,
    side: 'port',
    lossM: 9,
    distanceNm: 2,
    gainKn: 1,
    turnAt: 12,
  };
  const formats = {
    metres: m => `${m} m`,
    nauticalMiles: nm => `${nm} nm`,
    knots: kn => `${kn} kn`,
    time: t => `at ${t}`,
  };
  expect(findingValues({id: 'tacks', values}, formats)).toEqual({
    count: 3,
    side: 'port',
    lossM: '9 m',
    distanceNm: '2 nm',
    gainKn: '1 kn',
    turnAt: 'at 12',
  });
});

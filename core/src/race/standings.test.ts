import {expect, test} from 'vitest';
import {appendFix, emptySegment} from '../track';
import {judge} from './progress';
import {standingsAt} from './replay';
import {draftResults, placeResults} from './results';
import {simulateRace} from './simulateRace';
import {rank} from './standings';
import {at, courseOf, GUN, sail} from './testing';

const course = courseOf({});
const contender = (boatId, fixes, changes = {}, on = course) => {
  const progress = judge(on, fixes);
  return {boatId, ...progress, seen: progress.last, retired: false, ...changes};
};
const order = standings => standings.map(({boatId}) => boatId);
const beating = y =>
  sail([
    [0, 0],
    [0, y],
  ]);
const running = (y, options?) =>
  sail(
    [
      [0, 0],
      [0, 1000],
      [0, y],
    ],
    options,
  );

test('finishers lead by time, then marks rounded, then distance to the next; retired boats are last', () => {
  const standings = rank(course, [
    contender('retired', running(100), {retired: true}),
    contender('low', beating(300)),
    contender('high', beating(800)),
    contender('running', running(700)),
    contender('second', running(-50)),
    contender('first', running(-50, {sogKn: 7})),
  ]);
  expect(order(standings)).toEqual([
    'first',
    'second',
    'running',
    'high',
    'low',
    'retired',
  ]);
  expect(standings[3]).toEqual({boatId: 'high', place: 4, marksRounded: 0});
});

test('places do not swap as boats close on a mark', () => {
  const boats = [
    contender('behind', beating(945)),
    contender('ahead', beating(990)),
    contender('round', running(965)),
  ];
  expect(order(rank(course, boats))).toEqual(['round', 'ahead', 'behind']);
});

test('a hidden boat keeps its roundings, and between marks ranks by its last visible fix', () => {
  const boats = [
    contender('hidden', beating(900), {seen: {...at(0, 200), t: GUN}}),
    contender('hiddenAndRound', running(800), {seen: null}),
    contender('seen', beating(500)),
  ];
  expect(order(rank(course, boats))).toEqual([
    'hiddenAndRound',
    'seen',
    'hidden',
  ]);
});

test('a replay has the standings of each moment', () => {
  const raced = (boatId, fixes) => {
    const segment = emptySegment();
    fixes.forEach(fix => appendFix(segment, {...fix, accuracyM: null}));
    const {roundedAt, finishedAt} = judge(course, fixes);
    const iso = t => new Date(t).toISOString();
    return {
      boatId,
      track: [segment],
      roundedAt: roundedAt.map(iso),
      finishedAt: iso(finishedAt),
      retired: false,
    };
  };
  const boats = [
    raced('early', running(-50)),
    raced('fast', running(-50, {sogKn: 8, fromS: 60})),
  ];
  const after = s => standingsAt(course, boats, GUN + s * 1000);
  expect(order(after(100))).toEqual(['early', 'fast']);
  expect(after(315)).toMatchObject([
    {boatId: 'fast', marksRounded: 1},
    {marksRounded: 0},
  ]);
  expect(after(600).map(({finishedAt}) => !!finishedAt)).toEqual([true, false]);
});

test.each([1, 2, 3, 4])(
  'a simulated fleet finishes in its true order, within 3 s (seed %i)',
  seed => {
    const race = simulateRace({
      boats: 20,
      kinds: ['dinghy', 'keelboat', 'cruiser', 'skiff', 'foiler', 'keelboat'],
      startsAt: course.startsAt,
      seed,
    });
    const standings = rank(
      race.course,
      race.racers.map(({fixes}, i) => contender(i, fixes, {}, race.course)),
    );
    const errorsS = standings.map(
      ({boatId, finishedAt}) =>
        Math.abs(Date.parse(finishedAt!) - race.racers[boatId].finishedAt) /
        1000,
    );
    expect(Math.max(...errorsS)).toBeLessThan(3);
    const trueTimes = order(standings).map(i => race.racers[i].finishedAt);
    expect(trueTimes).toEqual([...trueTimes].sort((a, b) => a - b));
  },
);

test('draft results list every accepted boat, and coded boats score entries plus one', () => {
  const standings = [
    {
      boatId: 'winner',
      place: 1,
      marksRounded: 1,
      finishedAt: new Date(GUN + 61_400).toISOString(),
    },
    {boatId: 'withdrawn', place: 2, marksRounded: 1},
    {boatId: 'retired', place: 3, marksRounded: 0, retired: true},
  ];
  const draft = draftResults(course.startsAt, standings, [
    'retired',
    'untracked',
    'winner',
  ]);
  expect(placeResults(draft)).toEqual([
    {boatId: 'winner', place: 1, elapsedS: 61, code: null},
    {boatId: 'untracked', place: 2, elapsedS: null, code: null},
    {boatId: 'retired', place: 4, elapsedS: null, code: 'DNF'},
  ]);
});

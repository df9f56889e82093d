import {describe, expect, it} from 'vitest';
import type {Manoeuvre} from '../analysis';
import {after, analyse, ruledTrack, zigzag} from '../analysis/testing';
import {
  beatSteps,
  runSteps,
  sampleSail,
  simulateRegatta,
  simulateSail,
} from '../simulator';
import {pickFixes} from '../track';
import {
  aboutStart,
  debriefOf,
  debriefRaces,
  editsFromNotedWind,
  findingValues,
} from '.';

const debrief = (track, edits?) => debriefOf(analyse(track, edits));
const findingsOf = (track, edits?) => debrief(track, edits).sailing;
const idsOf = (track, edits?) => findingsOf(track, edits).map(({id}) => id);

/** A beat with a board for each speed, beginning on starboard. */
const beatAt = (speedsKn: number[]) =>
  ruledTrack(speedsKn.map((kn, i) => [i % 2 ? 45 : 315, 200, kn]));
/** A beat with two boards in each wind. */
const beatIn = (windsDeg: number[]) =>
  ruledTrack(windsDeg.flatMap(deg => zigzag(1, 150, [deg - 45, deg + 45])));
const times = <Item>(count: number, items: Item[]) =>
  Array.from({length: count}, () => items).flat();

it('leads a race with its tacks and its start', () => {
  const {track, starts} = sampleSail();
  const sailing = findingsOf(track, {starts});
  expect(sailing[0]).toMatchObject({id: 'tacksSomeCost', values: {count: 8}});
  expect(sailing).toContainEqual({
    id: 'startLate',
    values: expect.objectContaining({seconds: 3}),
  });
});

it('says that a day had no beat, until it is given the wind', () => {
  const reach = ruledTrack([[90, 900]]);
  expect(idsOf(reach)).toEqual(['distance', 'noBeat']);
  expect(idsOf(reach, {windFromDeg: 0})).toEqual([
    'noTacks',
    'distance',
    'average',
  ]);
});

it('says why a sail that is marked as motoring has no tacks', () => {
  const upTo = seconds => ({motoring: [{from: after(0), to: after(seconds)}]});
  const beat = ruledTrack(zigzag(4, 150));
  expect(idsOf(beat, upTo(750))).toEqual(['allMotored']);
  expect(findingsOf(beat, upTo(200)).at(-1)).toEqual({
    id: 'motored',
    values: {durationS: expect.closeTo(200, -1)},
  });
});

it('states nothing that rests on the wind until one of two is chosen', () => {
  const {track} = simulateSail({
    boat: 'skiff',
    script: runSteps(6, 120, 'skiff'),
  });
  expect(debrief(track)).toMatchObject({
    sailing: [{id: 'distance'}, {id: 'twoWinds'}],
    wind: [],
    sides: [],
  });
  expect(idsOf(track, {windAnswerDeg: 0})[0]).toMatch(/^gybes/);
});

describe('tacks', () => {
  const beat = analyse(ruledTrack(zigzag(6, 150)));
  const costing = (...tacks: Partial<Manoeuvre>[]) =>
    debriefOf({
      ...beat,
      manoeuvres: tacks.map((tack, i) => ({
        ...beat.manoeuvres[i],
        recoveryS: 8,
        ...tack,
      })),
    });
  const losing = (...lossesM: (number | null)[]) =>
    costing(...lossesM.map(lossM => ({lossM})));

  it('that could not be measured are not passed off as free', () => {
    const {sailing} = costing(
      ...[0, 1, 2, -1].map(lossM => ({lossM})),
      {lossM: null, recoveryS: 48},
      {lossM: null, recoveryS: 26},
    );
    expect(sailing.slice(0, 2)).toMatchObject([
      {id: 'tacksSomeCost', values: {count: 6, measured: 4, cheap: true}},
      {id: 'slowTack', values: {recoveryS: 48}},
    ]);
    expect(losing(9, 9, null, null, null).sailing[0].id).toBe('tacks');
  });

  it('have no average where gains and losses only cancel out', () => {
    expect(losing(20, -14, 9, -12, 2).sailing[0].id).toBe('tacks');
  });

  it('have a worst only where one stands out of the noise', () => {
    expect(losing(0, 1, 2, -1).figures.tacks).toMatchObject({
      best: null,
      worst: null,
    });
    expect(losing(5, 40, 20, 30, 48).figures.tacks.worst).toBeNull();
    expect(losing(5, 7, 6, 21).sailing[1]).toMatchObject({
      id: 'worstTack',
      values: {lossM: 21},
    });
  });

  it('have no best that a gust made', () => {
    expect(losing(12, 14, 13, 3).figures.tacks.best?.lossM).toBe(3);
    expect(losing(22, 24, 23, 22, -9).figures.tacks.best).toBeNull();
  });
});

describe('a side', () => {
  it('is faster when neighbouring boards agree', () => {
    expect(findingsOf(beatAt(times(4, [5.3, 5])))).toContainEqual({
      id: 'fasterSide',
      values: {
        side: 'starboard',
        wins: 7,
        pairs: 7,
        fastKn: expect.closeTo(5.3, 1),
        slowKn: expect.closeTo(5, 1),
      },
    });
  });

  it('is not called faster in a measured current, which is named', () => {
    const sail = analyse(beatAt(times(4, [5.3, 5])));
    const current = {towardsDeg: 268, kn: 0.4};
    expect(debriefOf({...sail, current})).toMatchObject({
      sides: [{id: 'unevenSides'}],
      wind: expect.arrayContaining([
        {id: 'current', values: {setKn: 0.4, towardsDeg: 270}},
      ]),
    });
  });

  it.each([
    ['one board had more breeze', [5, 5, 5, 5, 6.4, 5, 5, 5]],
    ['a tide is the likelier cause', times(4, [5.9, 5])],
    ['there are too few boards', times(2, [5.3, 5])],
  ])('is not called faster when %s', (_, speedsKn) => {
    const {sailing, sides} = debrief(beatAt(speedsKn));
    expect(sailing.map(({id}) => id)).not.toContain('fasterSide');
    expect(sides).toEqual([{id: 'unevenSides', values: {side: 'starboard'}}]);
  });
});

describe('the wind', () => {
  const veering = beatIn(Array.from({length: 13}, (_, i) => 330 + 6 * i));

  it('has its trend named first, across north too', () => {
    const [source, trend] = debrief(veering).wind;
    expect(source.id).toBe('wind.track');
    expect(trend).toMatchObject({
      id: 'windTrend',
      values: {direction: 'right', oscillated: false},
    });
    expect(trend.values.degrees).toBeGreaterThanOrEqual(55);
    expect(trend.values.degrees).toBeLessThanOrEqual(75);
  });

  it.each([
    [0, false],
    [10, true],
  ])('that swings by %i° has no trend', (deg, oscillated) => {
    const {track} = simulateSail({
      script: beatSteps(12, 240),
      wind: {fromDeg: 200, swing: {deg, periodS: 420}},
    });
    expect(debrief(track).wind[1]).toEqual({
      id: 'windHeld',
      values: {oscillated},
    });
  });

  it('that shifted on a race’s beat is not said to have held', () => {
    const {track} = simulateRegatta({
      seed: 3,
      windFromDeg: 340,
      beatS: 660,
      shiftDeg: 12,
      side: 'left',
    });
    const sail = analyse(track);
    const [{finding}] = debriefRaces(sail)[0].verdict.costs;
    expect(finding.id).toBe('race.wrongSide');
    expect(debriefOf(sail).wind.slice(1)).toMatchObject([
      {
        id: 'windShifted',
        values: {degrees: finding.values.degrees, direction: 'right'},
      },
    ]);
  });

  it('that went and came back is not called steady', () => {
    const there = [0, 0, 0, 10, 20, 30, 40, 40];
    const track = beatIn([...there, ...[...there].reverse()]);
    expect(debrief(track).wind[1].id).toBe('windWandered');
  });

  it('has its measured strength, and a calm does not count as a shift', () => {
    const [beat] = ruledTrack(zigzag(19, 150));
    const reading = (calm: number, later: number) =>
      beat.t.map((_, i) => (i < 900 ? calm : later) + Math.sin(i / 7) / 2);
    const {wind} = debrief([
      {...beat, windKn: reading(2, 12), windFromDeg: reading(25, 1)},
    ]);
    expect(wind.filter(({id}) => id !== 'shift')).toMatchObject([
      {id: 'wind.instruments'},
      {id: 'windHeld'},
      {id: 'breezeMeasured', values: {meanWindKn: expect.closeTo(9, 0)}},
      {id: 'breezeTrend', values: {built: true}},
    ]);
  });

  it('as entered has no trend to tell', () => {
    const {wind} = debrief(ruledTrack(zigzag(9, 150)), {
      windFromDeg: 3,
      windKn: 12,
    });
    expect(wind).toEqual([
      {id: 'wind.entered', values: {fromDeg: 3}},
      {id: 'breezeEntered', values: {meanWindKn: 12}},
    ]);
  });

  it('noted on the water is the sail’s, unless it is stale or the wind moved on', () => {
    const noted = (track, atS: number, fromDeg: number) =>
      editsFromNotedWind(track, {t: Date.parse(after(atS)), fromDeg});
    const steady = ruledTrack(zigzag(9, 150));
    expect(noted(steady, -600, 4)).toEqual({windFromDeg: 4});
    expect(noted(steady, -20 * 3600, 4)).toEqual({});
    expect(noted(steady, 3600, 4)).toEqual({});
    expect(noted(veering, 60, 335)).toEqual({windAnswerDeg: 335});
  });
});

it.each([
  [-6, -3, 'startOver'],
  [-1.4, -0.6, 'startOnTime'],
  [2, 1, 'startOnTime'],
  [1, 20, 'startLate'],
  [9, 138, 'startLate'],
  [6, 0.4, 'startBehind'],
  [1, null, 'startBehind'],
])(
  '%s m from the line and %s s late is %s',
  (lineDistAtGunM, secondsLate, id) => {
    const start = {
      gunAt: after(0),
      speedAtGunKn: 4,
      lineDistAtGunM,
      secondsLate,
    };
    expect(aboutStart(start)[0].id).toBe(id);
  },
);

it('still has the angle and the pace when legs are too short to cost a tack', () => {
  expect(findingsOf(ruledTrack(zigzag(4, 40)))).toMatchObject([
    {id: 'tacks', values: {count: 4}},
    {id: 'tackingAngle', values: {degrees: expect.closeTo(90, -1)}},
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
  expect(debriefOf(sail).sailing.at(-1)).toEqual({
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
  const values = {count: 3, lossM: 9, distanceNm: 2, sogKn: 1, meanWindKn: 8};
  const named = (unit: string) => (value: number) => `${value} ${unit}`;
  const formats = {
    time: named('o’clock'),
    duration: named('s'),
    metres: named('m'),
    distance: named('nm'),
    windSpeed: named('kn of wind'),
    speed: named('kn'),
    direction: named('°'),
  };
  expect(findingValues({id: 'tacks', values}, formats)).toEqual({
    count: 3,
    lossM: '9 m',
    distanceNm: '2 nm',
    sogKn: '1 kn',
    meanWindKn: '8 kn of wind',
  });
});

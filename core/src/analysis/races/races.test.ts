import {describe, expect, it} from 'vitest';
import {
  beatSteps,
  reachSteps,
  restStep,
  runSteps,
  simulateRegatta,
} from '../../simulator';
import {isoTime, MINUTE_MS, SECOND_MS} from '../../time';
import {reportOf, sliceSail, stretchOf} from '..';
import {analyse} from '../testing';
import type {Race, SailEdits} from '../types';
import {
  COURSES,
  type Place,
  type Plan,
  raceRound,
  sailPlan,
  SEQUENCE,
} from './testing';

const HOME: Place = [-0.3, 1.5];
/** Where two winds fit the track, the sailor picks the north. */
const NORTH = {windAnswerDeg: 0};

const timesOf = ({gun, roundings, finish}: Race) =>
  [gun, ...roundings, finish].map(({t}) => t);
const kindsOf = ({legs}: Race) => legs.map(({kind}) => kind).join(' ');

const expectTimes = (races: Race[], times: number[], withinS = 20) => {
  const found = races.flatMap(timesOf);
  expect(found).toHaveLength(times.length);
  const errorsS = found.map((t, i) => Math.abs(t - times[i]) / SECOND_MS);
  expect(Math.max(...errorsS)).toBeLessThanOrEqual(withinS);
};

const racesIn = (plan: Plan, day: Parameters<typeof sailPlan>[1] = {}) => {
  const {track, times} = sailPlan(plan, day);
  return {races: analyse(track, NORTH).races, times};
};

describe('from the track alone', () => {
  it.each([
    ['windwardLeeward', 'keelboat', 'beat run beat run'],
    ['windwardLeeward', 'skiff', 'beat run beat run'],
    ['upwindFinish', 'keelboat', 'beat run beat run beat'],
    ['triangleSausage', 'dinghy', 'beat reach reach beat run beat'],
    ['outerLoop', 'dinghy', 'beat reach run beat run reach'],
    ['innerLoop', 'dinghy', 'beat run beat reach run reach'],
    ['oneLap', 'dinghy', 'beat run'],
    ['roundTheCans', 'keelboat', 'beat reach run reach beat'],
  ] as const)(
    'finds a %s by a %s, and not the way home',
    (course, boat, kinds) => {
      const {races, times} = racesIn(
        [...raceRound(COURSES[course]), restStep(300), HOME],
        {boat},
      );
      expect(races.map(kindsOf)).toEqual([kinds]);
      expectTimes(races, times, 40);
    },
  );

  it.each<[string, Place]>([
    ['upwind', [2.5, 1.2]],
    ['downwind', [-2, 0]],
    ['across the wind', [0, -2]],
  ])(
    'ends a race at the line when the boat sails straight on home, %s',
    (_, berth) => {
      const {races, times} = racesIn(
        [...raceRound(COURSES.windwardLeeward), berth],
        {berth},
      );
      expectTimes(races, times, 40);
    },
  );

  it.each<[string, Plan]>([
    ['stops for a minute', [restStep(60)]],
    ['takes a tow', [{courseDeg: 180, sogKn: 14, forS: 120}]],
  ])(
    'ends a race at the top when the boat %s there, and then goes home past the start',
    (_, after) => {
      const {races, times} = racesIn(
        [...raceRound(COURSES.upwindFinish), ...after, [-1, 0]],
        {boat: 'dinghy'},
      );
      expectTimes(races, times, 40);
    },
  );

  it('ends a shortened course at the top when the boat leaves the course for home', () => {
    const marks = COURSES.outerLoop.slice(0, 4);
    const {races, times} = racesIn([...raceRound(marks), [-1.5, 0.5]], {
      boat: 'dinghy',
    });
    expectTimes(races, times, 40);
  });

  it('takes no amble from the finish for a last reach', () => {
    const {track} = simulateRegatta({
      boat: 'foiler',
      races: 2,
      beatS: 150,
      windFromDeg: 50,
    });
    expect(analyse(track).races.map(kindsOf)).toEqual([
      'beat run beat run',
      'beat run beat run',
    ]);
  });

  it.each<[string, Plan, boolean[]]>([
    ['stops at the line', [restStep(120)], [false]],
    ['runs on home', [], [true]],
    [
      'runs on home from where it finished before',
      [restStep(300), ...raceRound(COURSES.windwardLeeward)],
      [false, false],
    ],
  ])('doubts the last leg or not when the boat %s', (_, after, doubts) => {
    const {races} = racesIn([
      ...raceRound(COURSES.windwardLeeward),
      ...after,
      [-2, 0],
    ]);
    expect(races.map(race => race.lastLegInDoubt)).toEqual(doubts);
  });

  it('takes no penalty turn after the gun for the start', () => {
    const {races, times} = racesIn(
      raceRound(COURSES.windwardLeeward).flatMap(step =>
        step === COURSES.windwardLeeward[0]
          ? [...beatSteps(0, 90), restStep(40), step]
          : [step],
      ),
    );
    expectTimes(races, times);
  });

  it('keeps the way in from beyond the layline in the beat', () => {
    const [top, foot]: Place[] = [
      [1, 0],
      [0, 0],
    ];
    const {races} = racesIn(raceRound([[0.93, 0.3], top, foot, top, foot]));
    expect(races.map(kindsOf)).toEqual(['beat run beat run']);
  });

  it('finds a reaching start', () => {
    const [top, foot]: Place[] = [
      [1, 0],
      [0, 0],
    ];
    const hover = {windAngleDeg: 24, forS: 100};
    const {races, times} = racesIn(
      [
        [0.5, 0.7],
        restStep(200),
        [0.7, 0.7],
        hover,
        'now',
        ...[[0.85, 0] as Place, foot, top, foot, top, foot].flatMap(
          mark => [mark, 'now'] as Plan,
        ),
        restStep(300),
      ],
      {boat: 'foiler', beatS: 160},
    );
    expect(races.map(kindsOf)).toEqual(['reach run beat run beat run']);
    expectTimes(races, times);
  });

  it('takes an offset mark as part of the rounding', () => {
    const [top, offset]: Place[] = [
      [1, 0],
      [0.99, -0.06],
    ];
    const {races} = racesIn(
      raceRound([top, offset, [0.05, 0], top, offset, [0, 0]]),
    );
    expect(races.map(kindsOf)).toEqual(['beat run beat run']);
  });

  it('takes either mark of a gate', () => {
    const top: Place = [1, 0];
    const {races, times} = racesIn(
      raceRound([top, [0.05, 0.06], top, [0.05, -0.06], top, [0, 0]]),
    );
    expectTimes(races, times);
  });

  it.each(['capsize', 'penaltyTurn', 'overstanding'] as const)(
    'tells three races apart, with %s in each',
    fault => {
      const day = simulateRegatta({
        boat: 'dinghy',
        races: 3,
        faults: [fault],
        fixIntervalS: 4,
      });
      expectTimes(
        analyse(day.track).races,
        day.races.flatMap(({gunAt, roundings, finishAt}) => [
          gunAt,
          ...roundings.map(({t}) => t),
          finishAt,
        ]),
        40,
      );
    },
  );

  it.each<[string, Plan]>([
    ['a general recall', [...beatSteps(1, 50)]],
    ['a practice beat', [[0.55, 0]]],
    ['a practice lap', [[1, 0]]],
  ])('makes no race of %s', (_, before) => {
    const {races, times} = racesIn([
      [0, 0],
      ...SEQUENCE,
      ...before,
      ...raceRound(COURSES.windwardLeeward),
    ]);
    expectTimes(races, times);
  });

  const hoisting: Plan = [
    {courseDeg: 200, sogKn: 4, forS: 400},
    {courseDeg: 0, sogKn: 1.5, forS: 120},
    {courseDeg: 170, sogKn: 3, forS: 40},
  ];
  it.each<[string, Plan]>([
    ['a day sail to windward and back', [...hoisting, [3, 0], HOME]],
    [
      'a cruise round an island, with lunch',
      [...hoisting, [3, 0], [3, 3], restStep(1800), [-1, 3], HOME],
    ],
    ['a passage', [...hoisting, [3, 1], [4, 4], [2, 7], [6, 8]]],
    [
      'a tow to windward and a run home',
      [...SEQUENCE, {courseDeg: 10, sogKn: 6, forS: 900}, HOME],
    ],
    ['laps with no start', [[1, 3], [-1, 0], [1, 0], [-1, 0], [1, 0], HOME]],
  ])('finds none in %s', (_, plan) => {
    expect(racesIn(plan, {boat: 'cruiser'}).races).toEqual([]);
  });

  it('finds none in a wing session', () => {
    const round = [...reachSteps(9, 60, 72), ...runSteps(1, 30, 'wing')];
    expect(
      racesIn([...round, ...round, ...round], {boat: 'wing'}).races,
    ).toEqual([]);
  });
});

describe('with what the sailor told', () => {
  const {track, times} = sailPlan([
    ...raceRound(COURSES.windwardLeeward),
    restStep(300),
    HOME,
  ]);
  const [gun, top, foot, , finish] = times;
  const racesWith = (edits: Partial<SailEdits>) =>
    analyse(track, {...NORTH, ...edits}).races;
  const marked = (ms: number[], isRace = true) => ({
    from: isoTime(ms[0]),
    roundings: ms.slice(1, -1).map(isoTime),
    to: isoTime(ms.at(-1)!),
    isRace,
  });

  it.each([-25, 15, -170])(
    'takes a gun with no line, %i s from the one found',
    offS => {
      const t = gun + offS * SECOND_MS;
      const races = racesWith({starts: [{gunAt: isoTime(t)}]});
      expect(races).toMatchObject([{source: 'entered', line: null, gun: {t}}]);
      expect(races[0].legs[0].t).toBe(t);
      expectTimes(races, [t, ...times.slice(1)]);
    },
  );

  it('makes a race of any course that follows a gun', () => {
    const cruise = sailPlan([[-1, 1], 'now', [-3, 1], 'now', [-3, 4], 'now']);
    const {races} = analyse(cruise.track, {
      windFromDeg: 0,
      starts: [{gunAt: isoTime(cruise.times[0])}],
    });
    expect(races.map(kindsOf)).toEqual(['run reach']);
    expectTimes(races, cruise.times, 40);
  });

  it('makes no race of a gun that was recalled or postponed', () => {
    const day = sailPlan([
      [0, 0],
      'now',
      ...SEQUENCE,
      'now',
      ...beatSteps(1, 60),
      ...raceRound(COURSES.windwardLeeward),
    ]);
    const starts = day.times.slice(0, 2).map(t => ({gunAt: isoTime(t)}));
    expectTimes(
      analyse(day.track, {...NORTH, starts}).races,
      day.times.slice(2),
    );
  });

  it('keeps to a race as it was marked', () => {
    const moved = [gun, top + MINUTE_MS, foot, finish];
    const races = racesWith({markedRaces: [marked(moved)]});
    expectTimes(races, moved, 2);
    expect(races[0].source).toBe('track');
  });

  it('gives a marked race the start that is by its gun, and makes no second race of that', () => {
    const t = gun - MINUTE_MS;
    const races = racesWith({
      markedRaces: [marked(times), marked([top, finish])],
      starts: [{gunAt: isoTime(t)}],
    });
    expectTimes(races, [t, ...times.slice(1)], 2);
  });

  it('takes a marked gun as entered', () => {
    const race = {...marked([gun - 7 * SECOND_MS, finish]), gunEntered: true};
    expect(racesWith({markedRaces: [race]})).toMatchObject([
      {source: 'entered', gun: {t: Date.parse(race.from)}},
    ]);
  });

  it('drops one that was not a race, even with a gun', () => {
    const starts = [{gunAt: isoTime(gun)}];
    expect(racesWith({markedRaces: [marked(times, false)], starts})).toEqual(
      [],
    );
  });

  it('keeps what a trim leaves of a marked race', () => {
    const trim = {
      from: isoTime(gun - MINUTE_MS),
      to: isoTime(foot - MINUTE_MS),
    };
    expectTimes(
      racesWith({markedRaces: [marked(times)], trim}),
      [gun, top, foot - MINUTE_MS],
      2,
    );
  });

  it('races no further once the engine is on', () => {
    const motoring = [
      {
        from: isoTime(finish - 2 * MINUTE_MS),
        to: isoTime(finish + 60 * MINUTE_MS),
      },
    ];
    expectTimes(racesWith({motoring}), [
      ...times.slice(0, -1),
      finish - 2 * MINUTE_MS,
    ]);
  });

  it('keeps the race in a slice of it, and reports it', () => {
    const sail = analyse(track, NORTH);
    const [race] = sail.races;
    expect(
      sliceSail(sail, stretchOf(sail.timeline, race.legs[1]))?.races,
    ).toEqual([race]);
    expect(
      sliceSail(sail, {from: sail.startedAt, to: isoTime(race.gun.t)})?.races,
    ).toEqual([]);
    const [report] = reportOf(sail).analysis.races;
    expect(report).toMatchObject({
      gunAt: isoTime(race.gun.t),
      finishAt: isoTime(race.finish.t),
      source: 'track',
    });
    expect(report.legs[1]).toEqual({
      kind: 'run',
      startedAt: report.roundings[0].t,
      durationS: expect.closeTo((foot - top) / SECOND_MS, -1.5),
      // Seven knots, less the gybes.
      distanceM: expect.closeTo((3.5 * (foot - top)) / SECOND_MS, -2.3),
    });
  });
});

import {describe, expect, test} from 'vitest';
import {
  COURSES,
  type Plan,
  raceRound,
  sailPlan,
} from '../analysis/races/testing';
import {destination, distanceM} from '../geo';
import {simulateRace} from '../race';
import {CASCAIS_BAY, restStep, simulateSail, type Step} from '../simulator';
import {isoTime, MINUTE_MS, SECOND_MS} from '../time';
import {appendFix, emptySegment, shiftTrack, sliceTrack} from '../track';
import {aboutGains} from './findings';
import {lossesTo} from './losses';
import {fleetOf, regatta} from './testing';

/** Simulated boats are at full speed this long before the gun. */
const GUN_ERROR_S = 35;

const names = ({starters}) => starters.map(({boat}) => boat.name).join('');
const until = (track, ms) =>
  sliceTrack(track, {from: isoTime(0), to: isoTime(ms)});
const secondsApart = (a, b) => Math.abs(a - b) / SECOND_MS;

const boats = regatta({seed: 5}, [{}, {}, {side: 'left'}, {side: 'right'}]);
const tracks = boats.map(({track}) => track);
const [truth] = boats[0].races;

describe('the fleet’s races', () => {
  test.each(['dinghy', 'keelboat', 'foiler'] as const)(
    'have one gun, one set of marks and each boat’s roundings: %s',
    boat => {
      const day = regatta({boat, seed: 8, races: 2}, [{}, {}, {side: 'left'}]);
      const {races} = fleetOf(day);

      expect(races.map(names)).toEqual(['ABC', 'ABC']);
      races.forEach(({gunT, legs, marks, starters}, r) => {
        expect(legs).toEqual(['beat', 'run', 'beat', 'run']);
        expect(secondsApart(gunT, day[0].races[r].gunAt)).toBeLessThan(
          GUN_ERROR_S,
        );
        starters.forEach(({race, boat: {sail}}, b) => {
          expect(sail.races[r]).toBe(race);
          day[b].races[r].roundings.forEach((rounding, i) => {
            expect(distanceM(marks[i], rounding)).toBeLessThan(
              boat === 'foiler' ? 120 : 30,
            );
            expect(secondsApart(race.roundings[i].t, rounding.t)).toBeLessThan(
              12,
            );
          });
        });
      });
    },
  );

  test.each<[string, Plan, number, string[]]>([
    ['neither', [], 3, ['level', 'lastLegInDoubt']],
    ['one', [restStep(120)], 4, ['level']],
  ])(
    'count the last leg unless it may be the way home: %s is seen to finish',
    (_, after, legs, ids) => {
      const [race] = fleetOf(
        [after, []].map(
          steps =>
            sailPlan([...raceRound(COURSES.windwardLeeward), ...steps, [-2, 0]])
              .track,
        ),
      ).races;
      const gains = aboutGains(race, race.starters[0], race.starters[1]);
      expect(gains.legs).toHaveLength(legs);
      expect(gains.overall.map(({id}) => id)).toEqual(ids);
    },
  );

  test('have a gate where boats round two buoys in opposite directions', () => {
    const {course, racers} = simulateRace({
      boats: 8,
      startsAt: '2025-06-14T13:00:00Z',
    });
    const [race] = fleetOf(
      racers.map(({fixes}) => {
        const segment = emptySegment();
        fixes.forEach(fix => appendFix(segment, {accuracyM: null, ...fix}));
        return {
          track: [segment],
          edits: {starts: [{gunAt: course.startsAt, line: course.startLine!}]},
        };
      }),
    ).races;

    const {gate} = race.marks.find(
      mark => distanceM(mark, course.marks[2]) < 60,
    )!;
    expect(distanceM(...gate!)).toBeGreaterThan(60);
  });

  test('follow a mark that was moved, and end where the course was shortened', () => {
    const upwind = (metres, deg = 0) => destination(CASCAIS_BAY, deg, metres);
    const marks = [upwind(1100), upwind(100), upwind(900, 12)];
    const day = [0, 1, 2, 3, 4, 5].map(seed => {
      const script: Step[] = [
        restStep(300),
        ...marks.map(to => ({to, boardS: 110})),
        {courseDeg: 150 + 14 * seed, sogKn: 5, forS: 400},
        restStep(120),
      ];
      return simulateSail({script, seed, fixIntervalS: 2}).track;
    });
    const {races} = fleetOf(day);

    expect(races.map(({legs}) => legs)).toEqual([['beat', 'run', 'beat']]);
    [...races[0].marks, races[0].finish].forEach((mark, i) =>
      expect(distanceM(mark, marks[i])).toBeLessThan(40),
    );
  });

  test.each([2, 4])('go on when one boat of %i retires', count => {
    const retired = until(
      tracks[1],
      boats[1].races[0].roundings[1].t + 2 * MINUTE_MS,
    );
    const [race] = fleetOf([
      tracks[0],
      retired,
      ...tracks.slice(2, count),
    ]).races;
    const [first, second] = race.starters;

    expect(race.legs).toHaveLength(4);
    expect([first.finished, second.finished]).toEqual([true, false]);
    expect(aboutGains(race, first, second).overall).toMatchObject([
      {id: 'unfinished', values: {name: 'B', mark: 2}},
    ]);
  });

  test('count a boat that starts two minutes late from the fleet’s gun', () => {
    const {races} = fleetOf([
      ...tracks.slice(0, 3),
      shiftTrack(tracks[3], 2 * MINUTE_MS),
    ]);

    expect(races.map(names)).toEqual(['ABCD']);
    expect(secondsApart(races[0].gunT, truth.gunAt)).toBeLessThan(GUN_ERROR_S);
    expect(races[0].starters[3].passages[0].durationS).toBeGreaterThan(
      races[0].starters[0].passages[0].durationS + 90,
    );
  });

  test('take in a boat whose recording began on the first beat, and claim nothing of it', () => {
    const late = sliceTrack(tracks[1], {
      from: isoTime(truth.gunAt + 2.5 * MINUTE_MS),
      to: isoTime(truth.finishAt + 10 * MINUTE_MS),
    });
    const {races} = fleetOf([tracks[0], late, tracks[2]]);
    const [first, second] = races[0].starters;

    expect(races.map(names)).toEqual(['ABC']);
    expect(lossesTo(second, first).map(({isExplained}) => isExplained)).toEqual(
      [false, true, true, true],
    );
  });

  test.each([-5, -3, 3, 5, 10])(
    'keep apart a fleet that starts %i minutes later on the same course',
    minutes => {
      const others = regatta({seed: 5}, [{sailor: 7}, {sailor: 8}]).map(
        ({track}) => shiftTrack(track, minutes * MINUTE_MS),
      );
      const {races} = fleetOf([...tracks, ...others]);

      expect(races.map(names).sort()).toEqual(['ABCD', 'EF']);
    },
  );
});

describe('what a sailor said', () => {
  test('of the gun holds for all', () => {
    const gunAt = isoTime(truth.gunAt - 21 * SECOND_MS);
    const starts = [{...boats[0].starts[0], gunAt}];
    const {races} = fleetOf([
      tracks[0],
      tracks[1],
      {track: tracks[2], edits: {starts}},
    ]);

    expect(races).toMatchObject([{gunT: Date.parse(gunAt), source: 'entered'}]);
    expect(races[0].starters.map(({race}) => race.gun.t)).toEqual(
      Array(3).fill(Date.parse(gunAt)),
    );
  });

  const marked = (isRace, finishMs) => ({
    track: tracks[0],
    edits: {
      markedRaces: [
        {
          from: isoTime(truth.gunAt),
          to: isoTime(finishMs),
          roundings: truth.roundings
            .slice(0, 2)
            .map(({t}) => isoTime(t + 10 * SECOND_MS)),
          isRace,
        },
      ],
    },
  });

  test('of the roundings and the finish makes the course', () => {
    const [race] = fleetOf([
      tracks[1],
      tracks[2],
      marked(true, truth.roundings[2].t),
    ]).races;

    expect(race.legs).toEqual(['beat', 'run', 'beat']);
    expect(race.starters.map(({finished}) => finished)).toEqual([
      true,
      true,
      true,
    ]);
    expect(
      secondsApart(
        race.starters[2].race.roundings[0].t,
        truth.roundings[0].t + 10 * SECOND_MS,
      ),
    ).toBeLessThanOrEqual(2);
  });

  test('was no race leaves that boat out of it', () => {
    const {races} = fleetOf([
      marked(false, truth.finishAt),
      tracks[1],
      tracks[2],
    ]);

    expect(races.map(names)).toEqual(['BC']);
  });
});

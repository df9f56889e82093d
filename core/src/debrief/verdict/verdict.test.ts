import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {type RaceLegKind, raceThrough, type SailEdits} from '../../analysis';
import {
  after,
  analyse,
  ruledTrack,
  type Run,
  zigzag,
} from '../../analysis/testing';
import {destination, wrap180} from '../../geo';
import {median} from '../../maths';
import {
  beatSteps,
  type Regatta,
  runSteps,
  simulateRegatta,
  simulateSail,
} from '../../simulator';
import type {Start} from '../../start';
import {isoTime} from '../../time';
import {positionAt, sliceTrack} from '../../track';
import {bestLike, debriefRaces, type RaceInFleet, speedCurve} from '..';

const debrief = (
  regatta: Regatta,
  edits: (start: Start) => Partial<SailEdits> = () => ({}),
  inFleet?: RaceInFleet,
) => {
  const day = simulateRegatta({boat: 'dinghy', windFromDeg: 0, ...regatta});
  const sail = analyse(day.track, edits(day.starts[0]));
  const [race, ...later] = debriefRaces(sail, inFleet && [inFleet]);
  const ids = race.verdict.costs.map(({finding}) => finding.id);
  return {...race, ids, later, sail, day};
};
const withLine = (start: Start) => ({starts: [start]});

describe('a verdict', () => {
  it('ranks three costs at most, each with its own seconds and its place on the track', () => {
    const {verdict, race} = debrief(
      {faults: ['lateStart', 'overstanding', 'capsize', 'slowRounding']},
      withLine,
    );
    const losses = verdict.costs.map(({lossS}) => lossS);
    expect(losses).toHaveLength(3);
    expect(losses).toEqual([...losses].sort((a, b) => b - a));
    expect(verdict.costs[0].finding).toMatchObject({
      id: 'race.capsize',
      values: {leg: 'beat', nth: 2},
    });
    expect(verdict.practise.finding.id).toBe('practise.capsize');
    for (const {lossS, finding, evidence} of verdict.costs) {
      const [{fromMs, toMs}] = evidence.stretches;
      expect(finding.values.seconds).toBe(lossS);
      expect(toMs - fromMs).toBeGreaterThan(lossS * 1000);
      expect(toMs).toBeLessThan(race.finish.t);
      expect(evidence.atMs).toBeGreaterThanOrEqual(fromMs);
      expect(evidence.atMs).toBeLessThanOrEqual(toMs);
    }
  });

  it('has a stretch of track to show for every sentence, clean roundings too', () => {
    const {verdict, later} = debrief({races: 4, laps: 2});
    const remarks = [verdict, ...later.map(race => race.verdict)].flatMap(
      ({wentWell, practise}) => [wentWell, practise],
    );
    expect(remarks.map(({finding}) => finding.id)).toContain(
      'race.goodRoundings',
    );
    expect(remarks.filter(({evidence}) => !evidence.stretches[0])).toEqual([]);
  });

  it('of a clean race says so, and praises something', () => {
    const {verdict} = debrief({}, withLine);
    expect(verdict).toMatchObject({
      costs: [],
      noCosts: {id: 'race.noCosts'},
      wentWell: {finding: {id: 'race.goodStart'}},
      practise: {topic: 'speed'},
    });
  });

  it('judges nothing on a last leg that may be the way home', () => {
    const {sail, ids} = debrief({faults: ['capsize']});
    const toSecondTop = raceThrough(
      sail.timeline,
      sail.races[0].legs.slice(0, 3),
    );
    const [{verdict}] = debriefRaces({
      ...sail,
      races: [{...toSecondTop, lastLegInDoubt: true}],
    });
    expect(ids).toContain('race.capsize');
    expect(verdict).toMatchObject({costs: [], unjudged: {id: 'race.unjudged'}});
  });

  it('never praises what it blames', () => {
    const {ids, verdict} = debrief({faults: ['slowTacks']});
    const {count, each, good, seconds} = verdict.costs[0].finding.values;
    expect(ids).toEqual(['race.slowTacks']);
    expect(seconds).toBe(+count * (+each - +good));
    expect(verdict.wentWell.topic).not.toBe('tacks');
  });

  it('says so if it could not judge the start', () => {
    expect(
      [debrief({}), debrief({}, withLine)].map(
        ({verdict}) => verdict.noCosts?.values.startSeen,
      ),
    ).toEqual([false, true]);
  });

  it('calls tacks of 6 s slow in a dinghy, and not in a heavy cruiser', () => {
    const dinghy = debrief({faults: ['slowTacks'], severity: 0.5, seed: 2});
    expect(dinghy.verdict.costs[0].finding).toMatchObject({
      id: 'race.slowTacks',
      values: {good: 3},
    });
    expect(dinghy.verdict.costs[0].finding.values.each).toBeLessThan(8);

    const {ids, legs} = debrief({boat: 'cruiser', seed: 16}, withLine);
    expect(legs[0].turnsLossS / legs[0].turns.length).toBeGreaterThan(5);
    expect(ids).not.toContain('race.slowTacks');
  });

  it('blames a side for a 12° shift in a steady wind, and not in a wandering one', () => {
    const blamed = (swingDeg: number) =>
      [1, 2, 3, 4, 5, 6].filter(seed =>
        debrief({seed, swingDeg, shiftDeg: 12, side: 'left'}).ids.includes(
          'race.wrongSide',
        ),
      ).length;
    expect(blamed(1)).toBeGreaterThanOrEqual(5);
    expect(blamed(8)).toBe(0);
  });

  it.each(['left', 'right'] as const)(
    'says nothing of going %s where the fleet shows that neither side paid',
    side => {
      const topics = (inFleet?: RaceInFleet) => {
        const {verdict} = debrief({shiftDeg: -12, side}, undefined, inFleet);
        return [...verdict.costs, verdict.wentWell].map(({topic}) => topic);
      };
      const legs = Array(4).fill({paid: null, lostS: 0});
      expect(topics()).toContain('side');
      expect(
        topics({boats: 12, places: [], startBehindS: null, legs}),
      ).not.toContain('side');
    },
  );

  it('keeps a fault to the race that had it', () => {
    const {ids, later} = debrief({
      races: 2,
      faults: ['penaltyTurn'],
      faultyRace: 1,
    });
    expect(ids).toEqual([]);
    expect(later[0].verdict.costs.map(({topic}) => topic)).toEqual(['penalty']);
  });

  it('credits the right side of a shift', () => {
    const {verdict} = debrief({shiftDeg: -10, side: 'left'});
    expect(verdict.wentWell.finding).toMatchObject({
      id: 'race.rightSide',
      values: {side: 'left', nth: 2},
    });
  });

  it('takes the fleet’s word on the start and the sides over its own', () => {
    const even = {paid: null, lostS: 0};
    const {verdict, ids} = debrief({shiftDeg: 15, side: 'left'}, undefined, {
      boats: 12,
      places: [9, 8, 11, 10],
      startBehindS: 14,
      legs: [even, even, {paid: {side: 'right', gainS: 50}, lostS: 45}, even],
    });
    expect(ids).toEqual(['race.otherSidePaid', 'race.behindFleet']);
    expect(verdict.standing?.values).toEqual({boats: 12, first: 9, last: 10});
  });

  it('blames nothing on a gap in the recording, or on fixes too sparse to show a turn', () => {
    const {track, races, starts} = simulateRegatta({boat: 'dinghy'});
    const at = (seconds: number) => isoTime(races[0].gunAt + seconds * 1000);
    const paused = [
      ...sliceTrack(track, {from: at(-900), to: at(130)}),
      ...sliceTrack(track, {from: at(190), to: at(9000)}),
    ];
    expect(
      debriefRaces(analyse(paused, {starts})).flatMap(
        ({verdict}) => verdict.costs,
      ),
    ).toEqual([]);
    const {ids, roundings} = debrief(
      {boat: 'keelboat', fixIntervalS: 20, faults: ['slowTacks']},
      withLine,
    );
    expect(ids).not.toContain('race.slowTacks');
    expect(roundings.map(({recoveryS}) => recoveryS)).toEqual([
      null,
      null,
      null,
    ]);
  });
});

it('has a finite figure for everything, wherever a sailor puts the gun and the marks', () => {
  const {track, starts} = simulateRegatta({
    boat: 'dinghy',
    faults: ['capsize', 'penaltyTurn', 'overstanding'],
  });
  const sail = analyse(track, {starts});
  const last = sail.timeline.t.length - 1;
  const leg = fc.record({
    steps: fc.oneof(
      fc.integer({min: 1, max: 12}),
      fc.integer({min: 1, max: 400}),
    ),
    kind: fc.constantFrom<RaceLegKind>('beat', 'reach', 'run'),
  });
  fc.assert(
    fc.property(
      fc.nat(last - 1),
      fc.array(leg, {minLength: 1}),
      fc.boolean(),
      (gun, wanted, isEntered) => {
        let to = gun;
        const legs = wanted
          .map(({steps, kind}) => ({
            kind,
            from: to,
            to: (to = Math.min(last, to + steps)),
          }))
          .filter(one => one.from < one.to);
        const told = isEntered
          ? ({source: 'entered', line: starts[0].line!} as const)
          : {};
        const races = [{...raceThrough(sail.timeline, legs), ...told}];
        const odd: string[] = [];
        JSON.stringify(debriefRaces({...sail, races}), (name, value) => {
          if (
            value === undefined ||
            (typeof value === 'number' && !Number.isFinite(value))
          ) {
            odd.push(name);
          }
          return value;
        });
        expect(odd).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 150},
  );
});

describe('a start', () => {
  it('with a found gun has its picture, and no lateness', () => {
    const {start, ids, sail} = debrief({faults: ['lateStart']});
    expect(ids).toEqual([]);
    expect(start).toMatchObject({secondsLate: null, buildUp: null, bias: null});
    expect((start.to - start.from) * sail.timeline.stepS).toBe(120);
  });

  it('away from the favoured end gives ground away', () => {
    const {start, verdict} = debrief({}, ({gunAt, line}) => ({
      // The line is turned by 15° about its middle, and made three times as long.
      starts: [
        {
          gunAt,
          line: {
            pin: destination(line!.pin, 291, 160),
            boat: destination(line!.boat, 111, 160),
          },
        },
      ],
    }));
    expect(start.bias?.end).toBe('pin');
    expect(start.bias?.advantageM).toBeCloseTo(115, -1.5);
    expect(start.bias!.gaveAwayM / start.bias!.advantageM).toBeCloseTo(
      0.5,
      0.5,
    );
    expect(verdict.costs[0]).toMatchObject({
      topic: 'lineBias',
      lossS: start.bias?.gaveAwayS,
    });
  });

  it.each([
    [
      'goes back',
      [
        [180, 30],
        [315, 30],
      ],
      'race.wentBack',
      undefined,
    ],
    ['sails on', [], undefined, 'race.stayedOver'],
  ])('that is over the line and %s is told so', (_, back, costId, noteId) => {
    const track = ruledTrack([
      [90, 120],
      [315, 20],
      ...(back as Run[]),
      ...zigzag(4, 120),
      ...zigzag(3, 100, [210, 150]),
    ]);
    const [pin, boat] = [270, 90].map(deg =>
      destination(positionAt(track, Date.parse(after(124)))!, deg, 150),
    );
    const [{verdict}] = debriefRaces(
      analyse(track, {
        windFromDeg: 0,
        starts: [{gunAt: after(130), line: {pin, boat}}],
      }),
    );
    expect([verdict.costs[0]?.finding.id, verdict.standing?.id]).toEqual([
      costId,
      noteId,
    ]);
    expect(verdict).toMatchObject({noCosts: null, practise: {topic: 'start'}});
  });

  it('on a square line has no favoured end', () => {
    expect(debrief({}, withLine).start.bias).toMatchObject({
      end: null,
      gaveAwayM: 0,
    });
  });
});

describe('the figures', () => {
  it('give each leg its side, its turns and the same leg on the other lap', () => {
    const {legs} = debrief({side: 'left'}, withLine);
    expect(legs.map(({kind, nth, otherLap}) => [kind, nth, otherLap])).toEqual([
      ['beat', 1, 2],
      ['run', 1, 3],
      ['beat', 2, 0],
      ['run', 2, 1],
    ]);
    expect(legs[0]).toMatchObject({
      side: 'middle',
      tacks: 4,
      beat: {overstoodM: 0, headers: 0},
    });
    expect(legs[0].distanceM / legs[0].straightM).toBeCloseTo(Math.SQRT2, 1);
    expect(legs[0].vmgKn).toBeCloseTo(2.9, 0.5);
    expect(legs[2].side).toBe('left');
  });

  it('leave to a rounding the tack or gybe that was made at its mark', () => {
    const sail = analyse(
      ruledTrack([
        ...zigzag(2, 120),
        ...[210, 150].map(courseDeg => [courseDeg, 120] as Run),
      ]),
      {windFromDeg: 0},
    );
    const {timeline, manoeuvres} = sail;
    const mark = timeline.t.indexOf(manoeuvres[1].t);
    const race = raceThrough(timeline, [
      {kind: 'beat', from: 0, to: mark},
      {kind: 'run', from: mark, to: timeline.t.length - 1},
    ]);
    const [{legs, roundings}] = debriefRaces({...sail, races: [race]});
    expect(legs.map(({tacks}) => tacks)).toEqual([1, 0]);
    expect(roundings).toMatchObject([{tacks: 1, gybes: 0}]);
  });

  it('give the speed at the gun of a boat that was holding her place', () => {
    const {track} = simulateSail({
      script: [
        {courseDeg: 90, sogKn: 4, forS: 120},
        {courseDeg: 320, sogKn: 0.6, forS: 180},
        ...beatSteps(4, 120),
        ...runSteps(2, 120),
      ],
      wind: {fromDeg: 0},
      noiseM: 0,
    });
    const starts = [{gunAt: isoTime(track[0].t[0] + 220_000)}];
    const [{start}] = debriefRaces(analyse(track, {windFromDeg: 0, starts}));
    expect(start.speedAtGunKn).toBeCloseTo(0.6, 1);
  });

  it('give the share of a swinging wind that was sailed on the lifted tack', () => {
    const errors = [1, 2, 3, 4, 5, 6, 7, 8].flatMap(seed => {
      const {legs, sail, day} = debrief({seed, swingDeg: 10, beatS: 800});
      const {t, anglesDeg} = sail.timeline;
      return legs.flatMap(({beat, from, to}) => {
        const liftsDeg = [...t.subarray(from, to)]
          .map(
            (ms, i) =>
              wrap180(day.truth.windFromDegAt(ms)) *
              Math.sign(anglesDeg[from + i]),
          )
          .filter(deg => Math.abs(deg) > 4);
        const share = liftsDeg.filter(deg => deg > 0).length / liftsDeg.length;
        return beat
          ? Math.abs(beat.liftedS / (beat.liftedS + beat.headedS) - share)
          : [];
      });
    });
    expect(errors.length).toBeGreaterThan(12);
    expect(median(errors)).toBeLessThan(0.15);
  });

  it('time a slow rounding’s recovery', () => {
    const [first, second] = debrief({faults: ['slowRounding']}).roundings;
    expect(first.recoveryS).toBeLessThan(6);
    expect(second.outKn).toBeLessThan(second.inKn / 2);
    expect(second.recoveryS).toBeGreaterThan(35);
  });

  it('lay a slow tack’s speed under that of the day’s best', () => {
    const {sail, later} = debrief({
      races: 2,
      faults: ['slowTacks'],
      faultyRace: 1,
    });
    const slow = later[0].legs[0].turns[1].manoeuvre;
    const [slowKn, bestKn] = [slow, bestLike(sail, slow)!].map(
      tack => speedCurve(sail, tack).find(({atS}) => atS === 14)!.sogKn,
    );
    expect(slowKn).toBeLessThan(bestKn / 2);
  });
});

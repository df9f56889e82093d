import {describe, expect, it} from 'vitest';
import {distanceM} from '../geo';
import {lineFrame} from '../start';
import {positionAt} from '../track';
import {type Fault, type Regatta, simulateRegatta} from './regatta';

const elapsedS = (regatta: Regatta) =>
  simulateRegatta(regatta).races.map(
    ({gunAt, finishAt}) => (finishAt - gunAt) / 1000,
  );

describe('a simulated regatta', () => {
  it.each([
    ['dinghy', 12],
    ['keelboat', 30],
    ['foiler', 80],
  ] as const)('a %s starts on time and rounds every mark', (boat, nearM) => {
    const {track, races, starts} = simulateRegatta({boat, races: 2});
    expect(races).toHaveLength(2);
    for (const [i, {gunAt, roundings}] of races.entries()) {
      const line = lineFrame(starts[i].line);
      expect(line.distanceM(positionAt(track, gunAt - 3000)!)).toBeGreaterThan(
        0,
      );
      expect(line.distanceM(positionAt(track, gunAt + 8000)!)).toBeLessThan(0);
      expect(roundings).toHaveLength(3);
      for (const mark of roundings) {
        expect(distanceM(mark, positionAt(track, mark.t)!)).toBeLessThan(nearM);
      }
    }
  });

  it('gives every sailor the same guns, marks and wind, and a race of their own', () => {
    const [a, b] = [0, 1].map(sailor =>
      simulateRegatta({sailor, shiftDeg: 10}),
    );
    const {finishAt, roundings} = a.races[0];
    expect(b.starts).toEqual(a.starts);
    expect(distanceM(b.races[0].roundings[0], roundings[0])).toBe(0);
    expect(b.truth.windFromDegAt(finishAt)).toBe(
      a.truth.windFromDegAt(finishAt),
    );
    expect(b.races[0].finishAt).not.toBe(finishAt);
  });

  it.each<Fault>([
    'lateStart',
    'overstanding',
    'slowTacks',
    'wrongSide',
    'penaltyTurn',
    'slowRounding',
    'capsize',
    'slower',
    'moreTacks',
  ])('%s costs time, in the race that has it', fault => {
    const day = {races: 2, shiftDeg: 12};
    const clean = elapsedS(day);
    const faulty = elapsedS({...day, faults: [fault], faultyRace: 1});
    expect(faulty[0]).toBe(clean[0]);
    expect(faulty[1] - clean[1]).toBeGreaterThan(8);
  });
});

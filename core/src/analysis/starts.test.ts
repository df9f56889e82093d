import {describe, expect, it} from 'vitest';
import {destination, MPS_PER_KN} from '../geo';
import {reportOf} from '.';
import {after, analyse, ORIGIN, ruledTrack} from './testing';

const TWO_MPS = 2 / MPS_PER_KN;
const lineAt = northM => {
  const middle = destination(ORIGIN, 0, northM);
  return {
    pin: destination(middle, 270, 100),
    boat: destination(middle, 90, 100),
  };
};
// A boat going north at 2 m/s reaches this line after 100 s.
const line = lineAt(200);
const northwards = ruledTrack([[0, 3000, TWO_MPS]]);
const startOf = (track, gunS, at = line) =>
  analyse(track, {starts: [{gunAt: after(gunS), line: at}]}).starts[0];

describe('a start', () => {
  it('is late by the time from the gun to the line', () => {
    expect(startOf(northwards, 94)).toEqual({
      gunAt: after(94),
      lineDistAtGunM: 12,
      speedAtGunKn: 3.89,
      secondsLate: 6,
    });
  });

  it('is measured from the bow, where its place is known', () => {
    const starts = [{gunAt: after(90), line, bowOffsetM: 5}];
    expect(analyse(northwards, {starts}).starts[0]).toMatchObject({
      lineDistAtGunM: 15,
      secondsLate: 7.5,
    });
  });

  it('is negative when over early', () => {
    expect(startOf(northwards, 103)).toMatchObject({
      lineDistAtGunM: -6,
      secondsLate: -3,
    });
  });

  it('reads the same with the ends the other way round', () => {
    expect(startOf(northwards, 94, {pin: line.boat, boat: line.pin})).toEqual(
      startOf(northwards, 94),
    );
  });

  it('is still over early for a boat that goes back', () => {
    const recalled = ruledTrack([
      [0, 120, TWO_MPS],
      [180, 40, TWO_MPS],
      [0, 300, TWO_MPS],
    ]);
    expect(startOf(recalled, 105)).toMatchObject({
      lineDistAtGunM: -10,
      secondsLate: -5,
    });
  });

  it.each([line, {pin: line.boat, boat: line.pin}])(
    'is behind the line on a lap so short that she is soon back below it',
    at => {
      const lap = ruledTrack([
        [0, 182, TWO_MPS],
        [180, 600, TWO_MPS],
      ]);
      expect(startOf(lap, 95.5, at)).toMatchObject({
        lineDistAtGunM: 9,
        secondsLate: 4.5,
      });
    },
  );

  it('is behind the line for a boat that dips it from above', () => {
    const dip = ruledTrack(
      [
        [180, 60, TWO_MPS],
        [0, 300, TWO_MPS],
      ],
      destination(ORIGIN, 0, 300),
    );
    expect(startOf(dip, 65)).toMatchObject({
      lineDistAtGunM: 10,
      secondsLate: 5,
    });
  });

  it('has no time for a boat that never crosses, or passes outside the ends', () => {
    expect(startOf(ruledTrack([[0, 80, TWO_MPS]]), 60)).toMatchObject({
      lineDistAtGunM: 80,
      secondsLate: null,
    });
    const wide = ruledTrack([[0, 300, TWO_MPS]], destination(ORIGIN, 90, 200));
    expect(startOf(wide, 94).secondsLate).toBeNull();
  });

  it('is behind the line, not over it, for a boat that turns back and goes home', () => {
    const retired = ruledTrack([
      [0, 80, TWO_MPS],
      [180, 400, TWO_MPS],
    ]);
    expect(startOf(retired, 70)).toMatchObject({
      lineDistAtGunM: 60,
      secondsLate: null,
    });
  });

  it('has no summary if the gun went before the recording', () => {
    expect(startOf(northwards, -60)).toBeUndefined();
  });
});

it('sums up each of several starts, each once and in order', () => {
  const sail = analyse(northwards, {
    starts: [
      {gunAt: after(1998), line: lineAt(4000)},
      {gunAt: after(94), line},
      {gunAt: after(94), line},
    ],
  });
  expect(sail.starts.map(start => start.secondsLate)).toEqual([6, 2]);
  expect(reportOf(sail).analysis.start).toBe(sail.starts[0]);
});

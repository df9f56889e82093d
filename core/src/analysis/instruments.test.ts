import {describe, expect, it} from 'vitest';
import {wrap180, wrap360} from '../geo';
import {beatSteps, runSteps, simulateSail, type Simulation} from '../simulator';
import type {Segment} from '../track';
import {type AnalysedSail, polarsByWind, sliceSail} from '.';
import {after, analyse} from './testing';

const LAP = [...beatSteps(6, 200), ...runSteps(3, 200)];
const logged = (day: Partial<Simulation> = {}): Segment =>
  simulateSail({script: LAP, wind: {fromDeg: 200}, windKnAt: () => 10, ...day})
    .track[0];
const withWind = (
  segment: Segment,
  misread: (
    windDeg: number,
    headingDeg: number,
    second: number,
  ) => number | null,
) => [
  {
    ...segment,
    windFromDeg: segment.windFromDeg!.map((deg, i) => {
      const read = misread(deg!, segment.headingDeg![i]!, i);
      return read && wrap360(read);
    }),
  },
];
const beats = ({legs}: AnalysedSail) =>
  legs.filter(({pointOfSail}) => pointOfSail === 'upwind');

describe('a measured wind', () => {
  it('is read on a passage with no turn in it', () => {
    expect(
      analyse([logged({script: [{windAngleDeg: -100, forS: 1800}]})]),
    ).toMatchObject({
      wind: {
        source: 'instruments',
        sure: true,
        fromDeg: expect.closeTo(200, 0),
      },
      windKn: expect.closeTo(10, 0),
      legs: [{side: 'port', pointOfSail: 'reach'}],
    });
  });

  it('wins over the track, and loses to the sailor', () => {
    const track = withWind(logged(), deg => deg + 10);
    expect(analyse(track).wind!.fromDeg).toBeCloseTo(210, 0);
    expect(analyse(track, {windFromDeg: 190, windKn: 15})).toMatchObject({
      wind: {source: 'entered', fromDeg: 190},
      windKn: 15,
    });
  });

  it('makes neither side point higher where the vane is out of line', () => {
    for (const {windAngleDeg} of beats(
      analyse(withWind(logged(), deg => deg + 10)),
    )) {
      expect(Math.abs(windAngleDeg - 42)).toBeLessThan(3);
    }
  });

  it('does not swing with each tack where the sails bend it', () => {
    const track = withWind(
      logged({script: beatSteps(6, 200)}),
      (deg, headingDeg) => deg + 8 * Math.sign(wrap180(deg - headingDeg)),
    );
    for (const {fromDeg} of analyse(track).wind!.series) {
      expect(Math.abs(fromDeg - 200)).toBeLessThan(4);
    }
  });

  it.each<[string, Parameters<typeof withWind>[1]]>([
    ['stuck', () => 215],
    ['from a jammed vane', (_, headingDeg) => headingDeg + 40],
    ['the way that it blew to', deg => deg + 180],
  ])('is ignored when %s', (_, misread) => {
    expect(analyse(withWind(logged(), misread)).wind).toMatchObject({
      source: 'track',
      fromDeg: expect.closeTo(200, -0.5),
    });
  });

  it('is kept where a fluky wind happened to swing with most of the turns', () => {
    const track = withWind(
      logged({script: beatSteps(7, 200)}),
      (deg, headingDeg, second) => (second < 1000 ? headingDeg + 40 : deg),
    );
    expect(analyse(track).wind!.source).toBe('instruments');
  });

  it('is kept where it agrees with the track for much of the day', () => {
    const segment = logged({
      script: [{windAngleDeg: 100, forS: 900}, ...beatSteps(6, 200)],
    });
    const track = withWind(
      segment,
      (deg, _, second) => deg + (second > 900 ? 70 : 0),
    );
    expect(analyse(track).wind!.source).toBe('instruments');
  });

  it('has no blip at each tack where the vane and the compass are out of step', () => {
    const segment = logged({script: beatSteps(6, 200)});
    const track = withWind(
      segment,
      (deg, headingDeg, second) =>
        deg + headingDeg - segment.headingDeg![Math.max(0, second - 25)]!,
    );
    for (const {fromDeg} of analyse(track).wind!.series) {
      expect(Math.abs(fromDeg - 200)).toBeLessThan(25);
    }
  });

  it('lists no shift that is larger than a boat could have followed', () => {
    const segment = logged({
      script: beatSteps(4, 400),
      wind: {fromDeg: 200, shifts: [{atS: 1000, deltaDeg: 14}]},
    });
    const track = withWind(
      segment,
      (deg, _, second) => deg + (second > 1000 && second < 1150 ? 22 : 0),
    );
    expect(analyse(track).shifts).toEqual([]);
  });

  it('is carried on by the track once the instruments are off', () => {
    const segment = logged({
      script: beatSteps(12, 200),
      wind: {fromDeg: 200, shifts: [{atS: 1500, deltaDeg: 20}]},
    });
    const {wind} = analyse(
      withWind(segment, (deg, _, second) => (second < 600 ? deg : null)),
    );
    expect(wind!.source).toBe('instruments');
    expect(wind!.series.at(-1)!.fromDeg).toBeCloseTo(220, -1);
  });

  it('lists only the shifts that the instruments saw', () => {
    const segment = logged({
      script: beatSteps(4, 400),
      wind: {fromDeg: 200, shifts: [{atS: 1000, deltaDeg: 14}]},
    });
    expect(analyse([segment]).shifts).toMatchObject([
      {deltaDeg: expect.closeTo(14, -0.7)},
    ]);
    expect(
      analyse(
        withWind(segment, (deg, _, second) => deg - (second > 1000 ? 14 : 0)),
      ).shifts,
    ).toEqual([]);
  });
});

it('gives the strength, the heel and a polar for each strength as the breeze builds', () => {
  const sail = analyse([
    logged({script: beatSteps(7, 200), windKnAt: atS => (atS < 800 ? 6 : 14)}),
  ]);
  expect(sail.legs[1]).toMatchObject({
    windKn: expect.closeTo(6, 0),
    heelDeg: expect.closeTo(9, 0),
  });
  expect(
    sliceSail(sail, {from: after(900), to: after(1500)})!.windKn,
  ).toBeCloseTo(14, 0);
  expect(polarsByWind(sail).map(({fromKn, toKn}) => [fromKn, toKn])).toEqual([
    [4, 8],
    [12, 16],
  ]);
});

describe('the current', () => {
  const current = {towardsDeg: 110, kn: 1};

  it('is found through a log 10% and a compass 5° out', () => {
    const segment = logged({current});
    const boatSpeedKn = segment.boatSpeedKn!.map(kn => kn! * 1.1);
    const headingDeg = segment.headingDeg!.map(deg => wrap360(deg! + 5));
    expect(analyse([{...segment, boatSpeedKn, headingDeg}]).current).toEqual({
      towardsDeg: expect.closeTo(110, -1.3),
      kn: expect.closeTo(1, 0.6),
    });
  });

  it.each<[string, Segment]>([
    ['in still water', logged()],
    [
      'on one heading',
      logged({current, script: [{windAngleDeg: 90, forS: 1800}]}),
    ],
    [
      'with a fouled log',
      {...logged({current}), boatSpeedKn: logged().t.map(() => 0)},
    ],
  ])('is not claimed %s', (_, segment) => {
    expect(analyse([segment]).current).toBeNull();
  });
});

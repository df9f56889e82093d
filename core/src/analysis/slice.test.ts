import {describe, expect, it} from 'vitest';
import {sailFigures} from '../debrief';
import {beatSteps, BOATS, restStep, runSteps, simulateSail} from '../simulator';
import {sliceTrack} from '../track';
import {sailSeries, sliceSail, speedPolar} from '.';
import {after, analyse, ruledTrack} from './testing';

// Starboard is a knot faster upwind; the second tack is slow; then a run on both gybes.
const track = ruledTrack([
  [315, 300, 6],
  [45, 300, 5],
  [315, 16, 3],
  [315, 284, 6],
  [45, 300, 5],
  [140, 300, 7],
  [220, 300, 8],
]);
const sail = analyse(track);

describe('sailFigures', () => {
  const figures = sailFigures(sail);

  it('sets port against starboard, upwind and downwind apart', () => {
    const {port, starboard} = figures;
    expect(port.upwind!.avgSogKn).toBeCloseTo(5, 1);
    expect(port.upwind!.vmgKn).toBeCloseTo(3.54, 1);
    expect(port.upwind!.windAngleDeg).toBeCloseTo(45, 0);
    expect(starboard.upwind!.avgSogKn).toBeCloseTo(5.92, 1);
    expect(starboard.downwind!.vmgKn).toBeCloseTo(6.13, 1);
    expect(port.all!.durationS + starboard.all!.durationS).toBe(1800);
    expect(figures.tackingAngleDeg).toBe(90);
  });

  it('marks the worst tack, but not one of two alike, or a lone gybe', () => {
    expect(figures.tacks).toMatchObject({count: 3, measured: 3});
    expect(figures.tacks.worst).toBe(sail.manoeuvres[1]);
    expect(figures.tacks.best).toBeNull();
    expect(figures.gybes).toMatchObject({count: 1, best: null, worst: null});
  });

  it('leaves time at rest out of the averages', () => {
    const paused = ruledTrack([
      [315, 300, 6],
      [0, 1800, 0],
      [315, 300, 6],
    ]);
    const {starboard} = sailFigures(analyse(paused, {windFromDeg: 0}));
    expect(starboard.all!.avgSogKn).toBeCloseTo(6, 0.6);
    expect(starboard.all!.durationS).toBeLessThan(620);
  });
});

describe('sliceSail', () => {
  it('keeps the day’s wind for a run that alone would pass for a beat', () => {
    const part = sliceSail(sail, {
      from: after(1250),
      to: after(1750),
    })!;
    expect(part).toMatchObject({tacks: 0, gybes: 1});
    expect(part.legs.map(leg => [leg.side, leg.pointOfSail])).toEqual([
      ['port', 'downwind'],
      ['starboard', 'downwind'],
    ]);
    expect(part.distanceNm).toBeCloseTo((250 * 7 + 250 * 8) / 3600, 1);
  });

  it('measures only its own part of a leg', () => {
    const part = sliceSail(sail, {
      from: after(700),
      to: after(800),
    })!;
    expect(part.legs).toMatchObject([{durationS: 100, avgSogKn: 6}]);
  });

  it('gives the whole sail’s legs for the whole sail, and nothing outside it', () => {
    const whole = sliceSail(sail, {
      from: after(-99),
      to: after(9999),
    })!;
    expect(whole.legs.map(leg => leg.durationS)).toEqual(
      sail.legs.map(leg => leg.durationS),
    );
    expect(sliceSail(sail, {from: after(5000), to: after(6000)})).toBeNull();
  });
});

describe('sailSeries', () => {
  it('thins the sail to speed, VMG, side and wind', () => {
    const [points] = sailSeries(sail, 100);
    expect(points.length).toBeLessThanOrEqual(101);
    expect([points[0].t, points.at(-1)!.t]).toEqual([
      track[0].t[0],
      track[0].t.at(-1),
    ]);
    expect(points[25]).toMatchObject({
      side: 'port',
      sogKn: expect.closeTo(5, 1),
      vmgKn: expect.closeTo(3.54, 1),
    });
    expect(points[90]).toMatchObject({
      side: 'starboard',
      vmgKn: expect.closeTo(-6.13, 1),
    });
  });

  it('keeps to the trim, breaks with the line, and has no side under engine', () => {
    const broken = [
      ...sliceTrack(track, {from: after(0), to: after(700)}),
      ...sliceTrack(track, {from: after(800), to: after(1800)}),
    ];
    const edits = {
      trim: {from: after(100), to: after(1500)},
      motoring: [{from: after(1200), to: after(1800)}],
    };
    const lines = sailSeries(analyse(broken, edits));
    expect(
      lines.map(line =>
        [line[0].t, line.at(-1)!.t].map(t => new Date(t).toISOString()),
      ),
    ).toEqual([
      [after(100), after(700)],
      [after(800), after(1500)],
    ]);
    expect(lines[1].at(-1)).toMatchObject({
      side: null,
      vmgKn: null,
      sogKn: expect.closeTo(7, 0),
    });
  });
});

it('draws a polar of the angles that the boat held, and of no others', () => {
  const script = [
    ...beatSteps(3, 200, 'dinghy'),
    ...runSteps(1, 200),
    restStep(300),
  ];
  const dinghy = simulateSail({boat: 'dinghy', script, noiseM: 0});
  const polar = speedPolar(analyse(dinghy.track));
  expect(polar.map(({side, windAngleDeg}) => [side, windAngleDeg])).toEqual([
    ['port', 45],
    ['port', 145],
    ['starboard', 45],
    ['starboard', 145],
  ]);
  expect(polar[0].bestSogKn).toBeCloseTo(BOATS.dinghy.beatKn, 1);
});

import {describe, expect, it} from 'vitest';
import {ORIGIN, ruledTrack, zigzag} from '../analysis/testing';
import {distanceM} from '../geo';
import {beatSteps, simulateSail} from '../simulator';
import {positionAt} from '../track';
import {frameFor, timelineOf} from '.';

describe('two boats in one frame', () => {
  // They set off apart and out of step, and their receivers report at different rates.
  const tracks = [
    ruledTrack(zigzag(9, 300)),
    simulateSail({
      script: beatSteps(4, 500),
      origin: {lat: ORIGIN.lat - 0.01, lon: ORIGIN.lon + 0.02},
      startedAt: '2025-06-14T13:01:00.700Z',
      fixIntervalS: 5,
      noiseM: 0,
    }).track,
  ];
  const frame = frameFor(tracks);
  const [a, b] = tracks.map(track => timelineOf(track, frame));
  const lead = a.t.indexOf(b.t[0]);

  it('are sampled at the same moments', () => {
    expect(b.t.length).toBeGreaterThan(1200);
    expect(a.t.subarray(lead, lead + b.t.length)).toEqual(b.t);
  });

  it('are as far apart on the plane as on the water, within 0.2%', () => {
    b.t.forEach((t, i) => {
      const planeM = Math.hypot(a.x[lead + i] - b.x[i], a.y[lead + i] - b.y[i]);
      const [here, there] = tracks.map(track => positionAt(track, t)!);
      expect(Math.abs(planeM / distanceM(here, there) - 1)).toBeLessThan(0.002);
    });
  });
});

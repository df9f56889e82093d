import {describe, expect, it} from 'vitest';
import {bearingDeg, destination, distanceM} from '../geo';
import {
  beatSteps,
  BOATS,
  CASCAIS_BAY,
  runSteps,
  sampleSail,
  simulateSail,
} from '.';

const positionOf = ({lat, lon}, i) => ({lat: lat.at(i), lon: lon.at(i)});

describe('simulateSail', () => {
  it('repeats a sail for one seed and varies it for another', () => {
    const sail = seed => simulateSail({script: beatSteps(1), seed}).track;
    expect(sail(3)).toEqual(sail(3));
    expect(sail(3)).not.toEqual(sail(4));
  });

  it('covers a mile in ten minutes at 6 kn', () => {
    const {track, truth} = simulateSail({
      script: [{courseDeg: 90, sogKn: 6, forS: 600}],
      noiseM: 0,
      fixIntervalS: 5,
    });
    const end = positionOf(track[0], -1);
    expect(track[0].t).toHaveLength(121);
    expect(distanceM(CASCAIS_BAY, end)).toBeCloseTo(1852, 0);
    expect(bearingDeg(CASCAIS_BAY, end)).toBeCloseTo(90, 1);
    expect(truth.distanceNm).toBeCloseTo(1, 2);
  });

  it('tells tacks from gybes', () => {
    const {truth} = simulateSail({script: [...beatSteps(2), ...runSteps(1)]});
    expect(truth.manoeuvres.map(m => m.kind)).toEqual(['tack', 'tack', 'gybe']);
  });

  it('gives as a tack’s loss the ground that a boat standing on gains', () => {
    const northM = script => {
      const {track} = simulateSail({script, noiseM: 0});
      return distanceM(CASCAIS_BAY, {
        ...CASCAIS_BAY,
        lat: track[0].lat.at(-1)!,
      });
    };
    const {truth} = simulateSail({script: beatSteps(1), noiseM: 0});
    expect(truth.manoeuvres[0].lossM).toBeGreaterThan(3);
    expect(truth.manoeuvres[0].lossM).toBeCloseTo(
      northM(beatSteps(0, 240)) - northM(beatSteps(1)),
      0,
    );
  });

  it.each(Object.keys(BOATS) as (keyof typeof BOATS)[])(
    'takes a %s to a mark on any bearing',
    boat => {
      for (let courseDeg = 0; courseDeg < 360; courseDeg += 45) {
        const to = destination(CASCAIS_BAY, courseDeg, 1000);
        const {track} = simulateSail({boat, script: [{to, boardS: 90}]});
        expect(distanceM(positionOf(track[0], -1), to)).toBeLessThan(80);
      }
    },
  );
});

it('takes the sample sail round each of its marks', () => {
  const {track, marks} = sampleSail();
  for (const mark of marks) {
    const offM = track[0].t.map((_, i) =>
      distanceM(positionOf(track[0], i), mark),
    );
    expect(Math.min(...offM)).toBeLessThan(25);
  }
});

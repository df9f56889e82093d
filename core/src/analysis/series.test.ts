import {expect, it} from 'vitest';
import {beatSteps, runSteps, simulateSail} from '../simulator';
import {isoTime} from '../time';
import {analyseSail, sailSeries} from '.';

it('shows the crawl of a boat that waits for the gun, and none where there is no race', () => {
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
  const gunMs = track[0].t[0] + 300_000;
  const speedBeforeGun = edits =>
    sailSeries(analyseSail(track, {windFromDeg: 0, ...edits})!, 5000)
      .flat()
      .find(({t}) => t >= gunMs - 60_000)!.sogKn;
  const [from, to] = [gunMs, track[0].t.at(-1)!].map(isoTime);

  expect(speedBeforeGun({starts: [{gunAt: from}]})).toBeCloseTo(0.6, 1);
  expect(
    speedBeforeGun({markedRaces: [{from, to, roundings: [], isRace: false}]}),
  ).toBe(0);
});

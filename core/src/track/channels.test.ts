import {expect, test} from 'vitest';
import {isoTime} from '../time';
import {cleanTrack, fixAt, positionAt, simplifyTrack, sliceTrack} from '.';
import {eastAt, fixesAlong, segmentOf, withInstruments} from './testing';
import type {Track} from './types';

const fixes = fixesAlong(eastAt(5), 600);
const faulty = fixes.with(50, {...fixes[50], lat: 0}).toSpliced(300, 90);

test.each<[string, (track: Track) => Track]>([
  ['cleaning', cleanTrack],
  [
    'a trim',
    track =>
      sliceTrack(track, {from: isoTime(fixes[7].t), to: isoTime(fixes[99].t)}),
  ],
  ['simplifying', track => simplifyTrack(track, 20)],
])('%s keeps each reading with its fix, and adds no column', (_, change) => {
  const plain = change([segmentOf(faulty)]);
  expect(Object.keys(plain[0]).join()).toBe('t,lat,lon,sogKn,cogDeg,accuracyM');
  expect(plain[0].t.length).toBeLessThan(faulty.length);
  expect(change(withInstruments([segmentOf(faulty)]))).toEqual(
    withInstruments(plain),
  );
});

test('a channel may begin late and have holes', () => {
  const [a, b, c] = fixes;
  const segment = segmentOf([a, {...b, heelDeg: -12, windKn: null}, c]);
  expect(segment.heelDeg).toEqual([null, -12, null]);
  expect(segment).not.toHaveProperty('windKn');
  expect(fixAt(segment, 1)).toEqual({...b, heelDeg: -12});
});

test('cleaning forgets readings that cannot be true', () => {
  const [segment] = cleanTrack([
    {
      ...segmentOf(fixes.slice(0, 3)),
      headingDeg: [360, 655.35, 12],
      windKn: [-1, NaN, 999],
    },
  ]);
  expect(segment.headingDeg).toEqual([0, null, 12]);
  expect(segment).not.toHaveProperty('windKn');
});

test('between two fixes, a direction goes the short way round', () => {
  const segment = {
    ...segmentOf(fixes.slice(0, 2)),
    windFromDeg: [350, 20],
    heelDeg: [-10, 20],
    windKn: [12, null],
  };
  expect(positionAt([segment], fixes[0].t + 500)).toMatchObject({
    windFromDeg: 5,
    heelDeg: 5,
    windKn: null,
  });
});

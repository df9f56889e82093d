import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {destination, distanceM} from '../geo';
import {withInstruments} from '../track/testing';
import {crossesHidden} from './circles';
import {cutTrack, hiddenTrack} from './cut';
import {cutEdits} from './edits';
import {
  linesOf,
  nearestApproachM,
  segmentThrough,
  straightRun,
} from './testing';

const rest = (track, ...cut) =>
  hiddenTrack(cutTrack(track, [], cut[1]), cutTrack(track, cut[0], cut[1]));

const home = {lat: 38.69, lon: -9.42};
const circles = [{center: home, radiusM: 500}];
const at = (courseDeg, runM) => destination(home, courseDeg, runM);
const START_MS = Date.UTC(2026, 5, 1, 10);
const second = s => new Date(START_MS + s * 1000).toISOString();
const seconds = track =>
  track.map(({t}) => t.map(ms => (ms - START_MS) / 1000));
/** Fixes 400 m apart from west to east; the third, fourth and fifth are inside. */
const passage = [segmentThrough(straightRun(at(270, 1200), 90, 2400, 400))];

describe('the cut', () => {
  test('ends a segment at the circle and starts another beyond it', () => {
    expect(seconds(cutTrack(passage, circles))).toEqual([
      [0, 1],
      [5, 6],
    ]);
    expect(seconds(rest(passage, circles))).toEqual([[1, 2, 3, 4, 5]]);
  });

  test('breaks a hop that crosses the circle with no fix inside', () => {
    const hop = [segmentThrough([at(270, 900), at(90, 900), at(90, 950)])];
    expect(seconds(cutTrack(hop, circles))).toEqual([[0], [1, 2]]);
    expect(seconds(rest(hop, circles))).toEqual([[0, 1]]);
  });

  test('leaves nothing of a sail wholly inside', () => {
    const inside = [segmentThrough(straightRun(home, 0, 300, 100))];
    expect(cutTrack(inside, circles)).toEqual([]);
    expect(rest(inside, circles)).toEqual(inside);
  });

  test('drops trimmed fixes and those in any of several circles', () => {
    const two = [...circles, {center: at(90, 1200), radiusM: 100}];
    const trim = {from: second(1), to: second(6)};
    expect(seconds(cutTrack(passage, two, trim))).toEqual([[1], [5]]);
    expect(seconds(rest(passage, two, trim))).toEqual([
      [1, 2, 3, 4, 5],
      [5, 6],
    ]);
  });
});

describe('over random zones and tracks', () => {
  const bearing = fc.integer({min: 0, max: 359});
  const scene = fc
    .record({
      center: fc.constantFrom(
        home,
        {lat: 70, lon: 19},
        {lat: -16.8, lon: 179.998},
        {lat: 70.1, lon: -180},
      ),
      radiusM: fc.integer({min: 350, max: 2150}),
      stops: fc.array(fc.tuple(bearing, fc.integer({min: 0, max: 300})), {
        minLength: 1,
        maxLength: 20,
      }),
    })
    .map(({center, radiusM, stops}) => ({
      circle: {center, radiusM},
      positions: stops.map(([deg, percent]) =>
        destination(center, deg, (radiusM * percent) / 100 + 0.5),
      ),
    }));

  test('no fix or line is left inside, and every fix outside is kept', () => {
    fc.assert(
      fc.property(scene, ({circle, positions}) => {
        const lines = linesOf(cutTrack([segmentThrough(positions)], [circle]));
        expect(nearestApproachM(lines, circle.center)).toBeGreaterThan(
          circle.radiusM - 0.01,
        );
        expect(lines.flat()).toEqual(
          positions.filter(
            position => distanceM(position, circle.center) > circle.radiusM,
          ),
        );
      }),
      {seed: 2, numRuns: 300},
    );
  });

  test('sails that differ only inside the circle are cut to the same track', () => {
    fc.assert(
      fc.property(scene, bearing, ({circle, positions}, deg) => {
        const otherBerth = destination(circle.center, deg, circle.radiusM / 2);
        const moved = positions.map(position =>
          distanceM(position, circle.center) <= circle.radiusM
            ? otherBerth
            : position,
        );
        const stayedLonger = segmentThrough(
          [otherBerth, otherBerth, ...moved],
          START_MS - 2000,
        );
        expect(cutTrack([stayedLonger], [circle])).toEqual(
          cutTrack([segmentThrough(positions)], [circle]),
        );
      }),
      {seed: 3, numRuns: 300},
    );
  });

  test('a long track past 50 circles loses just the fixes and hops that touch one', () => {
    const spots = fc.array(fc.tuple(bearing, fc.nat(30_000)), {
      minLength: 50,
      maxLength: 50,
    });
    fc.assert(
      fc.property(
        scene,
        spots,
        bearing,
        fc.constantFrom(20, 90),
        ({circle}, around, deg, stepM) => {
          const many = around.map(([towards, awayM]) => ({
            ...circle,
            center: destination(circle.center, towards, awayM),
          }));
          const positions = straightRun(
            destination(circle.center, deg + 180, 25_000),
            deg,
            50_000,
            stepM,
          );
          const hops = (line: typeof positions) =>
            line.slice(1).map((to, i) => [line[i], to]);

          expect(
            linesOf(cutTrack([segmentThrough(positions)], many)).flatMap(hops),
          ).toEqual(
            hops(positions).filter(
              ([from, to]) => !crossesHidden(from, to, many),
            ),
          );
        },
      ),
      {seed: 7, numRuns: 25},
    );
  });

  test('the visible and hidden parts together draw each hop once', () => {
    const hops = track => track.flatMap(({t}) => t.slice(1)).sort();
    fc.assert(
      fc.property(scene, ({circle, positions}) => {
        const track = [segmentThrough(positions)];
        expect(
          hops([...cutTrack(track, [circle]), ...rest(track, [circle])]),
        ).toEqual(hops(track));
      }),
      {seed: 4},
    );
  });
});

test('edits tell others of no time or place that the track hides', () => {
  const outside = {pin: at(80, 900), boat: at(100, 900)};
  const across = {pin: at(0, 900), boat: at(180, 900)};
  const edits = {
    windFromDeg: 225,
    trim: {from: second(0), to: second(6)},
    motoring: [
      {from: second(2), to: second(3)},
      {from: second(4), to: second(9)},
    ],
    starts: [
      {gunAt: second(5), line: outside},
      {gunAt: second(3), line: outside},
      {gunAt: second(6), line: across},
    ],
    markedRaces: [
      {
        from: second(2),
        roundings: [second(3), second(5)],
        to: second(6),
        isRace: true,
        gunEntered: true,
      },
      {from: second(2), roundings: [], to: second(4), isRace: false},
    ],
  };
  expect(cutEdits(edits, cutTrack(passage, circles), circles)).toEqual({
    windFromDeg: 225,
    trim: null,
    motoring: [{from: second(5), to: second(6)}],
    starts: [{gunAt: second(5), line: outside}, {gunAt: second(6)}],
    markedRaces: [
      {from: second(5), roundings: [second(5)], to: second(6), isRace: true},
    ],
  });
});

test('instruments are cut with their fixes, and leave no trace of hidden readings', () => {
  const visible = cutTrack(passage, circles);
  expect(cutTrack(withInstruments(passage), circles)).toEqual(
    withInstruments(visible),
  );
  const heelDeg = [null, null, 5, 5, 5, null, null];
  expect(cutTrack([{...passage[0], heelDeg}], circles)).toStrictEqual(visible);
});

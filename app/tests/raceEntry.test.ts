import {courseLeftM} from '@sailtrack/core/race';
import {positionAt} from '@sailtrack/core/track';
import {labelSides} from '../components/map/labelSides';
import {isComplete, layoutOf, partsOf} from '../components/race/courseParts';
import {parseElapsed, parseTimeOfDay} from '../locale/typedTime';
import {
  firstDraft,
  placed,
  withMark,
  withMarkEarlier,
  without,
} from '../views/course-editor/draft';
import {nextLiveTracks} from '../views/live-race/liveTracks';

const at = step => ({lat: 38.6 + step / 1000, lon: -9.4});

test.each([
  ['14:05', 50_700],
  ['14.05', 50_700],
  ['14h05', 50_700],
  [' 1405 ', 50_700],
  ['2:05 pm', 50_700],
  ['14:05:30', 50_730],
  ['140530', 50_730],
  ['905', 32_700],
  ['9', 32_400],
  ['12:00 am', 0],
  ['', null],
  ['24:00', null],
  ['14:60', null],
  ['14:05 pm', null],
  ['noon', null],
  ['1:2:3:4', null],
])('the time of day "%s" reads as %p s', (typed, seconds) => {
  expect(parseTimeOfDay(typed)).toBe(seconds);
});

test.each([
  ['42:10', 2530],
  ['62.10', 3730],
  ['1:02:10', 3730],
  ['1h 02m 10s', 3730],
  ['1h02', 3720],
  ['42', null],
  ['42:70', null],
  ['', null],
])('the elapsed time "%s" reads as %p s', (typed, seconds) => {
  expect(parseElapsed(typed)).toBe(seconds);
});

describe('laying a course', () => {
  const tap = (draft, ...steps) => steps.map(at).reduce(placed, draft);
  const withLine = tap(
    firstDraft(partsOf({startLine: null, marks: [], finishLine: null})),
    0,
    1,
  );

  test('taps fill the line, then each buoy that is added, and then do nothing', () => {
    const draft = tap(
      withMark(tap(withMark(withLine, [null]), 10), [null, null]),
      2,
      3,
      99,
    );
    expect(layoutOf(draft.parts)).toMatchObject({
      startLine: {pin: at(0), boat: at(1)},
      marks: [at(10), {gate: [at(2), at(3)]}],
      finishLine: null,
    });
    expect(layoutOf(without(withMarkEarlier(draft, 2), 1).parts).marks).toEqual(
      [at(10)],
    );
  });

  test('a buoy that is rounded twice moves as one', () => {
    const draft = [[at(10)], [at(5)], [at(10)]].reduce(withMark, withLine);
    expect(layoutOf(tap({...draft, slot: [3, 0]}, 12).parts).marks).toEqual([
      at(12),
      at(5),
      at(12),
    ]);
  });

  test('a line with both ends in one place is not complete', () => {
    expect(isComplete(tap({...withLine, slot: [0, 1]}, 0).parts[0])).toBe(
      false,
    );
  });
});

describe('the live chart', () => {
  const boat = {
    boatId: 'a',
    sailNumber: 'POR 1',
    sogKn: null,
    cogDeg: null,
    noSignal: false,
  };
  const heard = (step, s) => [
    {...boat, ...at(step), t: new Date(s * 1000).toISOString()},
  ];
  const first = nextLiveTracks(new Map(), heard(0, 0), 0);
  const latAt = (tracks, t) => positionAt(tracks.get('a').track, t)?.lat;

  test('a boat glides to its new position, and no further, and keeps its trail', () => {
    const tracks = nextLiveTracks(first, heard(2, 5), 5000);
    expect(latAt(tracks, 7500)).toBeCloseTo(at(1).lat, 8);
    expect(latAt(tracks, 60_000)).toBeCloseTo(at(2).lat, 8);
    expect(latAt(tracks, 0)).toBe(at(0).lat);
  });

  test('no way is drawn across a private stretch or a silence', () => {
    const hidden = nextLiveTracks(
      first,
      [{...boat, t: null, lat: null, lon: null}],
      5000,
    );
    expect(hidden.size).toBe(0);
    for (const before of [hidden, first]) {
      const tracks = nextLiveTracks(before, heard(9, 600), 600_000);
      expect(latAt(tracks, 600_000)).toBe(at(9).lat);
      expect(latAt(tracks, 599_999)).toBeUndefined();
    }
  });

  test('a gap is measured by way of the marks still to round', () => {
    const layout = {startLine: null, marks: [at(10), at(0)], finishLine: null};
    const leftM = (rounded, step) => courseLeftM(layout, rounded, at(step));
    expect(leftM(0, 9) - leftM(1, 9)).toBeCloseTo(222, 0);
  });

  test('at a mark, labels that must stay go all round it, and the rest give way', () => {
    const crowd = [false, true, true, true, true].map((keepsLabel, y) => ({
      x: 100,
      y: y * 0.1,
      label: 'POR 1',
      keepsLabel,
    }));
    expect(labelSides(crowd)).toEqual([
      'none',
      'right',
      'left',
      'above',
      'below',
    ]);
  });

  test('labels in a crowd go right, then left, then not at all', () => {
    const crowd = [0, 3, 6, 40].map(y => ({x: 100, y, label: 'POR 1'}));
    expect(labelSides(crowd)).toEqual(['right', 'left', 'none', 'right']);
  });

  test('a label that would run off the chart goes left', () => {
    const line = [{x: 190, y: 0, label: 'Largada, Chegada'}];
    expect(labelSides(line, 320)).toEqual(['left']);
    expect(labelSides(line, 390)).toEqual(['right']);
  });
});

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
import {nextGlides, positionOn} from '../views/live-race/glide';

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
  const first = nextGlides(new Map(), heard(0, 0), 0);

  test('a boat glides to its new position, and no further', () => {
    const glide = nextGlides(first, heard(2, 5), 5000).get('a')!;
    expect(positionOn(glide, 7500).lat).toBeCloseTo(at(1).lat, 8);
    expect(positionOn(glide, 60_000).lat).toBeCloseTo(at(2).lat, 8);
  });

  test('no way is drawn across a private stretch', () => {
    const hidden = nextGlides(
      first,
      [{...boat, t: null, lat: null, lon: null}],
      5000,
    );
    expect(hidden.size).toBe(0);
    expect(
      positionOn(nextGlides(hidden, heard(9, 10), 10_000).get('a')!, 10_000)
        .lat,
    ).toBe(at(9).lat);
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

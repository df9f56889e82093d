import {expect, onTestFinished, test, vi} from 'vitest';
import {analyseSail, type SailEdits} from '../analysis';
import {distanceM, type LatLon} from '../geo';
import {sumOf} from '../maths';
import {
  beatSteps,
  CASCAIS_BAY,
  simulateRegatta,
  simulateSail,
} from '../simulator';
import {isoTime, timeZoneAt} from '../time';
import {outlineLines, positionAt} from '../track';
import {emptySeason, seasonShare, summariseSail, sumSeasons} from '.';

const SYDNEY = {lat: -33.85, lon: 151.26};
const SAN_FRANCISCO = {lat: 37.82, lon: -122.42};

const beat = (origin: LatLon, startedAt: string) =>
  simulateSail({script: beatSteps(4, 120), origin, startedAt}).track;

const summaryOf = (
  track = beat(CASCAIS_BAY, isoTime(0)),
  edits: Partial<SailEdits> = {},
) => summariseSail(analyseSail(track, edits)!);

test('a summary and its outline keep to the trim', () => {
  const track = beat(CASCAIS_BAY, '2025-06-14T13:00:00Z');
  const [{t, lat}] = track;
  const trim = {from: isoTime(t[200]), to: isoTime(t[400])};
  const summary = summaryOf(track, {trim});
  const [line] = outlineLines(summary.outline);

  expect(summaryOf(track).tacks).toBe(4);
  expect(summary).toMatchObject({startedAt: trim.from, points: 201});
  expect(line[0].lat).toBeCloseTo(lat[200], 4);
  expect(line[line.length - 1].lat).toBeCloseTo(lat[400], 4);
});

test('a race day is drawn as one race, by tack, with a line of its verdict', () => {
  const {track, races, starts} = simulateRegatta({races: 2, windFromDeg: 0});
  const {racing} = summaryOf(track, {starts});
  const [port, starboard] = [racing!.port, racing!.starboard].map(outlineLines);
  const drawn = [...port, ...starboard].flat();
  const isDrawn = ms =>
    drawn.some(point => distanceM(point, positionAt(track, ms)!) < 10);
  // In a northerly, port tack makes east, on a beat and on a run.
  const eastDeg = lines =>
    sumOf(lines, (line: LatLon[]) => line.at(-1)!.lon - line[0].lon);

  expect(racing).toMatchObject({
    races: 2,
    line: {id: expect.stringMatching(/^race\./)},
  });
  expect(races.some(({gunAt}) => isDrawn(gunAt))).toBe(true);
  expect(isDrawn(track.at(-1)!.t.at(-1))).toBe(false);
  expect(eastDeg(port)).toBeGreaterThan(0.005);
  expect(eastDeg(starboard)).toBeLessThan(-0.005);
  expect(summaryOf().racing).toBeNull();
});

test.each([
  ['09:30 on 1 January in Sydney', SYDNEY, '2025-12-31T22:30:00Z', 2026],
  ['23:30 on 31 December in Sydney', SYDNEY, '2025-12-31T12:30:00Z', 2025],
  ['00:30 in Sydney, by summer time', SYDNEY, '2025-12-31T13:30:00Z', 2026],
  ['17:00 in San Francisco', SAN_FRANCISCO, '2026-01-01T01:00:00Z', 2025],
  ['23:00 in mid-Atlantic', {lat: 30, lon: -45}, '2026-01-01T02:00:00Z', 2025],
])('%s counts in its local year', (_, origin, startedAt, year) => {
  expect(seasonShare(summaryOf(beat(origin, startedAt))).year).toBe(year);
});

test('seasons add up by year, newest first', () => {
  const sail = {year: 2024, sails: 1, distanceNm: 4, hours: 1.5};

  expect(sumSeasons([sail, emptySeason(2026), sail])).toEqual([
    {year: 2026, sails: 0, distanceNm: 0, hours: 0},
    {year: 2024, sails: 2, distanceNm: 8, hours: 3},
  ]);
});

test('a position has its time zone, unless the device does not know that one', () => {
  expect(timeZoneAt(CASCAIS_BAY)).toBe('Europe/Lisbon');

  const older = vi
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(function () {
      throw new RangeError('Incorrect timeZone information provided');
    });
  onTestFinished(() => older.mockRestore());
  expect(timeZoneAt({lat: 38.53, lon: -28.61})).toBeUndefined();
});

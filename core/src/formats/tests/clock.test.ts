import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {DAY_MS, HOUR_MS, toWallClock} from '../../time';
import {localShiftMs, otherShiftMs, shiftOuting} from '..';
import {csvFile, fitFile, gpxFile, nmeaFile} from './files';
import {
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  refusalOf,
  shifted,
} from './support';

const ROLLOVER_MS = 7168 * DAY_MS;
const zoneless = (file: string) => file.replaceAll('.000Z', '');
const sinceSwitchOn = shifted(fixes, Date.UTC(1989, 11, 31, 0, 1) - fixes[0].t);
const days = (header: string) =>
  [
    header,
    ...fixes.map(({t, lat, lon}) => [t / DAY_MS + 25_569, lat, lon]),
  ].join('\n');

beforeEach(() => void vi.setSystemTime('2026-01-01'));
afterEach(() => void vi.useRealTimers());

// Lisbon is an hour ahead of UTC in summer, and keeps it in winter.
test.each([
  ['a table with a zone', csvFile(fixes), null, null],
  ['a table with none', zoneless(csvFile(fixes)), 'noZone', -HOUR_MS],
  ['a GPX with none', zoneless(gpxFile(fixes)), 'noZone', -HOUR_MS],
  ['spreadsheet days', days('time,lat,lon'), 'noZone', -HOUR_MS],
  ['a column named UTC', days('Time (UTC),lat,lon'), null, null],
  [
    'no zone, where UTC is kept',
    zoneless(csvFile(shifted(fixes, 180 * DAY_MS))),
    null,
    null,
  ],
  [
    'an old receiver',
    nmeaFile(shifted(fixes, -ROLLOVER_MS)),
    'rollover',
    ROLLOVER_MS,
  ],
  [
    'a sail too recent for that',
    nmeaFile(shifted(fixes, 400 * DAY_MS - ROLLOVER_MS)),
    null,
    null,
  ],
  ['seconds since switching on', fitFile([sinceSwitchOn]), 'unset', null],
])('the clock of %s', async (_, file, doubt, shiftMs) => {
  const [outing] = await read(file);
  expect([outing.clockDoubt, otherShiftMs(outing)]).toEqual([doubt, shiftMs]);
});

test.each([
  ['to', '2025-03-30T01:00Z'],
  ['from', '2025-10-26T01:00Z'],
])('local times that run through the change %s summer time', async (_, at) => {
  const sailed = shifted(fixes, Date.parse(at) - fixes[50].t);
  const written = sailed.map(fix => ({
    ...fix,
    t: toWallClock(fix.t, 'Europe/Lisbon'),
  }));
  for (const file of [csvFile(written), gpxFile(written)]) {
    const [outing] = await read(zoneless(file));
    const {track} = shiftOuting(outing, localShiftMs(outing));
    expect(track.map(({t}) => t)).toEqual([sailed.map(({t}) => t)]);
  }
});

test('a clock that is 1,024 weeks ahead is put back', async () => {
  expectSamePlaces(await readFixes(nmeaFile(shifted(fixes, ROLLOVER_MS))));
});

test('a watch that finds the time on the way dates what came before', async () => {
  const file = fitFile([[...sinceSwitchOn.slice(0, 50), ...fixes.slice(50)]]);
  expectSamePlaces(await readFixes(file));
});

test.each([
  ['noDates', gpxFile(fixes).replaceAll('2025-06-14T', '')],
  ['oneTime', gpxFile(fixes.map(fix => ({...fix, t: fixes[0].t})))],
  ['oneTime', csvFile(fixes.map(fix => ({...fix, t: fixes[0].t})))],
])('a refusal names the true cause: %s (%#)', async (code, file) => {
  expect(await refusalOf(file)).toEqual({code});
});

import {otherShiftMs, writeGpx} from '@sailtrack/core/formats';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {launchServices} from './launchServices';
import {phone, switchPhone} from './phone';

const outing = (startedAt, secondsEach = 120) =>
  simulateSail({script: beatSteps(4, secondsEach), startedAt}).track;

const importFile = async (text, options = {}) => {
  const {importDocument, pickDocument} = require('../services/import');
  phone.kept.document = {name: '2025-06-14.gpx', bytes: text};
  return importDocument(await pickDocument(), {
    onProgress: () => {},
    signal: new AbortController().signal,
    ...options,
  });
};

const copiesLeft = () =>
  [...phone.files.keys()].filter(path => path.startsWith('/cache'));

beforeEach(() => {
  switchPhone();
});

test('outings on two days become two private sails, once however often they are imported', async () => {
  const app = await launchServices();
  const track = [
    ...outing('2025-06-14T12:00:00Z'),
    ...outing('2025-06-15T12:00:00Z'),
  ];
  const gpx = writeGpx({title: 'Cascais week', track});

  expect(await importFile(gpx)).toMatchObject([{known: false}, {known: false}]);
  expect(await importFile(gpx)).toMatchObject([{known: true}, {known: true}]);
  const expected = {title: 'Cascais week', visibility: 'private', tacks: 4};
  expect(app.sails()).toMatchObject([expected, expected]);
  expect(copiesLeft()).toEqual([]);
});

test('a sail that came from another phone, with no fingerprint, gets no twin', async () => {
  const app = await launchServices();
  const track = outing('2025-06-14T12:00:00Z');
  await app.saveSail({track, title: 'Mine', visibility: 'private'});

  expect(await importFile(writeGpx({title: 'Mine', track}))).toMatchObject([
    {known: true},
  ]);
});

test('two boats with the same times are two sails, each named', async () => {
  const app = await launchServices();
  const [{t, lat, lon}] = outing('2025-06-14T12:00:00Z');
  const rows = t.flatMap((ms, i) => [
    ['Ana', ms, lat[i], lon[i]],
    ['Bora', ms, lat[i] + 0.001, lon[i]],
  ]);
  await importFile(['boat,time,lat,lon', ...rows].join('\n'));
  expect(
    app
      .sails()
      .map(({title}) => title)
      .sort(),
  ).toEqual(['Ana · Afternoon sail', 'Bora · Afternoon sail']);
});

test('a clock in doubt is asked about once, and not for sails that are here already', async () => {
  const app = await launchServices();
  const track = [
    ...outing('2025-06-14T12:00:00Z'),
    ...outing('2025-06-15T12:00:00Z'),
  ];
  const gpx = writeGpx({title: 'Week', track}).replaceAll('.000Z', '');

  expect(await importFile(gpx, {askClock: async () => undefined})).toEqual([]);
  const askClock = jest.fn(async () => otherShiftMs);
  await importFile(gpx, {askClock});
  expect(await importFile(gpx, {askClock})).toMatchObject([
    {known: true},
    {known: true},
  ]);
  expect(askClock).toHaveBeenCalledTimes(1);
  expect(app.sails().map(({startedAt}) => startedAt)).toEqual([
    '2025-06-15T11:00:00.000Z',
    '2025-06-14T11:00:00.000Z',
  ]);
});

test('a track with a number for a name is named by its time of day where it was sailed', async () => {
  await launchServices();
  const track = outing('2025-06-14T17:30:00+01:00');

  const [{sail}] = await importFile(writeGpx({title: '0', track}));
  expect(sail.title).toBe('Evening sail');
});

test('a long file is read in steps, and can be cancelled between them', async () => {
  const app = await launchServices();
  const gpx = writeGpx({title: 'Long', track: outing(undefined, 1500)});
  const control = new AbortController();
  const shares: number[] = [];
  const onProgress = share => shares.push(share) === 5 && control.abort();

  await expect(
    importFile(gpx, {onProgress, signal: control.signal}),
  ).rejects.toThrow('cancelled');
  expect(shares).toHaveLength(5);
  expect(shares[4]).toBeLessThan(0.5);
  expect(app.sails()).toEqual([]);
  expect(copiesLeft()).toEqual([]);
});

test('a file that is no track is refused by its cause', async () => {
  await launchServices();
  await expect(importFile('')).rejects.toMatchObject({code: 'empty'});
  expect(copiesLeft()).toEqual([]);
});

test('backing out of the picker is no error', async () => {
  expect(await require('../services/import').pickDocument()).toBeNull();
});

test.each([
  ['Round the Island 2025-06-14', true],
  ['Race 3/4', true],
  ['app-Sailing-2025-06-14T12-00-00Z', false],
  ['Activity 0b9d6c1e-52f3-4c1a-9d0e-7a1f3b2c4d5e', false],
  ['activity_1234567890', false],
  ['/logs/2025/06/0001.log', false],
  ['Track 12.gpx', false],
  ['ACTIVE LOG 003', false],
])('whether “%s” is kept as a title: %s', (title, kept) => {
  expect(require('../services/import/isName').isName(title)).toBe(kept);
});

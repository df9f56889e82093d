import {otherShiftMs, writeGpx} from '@sailtrack/core/formats';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {zipSync} from 'fflate';
import {eventually, launchServices} from './launchServices';
import {phone, switchPhone} from './phone';
import {serverForTests} from './server';

const server = serverForTests();

const outing = (startedAt, secondsEach = 120) =>
  simulateSail({script: beatSteps(4, secondsEach), startedAt}).track;

const importFiles = async (documents, options = {}) => {
  const {importDocuments, pickDocuments} = require('../services/import');
  phone.kept.documents = documents;
  return importDocuments(await pickDocuments(), {
    onProgress: () => {},
    signal: new AbortController().signal,
    ...options,
  });
};

const importFile = async (bytes, options?) =>
  (await importFiles([{name: '2025-06-14.gpx', bytes}], options)).mine;

/** A boat's file. All sail the same water at the same time. */
const fileOf = (name, seed, startedAt = '2025-06-14T12:00:00Z') => ({
  name: `${name}.gpx`,
  bytes: writeGpx({
    title: 'Morning activity',
    track: simulateSail({script: beatSteps(4, 100 + seed), startedAt, seed})
      .track,
  }),
});

const daysIn = app =>
  app.select(require('../services/fleet').selectFleetDays).map(day => ({
    boats: day.boats.map(({name}) => name),
    mine: day.mine.length,
  }));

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

test('of two boats in one file, the sailor is asked once which is theirs', async () => {
  const app = await launchServices();
  const [{t, lat, lon}] = outing('2025-06-14T12:00:00Z');
  const rows = t.flatMap((ms, i) => [
    ['Ana', ms, lat[i], lon[i]],
    ['Bora', ms, lat[i] + 0.001, lon[i]],
  ]);
  const table = ['boat,time,lat,lon', ...rows].join('\n');

  await importFile(table, {askMine: async () => undefined});
  expect([app.sails(), daysIn(app)]).toEqual([[], []]);

  const askMine = jest.fn(async () => 'Ana');
  await importFile(table, {askMine});
  await importFile(table, {askMine});
  expect(askMine.mock.calls).toEqual([[['Ana', 'Bora']]]);
  expect(app.sails()).toMatchObject([{title: 'Ana · Afternoon sail'}]);
  expect(daysIn(app)).toEqual([{boats: ['Bora'], mine: 1}]);
});

test('of several files, those that can’t be read are listed and stop no other', async () => {
  const app = await launchServices();
  const {skipped} = await importFiles(
    [
      {name: 'empty.gpx', bytes: ''},
      fileOf('Bruno', 1),
      {name: 'in the cloud.gpx'},
      fileOf('Bruno', 2),
      fileOf('Inês', 3, '2025-06-15T12:00:00Z'),
    ],
    {askMine: async () => null},
  );
  expect(skipped).toMatchObject([
    {fileName: 'empty.gpx', error: {code: 'empty'}},
    {fileName: 'in the cloud.gpx'},
  ]);
  expect(daysIn(app)).toEqual([
    {boats: ['Inês'], mine: 0},
    {boats: ['Bruno', 'Bruno (2)'], mine: 0},
  ]);
  expect(app.sails()).toEqual([]);
  expect(copiesLeft()).toEqual([]);
});

test('a sail number names a boat, in a file’s name, a table or an archive', async () => {
  await launchServices();
  const offered = async documents => {
    const askMine = jest.fn();
    await importFiles(documents, {askMine});
    return askMine.mock.calls[0][0];
  };
  const files = [fileOf('214', 1), fileOf('activity_1234567890', 2)];
  expect(await offered(files)).toEqual(['214', 'Morning activity']);

  const [{t, lat, lon}] = outing('2025-06-14T12:00:00Z');
  const rowsOf = boat => t.map((ms, i) => [ms, lat[i] + boat / 1e5, lon[i]]);
  const table = [214, 87].flatMap(boat => rowsOf(boat).map(row => [boat, row]));
  const bytes = ['boat,time,lat,lon', ...table].join('\n');
  expect(await offered([{name: 'race.csv', bytes}])).toEqual(['214', '87']);

  const csvOf = boat =>
    Buffer.from(['time,lat,lon', ...rowsOf(boat)].join('\n'));
  const zip = zipSync({'214.csv': csvOf(214), '87.csv': csvOf(87)});
  expect(await offered([{name: 'a.zip', bytes: zip}])).toEqual(['214', '87']);
});

test('others’ boats outlast a sign-in and a restart, and never reach the server', async () => {
  const ana = await server.signUp();
  let app = await launchServices();
  await importFiles([fileOf('Ana', 1), fileOf('Bruno', 2)], {
    askMine: async () => 'Ana',
  });
  await app.signIn(ana);
  app = await launchServices();

  await eventually(() => expect(app.stateOf(app.sails()[0])).toBe('synced'));
  expect(daysIn(app)).toEqual([{boats: ['Bruno'], mine: 1}]);
  expect((await ana.call('GET', '/me/sails')).sails).toHaveLength(1);

  const library = require('../services/library');
  const [bruno] = library.selectOtherBoats(app.store.getState());
  const account = require('../store/currentAccount').currentAccount();
  expect(await library.readOtherTrack(account, bruno.id)).toHaveLength(1);
  await library.deleteOtherBoats([bruno.id]);
  expect([...phone.files.keys()].join()).not.toContain(bruno.id);
});

test('a boat taken for someone else’s can be made mine', async () => {
  const app = await launchServices();
  const {others} = await importFiles([fileOf('Ana', 1)], {toCompare: true});
  expect(app.sails()).toEqual([]);

  await require('../services/import').claimOtherBoat(others[0]);
  expect(app.sails()).toMatchObject([{tacks: 4, visibility: 'private'}]);
  expect(daysIn(app)).toEqual([]);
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
  const onProgress = ({share}) => shares.push(share) === 5 && control.abort();

  await importFile(gpx, {onProgress, signal: control.signal});
  expect(shares).toHaveLength(5);
  expect(shares[4]).toBeLessThan(0.5);
  expect(app.sails()).toEqual([]);
  expect(copiesLeft()).toEqual([]);
});

test('backing out of the picker is no error', async () => {
  expect(await require('../services/import').pickDocuments()).toEqual([]);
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

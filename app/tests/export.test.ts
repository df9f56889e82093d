import {
  type Outing,
  readTrackFile,
  trackFingerprint,
} from '@sailtrack/core/formats';
import {unzipSync} from 'fflate';
import {withInstruments} from '../../core/src/track/testing';
import {EXAMPLE_PHOTO} from './examplePhoto';
import {breakRequests, LOGIN_PAGE, reply} from './faults';
import {eventually, exampleSail, launchServices} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {serverForTests} from './server';

const server = serverForTests();

let app;

beforeEach(async () => {
  switchPhone();
  app = await launchServices();
});

const runExport = async (options = {}) => {
  const {file, missing} = await require('../services/export').exportEverything({
    onProgress: () => {},
    signal: new AbortController().signal,
    ...options,
  });
  const files = unzipSync(phone.files.get(file.uri.replace('file://', ''))!);
  const text = path => Buffer.from(files[path]).toString();
  const under = start =>
    Object.keys(files).filter(path => path.startsWith(start));
  return {file, missing, files, text, under};
};

const cached = () =>
  [...phone.files.keys()].filter(path => path.startsWith('/cache/archive'));

const setPhoto = () => {
  phone.files.set('/cache/a.jpg', EXAMPLE_PHOTO);
  return require('../services/session/profile').changeProfile({
    photoUrl: 'file:///cache/a.jpg',
  });
};

test('with no account, any title makes a safe file of its own that imports back', async () => {
  const titles = [
    'Tom & Zé <3 ../x',
    'tom & zé <3 ..\\x',
    '../../..',
    'CON',
    ']]></name><!-- "?*|:',
    '𝓐'.repeat(60),
  ];
  const sails = titles.map((title, seed) => exampleSail({title}, seed + 1));
  for (const sail of sails) {
    await app.saveSail(sail);
  }
  await app.saveSail(exampleSail({sample: true}));
  const {file, files, under} = await runExport();

  expect(file.uri).toMatch(/^file:\/\/\/cache\/.*\.zip$/);
  expect(cached()).toHaveLength(1);
  const imported: Outing[] = [];
  for (const path of under('sails/')) {
    expect(path).toMatch(/^sails\/\d[\p{L}\p{N}_-]+\.(gpx|json)$/u);
    expect(Buffer.byteLength(path)).toBeLessThan(255);
    if (path.endsWith('.gpx')) {
      imported.push(...(await readTrackFile([files[path]], {maxBytes: 1e7})));
    }
  }
  const identity = ({title, track}) => `${title} ${trackFingerprint(track)}`;
  expect(imported.map(identity).sort()).toEqual(sails.map(identity).sort());
});

test('a sail reads back from the export with its instruments', async () => {
  const track = withInstruments(exampleSail().track);
  await app.saveSail(exampleSail({track}));
  const {files, under} = await runExport();
  const [path] = under('sails/').filter(name => name.endsWith('.gpx'));
  const [outing] = await readTrackFile([files[path]], {maxBytes: 1e7});
  expect(outing.track).toEqual(track);
});

test('it holds what only the server has and what only the phone has', async () => {
  const ana = await server.signUp();
  await ana.call(
    'PUT',
    `/sails/${crypto.randomUUID()}`,
    exampleSail({title: 'There'}),
  );
  await app.signIn(ana);
  await setPhoto();
  await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
  phone.onRequest = (request, send) =>
    request.method === 'get' ? send() : reply(503, {code: 'busy'});
  await app.saveSail(exampleSail({title: 'Here'}, 2));
  await setPhoto();

  const onProgress = jest.fn();
  const {missing, text, under} = await runExport({onProgress});
  const account = JSON.parse(text('account.json'));
  const details = under('sails/')
    .filter(path => path.endsWith('.json'))
    .map(path => JSON.parse(text(path)));

  expect(missing).toBe(0);
  expect(account.sails).toMatchObject([{title: 'There'}]);
  expect(under('photos/')).toEqual([`photos/${account.media[0].id}.jpg`]);
  expect(under('unsent-photos/')).toHaveLength(1);
  expect(details.toSorted((a, b) => a.uploaded - b.uploaded)).toMatchObject([
    {title: 'Here', uploaded: false, analysis: {tacks: 2}},
    {title: 'There', uploaded: true},
  ]);
  expect(JSON.parse(text('phone.json')).unsent).toMatchObject([
    {kind: 'sailUpload'},
    {kind: 'myPhoto'},
  ]);
  expect(onProgress.mock.calls.map(([{done}]) => done)).toEqual([
    0, 1, 2, 3, 4, 5, 6,
  ]);
});

test('a sail whose file is lost is named, and the rest are exported', async () => {
  const {id} = await app.saveSail(exampleSail({title: 'Lost'}));
  await app.saveSail(exampleSail({title: 'Kept'}, 2));
  phone.files.delete(`/documents/guest/tracks/${id}.json`);
  const {missing, text, under} = await runExport();
  expect(missing).toBe(1);
  expect(text('missing.txt')).toMatch(/_Lost\.gpx$/);
  expect(under('sails/').join()).toMatch(/_Kept\.gpx/);
});

test.each([
  ['offline', () => setOnline(false), 'unreachable'],
  ['on a full disk', () => (phone.freeBytes = 5000), 'disk_full'],
  ['when cancelled', control => control.abort(), 'cancelled'],
])('%s it fails and leaves nothing behind', async (_, spoil, cause) => {
  await app.signIn(await server.signUp());
  await app.saveSail(exampleSail());
  const control = new AbortController();
  spoil(control);
  const error = await runExport({signal: control.signal}).catch(
    thrown => thrown,
  );
  expect(error.message).toMatch(cause);
  expect(cached()).toEqual([]);
});

test('deleting the account clears the phone, the last export too, but only on the server’s word', async () => {
  await app.signIn(await server.signUp());
  await app.saveSail(exampleSail());
  await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
  await runExport();
  const {deleteAccount} = require('../services/deletion');

  const {onRequest} = phone;
  breakRequests('DELETE', () => LOGIN_PAGE);
  await expect(deleteAccount()).rejects.toMatchObject({code: 'unconfirmed'});
  expect(app.sails()).toHaveLength(1);

  phone.onRequest = onRequest;
  await deleteAccount();
  expect([...phone.files.keys(), ...phone.keychain.keys()]).toEqual([]);
});

import {posix} from 'node:path';
import {accountOf} from '../client';
import {breakRequests, nameOf, reply} from './faults';
import {launchApp} from './launchApp';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {killApp, phone, setOnline, switchPhone} from './phone';
import boatsV1 from './samples/boats-v1.json';
import otherBoatsV1 from './samples/other-boats-v1.json';
import phoneV1 from './samples/phone-v1.json';
import unsentV1 from './samples/phone-v1-unsent.json';
import phoneV2 from './samples/phone-v2.json';
import {serverForTests} from './server';

const server = serverForTests();

const putFile = (path, text) => {
  phone.files.set(path, Buffer.from(text));
  for (let up = posix.dirname(path); up !== '/'; up = posix.dirname(up)) {
    phone.folders.add(up);
  }
};

const install = ({files, keyValues, keychain}) => {
  switchPhone();
  Object.entries(files).forEach(([path, text]) => putFile(path, text));
  phone.keyValues = new Map(Object.entries(keyValues));
  phone.keychain = new Map(Object.entries(keychain));
};

const launch = async () => {
  const app = await launchServices();
  require('../services/social');
  const boats = require('../services/boats');
  await idle();
  return {
    ...app,
    ...boats,
    ...require('../services/session/profile'),
    byTitle: () =>
      app.sails().toSorted((a, b) => a.title.localeCompare(b.title)),
  };
};

const pathOf = ending =>
  [...phone.files.keys()].find(path => path.match(ending))!;

const seen = async () => {
  const app = await launch();
  const {feed} = require('../store/socialApi').socialApi.endpoints;
  const {data} = await app.store.dispatch(feed.initiate());
  return {
    sails: app.byTitle().map(sail => [sail.title, sail.visibility]),
    waiting: app
      .select(app.selectOutbox)
      .map(({kind}) => kind)
      .sort(),
    zone: app.select(app.selectMe).privacyCenter,
    boats: app.select(require('../services/boats/boats').selectMyBoats),
    feed: data.pages[0].items,
  };
};

/** What a sample that was taken out of reach shows. */
const AT_SEA = {
  sails: [
    ['Hidden, renamed', 'private'],
    ['Shown', 'public'],
    ['Untouched', 'followers'],
    ['Waiting', 'followers'],
  ],
  zone: {lat: 38.69, lon: -9.42},
  boats: [{name: 'Tern'}],
  feed: [{text: 'Flat water'}],
};

test('what version 2 left on a phone opens whole', async () => {
  install(phoneV2);
  setOnline(false);
  const whole = await seen();
  expect(whole).toMatchObject(AT_SEA);
  expect(whole.waiting).toHaveLength(11);
});

describe('what version 1 left on a phone', () => {
  test('opens whole', async () => {
    install(phoneV1);
    const tried: string[] = [];
    breakRequests('', (_, request) => {
      tried.push(`${nameOf(request)} ${request.headers.Authorization}`);
      return reply(503, {code: 'busy'});
    });
    const app = await launch();

    expect(app.select(app.selectDisclaimerAccepted)).toBe(true);
    expect(app.select(app.selectServerUrl)).toBe('https://sail.example.org');
    expect(app.select(app.selectMe)).toMatchObject({
      displayName: 'Ana Example',
      units: 'metric',
      privacyRadiusM: 600,
    });
    expect(tried).toContain('PATCH /me Bearer example-token');
    expect(app.select(app.selectOutbox).map(({kind}) => kind)).toEqual([
      'sailEdit',
      'sailEdit',
      'me',
      'me',
      'sailDeletion',
      'sailUpload',
    ]);

    const sails = app.byTitle();
    expect(sails).toMatchObject([
      {title: 'Renamed', windFromDeg: 45, uploaded: true},
      {title: 'Waiting', visibility: 'followers', uploaded: false},
    ]);
    expect(await app.loadTrack(sails[1])).toMatchObject([
      {lat: [38.68, 38.6802, 38.6804, 38.6806], sogKn: [4.3, 4.3, null, 4.3]},
    ]);
  });

  test('keeps its boats, and the changes to them that wait', async () => {
    install(phoneV1);
    const folder = posix.dirname(pathOf(/index.json/));
    for (const file of boatsV1.outbox) {
      putFile(`${folder}/outbox/${file.item.id}.json`, JSON.stringify(file));
    }
    phone.keyValues.set('persist:boats', JSON.stringify(boatsV1.slice));
    await launch();
    const app = await launch();

    expect(app.select(app.selectMyBoat, 'b1')).toMatchObject({
      name: 'Tern',
      sailNumber: 'POR 1',
    });
    expect(app.select(app.selectChecklist, 'b1')).toMatchObject([
      {text: 'Flares', doneByName: 'Ana Example'},
      {text: 'Rope', doneByName: 'Ana Example'},
    ]);
    expect(app.select(app.selectMyProfile).photoUrl).toBe(
      'outbox-photos/a.jpg',
    );
  });

  test('loses nothing to a kill in any write of its upgrade', async () => {
    const installOffline = () => {
      install(unsentV1);
      setOnline(false);
    };
    installOffline();
    let writes = 0;
    phone.onWrite = () => void (writes += Number(!pathOf(/version.json$/)));
    const whole = await seen();
    expect(whole).toMatchObject(AT_SEA);
    expect(writes).toBeGreaterThan(10);

    for (let fatal = 1; fatal <= writes; fatal++) {
      installOffline();
      let left = fatal;
      phone.onWrite = () => (--left === 0 ? {killAfterBytes: 9} : undefined);
      void launchServices();
      await eventually(() => expect(left).toBeLessThanOrEqual(0));
      expect(await seen()).toEqual(whole);
    }
  });

  test('sends its unsent changes, hiding first and showing last', async () => {
    const ana = await server.signUp();
    const old = JSON.parse(
      JSON.parse(unsentV1.keyValues['persist:session']).user,
    );
    const folderOf = ({id}) => accountOf(server.address, id).folder;
    for (const [path, text] of Object.entries(unsentV1.files)) {
      const {entry, track} = path.includes('/tracks/') && JSON.parse(text);
      if (track && entry.title !== 'Waiting') {
        await ana.call('PUT', `/sails/${entry.id}`, {...entry, track});
      }
    }
    // The sample's account becomes Ana's.
    install(
      JSON.parse(
        JSON.stringify(unsentV1)
          .replaceAll(old.id, ana.user.id)
          .replaceAll(folderOf(old), folderOf(ana.user))
          .replace('example-token', ana.token),
      ),
    );
    const patched: string[] = [];
    breakRequests('PATCH /sails', (send, {data}) => {
      const [field, value] = Object.entries(JSON.parse(data))[0];
      patched.push(field === 'visibility' ? `${value}` : field);
      return send();
    });
    const app = await launch();
    await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));

    expect(patched).toEqual(['private', 'title', 'trim', 'public']);
    const {sails, deletedIds} = await ana.call('GET', '/me/sails');
    expect(deletedIds).toHaveLength(1);
    expect(
      sails.map(sail => [sail.title, sail.visibility, sail.durationS]).sort(),
    ).toEqual([
      ['Hidden, renamed', 'private', 30],
      ['Shown', 'public', 20],
      ['Untouched', 'followers', 30],
      ['Waiting', 'followers', 30],
    ]);
    expect((await ana.call('GET', '/feed')).items).toMatchObject([
      {text: 'Made at sea'},
    ]);
  });
});

test('a slice goes through the migrations that it has not had', async () => {
  switchPhone();
  phone.keyValues.set(
    'persist:example',
    JSON.stringify({steps: '["first"]', _persist: '{"version":2}'}),
  );
  const adding = step => older => ({steps: [...older.steps, step]});
  const store = require('@reduxjs/toolkit').legacy_createStore(
    require('../store/persisted').persisted(
      {name: 'example', reducer: (state = {steps: []}) => state},
      adding('first'),
      adding('second'),
    ),
  );
  await new Promise(done =>
    require('redux-persist').persistStore(store, null, done),
  );
  expect(store.getState()).toMatchObject({
    steps: ['first', 'second'],
    _persist: {version: 3},
  });
});

describe('what a later release left', () => {
  let sail;

  beforeEach(async () => {
    switchPhone();
    const app = await launchServices();
    await app.signIn(await server.signUp());
    setOnline(false);
    sail = await app.saveSail(exampleSail());
    await launchServices();
    await idle();
    killApp();
  });

  const raised = text =>
    `${text}`.replace(/(version\\?":)\d+/, (_, name) => `${name}99`);
  const raiseFile = ending => () => {
    const path = pathOf(ending);
    putFile(path, raised(phone.files.get(path)));
  };
  const raiseIn = (part, key) => () =>
    phone[part].set(key, raised(phone[part].get(key)));

  test.each([
    ['a slice', raiseIn('keyValues', 'persist:session')],
    ['tokens', raiseIn('keychain', 'sailtrack.session')],
    ['an account’s folder', raiseFile(/accounts.*version.json/)],
    ['a checkpoint', raiseFile(/checkpoint.json/)],
    ['an outbox item', raiseFile(/outbox\//)],
    ['a kept reply', raiseFile(/replies\//)],
    ['the index', raiseFile(/accounts.*index.json/)],
    ['a track', raiseFile(/tracks\//)],
    [
      'an entry',
      () => {
        raiseFile(/sails\//)();
        phone.files.delete(pathOf(/accounts.*index.json/));
      },
    ],
    [
      'a recording',
      () =>
        putFile(
          '/documents/recordings/a.jsonl',
          '\n{"type":"version","version":99}',
        ),
    ],
  ])('%s is refused, and left as it is', async (_, raise) => {
    raise();
    const newer = () =>
      [...phone.files, ...phone.keyValues, ...phone.keychain]
        .map(([name, text]) => `${name} ${text}`)
        .filter(stored => /version\\?":99/.test(stored));
    const before = newer();
    expect(before).toHaveLength(1);
    setOnline(true);

    killApp();
    require('../services/recorder').startRecorder();
    await require('../store/store').storeRestored;
    await require('../services').startServices();
    await require('../device/formats').newerDataMet;
    await expect(
      require('../services/library').deleteSail(sail.id),
    ).rejects.toMatchObject({code: 'newer_data'});
    await require('../store/store').persistor.flush();
    expect(newer()).toEqual(before);
    expect(phone.keychain.size).toBe(1);
  });

  test('the app says so in place of every screen, as for a chart area', async () => {
    await require('@maplibre/maplibre-react-native').OfflineManager.createPack({
      bounds: [0, 0, 1, 1],
      metadata: {version: 99},
    });
    await launchApp().shows(/data from a newer Sailtrack/);
  });
});

test('an imported boat of version 1 opens whole', async () => {
  switchPhone();
  const {absolutePath} = require('../device/disk');
  Object.entries(otherBoatsV1).forEach(([path, value]) =>
    putFile(absolutePath(`guest/${path}`), JSON.stringify(value)),
  );
  await launch();
  const {loadSource} = require('../services/fleet/sources');
  expect(await loadSource(accountOf('', null), 'file-1')).toMatchObject({
    name: 'Bruno',
    track: otherBoatsV1['otherTracks/file-1.json'].track,
  });
});

import {EXAMPLE_PHOTO} from './examplePhoto';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let bo: Sailor;
let boatId;
let url;
let flares;
let water;
let app;

const launch = async () => {
  app = {
    ...(await launchServices()),
    ...require('../services/boats'),
    ...require('../store/boatsApi'),
  };
  app.startBoats();
  await idle();
};

/** As the Sail tab does when it comes into view. */
const fetchBoats = async () => {
  const {myBoats} = app.boatsApi.endpoints;
  await app.store.dispatch(myBoats.initiate(undefined, {forceRefetch: true}));
  await idle();
};

const signIn = async sailor => {
  switchPhone();
  await launch();
  await app.signIn(sailor);
  await fetchBoats();
};

const relaunch = async () => {
  await require('../store/store').persistor.flush();
  await launch();
};

const summary = items => items?.map(item => [item.text, item.doneByName]);
const onPhone = () => summary(app.select(app.selectChecklist, boatId));
const onServer = async () => summary((await ana.call('GET', url)).items);

const reconnect = async () => {
  setOnline(true);
  await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
};

beforeEach(async () => {
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  ({id: boatId} = await ana.call('POST', '/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 1',
  }));
  url = `/boats/${boatId}/checklist`;
  await ana.call('PUT', `/boats/${boatId}/crew/${bo.user.id}`);
  flares = await ana.call('POST', url, {text: 'Flares'});
  water = await ana.call('POST', url, {text: 'Water'});
});

test('a list never opened before works offline, and ticks on different items both win', async () => {
  await signIn(bo);
  setOnline(false);
  await relaunch();
  await app.tickItem(boatId, flares.id, true);
  await app.addItem(boatId, ' Rope ');
  const rope = app.select(app.selectChecklist, boatId)[2];
  await app.tickItem(boatId, rope.id, true);
  await ana.call('PATCH', `${url}/${water.id}`, {done: true});

  await relaunch();
  expect(onPhone()).toEqual([
    ['Flares', 'Bo Example'],
    ['Water', null],
    ['Rope', 'Bo Example'],
  ]);
  await reconnect();
  expect(await onServer()).toEqual([
    ['Flares', 'Bo Example'],
    ['Water', 'Ana Example'],
    ['Rope', 'Bo Example'],
  ]);
});

test('a tick on an item that another has deleted holds nothing up', async () => {
  await signIn(bo);
  setOnline(false);
  await app.tickItem(boatId, flares.id, true);
  await app.deleteItem(boatId, water.id);
  await app.addItem(boatId, 'Rope');
  await ana.call('DELETE', `${url}/${flares.id}`);
  await reconnect();
  expect(await onServer()).toEqual([['Rope', null]]);
  expect(onPhone()).toEqual([['Rope', null]]);
});

test.each([
  ['a change is refused', () => app.addItem(boatId, 'Rope')],
  ['the boats are next read', fetchBoats],
])('a removed crew member’s copy goes when %s', async (_, contact) => {
  await signIn(bo);
  app.store.dispatch(app.boatChosen(boatId));
  await ana.call('DELETE', `/boats/${boatId}/crew/${bo.user.id}`);
  await contact();
  await reconnect();
  await relaunch();

  expect(onPhone()).toBeUndefined();
  expect(app.select(app.selectLastBoatId)).toBeNull();
  expect(
    [...phone.keyValues.values(), ...phone.files.values()].join(),
  ).not.toMatch(/Flares|Rope|Gaivota/);
  expect(await onServer()).toHaveLength(2);
});

test('a boat edited offline has its new number at once, and its photo follows', async () => {
  await signIn(ana);
  setOnline(false);
  phone.files.set('/cache/a.jpg', EXAMPLE_PHOTO);
  await app.editBoat(boatId, {photoUrl: 'file:///cache/a.jpg'});
  await app.editBoat(boatId, {sailNumber: 'POR 22'});
  await relaunch();
  expect(app.sailNumberOf(boatId)).toBe('POR 22');

  await reconnect();
  const edited = {
    sailNumber: 'POR 22',
    photoUrl: expect.stringContaining('/media/'),
  };
  expect(await ana.call('GET', `/boats/${boatId}`)).toMatchObject(edited);
  expect(app.select(app.selectMyBoat, boatId)).toMatchObject(edited);
});

test('an edit of a boat that another phone has deleted is dropped', async () => {
  await signIn(ana);
  await ana.call('DELETE', `/boats/${boatId}`);
  await app.editBoat(boatId, {name: 'Tern'});
  await reconnect();
  expect(app.select(app.selectMyBoat, boatId)).toBeUndefined();
});

test('a new phone offers the boat of the latest sail', async () => {
  await bo.call('PUT', `/sails/${crypto.randomUUID()}`, exampleSail({boatId}));
  await signIn(bo);
  await eventually(() => expect(app.select(app.selectLastBoatId)).toBe(boatId));
});

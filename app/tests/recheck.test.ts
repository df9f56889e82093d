import {breakRequests, reply} from './faults';
import {launchApp} from './launchApp';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let app: ReturnType<typeof launchApp>;
let ana: Sailor;
let bo: Sailor;
let shownIds: string[];

const act = work =>
  app.act(async () => {
    await work();
    await idle();
  });

const goTo = (name, props?) =>
  act(() => require('../navigation/router').goTo(name, props));

const leaveAndReturn = async () => {
  await goTo('Report', {userId: bo.user.id, name: 'Bo Example'});
  await act(() => {
    const {Navigation} = require('react-native-navigation');
    return Navigation.dismissModal(shownIds.at(-1));
  });
};

const comeToFront = () =>
  require('react-native')
    .AppState.addEventListener.mock.calls.filter(
      ([event]) => event === 'change',
    )
    .forEach(([, listener]) => listener('active'));

const COMEBACKS = {
  'on return': leaveAndReturn,
  'on reconnecting': () => act(() => [false, true].forEach(setOnline)),
  'on coming to the front': () => act(comeToFront),
};

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  app = launchApp();
  shownIds = [];
  require('react-native-navigation')
    .Navigation.events()
    .registerComponentDidAppearListener(({componentId}) =>
      shownIds.push(componentId),
    );
  await app.press('I understand');
  await act(() =>
    require('../services/session').signInWithEmail(ana.credentials),
  );
  await app.shows('Record');
});

test.each(Object.entries(COMEBACKS))(
  'open results are read again %s',
  async (_, comeBack) => {
    const club = await bo.call('POST', '/clubs', {name: 'Example Club'});
    const {id: eventId} = await bo.call('POST', `/clubs/${club.id}/events`, {
      name: 'Race 1',
      startsAt: new Date().toISOString(),
    });
    const {id: boatId} = await bo.call('POST', '/boats', {
      name: 'Gaivota',
      className: '',
      sailNumber: '',
    });
    const entries = `/events/${eventId}/registrations`;
    await bo.call('POST', entries, {boatId});
    await bo.call('PATCH', `${entries}/${boatId}`, {status: 'accepted'});
    await goTo('Results', {eventId});
    await app.shows('No results have been published yet.');

    await bo.call('PUT', `/events/${eventId}/results`, {
      results: [{boatId, place: 1}],
    });
    await comeBack();
    await app.shows(/Gaivota/);
  },
);

test('another’s open sail outlasts a lost connection, but not its withdrawal', async () => {
  const sailId = crypto.randomUUID();
  await bo.call('PUT', `/sails/${sailId}`, exampleSail({visibility: 'public'}));
  await goTo('SailDetail', {sailId});
  await app.shows('Distance');
  await act(() => setOnline(false));
  await leaveAndReturn();
  await app.shows('Distance');
  await act(() => setOnline(true));

  await bo.call('PUT', `/users/${ana.user.id}/block`);
  await leaveAndReturn();
  await app.shows(/This is not available/);
});

test('a feed read 95 posts deep loses a withdrawn post and gains a new one', async () => {
  const post = (id, text) =>
    bo.call('PUT', `/posts/${id}`, {type: 'training', text});
  await ana.call('PUT', `/users/${bo.user.id}/follow`);
  const ids = Array.from({length: 95}, () => crypto.randomUUID());
  for (const id of ids) {
    await post(id, 'Older');
  }
  await goTo('Feed');
  const list = () =>
    app.visible().UNSAFE_getByType(require('react-native').FlatList).props;
  await eventually(async () => {
    await act(() => list().onEndReached());
    expect(list().data).toHaveLength(95);
  });

  const withdrawn = [ids[94], ids[3]];
  for (const id of withdrawn) {
    await bo.call('DELETE', `/posts/${id}`);
  }
  await post(crypto.randomUUID(), 'Newest');
  await leaveAndReturn();
  await app.shows('Newest');
  expect(list().data).toHaveLength(94);
  expect(list().data.filter(({id}) => withdrawn.includes(id))).toEqual([]);
});

test('a block that the server has not confirmed is said to be waiting, and listed so', async () => {
  const mend = breakRequests('', () => reply(503, {code: 'busy'}));
  await act(() =>
    require('../services/social').changeRelation('block', bo.user),
  );
  await goTo('SailorList', {list: 'blocked', userId: ana.user.id});
  await app.shows('Bo Example');
  await app.shows('Waiting');

  await app.shows(/A privacy change has not reached the server/);
  await app.press('Details');
  await app.shows('Block');
  mend();
  await app.press('Retry');
  await app.shows(/Nothing is waiting/);
  expect((await ana.call('GET', '/me/blocked')).items).toHaveLength(1);
});

test('a photo that failed once is tried again', async () => {
  const {renderHook} = await launchServices();
  const {useImage} = require('../components/photos/useImage');
  const photo = renderHook(() => useImage('https://example.org/a.jpg'));
  photo.act(photo.result.current.image.onError);
  expect(photo.result.current.failed).toBe(true);

  photo.act(comeToFront);
  expect(photo.result.current.failed).toBe(false);
});

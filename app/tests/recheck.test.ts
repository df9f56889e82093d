import {launchApp} from './launchApp';
import {idle, launchServices} from './launchServices';
import {comeToFront, setOnline, switchPhone} from './phone';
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

test('a photo that failed once is tried again', async () => {
  const {renderHook} = await launchServices();
  const {useImage} = require('../components/photos/useImage');
  const photo = renderHook(() => useImage('https://example.org/a.jpg'));
  photo.act(photo.result.current.image.onError);
  expect(photo.result.current.failed).toBe(true);

  photo.act(comeToFront);
  expect(photo.result.current.failed).toBe(false);
});

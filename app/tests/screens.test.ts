import {analyseSail} from '@sailtrack/core/analysis';
import {destination} from '@sailtrack/core/geo';
import {simulateRegatta} from '@sailtrack/core/simulator';
import {isoTime} from '@sailtrack/core/time';
import {faultsOf} from './browserOnly';
import {launchApp} from './launchApp';
import {exampleSail, idle} from './launchServices';
import {phone, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();
const PIN = {lat: 38.655, lon: -9.41};
const LAYOUT = {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 600}}};

let app;
let Navigation;
let ana: Sailor;

const act = (work?) =>
  app.act(async () => {
    await work?.();
    await idle();
  });

const goTo = (name, props?) =>
  act(() => require('../navigation/router').goTo(name, props));

/** The commands that reach the native side from now on. */
const watchCommands = (...names) => {
  const seen: string[] = [];
  Navigation.events().registerCommandListener(
    name => names.includes(name) && seen.push(name),
  );
  return seen;
};

beforeEach(async () => {
  switchPhone();
  Object.assign(globalThis, {
    WebSocket: function Unanswered() {
      return {close: () => {}};
    },
  });
  ana = await server.signUp();
  app = launchApp();
  ({Navigation} = require('react-native-navigation'));
  await app.press('I understand');
  await act(() =>
    require('../services/session').signInWithEmail(ana.credentials),
  );
  await app.shows('Record');
});

/** Every prop that any screen takes. */
const exampleProps = async () => {
  const details = exampleSail();
  const analysed = analyseSail(details.track);
  let sail;
  let other;
  await act(async () => {
    sail = await require('../services/library').saveSail(details);
    other = await require('../services/library').saveOtherBoat(
      {name: 'Bruno', fingerprint: 'bruno', trim: null, starts: []},
      exampleSail({}, 2).track,
      require('../store/currentAccount').currentAccount(),
    );
  });
  const boat = await ana.call('POST', '/boats', {
    name: 'Example',
    className: '',
    sailNumber: '1',
  });
  const club = await ana.call('POST', '/clubs', {name: 'Example Club'});
  const event = await ana.call('POST', `/clubs/${club.id}/events`, {
    name: 'Race 1',
    startsAt: new Date().toISOString(),
    startLine: {pin: PIN, boat: destination(PIN, 90, 200)},
    marks: [destination(PIN, 0, 2000)],
  });
  await ana.call('POST', `/events/${event.id}/registrations`, {
    boatId: boat.id,
  });
  return {
    ...details,
    analysed,
    sailId: sail.id,
    sailIds: [sail.id, other.id],
    userId: ana.user.id,
    name: ana.user.displayName,
    email: ana.credentials.email,
    boatId: boat.id,
    clubId: club.id,
    eventId: event.id,
    event: {...event, status: 'scheduled'},
    layout: event,
    list: 'followers',
    photos: ['https://example.org/photo.jpg'],
    index: 0,
    others: [],
    startMs: details.track[0].t[0],
  };
};

/** All that is in the screen on top. */
const hosts = () =>
  app.screen
    .getAllByTestId('VISIBLE_SCREEN_TEST_ID')
    .at(-1)
    .findAll(() => true);

/** Charts and pictures are drawn once they know their size. */
const layOut = async () => {
  for (let depth = 0; depth < 2; depth++) {
    await act();
    await act(() =>
      hosts()
        .filter(({type}) => type === 'View')
        .forEach(view => view.props.onLayout?.({...LAYOUT, persist() {}})),
    );
  }
};

test('every screen opens, with nothing in it that only a browser can draw', async () => {
  const props = await exampleProps();
  const {screens} = require('../shell/screens');
  const {openFrom} = require('../navigation/router');
  const {TABS} = require('../navigation/tabs');
  const faults: unknown[] = [];
  let name;
  let stackId = TABS[0].id;
  // A replay would never come to rest.
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  jest
    .spyOn(console, 'error')
    .mockImplementation(
      (...args) => /\bact\(/.test(args[0]) || faults.push([name, ...args]),
    );
  await act(() =>
    require('../services/session').changePreferences({
      startAssistEnabled: true,
    }),
  );

  for (name of Object.keys(screens)) {
    const tab = TABS.find(({screen}) => screen === name);
    stackId = tab?.id ?? stackId;
    await (tab ? goTo(name) : act(() => openFrom({stackId}, name, props)));
    await layOut();
    faults.push(
      ...hosts()
        .flatMap(faultsOf)
        .map(fault => [name, fault]),
    );
    if (!hosts().some(({type}) => type === screens[name].view)) {
      faults.push([name, 'It is not showing']);
    }

    if (!tab) {
      const {componentId} = hosts().find(host => host.props.componentId).props;
      await act(() =>
        Navigation[screens[name].modal ? 'dismissModal' : 'pop'](componentId),
      );
    }
  }
  jest.restoreAllMocks();
  expect(faults).toEqual([]);
});

test('a race turns the phone’s chart to the wind, and each of its pages can be drawn', async () => {
  const {track, starts} = simulateRegatta({
    boat: 'dinghy',
    windFromDeg: 90,
    faults: ['penaltyTurn'],
    beatS: 300,
    fixIntervalS: 2,
  });
  let sail;
  await act(async () => {
    sail = await require('../services/library').saveSail(
      exampleSail({track, edits: {starts}}),
    );
  });
  await goTo('SailDetail', {sailId: sail.id});
  await app.shows('Where the time went');
  await layOut();
  expect(Math.abs(phone.kept.chartBearingDeg! - 90)).toBeLessThanOrEqual(10);

  await app.press(/penalty turns? on beat 1/);
  expect(hosts().flatMap(faultsOf)).toEqual([]);
  for (const name of ['Start', 'Beat 2', 'Day']) {
    await act(() =>
      app.fireEvent.press(app.visible().getByRole('radio', {name})),
    );
    await layOut();
    expect(app.visible().getByRole('radio', {name})).toBeChecked();
    expect(hosts().flatMap(faultsOf)).toEqual([]);
  }
  expect(phone.kept.chartBearingDeg).toBe(0);
});

test('a gun that is moved under the open Edit stays moved when Edit saves another change to the starts', async () => {
  const library = require('../services/library');
  const {track, starts} = simulateRegatta({
    races: 2,
    laps: 1,
    beatS: 300,
    fixIntervalS: 2,
  });
  const moved = {
    ...starts[0],
    gunAt: isoTime(Date.parse(starts[0].gunAt) + 20_000),
  };
  let sail;
  await act(async () => {
    sail = await library.saveSail(exampleSail({track, edits: {starts}}));
  });
  await goTo('EditSail', {sailId: sail.id});
  await app.shows('Correct the races');
  await act(() =>
    app.fireEvent.press(
      app.visible().getAllByRole('button', {name: /^Remove/})[1],
    ),
  );
  await act(() => library.editSail(sail.id, {starts: [moved, starts[1]]}));
  await app.press('Save');
  await app.shows('Record');

  const state = require('../store/store').store.getState();
  expect(library.selectMySail(state, sail.id).starts).toEqual([moved]);
});

test('a form that is discarded closes only once its dialog has left', async () => {
  await goTo('NewClub');
  await app.type('Club name', 'Example Club');
  const commands = watchCommands('dismissModal');
  await app.press('Cancel');
  await app.press('Discard');
  expect(commands).toEqual(['dismissModal']);
  await app.shows('Record');
});

test('a link that arrives twice at once opens one screen', async () => {
  const commands = watchCommands('push');
  await act(() => {
    Navigation.handleDeepLink('sailtrack://settings');
    Navigation.handleDeepLink('sailtrack://settings');
  });
  expect(commands).toEqual(['push']);
});

test('a tab that has mounted but not appeared leaves the GPS off', async () => {
  const {ALLOWED, changeAccess, receiver} = require('./receiver');
  await act(() => changeAccess(ALLOWED));
  expect(receiver().enabled).toBe(false);
  await goTo('Chart');
  expect(receiver().enabled).toBe(true);
});

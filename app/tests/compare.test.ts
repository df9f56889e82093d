import {randomUUID} from 'node:crypto';
import {analyseSail, NO_EDITS} from '@sailtrack/core/analysis';
import {writeGpx} from '@sailtrack/core/formats';
import {
  beatSteps,
  reachSteps,
  runSteps,
  simulateRegatta,
  simulateSail,
} from '@sailtrack/core/simulator';
import {isoTime} from '@sailtrack/core/time';
import {positionAt, sliceTrack} from '@sailtrack/core/track';
import {entriesOf} from '../services/fleet/entries';
import {faultsOf} from './browserOnly';
import {watchRequests} from './faults';
import {launchApp} from './launchApp';
import {eventually, idle, launchServices} from './launchServices';
import {phone, switchPhone} from './phone';
import {serverForTests} from './server';

const server = serverForTests();
const LAYOUT = {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 300}}};

const raced = (sailor, faults?) =>
  simulateRegatta({seed: 3, laps: 1, fixIntervalS: 2, sailor, faults});

test('on a phone, files from its picker are compared, and a tap on its map follows a boat', async () => {
  switchPhone();
  const boats = {Ana: raced(0), Bruno: raced(1, ['lateStart'])};
  phone.kept.documents = Object.entries(boats).map(([name, {track}]) => ({
    name: `${name}.gpx`,
    bytes: writeGpx({title: 'Race', track}),
  }));
  const app = launchApp();
  await app.press('I understand');
  await app.press('Continue without an account');
  await app.press(/^Compare boats/);
  await app.press('Pick track files');
  const mine = await app.shows('Ana');
  await app.act(async () => void app.fireEvent.press(mine));
  await app.shows(/^My boat gained \d+\ss over the race/);

  // The chart is drawn once the views round it, and then its own, know their size.
  for (let depth = 0; depth < 2; depth++) {
    await app.act(async () => {
      app.screen.UNSAFE_root.findAll(({type}) => type === 'View').forEach(
        view => view.props.onLayout?.({...LAYOUT, persist() {}}),
      );
      await idle();
    });
  }
  expect(
    app.screen.UNSAFE_root.findAll(
      ({type}) => typeof type === 'string',
    ).flatMap(faultsOf),
  ).toEqual([]);
  const {gunAt} = boats.Bruno.races[0];
  const {lat, lon} = positionAt(boats.Bruno.track, gunAt)!;
  await app.act(async () =>
    app
      .visible()
      .getByTestId('map')
      .props.onPress({nativeEvent: {lngLat: [lon, lat]}}),
  );
  const glyph = app.screen.UNSAFE_getByProps({'aria-label': 'Bruno'});
  const [x, y] = glyph.props.transform.match(/[-\d.]+/g);
  expect(Math.hypot(x - 195, y - 150)).toBeLessThan(20);
});

test('a sailor’s recordings that follow each other are one boat, and those out together are two', () => {
  const {track, races} = raced(0);
  const halves = [
    {from: isoTime(0), to: isoTime(races[0].gunAt)},
    {from: isoTime(races[0].gunAt + 1), to: isoTime(races[0].finishAt)},
  ];
  const source = (id, owner, trim) => ({
    id,
    owner,
    name: id,
    isMine: owner === 'me',
    track,
    edits: {...NO_EDITS, trim},
  });
  const entries = entriesOf(
    [
      source('b', 'bruno', null),
      source('c', 'bruno', null),
      source('late', 'me', halves[1]),
      source('early', 'me', halves[0]),
    ],
    'Ana',
  );
  expect(entries.map(({name}) => name)).toEqual(['Ana', 'b', 'c']);
  expect(entries[0].track).toEqual(
    halves.flatMap(half => sliceTrack(track, half)),
  );
});

test('the fleet’s wind settles a sail whose own was unsure, until the other boat is deleted', async () => {
  switchPhone();
  const app = await launchServices();
  const library = require('../services/library');
  const sailed = script => simulateSail({script}).track;
  const track = sailed(reachSteps(0, 600));
  const own = analyseSail(track);
  const entry = await app.saveSail({
    track,
    title: 'Mine',
    visibility: 'private',
  });
  const bruno = await library.saveOtherBoat(
    {name: 'Bruno', fingerprint: 'bruno', trim: null, starts: []},
    sailed([...beatSteps(6, 90), ...runSteps(3, 90)]),
    require('../store/currentAccount').currentAccount(),
  );
  const {useCompany} = require('../components/fleet/useCompany');
  const {result, act, waitFor} = app.renderHook(() => useCompany(entry, own));

  expect(result.current.company.names).toEqual(['Bruno']);
  expect(result.current.analysed.wind).toBeNull();
  await waitFor(
    () => expect(result.current.analysed.wind).toMatchObject({sure: true}),
    {timeout: 20_000},
  );

  await act(() => library.deleteOtherBoats([bruno.id]));
  expect(result.current).toEqual({analysed: own, news: {}});
});

test('a sail’s verdict has the fleet’s places, unless that many tracks would come over mobile data', async () => {
  switchPhone();
  const [ana, ...others] = await Promise.all(
    Array.from({length: 10}, () => server.signUp()),
  );
  const sailed = sailor =>
    simulateRegatta({seed: 3, laps: 1, beatS: 300, fixIntervalS: 4, sailor})
      .track;
  await Promise.all(
    others.map(async (other, i) => {
      await ana.call('PUT', `/users/${other.user.id}/follow`);
      await other.call('PUT', `/sails/${randomUUID()}`, {
        title: 'Race',
        visibility: 'public',
        track: sailed(i + 1),
      });
    }),
  );
  const app = await launchServices();
  await app.signIn(ana);
  const track = sailed(0);
  const own = analyseSail(track);
  const {id} = await app.saveSail({
    track,
    title: 'Mine',
    visibility: 'private',
  });
  const entry = await eventually(() => {
    const mine = app.select(app.selectMySail, id);
    expect(mine?.uploaded).toBeTruthy();
    return mine;
  });
  phone.metered = true;
  const requests = watchRequests();
  const {useCompany} = require('../components/fleet/useCompany');
  const {result, act, rerender, waitFor} = app.renderHook(() =>
    useCompany(entry, own),
  );

  await waitFor(() => expect(result.current.company.names).toHaveLength(9), {
    timeout: 20_000,
  });
  await act(idle);
  expect(requests.filter(name => /GET \/sails\/[^/]{36}$/.test(name))).toEqual(
    [],
  );

  phone.metered = false;
  rerender();
  expect(result.current.news.comparing).toBe(10);
  await waitFor(
    () => expect(result.current.news.standings).toMatchObject([{boats: 10}]),
    {timeout: 20_000},
  );
});

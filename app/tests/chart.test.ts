import {HOUR_MS} from '@sailtrack/core/time';
import {launchApp} from './launchApp';
import {killApp, phone, setOnline, switchPhone} from './phone';
import {ALLOWED, changeAccess, freezeTimers, sail, settle} from './receiver';

const CASCAIS = {lat: 38.68, lon: -9.42};
const BAY = {west: -9.45, south: 38.65, east: -9.35, north: 38.72};

beforeEach(() => {
  switchPhone();
  freezeTimers();
  changeAccess(ALLOWED);
});

describe('the Chart tab', () => {
  const openChart = async () => {
    const app = launchApp();
    const pass = (ms = 0) =>
      app.act(async () => {
        await jest.advanceTimersByTimeAsync(ms);
        await settle();
      });
    const press = async name => {
      app.fireEvent.press(await app.screen.findByRole('button', {name}));
      await pass();
    };
    await press('I understand');
    await press('Continue without an account');
    await app.act(async () => require('../navigation/router').openTab('chart'));
    await pass();
    app.fireEvent(app.visible().getByLabelText('Chart'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 600}},
    });
    await pass();
    return {...app, pass, press};
  };

  test('follows the boat over the antimeridian, and draws her track the short way', async () => {
    const app = await openChart();
    await app.act(async () => {
      await require('../services/recorder').startRecording();
      await settle();
      await sail({
        from: {lat: -17, lon: 179.999},
        cogDeg: 90,
        sogKn: 6,
        seconds: 70,
      });
    });

    const {features} = app.visible().getByTestId('source-shapes').props.data;
    const lons = features[0].geometry.coordinates.map(([lon]) => lon);
    expect(lons[0]).toBeCloseTo(179.999, 3);
    expect(lons.at(-1)).toBeCloseTo(180.001, 3);
    expect(app.visible().getByLabelText('SOG: 6.0 kn')).toBeTruthy();
    expect(app.visible().getByLabelText('Scale: 0.5 nm')).toBeTruthy();
    expect([...phone.files.keys()]).toContain('/cache/world-z6.pmtiles');
  });

  test('says when it has no chart offline, until the connection is back', async () => {
    const app = await openChart();
    const banner = () => app.visible().queryByText('Chart unavailable offline');
    await app.act(async () => setOnline(false));
    await app.pass(2000);
    expect(banner()).toBeNull();

    await app.act(() =>
      sail({from: CASCAIS, cogDeg: 90, sogKn: 5, seconds: 2}),
    );
    await app.pass(2000);
    expect(banner()).toBeTruthy();

    await app.act(async () => setOnline(true));
    await app.pass(10_000);
    expect(app.visible().queryByText(/Chart unavailable/)).toBeNull();
  });

  test('keeps the screen awake only while the start assistant shows', async () => {
    const app = await openChart();
    const {store} = require('../store/store');
    const {preferencesChanged} = require('../store/settings');
    const enable = startAssistEnabled =>
      app.act(async () =>
        store.dispatch(preferencesChanged({startAssistEnabled})),
      );
    await enable(true);
    await app.press('Start');
    expect(phone.kept.screenAwake).toBe(true);

    await enable(false);
    await app.pass();
    expect(app.screen.queryByText('Ping pin')).toBeNull();
    expect(phone.kept.screenAwake).toBe(false);
  });
});

const launchStore = async () => {
  killApp();
  const {store, storeRestored, persistor} = require('../store/store');
  await storeRestored;
  return {store, persistor};
};

test('an area cut short offline is finished at the next launch, and can be deleted', async () => {
  const launch = async () => {
    const {store} = await launchStore();
    const service = require('../services/chartAreas');
    await service.startChartAreas();
    await settle();
    return {...service, areas: () => store.getState().chartAreas.areas};
  };
  let app = await launch();
  phone.online = false;
  await app.saveArea(BAY);
  await settle();
  expect(app.areas()).toMatchObject([{stalled: true, progress: 0}]);

  phone.online = true;
  app = await launch();
  expect(app.areas()).toMatchObject([
    {stalled: false, progress: 1, bytes: 1e6, bounds: BAY},
  ]);
  expect([...phone.kept.chartPacks!.values()][0].options.maxZoom).toBe(14);

  await app.deleteArea(app.areas()[0].id);
  expect((await launch()).areas()).toEqual([]);
});

test('automatic night follows the sun at the last known position, also after a restart', async () => {
  const launch = async () => {
    const launched = await launchStore();
    require('../services/daylight').startDaylight();
    const {selectTheme} = require('../theme');
    return {
      ...launched,
      theme: () => selectTheme(launched.store.getState()).name,
    };
  };
  // The sun sets at Cascais at 20:03 UTC that day, and rises at 05:12.
  jest.setSystemTime(new Date('2026-06-13T19:58:00Z'));
  let app = await launch();
  app.store.dispatch(require('../store/lastPosition').positionSeen(CASCAIS));
  await app.persistor.flush();
  expect(app.theme()).toBe('day');
  jest.advanceTimersByTime(HOUR_MS / 6);
  expect(app.theme()).toBe('night');

  app = await launch();
  expect(app.theme()).toBe('night');
  jest.advanceTimersByTime(9.25 * HOUR_MS);
  expect(app.theme()).toBe('day');
});

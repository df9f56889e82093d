import {destination} from '@sailtrack/core/geo';
import {MAX_ZONES} from '@sailtrack/core/limits';
import {hiddenCircles, HOME_ZONE_ID} from '@sailtrack/core/privacy';
import {restStep, simulateSail} from '@sailtrack/core/simulator';
import {linesOf, nearestApproachM} from '../../core/src/privacy/testing';
import {breakRequests, reply} from './faults';
import {
  eventually,
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

const zoneAt = (lat, name = 'Horta') => ({
  name,
  center: {lat, lon: -28.62},
  radiusM: 500,
  offset: {eastM: 60, northM: 60},
});

let ana: Sailor;
let app: Services;

const onServer = async () => (await ana.call('GET', '/me/zones')).items;
const reconnect = async () => {
  [false, true].forEach(setOnline);
  await idle();
};

beforeEach(async () => {
  switchPhone();
  ana = await server.signUp();
  app = await launchServices();
  await app.signIn(ana);
});

test('zones changed at sea hide at once what the server will, and go up before any sail', async () => {
  await app.putZone('old', zoneAt(30));
  await idle();
  setOnline(false);
  const sail = await app.saveSail(exampleSail({visibility: 'public'}));
  await app.addZone(zoneAt(38.53));
  await app.putZone(HOME_ZONE_ID, zoneAt(40));
  await app.deleteZone('old');
  await idle();
  app = await launchServices();
  const atSea = hiddenCircles(app.select(app.selectMe));
  expect(atSea).toHaveLength(2);

  const mend = breakRequests('PUT /me/zones', () => reply(503, {code: 'busy'}));
  await reconnect();
  expect((await ana.call('GET', `/sails/${sail.id}`)).status).toBe(404);
  mend();
  await reconnect();
  expect(app.stateOf(sail)).toBe('synced');
  expect(hiddenCircles(await ana.call('GET', '/me'))).toEqual(atSea);
});

test('a zone added offline leaves the home port where another phone has put it', async () => {
  setOnline(false);
  await ana.call('PATCH', '/me', {privacyCenter: {lat: 38.69, lon: -9.42}});
  await app.addZone(zoneAt(38.53));
  await reconnect();
  expect(app.select(app.selectZones)).toMatchObject([
    {id: HOME_ZONE_ID, center: {lat: 38.69}},
    {name: 'Horta'},
  ]);
  expect(app.select(app.selectZones)).toEqual(await onServer());
});

test('a zone past the limit holds sails back until another is deleted', async () => {
  setOnline(false);
  await ana.call('PUT', `/me/zones/${HOME_ZONE_ID}`, zoneAt(0));
  for (let n = 1; n < MAX_ZONES; n++) {
    await ana.call('PUT', `/me/zones/z${n}`, zoneAt(n));
  }
  await app.putZone('last', zoneAt(60));
  const sail = await app.saveSail(exampleSail({visibility: 'public'}));
  await reconnect();
  expect(app.stateOf(sail)).toBe('local');
  await expect(app.addZone(zoneAt(61))).rejects.toMatchObject({
    code: 'limit_reached',
  });

  await app.deleteZone('z1');
  await idle();
  expect(app.stateOf(sail)).toBe('synced');
  expect((await onServer()).at(-1).id).toBe('last');
});

describe('a sail that is shared out of reach of the chart', () => {
  const HORTA = {lat: 38.531, lon: -28.625};
  const IN = {courseDeg: 280, sogKn: 6, forS: 900};
  const OUT = {...IN, courseDeg: 100};
  const fromSea = script =>
    simulateSail({origin: destination(HORTA, 100, 2778), script}).track;
  const CALLING = [IN, restStep(1800), {...OUT, courseDeg: 80}];

  /** As Compose does it, on a phone that has never had the track. */
  const shareAtSea = async track => {
    const id = crypto.randomUUID();
    await ana.call('PUT', `/sails/${id}`, {
      title: 'Faial',
      visibility: 'private',
      track,
    });
    await app.refreshSails();
    setOnline(false);
    expect(await app.findEnds(app.sails()[0], null, 'later')).toMatchObject({
      exposed: [],
      needsCheck: true,
    });
    await app.savingBehindCheck(id, () =>
      app.editSail(id, {visibility: 'public'}),
    );
    app = await launchServices();

    const viewer = await server.signUp();
    const read = () => viewer.call('GET', `/sails/${id}`);
    let first;
    const next = phone.onRequest;
    phone.onRequest = async (request, send) => {
      const answer = await next(request, send);
      first = first?.track ? first : await read();
      return answer;
    };
    await reconnect();
    await eventually(() => expect(app.select(app.selectOutbox)).toEqual([]));
    return first.track && nearestApproachM(linesOf(first.track), HORTA);
  };
  const fillZones = async () => {
    for (let n = 0; n < MAX_ZONES; n++) {
      await ana.call('PUT', `/me/zones/z${n}`, zoneAt(-n));
    }
    await app.refreshMe();
  };

  test('is first seen with its stop on the way hidden', async () => {
    expect(await shareAtSea(fromSea(CALLING))).toBeGreaterThan(400);
    expect(await onServer()).toMatchObject([{name: 'Faial'}]);
  });

  test('gets no zone if it was in open water', async () => {
    const offshore = [
      {...OUT, sogKn: 2},
      {...IN, sogKn: 2},
    ];
    expect(await shareAtSea(fromSea(offshore))).toBeGreaterThan(2000);
    expect(await onServer()).toEqual([]);
  });

  test('with no room for a zone, has an end under way in harbour trimmed off', async () => {
    await fillZones();
    expect(await shareAtSea(fromSea([IN]))).toBeGreaterThan(490);
  });

  test('or stays private, if it also stopped at that berth in mid-sail', async () => {
    await fillZones();
    const track = fromSea([IN, restStep(1800), OUT, IN, restStep(120)]);
    expect(await shareAtSea(track)).toBeUndefined();
    expect(app.sails()).toMatchObject([{visibility: 'private'}]);
  });
});

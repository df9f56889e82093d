import {MAX_ZONES} from '@sailtrack/core/limits';
import {hiddenCircles, HOME_ZONE_ID} from '@sailtrack/core/privacy';
import {breakRequests, reply} from './faults';
import {
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {setOnline, switchPhone} from './phone';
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

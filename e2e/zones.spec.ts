import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import type {SailDetail} from '@sailtrack/core/api/sails';
import {destination, distanceM} from '@sailtrack/core/geo';
import {MAX_ZONES} from '@sailtrack/core/limits';
import type {Zone} from '@sailtrack/core/privacy';
import {beatSteps, restStep, simulateSail} from '@sailtrack/core/simulator';
import {isoTime} from '@sailtrack/core/time';
import type {Track} from '@sailtrack/core/track';
import {linesOf, nearestApproachM} from '../core/src/privacy/testing';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, screenOf} from './support/app';
import {expect, test} from './support/test';

const CASCAIS = {lat: 38.692, lon: -9.418};
const HORTA = {lat: 38.531, lon: -28.625};
const HOME = {privacyCenter: CASCAIS, privacyRadiusM: 500};

const {track: FROM_HORTA} = simulateSail({
  origin: HORTA,
  script: [restStep(120), {courseDeg: 100, sogKn: 6, forS: 900}],
});

const upload = async (
  sailor: Account,
  track: Track,
  visibility = 'private',
) => {
  const id = randomUUID();
  await sailor.call('PUT', `/sails/${id}`, {title: 'Faial', visibility, track});
  return id;
};

const zonesOf = async (sailor: Account) =>
  (await sailor.call<{items: Zone[]}>('GET', '/me/zones')).items;

/** Asks until the sail is there, and so gets the first version that anyone could. */
const firstSeenM = async (viewer: Account, sailId: string) => {
  const read = () =>
    viewer.call<SailDetail>('GET', `/sails/${sailId}`).catch(() => null);
  let sail = await read();
  await expect
    .poll(async () => (sail ??= await read()), {intervals: [10]})
    .not.toBeNull();
  expect(sail!.points).toBeGreaterThan(100);
  return nearestApproachM(linesOf(sail!.track), HORTA);
};

const hideStart = (page: Page) =>
  page.getByRole('switch', {name: 'Hide where I set off'});

const choosePublic = async (page: Page, form: 'Edit' | 'Post to feed') => {
  await button(page, form).click();
  await page.getByRole('radio', {name: 'Public'}).click();
};

test('with a zone at Cascais, a sail posted from Horta hides its berth, and a race brings no question', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  await ana.call('PATCH', '/me', HOME);
  const sailId = await upload(ana, FROM_HORTA);
  const raceId = await upload(
    ana,
    simulateSail({script: beatSteps(4, 150)}).track,
  );

  await openSignedIn(page, ana, `sails/${sailId}`);
  await choosePublic(page, 'Post to feed');
  await expect(hideStart(page)).toBeChecked();
  await expect(page.getByRole('switch')).toHaveCount(1);
  await button(page, 'Post').click();
  expect(await firstSeenM(bo, sailId)).toBeGreaterThan(490);

  await page.goto(`/app/sails/${raceId}`);
  await choosePublic(page, 'Edit');
  await button(page, 'Save').click();
  await firstSeenM(bo, raceId);
  expect(await zonesOf(ana)).toMatchObject([
    {id: 'home', center: CASCAIS},
    {name: 'Faial'},
  ]);
});

test('so does a passage that only called at Horta', async ({page, server}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  const {track} = simulateSail({
    origin: destination(HORTA, 100, 2778),
    script: [
      {courseDeg: 280, sogKn: 6, forS: 900},
      restStep(1800),
      {courseDeg: 80, sogKn: 6, forS: 900},
    ],
  });
  const sailId = await upload(ana, track);

  await openSignedIn(page, ana, `sails/${sailId}`);
  await choosePublic(page, 'Edit');
  await expect(
    page.getByRole('switch', {name: 'Hide where I stopped on the way'}),
  ).toBeChecked();
  await button(page, 'Save').click();
  expect(await firstSeenM(bo, sailId)).toBeGreaterThan(400);
});

test('a sailor can choose to show the berth, which a later edit respects', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  const sailId = await upload(ana, FROM_HORTA);
  await openSignedIn(page, ana, `sails/${sailId}`);
  await choosePublic(page, 'Edit');
  await hideStart(page).click();
  await expect(screenOf(page)).toContainText('will see this exact place');
  await button(page, 'Save').click();
  expect(await firstSeenM(bo, sailId)).toBeLessThan(10);
  await button(page, 'Edit').click();
  await expect(hideStart(page)).not.toBeChecked();
  expect(await zonesOf(ana)).toEqual([]);
});

test('taking off a trim shows, beside it, the switch for the berth that it uncovers', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  const {track} = simulateSail({
    origin: HORTA,
    script: [restStep(120), {courseDeg: 100, sogKn: 6, forS: 1800}],
  });
  const sailId = await upload(ana, track, 'public');
  const [from, to] = [900, 1900].map(i => isoTime(track[0].t[i]));
  await ana.call('PATCH', `/sails/${sailId}`, {trim: {from, to}});
  await openSignedIn(page, ana, `sails/${sailId}`);
  await button(page, 'Edit').click();
  await button(page, /^Remove/).click();

  await expect(hideStart(page)).toHaveCount(2);
  await hideStart(page).last().click();
  await expect(hideStart(page).first()).not.toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(() => firstSeenM(bo, sailId)).toBeLessThan(10);
});

test('an away sail shared on a phone out of reach leaves the home port that another phone set', async ({
  page,
  newPage,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  await upload(
    ana,
    simulateSail({
      origin: CASCAIS,
      script: beatSteps(1),
      startedAt: '2026-08-01T10:00:00Z',
    }).track,
  );
  const sailId = await upload(ana, FROM_HORTA);
  await openSignedIn(page, ana, `sails/${sailId}`);
  await button(page, 'Share photo').waitFor();
  await page.context().setOffline(true);

  const atHome = await newPage();
  await openSignedIn(atHome, ana, 'settings');
  await button(atHome, /^Privacy zones/).click();
  await button(atHome, 'Centre it where my last sail began').click();
  await button(atHome, 'Save').click();
  await expect.poll(() => zonesOf(ana)).toHaveLength(1);

  await choosePublic(page, 'Edit');
  await expect(hideStart(page)).toBeChecked();
  await expect(
    page.getByRole('switch', {name: 'Check against the chart first'}),
  ).toBeChecked();
  await button(page, 'Save').click();
  await button(page, 'Share photo').waitFor();
  await page.context().setOffline(false);

  expect(await firstSeenM(bo, sailId)).toBeGreaterThan(490);
  const [home, away] = await zonesOf(ana);
  expect(home.id).toBe('home');
  expect(distanceM(home.center, CASCAIS)).toBeLessThan(20);
  expect(distanceM(away.center, HORTA)).toBeLessThan(20);
});

test('with no room for a zone, the berth is trimmed off the sail', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  for (let i = 0; i < MAX_ZONES; i++) {
    await ana.call('PUT', `/me/zones/z${i}`, {
      center: destination(CASCAIS, 0, i * 5000),
      radiusM: 500,
    });
  }
  const sailId = await upload(ana, FROM_HORTA);
  // A trim is in times, so it must also hold on a corrected clock.
  await ana.call('PATCH', `/sails/${sailId}`, {clockShiftMs: -3_600_000});
  await openSignedIn(page, ana, `sails/${sailId}`);
  await choosePublic(page, 'Post to feed');
  await expect(screenOf(page)).toContainText('trimmed off this sail instead');
  await button(page, 'Post').click();
  expect(await firstSeenM(bo, sailId)).toBeGreaterThan(490);
});

test('a zone is placed only close up, saved only in view, then renamed, resized and removed', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await ana.call('PATCH', '/me', HOME);
  const chart = page.getByRole('group', {name: 'Chart of the privacy zone'});
  const name = page.getByRole('textbox', {name: 'Name'});
  await openSignedIn(page, ana, 'settings');
  await button(page, /^Privacy zones/).click();
  await button(page, 'Add a zone').click();
  await chart.locator('canvas').waitFor();
  await expect(screenOf(page)).toContainText('to zoom in on it');
  await chart.click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Place the zone');

  await expect(async () => {
    await chart.click();
    await expect(screenOf(page)).toContainText('Tap to move the zone', {
      timeout: 600,
    });
  }).toPass();
  await name.fill('Horta');
  await chart.hover({position: {x: 380, y: 150}});
  await page.mouse.down();
  await page.mouse.move(20, 200, {steps: 5});
  await page.mouse.up();
  await expect(chart.getByLabel('Centre of the zone')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Check on the chart');
  await expect(chart.getByLabel('Centre of the zone')).toBeInViewport();
  await button(page, 'Save').click();

  await button(page, /^Horta/).click();
  await name.fill('Faial');
  await button(page, 'Larger zone').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => zonesOf(ana))
    .toMatchObject([{id: 'home'}, {name: 'Faial', radiusM: 600}]);

  await button(page, /^Faial.*600 m/).click();
  await button(page, 'Remove the zone').click();
  await answer(page, 'Remove');
  await expect.poll(() => zonesOf(ana)).toMatchObject([{id: 'home'}]);
});

test('a home port that moves leaves the old berth hidden', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  await ana.call('PATCH', '/me', {...HOME, privacyCenter: HORTA});
  const sailId = await upload(ana, FROM_HORTA, 'public');
  const beforeM = await firstSeenM(bo, sailId);
  await upload(
    ana,
    simulateSail({
      origin: CASCAIS,
      script: beatSteps(1),
      startedAt: '2026-08-01T10:00:00Z',
    }).track,
  );
  await openSignedIn(page, ana, 'settings');
  await button(page, /^Privacy zones/).click();
  await button(page, /^Home port/).click();
  await button(page, 'Centre it where my last sail began').click();
  await button(page, 'Save').click();
  await page.getByRole('radio', {name: /^Keep it hidden/}).click();
  await expect
    .poll(() => zonesOf(ana))
    .toMatchObject([
      {id: 'home', center: {lat: expect.closeTo(CASCAIS.lat)}},
      {name: 'Home port (former)', center: HORTA},
    ]);
  expect(await firstSeenM(bo, sailId)).toBe(beforeM);
});

test('a sail wholly inside a zone shows its owner, and why it has no track', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url, 'Bo')];
  await ana.call('PATCH', '/me', HOME);
  const {track} = simulateSail({origin: CASCAIS, script: beatSteps(1, 40)});
  await openSignedIn(page, bo, `sails/${await upload(ana, track, 'public')}`);
  await expect(button(page, /^Ana Example/)).toBeVisible();
  await expect(screenOf(page)).toContainText('wholly inside a privacy zone');
});

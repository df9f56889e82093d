import type {SailDetail, SailUpdates} from '@sailtrack/core/api/sails';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {pointCount} from '@sailtrack/core/track';
import {openSignedIn, signIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {expect, test} from './support/test';

const {track} = simulateSail({script: beatSteps(2, 100)});

test('Acceptance 1: Offline recording', async ({page, newPage, server}) => {
  const ana = await signUp(server.url);
  const mySails = async () =>
    (await ana.call<SailUpdates>('GET', '/me/sails')).sails;
  const gps = await simulateGps(page);
  await openSignedIn(page, ana);

  await page.context().setOffline(true);
  await button(page, 'Record').click();
  await gps.play(track);
  await button(page, 'Stop').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Out of range');
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText('Waiting to upload')).toBeVisible();
  expect(await mySails()).toEqual([]);

  await page.context().setOffline(false);
  await expect(screenOf(page).getByText('Synced')).toBeVisible();
  const [{id}] = await mySails();
  const uploaded = await ana.call<SailDetail>('GET', `/sails/${id}`);
  expect(pointCount(uploaded.track)).toBe(pointCount(track));

  const secondPhone = await newPage();
  await openSignedIn(secondPhone, ana);
  await button(secondPhone, /Out of range/).click();
  await expect(
    screenOf(secondPhone)
      .getByText(/^2 tacks/)
      .first(),
  ).toBeVisible();
  await button(secondPhone, 'Delete').click();
  await answer(secondPhone, 'Delete');
  await expect.poll(mySails).toEqual([]);

  await page.goto('/app/sail');
  await expect(page.getByText('No sails yet')).toBeVisible();
});

test('a sail made with no account goes up at sign-in, and a login page leaves it “Not uploaded”', async ({
  page,
  server,
}) => {
  const gps = await simulateGps(page);
  await openAsGuest(page);
  await button(page, 'Record').click();
  await gps.play(track);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(screenOf(page).getByText('On this phone')).toBeVisible();

  await page.route(`${server.url}/sails/*`, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Marina Wi-Fi</h1>'}),
  );
  await openTab(page, 'Feed');
  await button(page, 'Sign in').click();
  await signIn(page, (await signUp(server.url)).email);
  await expect(page.getByText('Not uploaded')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Not uploaded')).toBeVisible();

  await page.unrouteAll({behavior: 'wait'});
  await button(page, 'Retry').click();
  await expect(page.getByText('Synced')).toBeVisible();
});

test('an Edit form left open does not undo another phone’s change', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  const url = `/sails/${crypto.randomUUID()}`;
  await ana.call('PUT', url, {title: 'Club race', visibility: 'public', track});
  await openSignedIn(page, ana);
  await button(page, /Club race/).click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Second place');

  await ana.call('PATCH', url, {visibility: 'private', windFromDeg: 10});
  await page.context().setOffline(true);
  const fetched = page.waitForResponse(/\/me\/sails/);
  await page.context().setOffline(false);
  await fetched;
  await button(screenOf(page), 'Save').click();

  await expect
    .poll(() => ana.call('GET', url))
    .toMatchObject({
      title: 'Second place',
      visibility: 'private',
      windFromDeg: 10,
    });
});

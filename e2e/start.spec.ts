import type {Page} from '@playwright/test';
import {destination, type LatLon, MPS_PER_KN} from '@sailtrack/core/geo';
import {segmentThrough, straightRun} from '../core/src/privacy/testing';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {importTrack} from './support/importTrack';
import {expect, test} from './support/test';

const pin = {lat: 38.68, lon: -9.42};

const figure = (page: Page, name: string | RegExp) =>
  screenOf(page).getByRole('group', {name, exact: true});

const openSettings = async (page: Page) => {
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
};

const assistantSwitch = (page: Page) =>
  page.getByRole('switch', {name: 'Start assistant'});

/** From Settings. */
const openAssistant = async (page: Page, bowOffsetM = 0) => {
  await assistantSwitch(page).click();
  await answer(page, 'Turn on');
  await page.getByRole('textbox', {name: 'Bow offset'}).fill(`${bowOffsetM}`);
  await openTab(page, 'Chart');
  await button(page, 'Start').click();
};

/** Pings 200 m of line, east from the pin. `run` then sails on at 2 m/s, and gives where it ends. */
const pingLine = async (
  page: Page,
  gps: Awaited<ReturnType<typeof simulateGps>>,
) => {
  // The clock then moves only with the fixes, so none goes stale on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  const run = (from: LatLon, cogDeg: number, metres: number) =>
    gps.sail({from, cogDeg, sogKn: 2 / MPS_PER_KN, seconds: metres / 2});

  await gps.at(pin);
  await button(page, 'Ping pin').click();
  const boatEnd = await run(pin, 90, 200);
  await button(page, 'Ping boat end').click();
  return {run, boatEnd};
};

test('Acceptance 3: Start assistant default', async ({page}) => {
  await openAsGuest(page, 'chart');
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();

  await openSettings(page);
  await assistantSwitch(page).click();
  await expect(page.getByRole('dialog')).toContainText(
    'Many classes ban electronic aids',
  );
  await answer(page, 'Cancel');
  await expect(assistantSwitch(page)).not.toBeChecked();

  await assistantSwitch(page).click();
  await answer(page, 'Turn on');
  await openTab(page, 'Chart');
  await expect(button(page, 'Start')).toBeVisible();
});

test('Acceptance 4: Bow offset', async ({page}) => {
  const gps = await simulateGps(page);
  await openAsGuest(page, 'settings');
  await openAssistant(page, 5);
  const {run, boatEnd} = await pingLine(page, gps);
  const behind = await run(await run(boatEnd, 180, 60), 270, 100);
  const here = await run(behind, 0, 40);

  await expect(figure(page, 'Bow to line: 15 m')).toBeVisible();
  await expect(figure(page, /^Time to line: [78] s/)).toBeVisible();

  await page.getByRole('textbox', {name: 'Wind from'}).fill('350');
  await expect(page.getByText('Pin end favoured by 35 m')).toBeVisible();

  await run(destination(here, 0, 2), 0, 16);
  await expect(figure(page, 'OVER: -3 m')).toBeVisible();
  await expect(figure(page, 'Time to line: —')).toBeVisible();
});

test('Acceptance 5: Timer sync', async ({page}) => {
  await page.clock.install();
  await openAsGuest(page, 'settings');
  await openAssistant(page);
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, '5 min').click();
  await page.clock.fastForward(48_000);
  await expect(figure(page, 'To the gun: 4:12')).toBeVisible();

  await button(page, 'Sync').click();
  await expect(figure(page, 'To the gun: 4:00')).toBeVisible();
});

/** Registers a new boat for a race that starts southwards, across 200 m east of the pin. */
const enterRace = async (sailor: Account, startsAt: string) => {
  const create = (path: string, body: object) =>
    sailor.call<{id: string}>('POST', path, body);
  const boat = await create('/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 7',
  });
  const club = await create('/clubs', {name: 'Example Club'});
  const event = await create(`/clubs/${club.id}/events`, {
    name: 'Wednesday race',
    startsAt,
    startLine: {pin, boat: destination(pin, 90, 200)},
    marks: [destination(pin, 180, 1500)],
  });
  await create(`/events/${event.id}/registrations`, {boatId: boat.id});
  return event.id;
};

test("An event's line loads, with the course on the side of its first mark", async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await enterRace(ana, new Date().toISOString());
  const gps = await simulateGps(page);
  await openSignedIn(page, ana, 'settings');
  const listed = page.waitForResponse('**/me/events');
  await openAssistant(page);
  await listed;
  await button(page, 'Load the line from an event').click();
  await page.getByRole('radio', {name: 'Wednesday race'}).click();
  await gps.at(destination(destination(pin, 90, 100), 0, 30));
  await expect(figure(page, 'Bow to line: 30 m')).toBeVisible();

  await button(page, 'Swap the course side').click();
  await expect(figure(page, 'OVER: -30 m')).toBeVisible();
});

test('The pinged line, the countdown’s gun and the wind reach the saved sail', async ({
  page,
}) => {
  const gps = await simulateGps(page);
  await openAsGuest(page);
  await button(page, 'Record').click();
  await openSettings(page);
  await openAssistant(page, 5);
  const {run, boatEnd} = await pingLine(page, gps);
  const behind = await run(await run(boatEnd, 180, 144), 270, 100);
  await page.getByRole('textbox', {name: 'Wind from'}).fill('350');
  await button(page, '1 min').click();
  await run(behind, 0, 400);
  await page.clock.resume();
  await page.goBack();
  await openTab(page, 'Sail');
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  // 144 m, less a minute at 2 m/s and the bow's 5 m. The run begins up to a second after the tap.
  await expect(figure(page, /^From the line: (19|20|21)\sm/)).toBeVisible();
  await expect(screenOf(page)).toContainText('Wind from 350°, as entered.');
});

test('An event’s line and final gun give an imported sail its start', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await ana.call('PATCH', '/me', {bowOffsetM: 5});
  const eventId = await enterRace(ana, '2025-06-14T11:55:00Z');
  await ana.call('PATCH', `/events/${eventId}`, {
    startsAt: '2025-06-14T12:01:00Z',
  });
  // A minute from the gun and 145 m from the line, at 2 m/s.
  const from = destination(destination(pin, 90, 100), 0, 145);
  const track = [
    segmentThrough(
      straightRun(from, 180, 600, 2),
      Date.parse('2025-06-14T12:00:00Z'),
    ),
  ];
  await openSignedIn(page, ana);
  await importTrack(page, track, 'Race');
  await button(page, 'Edit').click();
  await button(page, 'Event: No event').click();
  await page.getByRole('radio', {name: 'Wednesday race'}).click();
  await button(screenOf(page), 'Save').click();

  await expect(figure(page, /^From the line: 20\sm/)).toBeVisible();
  await expect(screenOf(page)).toContainText('10 s late at the start');
  await button(screenOf(page), /^Wednesday race/).click();
  await expect(page).toHaveURL(new RegExp(`events/${eventId}`));
});

import type {Page} from '@playwright/test';
import {destination} from '@sailtrack/core/geo';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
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
  // The clock then moves only with the fixes, so none goes stale on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  const metresASecond = 3600 / 1852;
  const run = (from: typeof pin, cogDeg: number, metres: number) =>
    gps.sail({from, cogDeg, sogKn: 2 * metresASecond, seconds: metres / 2});

  await gps.at(pin);
  await button(page, 'Ping pin').click();
  const boatEnd = await run(pin, 90, 200);
  await button(page, 'Ping boat end').click();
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

test("An event's line loads, with the course on the side of its first mark", async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  const create = (path: string, body: object) =>
    ana.call<{id: string}>('POST', path, body);
  const boat = await create('/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 7',
  });
  const club = await create('/clubs', {name: 'Example Club'});
  const event = await create(`/clubs/${club.id}/events`, {
    name: 'Wednesday race',
    startsAt: new Date().toISOString(),
    startLine: {pin, boat: destination(pin, 90, 200)},
    marks: [destination(pin, 180, 1500)],
  });
  await create(`/events/${event.id}/registrations`, {boatId: boat.id});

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

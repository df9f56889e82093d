import type {Page} from '@playwright/test';
import type {User} from '@sailtrack/core/api/accounts';
import type {SailDetail} from '@sailtrack/core/api/sails';
import {distanceM} from '@sailtrack/core/geo';
import {beatSteps, restStep, simulateSail} from '@sailtrack/core/simulator';
import {fixAt} from '@sailtrack/core/track';
import {linesOf, nearestApproachM} from '../core/src/privacy/testing';
import {openSignedIn, signUp} from './support/accounts';
import {button, openTab, screenOf, topBar} from './support/app';
import {simulateGps} from './support/gps';
import {follow, postSail} from './support/social';
import {expect, test} from './support/test';

const {track} = simulateSail({script: beatSteps(4, 150)});
const berth = fixAt(track[0], 0);

const shownDistanceNm = async (page: Page) => {
  const figure = screenOf(page).getByRole('group', {name: /^Distance:/});
  return Number((await figure.getAttribute('aria-label'))?.match(/[\d.]+/));
};

test('Acceptance 6: Privacy zone', async ({page, newPage, server}) => {
  const ana = await signUp(server.url);
  const bo = await signUp(server.url, 'Bo Example');
  await follow(bo, ana);
  const sailId = await postSail(ana, {
    title: 'From the berth',
    visibility: 'public',
    track,
  });

  await openSignedIn(page, ana, 'settings');
  await button(page, /^Privacy zone/).click();
  await button(page, 'Centre it where my last sail began').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Privacy zone.*500 m/)).toBeVisible();
  await expect
    .poll(async () => (await ana.call<User>('GET', '/me')).privacyCenter)
    .not.toBeNull();

  const bosPhone = await newPage();
  await openSignedIn(bosPhone, bo, 'feed');
  const reply = bosPhone.waitForResponse(`**/sails/${sailId}`);
  await button(bosPhone, /From the berth/).click();
  const received: SailDetail = await (await reply).json();
  expect(received.points).toBeGreaterThan(100);
  expect(nearestApproachM(linesOf(received.track), berth)).toBeGreaterThan(499);
  const bosDistanceNm = await shownDistanceNm(bosPhone);
  expect(bosDistanceNm).toBeCloseTo(received.distanceNm!, 1);

  await page.goto(`/app/sails/${sailId}`);
  const whole = await ana.call<SailDetail>('GET', `/sails/${sailId}`);
  expect(whole.track).toEqual(track);
  expect(await shownDistanceNm(page)).toBeCloseTo(whole.distanceNm!, 1);
  expect(whole.distanceNm).toBeGreaterThan(bosDistanceNm + 0.25);

  await button(page, /^See as others do.*dotted part/).click();
  await screenOf(page)
    .getByText('This is all that other sailors get')
    .waitFor();
  expect(await shownDistanceNm(page)).toBe(bosDistanceNm);
});

test('Acceptance 7: Private sail', async ({page, newPage, server}) => {
  const ana = await signUp(server.url);
  const bo = await signUp(server.url, 'Bo Example');
  await follow(bo, ana);
  await postSail(ana, {title: 'For all', visibility: 'public', track});
  await postSail(ana, {title: 'For me', visibility: 'private', track});
  const sailId = await postSail(ana, {
    title: 'Second thoughts',
    visibility: 'followers',
    track,
  });
  const titles = screenOf(page).getByText(/^(For all|For me|Second thoughts)$/);

  await openSignedIn(page, bo, 'feed');
  await expect(titles).toHaveText(['Second thoughts', 'For all']);

  const anasPhone = await newPage();
  await openSignedIn(anasPhone, ana, `sails/${sailId}`);
  await button(anasPhone, 'Edit').click();
  await anasPhone.getByRole('radio', {name: 'Private'}).click();
  const saved = anasPhone.waitForResponse(
    response =>
      response.request().method() === 'PATCH' &&
      response.url().endsWith(sailId),
  );
  await button(anasPhone, 'Save').click();
  await saved;

  await button(page, /^Ana Example/)
    .first()
    .click();
  await expect(
    screenOf(page).getByRole('group', {name: 'Sails: 1'}),
  ).toBeVisible();
  await expect(titles).toHaveText(['For all']);
  await page.getByRole('radio', {name: 'Posts'}).click();
  await expect(screenOf(page).getByRole('article')).toHaveCount(1);
  await expect(titles).toHaveText(['For all']);

  await button(topBar(page), 'Back').click();
  await button(topBar(page), 'New post').waitFor();
  await expect(titles).toHaveText(['For all']);
});

test('the first shared Save sets a zone and approval before the sail goes up, and posts it', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await follow(await signUp(server.url, 'Bo Example'), ana);
  const gps = await simulateGps(page);
  await openSignedIn(page, ana);
  await button(page, 'Record').click();
  await gps.play(
    simulateSail({script: [restStep(90), ...beatSteps(1, 40)]}).track,
  );
  await button(page, 'Stop').click();
  await expect(page.getByRole('switch', {name: 'Post to feed'})).toBeHidden();

  await page.getByRole('radio', {name: 'Followers'}).click();
  await expect(button(page, /Who follows you now.*Bo Example/)).toBeVisible();
  const writes: string[] = [];
  page.on('request', request => {
    const [, path] =
      /^\/(me\/zones|me$|sails|posts)/.exec(new URL(request.url()).pathname) ??
      [];
    if (path && request.method() !== 'GET') {
      writes.push(path);
    }
  });
  await button(page, 'Save').click();
  await expect.poll(() => writes).toEqual(['me/zones', 'me', 'sails', 'posts']);

  const me = await ana.call<User>('GET', '/me');
  expect(me.approveFollowers).toBe(true);
  expect(distanceM(me.zones![0].center, berth)).toBeLessThan(20);
  await openTab(page, 'Feed');
  await expect(screenOf(page).getByRole('article')).toContainText('Followers');
});

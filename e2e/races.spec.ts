import type {Page} from '@playwright/test';
import type {SailDetail} from '@sailtrack/core/api/sails';
import {openSignedIn, signUp} from './support/accounts';
import {button, screenOf} from './support/app';
import {racedTrack} from './support/regatta';
import {follow, postSail} from './support/social';
import {expect, test} from './support/test';

const ENTERED = /Gun \d/;

const choice = (page: Page, name: string | RegExp) =>
  screenOf(page).getByRole('radio', {name, exact: true});

test('a sailor corrects the races, a follower sees the same, and all can be undone', async ({
  page,
  newPage,
  server,
}) => {
  const [ana, bo] = [
    await signUp(server.url, 'Ana'),
    await signUp(server.url, 'Bo'),
  ];
  await follow(bo, ana);
  const sailId = await postSail(ana, {
    title: 'Two races',
    visibility: 'public',
    track: racedTrack(0, {races: 2}),
  });
  const marked = async () =>
    (await ana.call<SailDetail>('GET', `/sails/${sailId}`)).markedRaces;
  await openSignedIn(page, ana, `sails/${sailId}`);

  await button(page, /Gun about/).click();
  await button(page, 'Gun: later').click();
  await choice(page, 'Mark 3').click();
  await button(page, 'Remove the mark').click();
  await choice(page, 'Race 2').click();
  await button(page, 'Not a race').click();
  await button(page, 'Save').click();
  await expect(button(page, ENTERED)).toBeVisible();
  await expect
    .poll(marked)
    .toMatchObject([
      {isRace: true, gunEntered: true, roundings: {length: 2}},
      {isRace: false},
    ]);

  const bosPhone = await newPage();
  await openSignedIn(bosPhone, bo, `sails/${sailId}`);
  for (const phone of [page, bosPhone]) {
    await expect(screenOf(phone)).toContainText(ENTERED);
    await expect(choice(phone, 'Race 1')).toBeVisible();
    await expect(choice(phone, 'Race 2')).toBeHidden();
    await expect(choice(phone, 'Beat 2')).toBeHidden();
  }

  await button(page, ENTERED).click();
  await button(page, 'Undo changes').click();
  await expect(choice(page, 'Mark 3')).toBeVisible();
  await choice(page, /^Not a race/).click();
  await button(page, 'Undo changes').click();
  await button(page, 'Save').click();
  await expect(choice(page, 'Race 2')).toBeVisible();
  await expect.poll(marked).toEqual([]);
});

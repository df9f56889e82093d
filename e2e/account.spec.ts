import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {strFromU8, unzipSync} from 'fflate';
import sharp from 'sharp';
import {openSignedIn, signIn, signUp} from './support/accounts';
import {button, openAsGuest, openTab, screenOf, topBar} from './support/app';
import {importFile, importTrack} from './support/importTrack';
import {expect, test} from './support/test';

const {track} = simulateSail({
  script: beatSteps(4, 90),
  startedAt: '2024-06-01T10:00:00.000Z',
});

const exportAndUnzip = async (page: Page) => {
  await button(screenOf(page), 'Export data').click();
  const download = page.waitForEvent('download');
  await button(screenOf(page), 'Export').click();
  return unzipSync(readFileSync(await (await download).path()));
};

/** All that the page has stored, as text. */
const storedText = async (page: Page) =>
  JSON.stringify(
    (await page.context().storageState({indexedDB: true})).origins,
  );

test('an export unzips, and its GPX imports on another phone as the same sail', async ({
  page,
  newPage,
  server,
}) => {
  const title = 'Tom & Zé <3 ../x';
  const ana = await signUp(server.url);
  await ana.call('PUT', `/sails/${randomUUID()}`, {
    title,
    visibility: 'private',
    track,
  });
  const body = new FormData();
  const png = sharp({
    create: {width: 30, height: 20, channels: 3, background: 'teal'},
  }).png();
  body.append('file', new Blob([new Uint8Array(await png.toBuffer())]));
  await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: {authorization: `Bearer ${ana.token}`},
    body,
  });

  await openSignedIn(page, ana, 'settings');
  const files = await exportAndUnzip(page);
  const account = JSON.parse(strFromU8(files['account.json']));
  const photo = `photos/${account.media[0].id}.jpg`;
  const sail = 'sails/0001_2024-06-01_Tom-Zé-3-x';
  expect(account.user.email).toBe(ana.email);
  expect(Object.keys(files).sort()).toEqual([
    'account.json',
    'phone.json',
    photo,
    `${sail}.gpx`,
    `${sail}.json`,
  ]);
  expect(await sharp(files[photo]).metadata()).toMatchObject({width: 30});

  const guest = await newPage();
  await openAsGuest(guest);
  await importFile(guest, 'a.gpx', Buffer.from(files[`${sail}.gpx`]));
  await expect(guest.getByRole('heading', {name: title}).first()).toBeVisible();
  await openTab(guest, 'Profile');
  await button(guest, 'Earlier season').click();
  await expect(screenOf(guest)).toContainText(/Season 2024.*Sails1Distance/);
  await button(topBar(guest), 'Settings').click();
  const again = await exportAndUnzip(guest);
  expect(strFromU8(again[`${sail}.gpx`])).toBe(strFromU8(files[`${sail}.gpx`]));
});

test('Acceptance 12: Delete account', async ({page, server}) => {
  const ana = await signUp(server.url);
  await ana.call('POST', '/boats', {
    name: 'Gaivota',
    className: '',
    sailNumber: '',
  });
  await openSignedIn(page, ana);
  await importTrack(page, track, 'Last sail');
  const traces = ['Last sail', 'Gaivota', ana.email];
  const tracesStored = async () => {
    const stored = await storedText(page);
    return traces.filter(trace => stored.includes(trace));
  };
  await expect.poll(tracesStored).toEqual(traces);

  await page.goto('/app/delete-account');
  const word = page.getByRole('textbox', {name: 'Type DELETE to confirm'});
  await word.fill('delete');
  await button(screenOf(page), 'Delete account').click();
  await expect(page.getByText('Type DELETE, in capitals.')).toBeVisible();
  await word.fill('DELETE');
  await button(screenOf(page), 'Delete account').click();

  await expect(button(page, 'Continue without an account')).toBeVisible();
  await expect(ana.call('GET', '/me')).rejects.toThrow('401');
  await expect.poll(tracesStored).toEqual([]);

  await signIn(page, ana.email);
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await button(page, 'Create one').click();
  await page.getByRole('textbox', {name: 'Your name'}).fill('Ana Again');
  await button(screenOf(page), 'Create account').click();
  await expect(button(screenOf(page), 'Import a track')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(page.getByText(/^Register your boat/)).toBeVisible();
  await expect(page.getByText('Last sail')).toHaveCount(0);
});

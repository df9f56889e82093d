import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {
  beatSteps,
  CASCAIS_BAY,
  restStep,
  simulateSail,
} from '@sailtrack/core/simulator';
import sharp from 'sharp';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {importTrack} from './support/importTrack';
import {expect, test} from './support/test';

const savedImage = async (page: Page) => {
  const download = page.waitForEvent('download');
  await button(page, 'Save image').click();
  const png = sharp(readFileSync(await (await download).path()));
  const {data, info} = await png
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});

  /** The share of pixels of exactly this RGBA, in a band given as shares of the height. */
  const shareOf = (rgba: number, top = 0, bottom = 1) => {
    const [from, to] = [top, bottom].map(
      share => Math.round(share * info.height) * info.width,
    );
    let count = 0;
    for (let pixel = from; pixel < to; pixel++) {
      count += Number(data.readUInt32BE(pixel * 4) === rgba);
    }
    return count / (to - from);
  };
  return {...info, shareOf};
};

const CLEAR = 0x00000000;
const WHITE = 0xffffffff;
const ORANGE = 0xff6a13ff;

const openGallery = async (page: Page) => {
  await openAsGuest(page);
  await importTrack(
    page,
    simulateSail({script: beatSteps(4, 120)}).track,
    'Beat',
  );
  await button(page, 'Share photo').click();
};

test('Acceptance 11: Share image', async ({page}) => {
  await openGallery(page);
  await expect(
    page
      .getByRole('radiogroup', {name: 'With a background'})
      .getByRole('radio'),
  ).toHaveCount(10);
  await expect(
    page.getByRole('radiogroup', {name: 'Transparent'}).getByRole('radio'),
  ).toHaveCount(10);

  await page.getByRole('radio', {name: 'Classic'}).click();
  await expect(page.getByRole('img', {name: 'Preview: Classic'})).toContainText(
    /Distance.*nm.*Tacks.*4.*Sailtrack/,
  );
  const {width, height, shareOf} = await savedImage(page);
  expect([width, height]).toEqual([1080, 1350]);
  expect(shareOf(CLEAR)).toBeGreaterThan(0.85);
  expect(shareOf(WHITE, 0, 0.5), 'the figures').toBeGreaterThan(0.01);
  expect(shareOf(ORANGE, 0.54, 0.89), 'the track').toBeGreaterThan(0.005);
  expect(shareOf(ORANGE, 0.91, 1), 'the logo').toBeGreaterThan(0);
  expect(shareOf(WHITE, 0.91, 1), 'the name').toBeGreaterThan(0.005);
});

test('the own-photo style opens the picker, and the photo is in the image', async ({
  page,
}) => {
  await openGallery(page);
  const buffer = await sharp({
    create: {width: 64, height: 64, channels: 3, background: '#00c800'},
  })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', {name: 'Own photo'}).click();
  await (
    await chooser
  ).setFiles({name: 'sea.png', mimeType: 'image/png', buffer});
  await page.getByRole('img', {name: 'Preview: Own photo'}).waitFor();
  expect(
    (await savedImage(page)).shareOf(0x00c800ff, 0.1, 0.4),
  ).toBeGreaterThan(0.99);
});

const ZONE = {privacyCenter: CASCAIS_BAY, privacyRadiusM: 1000};
const {track: TWO_MILES_SOUTH} = simulateSail({
  origin: CASCAIS_BAY,
  script: [{courseDeg: 180, sogKn: 6, forS: 1200}],
});

const expectZoneCut = async (page: Page, whose = 'Your') => {
  await button(page, 'Share photo').click();
  await expect(screenOf(page)).toContainText(`${whose} privacy zone is cut`);
  // 2 nm, less the 1,000 to 1,300 m that the hidden circle reaches.
  await expect(page.getByRole('img', {name: 'Preview: Chart'})).toContainText(
    /Distance1\.[234]\d\snm/,
  );
};

test('the privacy zone is cut from a share image’s figures', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await ana.call('PATCH', '/me', ZONE);
  await openSignedIn(page, ana);
  await importTrack(page, TWO_MILES_SOUTH, 'Two miles south');
  await expectZoneCut(page);
});

test('so is the boat owner’s zone, even once the boat is gone', async ({
  page,
  server,
}) => {
  const [owner, crew] = [await signUp(server.url), await signUp(server.url)];
  await owner.call('PATCH', '/me', ZONE);
  const {id: boatId} = await owner.call<{id: string}>('POST', '/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 7',
  });
  await owner.call('PUT', `/boats/${boatId}/crew/${crew.user.id}`);
  const id = randomUUID();
  await crew.call('PUT', `/sails/${id}`, {
    title: 'Crewing',
    visibility: 'private',
    boatId,
    track: TWO_MILES_SOUTH,
  });
  await owner.call('DELETE', `/boats/${boatId}`);

  await openSignedIn(page, crew, `sails/${id}`);
  await expectZoneCut(page, 'The boat owner’s');
});

test('a sail on my own boat can be shared out of reach, once the boat is gone', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  await ana.call('PATCH', '/me', ZONE);
  const {id: boatId} = await ana.call<{id: string}>('POST', '/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 7',
  });
  await ana.call('PUT', `/sails/${randomUUID()}`, {
    title: 'My own',
    visibility: 'private',
    boatId,
    track: TWO_MILES_SOUTH,
  });
  await openSignedIn(page, ana);
  await button(page, /My own/).click();
  await button(page, 'Share photo').waitFor();

  await openTab(page, 'Profile');
  await button(page, /^Gaivota/).click();
  await button(page, 'Delete boat').click();
  await answer(page, 'Delete boat');
  await button(page, 'Edit profile').waitFor();
  await page.context().setOffline(true);
  await openTab(page, 'Sail');
  await expectZoneCut(page);
});

test('with no account, a share image leaves out the berth, by the same circle every time', async ({
  page,
}) => {
  const fromBerth = (forS: number) =>
    simulateSail({script: [restStep(120), {courseDeg: 180, sogKn: 6, forS}]})
      .track;
  const preview = page.getByRole('img', {name: 'Preview: Chart'});
  const hide = page.getByRole('switch', {name: 'Hide where I set off'});
  await openAsGuest(page);
  await importTrack(page, fromBerth(1200), 'Two miles');
  await button(page, 'Share photo').click();
  // 2 nm, less the 500 to 800 m that the hidden circle reaches.
  await expect(preview).toContainText(/Distance1\.[567]\d\snm/);
  const cut = (await preview.textContent())!;
  await hide.click();
  await expect(preview).toContainText(/Distance(1\.99|2\.0\d)\snm/);

  await page.reload();
  await button(page, 'Share photo').click();
  await expect(preview).toHaveText(cut);

  await page.goto('/app/sail');
  await importTrack(page, fromBerth(100), 'Round the harbour');
  await button(page, 'Share photo').click();
  await expect(screenOf(page)).toContainText('hiding the place leaves nothing');
  await button(page, 'Use the whole track').click();
  await expect(preview).toContainText(/Distance0\.1\d\snm/);
});

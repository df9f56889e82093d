import type {Page} from '@playwright/test';
import type {User} from '@sailtrack/core/api/accounts';
import type {Boat} from '@sailtrack/core/api/boats';
import type {Sail} from '@sailtrack/core/api/sails';
import {CASCAIS_BAY} from '@sailtrack/core/simulator';
import sharp from 'sharp';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {expect, test} from './support/test';

const box = (page: Page, name: string) =>
  screenOf(page).getByRole('textbox', {name, exact: true});

const registerGaivota = (owner: Account) =>
  owner.call<Boat>('POST', '/boats', {
    name: 'Gaivota',
    className: 'J/70',
    sailNumber: 'POR 1',
  });

const pickPhoto = async (page: Page, label: string, width: number) => {
  const buffer = await sharp({
    create: {width, height: 200, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(screenOf(page), label).click();
  await (
    await chooser
  ).setFiles({name: 'a.png', mimeType: 'image/png', buffer});
};

/** A photo from the server, known by its width. */
const expectServedPhoto = (page: Page, width: number) =>
  expect(screenOf(page).locator('img[src*="/media/"]')).toHaveJSProperty(
    'naturalWidth',
    width,
  );

test('Acceptance 9: Checklist access', async ({page, newPage, server}) => {
  const [ana, bo, cy] = await Promise.all(
    ['Ana Example', 'Bo Bowman', 'Cy Example'].map(name =>
      signUp(server.url, name),
    ),
  );
  const {id} = await registerGaivota(ana);
  await openSignedIn(page, ana, 'profile');
  await button(screenOf(page), /^Gaivota/).click();
  await button(screenOf(page), 'Add crew').click();
  await screenOf(page).getByRole('searchbox').fill('bowman');
  await expect(button(screenOf(page), 'Add')).toHaveCount(1);
  await button(screenOf(page), 'Add').click();
  await expect(screenOf(page).getByText('Aboard')).toBeVisible();
  await button(page, 'Back').click();
  await button(screenOf(page), 'Checklist').click();
  await box(page, 'New item').fill('Flares');
  await button(screenOf(page), 'Add').click();

  const crew = await newPage();
  await openSignedIn(crew, bo, 'profile');
  await button(crew, 'Checklist of Gaivota').click();
  await crew.getByRole('checkbox', {name: 'Flares'}).click();
  await expect(
    page.getByRole('checkbox', {name: 'Flares Ticked by Bo Bowman'}),
  ).toBeChecked({timeout: 15_000});

  const stranger = await newPage();
  await openSignedIn(stranger, cy, `boats/${id}/checklist`);
  const refusal = /Only the boat’s owner and crew/;
  await expect(stranger.getByText(refusal)).toBeVisible();
  await expect(stranger.getByText('Flares')).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, 'Remove Bo Bowman').click();
  await answer(page, 'Remove');
  await expect(crew.getByText(refusal)).toBeVisible({timeout: 15_000});
  await expect(crew.getByText('Flares')).toHaveCount(0);
});

test('Acceptance 10: Boat edit', async ({page, server}) => {
  const ana = await signUp(server.url);
  // Photos are covered at night.
  await ana.call('PATCH', '/me', {nightMode: 'off'});
  const gps = await simulateGps(page);
  const record = async (title: string) => {
    await openTab(page, 'Sail');
    await expect(button(page, 'Boat: Gaivota')).toBeVisible();
    await button(page, 'Record').click();
    await gps.sail({from: CASCAIS_BAY, cogDeg: 200, sogKn: 6, seconds: 60});
    await button(page, 'Stop').click();
    await box(page, 'Title').fill(title);
    await button(screenOf(page), 'Save').click();
  };

  await openSignedIn(page, ana, 'profile');
  await button(page, 'Register a boat').click();
  await box(page, 'Name').fill('Gaivota');
  await box(page, 'Sail number').fill('POR 1');
  await pickPhoto(page, 'Add a photo', 300);
  await button(screenOf(page), 'Save').click();
  await expectServedPhoto(page, 300);
  await record('Before');
  await button(page, 'Back').click();

  await openTab(page, 'Profile');
  await button(screenOf(page), /Gaivota.*POR 1/).click();
  await box(page, 'Sail number').fill('POR 22');
  await pickPhoto(page, 'Change photo', 400);
  await button(screenOf(page), 'Save').click();
  await expect(button(screenOf(page), /Gaivota.*POR 22/)).toBeVisible();
  await expectServedPhoto(page, 400);

  await record('After');
  await expect(button(page, 'Share photo')).toBeVisible();
  await expect(screenOf(page).getByText('POR 22')).toBeVisible();
  await expect
    .poll(() => ana.call<{items: Sail[]}>('GET', `/users/${ana.user.id}/sails`))
    .toMatchObject({
      items: [
        {title: 'After', sailNumber: 'POR 22'},
        {title: 'Before', sailNumber: 'POR 1'},
      ],
    });
});

test('a sailor edits their profile, leaves one boat and deletes another', async ({
  page,
  server,
}) => {
  const [ana, bo] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const {id} = await registerGaivota(bo);
  await bo.call('PUT', `/boats/${id}/crew/${ana.user.id}`);
  await ana.call('POST', '/boats', {
    name: 'Tern',
    className: '',
    sailNumber: '',
  });
  await openSignedIn(page, ana, 'profile');

  await button(page, 'Edit profile').click();
  await box(page, 'Name').fill(' Ana Sailor ');
  await pickPhoto(page, 'Add a photo', 200);
  await button(screenOf(page), 'Save').click();
  await expect(page.getByRole('heading', {name: 'Ana Sailor'})).toBeVisible();
  await expectServedPhoto(page, 200);
  expect((await ana.call<User>('GET', '/me')).displayName).toBe('Ana Sailor');

  for (const [boat, parting] of [
    [/^Gaivota/, 'Leave the crew'],
    [/^Tern/, 'Delete boat'],
  ] as const) {
    await button(screenOf(page), boat).click();
    await button(screenOf(page), parting).click();
    await answer(page, parting);
  }
  await expect(page.getByText(/^Register your boat/)).toBeVisible();
  expect(await ana.call('GET', '/boats')).toMatchObject({items: []});
});

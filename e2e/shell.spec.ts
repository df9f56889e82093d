import type {User} from '@sailtrack/core/api/accounts';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, topBar} from './support/app';
import {expect, test} from './support/test';

test('the disclaimer must be accepted, and only once', async ({page}) => {
  await page.goto('/');
  await expect(
    page.getByText('does not replace official charts'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await openAsGuest(page);
  await openTab(page, 'Profile');
  await page.reload();
  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('the browser’s address, Back and Forward follow the screens', async ({
  page,
}) => {
  await openAsGuest(page);
  await openTab(page, 'Profile');
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/app/settings');

  await page.goBack();
  await expect(topBar(page)).toContainText('Profile');
  await expect(page).toHaveURL('/app/profile');

  await page.goForward();
  await expect(topBar(page)).toContainText('Settings');

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/profile');
});

test('a link waits for the disclaimer, then opens its screen', async ({
  page,
}) => {
  await openAsGuest(page, 'settings');
  await expect(topBar(page)).toContainText('Settings');
  await button(page, 'Not for navigation').click();
  await answer(page, 'OK');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the bow offset takes a decimal comma, and keeps its value past the limit', async ({
  page,
}) => {
  await openAsGuest(page, 'settings');
  const offset = page.getByRole('textbox', {name: 'Bow offset'});
  await offset.fill('2,5');
  await offset.blur();
  await expect(offset).toHaveValue('2.5');

  await offset.clear();
  await offset.pressSequentially('45');
  await expect(page.getByRole('alert')).toContainText('0 to 30 m');
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await expect(offset).toHaveValue('2.5');
});

test('a setting outlasts a reload in the same instant, and reaches the account', async ({
  page,
  server,
}) => {
  const account = await signUp(server.url);
  await openSignedIn(page, account, 'settings');
  const nightOn = page.getByRole('radio', {name: 'On', exact: true});
  const reloaded = page.waitForEvent('load');
  await nightOn.evaluate((radio: HTMLElement) => {
    radio.click();
    location.reload();
  });
  await reloaded;
  await expect(nightOn).toBeChecked();
  await expect
    .poll(() => account.call<User>('GET', '/me'))
    .toMatchObject({nightMode: 'on'});
});

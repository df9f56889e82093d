import type {Locator, Page} from '@playwright/test';

/** The screen on top. Those under it stay in the page, so look for text within this. */
export const screenOf = (page: Page): Locator => page.getByRole('main');

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', {name, exact: true});

export const topBar = (page: Page): Locator => page.getByRole('banner');

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', {name}).click();

/** Taps a button of the open dialog. */
export const answer = (page: Page, name: string): Promise<void> =>
  button(page.getByRole('dialog'), name).click();

export const acceptDisclaimer = async (
  page: Page,
  path = '',
): Promise<void> => {
  await page.goto(`/app/${path}`);
  await button(page, 'I understand').click();
};

/** A first launch, as far as the tabs, with no account. */
export const openAsGuest = async (page: Page, path = ''): Promise<void> => {
  await acceptDisclaimer(page, path);
  await button(page, 'Continue without an account').click();
  await page.getByRole('tablist').waitFor();
};

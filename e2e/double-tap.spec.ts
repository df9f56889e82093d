import type {Locator, Page} from '@playwright/test';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {follow} from './support/social';
import {expect, test} from './support/test';

const CASCAIS = {lat: 38.68, lon: -9.42};

/**
 * Two taps on the glass, the second a little off. They go to the browser as they are, where
 * Playwright's own would wait for the control, and for the page to have handled the first.
 */
const doubleTap = async (control: Locator, gapMs: number) => {
  await control.click({trial: true});
  const {x, y, width, height} = (await control.boundingBox())!;
  const browser = await control.page().context().newCDPSession(control.page());
  const tap = (stray: number) =>
    (['mousePressed', 'mouseReleased'] as const).map(type =>
      browser.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2 + stray,
        y: y + height / 2 + stray,
        button: 'left',
        clickCount: 1,
      }),
    );
  const first = tap(0);
  await new Promise(resolve => setTimeout(resolve, gapMs));
  await Promise.all([...first, ...tap(8)]);
  // What a second tap did would show by now.
  await new Promise(resolve => setTimeout(resolve, 200));
};

const figure = (page: Page, name: string | RegExp) =>
  screenOf(page).getByRole('group', {name});

test('Approve, Decline, Unblock and Follow each act once, on one sailor', async ({
  page,
  server,
}) => {
  const [ana, ...others] = await Promise.all(
    ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gil'].map(name =>
      signUp(server.url, name),
    ),
  );
  const [stranger, ...blocked] = others.splice(3);
  await ana.call('PATCH', '/me', {approveFollowers: true});
  await Promise.all([
    ...others.map(other => follow(other, ana)),
    ...blocked.map(({user}) => ana.call('PUT', `/users/${user.id}/block`)),
  ]);
  const count = async (path: string) =>
    (await ana.call<{items: unknown[]}>('GET', path)).items.length;

  await openSignedIn(page, ana, 'feed');
  await screenOf(page).getByRole('status').getByRole('button').click();
  await doubleTap(button(page, 'Approve').first(), 150);
  await expect(button(page, 'Approve')).toHaveCount(2);
  await doubleTap(button(page, /^Decline/).first(), 400);
  await expect(button(page, 'Approve')).toHaveCount(1);

  await page.goto('/app/settings');
  await button(page, 'Blocked sailors').click();
  await doubleTap(button(page, 'Unblock').first(), 300);
  await expect(button(page, 'Unblock')).toHaveCount(1);

  await page.goto(`/app/sailors/${stranger.user.id}`);
  await doubleTap(button(page, 'Follow'), 250);
  await expect.poll(() => count(`/users/${ana.user.id}/following`)).toBe(1);
  await expect(button(page, 'Following')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await count(`/users/${ana.user.id}/followers`)).toBe(1);
  expect(await count('/me/blocked')).toBe(1);
});

test('Pause stays paused, Stop saves nothing, and an area is saved once', async ({
  page,
}) => {
  const gps = await simulateGps(page);
  await openAsGuest(page);
  await button(page, 'Record').click();
  await expect(screenOf(page).getByText('No GPS signal')).toBeVisible();
  await gps.sail({from: CASCAIS, cogDeg: 200, sogKn: 6, seconds: 120});
  await doubleTap(button(page, 'Pause'), 400);
  await expect(screenOf(page).getByText('Paused')).toBeVisible();

  await doubleTap(button(page, 'Stop'), 300);
  await page.getByRole('textbox', {name: 'Title'}).fill('Once');
  // A script at full speed, on the same spot, is kept waiting and loses nothing.
  await button(screenOf(page), 'Save').click();
  await expect(page.getByRole('heading', {name: 'Once'}).first()).toBeVisible();

  await openTab(page, 'Chart');
  await button(page, 'Offline charts').click();
  await doubleTap(button(page, 'Save this area'), 150);
  await expect(screenOf(page).getByText(/kB · saved/)).toHaveCount(1);
});

test('a switch, a dialog and the countdown act once, while steppers, zoom and keys repeat', async ({
  page,
}) => {
  await page.clock.install();
  await openAsGuest(page, 'settings');
  const assistant = page.getByRole('switch', {name: 'Start assistant'});
  await doubleTap(assistant, 200);
  await answer(page, 'Turn on');
  await expect(assistant).toBeChecked();

  await openTab(page, 'Chart');
  const scale = screenOf(page)
    .getByText(/^[\d.,]+.(nm|m)$/)
    .last();
  const before = await scale.innerText();
  await doubleTap(button(page, 'Zoom in'), 150);
  await expect(scale).not.toHaveText(before);
  await button(page, 'Zoom out').press('Enter');
  await button(page, 'Zoom out').press('Enter');
  await expect(scale).toHaveText(before);

  await button(page, 'Start').click();
  const wind = page.getByRole('textbox', {name: /Wind/});
  await wind.fill('200');
  await doubleTap(button(page, /to the right/), 150);
  await expect(wind).toHaveValue('210');

  await button(page, '1 min').click();
  await page.clock.fastForward('01:30');
  await expect(figure(page, /\+0:3\d/)).toBeVisible();
  await doubleTap(button(page, 'Stop'), 250);
  await expect(figure(page, '–:––')).toBeVisible();

  await button(page, '5 min').click();
  await button(page, 'Stop').press('Enter');
  await doubleTap(button(page.getByRole('dialog'), 'Stop'), 350);
  await expect(figure(page, '–:––')).toBeVisible();
});

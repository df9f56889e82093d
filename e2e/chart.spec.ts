import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {expect, test} from './support/test';

const CASCAIS = {lat: 38.69, lon: -9.412};
const COWES = {lat: 50.77, lon: -1.295};

const LAND = [0xf6, 0xe9, 0xc3];
const GRID_GROUND = [0xf1, 0xf2, 0xf3];
const NIGHT_LAND = [0x26, 0, 0];

const shareOfPixels = async (
  page: Page,
  matches: (rgb: number[]) => boolean,
) => {
  const png = await page.screenshot({scale: 'css'});
  const bytes = await sharp(png).removeAlpha().raw().toBuffer();
  let matching = 0;
  for (let i = 0; i < bytes.length; i += 3) {
    matching += Number(matches([bytes[i], bytes[i + 1], bytes[i + 2]]));
  }
  return matching / (bytes.length / 3);
};

/** Waits until a twentieth of the screen has that colour. */
const expectMuchOf = (page: Page, color: number[]) =>
  expect
    .poll(() =>
      shareOfPixels(page, rgb => rgb.every((level, i) => level === color[i])),
    )
    .toBeGreaterThan(0.05);

const openChartAt = async (
  page: Page,
  position: typeof CASCAIS,
  time: string,
) => {
  await page.clock.install({time});
  const gps = await simulateGps(page);
  await openAsGuest(page, 'chart');
  await gps.at(position);
  return gps;
};

const banner = (page: Page) => page.getByText('Chart unavailable offline');

test('A saved area is there offline, and elsewhere the chart says that it is not', async ({
  page,
}) => {
  const gps = await openChartAt(page, CASCAIS, '2026-06-13T10:00Z');
  await expectMuchOf(page, LAND);
  await button(page, 'Offline charts').click();
  await button(page, 'Save this area').click();
  await expect(
    screenOf(page).getByText(/kB · saved 13 Jun 2026/),
  ).toBeVisible();

  // Routing also turns the browser's own cache off, so only the saved area can serve.
  await page.route('**/chart/{tiles,glyphs}/**', route => route.abort());
  await page.goto('/app/chart');
  await expectMuchOf(page, LAND);
  await page.context().setOffline(true);
  await expect(banner(page)).toBeHidden();

  await page.clock.setSystemTime('2026-06-16T10:00Z');
  await gps.at(COWES);
  await expect(banner(page)).toBeVisible();
  await expectMuchOf(page, GRID_GROUND);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await expectMuchOf(page, LAND);
  await expect(page.getByText('Chart unavailable')).toBeHidden();

  await button(page, 'Offline charts').click();
  await button(page, /^Delete 38°41′N 9°25′W/).click();
  await answer(page, 'Delete');
  await expect(page.getByText('No areas saved yet')).toBeVisible();
});

test('The chart turns red at sunset, with the disclaimer one tap away', async ({
  page,
}) => {
  await openChartAt(page, CASCAIS, '2026-06-13T19:50Z');
  await expectMuchOf(page, LAND);

  await page.clock.fastForward('20:00');
  await expectMuchOf(page, NIGHT_LAND);
  await button(page, 'Not for navigation').click();
  await expect(page.getByRole('dialog')).toContainText(
    'does not replace official charts',
  );
  expect(await shareOfPixels(page, ([, green, blue]) => green + blue > 8)).toBe(
    0,
  );
});

test('Dragging the chart lets go of the boat, and Follow finds her again', async ({
  page,
}) => {
  const gps = await openChartAt(page, CASCAIS, '2026-06-13T10:00Z');
  await expectMuchOf(page, LAND);
  const offCentre = async () => {
    await gps.at(CASCAIS);
    const box = await screenOf(page)
      .getByLabel('My position', {exact: true})
      .boundingBox();
    return Math.abs(box!.x + box!.width / 2 - page.viewportSize()!.width / 2);
  };
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(140, 300, {steps: 4});
  await expect.poll(offCentre).toBeGreaterThan(40);
  await page.mouse.up();

  await openTab(page, 'Sail');
  await openTab(page, 'Chart');
  expect(await offCentre()).toBeGreaterThan(40);
  await button(page, 'Follow my position').click();
  await expect.poll(offCentre).toBeLessThan(2);
});

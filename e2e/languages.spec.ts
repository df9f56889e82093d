import type {Page} from '@playwright/test';
import {writeGpx} from '@sailtrack/core/formats';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {button, openTab, screenOf, topBar} from './support/app';
import {expect, test} from './support/test';

const importBeat = async (page: Page, importLabel: string) => {
  const {track} = simulateSail({
    script: beatSteps(6, 120),
    wind: {fromDeg: 0},
    startedAt: '2026-01-10T10:00:00Z',
  });
  const chooser = page.waitForEvent('filechooser');
  await button(topBar(page), importLabel).click();
  await (
    await chooser
  ).setFiles({
    name: 'beat.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(writeGpx({title: 'Beat', track})),
  });
};

test.describe('on a Polish phone', () => {
  test.use({locale: 'pl-PL'});

  test('the app opens in Polish, and Settings changes it in place', async ({
    page,
  }) => {
    await page.goto('/app/');
    await button(page, 'Rozumiem').click();
    await button(page, 'Kontynuuj bez konta').click();
    await importBeat(page, 'Importuj ślad');
    await expect(screenOf(page)).toContainText('6 zwrotów przez sztag');
    await expect(screenOf(page)).toContainText(/\d,\d\d\sMm/);
    await expect(screenOf(page)).toContainText('10 sty 2026');

    await openTab(page, 'Profil');
    await button(page, 'Ustawienia').click();
    await button(page, 'Język: Jak w telefonie').click();
    await page.getByRole('radio', {name: 'English'}).click();
    await expect(topBar(page)).toContainText('Settings');
    await expect(screenOf(page)).toContainText('Night mode');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');

    // The sail stayed open under its tab.
    await openTab(page, 'Sail');
    await expect(screenOf(page)).toContainText('6 tacks');
    await expect(screenOf(page)).toContainText(/\d\.\d\d\snm/);
    await expect(screenOf(page)).toContainText('10 Jan 2026');

    await page.reload();
    await expect(page.getByRole('tab', {name: 'Chart'})).toBeVisible();
  });
});

for (const [locale, accept] of [
  ['pt-BR', 'Compreendo'],
  ['de-DE', 'I understand'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({locale});

    test('the app opens in the nearest of its languages', async ({page}) => {
      await page.goto('/app/');
      await expect(button(page, accept)).toBeVisible();
    });
  });
}

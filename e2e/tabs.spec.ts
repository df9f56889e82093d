import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {sliceSegment} from '@sailtrack/core/track';
import {button, openAsGuest, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {expect, test} from './support/test';

test('one tab at a time runs the app, and a recording moves between them whole', async ({
  page,
}) => {
  const [beat] = simulateSail({script: beatSteps(2, 100)}).track;
  const elsewhere = /open in another tab/;
  const distance = {name: /Distance: 0\.[12]\d nm/};
  const gps = await simulateGps(page);
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      sessionStorage.setItem('askedToPersist', 'yes');
      return true;
    };
  });
  const asked = () =>
    page.evaluate(() => sessionStorage.getItem('askedToPersist'));
  await openAsGuest(page);
  expect(await asked()).toBeNull();
  await button(page, 'Record').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await gps.play([sliceSegment(beat, 0, 120)]);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  expect(await asked()).toBe('yes');

  const second = await page.context().newPage();
  await second.goto('/app/');
  await expect(second.getByText(elsewhere)).toBeVisible();
  await expect(button(page, 'Resume')).toBeVisible();

  await button(second, 'Use it here').click();
  await expect(page.getByText(elsewhere)).toBeVisible();
  await expect(screenOf(second).getByRole('group', distance)).toBeVisible();
  await button(second, 'Stop').click();
  await button(screenOf(second), 'Save').click();
  await second.getByRole('heading', {name: 'Analysis'}).waitFor();

  await second.close();
  await expect(button(page, 'Record')).toBeVisible();
  await expect(button(page, /\d nm/)).toHaveCount(1);
});

import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {sliceSegment} from '@sailtrack/core/track';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {simulateGps} from './support/gps';
import {expect, test} from './support/test';

test('a sail is recorded, paused, reloaded, saved and read', async ({page}) => {
  const [beat] = simulateSail({script: beatSteps(4, 120)}).track;
  const figure = (name: string | RegExp) =>
    screenOf(page).getByRole('group', {name});
  const gps = await simulateGps(page);
  await openAsGuest(page);
  await button(page, 'Record').click();
  await expect(screenOf(page).getByText('No GPS signal')).toBeVisible();

  await gps.play([sliceSegment(beat, 0, 300)]);
  await expect(figure(/Distance: 0\.4\d nm/)).toBeVisible();
  await expect(figure(/Time: 5:\d\d/)).toBeVisible();
  await openTab(page, 'Profile');
  await expect(
    page.getByRole('group', {name: /Recording\. .* 0\.4\d.nm/}),
  ).toBeVisible();
  await openTab(page, 'Sail');

  await button(page, 'Pause').click();
  await expect(screenOf(page).getByText('Paused')).toBeVisible();
  await gps.sail({
    from: {lat: beat.lat[299], lon: beat.lon[299]},
    cogDeg: 90,
    sogKn: 6,
    seconds: 600,
  });
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await gps.play([sliceSegment(beat, 300, 420)]);
  await expect(figure(/Distance: 0\.6\d nm/)).toBeVisible();

  await page.reload();
  await expect(figure(/Distance: 0\.6\d nm/)).toBeVisible();
  await gps.play([sliceSegment(beat, 420, Infinity)]);
  await expect(figure(/Distance: 0\.9\d nm/)).toBeVisible();
  await button(page, 'Stop').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Tuning up');
  await button(screenOf(page), 'Save').click();

  await expect(figure('Tacks: 4')).toBeVisible();
  await expect(figure(/Distance: 0\.9\d nm/)).toBeVisible();
  await page.goto('/app/sail');
  await expect(button(page, /Tuning up/)).toContainText('4 tacks');
});

test('a browser that withholds the location is told why it is needed', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await openAsGuest(page);
  await button(page, 'Record').click();

  await expect(
    screenOf(page).getByText(/withholds your location/),
  ).toBeVisible();
  await page.context().grantPermissions(['geolocation']);
  await expect(
    screenOf(page).getByText(/withholds your location/),
  ).toBeHidden();
});

test('the sample sail is labelled, and a swipe deletes it', async ({page}) => {
  await openAsGuest(page);
  await button(page, 'Try a sample sail').click();
  await page.getByRole('heading', {name: 'Where the time went'}).waitFor();
  await page.goBack();

  const tile = button(page, /Simulated sample/);
  await tile.hover({position: {x: 300, y: 120}});
  const {y} = (await tile.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(150, y + 120, {steps: 10});
  await page.mouse.up();
  await expect(tile).toBeVisible();
  await screenOf(page).getByText('Delete').click();
  await answer(page, 'Delete');
  await expect(screenOf(page).getByText(/No sails yet/)).toBeVisible();
});

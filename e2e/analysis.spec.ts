import type {Locator, Page} from '@playwright/test';
import {beatSteps, runSteps, simulateSail} from '@sailtrack/core/simulator';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, screenOf, topBar} from './support/app';
import {importTrack} from './support/importTrack';
import {follow, postSail} from './support/social';
import {expect, test} from './support/test';

const figure = (page: Page, label: string) =>
  screenOf(page).getByRole('group', {name: new RegExp(`^${label}:`)});

const drag = async (area: Locator, ...fractions: [number, number][]) => {
  await area.scrollIntoViewIfNeeded();
  const {x, y, width, height} = (await area.boundingBox())!;
  const {mouse} = area.page();
  for (const [index, [across, down]] of fractions.entries()) {
    await mouse.move(x + width * across, y + height * down, {steps: 8});
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
};

/** Six tacks, two minutes apart, from 10:00 local time. */
const openBeat = async (page: Page) => {
  const {track} = simulateSail({
    script: beatSteps(6, 120),
    wind: {fromDeg: 0},
    startedAt: '2026-01-10T10:00:00Z',
  });
  await openAsGuest(page);
  await importTrack(page, track, 'Tuesday beat');
  await expect(figure(page, 'Tacks')).toContainText('6');
};

test('the scrubber and the list of tacks move the boat, and it replays', async ({
  page,
}) => {
  await openBeat(page);
  await expect(screenOf(page)).toContainText(
    /6 tacks, costing about \d+\sm each/,
  );

  await drag(page.getByRole('slider'), [0.1, 0.5], [0.25, 0.5]);
  await expect(figure(page, 'At')).toContainText('10:03');

  await page.getByRole('button', {name: /^10:08 Tack/}).click();
  await expect(figure(page, 'At')).toContainText('10:08');

  await button(page, 'Replay').click();
  await page.getByRole('radio', {name: '60×'}).click();
  await expect(screenOf(page)).toContainText(/10:0[1-9]:\d\d/);
  await button(page, 'Pause').click();
  await expect(button(page, 'Play')).toBeVisible();
});

test('a trim changes the figures at once, and can be taken off again', async ({
  page,
}) => {
  await openBeat(page);
  await button(page, 'Edit').click();
  await page.getByRole('button', {name: /^Trim the ends/}).click();
  await drag(
    page.getByRole('img', {name: /^Drag either end/}),
    [0.95, 0.5],
    [0.5, 0.5],
  );
  await button(page, 'OK').click();
  await expect(figure(page, 'Tacks')).toContainText('3');
  await button(page, 'Save').click();
  await expect(topBar(page)).toContainText('Tuesday beat');
  await expect(screenOf(page)).toContainText('3 tacks');

  await button(page, 'Edit').click();
  await button(page, 'Remove Trimmed').click();
  await page.getByRole('button', {name: /^Mark motoring/}).click();
  await drag(
    page.getByRole('img', {name: /^Drag either end/}),
    [0.1, 0.5],
    [0.36, 0.5],
  );
  await button(page, 'OK').click();
  await button(page, 'Save').click();
  await expect(screenOf(page)).toContainText('4 tacks');
});

test('Save brings an error below the fold into view, each time', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openBeat(page);
  await button(page, 'Edit').click();
  await page.getByRole('textbox', {name: /^Wind speed/}).fill('999');
  const error = screenOf(page).getByRole('alert');
  for (let round = 0; round < 2; round++) {
    await page.getByRole('textbox', {name: 'Title'}).click();
    await expect(error).not.toBeInViewport();
    await button(page, 'Save').click();
    await expect(error).toBeInViewport({ratio: 1});
  }
});

test('a track with no beat asks for the wind, and the dial gives it', async ({
  page,
}) => {
  const {track} = simulateSail({script: [{courseDeg: 0, sogKn: 6, forS: 600}]});
  await openAsGuest(page);
  await importTrack(page, track, 'Straight reach');
  await button(page, 'Enter the wind').click();
  // The handle is half as wide as the dial's radius. A swipe from the middle of the dial misses it.
  const handle = page.getByRole('img', {name: 'Handle of the wind dial'});
  await drag(handle, [0.5, 2.5], [2, 4]);
  await expect(page.getByRole('textbox', {name: 'Wind from'})).toHaveValue('');
  await drag(handle, [0.5, 0.5], [2.6, 2.6]);
  await expect(page.getByRole('textbox', {name: 'Wind from'})).toHaveValue(
    '90',
  );
  await button(page, 'Save').click();
  await expect(screenOf(page)).toContainText('Wind from 090°, as entered.');
  await expect(screenOf(page)).toContainText('Starboard · Reaching');
});

test('a start set afterwards gets its summary and its own race', async ({
  page,
}) => {
  await openBeat(page);
  await button(page, 'Edit').click();
  await page.getByRole('button', {name: /^Add a start/}).click();
  await drag(page.getByRole('slider'), [0.1, 0.5], [0.4, 0.5]);
  const chart = screenOf(page).locator('canvas');
  await chart.click({position: {x: 60, y: 200}});
  await expect(screenOf(page)).toContainText('where the committee boat lay');
  await chart.click({position: {x: 330, y: 200}});
  await button(page, 'OK').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', {name: 'Race 1'})).toBeChecked();
  await expect(figure(page, 'Tacks')).toContainText('4');
  await expect(figure(page, 'From the line')).toContainText(/\d+ m/);

  await button(page, 'Edit').click();
  await button(page, /^Add a start/).click();
  await expect(screenOf(page)).toContainText('There is already a start here');
  await expect(button(page, 'OK')).toBeDisabled();
  await button(page, 'Cancel').click();

  await button(page, /^Trim the ends/).click();
  const ends = page.getByRole('img', {name: /^Drag either end/});
  await drag(ends, [0.05, 0.5], [0.6, 0.5]);
  await button(page, 'OK').click();
  await expect(screenOf(page)).toContainText('leaves out the start at 10:05');
  await button(page, 'Keep it').click();
  await button(page, 'Save').click();
  await expect(figure(page, 'From the line')).toBeVisible();
});

test('a replay skips a pause', async ({page}) => {
  const [before, after] = ['10:00', '10:46'].flatMap(
    time =>
      simulateSail({
        script: beatSteps(1, 15),
        startedAt: `2026-01-10T${time}:00Z`,
      }).track,
  );
  await openAsGuest(page);
  await importTrack(page, [before, after], 'Lunch');
  await button(page, 'Replay').click();
  await expect(screenOf(page)).toContainText(/10:46:\d\d/);
});

test('leaving an edit and deleting a sail both ask first', async ({page}) => {
  await openBeat(page);
  await button(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Tom & Zé <3');
  await page.goBack();
  await answer(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(topBar(page)).toContainText('Tom & Zé <3');

  await button(screenOf(page), 'Delete').click();
  await answer(page, 'Delete');
  await expect(screenOf(page)).toContainText('No sails yet');
});

test('a slow tracker’s passage names its days and its limits, and can’t be trimmed to nothing', async ({
  page,
}) => {
  const {track} = simulateSail({
    script: beatSteps(4, 8 * 3600),
    fixIntervalS: 600,
  });
  await openAsGuest(page);
  await importTrack(page, track, 'Passage');
  await expect(screenOf(page)).toContainText('only every 10 minutes');
  await expect(
    button(screenOf(page), /^15 Jun\s+\d\d:\d\d Tack/).first(),
  ).toBeVisible();
  await expect(figure(page, 'COG')).toContainText(/\d{3}°/);

  // One flick takes the end to the start, which leaves a single fix.
  await button(page, 'Edit').click();
  await button(page, /^Trim/).click();
  const {x, y, width} = (await page
    .getByRole('img', {name: /^Drag either end/})
    .boundingBox())!;
  await page.mouse.move(x + width - 5, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30);
  await page.mouse.move(x + 1, y + 30);
  await page.mouse.up();
  await expect(screenOf(page)).toContainText('too few positions');
  await expect(button(page, 'OK')).toBeDisabled();
});

test('where two winds fit, a follower can try each until the owner answers', async ({
  page,
  newPage,
  server,
}) => {
  const {track} = simulateSail({
    boat: 'skiff',
    script: runSteps(6, 120, 'skiff'),
  });
  const [ana, bo] = [await signUp(server.url), await signUp(server.url, 'Bo')];
  await follow(bo, ana);
  const sailId = await postSail(ana, {
    title: 'Downwinder',
    visibility: 'followers',
    track,
  });
  const bosPhone = await newPage();
  await openSignedIn(bosPhone, bo, `sails/${sailId}`);
  await expect(screenOf(bosPhone)).toContainText('Two winds fit this track');
  await expect(screenOf(bosPhone)).not.toContainText(
    /enter the wind|Wind from|\d (tack|gybe)/i,
  );
  await button(bosPhone, 'Wind arrow: South').click();
  await expect(screenOf(bosPhone)).toContainText('6 tacks');
  await button(bosPhone, 'Pick again').click();
  await expect(screenOf(bosPhone)).toContainText('Two winds fit this track');

  await openSignedIn(page, ana, `sails/${sailId}`);
  await button(page, 'Wind arrow: South').click();
  await expect(screenOf(page)).toContainText('6 tacks');
  await button(page, 'Correct the wind').click();
  await page.getByRole('button', {name: 'North', exact: true}).click();
  await expect(screenOf(page)).toContainText('6 gybes');

  await expect
    .poll(() => ana.call('GET', `/sails/${sailId}`))
    .toMatchObject({windAnswerDeg: 0});
  await bosPhone.reload();
  await expect(screenOf(bosPhone)).toContainText('6 gybes');
  await expect(button(bosPhone, 'Correct the wind')).toBeHidden();
});

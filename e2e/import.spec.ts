import {writeGpx} from '@sailtrack/core/formats';
import {beatSteps, simulateSail} from '@sailtrack/core/simulator';
import {answer, button, openAsGuest, screenOf} from './support/app';
import {importFile, importTrack} from './support/importTrack';
import {expect, test} from './support/test';

test('Acceptance 2: Tack count', async ({page}) => {
  await openAsGuest(page);
  for (const [title, options] of Object.entries({
    'Slowing in each tack': {},
    'With no speed loss': {turnLoss: false, startedAt: '2025-07-01T12:00:00Z'},
  })) {
    await page.goto('/app/sail');
    await importTrack(
      page,
      simulateSail({script: beatSteps(4), ...options}).track,
      title,
    );

    const screen = screenOf(page);
    await expect(screen.getByRole('group', {name: 'Tacks: 4'})).toBeVisible();
    await expect(button(screen, /Starboard.*Upwind/i)).toHaveCount(3);
    await expect(button(screen, /Port.*Upwind/i)).toHaveCount(2);
  }
});

test('a file of no use is refused by its cause, and a second import makes no twin', async ({
  page,
}) => {
  const {track} = simulateSail({script: beatSteps(2)});
  const withoutTimes = writeGpx({title: 'Beat', track}).replace(
    /<time>.*?<\/time>/g,
    '',
  );
  await openAsGuest(page);
  await importFile(page, 'plan.gpx', Buffer.from(withoutTimes));
  await expect(page.getByRole('dialog')).toContainText(
    'The track has no times',
  );
  await answer(page, 'OK');

  await importTrack(page, track, 'Beat');
  await page.goBack();
  await importTrack(page, track, 'Renamed');
  await expect(page.getByText('You already have this sail.')).toBeVisible();
  await page.goBack();
  await expect(button(page, /2 tacks/)).toHaveCount(1);
});

test.describe('on a phone in Warsaw', () => {
  test.use({timezoneId: 'Europe/Warsaw'});

  test('a sail off Cascais shows the date and time that it was there', async ({
    page,
  }) => {
    await openAsGuest(page);
    const late = ['2025-06-14T23:32:00+01:00', '2025-06-16T00:32:00+01:00'];
    const track = late.flatMap(
      startedAt => simulateSail({script: beatSteps(1), startedAt}).track,
    );
    await importFile(
      page,
      'late.gpx',
      Buffer.from(writeGpx({title: 'Late', track})),
    );

    const tiles = button(page, /Late/);
    await expect(tiles).toHaveText([
      /16 Jun 2025, 00:32/,
      /14 Jun 2025, 23:32/,
    ]);
    await tiles.last().click();
    await expect(screenOf(page)).toContainText('14 Jun 2025, 23:32 local time');
    await expect(button(screenOf(page), /23:34.*Tack/).first()).toBeVisible();
  });

  test('times with no zone are asked about, and Edit corrects a wrong answer', async ({
    page,
  }) => {
    await openAsGuest(page);
    const {track} = simulateSail({
      script: beatSteps(1),
      startedAt: '2025-06-14T13:00:00Z',
    });
    const gpx = writeGpx({title: 'Beat', track}).replaceAll('.000Z', '');
    await importFile(page, 'beat.gpx', Buffer.from(gpx));

    const choices = page.getByRole('dialog').getByRole('radio');
    await expect(choices).toHaveText([/13:00.*are local/, /14:00.*are UTC/]);
    await choices.first().click();
    await expect(screenOf(page)).toContainText('14 Jun 2025, 13:00 local time');

    await button(page, 'Edit').click();
    await button(screenOf(page), /Correct the date or time/).click();
    await page.getByRole('textbox', {name: 'Local time'}).fill('16:30');
    await button(screenOf(page), 'OK').click();
    await button(screenOf(page), 'Save').click();
    await expect(button(screenOf(page), /16:32.*Tack/).first()).toBeVisible();
  });
});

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

test.describe('two hours east of Greenwich', () => {
  test.use({timezoneId: 'Europe/Warsaw'});

  test('a sail shows on its local date', async ({page}) => {
    await openAsGuest(page);
    const late = ['2025-06-14T22:32:00+02:00', '2025-06-16T00:32:00+02:00'];
    const track = late.flatMap(
      startedAt => simulateSail({script: beatSteps(1), startedAt}).track,
    );
    await importFile(
      page,
      'late.gpx',
      Buffer.from(writeGpx({title: 'Late', track})),
    );

    await expect(button(page, /Late/)).toHaveText([
      /16 Jun 2025, 00:32/,
      /14 Jun 2025, 22:32/,
    ]);
  });
});

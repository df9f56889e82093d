import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, openAsGuest, openTab, screenOf} from './support/app';
import {pickFiles, racedTrack, trackFile} from './support/regatta';
import {follow} from './support/social';
import {expect, test} from './support/test';

const boatOn = (page: Page, name: string) =>
  screenOf(page).locator(`g[aria-label="${name}"] > path`);

const choose = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('radio', {name}).click();

test('a coach with no account compares six files, follows a boat, and finds, names and deletes them', async ({
  page,
}) => {
  await openAsGuest(page);
  await button(page, /^Compare boats/).click();
  await pickFiles(button(page, 'Pick track files'), [
    ...['Ana', 'Bruno', 'Inês', 'Marta'].map((name, i) => trackFile(name, i)),
    trackFile('Rui', 0, {faults: ['slower']}),
    trackFile('Tiago', 5, {startedAt: '2025-06-14T15:00:00Z'}),
    {...trackFile('Sofia', 6), buffer: Buffer.alloc(0)},
  ]);
  await choose(page, 'None of them');
  await expect(page.getByRole('dialog')).toContainText(/Sofia.gpx\s.*empty/);
  await answer(page, 'OK');

  const screen = screenOf(page);
  await expect(screen).toContainText(
    'The clock of Tiago seems to be 2 h ahead',
  );
  await expect(screen).toContainText('In the fleet of 6');
  // Ana finished in the very middle, so she is set against the boat ahead.
  await button(page, 'Compared with: Marta').click();
  await choose(page, 'Middle of the fleet');
  await button(page, 'Compared with: Middle of the fleet').click();
  await choose(page, 'Rui');
  await expect(
    screen.getByRole('heading', {
      name: /^Ana gained \d+\ss over the race: \d+\ss in speed/,
    }),
  ).toBeVisible();

  const slider = screen.getByRole('slider');
  await slider.click({position: {x: 300, y: 30}});
  await expect(screen.getByRole('group', {name: /^Ahead: \d+/})).toBeVisible();
  const chart = (await screen
    .getByRole('group', {name: /^Chart/})
    .boundingBox())!;
  const rui = (await boatOn(page, 'Rui').boundingBox())!;
  await page.mouse.click(rui.x + rui.width / 2, rui.y + rui.height / 2);
  await button(page, 'Show the whole course').waitFor();
  await slider.click({position: {x: 100, y: 30}});
  await expect
    .poll(async () => {
      const {x, y} = (await boatOn(page, 'Rui').boundingBox())!;
      const middle = {
        x: chart.x + chart.width / 2,
        y: chart.y + chart.height / 2,
      };
      return Math.hypot(x - middle.x, y - middle.y);
    })
    .toBeLessThan(25);

  await page.goto('/app/sail');
  await expect(screenOf(page)).toContainText('No sails yet');
  await button(page, /^Compare boats/).click();
  await button(page, 'Name or delete boats').click();
  await page.getByRole('textbox', {name: 'Boat 1'}).fill('Alice');
  await button(page, 'Save').click();
  await expect(screenOf(page)).toContainText('Alice, Bruno, Inês');
  await button(page, 'Name or delete boats').click();
  await button(page, 'Delete these boats').click();
  await answer(page, 'Delete');
  await expect(screenOf(page)).toContainText('Pick a track file for each boat');
});

test('a sail says who sailed here too, and a track that is withdrawn goes from the comparison', async ({
  server,
  page,
}) => {
  const upload = async (sailor: Account, number: number) => {
    const id = randomUUID();
    const sail = {
      title: 'Race',
      visibility: 'followers',
      track: racedTrack(number),
    };
    await sailor.call('PUT', `/sails/${id}`, sail);
    return id;
  };
  const [ana, bruno, ines] = await Promise.all(
    ['Ana', 'Bruno', 'Inês'].map(name => signUp(server.url, name)),
  );
  await follow(ana, bruno);
  await follow(ana, ines);
  const [mine, brunos] = await Promise.all([ana, bruno, ines].map(upload));
  const comeBack = async () => {
    await openTab(page, 'Profile');
    await openTab(page, 'Sail');
  };

  await openSignedIn(page, ana, `sails/${mine}`);
  await button(
    page,
    /^(Bruno and Inês|Inês and Bruno) sailed here too/,
  ).click();
  await expect(screenOf(page)).toContainText('Leg by leg');
  await expect(boatOn(page, 'Ana')).toBeVisible();
  await expect(screenOf(page).getByRole('listitem')).toHaveCount(3);

  await bruno.call('PATCH', `/sails/${brunos}`, {visibility: 'private'});
  await comeBack();
  await expect(screenOf(page)).toContainText('1 track is no longer available');
  await expect(screenOf(page)).not.toContainText('Bruno');
  await page.goBack();
  await expect(button(page, /^Inês sailed here too/)).toBeVisible();

  await ines.call('PUT', `/users/${ana.user.id}/block`);
  await comeBack();
  await expect(screenOf(page)).not.toContainText('sailed here too');
});

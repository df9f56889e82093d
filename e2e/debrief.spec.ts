import type {Page} from '@playwright/test';
import type {Boat} from '@sailtrack/core/api/boats';
import {simulateRegatta} from '@sailtrack/core/simulator';
import {openSignedIn, signUp} from './support/accounts';
import {button, screenOf} from './support/app';
import {follow, postSail} from './support/social';
import {expect, test} from './support/test';

const chip = (page: Page, name: string) =>
  screenOf(page).getByRole('radio', {name, exact: true});

const centreOf = async (page: Page, marker: RegExp) => {
  const {x, y, width, height} = (await screenOf(page)
    .getByRole('img', {name: marker})
    .first()
    .boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
};

/** How far the windward mark lies to the right of the leeward one, and above it. */
const courseOnScreen = async (page: Page) => {
  const top = await centreOf(page, /^Mark 1/);
  const bottom = await centreOf(page, /^Mark 2/);
  return {right: top.x - bottom.x, up: bottom.y - top.y};
};

test('a race day opens on its verdict, each sentence leads to the chart, and a follower reads the same', async ({
  page,
  newPage,
  server,
}) => {
  const {track, starts} = simulateRegatta({
    boat: 'dinghy',
    seed: 3,
    races: 2,
    windFromDeg: 90,
    faults: ['penaltyTurn'],
    faultyRace: 0,
    fixIntervalS: 2,
  });
  const [ana, bo] = [await signUp(server.url), await signUp(server.url, 'Bo')];
  await follow(bo, ana);
  const boat = await ana.call<Boat>('POST', '/boats', {
    name: 'Gaivota',
    className: 'ILCA 7',
    sailNumber: 'POR 214',
  });
  const sailId = await postSail(ana, {
    title: 'Winter series',
    visibility: 'followers',
    boatId: boat.id,
    track,
    starts,
  });
  await openSignedIn(page, ana, `sails/${sailId}`);
  const screen = screenOf(page);
  const chart = screen.getByRole('group', {name: 'Chart of the sail'});
  const clock = screen.getByRole('group', {name: /^At:/});
  const penalty = /^\d+\ss Penalty turn/;

  await test.step('the verdict is on the first screen, under a course that is wind up', async () => {
    await expect(chip(page, 'Race 1')).toBeChecked();
    await expect(button(screen, penalty)).toBeInViewport({ratio: 1});
    expect((await courseOnScreen(page)).up).toBeGreaterThan(150);
    await button(screen, /Wind up$/).click();
    await expect
      .poll(async () => (await courseOnScreen(page)).right)
      .toBeGreaterThan(150);
  });

  await test.step('a sentence moves the boat to its evidence', async () => {
    const time = (await button(screen, /^Penalty turn/).innerText()).match(
      /\d\d:\d\d/,
    )![0];
    await expect(clock).not.toContainText(time);
    await button(screen, penalty).click();
    await expect(clock).toContainText(time);
    await button(screen, 'Show it all again').click();
  });

  await test.step('the chart gives way, and comes back without covering what was tapped', async () => {
    const rounding = button(screen, /^Mark 2/);
    await rounding.evaluate(row => row.scrollIntoView({block: 'center'}));
    await expect(chart).not.toBeInViewport();
    await rounding.click();
    await expect(chart).toBeInViewport({ratio: 1});
    const chips = (await chip(page, 'Verdict').boundingBox())!;
    expect((await rounding.boundingBox())!.y).toBeGreaterThan(
      chips.y + chips.height,
    );
    await expect(rounding).toBeInViewport();
  });

  await test.step('chips choose a start, a leg, another race or the day', async () => {
    await chip(page, 'Start').click();
    await expect(
      screen.getByRole('img', {name: /^The last two minutes/}),
    ).toBeVisible();
    await chip(page, 'Beat 2').click();
    await expect(screen.getByRole('table', {name: 'Beat 2'})).toContainText(
      'Beat 1',
    );
    await chip(page, 'Race 2').click();
    await expect(screen).toContainText('Where the time went');
    await expect(button(screen, penalty)).toBeHidden();
    await chip(page, 'Day').click();
    await button(screen, /^Race 1 Gun/).click();
    await expect(button(screen, /^Gun .* correct it$/)).toBeVisible();
  });

  await test.step('a follower on a laptop has the verdict, the boat and wide plots, and no edits', async () => {
    const laptop = await newPage();
    await laptop.setViewportSize({width: 1280, height: 800});
    await openSignedIn(laptop, bo, `sails/${sailId}`);
    await expect(button(laptop, penalty)).toBeVisible();
    await expect(button(laptop, /Gaivota.*POR 214/)).toBeVisible();
    const plot = screenOf(laptop).getByRole('img', {name: 'VMG', exact: true});
    expect((await plot.boundingBox())!.width).toBeGreaterThan(950);
    await expect(button(laptop, /^Edit|^Delete|orrect/)).toHaveCount(0);
  });
});

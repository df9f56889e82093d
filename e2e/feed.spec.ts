import type {Page} from '@playwright/test';
import type {Boat} from '@sailtrack/core/api/boats';
import type {Page as ListPage} from '@sailtrack/core/api/common';
import type {Post, Profile} from '@sailtrack/core/api/social';
import {sampleSail} from '@sailtrack/core/simulator';
import sharp from 'sharp';
import {type Account, openSignedIn, signUp} from './support/accounts';
import {answer, button, screenOf, topBar} from './support/app';
import {racedTrack} from './support/regatta';
import {follow, postSail, publish} from './support/social';
import {expect, test} from './support/test';

const photo = async (background: string) => ({
  name: `${background}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp({
    create: {width: 80, height: 60, channels: 3, background},
  })
    .jpeg()
    .toBuffer(),
});

/** Fingers that each slide sideways across the screen, from one x to another. */
const slide = async (page: Page, ...fingers: [number, number][]) => {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to]) => ({
        x: from + ((to - from) * step) / 10,
        y: 600,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

const postsOf = async (sailor: Account) =>
  (await sailor.call<ListPage<Post>>('GET', '/feed')).items.map(
    ({text, photoUrls}) => [text, photoUrls.length],
  );

test('a post made out of reach waits through a restart, and can then be edited and deleted', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  const post = screenOf(page).getByRole('article');
  await openSignedIn(page, ana, 'feed');
  await button(page, 'New post').click();
  await button(page, 'Post').click();
  await expect(
    page.getByText('Write something, or add a photo or a sail.'),
  ).toBeVisible();

  await page.route('**/media', route => route.abort());
  await page.getByRole('textbox', {name: 'Text'}).fill('Flat water');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add photos/).click();
  await (
    await chooser
  ).setFiles(await Promise.all(['navy', 'teal'].map(photo)));
  await button(page, 'Remove photo 2').waitFor();
  await button(page, 'Post').click();
  await expect(post).toContainText('Not uploaded');

  await page.reload();
  await expect(post).toContainText('Not uploaded');
  await button(post, 'Photo 1 of 2').hover();
  await page.mouse.wheel(390, 0);
  await expect(post).toContainText('2/2');
  await button(post, 'Photo 1 of 2').click();
  const first = screenOf(page).getByRole('img', {name: 'Photo 1 of 2'});
  const box = async () => (await first.boundingBox())!;
  await expect.poll(box).toMatchObject({x: 0, width: 390});
  await slide(page, [170, 120], [220, 270]);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(600);
  const zoomed = await box();
  await slide(page, [150, 250]);
  await expect.poll(async () => (await box()).x).toBeGreaterThan(zoomed.x + 50);
  expect((await box()).width).toBeCloseTo(zoomed.width);
  await button(page, 'Next photo').click();
  await expect(screenOf(page).getByText('Photo 2 of 2')).toBeVisible();
  await button(topBar(page), 'Close').click();
  expect(await postsOf(ana)).toEqual([]);

  await page.unroute('**/media');
  await button(post, 'Retry').click();
  await expect.poll(() => postsOf(ana)).toEqual([['Flat water', 2]]);

  await button(post, 'More about this post').click();
  await answer(page, 'Edit');
  await page.getByRole('textbox', {name: 'Text'}).fill('Short chop');
  await button(page, 'Remove photo 1').click();
  await button(page, 'Save').click();
  await expect(post).toContainText('Short chop');
  await expect.poll(() => postsOf(ana)).toEqual([['Short chop', 1]]);

  const {y} = (await post.boundingBox())!;
  await page.mouse.move(320, y + 200);
  await page.mouse.down();
  await page.mouse.move(60, y + 200, {steps: 10});
  await page.mouse.up();
  await post.getByText('Delete').click();
  await answer(page, 'Delete');
  await expect(
    page.getByText('Follow sailors to see their sails'),
  ).toBeVisible();
  await expect.poll(() => postsOf(ana)).toEqual([]);
});

test('an empty feed leads to search, a follow, an approval, a report and a block', async ({
  page,
  newPage,
  server,
}) => {
  const ana = await signUp(server.url);
  const lukasz = await signUp(server.url, 'Łukasz Example');
  await lukasz.call('PATCH', '/me', {approveFollowers: true});
  await publish(lukasz, {text: 'Buy my old sails'});

  await openSignedIn(page, ana, 'feed');
  await button(screenOf(page), 'Find sailors').click();
  await page.getByLabel('Name, class or sail number').fill('lukasz');
  await expect(button(page, 'Follow')).toHaveCount(1);
  await page.context().setOffline(true);
  await button(page, 'Follow').click();
  await expect(button(page, 'Requested')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(
      async () =>
        (await ana.call<Profile>('GET', `/users/${lukasz.user.id}`)).follow,
    )
    .toBe('pending');

  const hisPhone = await newPage();
  await openSignedIn(hisPhone, lukasz, 'feed');
  await button(hisPhone, 'Answer').click();
  await button(hisPhone, 'Approve').click();
  await expect.poll(() => postsOf(ana)).toHaveLength(1);

  await button(topBar(page), 'Back').click();
  await button(page, 'More about this post').click();
  await answer(page, 'Report');
  await page.getByRole('radio', {name: 'Spam or advertising'}).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report has been sent.')).toBeVisible();

  await button(page, 'More about this post').click();
  await answer(page, 'Block');
  await answer(page, 'Block');
  await expect(
    page.getByText('Follow sailors to see their sails'),
  ).toBeVisible();
  await expect.poll(() => postsOf(ana)).toEqual([]);
});

test('a quiet feed suggests my crew, a class finds its sailor, and a profile has a link', async ({
  page,
  server,
}) => {
  const [ana, quiet, skipper] = await Promise.all(
    ['Ana', 'Quiet', 'Skipper'].map(name =>
      signUp(server.url, `${name} Example`),
    ),
  );
  const boat = await skipper.call<Boat>('POST', '/boats', {
    name: 'Vento',
    className: 'Melges 24',
    sailNumber: 'POR 214',
  });
  await skipper.call('PUT', `/boats/${boat.id}/crew/${ana.user.id}`);
  await publish(skipper, {text: 'Won 🏆🇵🇹 at last'});
  await follow(skipper, ana);
  await follow(ana, quiet);
  await ana.call('PATCH', '/me', {nightMode: 'on'});
  const skipperRow = button(screenOf(page), /Skipper Example/);

  await openSignedIn(page, ana, 'feed');
  await expect(screenOf(page)).toContainText('have not posted yet');
  await expect(skipperRow).toContainText('Follows you · Sails with you');
  await button(screenOf(page), 'Find sailors').click();
  await page.getByLabel('Name, class or sail number').fill('melges24');
  await expect(button(page, 'Follow')).toHaveCount(1);
  await expect(skipperRow).toContainText('Melges 24 · POR 214');
  await skipperRow.click();

  await button(topBar(page), 'Share this profile').click();
  await expect(page.getByRole('dialog')).toContainText(
    `${server.url}/app/sailors/${skipper.user.id}`,
  );
  await answer(page, 'Cancel');
  await page.getByRole('radio', {name: 'Posts'}).click();
  await expect(page.getByText('Won ◇ at last')).toBeVisible();

  await button(page, 'More about this post').click();
  await answer(page, 'Block');
  await answer(page, 'Block');
  await expect(topBar(page)).toContainText('Find sailors');
});

test('the feed scrolls on while posts arrive, and its pages open again out of reach', async ({
  page,
  server,
}) => {
  const ana = await signUp(server.url);
  const bo = await signUp(server.url, 'Bo Example');
  await follow(ana, bo);
  const expected: string[] = [];
  for (let i = 1; i <= 30; i++) {
    expected.unshift(`Log ${i}`);
    await publish(bo, {text: `Log ${i}`});
  }

  const readToEnd = async () => {
    const read = new Set<string>();
    await expect(async () => {
      const entries = screenOf(page).getByText(/^Log \d+$/);
      const drawn = await entries.allTextContents();
      expect(new Set(drawn).size).toBe(drawn.length);
      drawn.forEach(text => read.add(text));
      await entries.last().scrollIntoViewIfNeeded();
      expect(read).toContain('Log 1');
    }).toPass({intervals: [100], timeout: 30_000});
    return [...read];
  };

  await page.route('**/feed?cursor=*', async route => {
    await publish(bo, {text: 'Log 99'});
    await route.continue();
  });
  await openSignedIn(page, ana, 'feed');
  expect(await readToEnd()).toEqual(expected);

  await page.route(
    ({pathname}) => pathname === '/feed',
    route => route.abort(),
  );
  await page.reload();
  await expect(page.getByText(/This is how it was on/)).toBeVisible();
  expect(await readToEnd()).toEqual(expected);
});

test('an "Only you" post stays so when its sail is posted again, until its author shares it', async ({
  page,
  server,
}) => {
  const [ana, bo] = [await signUp(server.url), await signUp(server.url)];
  await follow(bo, ana);
  const sailId = crypto.randomUUID();
  await ana.call('PUT', `/sails/${sailId}`, {
    title: 'Drill',
    visibility: 'private',
    track: sampleSail().track,
  });
  const post = async (words: string, choice: string) => {
    await button(page, 'New post').click();
    await page.getByRole('textbox', {name: 'Text'}).fill(words);
    await button(page, /^Sail/).click();
    await page.getByRole('radio', {name: /Drill/}).click();
    await page.getByRole('radio', {name: choice}).click();
    await button(page, 'Post').click();
    await screenOf(page).getByRole('article').getByText(words).waitFor();
  };
  await openSignedIn(page, ana, 'feed');

  // Both wait, and so reach the server after the sail has become public.
  await page.route('**/posts/*', route => route.abort());
  await post('secret words', 'Private');
  await post('for all', 'Public');
  await page.unroute('**/posts/*');
  await page.reload();
  await expect.poll(() => postsOf(ana)).toHaveLength(2);
  expect(await postsOf(bo)).toEqual([['for all', 0]]);

  const secret = screenOf(page)
    .getByRole('article')
    .filter({hasText: 'secret words'});
  await expect(secret).toContainText('Only you');
  await button(secret, 'More about this post').click();
  await answer(page, 'Edit');
  await page.getByRole('radio', {name: 'Followers'}).click();
  await button(page, 'Save').click();
  await expect(secret).toContainText('Followers');
  await expect.poll(() => postsOf(bo)).toHaveLength(2);
});

test('photos beyond the limit are left out with a word', async ({
  page,
  server,
}) => {
  await openSignedIn(page, await signUp(server.url), 'feed');
  await button(page, 'New post').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add photos/).click();
  await (await chooser).setFiles(Array(12).fill(await photo('navy')));
  await expect(page.getByText('the last 2 were left out')).toBeVisible();
  await expect(button(page, /Remove photo/)).toHaveCount(10);
});

test('posts from one race are grouped under Compare, and each tile gives its race', async ({
  page,
  server,
}) => {
  const [ana, bo, cy, di] = await Promise.all(
    ['Ana', 'Bo', 'Cy', 'Di'].map(name =>
      signUp(server.url, `${name} Example`),
    ),
  );
  const sails = [
    [bo, racedTrack(1)],
    [di, racedTrack(2, {origin: {lat: 37, lon: -8.9}})],
    [cy, racedTrack(3, {faults: ['penaltyTurn']})],
  ] as const;
  for (const [sailor, track] of sails) {
    await follow(ana, sailor);
    await postSail(sailor, {title: 'Club race', visibility: 'public', track});
  }

  await openSignedIn(page, ana, 'feed');
  await expect(screenOf(page).getByRole('article')).toHaveText([
    /Cy Example.*1 race/,
    /Bo Example.*1 race/,
    /Di Example.*1 race/,
  ]);
  await expect(page.getByText('2 sailors on the same water')).toHaveCount(1);
  await button(page, 'Compare').click();
  await expect(screenOf(page)).toContainText('Bo Example');
  await expect(screenOf(page)).not.toContainText('Di Example');
});

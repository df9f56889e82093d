import type {Page} from '@playwright/test';
import type {Comment} from '@sailtrack/core/api/comments';
import type {Page as ListPage} from '@sailtrack/core/api/common';
import type {SailUpload} from '@sailtrack/core/api/sails';
import type {Post} from '@sailtrack/core/api/social';
import {sampleSail} from '@sailtrack/core/simulator';
import {openSignedIn, signUp} from './support/accounts';
import {answer, button, screenOf, topBar} from './support/app';
import {follow, postSail, publish} from './support/social';
import {expect, test} from './support/test';

const write = async (page: Page, text: string) => {
  await page.getByRole('textbox', {name: 'Write a comment'}).fill(text);
  await button(page, 'Send').click();
};

const back = (page: Page) => button(topBar(page), 'Back').click();

test('a cheer and a comment made offline arrive once, ring the bell, and go with a block', async ({
  page,
  newPage,
  server,
}) => {
  const [ana, bruno] = [
    await signUp(server.url),
    await signUp(server.url, 'Bruno Example'),
  ];
  await follow(bruno, ana);
  const {id} = (await publish(ana, {text: 'Flat water'})) as Post;
  const texts = async () =>
    (
      await ana.call<ListPage<Comment>>('GET', `/posts/${id}/comments`)
    ).items.map(({text}) => text);
  await openSignedIn(page, bruno, 'feed');
  const screen = screenOf(page);
  await button(screen, 'Cheer').waitFor();

  await page.context().setOffline(true);
  await button(screen, 'Cheer').dblclick();
  await expect(button(screen, '1 cheer')).toBeVisible();
  await button(screen, 'Comment').click();
  await write(page, '<b>Why</b> the turn?');
  await write(page, 'Second thoughts');
  await expect(screen.getByText('Waiting to upload')).toHaveCount(2);
  await button(screen, 'Comment by Bruno Example').last().click();
  await answer(page, 'Delete');
  await answer(page, 'Delete');
  await back(page);
  await expect(button(screen, '1 comment')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(texts).toEqual(['<b>Why</b> the turn?']);

  const hers = await newPage();
  await openSignedIn(hers, ana, 'feed');
  await button(hers, 'Inbox, 3 unread').click();
  await expect(screenOf(hers)).toContainText('Bruno Example cheered your post');
  await button(hers, /^Bruno Example commented/).click();
  await expect(screenOf(hers).getByText('<b>Why</b> the turn?')).toBeVisible();
  await write(hers, 'A header');
  await button(screenOf(hers), 'More about this post').click();
  await answer(hers, 'Turn comments off');
  await expect
    .poll(() => ana.call('GET', `/posts/${id}`))
    .toMatchObject({cheers: 1, comments: 2, commentsOff: true});

  await page.reload();
  await expect(button(screen, 'Cheered')).toBeVisible();
  await button(page, 'Inbox, 1 unread').click();
  await button(page, /^Ana Example commented/).click();
  await expect(
    screen.getByText('Comments on this post are off.'),
  ).toBeVisible();

  await button(hers, 'Comment by Bruno Example').click();
  await answer(hers, 'Report');
  await hers.getByRole('radio', {name: 'Spam or advertising'}).click();
  await button(hers, 'Send report').click();
  await button(hers, 'Comment by Bruno Example').click();
  await answer(hers, 'Block');
  await answer(hers, 'Block');
  await expect(screenOf(hers)).not.toContainText(
    /Bruno Example\b(?! is)|1 cheer/,
  );
  await back(hers);
  await expect(
    screenOf(hers).getByText('new followers show up here'),
  ).toBeVisible();
  await back(hers);
  await expect(button(hers, 'Inbox')).toBeVisible();
});

test('the inbox answers a request, opens a crew place and stays read offline, and a kind can be silenced', async ({
  page,
  server,
}) => {
  const [ana, bruno] = [
    await signUp(server.url),
    await signUp(server.url, 'Bruno Example'),
  ];
  await ana.call('PATCH', '/me', {approveFollowers: true});
  const post = (await publish(ana, {text: 'Flat water'})) as Post;
  await openSignedIn(page, ana, 'feed');
  await follow(bruno, ana);
  const boat = await bruno.call<{id: string}>('POST', '/boats', {
    name: 'Levante',
    className: '',
    sailNumber: '',
  });
  await bruno.call('PUT', `/boats/${boat.id}/crew/${ana.user.id}`);
  await page.reload();
  await button(page, 'Inbox, 2 unread').waitFor();

  await page.context().setOffline(true);
  await button(page, 'Inbox, 2 unread').click();
  await button(page, 'Approve').click();
  await expect(screenOf(page)).not.toContainText('asks to follow you');
  await button(page, 'Notifications').click();
  await page.getByRole('switch', {name: 'Cheers'}).click();
  await back(page);
  await back(page);
  await expect(button(page, 'Inbox')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => ana.call('GET', '/me'))
    .toMatchObject({silenced: ['cheer']});
  await bruno.call('PUT', `/posts/${post.id}/cheer`);
  expect(await ana.call('GET', '/me/inbox')).toMatchObject({
    unread: 0,
    items: [{kind: 'crew'}],
  });
  await button(page, 'Inbox').click();
  await button(page, /^Bruno Example added you to a crew/).click();
  await expect(topBar(page)).toContainText('Levante');
});

test('a comment is pinned from the sail, offline too, and a tap on it moves the boat there', async ({
  page,
  newPage,
  server,
}) => {
  const [ana, bruno] = [
    await signUp(server.url),
    await signUp(server.url, 'Bruno Example'),
  ];
  await follow(bruno, ana);
  const sailId = await postSail(ana, {
    title: 'Two laps',
    visibility: 'public',
    track: sampleSail().track,
  } as SailUpload);
  const scrubber = (on: Page) => screenOf(on).getByRole('slider').first();
  await openSignedIn(page, bruno, 'feed');
  await button(page, /Two laps/).click();
  await button(page, /^Comment on /).waitFor();

  await page.context().setOffline(true);
  await scrubber(page).click();
  await expect(scrubber(page)).toHaveAttribute('aria-valuenow', '50');
  const moment = (await scrubber(page).getAttribute('aria-valuetext'))!;
  await button(page, /^Comment on /).click();
  await expect(screenOf(page).getByText(/^Pinned to /)).toBeVisible();
  await write(page, 'Why the turn?');
  await back(page);
  await expect(button(screenOf(page), /^Why the turn/)).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => ana.call('GET', `/sails/${sailId}/comments`))
    .toMatchObject({items: [{text: 'Why the turn?'}]});

  const hers = await newPage();
  await openSignedIn(hers, ana, 'inbox');
  await button(hers, /^Bruno Example commented/).click();
  await button(screenOf(hers), /Why the turn/).click();
  await expect(scrubber(hers)).toHaveAttribute('aria-valuetext', moment);
  await scrubber(hers).click({position: {x: 30, y: 20}});
  await expect(scrubber(hers)).not.toHaveAttribute('aria-valuetext', moment);
  await button(screenOf(hers), /^Why the turn/).click();
  await expect(scrubber(hers)).toHaveAttribute('aria-valuetext', moment);
});

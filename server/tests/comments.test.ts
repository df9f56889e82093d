import {randomUUID} from 'node:crypto';
import {MAX_COMMENT_LENGTH} from '@sailtrack/core/limits';
import {HOUR_MS, isoTime} from '@sailtrack/core/time';
import {describe, expect, onTestFinished, test} from 'vitest';
import {type Account, codeOf, ok} from './support/client';
import {cheer, comment, follow, idsIn, publish} from './support/posts';
import {BEAT, BERTH, uploadSail} from './support/sails';
import {serverForTests, startServer} from './support/server';

const server = serverForTests();

const sailors = (names: string) =>
  Promise.all(names.split(' ').map(server.signUp));
const namesOf = (listed: {displayName: string}[]) =>
  listed.map(({displayName}) => displayName).join(' ');

/** What the post says of its cheers and comments, once that is found to agree with the lists. */
const seenBy = async (viewer: Account, postId: string) => {
  const post = await ok(viewer.get(`/posts/${postId}`));
  const cheerers = (await ok(viewer.get(`/posts/${postId}/cheers`))).items;
  const comments = (await ok(viewer.get(`/posts/${postId}/comments`))).items;
  expect(post).toMatchObject({
    cheers: cheerers.length,
    cheered: cheerers.some(({id}) => id === viewer.id),
    comments: comments.length,
  });
  expect(namesOf(post.cheerers)).toBe(
    namesOf(cheerers.filter(({id}) => id !== viewer.id).slice(0, 3)),
  );
  return [namesOf(cheerers), namesOf(comments.map(({author}) => author))];
};

test('a cheer counts once, however often and at once it is sent, and can be taken back', async () => {
  const [ana, ...fans] = await sailors('Ana B C D E');
  const postId = await publish(ana);
  for (const fan of fans) {
    await Promise.all([cheer(fan, postId), cheer(fan, postId)]);
  }
  expect(await seenBy(ana, postId)).toEqual(['E D C B', '']);

  await ok(fans[2].delete(`/posts/${postId}/cheer`));
  await ok(fans[2].delete(`/posts/${postId}/cheer`));
  await follow(fans[0], ana);
  expect(await seenBy(fans[0], postId)).toEqual(['E C B', '']);
  expect((await ok(fans[0].get('/feed'))).items).toMatchObject([
    {cheers: 3, cheered: true, comments: 0},
  ]);
});

test('comments sent at once are all counted, and page both ways in one order', async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const postId = await publish(ana);
  await Promise.all(Array.from({length: 55}, () => comment(bruno, postId)));
  const last = await comment(ana, postId, {text: ' <b>100%</b>\n\'"; -- '});

  const ids = await idsIn(ana, `/posts/${postId}/comments`);
  expect(last.text).toBe('<b>100%</b>\n\'"; --');
  expect([new Set(ids).size, ids.at(-1)]).toEqual([56, last.id]);
  expect(await idsIn(ana, `/posts/${postId}/comments?first=newest`)).toEqual(
    ids.toReversed(),
  );
  expect((await ok(ana.get(`/posts/${postId}`))).comments).toBe(56);
});

test("a repeat changes nothing, and no one else can take a comment's id", async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const postId = await publish(ana);
  const made = await comment(bruno, postId);

  expect(await comment(bruno, postId, {text: 'Other'}, made.id)).toEqual(made);
  expect(
    await codeOf(
      ana.put(`/posts/${postId}/comments/${made.id}`, {text: 'Mine'}),
    ),
  ).toBe('not_found');
  expect(await seenBy(ana, postId)).toEqual(['', 'Bruno']);
});

test("only its author or the post's deletes a comment, and no late retry brings it back", async () => {
  const [ana, bruno, other] = await sailors('Ana Bruno Other');
  const postId = await publish(ana);
  const path = (id: string) => `/posts/${postId}/comments/${id}`;
  const [first, second, late] = [
    (await comment(bruno, postId)).id,
    (await comment(bruno, postId)).id,
    randomUUID(),
  ];

  expect(await codeOf(other.delete(path(first)))).toBe('forbidden');
  await ok(bruno.delete(path(first)));
  await ok(bruno.delete(path(first)));
  await ok(ana.delete(path(second)));
  await bruno.delete(path(late));

  for (const id of [first, second, late]) {
    expect(await codeOf(bruno.put(path(id), {text: 'Again'}))).toBe('deleted');
  }
  expect(await seenBy(other, postId)).toEqual(['', '']);
});

test('with comments off, the old ones stay and no new one comes, through an edit and a late retry too', async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const postId = await publish(ana);
  const post = `/posts/${postId}` as const;
  const made = await comment(bruno, postId);
  await ok(ana.patch(post, {commentsOff: true}));
  await ok(ana.patch(post, {commentsOff: false, changedAt: isoTime(0)}));
  await ok(ana.put(post, {type: 'photo', text: 'Edited'}));

  expect(
    await codeOf(bruno.put(`${post}/comments/${randomUUID()}`, {text: 'More'})),
  ).toBe('comments_off');
  expect(await comment(bruno, postId, {}, made.id)).toEqual(made);
  await ok(ana.patch(post, {commentsOff: false}));
  await comment(ana, postId);
  expect(await seenBy(bruno, postId)).toEqual(['', 'Bruno Ana']);
});

test('a comment has a longest length and a highest rate', async () => {
  const limited = await startServer({rateLimit: true});
  onTestFinished(limited.remove);
  const ana = await limited.signUp();
  const postId = await publish(ana);
  const send = async (text: string) =>
    (await ana.put(`/posts/${postId}/comments/${randomUUID()}`, {text})).status;

  expect(await send('x'.repeat(MAX_COMMENT_LENGTH))).toBe(200);
  expect(await send('x'.repeat(MAX_COMMENT_LENGTH + 1))).toBe(400);
  expect(await send(' ')).toBe(400);
  const statuses = await Promise.all(Array.from({length: 30}, () => send('x')));
  expect(statuses.filter(status => status === 429)).toHaveLength(3);
});

test('cheers have a highest rate', async () => {
  const limited = await startServer({rateLimit: true});
  onTestFinished(limited.remove);
  const ana = await limited.signUp();
  const path = `/posts/${await publish(ana)}/cheer` as const;

  const replies = await Promise.all(
    Array.from({length: 121}, () => ana.put(path)),
  );
  expect(replies.filter(({status}) => status === 429)).toHaveLength(1);
});

test('they are seen only where the post is, and their authors can still take them back', async () => {
  const [ana, bruno] = await sailors('Ana Bruno');
  const sailId = await uploadSail(ana);
  const postId = await publish(ana, {sailId});
  const post = `/posts/${postId}`;
  await cheer(bruno, postId);
  const {id} = await comment(bruno, postId);
  await ok(ana.patch(`/sails/${sailId}`, {visibility: 'followers'}));

  for (const call of [
    bruno.get(`${post}/comments`),
    bruno.get(`${post}/cheers`),
    bruno.get(`/sails/${sailId}/comments`),
    bruno.put(`${post}/cheer`),
    bruno.put(`${post}/comments/${id}`, {text: 'Again'}),
  ]) {
    expect(await codeOf(call)).toBe('not_found');
  }
  await ok(bruno.delete(`${post}/cheer`));
  await ok(bruno.delete(`${post}/comments/${id}`));
  expect(await seenBy(ana, postId)).toEqual(['', '']);
});

describe('a block', () => {
  const answeredByAll = async () => {
    const [ana, ...others] = await sailors('Ana B C D');
    const postId = await publish(ana);
    for (const sailor of others) {
      await cheer(sailor, postId);
      await comment(sailor, postId);
    }
    return {ana, others, postId};
  };

  test('hides them both ways, counts and faces included', async () => {
    const {
      ana,
      others: [b, c],
      postId,
    } = await answeredByAll();
    await ok(b.put(`/users/${c.id}/block`));
    expect(await seenBy(b, postId)).toEqual(['D B', 'B D']);
    expect(await seenBy(c, postId)).toEqual(['D C', 'C D']);
    expect(await seenBy(ana, postId)).toEqual(['D C B', 'B C D']);

    await ok(c.put(`/users/${b.id}/block`));
    await ok(ana.put(`/users/${c.id}/block`));
    expect(await seenBy(b, postId)).toEqual(['D B', 'B D']);
  });

  test("with the post's author hides them from everyone, until it is lifted", async () => {
    const {
      ana,
      others: [b, c, d],
      postId,
    } = await answeredByAll();
    await ok(ana.put(`/users/${b.id}/block`));
    await ok(c.put(`/users/${ana.id}/block`));
    expect(await seenBy(ana, postId)).toEqual(['D', 'D']);
    expect(await seenBy(d, postId)).toEqual(['D', 'D']);

    await ok(ana.delete(`/users/${b.id}/block`));
    expect(await seenBy(d, postId)).toEqual(['D B', 'B D']);
  });

  test('is not needed for them to go with the account', async () => {
    const {ana, others, postId} = await answeredByAll();
    await ok(others[2].delete('/me', {confirm: 'DELETE'}));
    expect(await seenBy(ana, postId)).toEqual(['C B', 'B C']);
  });
});

describe('a pinned comment', () => {
  const moment = (fix: number, shiftMs = 0) =>
    isoTime(BEAT[0].t[fix] + shiftMs);
  const [IN_ZONE, OPEN, LATE] = [5, 400, 550];

  const zonedPost = async () => {
    const [ana, bruno] = await sailors('Ana Bruno');
    await ok(ana.patch('/me', {privacyCenter: BERTH, privacyRadiusM: 200}));
    const sailId = await uploadSail(ana);
    const postId = await publish(ana, {sailId});
    const momentsFor = async (viewer: Account) => {
      const {items} = await ok(viewer.get(`/posts/${postId}/comments`));
      expect(await ok(viewer.get(`/sails/${sailId}/comments`))).toEqual({
        post: {id: postId, commentsOff: false},
        items: items.filter(({at}) => at),
        next: null,
      });
      return items.map(({at}) => at);
    };
    return {ana, bruno, sailId, postId, momentsFor};
  };

  test('gives no moment that a zone or a later trim hides', async () => {
    const {ana, bruno, sailId, postId, momentsFor} = await zonedPost();
    await comment(ana, postId, {at: moment(IN_ZONE)});
    await comment(ana, postId, {at: moment(OPEN)});
    await comment(bruno, postId, {at: moment(LATE)});
    expect(await momentsFor(ana)).toEqual(
      [IN_ZONE, OPEN, LATE].map(fix => moment(fix)),
    );
    expect(await momentsFor(bruno)).toEqual([null, moment(OPEN), moment(LATE)]);

    await ok(
      ana.patch(`/sails/${sailId}`, {trim: {from: moment(0), to: moment(500)}}),
    );
    expect(await momentsFor(bruno)).toEqual([null, moment(OPEN), null]);
  });

  test('at a hidden time is answered, and kept, as one at no time of the sail', async () => {
    const {ana, bruno, postId, momentsFor} = await zonedPost();
    for (const at of [moment(IN_ZONE), moment(0, -HOUR_MS)]) {
      expect((await comment(bruno, postId, {at})).at).toBeNull();
    }
    expect(await momentsFor(ana)).toEqual([null, null]);
    expect((await ok(bruno.get('/me/export'))).comments).toMatchObject([
      {at: null},
      {at: null},
    ]);
  });

  test("follows a correction of the sail's clock, and loses its moment with the sail", async () => {
    const {ana, bruno, sailId, postId, momentsFor} = await zonedPost();
    await comment(bruno, postId, {at: moment(OPEN)});
    await ok(ana.patch(`/sails/${sailId}`, {clockShiftMs: HOUR_MS}));
    await comment(ana, postId, {at: moment(LATE, HOUR_MS)});
    for (const viewer of [ana, bruno]) {
      expect(await momentsFor(viewer)).toEqual([
        moment(OPEN, HOUR_MS),
        moment(LATE, HOUR_MS),
      ]);
    }

    await ok(
      ana.put(`/posts/${postId}`, {
        type: 'race',
        sailId: await uploadSail(ana),
      }),
    );
    expect(
      (await ok(bruno.get(`/posts/${postId}/comments`))).items,
    ).toMatchObject([{at: null}, {at: null}]);
  });
});

import {existsSync} from 'node:fs';
import {expect, test} from 'vitest';
import {ok} from './support/client';
import {sailtrack} from './support/command';
import {uploadPhoto} from './support/photos';
import {comment, publish} from './support/posts';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();
const operator = (...args: string[]) => sailtrack(server.config, ...args);

test('the operator lists a reported post and removes it for good', async () => {
  const [author, reader] = await Promise.all([
    server.signUp('Spammer'),
    server.signUp(),
  ]);
  const photo = await uploadPhoto(author);
  const post = {text: 'Buy now\n\u001b[2J\u009b2J', photoUrls: [photo]};
  const postId = await publish(author, post);
  for (const note of ['First', 'Again']) {
    await ok(
      reader.post('/reports', {
        userId: author.id,
        postId,
        reason: 'spam',
        note,
      }),
    );
  }

  const {stdout} = await operator('reports');
  expect(stdout).toContain(`post    ${postId} "Buy now`);
  expect(stdout).toMatch(/"Again"[^]*"Spammer"[^]*\.jpg[^]*Open reports: 1/);
  expect(stdout.replaceAll('\n', '')).not.toMatch(/\p{Cc}/u);

  expect((await operator('remove', 'post', postId)).exitCode).toBe(0);
  expect((await reader.get(`/posts/${postId}`)).status).toBe(404);
  expect((await reader.get(photo)).status).toBe(404);
  expect(
    (await author.put(`/posts/${postId}`, {type: 'photo', ...post})).status,
  ).toBe(410);
  expect(await server.db.selectFrom('reports').selectAll().execute()).toEqual(
    [],
  );
});

test('a reported comment is kept for the operator, who can remove it', async () => {
  const [author, rude] = [await server.signUp(), await server.signUp()];
  const postId = await publish(author);
  const report = async (text: string) => {
    const {id} = await comment(rude, postId, {text});
    await ok(
      author.post('/reports', {
        userId: rude.id,
        commentId: id,
        reason: 'abuse',
      }),
    );
    return id;
  };
  const [deleted, left] = [await report('Rude'), await report('Ruder')];
  await ok(rude.delete(`/posts/${postId}/comments/${deleted}`));
  await operator('remove', 'comment', left);

  const {stdout} = await operator('reports');
  expect(stdout).toContain(`comment ${deleted} "Rude"`);
  expect(stdout).toContain('Open reports: 1');
  expect((await ok(author.get(`/posts/${postId}`))).comments).toBe(0);
  await ok(rude.delete('/me', {confirm: 'DELETE'}));
});

test('a report keeps what was reported, through edits and deletion, until it is closed', async () => {
  const [author, reader] = [
    await server.signUp('Rude Name'),
    await server.signUp(),
  ];
  const sailId = await uploadSail(author, {title: 'Rude title'});
  const photoUrls = [await uploadPhoto(author)];
  const postId = await publish(author, {text: 'Rude words', sailId, photoUrls});
  const [link] = (await ok(reader.get(`/posts/${postId}`))).photoUrls;
  const report = () =>
    ok(reader.post('/reports', {userId: author.id, postId, reason: 'abuse'}));
  await report();
  await ok(author.put(`/posts/${postId}`, {type: 'photo', text: 'Kind words'}));
  await ok(author.patch('/me', {displayName: 'Kind Name'}));
  await report();
  await ok(author.delete(`/posts/${postId}`));
  await ok(author.delete(`/sails/${sailId}`));

  const {stdout} = await operator('reports');
  const photoFile = stdout.match(/photo +(.*)/)![1];
  expect(stdout).toMatch(
    /"Rude Name"[^]*"Rude words"[^]*"Rude title"[^]*"Kind words"[^]*reports: 2/,
  );
  expect(existsSync(photoFile)).toBe(true);
  expect((await reader.get(link)).status).toBe(404);
  expect(JSON.stringify(await ok(reader.get('/me/export')))).not.toContain(
    'Rude',
  );

  for (const [, id] of stdout.matchAll(/Report (\S+):/g)) {
    await operator('reports', '--dismiss', id);
  }
  expect(existsSync(photoFile)).toBe(false);
});

test('a sailor cannot escape a report by blocking, and the operator can clear their profile', async () => {
  const [author, reader] = await Promise.all([
    server.signUp('Rude Name'),
    server.signUp(),
  ]);
  const sailId = await uploadSail(author);
  await ok(author.put(`/users/${reader.id}/block`));
  await ok(reader.post('/reports', {userId: author.id, reason: 'abuse'}));
  const [{id}] = await server.db.selectFrom('reports').select('id').execute();

  const [unknown] = await Promise.all([
    operator('remove', 'account', 'nobody'),
    operator('remove', 'profile', author.id),
    operator('remove', 'sail', sailId),
    operator('reports', '--dismiss', id),
  ]);
  expect(unknown).toMatchObject({
    exitCode: 1,
    stderr: 'sailtrack: None of the users has the id nobody.\n',
  });
  expect((await ok(author.get('/me'))).displayName).toBe('Sailor');
  expect((await ok(author.get(`/sails/${sailId}`))).visibility).toBe('private');
  expect(await server.db.selectFrom('reports').selectAll().execute()).toEqual(
    [],
  );
});

test('a post that the reporter cannot see cannot be reported', async () => {
  const [author, reader] = await Promise.all([
    server.signUp(),
    server.signUp(),
  ]);
  const postId = await publish(author, {
    sailId: await uploadSail(author, {visibility: 'private'}),
  });
  expect(
    (
      await reader.post('/reports', {
        userId: author.id,
        postId,
        reason: 'other',
      })
    ).status,
  ).toBe(404);
});

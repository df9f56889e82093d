import {MAX_COMMENT_LENGTH} from '@sailtrack/core/limits';
import {breakRequests, dropRequest, loseReply} from './faults';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let bo: Sailor;
let postId: string;
let post;
let app;

const launch = async () => {
  app = {...(await launchServices()), ...require('../services/social')};
};

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  postId = crypto.randomUUID();
  post = await bo.call('PUT', `/posts/${postId}`, {
    type: 'race',
    text: 'Flat water',
  });
  await ana.call('PUT', `/users/${bo.user.id}/follow`);
  await launch();
  await app.signIn(ana);
});

const outbox = () => app.select(app.selectOutbox);
const outboxEmptied = () => eventually(() => expect(outbox()).toEqual([]));
const bosPost = () => bo.call('GET', `/posts/${postId}`);

test('a cheer and comments outlive the app, and arrive once and in order though every first reply is lost', async () => {
  setOnline(false);
  for (const cheered of [true, false, true]) {
    await app.setCheered(postId, cheered);
  }
  await app.addComment(post, 'First');
  await app.addComment(post, 'Second');
  await idle();
  expect(outbox()).toHaveLength(3);

  const lost = new Set();
  phone.onRequest = async ({method, url}, send) => {
    const reply = await send();
    if (/put/i.test(method!) && !lost.has(url)) {
      lost.add(url);
      throw new Error('The reply was lost.');
    }
    return reply;
  };
  setOnline(true);
  await eventually(async () => {
    await launch();
    await idle();
    expect(outbox()).toEqual([]);
  });
  expect(lost.size).toBe(3);

  expect(await bosPost()).toMatchObject({cheers: 1, comments: 2});
  expect(
    (await bo.call('GET', `/posts/${postId}/comments`)).items,
  ).toMatchObject([{text: 'First'}, {text: 'Second'}]);
});

test('a comment waits for one that failed for a moment, but not for one that was refused', async () => {
  let hasFailed = false;
  breakRequests('PUT /posts', send =>
    hasFailed ? send() : ((hasFailed = true), dropRequest()),
  );
  await app.addComment(post, 'First');
  await eventually(() => expect(outbox()).toMatchObject([{attempts: 1}]));
  await app.addComment(post, 'x'.repeat(MAX_COMMENT_LENGTH + 1));
  await app.addComment(post, 'Second');
  await eventually(() => expect(outbox()).toMatchObject([{dueAt: null}]));

  expect(
    (await bo.call('GET', `/posts/${postId}/comments`)).items,
  ).toMatchObject([{text: 'First'}, {text: 'Second'}]);
});

test('a comment or a deletion whose reply is lost is counted once', async () => {
  const shownCount = sent => {
    const {result, unmount} = app.renderHook(() => app.useAnswered(sent));
    unmount();
    return result.current.comments;
  };
  const failed = () =>
    eventually(() => expect(outbox()).toMatchObject([{attempts: 1}]));
  const id = crypto.randomUUID();
  await ana.call('PUT', `/posts/${postId}/comments/${id}`, {text: 'First'});
  const before = await bosPost();

  const mend = breakRequests('PUT /posts', loseReply);
  await app.addComment(before, 'Second');
  await failed();
  const after = await bosPost();
  expect([before, after].map(shownCount)).toEqual([2, 2]);
  mend();
  app.retrySubject(outbox()[0].subject);
  await outboxEmptied();

  breakRequests('DELETE /posts', loseReply);
  await app.deleteComment(after, id);
  await failed();
  expect([after, await bosPost()].map(shownCount)).toEqual([1, 1]);
});

test('a pinned comment made at sea follows its sail and its post up, as do comments off and a silence', async () => {
  setOnline(false);
  const [sail, id] = [exampleSail({visibility: 'public'}), crypto.randomUUID()];
  const at = new Date(sail.track[0].t[60]).toISOString();
  const {id: sailId} = await app.saveSail(sail);
  await app.savePost(id, {type: 'race', text: '', photoUrls: [], sailId});
  await app.addComment({id, comments: 0}, 'A header', at);
  await app.setCommentsOff(id, true);
  await require('../services/session').changeMe({silenced: ['cheer']});
  setOnline(true);
  await outboxEmptied();

  expect(await bo.call('GET', `/sails/${sailId}/comments`)).toMatchObject({
    post: {id, commentsOff: true},
    items: [{at}],
  });
  await bo.call('PUT', `/posts/${id}/cheer`);
  expect((await ana.call('GET', '/me/inbox')).items).toEqual([]);
});

test('a comment that is refused is kept until it is deleted, and what was meant for a deleted post goes', async () => {
  await bo.call('PATCH', `/posts/${postId}`, {commentsOff: true});
  await app.addComment(post, 'Too late');
  await eventually(() =>
    expect(outbox()).toMatchObject([{failure: {code: 'comments_off'}}]),
  );
  await app.deleteComment(post, outbox()[0].payload.id);
  await outboxEmptied();

  await bo.call('DELETE', `/posts/${postId}`);
  await app.setCheered(postId, true);
  await app.addComment(post, 'To no one');
  await outboxEmptied();
});

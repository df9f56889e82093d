import {launchApp} from './launchApp';
import {eventually, exampleSail, idle, launchServices} from './launchServices';
import {killApp, phone, setOnline, switchPhone} from './phone';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let bo: Sailor;
let postId: string;
let app;

const launch = async () => {
  app = {...(await launchServices()), ...require('../services/social')};
};

beforeEach(async () => {
  switchPhone();
  [ana, bo] = await Promise.all([server.signUp(), server.signUp('Bo Example')]);
  postId = crypto.randomUUID();
  await bo.call('PUT', `/posts/${postId}`, {type: 'race', text: 'Flat water'});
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
  await app.addComment(postId, 'First');
  await app.addComment(postId, 'Second');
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
  await eventually(() => expect(lost.size).toBe(3));
  await launch();
  await outboxEmptied();

  expect(await bosPost()).toMatchObject({cheers: 1, comments: 2});
  expect(
    (await bo.call('GET', `/posts/${postId}/comments`)).items,
  ).toMatchObject([{text: 'First'}, {text: 'Second'}]);
});

test('a pinned comment made at sea follows its sail and its post up, as do comments off and a silence', async () => {
  setOnline(false);
  const [sail, id] = [exampleSail({visibility: 'public'}), crypto.randomUUID()];
  const at = new Date(sail.track[0].t[60]).toISOString();
  const {id: sailId} = await app.saveSail(sail);
  await app.savePost(id, {type: 'race', text: '', photoUrls: [], sailId});
  await app.addComment(id, 'A header', at);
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
  await app.addComment(postId, 'Too late');
  await eventually(() =>
    expect(outbox()).toMatchObject([{failure: {code: 'comments_off'}}]),
  );
  await app.deleteComment(outbox()[0].payload);
  await outboxEmptied();

  await bo.call('DELETE', `/posts/${postId}`);
  await app.setCheered(postId, true);
  await app.addComment(postId, 'To no one');
  await outboxEmptied();
});

test('the screens cheer and comment, show both after a restart offline, and ring for the answer', async () => {
  app.store.dispatch(app.disclaimerAccepted());
  await require('../store/store').persistor.flush();
  const openFeed = async () => {
    const screens = launchApp();
    const [tab] = await screens.screen.findAllByTestId(
      'tab-feed',
      {},
      {timeout: 30_000},
    );
    await screens.act(async () => screens.fireEvent.press(tab));
    return screens;
  };

  const {press, shows, type} = await openFeed();
  await press('Cheer');
  await shows('1 cheer');
  await press('Comment');
  await type('Write a comment', 'Why the turn?');
  await press('Send');
  await shows('Why the turn?');
  await eventually(() =>
    expect(
      require('../store/outbox').selectOutbox(
        require('../store/store').store.getState(),
      ),
    ).toEqual([]),
  );
  expect(await bosPost()).toMatchObject({cheers: 1, comments: 1});
  await idle();

  killApp();
  setOnline(false);
  const offline = await openFeed();
  await offline.shows('Cheered');
  await offline.press('1 comment');
  await offline.shows('Why the turn?');

  await bo.call('PUT', `/posts/${postId}/comments/${crypto.randomUUID()}`, {
    text: 'A header',
  });
  killApp();
  setOnline(true);
  const again = await openFeed();
  const count = await eventually(async () => {
    await again.act(idle);
    return again.screen.getAllByText('1')[0];
  });
  await again.act(async () => again.fireEvent.press(count));
  await again.press(/Bo Example commented/);
  await again.shows('A header');
}, 120_000);

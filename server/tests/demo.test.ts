import {expect, onTestFinished, test, vi} from 'vitest';
import {buildDemo} from '../src/demo';
import {DEMO_EMAIL, DEMO_PASSWORD} from '../src/demo/sailors';
import {clientOf, ok} from './support/client';
import {joinRace} from './support/racing';
import {soon} from './support/smallRace';

test('the demo has a labelled feed, a race shared with two friends, official results and a race under way, in a database of its own', async () => {
  vi.stubEnv('DATABASE_URL', 'postgres:///never-opened');
  const app = await buildDemo();
  onTestFinished(() => app.close());
  expect(app.ctx.config.databaseUrl).toBeUndefined();
  const url = await app.listen({port: 0, host: '127.0.0.1'});
  const session = await ok(
    clientOf(url).post('/auth/email', {
      email: DEMO_EMAIL,
      password: DEMO_PASSWORD,
    }),
  );
  const ana = clientOf(url, session.token);

  const {items: posts} = await ok(ana.get('/feed'));
  expect(posts.length).toBeGreaterThan(5);
  for (const {text, author} of posts) {
    expect([text, author.displayName]).toEqual([
      expect.stringMatching(/^Example/),
      expect.stringMatching(/ Example$/),
    ]);
  }

  const [latest] = (await ok(ana.get(`/users/${session.user.id}/sails`))).items;
  const {items: rivals} = await ok(ana.get(`/sails/${latest.id}/nearby`));
  expect(rivals.map(({owner}) => owner.displayName).sort()).toEqual([
    'Bruno Example',
    'Chloé Example',
  ]);

  const race = posts.find(({comments}) => comments > 2)!;
  expect(posts.every(({cheers}) => cheers > 0)).toBe(true);
  expect(
    (await ok(ana.get(`/sails/${race.sailId}/comments`))).items,
  ).toHaveLength(2);
  expect((await ok(ana.get('/me/inbox'))).unread).toBeGreaterThan(3);

  const {items: events} = await ok(ana.get('/me/events'));
  expect(events.map(({status}) => status)).toEqual([
    'scheduled',
    'live',
    'official',
  ]);
  const {results} = await ok(ana.get(`/events/${events[2].id}/results`));
  expect(results.filter(({elapsedS}) => elapsedS! > 0)).toHaveLength(9);

  const shore = await joinRace(url, session, events[1].id);
  const latestT = () =>
    Math.max(
      ...(shore.last('fleet')?.boats ?? []).map(({t}) => Date.parse(`${t}`)),
    );
  const now = Date.now();
  vi.useFakeTimers({
    toFake: ['Date'],
    now: now + 10_000,
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  await soon(latestT).toBeGreaterThan(now);
});

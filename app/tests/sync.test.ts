import {setTimeout as pause} from 'node:timers/promises';
import {HOUR_MS, isoTime} from '@sailtrack/core/time';
import {pointCount} from '@sailtrack/core/track';
import {withInstruments} from '../../core/src/track/testing';
import {
  breakRequests,
  dropRequest,
  LOGIN_PAGE,
  loseReply,
  reply,
  watchRequests,
} from './faults';
import {
  eventually,
  exampleSail,
  idle,
  launchServices,
  type Services,
} from './launchServices';
import {setOnline, switchPhone} from './phone';
import {freezeTimers} from './receiver';
import {type Sailor, serverForTests} from './server';

const server = serverForTests();

let ana: Sailor;
let app: Services;

const newPhone = async () => {
  const former = switchPhone();
  app = await launchServices();
  await app.signIn(ana);
  return former;
};

const takeUp = async other => {
  switchPhone(other);
  app = await launchServices();
  await idle();
};

const save = async (details?) => {
  const sail = await app.saveSail(exampleSail(details));
  await idle();
  return sail;
};

const reconnect = async () => {
  setOnline(false);
  setOnline(true);
  await idle();
};

const onServer = ({id}) => ana.call('GET', `/sails/${id}`);

beforeEach(async () => {
  ana = await server.signUp();
  await newPhone();
});

afterEach(() => jest.useRealTimers());

describe('uploads', () => {
  test('a sail goes up whole, with its analysis, and stays on the phone', async () => {
    const sail = await save();
    expect(app.stateOf(sail)).toBe('synced');
    expect(await onServer(sail)).toMatchObject({
      track: exampleSail().track,
      analysis: {tacks: 2},
    });
    setOnline(false);
    expect(await app.loadTrack(sail)).toEqual(exampleSail().track);
  });

  test('retries come at 30 s, doubling to 30 min, and Retry does not wait', async () => {
    freezeTimers();
    const triedAtS: number[] = [];
    const startMs = Date.now();
    const mend = breakRequests('PUT', () => {
      triedAtS.push((Date.now() - startMs) / 1000);
      return reply(500, {code: 'internal_error'});
    });
    const sail = await save();
    for (let i = 0; i < 8 * 30; i++) {
      jest.advanceTimersByTime(30_000);
      await idle();
    }
    expect(triedAtS.slice(1).map((s, i) => s - triedAtS[i])).toEqual([
      30, 60, 120, 240, 480, 960, 1800, 1800,
    ]);
    expect(app.stateOf(sail)).toBe('failed');

    mend();
    app.retrySubject(app.sailSubject(sail.id));
    await idle();
    expect(app.stateOf(sail)).toBe('synced');
  });

  test.each([
    ['a login page', () => LOGIN_PAGE],
    ['a bare OK', () => reply(200, {ok: true})],
    ['an empty reply', () => ({...LOGIN_PAGE, status: 204, data: ''})],
    [
      'a receipt for another sail',
      (_, {data}) =>
        reply(200, {id: 'other', points: pointCount(JSON.parse(data).track)}),
    ],
    [
      'a receipt for fewer points',
      (_, {url}) => reply(200, {id: url.split('/').at(-1), points: 1}),
    ],
    ['a proxy’s 410', () => ({...LOGIN_PAGE, status: 410})],
  ])('%s is no confirmation', async (_, fault) => {
    const mend = breakRequests('PUT', fault);
    const sail = await save();
    expect(app.stateOf(sail)).toBe('failed');
    expect(
      app.select(app.selectSyncFailure, app.sailSubject(sail.id))?.code,
    ).toBe('unconfirmed');

    mend();
    await reconnect();
    expect((await onServer(sail)).status).toBe(200);
  });

  test('a sail goes up when the phone wrongly believes that it is offline', async () => {
    app.store.dispatch(require('../store/network').connectionChanged(false));
    expect(app.stateOf(await save())).toBe('synced');
  });

  test('a refused sail is kept, holds up no other, and is not sent again unasked', async () => {
    const mend = breakRequests('PUT', () => reply(413, {code: 'too_large'}));
    const refused = await save();
    mend();
    const next = await save();
    await reconnect();
    expect([refused, next].map(app.stateOf)).toEqual(['failed', 'synced']);
  });

  test('a sail that the server has lost goes up again with its next edit', async () => {
    const mend = breakRequests('PUT', (_, {url}) =>
      reply(200, {
        id: url.split('/').at(-1),
        points: pointCount(exampleSail().track),
      }),
    );
    const sail = await save();
    mend();
    await app.editSail(sail.id, {title: 'Renamed'});
    await idle();
    expect(await onServer(sail)).toMatchObject({
      title: 'Renamed',
      track: exampleSail().track,
    });
  });

  test('sails made with no account move in at sign-in, and a sample stays on the phone', async () => {
    switchPhone();
    app = await launchServices();
    const real = await save();
    const sample = await save({sample: true});
    await app.signIn(ana);

    expect(app.sails()).toHaveLength(2);
    expect((await onServer(real)).status).toBe(200);
    expect((await onServer(sample)).status).toBe(404);
    await app.signOut();
    await idle();
    expect(app.sails()).toEqual([]);
  });
});

describe('privacy comes first', () => {
  const zone = {privacyCenter: {lat: 38.69, lon: -9.42}, privacyRadiusM: 500};

  test('no sail goes up while a zone is unconfirmed, even one queued before it', async () => {
    setOnline(false);
    const before = await save({visibility: 'public'});
    await app.changeMe(zone);
    const after = await save({visibility: 'public'});
    const mend = breakRequests('PATCH /me', () => LOGIN_PAGE);
    app = await launchServices();
    const seen = watchRequests();
    await reconnect();

    expect(seen.filter(name => name.startsWith('PUT'))).toEqual([]);
    expect(app.select(app.selectMe)).toMatchObject(zone);
    expect(app.select(app.selectSyncState, app.PRIVACY_SUBJECT)).toBe('failed');

    mend();
    app.retrySubject(app.sailSubject(after.id));
    await idle();
    expect([before, after].map(app.stateOf)).toEqual(['synced', 'synced']);
    expect(await ana.call('GET', '/me')).toMatchObject(zone);
  });

  test('hiding or deleting a sail does not wait for the zone, but showing one does', async () => {
    const hidden = await save({visibility: 'public'});
    const deleted = await save({visibility: 'public'});
    const shown = await save();
    breakRequests('PATCH /me', dropRequest);
    await app.changeMe(zone);
    await app.editSail(hidden.id, {visibility: 'private'});
    await app.deleteSail(deleted.id);
    await app.editSail(shown.id, {visibility: 'public'});
    await idle();

    expect((await onServer(hidden)).visibility).toBe('private');
    expect((await onServer(deleted)).status).toBe(404);
    expect((await onServer(shown)).visibility).toBe('private');
  });

  test('a refused edit holds up no hiding, and gives way to the next edit of its field', async () => {
    const sail = await save({visibility: 'public'});
    await app.editSail(sail.id, {title: 'x'.repeat(999)});
    await app.editSail(sail.id, {visibility: 'private'});
    await idle();
    expect((await onServer(sail)).visibility).toBe('private');
    expect(app.stateOf(sail)).toBe('failed');

    await app.editSail(sail.id, {title: 'Renamed'});
    await idle();
    expect(app.stateOf(sail)).toBe('synced');
  });

  test('a sail made private before its upload is never sent as public', async () => {
    setOnline(false);
    const sail = await save({visibility: 'public'});
    await app.editSail(sail.id, {visibility: 'private'});
    await idle();
    const sent: string[] = [];
    breakRequests(
      'P',
      (send, {url, data}) =>
        (!url.includes('/sails/') || sent.push(JSON.parse(data).visibility)) &&
        send(),
    );
    await reconnect();
    expect(new Set(sent)).toEqual(new Set(['private']));
  });

  test.each([
    ['private', 'public', ['trim', 'visibility']],
    ['public', 'private', ['visibility', 'trim']],
  ])('from %s to %s, changes go in the order %j', async (from, to, order) => {
    const sail = await save({visibility: from});
    const changes = {
      visibility: to,
      trim: {from: sail.startedAt, to: sail.endedAt},
    };
    setOnline(false);
    for (const field of order.toReversed()) {
      await app.editSail(sail.id, {[field]: changes[field]});
    }
    await idle();
    const sent: string[] = [];
    breakRequests(
      'PATCH',
      (send, {data}) => sent.push(Object.keys(JSON.parse(data))[0]) && send(),
    );
    await reconnect();
    expect(sent).toEqual(order);
  });

  test('after a lost reply, an edit and a deletion still reach the server', async () => {
    const mend = breakRequests('PUT', loseReply);
    const edited = await save({visibility: 'public'});
    const deleted = await save({visibility: 'public'});
    mend();
    await app.editSail(edited.id, {visibility: 'private'});
    await app.deleteSail(deleted.id);
    await idle();

    expect((await onServer(edited)).visibility).toBe('private');
    expect((await onServer(deleted)).status).toBe(404);
  });
});

describe('a second phone', () => {
  test('lists my sails, and fetches a track with its instruments once, when it is wanted', async () => {
    const track = withInstruments(exampleSail().track);
    const sail = await save({track});
    await newPhone();
    const seen = watchRequests();
    const [listed] = app.sails();
    expect(listed).toMatchObject({
      id: sail.id,
      tacks: 2,
      distanceNm: expect.closeTo(sail.distanceNm, 3),
    });

    await app.loadTrack(listed);
    expect(await app.loadTrack(listed)).toEqual(track);
    expect(seen).toEqual([`GET /sails/${sail.id}`]);
  });

  test('a corrected clock takes along a trim that was made meanwhile', async () => {
    const sail = await save();
    const [{t}] = exampleSail().track;
    const stretch = shiftMs => ({
      from: isoTime(t[10] + shiftMs),
      to: isoTime(t[100] + shiftMs),
    });
    setOnline(false);
    await app.editSail(sail.id, {trim: stretch(0)});
    const first = await newPhone();
    await app.editSail(sail.id, {clockShiftMs: -HOUR_MS});
    await app.editSail(sail.id, {motoring: [stretch(-HOUR_MS)]});
    await idle();
    await takeUp(first);
    await reconnect();

    const {from: startedAt, to: endedAt} = stretch(-HOUR_MS);
    expect(await onServer(sail)).toMatchObject({
      startedAt,
      endedAt,
      motoring: [stretch(0)],
    });
    await eventually(() =>
      expect(app.sails()).toMatchObject([{startedAt, endedAt}]),
    );
  });

  test('a late edit yields to a newer one, field by field', async () => {
    const sail = await save();
    setOnline(false);
    await app.editSail(sail.id, {title: 'Older title', visibility: 'public'});
    await app.editSail(sail.id, {windFromDeg: 200});
    const first = await newPhone();
    await app.editSail(sail.id, {visibility: 'followers'});
    await idle();

    await takeUp({...first, online: true});
    const settled = {
      title: 'Older title',
      visibility: 'followers',
      windFromDeg: 200,
    };
    expect(await onServer(sail)).toMatchObject({
      ...settled,
      analysis: {wind: {source: 'entered'}},
    });
    expect(app.sails()).toMatchObject([settled]);
  });

  test.each([
    [{trim: null}, {visibility: 'public'}],
    [{visibility: 'public'}, {trim: null}],
  ] as const)(
    'never shows an end that neither looked at: %j, then %j',
    async (older, newer) => {
      const [{t}] = exampleSail().track;
      const trim = {from: isoTime(t[10]), to: isoTime(t[100])};
      const sail = await save({visibility: 'private', edits: {trim}});
      setOnline(false);
      await app.editSail(sail.id, older);
      const first = await newPhone();
      await app.editSail(sail.id, newer);
      await idle();

      await takeUp({...first, online: true});
      expect(await onServer(sail)).toMatchObject({
        visibility: 'private',
        trim,
        ...newer,
      });
    },
  );

  test('whose clock is an hour slow can still hide a sail', async () => {
    const sail = await save();
    await app.editSail(sail.id, {visibility: 'public'});
    await idle();
    await pause(1100);

    freezeTimers(new Date(Date.now() - 3600_000).toISOString());
    await newPhone();
    await app.editSail(sail.id, {visibility: 'private'});
    await idle();
    expect((await onServer(sail)).visibility).toBe('private');
  });

  test.each([
    ['untouched', async () => {}],
    ['edited', sail => app.editSail(sail.id, {title: 'Renamed'})],
  ])(
    'a deleted sail does not come back from a phone where it is %s',
    async (_, change) => {
      const sail = await save();
      setOnline(false);
      await change(sail);
      const first = await newPhone();
      await app.deleteSail(sail.id);
      await idle();

      await takeUp({...first, online: true});
      expect(app.sails()).toEqual([]);
      expect(app.select(app.selectOutbox)).toEqual([]);
      expect((await onServer(sail)).status).toBe(404);
    },
  );

  test('a sail deleted here does not come back while the deletion is unconfirmed', async () => {
    const sail = await save();
    breakRequests('DELETE', () => LOGIN_PAGE);
    await app.deleteSail(sail.id);
    await ana.call('PATCH', `/sails/${sail.id}`, {title: 'Renamed'});
    app = await launchServices();
    await idle();
    expect(app.sails()).toEqual([]);
    expect(app.stateOf(sail)).toBe('failed');
  });
});

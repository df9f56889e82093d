import {randomUUID} from 'node:crypto';
import {analyseSail, reportOf} from '@sailtrack/core/analysis';
import type {Page} from '@sailtrack/core/api/common';
import type {Sail} from '@sailtrack/core/api/sails';
import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {pointCount} from '@sailtrack/core/track';
import {describe, expect, test} from 'vitest';
import {withInstruments} from '../../core/src/track/testing';
import {registerBoat} from './support/boats';
import {ok} from './support/client';
import {BEAT, sailBody, uploadSail} from './support/sails';
import {serverForTests} from './support/server';

const server = serverForTests();

const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const straightTrack = (points: number) => {
  const column = (value: (i: number) => number | null) =>
    Array.from({length: points}, (_, i) => value(i));
  return [
    {
      t: column(i => 1_750_000_000_000 + i * 1000),
      lat: column(i => 38 + i * 2e-5),
      lon: column(() => -10),
      sogKn: column(() => 4.3),
      cogDeg: column(() => 0),
      accuracyM: column(() => null),
    },
  ];
};

describe('uploading', () => {
  test('the owner gets back every point, the figures and the analysis', async () => {
    const sailor = await server.signUp();
    const report = reportOf(analyseSail(BEAT)!);
    const id = randomUUID();
    const body = sailBody({
      title: 'Tom & Zé <3 "x"',
      analysis: report.analysis,
    });

    expect(await ok(sailor.put(`/sails/${id}`, body))).toEqual({
      id,
      points: pointCount(BEAT),
    });
    expect(await ok(sailor.get(`/sails/${id}`))).toMatchObject({
      ...JSON.parse(JSON.stringify(body)),
      ...JSON.parse(JSON.stringify(report)),
      tacks: 4,
      userId: sailor.id,
    });
  });

  test('instruments reach the owner and a viewer, and unknown columns nobody', async () => {
    const [owner, viewer] = [await server.signUp(), await server.signUp()];
    const track = withInstruments(BEAT);
    const id = await uploadSail(owner, {
      track: [{...track[0], heartRate: track[0].heelDeg}],
    });
    for (const sailor of [owner, viewer]) {
      expect((await ok(sailor.get(`/sails/${id}`))).track).toEqual(track);
    }
  });

  test('a corrected clock moves all that a viewer gets, and the owner’s figures', async () => {
    const [owner, viewer] = [await server.signUp(), await server.signUp()];
    const at = (hour: number, minute: number) =>
      `2025-06-14T${hour}:0${minute}:00.000Z`;
    const line = {pin: {lat: 38.6, lon: -9.4}, boat: {lat: 38.601, lon: -9.4}};
    const marksAt = (hour: number) => ({
      motoring: [{from: at(hour, 2), to: at(hour, 3)}],
      starts: [{gunAt: at(hour, 4), line}, {gunAt: at(hour, 7)}],
      markedRaces: [
        {
          from: at(hour, 4),
          roundings: [at(hour, 5)],
          to: at(hour, 6),
          isRace: true,
        },
      ],
    });
    const trim = {from: at(12, 1), to: at(12, 9)};
    const id = await uploadSail(owner, {trim, ...marksAt(12)});
    const path = `/sails/${id}` as const;
    await ok(viewer.get(path));
    await ok(owner.patch(path, {clockShiftMs: 4 * 3_600_000}));

    const figures = {startedAt: at(16, 1), endedAt: at(16, 9)};
    const seen = await ok(viewer.get(path));
    expect(seen).toMatchObject({...figures, ...marksAt(16)});
    expect(seen.track[0].t[0]).toBe(Date.parse(at(16, 1)));
    expect(seen).not.toHaveProperty('clockShiftMs');
    expect(await ok(owner.get(path))).toMatchObject({
      ...figures,
      ...marksAt(12),
      trim,
      track: BEAT,
    });
  });

  test('repeats, even at the same moment, leave one unchanged sail', async () => {
    const sailor = await server.signUp();
    const path = `/sails/${randomUUID()}` as const;
    const receipts = await Promise.all(
      [1, 2, 3].map(() => ok(sailor.put(path, sailBody()))),
    );
    await ok(sailor.patch(path, {visibility: 'private'}));
    const late = await ok(
      sailor.put(path, sailBody({track: straightTrack(3)})),
    );

    expect(receipts).toEqual([late, late, late]);
    expect(
      (await ok(sailor.get(`/users/${sailor.id}/sails`))).items,
    ).toMatchObject([{visibility: 'private', tacks: 4}]);
  });

  test("another sailor's id is neither taken over nor confirmed", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const path = `/sails/${await uploadSail(owner)}` as const;

    expect((await other.put(path, sailBody({title: 'Mine'}))).status).toBe(404);
    expect((await other.delete(path)).status).toBe(404);
    expect((await ok(owner.get(path))).title).toBe('Evening beat');
    expect((await owner.put(path, sailBody())).status).toBe(200);
  });

  test('a track of several chunks comes back whole, and leaves nothing when deleted', async () => {
    const sailor = await server.signUp();
    const track = straightTrack(120_000);
    const path = `/sails/${await uploadSail(sailor, {track})}` as const;
    await ok(sailor.put(path, sailBody({track})));
    const stored = server.db
      .selectFrom('tracks')
      .select('chunks')
      .where('points', '=', 120_000);

    expect(await stored.execute()).toEqual([{chunks: 3}]);
    expect(JSON.stringify((await ok(sailor.get(path))).track)).toBe(
      JSON.stringify(track),
    );
    await ok(sailor.delete(path));
    expect(await stored.execute()).toEqual([]);
  });

  test('speed, course and accuracy may be left out', async () => {
    const sailor = await server.signUp();
    const id = await uploadSail(sailor, {
      track: [{t: [1e12], lat: [1], lon: [2], note: 'x'}],
    });

    expect((await ok(sailor.get(`/sails/${id}`))).track).toEqual([
      {
        t: [1e12],
        lat: [1],
        lon: [2],
        sogKn: [null],
        cogDeg: [null],
        accuracyM: [null],
      },
    ]);
  });

  test('a sail keeps the number that it was sailed under, and outlives its boat', async () => {
    const sailor = await server.signUp();
    const boatId = await registerBoat(sailor);
    const before = await uploadSail(sailor, {boatId});
    await ok(sailor.patch(`/boats/${boatId}`, {sailNumber: 'POR 8'}));
    const after = await uploadSail(sailor, {boatId});
    await ok(sailor.delete(`/boats/${boatId}`));
    const late = await uploadSail(sailor, {
      boatId,
      sailNumber: 'POR 9',
      eventId: randomUUID(),
    });

    expect(
      await Promise.all(
        [before, after, late].map(id => ok(sailor.get(`/sails/${id}`))),
      ),
    ).toMatchObject(
      ['POR 7', 'POR 8', 'POR 9'].map(sailNumber => ({
        sailNumber,
        boatId: null,
      })),
    );
  });
});

describe('a bad upload is refused with its cause', () => {
  const [good] = straightTrack(2);

  test.each([
    [[], 'no points'],
    [[null], 'track[0].t'],
    [[{...good, lat: [38]}], 'track[0].lat must be an array'],
    [[good, {...good, lat: [38, 91]}], 'track[1].lat[1]'],
    [[{...good, lon: [0, '1']}], 'track[0].lon[1]'],
    [[{...good, t: [2000, 1000]}], 'track[0].t[1]'],
    [[{...good, t: [0, 1e18]}], 'track[0].t[1]'],
    [[{...good, sogKn: [{}, 1]}], 'track[0].sogKn[0]'],
    [[{...good, heelDeg: [1]}], 'track[0].heelDeg must be an array'],
    [[{...good, windKn: [1, '2']}], 'track[0].windKn[1]'],
  ])('track %#', async (track, cause) => {
    const sailor = await server.signUp();
    expect(
      await sailor.put(`/sails/${randomUUID()}`, sailBody({track})),
    ).toMatchObject({
      status: 400,
      body: {code: 'invalid_track', message: expect.stringContaining(cause)},
    });
  });

  test.each([
    ['cut short', () => '{"title": "x", "track": [', 400, 'invalid_request'],
    ['empty', () => '', 400, 'invalid_request'],
    [
      'with no title',
      () => JSON.stringify(sailBody({title: ' '})),
      400,
      'invalid_request',
    ],
    [
      'of millions of objects',
      () => `[${'{},'.repeat(2e6)}{}]`,
      413,
      'too_many_points',
    ],
    [
      'one point over the limit',
      () => {
        const zeros = Array(MAX_SAIL_POINTS + 1).fill(0);
        return JSON.stringify(
          sailBody({track: [{t: zeros, lat: zeros, lon: zeros}]}),
        );
      },
      413,
      'too_many_points',
    ],
  ])('a body %s', async (_name, body, status, code) => {
    const {token} = await server.signUp();
    const response = await fetch(`${server.url}/sails/${randomUUID()}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: body(),
    });

    expect([response.status, await response.json()]).toMatchObject([
      status,
      {code},
    ]);
  });

  test('a body declared too large, before it is read', async () => {
    const {token} = await server.signUp();
    const response = await server.app.inject({
      method: 'PUT',
      url: `/sails/${randomUUID()}`,
      headers: {
        authorization: `Bearer ${token}`,
        'content-length': `${2 ** 29}`,
      },
      body: {},
    });

    expect(response.json().code).toBe('too_large');
  });
});

describe('changing and deleting', () => {
  test('a late retry never undoes a newer change', async () => {
    const sailor = await server.signUp();
    const path = `/sails/${await uploadSail(sailor)}` as const;
    await ok(
      sailor.patch(path, {visibility: 'private', changedAt: minutesAgo(1)}),
    );

    expect(
      await ok(
        sailor.patch(path, {
          visibility: 'public',
          title: 'Renamed',
          changedAt: minutesAgo(2),
        }),
      ),
    ).toMatchObject({visibility: 'private', title: 'Renamed'});
  });

  test('a phone whose clock is far ahead does not lock a field', async () => {
    const sailor = await server.signUp();
    const path = `/sails/${await uploadSail(sailor)}` as const;
    await ok(
      sailor.patch(path, {
        visibility: 'followers',
        changedAt: minutesAgo(-600),
      }),
    );

    expect(
      await ok(
        sailor.patch(path, {visibility: 'private', changedAt: minutesAgo(0)}),
      ),
    ).toMatchObject({visibility: 'private'});
  });

  test('an analysis from an older app is made again', async () => {
    const sailor = await server.signUp();
    const id = await uploadSail(sailor, {analysis: {version: 1, tacks: 54}});
    expect((await ok(sailor.get(`/sails/${id}`))).analysis).toEqual(
      reportOf(analyseSail(BEAT)!).analysis,
    );
  });

  test('a trim changes the figures and drops the old analysis, but keeps the track', async () => {
    const sailor = await server.signUp();
    const path =
      `/sails/${await uploadSail(sailor, {analysis: {tacks: 4}})}` as const;
    await ok(sailor.get(path));
    const trim = {
      from: '2025-06-14T13:00:00+01:00',
      to: '2025-06-14T12:03:00Z',
    };

    expect(await ok(sailor.patch(path, {trim}))).toMatchObject({
      durationS: 180,
      tacks: 1,
    });
    const {analysis, track} = await ok(sailor.get(path));
    expect([analysis, pointCount(track)]).toEqual([null, pointCount(BEAT)]);
  });

  test('a deleted id stays deleted, even if its upload arrives second', async () => {
    const sailor = await server.signUp();
    for (const id of [await uploadSail(sailor), randomUUID()]) {
      await sailor.delete(`/sails/${id}`);

      expect((await sailor.put(`/sails/${id}`, sailBody())).status).toBe(410);
      expect((await sailor.get(`/sails/${id}`)).status).toBe(404);
    }
  });
});

describe('lists', () => {
  test('a second phone learns of each addition, change and deletion once', async () => {
    const sailor = await server.signUp();
    const [kept, renamed, deleted] = [
      await uploadSail(sailor),
      await uploadSail(sailor),
      await uploadSail(sailor),
    ];
    const first = await ok(sailor.get('/me/sails'));
    await ok(sailor.patch(`/sails/${renamed}`, {title: 'Renamed'}));
    await ok(sailor.delete(`/sails/${deleted}`));
    const second = await ok(sailor.get(`/me/sails?since=${first.revision}`));
    const third = await ok(sailor.get(`/me/sails?since=${second.revision}`));

    expect(first.sails.map(({id}) => id)).toEqual([kept, renamed, deleted]);
    expect(second).toMatchObject({
      sails: [{title: 'Renamed'}],
      deletedIds: [deleted],
      more: false,
    });
    expect(third).toMatchObject({sails: [], deletedIds: []});
  });

  test('paging reaches every sail once, though all began at the same moment', async () => {
    const sailor = await server.signUp();
    const ids = await Promise.all(
      Array.from({length: 105}, () =>
        uploadSail(sailor, {track: straightTrack(5)}),
      ),
    );
    const listed = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Sail> = await ok(
        sailor.get(`/users/${sailor.id}/sails?cursor=${cursor}`),
      );
      listed.push(...page.items);
      cursor = page.next;
    }
    const first = await ok(sailor.get('/me/sails'));
    const rest = await ok(sailor.get(`/me/sails?since=${first.revision}`));

    expect([first.more, rest.more]).toEqual([true, false]);
    for (const sails of [listed, [...first.sails, ...rest.sails]]) {
      expect(sails.map(({id}) => id).sort()).toEqual(ids.sort());
    }
  });

  test('a made-up cursor is refused', async () => {
    const sailor = await server.signUp();
    const {body} = await sailor.get(
      `/users/${sailor.id}/sails?cursor=nonsense`,
    );
    expect(body.code).toBe('invalid_cursor');
  });
});

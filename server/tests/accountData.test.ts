import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pointCount} from '@sailtrack/core/track';
import {beforeAll, describe, expect, test} from 'vitest';
import {mediaDir} from '../src/media/files';
import {ok, PASSWORD} from './support/client';
import {
  type FullAccount,
  RACING_LAT,
  signUpFullAccount,
  TRACE,
} from './support/fullAccount';
import {BEAT} from './support/sails';
import {serverForTests} from './support/server';
import {dumpTables} from './support/tables';

// The tables come from the database, so a new one fails these tests until it is provided for.

const server = serverForTests();

let account: FullAccount;
let before: Record<string, string[]>;
beforeAll(async () => {
  account = await signUpFullAccount(server);
  before = await dumpTables(server.db);
});

test('a full account has left rows in every table', () => {
  const empty = Object.keys(before).filter(table => before[table].length === 0);
  // Those fill only as an account goes, or a backup is restored.
  expect(empty.sort()).toEqual([
    'appleRevocations',
    'deletedSessions',
    'restores',
  ]);
});

describe('export', () => {
  const ELSEWHERE = {
    users: 'under `user`',
    resultNames: 'under `results`',
    tracks: 'GET /sails/:id',
    trackChunks: 'GET /sails/:id',
    sailAnalyses: 'GET /sails/:id',
    sailSummaries: 'under `sails`',
    sailVisits: 'made from the track',
    sailPresences: 'made from the track',
    crewCircles: "of boat owners' zones",
    restores: 'GET /me/hold',
    clubs: "a club's, not a user's",
    events: "a club's, not a user's",
    reportPhotos: "the operator's",
    secrets: "the server's",
    sessionTokens: 'only hashes',
    passwordResets: 'only hashes',
    deletedSessions: 'of deleted accounts',
    appleRevocations: 'of deleted accounts',
  };

  test('has rows of every table, or a reason why not', async () => {
    const exported = await ok(account.sailor.get('/me/export'));
    const missing = Object.keys(before).filter(
      table => !exported[table]?.length,
    );

    expect(missing.sort()).toEqual(Object.keys(ELSEWHERE).sort());
  });

  test('has the private sails and working photo links, but no credentials', async () => {
    const {sailor, friend} = account;
    const exported = await ok(sailor.get('/me/export'));

    expect(exported.user).toEqual(await ok(sailor.get('/me')));
    expect(exported.sails).toMatchObject([
      {visibility: 'private'},
      {title: TRACE, tacks: 4},
    ]);
    expect(exported.media).toHaveLength(3);
    for (const {url} of exported.media) {
      await ok(server.anonymous.get(url));
    }
    expect(JSON.stringify(exported)).not.toMatch(
      new RegExp(`argon2|hash|${friend.email}`, 'i'),
    );
  });
});

describe('deletion', () => {
  beforeAll(async () => {
    const {sailor} = account;
    expect((await sailor.delete('/me', {confirm: 'delete'})).status).toBe(400);
    await ok(sailor.delete('/me', {confirm: 'DELETE'}));
  });

  test('leaves no trace in any table or file', async () => {
    const {sailor, sailId, privateSailId, boatId} = account;
    const traces = [
      sailor.id,
      sailor.email,
      sailId,
      privateSailId,
      boatId,
      TRACE,
      `${RACING_LAT}`,
    ];
    const tracesIn = (text: string | Buffer) =>
      traces.filter(trace => text.includes(trace));
    const after = await dumpTables(server.db);
    const {dataDir} = server.config;

    expect(tracesIn(JSON.stringify(before))).toEqual(traces);
    for (const [table, rows] of Object.entries(after)) {
      expect({table, traces: tracesIn(rows.join())}).toEqual({
        table,
        traces: [],
      });
    }
    for (const file of (await readdir(dataDir)).filter(name =>
      name.includes('.db'),
    )) {
      expect({
        file,
        traces: tracesIn(await readFile(join(dataDir, file))),
      }).toEqual({file, traces: []});
    }
    expect(await readdir(mediaDir(server.config))).toEqual([]);
    // The friend's sail.
    expect([after.tracks.length, after.trackChunks.length]).toEqual([1, 1]);
  });

  test("keeps other people's sails, checklists and results", async () => {
    const {friend, friendsSailId, friendsChecklist, eventId} = account;

    expect(await ok(friend.get(`/sails/${friendsSailId}`))).toMatchObject({
      points: pointCount(BEAT),
      boatId: null,
    });
    expect((await ok(friend.get(friendsChecklist))).items).toMatchObject([
      {text: 'Flares', done: true, doneBy: null},
    ]);
    expect(
      (await ok(friend.get(`/events/${eventId}/results`))).results,
    ).toMatchObject([{place: 1, ownerName: null}]);
  });

  test('ends every session and frees the address for an empty account', async () => {
    const {sailor} = account;
    const {email, refreshToken} = sailor;
    const signIn = {email, password: PASSWORD};

    expect((await sailor.get('/me')).status).toBe(401);
    expect(await sailor.post('/auth/refresh', {refreshToken})).toMatchObject({
      status: 401,
      body: {code: 'account_deleted'},
    });
    expect((await sailor.post('/auth/email', signIn)).status).toBe(401);
    expect(
      (
        await ok(
          sailor.post('/auth/email', {
            ...signIn,
            create: true,
            displayName: 'New',
          }),
        )
      ).user,
    ).toMatchObject({privacyCenter: null, photoUrl: null});
  });
});

import {randomUUID} from 'node:crypto';
import {isoTime} from '@sailtrack/core/time';
import {registerBoat} from '../support/boats';
import {ok} from '../support/client';
import {uploadPhoto} from '../support/photos';
import {follow, publish} from '../support/posts';
import {enterBoat, liveEvent} from '../support/racing';
import type {TestServer} from '../support/server';
import {at, GUN} from '../support/smallRace';

/** The middles of Ana's zones, each of 500 m, in metres from the start line. */
export const HOME_X = 2000;
export const AWAY_X = -3000;

const ids = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(
    names.map(name => [name, randomUUID() as string]),
  ) as Record<Name, string>;

/** What all worlds share: Ana with two zones, her boat entered in a live race, and those round her. */
export const createCommon = async ({signUp}: TestServer) => {
  const [ana, mate, admin, rival, shipmate, follower, stranger, blocked] =
    await Promise.all(
      'Ana Mate Admin Rival Shipmate Follower Stranger Blocked'
        .split(' ')
        .map(signUp),
    );
  await ok(
    ana.patch('/me', {
      privacyCenter: at(HOME_X, 0),
      privacyRadiusM: 500,
      photoUrl: await uploadPhoto(ana),
    }),
  );
  await ok(
    ana.put(`/me/zones/${randomUUID()}`, {center: at(AWAY_X, 0), radiusM: 500}),
  );
  await follow(follower, ana);
  await follow(follower, mate);
  await follow(ana, follower);
  await ok(ana.put(`/users/${blocked.id}/block`));
  for (const sailor of [ana, stranger, blocked]) {
    await ok(sailor.patch('/me', {matchPublicSails: true}));
  }
  // More than a page, so that there are cursors to compare.
  for (let i = 0; i < 21; i++) {
    await publish(ana);
  }

  const eventId = await liveEvent(admin, {
    startsAt: isoTime(GUN),
    startLine: {pin: at(-100, 0), boat: at(100, 0)},
    marks: [at(0, 1000), at(-500, 500)],
  });
  const boatId = await enterBoat(admin, eventId, ana);
  for (const {id} of [mate, shipmate]) {
    await ok(ana.put(`/boats/${boatId}/crew/${id}`));
  }
  const item = await ok(
    ana.post(`/boats/${boatId}/checklist`, {text: 'Flares'}),
  );
  return {
    ana,
    mate,
    observers: {admin, rival, shipmate, follower, stranger, blocked},
    eventId,
    clubId: (await ok(admin.get(`/events/${eventId}`))).clubId,
    boatId,
    rivalBoatId: await enterBoat(admin, eventId, rival, 'POR 2'),
    spareBoatId: await registerBoat(rival),
    itemId: item.id,
    /** Of sails and of their posts. Only one world has the secret ones. */
    shared: ids('race', 'away', 'trimmed', 'inside', 'byMate', 'regatta'),
    /** The sails of those observers who went out too. */
    alongside: ids('follower', 'stranger', 'blocked', 'rival'),
    secret: ids('private', 'withdrawn', 'deleted', 'onlyYou'),
  };
};

export type Common = Awaited<ReturnType<typeof createCommon>>;

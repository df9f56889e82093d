import {once} from 'node:events';
import {HOUR_MS, isoNow, MINUTE_MS} from '@sailtrack/core/time';
import type {Context} from '../../src/context';
import {issueResetLink} from '../../src/passwords/resets';
import {registerBoat} from './boats';
import {type Account, ok, signUpAt} from './client';
import {uploadPhoto} from './photos';
import {follow, publish} from './posts';
import {joinRace, liveEvent} from './racing';
import {BERTH, uploadSail} from './sails';

/** It is in all that the veteran types, other than for a club or for a friend's boat. */
export const MARK = 'Veterano';
/** It is in all that the veteran shows to no stranger. */
export const SECRET = 'Segredo';
/** The latitude of the position that the veteran sends in the race. */
export const RACING_LAT = 38.123456;

const post = (author: Account, fields: object) =>
  publish(author, {type: 'photo', ...fields});

const race = async (url: string, sailor: Account, boatId: string) => {
  const eventId = await liveEvent(sailor, {
    startsAt: isoNow(-MINUTE_MS),
    marks: [{lat: 38.2, lon: -9}],
  });
  const event = `/events/${eventId}`;
  await ok(sailor.post(`${event}/registrations`, {boatId}));
  await ok(
    sailor.patch(`${event}/registrations/${boatId}`, {status: 'accepted'}),
  );
  const live = await joinRace(url, sailor, eventId);
  live.sail(boatId, [
    {t: Date.now(), lat: RACING_LAT, lon: -9, sogKn: 5, cogDeg: 0},
  ]);
  while (!live.boat(boatId)) {
    await once(live.socket, 'message');
  }
  live.socket.close();
  await ok(sailor.put(`${event}/results`, {results: [{boatId, place: 1}]}));
  return {eventId, clubId: (await ok(sailor.get(event))).clubId as string};
};

/** A sailor who has used every feature, and a friend whose data is bound up with theirs. */
export const signUpVeteran = async ({
  url,
  ctx,
}: {
  url: string;
  ctx: Context;
}) => {
  const sailor = await signUpAt(url, `Example ${MARK}`);
  const friend = await signUpAt(url, 'Example Friend');
  const rival = await signUpAt(url, 'Example Rival');
  await ok(
    sailor.patch('/me', {
      privacyCenter: BERTH,
      privacyRadiusM: 200,
      photoUrl: await uploadPhoto(sailor),
    }),
  );
  await issueResetLink(ctx, sailor.id, HOUR_MS);
  await ctx.db
    .insertInto('identities')
    .values({
      provider: 'google',
      subject: sailor.id,
      userId: sailor.id,
      clientId: 'app',
    })
    .execute();

  const boatId = await registerBoat(sailor, friend);
  const boat = `/boats/${boatId}`;
  await ok(
    sailor.patch(boat, {name: MARK, photoUrl: await uploadPhoto(sailor)}),
  );
  const item = await ok(
    sailor.post(`${boat}/checklist`, {text: `${MARK} ${SECRET}`}),
  );
  const friendsChecklist = `/boats/${await registerBoat(friend, sailor)}/checklist`;
  const {id: flares} = await ok(
    sailor.post(friendsChecklist, {text: 'Flares'}),
  );
  await ok(sailor.patch(`${friendsChecklist}/${flares}`, {done: true}));

  const hidden = {title: `${MARK} ${SECRET}`, visibility: 'private'};
  const privateSailId = await uploadSail(sailor, hidden);
  const sailId = await uploadSail(sailor, {
    title: MARK,
    boatId,
    analysis: {tacks: 4},
  });
  const friendsSailId = await uploadSail(friend, {boatId});
  await ok(sailor.delete(`/sails/${await uploadSail(sailor, hidden)}`));
  await ok(sailor.get(`/sails/${friendsSailId}`));

  await follow(sailor, friend);
  await follow(friend, sailor);
  await post(sailor, {
    text: MARK,
    sailId,
    photoUrls: [await uploadPhoto(sailor)],
  });
  const privatePostId = await post(sailor, {
    text: hidden.title,
    sailId: privateSailId,
  });
  await ok(sailor.delete(`/posts/${await post(sailor, {text: MARK})}`));
  await ok(friend.get('/feed'));
  await ok(
    sailor.post('/reports', {
      userId: rival.id,
      reason: 'spam',
      note: hidden.title,
    }),
  );
  await ok(sailor.put(`/users/${rival.id}/block`));

  return {
    sailor,
    friend,
    boatId,
    itemId: item.id as string,
    sailId,
    privateSailId,
    privatePostId,
    friendsSailId,
    friendsChecklist,
    ...(await race(url, sailor, boatId)),
  };
};

/** A route's path, with the ids of the veteran's things. */
export const pathFor = (
  veteran: Awaited<ReturnType<typeof signUpVeteran>>,
  pattern: string,
) =>
  pattern
    .replace('/sails/:id', `/sails/${veteran.privateSailId}`)
    .replace('/posts/:id', `/posts/${veteran.privatePostId}`)
    .replace('/boats/:id', `/boats/${veteran.boatId}`)
    .replace('/clubs/:id', `/clubs/${veteran.clubId}`)
    .replace('/events/:id', `/events/${veteran.eventId}`)
    .replace(':id', veteran.sailor.id)
    .replace(':userId', veteran.friend.id)
    .replace(':boatId', veteran.boatId)
    .replace(':itemId', veteran.itemId);

import {once} from 'node:events';
import {HOUR_MS, isoNow, MINUTE_MS} from '@sailtrack/core/time';
import type {Context} from '../../src/context';
import {issueResetLink} from '../../src/passwords/resets';
import {registerBoat} from './boats';
import {type Account, ok, signUpAt} from './client';
import {uploadPhoto} from './photos';
import {cheer, comment, follow, publish} from './posts';
import {joinRace, liveEvent} from './racing';
import {BERTH, uploadSail} from './sails';

/** It is in all that the sailor types, other than for a club or a friend's boat, and in the released samples. */
export const TRACE = 'Veterano';
/** It is in all that the sailor shows to no stranger. */
export const SECRET = 'Segredo';
/** The latitude of the position that the sailor sends in the race. */
export const RACING_LAT = 38.123456;

const post = (author: Account, fields: object) =>
  publish(author, {type: 'photo', ...fields});

const race = async (url: string, sailor: Account, boatId: string) => {
  const eventId = await liveEvent(sailor, {
    startsAt: isoNow(-MINUTE_MS),
    marks: [{lat: 38.2, lon: -9}],
  });
  const event = `/events/${eventId}` as const;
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
  return {eventId, clubId: (await ok(sailor.get(event))).clubId};
};

/** A sailor who has used every feature, and a friend whose data is bound up with theirs. */
export const signUpFullAccount = async ({
  url,
  ctx,
}: {
  url: string;
  ctx: Context;
}) => {
  const sailor = await signUpAt(url, `Example ${TRACE}`);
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
  const boat = `/boats/${boatId}` as const;
  await ok(
    sailor.patch(boat, {name: TRACE, photoUrl: await uploadPhoto(sailor)}),
  );
  const item = await ok(
    sailor.post(`${boat}/checklist`, {text: `${TRACE} ${SECRET}`}),
  );
  const friendsChecklist =
    `/boats/${await registerBoat(friend, sailor)}/checklist` as const;
  const {id: flares} = await ok(
    sailor.post(friendsChecklist, {text: 'Flares'}),
  );
  await ok(sailor.patch(`${friendsChecklist}/${flares}`, {done: true}));

  const hidden = {title: `${TRACE} ${SECRET}`, visibility: 'private'};
  const privateSailId = await uploadSail(sailor, hidden);
  const sailId = await uploadSail(sailor, {
    title: TRACE,
    boatId,
    analysis: {tacks: 4},
  });
  const friendsSailId = await uploadSail(friend, {boatId});
  await ok(sailor.delete(`/sails/${await uploadSail(sailor, hidden)}`));
  await ok(sailor.get(`/sails/${friendsSailId}`));

  await follow(sailor, friend);
  await follow(friend, sailor);
  await ok(sailor.get(`/sails/${sailId}/nearby`));
  const postId = await post(sailor, {
    text: TRACE,
    sailId,
    photoUrls: [await uploadPhoto(sailor)],
  });
  const privatePostId = await post(sailor, {
    text: hidden.title,
    sailId: privateSailId,
  });
  await ok(sailor.delete(`/posts/${await post(sailor, {text: TRACE})}`));
  const {id: commentId} = await comment(sailor, privatePostId, {
    text: hidden.title,
  });
  const friendsPostId = await post(friend, {});
  await cheer(friend, postId);
  await cheer(sailor, friendsPostId);
  await cheer(sailor, postId);
  await ok(sailor.delete(`/posts/${postId}/cheer`));
  await comment(sailor, friendsPostId, {text: TRACE});
  await ok(
    sailor.delete(
      `/posts/${postId}/comments/${(await comment(friend, postId)).id}`,
    ),
  );
  await ok(friend.get('/feed'));
  await ok(
    sailor.post('/reports', {
      userId: rival.id,
      reason: 'spam',
      note: hidden.title,
    }),
  );
  await ok(rival.post('/reports', {userId: sailor.id, reason: 'other'}));
  await ok(sailor.put(`/users/${rival.id}/block`));

  return {
    sailor,
    friend,
    boatId,
    itemId: item.id,
    sailId,
    privateSailId,
    privatePostId,
    commentId,
    friendsSailId,
    friendsChecklist,
    ...(await race(url, sailor, boatId)),
  };
};

export type FullAccount = Awaited<ReturnType<typeof signUpFullAccount>>;

/** A route's path, with the ids of the account's things. */
export const pathFor = (account: FullAccount, pattern: string) =>
  pattern
    .replace('/sails/:id', `/sails/${account.privateSailId}`)
    .replace('/posts/:id', `/posts/${account.privatePostId}`)
    .replace('/boats/:id', `/boats/${account.boatId}`)
    .replace('/clubs/:id', `/clubs/${account.clubId}`)
    .replace('/events/:id', `/events/${account.eventId}`)
    .replace(':id', account.sailor.id)
    .replace(':userId', account.friend.id)
    .replace(':boatId', account.boatId)
    .replace(':commentId', account.commentId)
    .replace(':itemId', account.itemId);

import type {Profile} from '@sailtrack/core/api/social';
import {emptySeason} from '@sailtrack/core/summary';
import {followedBy} from '../access';
import type {Context} from '../context';
import {notFound} from '../errors';
import type {Viewer} from '../http/types';
import {seasonsSeenBy} from '../sails/seasons';
import {countFollows, toListedSailor, visibleSailors} from './lists';

export const findProfile = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Profile> => {
  const {db} = ctx;
  const user = await visibleSailors(db, viewer.id)
    .where('users.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const [followsMe, followerCount, followingCount, seasons] = await Promise.all(
    [
      db
        .selectFrom('users')
        .select('id')
        .where('id', '=', viewer.id)
        .where(followedBy(id, 'users.id'))
        .executeTakeFirst(),
      countFollows(db, viewer.id, 'followers', id),
      countFollows(db, viewer.id, 'following', id),
      seasonsSeenBy(ctx, viewer.id, id),
    ],
  );
  return {
    ...toListedSailor(viewer, user),
    followsMe: !!followsMe,
    followerCount,
    followingCount,
    seasons,
    season: seasons[0] ?? emptySeason(new Date().getUTCFullYear()),
  };
};

import type {BareProfile, Profile} from '@sailtrack/core/api/social';
import {emptySeason} from '@sailtrack/core/summary';
import {followedBy} from '../access';
import type {Context} from '../context';
import {orNotFound} from '../errors';
import type {Viewer} from '../http/types';
import {seasonsSeenBy} from '../sails/seasons';
import {countFollows, toListedSailor, visibleSailors} from './lists';

export const findBareProfile = async (
  {db}: Context,
  viewer: Viewer,
  id: string,
): Promise<BareProfile> => {
  const user = orNotFound(
    await visibleSailors(db, viewer.id)
      .where('users.id', '=', id)
      .executeTakeFirst(),
  );
  const [followsMe, followerCount, followingCount] = await Promise.all([
    db
      .selectFrom('users')
      .select('id')
      .where('id', '=', viewer.id)
      .where(followedBy(id, 'users.id'))
      .executeTakeFirst(),
    countFollows(db, viewer.id, 'followers', id),
    countFollows(db, viewer.id, 'following', id),
  ]);
  return {
    ...toListedSailor(viewer, user),
    followsMe: !!followsMe,
    followerCount,
    followingCount,
  };
};

export const findProfile = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<Profile> => {
  const profile = await findBareProfile(ctx, viewer, id);
  const seasons = await seasonsSeenBy(ctx, viewer.id, id);
  return {
    ...profile,
    seasons,
    season: seasons[0] ?? emptySeason(new Date().getUTCFullYear()),
  };
};

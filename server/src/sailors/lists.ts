import type {ListedSailor} from '@sailtrack/core/api/social';
import type {InferResult} from 'kysely';
import {sailorVisibleTo} from '../access';
import {toSailor} from '../accounts/queries';
import type {Db} from '../database';
import {fetchPage, mapPage} from '../http/paging';
import type {Viewer} from '../http/types';

const selectSailors = (db: Db, viewerId: string) =>
  db
    .selectFrom('users')
    .leftJoin('follows as mine', join =>
      join
        .onRef('mine.followeeId', '=', 'users.id')
        .on('mine.followerId', '=', viewerId),
    )
    .select([
      'users.id',
      'users.displayName',
      'users.photoId',
      'users.approveFollowers',
      'mine.status',
    ]);

export const visibleSailors = (db: Db, viewerId: string) =>
  selectSailors(db, viewerId).where(sailorVisibleTo(viewerId, 'users.id'));

type SailorRow = InferResult<ReturnType<typeof selectSailors>>[number];

export const toListedSailor = (
  viewer: Viewer,
  row: SailorRow,
): ListedSailor => ({
  ...toSailor(viewer, row),
  follow: row.status ?? 'none',
  approveFollowers: row.approveFollowers === 1,
});

const FOLLOW_LISTS = {
  followers: {owner: 'followeeId', listed: 'followerId', status: 'accepted'},
  following: {owner: 'followerId', listed: 'followeeId', status: 'accepted'},
  requests: {owner: 'followeeId', listed: 'followerId', status: 'pending'},
} as const;

type FollowList = keyof typeof FOLLOW_LISTS;

const onList = (db: Db, viewerId: string, list: FollowList, userId: string) => {
  const {owner, listed, status} = FOLLOW_LISTS[list];
  // Whoever can read my sails is on my list, held or not. A block has ended the follow.
  const followsMe = userId === viewerId && owner === 'followeeId';
  return (followsMe ? selectSailors : visibleSailors)(db, viewerId)
    .innerJoin('follows', `follows.${listed}`, 'users.id')
    .where(`follows.${owner}`, '=', userId)
    .where('follows.status', '=', status);
};

export const countFollows = async (
  db: Db,
  viewerId: string,
  list: FollowList,
  userId: string,
) => {
  const {count} = await onList(db, viewerId, list, userId)
    .clearSelect()
    .select(({fn}) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
};

export const listFollows = async (
  db: Db,
  viewer: Viewer,
  list: FollowList,
  userId: string,
  cursor?: string,
) => {
  const page = await fetchPage(onList(db, viewer.id, list, userId), {
    by: ['follows.createdAt', 'users.id'],
    direction: 'desc',
    cursor,
  });
  return mapPage(page, row => toListedSailor(viewer, row));
};

export const listBlocked = async (db: Db, viewer: Viewer, cursor?: string) => {
  const blocked = selectSailors(db, viewer.id)
    .innerJoin('blocks', 'blocks.blockedId', 'users.id')
    .where('blocks.blockerId', '=', viewer.id);
  const page = await fetchPage(blocked, {
    by: ['blocks.createdAt', 'users.id'],
    direction: 'desc',
    cursor,
  });
  return mapPage(page, row => toListedSailor(viewer, {...row, photoId: null}));
};

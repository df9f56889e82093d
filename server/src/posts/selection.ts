import {sql} from 'kysely';
import {notBlocked, sailVisibleTo} from '../access';
import type {Db} from '../database';
import type {Paging} from '../http/paging';

export const selectPosts = (db: Db) =>
  db.selectFrom('posts').select('posts.id');

/** A post with a sail is seen only where the sail is. */
export const visiblePosts = (db: Db, viewerId: string) =>
  selectPosts(db)
    .where(notBlocked(viewerId, 'posts.userId'))
    .where(
      sql<boolean>`(posts."sailId" is null or exists (
        select 1 from sails where sails.id = posts."sailId" and ${sailVisibleTo(viewerId)}))`,
    );

export const NEWEST_FIRST: Paging = {
  by: ['posts.createdAt', 'posts.id'],
  direction: 'desc',
};

import {postVisibleTo} from '../access';
import type {Db} from '../database';
import type {Paging} from '../http/paging';

export const visiblePosts = (db: Db, viewerId: string) =>
  db.selectFrom('posts').select('posts.id').where(postVisibleTo(viewerId));

export const NEWEST_FIRST: Paging = {
  by: ['posts.createdAt', 'posts.id'],
  direction: 'desc',
};

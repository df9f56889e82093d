import {sql} from 'kysely';
import type {Page} from '@sailtrack/core/api/common';
import type {Post} from '@sailtrack/core/api/social';
import {notBlocked, sailVisibleTo} from '../access';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import type {Db} from '../database';
import {orNotFound} from '../http/errors';
import {fetchPage} from '../http/paging';
import type {Viewer} from '../http/types';
import {sailsSeenBy} from '../sails/views';

/** The ids of the posts that a viewer may see. A post with a sail is seen only where the sail is. */
export const visiblePosts = (db: Db, viewerId: string) =>
  db
    .selectFrom('posts')
    .select('posts.id')
    .where(notBlocked(viewerId, 'posts.userId'))
    .where(
      sql<boolean>`(posts."sailId" is null or exists (
        select 1 from sails where sails.id = posts."sailId" and ${sailVisibleTo(viewerId)}))`,
    );

export type PostQuery = ReturnType<typeof visiblePosts>;

export const newestFirst = (query: PostQuery, cursor?: string) =>
  fetchPage(query, {
    by: ['posts.createdAt', 'posts.id'],
    direction: 'desc',
    cursor,
  });

/** Fills in a page of ids from `visiblePosts`, in two queries however long it is. */
export const showPosts = async (
  ctx: Context,
  viewer: Viewer,
  {items, next}: Page<{id: string}>,
): Promise<Page<Post>> => {
  if (items.length === 0) {
    return {items: [], next};
  }
  const ids = items.map(({id}) => id);
  const rows = await ctx.db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .leftJoin('postPhotos', 'postPhotos.postId', 'posts.id')
    .select([
      'posts.id',
      'posts.userId',
      'posts.type',
      'posts.text',
      'posts.sailId',
      'posts.createdAt',
      'users.displayName',
      'users.photoId as avatarId',
      'postPhotos.photoId',
    ])
    .where('posts.id', 'in', ids)
    .orderBy('postPhotos.position')
    .execute();
  const sails = await sailsSeenBy(ctx, viewer.id, [
    ...new Set(rows.flatMap(({sailId}) => sailId ?? [])),
  ]);

  const posts = new Map<string, Post>();
  for (const {displayName, avatarId, photoId, ...row} of rows) {
    const sail = row.sailId === null ? null : sails.get(row.sailId);
    // A sail that is missing has been withdrawn since the page was chosen.
    if (sail !== undefined) {
      const post: Post = posts.get(row.id) ?? {
        ...row,
        author: toSailor(viewer, {
          id: row.userId,
          displayName,
          photoId: avatarId,
        }),
        photoUrls: [],
        sail,
      };
      if (photoId) {
        post.photoUrls.push(viewer.photoUrl(photoId));
      }
      posts.set(row.id, post);
    }
  }
  return {items: ids.flatMap(id => posts.get(id) ?? []), next};
};

export const findPost = async (ctx: Context, viewer: Viewer, id: string) => {
  const items = await visiblePosts(ctx.db, viewer.id)
    .where('posts.id', '=', id)
    .execute();
  return orNotFound(
    (await showPosts(ctx, viewer, {items, next: null})).items[0],
  );
};

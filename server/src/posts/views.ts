import {sql} from 'kysely';
import type {Post} from '@sailtrack/core/api/social';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import {prepared} from '../database/prepared';
import type {Viewer} from '../http/types';
import {sailsSeenBy} from '../sails/views';

const readPosts = prepared((db, ...ids: string[]) =>
  db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.userId')
    .select([
      'posts.id',
      'posts.userId',
      'posts.type',
      'posts.text',
      'posts.sailId',
      'posts.createdAt',
      'users.displayName',
      'users.photoId',
      sql<string | null>`(select string_agg("photoId", ' ') from (
        select "photoId" from "postPhotos" where "postId" = posts.id order by position) as photos)`.as(
        'photoIds',
      ),
    ])
    .where('posts.id', 'in', ids),
);

/** Each of these posts as a `Post` in JSON, in two queries however many there are. */
export const postsJson = async (
  ctx: Context,
  viewer: Viewer,
  posts: {id: string}[],
): Promise<string[]> => {
  const ids = posts.map(({id}) => id);
  const rows = ids.length > 0 ? await readPosts(ctx.db, ...ids) : [];
  const sails = await sailsSeenBy(
    ctx,
    viewer.id,
    rows.flatMap(({sailId}) => sailId ?? []),
  );

  const json = new Map<string, string>();
  for (const row of rows) {
    const {id, userId, type, text, sailId, createdAt, displayName, photoId} =
      row;
    const sail = sailId === null ? null : sails.get(sailId);
    // A sail that is missing has been withdrawn since the page was chosen.
    if (sail !== undefined) {
      const post: Omit<Post, 'sail'> = {
        id,
        userId,
        author: toSailor(viewer, {id: userId, displayName, photoId}),
        type,
        text,
        photoUrls: row.photoIds?.split(' ').map(viewer.photoUrl) ?? [],
        sailId,
        createdAt,
      };
      json.set(id, JSON.stringify({...post, sail}));
    }
  }
  return ids.flatMap(id => json.get(id) ?? []);
};

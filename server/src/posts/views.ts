import type {Post} from '@sailtrack/core/api/social';
import {sql} from 'kysely';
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
      'posts.visibility',
      'posts.createdAt',
      'users.displayName',
      'users.photoId',
      sql<string | null>`(select string_agg("photoId", ' ') from (
        select "photoId" from "postPhotos" where "postId" = posts.id order by position) as photos)`.as(
        'photoIds',
      ),
    ])
    .where('posts.id', 'in', ids)
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc'),
);

/** These posts in full, newest first, in two queries however many there are. */
export const toPosts = async (
  ctx: Context,
  viewer: Viewer,
  chosen: {id: string}[],
): Promise<Post[]> => {
  const ids = chosen.map(({id}) => id);
  const rows = ids.length > 0 ? await readPosts(ctx.db, ...ids) : [];
  const sails = await sailsSeenBy(
    ctx,
    viewer.id,
    rows.flatMap(({sailId}) => sailId ?? []),
  );
  return rows.flatMap(row => {
    const {userId, sailId, displayName, photoId} = row;
    const sail = sailId === null ? null : sails.get(sailId);
    // A sail that is missing has been withdrawn since the page was chosen.
    return sail === undefined
      ? []
      : {
          id: row.id,
          userId,
          author: toSailor(viewer, {id: userId, displayName, photoId}),
          type: row.type,
          text: row.text,
          photoUrls: row.photoIds?.split(' ').map(viewer.photoUrl) ?? [],
          sailId,
          sail,
          visibility: row.visibility,
          createdAt: row.createdAt,
        };
  });
};

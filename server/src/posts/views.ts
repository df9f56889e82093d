import type {Post} from '@sailtrack/core/api/social';
import {sql} from 'kysely';
import {toSailor} from '../accounts/queries';
import type {Context} from '../context';
import {prepared} from '../database/prepared';
import type {Viewer} from '../http/types';
import {sailsSeenBy} from '../sails/views';
import {cheeredBy, countFor, type Face, facesFor} from './tally';

const readPosts = prepared((db, viewerId: string, ...ids: string[]) =>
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
      'posts.commentsOff',
      'users.displayName',
      'users.photoId',
      sql<string | null>`(select string_agg("photoId", ' ') from (
        select "photoId" from "postPhotos" where "postId" = posts.id order by position) as photos)`.as(
        'photoIds',
      ),
      countFor(viewerId, 'cheers').as('cheers'),
      countFor(viewerId, 'comments').as('comments'),
      cheeredBy(viewerId).as('cheered'),
      facesFor(db, viewerId).as('faces'),
    ])
    .where('posts.id', 'in', ids)
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc'),
);

export const toCheerers = (viewer: Viewer, faces: string | null) =>
  (JSON.parse(faces ?? '[]') as Face[]).map(([id, displayName, photoId]) =>
    toSailor(viewer, {id, displayName, photoId}),
  );

/** These posts in full, newest first, in two queries however many there are. */
export const toPosts = async (
  ctx: Context,
  viewer: Viewer,
  chosen: {id: string}[],
): Promise<Post[]> => {
  const ids = chosen.map(({id}) => id);
  const rows = ids.length > 0 ? await readPosts(ctx.db, viewer.id, ...ids) : [];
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
          cheers: row.cheers,
          cheered: row.cheered > 0,
          cheerers: toCheerers(viewer, row.faces),
          comments: row.comments,
          commentsOff: row.commentsOff === 1,
        };
  });
};

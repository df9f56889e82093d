import type {Context} from '../context';
import type {Viewer} from '../http/types';

/** The viewer's rows of each social table. Who has blocked or reported them is not theirs to know. */
export const exportSocial = async ({db}: Context, {id}: Viewer) => ({
  posts: await db
    .selectFrom('posts')
    .select(['id', 'type', 'text', 'sailId', 'visibility', 'createdAt'])
    .where('userId', '=', id)
    .orderBy('createdAt')
    .execute(),
  postPhotos: await db
    .selectFrom('postPhotos')
    .innerJoin('posts', 'posts.id', 'postPhotos.postId')
    .selectAll('postPhotos')
    .where('posts.userId', '=', id)
    .execute(),
  deletedPosts: await db
    .selectFrom('deletedPosts')
    .select('id')
    .where('userId', '=', id)
    .execute(),
  follows: await db
    .selectFrom('follows')
    .selectAll()
    .where(({eb}) => eb('followerId', '=', id).or('followeeId', '=', id))
    .execute(),
  blocks: await db
    .selectFrom('blocks')
    .selectAll()
    .where('blockerId', '=', id)
    .execute(),
  reports: await db
    .selectFrom('reports')
    .select([
      'id',
      'reporterId',
      'userId',
      'postId',
      'reason',
      'note',
      'createdAt',
    ])
    .where('reporterId', '=', id)
    .execute(),
});

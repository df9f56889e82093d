import type {Context} from '../context';
import type {Viewer} from '../http/types';

/** The viewer's rows of each social table. Who has blocked or reported them is not theirs to know. */
export const exportSocial = async ({db}: Context, {id}: Viewer) => ({
  posts: await db
    .selectFrom('posts')
    .select([
      'id',
      'type',
      'text',
      'sailId',
      'visibility',
      'commentsOff',
      'createdAt',
    ])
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
  cheers: await db
    .selectFrom('cheers')
    .select(['postId', 'createdAt'])
    .where('userId', '=', id)
    .execute(),
  deletedCheers: await db
    .selectFrom('deletedCheers')
    .select('postId')
    .where('userId', '=', id)
    .execute(),
  comments: await db
    .selectFrom('comments')
    .select(['id', 'postId', 'text', 'at', 'createdAt'])
    .where('userId', '=', id)
    .orderBy('createdAt')
    .execute(),
  deletedComments: await db
    .selectFrom('deletedComments')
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
      'commentId',
      'reason',
      'note',
      'createdAt',
    ])
    .where('reporterId', '=', id)
    .execute(),
});

import {NEUTRAL_NAME, updateUser} from '../accounts/queries';
import {deleteComment} from '../comments/writes';
import type {Context} from '../context';
import {deleteAccount} from '../personalData/deletion';
import {deletePost} from '../posts/writes';
import {closeReports} from '../reports/queries';
import {updateSail} from '../sails/update';
import {readOperands, withServerData} from './operator';

type Table = 'posts' | 'comments' | 'sails' | 'users';
/** Says what it has done. */
type Removal = (ctx: Context, id: string) => Promise<string>;

const ownerOf = async ({db}: Context, table: Table, id: string) => {
  const {ownerId} = await db
    .selectFrom(table)
    .select(`${table === 'users' ? 'id' : 'userId'} as ownerId`)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new Error(`None of the ${table} has the id ${id}.`),
    );
  return ownerId;
};

const REMOVALS: Record<string, Removal> = {
  post: async (ctx, id) => {
    await deletePost(ctx, await ownerOf(ctx, 'posts', id), id);
    await closeReports(ctx, {postId: id, commentId: null});
    return 'The post and its photos are deleted, and its reports closed.';
  },
  comment: async (ctx, id) => {
    await deleteComment(ctx.db, await ownerOf(ctx, 'comments', id), id);
    await closeReports(ctx, {commentId: id});
    return 'The comment is deleted, and its reports closed.';
  },
  // Deleting it here would also erase it from its owner's phone.
  sail: async (ctx, id) => {
    await updateSail(ctx.db, await ownerOf(ctx, 'sails', id), id, {
      visibility: 'private',
    });
    return 'The sail is now private, and so are its posts.';
  },
  profile: async (ctx, id) => {
    await updateUser(ctx, await ownerOf(ctx, 'users', id), {
      displayName: NEUTRAL_NAME,
      photoUrl: null,
    });
    return `The sailor's photo is removed, and their name is now "${NEUTRAL_NAME}".`;
  },
  account: async (ctx, id) => {
    await deleteAccount(ctx, await ownerOf(ctx, 'users', id));
    return 'The account is deleted, with all that it held.';
  },
};

export const run = async (args: string[]) => {
  const {operands, dataDir} = readOperands(args);
  const [kind, id] = operands;
  if (operands.length !== 2 || !Object.hasOwn(REMOVALS, kind)) {
    throw new Error(
      `Name one of ${Object.keys(REMOVALS).join(', ')}, then its id.`,
    );
  }
  await withServerData(dataDir, async ctx =>
    console.log(await REMOVALS[kind](ctx, id)),
  );
};

import {promisify} from 'node:util';
import {deflateRaw, inflateRaw} from 'node:zlib';
import {isoNow} from '@sailtrack/core/time';
import {readZone} from '../accounts/zones';
import type {ChangeTimes} from '../changes';
import type {Context} from '../context';
import type {Db} from '../database';
import {isOnOthersBoat} from '../sails/boat';
import {isSameSecret} from '../secrets';
import {readTies} from './ties';

// A checkpoint is what an account hid at one moment. Its devices keep it, so it outlasts the database.

const idsOf = (rows: {id: string}[]) => rows.map(({id}) => id);

/** A sail that has never been changed is as any backup has it. */
const changedSails = async (db: Db, userId: string) => {
  const sails = await db
    .selectFrom('sails')
    .selectAll()
    .where('userId', '=', userId)
    .where('changeTimes', '!=', '{}')
    .execute();
  return sails.map(sail => {
    const now = {...sail, ...JSON.parse(sail.edits), analysis: null};
    const changeTimes: ChangeTimes = JSON.parse(sail.changeTimes);
    return {
      id: sail.id,
      changeTimes,
      values: Object.fromEntries<unknown>(
        Object.keys(changeTimes).map(field => [field, now[field]]),
      ),
      onOthersBoat: isOnOthersBoat(sail),
    };
  });
};

export const takeCheckpoint = async (
  ctx: Context,
  userId: string,
  sessionId: string,
  /** Of the latest restore, which tells this database's checkpoints from those of the one that was lost. */
  restoredAt: string | null,
) => {
  const {db} = ctx;
  const takenAt = isoNow();
  const user = await db
    .selectFrom('users')
    .select([
      'displayName',
      'approveFollowers',
      'matchPublicSails',
      'zone',
      'changeTimes',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const mine = (
    table: 'sessions' | 'deletedSails' | 'deletedPosts' | 'deletedComments',
  ) => db.selectFrom(table).select('id').where('userId', '=', userId);
  return {
    takenAt,
    restoredAt,
    sessionId,
    sessionIds: idsOf(await mine('sessions').execute()),
    displayName: user.displayName,
    approveFollowers: user.approveFollowers === 1,
    matchPublicSails: user.matchPublicSails === 1,
    zones: readZone(user.zone),
    changeTimes: JSON.parse(user.changeTimes) as ChangeTimes,
    sails: await changedSails(db, userId),
    deletedSailIds: idsOf(await mine('deletedSails').execute()),
    posts: await db
      .selectFrom('posts')
      .select(['id', 'visibility', 'commentsOff', 'changeTimes'])
      .where('userId', '=', userId)
      .execute(),
    deletedPostIds: idsOf(await mine('deletedPosts').execute()),
    deletedCommentIds: idsOf(await mine('deletedComments').execute()),
    uncheeredPostIds: idsOf(
      await db
        .selectFrom('deletedCheers')
        .select('postId as id')
        .where('userId', '=', userId)
        .execute(),
    ),
    blockedIds: idsOf(
      await db
        .selectFrom('blocks')
        .select('blockedId as id')
        .where('blockerId', '=', userId)
        .execute(),
    ),
    ties: (await readTies(ctx, userId)).map(({key}) => key),
  };
};

export type Checkpoint = Awaited<ReturnType<typeof takeCheckpoint>>;

/** Raise the number when `Checkpoint` changes. One of another then counts as none, which releases nothing. */
const purposeFor = (userId: string) => `checkpoint 2 ${userId}`;

export const sealCheckpoint = async (
  {sign}: Context,
  userId: string,
  checkpoint: Checkpoint,
) => {
  const packed = await promisify(deflateRaw)(JSON.stringify(checkpoint));
  const text = packed.toString('base64url');
  return `${text}.${sign(purposeFor(userId), text)}`;
};

/** `null` for one that this server did not give to this account. */
export const openCheckpoint = async (
  {sign}: Context,
  userId: string,
  sealed: string,
): Promise<Checkpoint | null> => {
  const [text, signature = ''] = sealed.split('.', 2);
  if (!isSameSecret(signature, sign(purposeFor(userId), text))) {
    return null;
  }
  const json = await promisify(inflateRaw)(Buffer.from(text, 'base64url'));
  return JSON.parse(json.toString());
};

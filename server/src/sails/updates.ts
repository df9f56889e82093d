import type {SailUpdates} from '@sailtrack/core/api/sails';
import {restoredAtMs} from '../backup/restored';
import type {Context} from '../context';
import type {Db} from '../database';
import {LISTED_COLUMNS, selectSails} from './selection';
import {toSails} from './views';

const PAGE_SIZE = 100;

const allIds = async (db: Db, userId: string) => {
  const sails = await db
    .selectFrom('sails')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  return sails.map(({id}) => id);
};

export const sailUpdates = async (
  ctx: Context,
  userId: string,
  since: number,
): Promise<SailUpdates> => {
  const {db} = ctx;
  // Read first, so that a change made between the next two queries is left for the next call.
  const {sailsRevision} = await db
    .selectFrom('users')
    .select('sailsRevision')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const restoredAt = await restoredAtMs(db);
  const rows = await selectSails(db, userId)
    .select([...LISTED_COLUMNS, 'sails.revision'])
    .where('sails.userId', '=', userId)
    .where('sails.revision', '>', since)
    .where('sails.revision', '<=', sailsRevision)
    .orderBy('sails.revision')
    .limit(PAGE_SIZE)
    .execute();
  const revision =
    rows[PAGE_SIZE - 1]?.revision ?? Math.max(sailsRevision, restoredAt);
  const deleted = await db
    .selectFrom('deletedSails')
    .select('id')
    .where('userId', '=', userId)
    .where('revision', '>', since)
    .where('revision', '<=', revision)
    .execute();
  return {
    sails: await toSails(ctx, userId, rows),
    deletedIds: deleted.map(({id}) => id),
    ...(since < restoredAt && {idsAfterRestore: await allIds(db, userId)}),
    revision,
    more: revision < sailsRevision,
  };
};

import {isoNow} from '@sailtrack/core/time';
import {requireVisibleUser} from '../access';
import {lockUser} from '../accounts/queries';
import type {Db} from '../database';
import {ApiError, orNotFound} from '../errors';

/** Changes between two sailors take turns, so that no follow slips in beside a block. */
const between = <Result>(
  db: Db,
  ids: [string, string],
  change: (trx: Db) => Promise<Result>,
) => {
  if (ids[0] === ids[1]) {
    throw new ApiError('invalid_request', 'That is your own account.');
  }
  return db.transaction().execute(async trx => {
    for (const id of ids.toSorted()) {
      await lockUser(trx, id);
    }
    return change(trx);
  });
};

export const follow = (db: Db, followerId: string, followeeId: string) =>
  between(db, [followerId, followeeId], async trx => {
    const {approveFollowers} = await requireVisibleUser(
      trx,
      followerId,
      followeeId,
    );
    const {status} = await trx
      .insertInto('follows')
      .values({
        followerId,
        followeeId,
        status: approveFollowers ? 'pending' : 'accepted',
        createdAt: isoNow(),
      })
      .onConflict(conflict =>
        conflict.columns(['followerId', 'followeeId']).doUpdateSet(({ref}) => ({
          status: approveFollowers ? ref('follows.status') : 'accepted',
        })),
      )
      .returning('status')
      .executeTakeFirstOrThrow();
    return status;
  });

export const approveFollow = async (
  db: Db,
  followerId: string,
  followeeId: string,
) =>
  orNotFound(
    await db
      .updateTable('follows')
      .set({status: 'accepted'})
      .where('followerId', '=', followerId)
      .where('followeeId', '=', followeeId)
      .returning('status')
      .executeTakeFirst(),
  );

/** Ends a follow, or a request for one. */
export const endFollow = (db: Db, followerId: string, followeeId: string) =>
  db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();

const putAshore = (db: Db, userId: string, ownerId: string) =>
  db
    .deleteFrom('crew')
    .where('userId', '=', userId)
    .where(
      'boatId',
      'in',
      db.selectFrom('boats').select('id').where('ownerId', '=', ownerId),
    )
    .execute();

/** Ends every tie between the two. */
export const block = (db: Db, blockerId: string, blockedId: string) =>
  between(db, [blockerId, blockedId], async trx => {
    await trx
      .insertInto('blocks')
      .values({blockerId, blockedId, createdAt: isoNow()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await endFollow(trx, blockerId, blockedId);
    await endFollow(trx, blockedId, blockerId);
    await putAshore(trx, blockerId, blockedId);
    await putAshore(trx, blockedId, blockerId);
  });

export const unblock = (db: Db, blockerId: string, blockedId: string) =>
  db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();

import {isoNow} from '@sailtrack/core/time';
import {notBlocked, requireBoatAboard, requireVisibleUser} from '../access';
import {betweenSailors} from '../accounts/queries';
import {noteCirclesForCrew} from '../accounts/zones';
import type {Db} from '../database';
import {ApiError} from '../errors';
import {notify} from '../notices/notify';
import {requireOwnBoat} from './queries';

export const selectCrew = (db: Db, viewerId: string, boatId: string) =>
  db
    .selectFrom('crew')
    .innerJoin('users', 'users.id', 'crew.userId')
    .select(['users.id', 'users.displayName', 'users.photoId', 'crew.addedAt'])
    .where('crew.boatId', '=', boatId)
    .where(notBlocked(viewerId, 'users.id'));

export const addCrew = (
  db: Db,
  ownerId: string,
  boatId: string,
  userId: string,
) =>
  betweenSailors(db, [ownerId, userId], async trx => {
    await requireOwnBoat(trx, ownerId, boatId);
    await requireVisibleUser(trx, ownerId, userId);
    const added = await trx
      .insertInto('crew')
      .values({boatId, userId, addedAt: isoNow()})
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .execute();
    await notify(
      trx,
      added.map(row => row.userId),
      {kind: 'crew', sailorId: ownerId, boatId},
    );
    await noteCirclesForCrew(trx, ownerId);
  });

/** The owner removes anyone; a crew member can only leave. */
export const removeCrew = async (
  db: Db,
  viewerId: string,
  boatId: string,
  userId: string,
) => {
  const {ownerId} = await requireBoatAboard(db, viewerId, boatId);
  if (viewerId !== ownerId && viewerId !== userId) {
    throw new ApiError('forbidden', 'Only the owner removes other crew.');
  }
  await db
    .deleteFrom('crew')
    .where('boatId', '=', boatId)
    .where('userId', '=', userId)
    .execute();
};

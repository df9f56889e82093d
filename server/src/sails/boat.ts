import {findBoatAboard} from '../access';
import type {Db} from '../database';

/**
 * How a sail records the boat that it names. A sail may be uploaded days late, by which time the
 * boat is gone or the sailor has left it: the link is then dropped, but not its owner's zone.
 */
export const boatColumns = async (
  db: Db,
  userId: string,
  boatId: string | null,
) => {
  if (boatId === null) {
    return {boatId, boatOwnerId: null, sailNumber: null};
  }
  const boat = await findBoatAboard(db, userId, boatId);
  if (boat) {
    return {boatId, boatOwnerId: boat.ownerId, sailNumber: boat.sailNumber};
  }
  const former = await db
    .selectFrom('crewHistory')
    .select('ownerId')
    .where('userId', '=', userId)
    .where('boatId', '=', boatId)
    .executeTakeFirst();
  return {boatId: null, boatOwnerId: former?.ownerId ?? null, sailNumber: null};
};

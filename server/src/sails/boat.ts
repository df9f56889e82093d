import {findBoatAboard} from '../access';
import {circlesOf} from '../accounts/zones';
import type {Db} from '../database';
import {sha256Hex} from '../secrets';

const NO_BOAT = {
  boatId: null,
  boatOwnerId: null,
  keptCircles: null,
  sailNumber: null,
};

/**
 * How a sail records the boat that it names. A sail may be uploaded days late, by which time the
 * boat is gone or the sailor has left it: the link is then dropped, but its berth stays hidden.
 */
export const boatColumns = async (
  db: Db,
  userId: string,
  boatId: string | null,
) => {
  if (boatId === null) {
    return NO_BOAT;
  }
  const boat = await findBoatAboard(db, userId, boatId);
  if (boat) {
    return {
      ...NO_BOAT,
      boatId,
      boatOwnerId: boat.ownerId,
      sailNumber: boat.sailNumber,
    };
  }
  const former = await db
    .selectFrom('crewCircles')
    .select('circles')
    .where('userId', '=', userId)
    .where('boatHash', '=', sha256Hex(boatId))
    .executeTakeFirst();
  return {...NO_BOAT, keptCircles: former?.circles ?? null};
};

/** Someone else's zones cut it too, even if the boat has gone. */
export const isOnOthersBoat = (sail: {
  userId: string;
  boatOwnerId: string | null;
  keptCircles: string | null;
}) => !!sail.keptCircles || (sail.boatOwnerId ?? sail.userId) !== sail.userId;

/** Before an owner's account goes: the crew's sails stay cut as they are, by a circle that names no one. */
export const keepBerthHidden = async (db: Db, ownerId: string) => {
  const owner = await db
    .selectFrom('users')
    .select('zone')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('sails')
    .set({keptCircles: JSON.stringify(circlesOf(owner.zone))})
    .where('boatOwnerId', '=', ownerId)
    .execute();
};

import type {Circle} from '@sailtrack/core/privacy';
import type {GuardedBoat} from '../access';
import {circlesOf} from '../accounts/zones';
import type {Db} from '../database';
import {isOneOf} from '../database/isOneOf';

export const peopleOf = ({ownerId, circlesBySender}: GuardedBoat) => [
  ownerId,
  ...circlesBySender.keys(),
];

/** The privacy zones that bear on a race, as they are now. Each user's are read once. */
export const createZoneReader = (db: Db) => {
  const zones = new Map<string, string | null>();

  /** As stored, or `null` for a deleted account. */
  const read = async (userIds: string[]) => {
    const missing = userIds.filter(id => !zones.has(id));
    if (missing.length > 0) {
      const users = await db
        .selectFrom('users')
        .select(['id', 'zone'])
        .where(isOneOf(db, 'id', missing))
        .execute();
      missing.forEach(id => zones.set(id, null));
      users.forEach(({id, zone}) => zones.set(id, zone));
    }
    return userIds.map(id => zones.get(id) ?? null);
  };

  const guard = async (
    ownerId: string,
    senderIds: string[],
  ): Promise<GuardedBoat> => {
    const circlesBySender = new Map<string, Circle[]>();
    for (const id of new Set(senderIds)) {
      circlesBySender.set(id, circlesOf(...(await read([id, ownerId]))));
    }
    return {ownerId, circlesBySender};
  };

  return {read, guard};
};

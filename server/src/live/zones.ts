import type {Circle} from '@sailtrack/core/privacy';
import {type GuardedBoat, notHeld} from '../access';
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

  /** As stored, or `null` for an account that is deleted or held. */
  const read = async (userIds: string[]) => {
    const missing = userIds.filter(id => !zones.has(id));
    if (missing.length > 0) {
      const users = await db
        .selectFrom('users')
        .select(['id', 'zone'])
        .where(isOneOf(db, 'id', missing))
        .where(notHeld('users.id'))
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
    const circlesBySender = new Map<string, Circle[] | null>();
    for (const id of new Set(senderIds)) {
      const both = await read([id, ownerId]);
      circlesBySender.set(id, both.includes(null) ? null : circlesOf(...both));
    }
    return {ownerId, circlesBySender};
  };

  return {read, guard};
};

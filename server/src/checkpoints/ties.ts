import {isoTime} from '@sailtrack/core/time';
import {deleteBoat} from '../boats/queries';
import type {Context} from '../context';
import {endFollow} from '../follows/queries';
import {removeFromReplay} from '../live/removal';

/** Something of an account's whose removal leaves no record: it shows only by its absence from a checkpoint. */
interface Tie {
  key: string;
  /** When the server took it in. */
  since: string;
  end: () => Promise<unknown>;
}

type TieReader = (ctx: Context, userId: string) => Promise<Tie[]>;

export const followers: TieReader = async ({db}, userId) => {
  const rows = await db
    .selectFrom('follows')
    .select(['followerId', 'createdAt'])
    .where('followeeId', '=', userId)
    .where('status', '=', 'accepted')
    .execute();
  return rows.map(({followerId, createdAt}) => ({
    key: `follower ${followerId}`,
    since: createdAt,
    end: () => endFollow(db, followerId, userId),
  }));
};

/** On the account's boats, and its own on others'. */
const crewPlaces: TieReader = async ({db}, userId) => {
  const owned = db
    .selectFrom('boats')
    .select('id')
    .where('ownerId', '=', userId);
  const rows = await db
    .selectFrom('crew')
    .selectAll()
    .where(eb => eb('userId', '=', userId).or('boatId', 'in', owned))
    .execute();
  return rows.map(({addedAt, ...place}) => ({
    key: `crew ${place.boatId} ${place.userId}`,
    since: addedAt,
    end: () =>
      db
        .deleteFrom('crew')
        .where(({and}) => and(place))
        .execute(),
  }));
};

/** Those that the account sent, and all of its boats'. One begun again after a removal has a later first time. */
export const liveTracks: TieReader = async ({db}, userId) => {
  const tracks = db
    .selectFrom('registrations as entry')
    .innerJoin('positions', join =>
      join
        .onRef('positions.eventId', '=', 'entry.eventId')
        .onRef('positions.boatId', '=', 'entry.boatId'),
    )
    .select(({fn}) => [
      'entry.eventId',
      'entry.boatId',
      'heardAt',
      'senderId',
      fn.min('t').as('firstT'),
    ])
    .groupBy(['entry.eventId', 'entry.boatId', 'heardAt', 'senderId']);
  const owned = db
    .selectFrom('boats')
    .select('id')
    .where('ownerId', '=', userId);
  const rows = await tracks
    .where('senderId', '=', userId)
    .union(tracks.where('entry.boatId', 'in', owned))
    .execute();
  return rows.map(({eventId, boatId, heardAt, senderId, firstT}) => ({
    key: `track ${eventId} ${boatId} ${senderId} ${firstT}`,
    since: isoTime(heardAt),
    end: () => removeFromReplay(db, senderId, eventId, boatId),
  }));
};

const boats: TieReader = async (ctx, userId) => {
  const rows = await ctx.db
    .selectFrom('boats')
    .select(['id', 'createdAt'])
    .where('ownerId', '=', userId)
    .execute();
  return rows.map(({id, createdAt}) => ({
    key: `boat ${id}`,
    since: createdAt,
    end: () => deleteBoat(ctx, userId, id),
  }));
};

export const readTies: TieReader = async (ctx, userId) => {
  const kinds = [followers, crewPlaces, liveTracks, boats];
  return (await Promise.all(kinds.map(read => read(ctx, userId)))).flat();
};

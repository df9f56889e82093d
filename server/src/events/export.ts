import type {Db} from '../database';

/** A user's part in clubs and races, by table. */
export const exportRacing = async (db: Db, userId: string) => ({
  clubAdmins: await db
    .selectFrom('clubAdmins')
    .innerJoin('clubs', 'clubs.id', 'clubAdmins.clubId')
    .select(['clubId', 'name as clubName'])
    .where('userId', '=', userId)
    .execute(),
  registrations: await db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('boats', 'boats.id', 'registrations.boatId')
    .select([
      'eventId',
      'events.name as eventName',
      'boatId',
      'registrations.status',
      'registrations.createdAt',
    ])
    .where(({or, eb}) =>
      or([eb('userId', '=', userId), eb('ownerId', '=', userId)]),
    )
    .execute(),
  results: await db
    .selectFrom('resultNames')
    .innerJoin('results', 'results.id', 'resultNames.resultId')
    .innerJoin('events', 'events.id', 'results.eventId')
    .select([
      'eventId',
      'name as eventName',
      'boatId',
      'boatName',
      'sailNumber',
      'place',
      'elapsedS',
      'code',
    ])
    .where('ownerId', '=', userId)
    .execute(),
  positions: await db
    .selectFrom('positions')
    .select(['eventId', 'boatId', 't', 'lat', 'lon', 'sogKn', 'cogDeg'])
    .where('senderId', '=', userId)
    .orderBy('t')
    .execute(),
});

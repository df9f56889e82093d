import type {
  Registration,
  RegistrationChanges,
} from '@sailtrack/core/api/registrations';
import {type EventStatus, MAX_EVENT_BOATS} from '@sailtrack/core/limits';
import {isOpen} from '@sailtrack/core/race';
import {isoNow} from '@sailtrack/core/time';
import {sql, type SqlBool} from 'kysely';
import {
  findBoatAboard,
  isAboard,
  isClubAdmin,
  joiningVisibleTo,
} from '../access';
import type {Db} from '../database';
import {toFlag} from '../database/columns';
import {isOneOf} from '../database/isOneOf';
import {ApiError, notFound, orNotFound} from '../errors';
import {notifyAboard, retract} from '../notices/notify';

interface EventState {
  id: string;
  clubId: string;
  status: EventStatus;
}

const selectRegistrations = (db: Db, viewerId: string) =>
  db
    .selectFrom('registrations')
    .innerJoin('boats', 'boats.id', 'registrations.boatId')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .innerJoin('users', 'users.id', 'boats.ownerId')
    .select([
      'eventId',
      'boatId',
      'userId',
      'registrations.status',
      'boats.name as boatName',
      'className',
      'sailNumber',
      'displayName as ownerName',
      sql<SqlBool>`(positions > 0 and ${joiningVisibleTo(viewerId)})`.as(
        'tracked',
      ),
    ])
    .orderBy('registrations.createdAt')
    .orderBy('boatId');

const list = async (
  query: ReturnType<typeof selectRegistrations>,
): Promise<Registration[]> =>
  (await query.execute()).map(row => ({
    ...row,
    tracked: !!row.tracked,
  }));

export const listRegistrations = (db: Db, userId: string, eventId: string) =>
  list(selectRegistrations(db, userId).where('eventId', '=', eventId));

export const registrationsAboard = (
  db: Db,
  userId: string,
  eventIds: string[],
) =>
  list(
    selectRegistrations(db, userId)
      .where(isOneOf(db, 'eventId', eventIds))
      .where(isAboard(userId)),
  );

const findRegistration = async (
  db: Db,
  userId: string,
  eventId: string,
  boatId: string,
) =>
  orNotFound(
    (
      await list(
        selectRegistrations(db, userId)
          .where('eventId', '=', eventId)
          .where('boatId', '=', boatId),
      )
    )[0],
  );

const requireOpen = ({status}: EventState) => {
  if (!isOpen(status)) {
    throw new ApiError('registration_closed', 'The race is over.');
  }
};

/** A repeat changes nothing, and a withdrawn boat waits for acceptance again. */
export const register = async (
  db: Db,
  userId: string,
  event: EventState,
  boatId: string,
) => {
  requireOpen(event);
  const {others} = await db
    .selectFrom('registrations')
    .select(({fn}) => fn.countAll<number>().as('others'))
    .where('eventId', '=', event.id)
    .where('boatId', '!=', boatId)
    .executeTakeFirstOrThrow();
  if (others >= MAX_EVENT_BOATS) {
    throw new ApiError(
      'limit_reached',
      `An event takes ${MAX_EVENT_BOATS} boats.`,
    );
  }
  const entry = {userId, status: 'pending'} as const;
  await db
    .insertInto('registrations')
    .values({
      ...entry,
      eventId: event.id,
      boatId,
      retired: 0,
      heardAt: 0,
      lastT: 0,
      positions: 0,
      removals: 0,
      createdAt: isoNow(),
    })
    .onConflict(conflict =>
      conflict
        .columns(['eventId', 'boatId'])
        .doUpdateSet(entry)
        .where('registrations.status', '=', 'withdrawn'),
    )
    .execute();
  return findRegistration(db, userId, event.id, boatId);
};

/** Those aboard hear of the club's decision, while it stands. Their own withdrawal is no news. */
const tellOfEntry = async (
  db: Db,
  userId: string,
  {eventId, boatId, status}: Registration,
) => {
  const fact = {kind: 'entry', eventId, boatId} as const;
  await retract(db, fact);
  if (
    status === 'accepted' ||
    (status === 'withdrawn' && !(await findBoatAboard(db, userId, boatId)))
  ) {
    await notifyAboard(db, userId, fact);
  }
};

/** Admins may set anything. Those aboard may withdraw and retire, until the race is over. */
export const updateRegistration = async (
  db: Db,
  userId: string,
  event: EventState,
  boatId: string,
  {status, retired}: RegistrationChanges,
) => {
  if (!(await isClubAdmin(db, userId, event.clubId))) {
    if (!(await findBoatAboard(db, userId, boatId))) {
      throw notFound();
    }
    if (status && status !== 'withdrawn') {
      throw new ApiError('forbidden', "Only the club's admins accept boats.");
    }
    requireOpen(event);
  }
  const before = await findRegistration(db, userId, event.id, boatId);
  await db
    .updateTable('registrations')
    .set(({ref}) => ({
      status: status ?? ref('status'),
      retired: retired === undefined ? ref('retired') : toFlag(retired),
    }))
    .where('eventId', '=', event.id)
    .where('boatId', '=', boatId)
    .execute();
  const after = await findRegistration(db, userId, event.id, boatId);
  if (after.status !== before.status) {
    await tellOfEntry(db, userId, after);
  }
  return after;
};

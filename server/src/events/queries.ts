import {randomUUID} from 'node:crypto';
import type {Page} from '@sailtrack/core/api/common';
import type {
  CalendarQuery,
  MyEvent,
  NewEvent,
  RaceEvent,
} from '@sailtrack/core/api/events';
import {type Layout, STILL_UPCOMING_MS} from '@sailtrack/core/race';
import {isoNow} from '@sailtrack/core/time';
import {type Selectable, sql} from 'kysely';
import {isAboard} from '../access';
import {requireAdmin} from '../clubs/queries';
import type {Db} from '../database';
import type {EventTables, Move} from '../database/tables/events';
import {orNotFound} from '../errors';
import {fetchPage, mapPage} from '../http/paging';
import {registrationsAboard} from './registrations';

/** A season of racing, so that the phone has it all from one request. */
const MY_EVENTS_A_PAGE = 200;

const selectEvents = (db: Db) =>
  db
    .selectFrom('events')
    .innerJoin('clubs', 'clubs.id', 'events.clubId')
    .selectAll('events')
    .select('clubs.name as clubName');

export const movesOf = (event: {earlierLayouts: string}): Move[] =>
  JSON.parse(event.earlierLayouts);

export const toEvent = (
  row: Selectable<EventTables['events']> & {clubName: string},
): RaceEvent => ({
  id: row.id,
  clubId: row.clubId,
  clubName: row.clubName,
  name: row.name,
  startsAt: row.startsAt,
  status: row.status,
  ...(JSON.parse(row.layout) as Layout),
  shortenedAtMark: row.shortenedAtMark,
  earlierLayouts: movesOf(row).flatMap(
    ({startLine, marks, finishLine, until}) =>
      until ? {startLine, marks, finishLine, until} : [],
  ),
});

export const requireEventRow = async (db: Db, id: string) =>
  orNotFound(
    await selectEvents(db).where('events.id', '=', id).executeTakeFirst(),
  );

export const requireEventAsAdmin = async (
  db: Db,
  userId: string,
  id: string,
) => {
  const event = await requireEventRow(db, id);
  await requireAdmin(db, userId, event.clubId);
  return event;
};

/** Returns the new event's id. */
export const createEvent = async (
  db: Db,
  clubId: string,
  {name, startsAt, startLine = null, marks = [], finishLine = null}: NewEvent,
) => {
  const id = randomUUID();
  await db
    .insertInto('events')
    .values({
      id,
      clubId,
      name,
      startsAt,
      status: 'scheduled',
      layout: JSON.stringify({startLine, marks, finishLine}),
      earlierLayouts: '[]',
      courseVersion: 0,
      correctedVersion: 0,
    })
    .execute();
  return id;
};

/** Adds what the user has to do with each event. */
const asSeenBy = async (
  db: Db,
  userId: string,
  events: RaceEvent[],
): Promise<MyEvent[]> => {
  const mine = await registrationsAboard(
    db,
    userId,
    events.map(({id}) => id),
  );
  const myClubs = await db
    .selectFrom('clubAdmins')
    .select('clubId')
    .where('userId', '=', userId)
    .execute();
  return events.map(event => ({
    ...event,
    isAdmin: myClubs.some(({clubId}) => clubId === event.clubId),
    myRegistrations: mine.filter(({eventId}) => eventId === event.id),
  }));
};

export const findEvent = async (db: Db, userId: string, id: string) =>
  (await asSeenBy(db, userId, [toEvent(await requireEventRow(db, id))]))[0];

const calendar = async (
  db: Db,
  userId: string,
  events: ReturnType<typeof selectEvents>,
  {when, cursor, size}: CalendarQuery & {size?: number},
): Promise<Page<MyEvent>> => {
  const isUpcoming = sql<boolean>`(events.status = 'live' or (
    events.status = 'scheduled' and events."startsAt" > ${isoNow(-STILL_UPCOMING_MS)}))`;
  const page = await fetchPage(
    when
      ? events.where(
          when === 'past' ? sql<boolean>`not ${isUpcoming}` : isUpcoming,
        )
      : events,
    {
      by: ['events.startsAt', 'events.id'],
      direction: when === 'upcoming' ? 'asc' : 'desc',
      cursor,
      size,
    },
  );
  return {
    ...page,
    items: await asSeenBy(db, userId, mapPage(page, toEvent).items),
  };
};

export const clubCalendar = (
  db: Db,
  userId: string,
  clubId: string,
  query: CalendarQuery,
) => calendar(db, userId, selectEvents(db).where('clubId', '=', clubId), query);

/** Events for which a boat that the user owns or crews is registered. */
export const myCalendar = (db: Db, userId: string, query: CalendarQuery) =>
  calendar(
    db,
    userId,
    selectEvents(db).where(
      'events.id',
      'in',
      db
        .selectFrom('registrations')
        .innerJoin('boats', 'boats.id', 'registrations.boatId')
        .select('eventId')
        .where('registrations.status', '!=', 'withdrawn')
        .where(isAboard(userId)),
    ),
    {...query, size: MY_EVENTS_A_PAGE},
  );

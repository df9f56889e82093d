import {randomUUID} from 'node:crypto';
import type {Club, ClubPage} from '@sailtrack/core/api/clubs';
import type {Page} from '@sailtrack/core/api/common';
import {foldName} from '@sailtrack/core/text';
import {isClubAdmin, sailorVisibleTo} from '../access';
import {toSailor} from '../accounts/queries';
import {type Db, lockRows} from '../database';
import {isOneOf} from '../database/isOneOf';
import {isLike} from '../database/like';
import {ApiError, orNotFound} from '../errors';
import {fetchPage, mapPage} from '../http/paging';
import type {Viewer} from '../http/types';

const selectClub = (db: Db, id: string) =>
  db.selectFrom('clubs').select(['id', 'name']).where('id', '=', id);

export const requireClub = async (db: Db, id: string) =>
  orNotFound(await selectClub(db, id).executeTakeFirst());

export const requireAdmin = async (db: Db, userId: string, clubId: string) => {
  if (!(await isClubAdmin(db, userId, clubId))) {
    await requireClub(db, clubId);
    throw new ApiError('forbidden', "Only the club's admins can do that.");
  }
};

export const addAdmin = (db: Db, clubId: string, userId: string) =>
  db
    .insertInto('clubAdmins')
    .values({clubId, userId})
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const removeAdmin = (db: Db, clubId: string, userId: string) =>
  db.transaction().execute(async trx => {
    await selectClub(trx, clubId).$call(lockRows(trx)).execute();
    await trx
      .deleteFrom('clubAdmins')
      .where('clubId', '=', clubId)
      .where('userId', '=', userId)
      .execute();
    await trx
      .selectFrom('clubAdmins')
      .select('userId')
      .where('clubId', '=', clubId)
      .executeTakeFirstOrThrow(
        () => new ApiError('last_admin', 'A club needs at least one admin.'),
      );
  });

/** Returns the new club's id. */
export const createClub = (db: Db, adminId: string, name: string) =>
  db.transaction().execute(async trx => {
    const id = randomUUID();
    await trx
      .insertInto('clubs')
      .values({id, name, searchName: foldName(name)})
      .execute();
    await addAdmin(trx, id, adminId);
    return id;
  });

const adminsOf = (db: Db, viewerId: string, clubIds: string[]) =>
  db
    .selectFrom('clubAdmins')
    .innerJoin('users', 'users.id', 'clubAdmins.userId')
    .select(['clubId', 'users.id', 'displayName', 'photoId'])
    .where(isOneOf(db, 'clubId', clubIds))
    .where(sailorVisibleTo(viewerId, 'users.id'))
    .orderBy('searchName')
    .execute();

export const findClub = async (
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<ClubPage> => {
  const club = await requireClub(db, id);
  const admins = await adminsOf(db, viewer.id, [id]);
  return {
    ...club,
    adminIds: admins.map(admin => admin.id),
    admins: admins.map(admin => toSailor(viewer, admin)),
  };
};

export const searchClubs = async (
  db: Db,
  viewerId: string,
  {q = '', cursor}: {q?: string; cursor?: string},
): Promise<Page<Club>> => {
  const page = await fetchPage(
    db
      .selectFrom('clubs')
      .select(['id', 'name'])
      .where(isLike('searchName', '%?%', foldName(q))),
    {by: ['searchName', 'id'], direction: 'asc', cursor},
  );
  const admins = await adminsOf(
    db,
    viewerId,
    page.items.map(({id}) => id),
  );
  return mapPage(page, ({id, name}) => ({
    id,
    name,
    adminIds: admins.filter(({clubId}) => clubId === id).map(admin => admin.id),
  }));
};

import {randomUUID} from 'node:crypto';
import type {
  ChecklistItem,
  ChecklistTick,
  NewChecklistItem,
} from '@sailtrack/core/api/boats';
import {isoNow} from '@sailtrack/core/time';
import type {InferResult} from 'kysely';
import {notBlocked} from '../access';
import {newerChanges} from '../changes';
import {type Db, lockRows} from '../database';
import {toFlag} from '../database/columns';
import {ApiError, orNotFound} from '../errors';
import {fetchPage, mapPage} from '../http/paging';

// The routes have already checked that the caller is aboard.

const CHECKLIST_PAGE_SIZE = 500;

interface ItemKey {
  boatId: string;
  id: string;
}

const selectItems = (db: Db, viewerId: string, boatId: string) =>
  db
    .selectFrom('checklistItems as items')
    .leftJoin('users', join =>
      join
        .onRef('users.id', '=', 'items.doneBy')
        .on(notBlocked(viewerId, 'users.id')),
    )
    .selectAll('items')
    .select('users.displayName as doneByName')
    .where('items.boatId', '=', boatId)
    .where('items.text', 'is not', null)
    .$narrowType<{text: string}>();

type ItemRow = InferResult<ReturnType<typeof selectItems>>[number];

const toItem = (row: ItemRow): ChecklistItem => ({
  ...row,
  done: row.done === 1,
});

const findItem = async (db: Db, viewerId: string, {boatId, id}: ItemKey) => {
  const row = await selectItems(db, viewerId, boatId)
    .where('items.id', '=', id)
    .executeTakeFirst();
  return row && toItem(row);
};

export const listItems = async (
  db: Db,
  viewerId: string,
  boatId: string,
  cursor?: string,
) =>
  mapPage(
    await fetchPage(selectItems(db, viewerId, boatId), {
      by: ['items.createdAt', 'items.id'],
      direction: 'asc',
      size: CHECKLIST_PAGE_SIZE,
      cursor,
    }),
    toItem,
  );

export const addItem = async (
  db: Db,
  userId: string,
  boatId: string,
  {id = randomUUID(), text}: NewChecklistItem,
) => {
  const now = isoNow();
  await db
    .insertInto('checklistItems')
    .values({
      boatId,
      id,
      text,
      done: 0,
      createdBy: userId,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const item = await findItem(db, userId, {boatId, id});
  if (!item) {
    throw new ApiError('deleted', 'That item has been deleted.');
  }
  return item;
};

export const tickItem = (
  db: Db,
  userId: string,
  key: ItemKey,
  tick: ChecklistTick,
) =>
  db.transaction().execute(async trx => {
    const item = orNotFound(
      await trx
        .selectFrom('checklistItems')
        .select('changeTimes')
        .where(({and}) => and(key))
        .$call(lockRows(trx))
        .executeTakeFirst(),
    );
    const {changes, changeTimes} = newerChanges(item.changeTimes, tick);
    if (changes.done !== undefined) {
      await trx
        .updateTable('checklistItems')
        .set({
          done: toFlag(changes.done),
          doneBy: changes.done ? userId : null,
          changeTimes,
          updatedAt: isoNow(),
        })
        .where(({and}) => and(key))
        .execute();
    }
    return orNotFound(await findItem(trx, userId, key));
  });

export const deleteItem = (db: Db, key: ItemKey) =>
  db
    .updateTable('checklistItems')
    .set({text: null, createdBy: null, doneBy: null, updatedAt: isoNow()})
    .where(({and}) => and(key))
    .execute();

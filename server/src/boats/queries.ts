import {randomUUID} from 'node:crypto';
import type {Boat, BoatChanges, NewBoat} from '@sailtrack/core/api/boats';
import {foldCode} from '@sailtrack/core/text';
import {isoNow} from '@sailtrack/core/time';
import type {Selectable} from 'kysely';
import {isAboard, sailorVisibleTo} from '../access';
import {newerChanges} from '../changes';
import type {Context} from '../context';
import {type Db, lockRows} from '../database';
import type {BoatTables} from '../database/tables/boats';
import {orNotFound} from '../errors';
import type {Viewer} from '../http/types';
import {removeUnusedPhotos} from '../media/photos';
import {ownPhotoId} from '../media/queries';

export const toBoat = (
  viewer: Viewer,
  boat: Selectable<BoatTables['boats']>,
): Boat => ({
  id: boat.id,
  ownerId: boat.ownerId,
  name: boat.name,
  className: boat.className,
  sailNumber: boat.sailNumber,
  photoUrl: viewer.photoUrl(boat.photoId),
  createdAt: boat.createdAt,
});

/** A boat's name, class, number and photo are as public as its owner's profile. */
export const selectBoats = (db: Db, viewerId: string) =>
  db
    .selectFrom('boats')
    .selectAll()
    .where(({or}) =>
      or([sailorVisibleTo(viewerId, 'boats.ownerId'), isAboard(viewerId)]),
    );

export const requireOwnBoat = async (db: Db, ownerId: string, id: string) =>
  orNotFound(
    await db
      .selectFrom('boats')
      .selectAll()
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .$call(lockRows(db))
      .executeTakeFirst(),
  );

const searchCodesOf = (boat: Pick<Boat, 'className' | 'sailNumber'>) =>
  [boat.className, boat.sailNumber].map(foldCode).join(' ');

export const createBoat = async (
  db: Db,
  ownerId: string,
  {id = randomUUID(), photoUrl, ...boat}: NewBoat,
) => {
  const photoId = photoUrl && (await ownPhotoId(db, ownerId, photoUrl));
  await db
    .insertInto('boats')
    .values({
      ...boat,
      id,
      ownerId,
      photoId,
      searchCodes: searchCodesOf(boat),
      createdAt: isoNow(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return requireOwnBoat(db, ownerId, id);
};

export const updateBoat = async (
  ctx: Context,
  ownerId: string,
  id: string,
  requested: BoatChanges,
) => {
  const before = await ctx.db.transaction().execute(async trx => {
    const boat = await requireOwnBoat(trx, ownerId, id);
    const {changes, changeTimes} = newerChanges(boat.changeTimes, requested);
    const {photoUrl, ...plain} = changes;
    const photoId = photoUrl && (await ownPhotoId(trx, ownerId, photoUrl));
    await trx
      .updateTable('boats')
      .set({
        ...plain,
        photoId,
        searchCodes: searchCodesOf({...boat, ...plain}),
        changeTimes,
      })
      .where('id', '=', id)
      .execute();
    return boat;
  });
  await removeUnusedPhotos(ctx, [before.photoId]);
  return requireOwnBoat(ctx.db, ownerId, id);
};

/** Its sails stay, under the sail number that they had. */
export const deleteBoat = async (ctx: Context, ownerId: string, id: string) => {
  const {photoId} = await requireOwnBoat(ctx.db, ownerId, id);
  await ctx.db.deleteFrom('boats').where('id', '=', id).execute();
  await removeUnusedPhotos(ctx, [photoId]);
};

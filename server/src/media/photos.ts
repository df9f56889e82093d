import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Context} from '../context';
import {isoNow} from '../time';
import {toPlainJpeg} from './convert';
import {removePhotoFile, writePhotoFile} from './files';

/** Every column that puts a photo to use. */
const USES = [
  ['users', 'users.photoId'],
  ['boats', 'boats.photoId'],
  ['postPhotos', 'postPhotos.photoId'],
] as const;

/** Returns the photo's id. */
export const addPhoto = async (
  ctx: Context,
  userId: string,
  upload: Buffer,
) => {
  const id = randomUUID();
  const jpeg = await toPlainJpeg(upload);
  try {
    await writePhotoFile(ctx.config, id, jpeg);
    await ctx.db
      .insertInto('media')
      .values({id, userId, createdAt: isoNow()})
      .execute();
  } catch (error) {
    await removePhotoFile(ctx.config, id);
    throw error;
  }
  return id;
};

/** Deletes the photos that nothing uses, of those given or those uploaded before a time. */
export const removeUnusedPhotos = async (
  {db, config}: Context,
  among: (string | null)[] | {uploadedBefore: string},
) => {
  const removed = await db
    .deleteFrom('media')
    .where(({eb, or}) =>
      Array.isArray(among)
        ? or(among.map(id => eb('id', '=', id)))
        : eb('createdAt', '<', among.uploadedBefore),
    )
    .where(({and}) =>
      and(
        USES.map(
          ([table, column]) =>
            sql<boolean>`not exists (select 1 from ${sql.table(table)} where ${sql.ref(column)} = media.id)`,
        ),
      ),
    )
    .returning('id')
    .execute();
  for (const {id} of removed) {
    await removePhotoFile(config, id);
  }
};

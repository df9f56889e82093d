import {randomUUID} from 'node:crypto';
import {isoNow} from '@sailtrack/core/time';
import {sql} from 'kysely';
import type {Context} from '../context';
import {toPlainJpeg} from './convert';
import {removePhotoFile, writePhotoFile} from './files';

/** Every column that puts a photo to use. */
const USES = [
  ['users', 'users.photoId'],
  ['boats', 'boats.photoId'],
  ['postPhotos', 'postPhotos.photoId'],
  ['reportPhotos', 'reportPhotos.photoId'],
] as const;

const erasePhoto = async ({db, config}: Context, id: string) => {
  await removePhotoFile(config, id);
  await db.deleteFrom('media').where('id', '=', id).execute();
};

/** Returns the photo's id. Were this cut short, the photo would be one more that nothing uses. */
export const addPhoto = async (
  ctx: Context,
  userId: string,
  upload: Buffer,
) => {
  const id = randomUUID();
  const jpeg = await toPlainJpeg(upload);
  await ctx.db
    .insertInto('media')
    .values({id, userId, createdAt: isoNow()})
    .execute();
  await writePhotoFile(ctx.config, id, jpeg).catch(async error => {
    await erasePhoto(ctx, id);
    throw error;
  });
  return id;
};

export const eraseDisownedPhotos = async (ctx: Context) => {
  const photos = await ctx.db
    .selectFrom('media')
    .select('id')
    .where('userId', 'is', null)
    .execute();
  for (const {id} of photos) {
    await erasePhoto(ctx, id);
  }
};

/** Deletes the photos that nothing uses, of those given or those uploaded before a time. */
export const removeUnusedPhotos = async (
  ctx: Context,
  among: (string | null)[] | {uploadedBefore: string},
) => {
  await ctx.db
    .updateTable('media')
    .set({userId: null})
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
    .execute();
  await eraseDisownedPhotos(ctx);
};

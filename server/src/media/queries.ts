import type {Db} from '../database';
import {ApiError} from '../errors';
import {photoIdInLink} from './links';

/** The id of the photo behind a link, which must be one of this user's own uploads. */
export const ownPhotoId = async (db: Db, userId: string, link: string) => {
  const photo = await db
    .selectFrom('media')
    .select('id')
    .where('id', '=', photoIdInLink(link) ?? '')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!photo) {
    throw new ApiError('unknown_photo', 'That is not one of your own uploads.');
  }
  return photo.id;
};

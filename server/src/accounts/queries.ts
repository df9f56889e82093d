import {randomUUID} from 'node:crypto';
import type {Sailor, User, UserChanges} from '@sailtrack/core/api/accounts';
import {
  HOME_ZONE_ID,
  withoutZone,
  withZone,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {foldName} from '@sailtrack/core/text';
import {isoNow} from '@sailtrack/core/time';
import {newerChanges} from '../changes';
import type {Context} from '../context';
import {type Db, lockRows} from '../database';
import {toFlag} from '../database/columns';
import {ApiError, orNotFound} from '../errors';
import type {Viewer} from '../http/types';
import {removeUnusedPhotos} from '../media/photos';
import {ownPhotoId} from '../media/queries';
import {firstZone, readZone, saveZones} from './zones';

/** For a sailor whose provider gives no name, or whose name an operator has removed. */
export const NEUTRAL_NAME = 'Sailor';

interface NewUser {
  displayName: string;
  email?: string;
  passwordHash?: string;
}

/** Returns the new user's id. */
export const createUser = async (db: Db, user: NewUser) => {
  const created = await db
    .insertInto('users')
    .values({
      ...user,
      id: randomUUID(),
      searchName: foldName(user.displayName),
      units: 'nautical',
      nightMode: 'auto',
      startAssistEnabled: 0,
      bowOffsetM: 0,
      approveFollowers: 0,
      zone: JSON.stringify(firstZone()),
      zoneVersion: 0,
      sailsRevision: 0,
      createdAt: isoNow(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) {
    throw new ApiError('email_taken', 'That address already has an account.');
  }
  return created.id;
};

export const findUserByEmail = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash', 'language'])
    .where('email', '=', email)
    .executeTakeFirst();

export const toSailor = (
  viewer: Viewer,
  user: {id: string; displayName: string; photoId: string | null},
): Sailor => ({
  id: user.id,
  displayName: user.displayName,
  photoUrl: viewer.photoUrl(user.photoId),
});

const selectUser = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id);

/** The viewer's own account. */
export const findUser = async (db: Db, viewer: Viewer): Promise<User> => {
  const user = orNotFound(await selectUser(db, viewer.id).executeTakeFirst());
  return {
    ...toSailor(viewer, user),
    ...readZone(user.zone),
    email: user.email,
    language: user.language,
    units: user.units,
    nightMode: user.nightMode,
    startAssistEnabled: user.startAssistEnabled === 1,
    bowOffsetM: user.bowOffsetM,
    approveFollowers: user.approveFollowers === 1,
    matchPublicSails: user.matchPublicSails === 1,
    silenced: JSON.parse(user.silenced),
    createdAt: user.createdAt,
  };
};

/** Holds the user's row until the transaction ends, so that changes to their data take turns. */
export const lockUser = async (trx: Db, id: string) =>
  orNotFound(await selectUser(trx, id).$call(lockRows(trx)).executeTakeFirst());

export const withHomePort = (
  zones: ZoneSettings,
  {
    privacyCenter: center,
    privacyRadiusM: radiusM = zones.privacyRadiusM,
  }: UserChanges,
) => {
  const resized = {...zones, privacyRadiusM: radiusM};
  if (center === undefined) {
    return resized;
  }
  return center
    ? withZone(resized, HOME_ZONE_ID, {
        center,
        radiusM,
        name: null,
        offset: zones.privacyOffset,
      })
    : withoutZone(resized, HOME_ZONE_ID);
};

/** Every change to the ties between two sailors runs in this, so that none slips in beside a block. */
export const betweenSailors = <Result>(
  db: Db,
  ids: [string, string],
  change: (trx: Db) => Promise<Result>,
) => {
  if (ids[0] === ids[1]) {
    throw new ApiError('invalid_request', 'That is your own account.');
  }
  return db.transaction().execute(async trx => {
    for (const id of ids.toSorted()) {
      await lockUser(trx, id);
    }
    return change(trx);
  });
};

export const updateUser = async (
  ctx: Context,
  id: string,
  requested: UserChanges,
) => {
  const before = await ctx.db.transaction().execute(async trx => {
    const user = await lockUser(trx, id);
    const {changes, changeTimes} = newerChanges(user.changeTimes, requested);
    const {
      privacyCenter,
      privacyRadiusM,
      startAssistEnabled = user.startAssistEnabled === 1,
      approveFollowers = user.approveFollowers === 1,
      matchPublicSails = user.matchPublicSails === 1,
      photoUrl,
      silenced,
      ...plain
    } = changes;
    await saveZones(
      trx,
      user,
      withHomePort(readZone(user.zone), {privacyCenter, privacyRadiusM}),
    );
    await trx
      .updateTable('users')
      .set({
        ...plain,
        searchName: foldName(plain.displayName ?? user.displayName),
        photoId: photoUrl && (await ownPhotoId(trx, id, photoUrl)),
        startAssistEnabled: toFlag(startAssistEnabled),
        approveFollowers: toFlag(approveFollowers),
        matchPublicSails: toFlag(matchPublicSails),
        silenced: silenced && JSON.stringify(silenced),
        changeTimes,
      })
      .where('id', '=', id)
      .execute();
    return user;
  });
  if (requested.photoUrl !== undefined) {
    await removeUnusedPhotos(ctx, [before.photoId]);
  }
};

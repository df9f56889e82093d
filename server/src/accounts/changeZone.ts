import type {ZoneUpload} from '@sailtrack/core/api/zones';
import {MAX_ZONES} from '@sailtrack/core/limits';
import {
  allZones,
  drawZoneOffset,
  HOME_ZONE_ID,
  withoutZone,
  withZone,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {newerChanges} from '../changes';
import type {Context} from '../context';
import {ApiError} from '../errors';
import {secretRandom} from '../secrets';
import {lockUser, updateUser} from './queries';
import {readZone, saveZones} from './zones';

type WantedZone = Omit<ZoneUpload, 'changedAt'>;

/** With its id, a zone's name in `users.changeTimes`. That outlasts it, so no late retry brings it back. */
export const ZONE_FIELD = 'zone:';

const withWanted = (
  zones: ZoneSettings,
  id: string,
  {name, offset = drawZoneOffset(secretRandom), ...circle}: WantedZone,
) => {
  const ids = allZones(zones).map(zone => zone.id);
  if (ids.length >= MAX_ZONES && !ids.includes(id)) {
    throw new ApiError(
      'limit_reached',
      `A sailor may have up to ${MAX_ZONES} zones.`,
    );
  }
  return withZone(zones, id, {...circle, name: name || null, offset});
};

/** Sets a zone, or with `null` deletes it, unless it has been changed since `changedAt`. */
export const changeZone = async (
  ctx: Context,
  userId: string,
  id: string,
  wanted: WantedZone | null,
  changedAt?: string,
) => {
  if (id === HOME_ZONE_ID) {
    return updateUser(ctx, userId, {
      privacyCenter: wanted?.center ?? null,
      ...(wanted && {privacyRadiusM: wanted.radiusM}),
      changedAt,
    });
  }
  await ctx.db.transaction().execute(async trx => {
    const user = await lockUser(trx, userId);
    const {changes, changeTimes} = newerChanges(user.changeTimes, {
      [ZONE_FIELD + id]: wanted,
      changedAt,
    });
    if (Object.keys(changes).length > 0) {
      const zones = readZone(user.zone);
      await saveZones(
        trx,
        user,
        wanted ? withWanted(zones, id, wanted) : withoutZone(zones, id),
      );
      await trx
        .updateTable('users')
        .set({changeTimes})
        .where('id', '=', userId)
        .execute();
    }
  });
};

import {isDeepStrictEqual} from 'node:util';
import {
  blurredCircles,
  type Circle,
  drawZoneOffset,
  hiddenCircles,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import type {Db} from '../database';
import {secretRandom, sha256Hex} from '../secrets';

const DEFAULT_RADIUS_M = 500;

/** No zone yet, but already the secret offset that the home port will have. */
export const firstZone = (): ZoneSettings => ({
  privacyCenter: null,
  privacyRadiusM: DEFAULT_RADIUS_M,
  privacyOffset: drawZoneOffset(secretRandom),
});

export const readZone = (zone: string): ZoneSettings => JSON.parse(zone);

/** What these values of `users.zone` hide. */
export const circlesOf = (...zones: (string | null)[]): Circle[] =>
  hiddenCircles(
    ...[...new Set(zones)].map(zone => (zone ? readZone(zone) : null)),
  );

/**
 * Notes, for each of an owner's present crew, what is to cut a sail that they upload after leaving.
 * The zones themselves must not: anyone who has left could trace them for ever with made-up sails.
 */
export const noteCirclesForCrew = async (trx: Db, ownerId: string) => {
  const places = await trx
    .selectFrom('crew')
    .innerJoin('boats', 'boats.id', 'crew.boatId')
    .innerJoin('users', 'users.id', 'boats.ownerId')
    .select(['crew.userId', 'crew.boatId', 'users.zone'])
    .where('boats.ownerId', '=', ownerId)
    .execute();
  for (const {userId, boatId, zone} of places) {
    const circles = JSON.stringify(
      blurredCircles(readZone(zone), secretRandom),
    );
    await trx
      .insertInto('crewCircles')
      .values({userId, boatHash: sha256Hex(boatId), circles})
      .onConflict(key =>
        key.columns(['userId', 'boatHash']).doUpdateSet({circles}),
      )
      .execute();
  }
};

/** `user` is the locked row. */
export const saveZones = async (
  trx: Db,
  user: {id: string; zone: string; zoneVersion: number},
  zones: ZoneSettings,
) => {
  const hidesOtherwise = !isDeepStrictEqual(
    circlesOf(user.zone),
    hiddenCircles(zones),
  );
  await trx
    .updateTable('users')
    .set({
      zone: JSON.stringify(zones),
      zoneVersion: user.zoneVersion + Number(hidesOtherwise),
    })
    .where('id', '=', user.id)
    .execute();
  if (hidesOtherwise) {
    await noteCirclesForCrew(trx, user.id);
  }
};

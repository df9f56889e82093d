import type {LatLon} from '@sailtrack/core/geo';
import {
  type Circle,
  drawZoneOffset,
  hiddenCircles,
  withZone,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import once from 'lodash/once';
import {keyValueStorage} from '../../device/keyValueStorage';
import {idFor, newId} from '../../helpers/id';
import {store} from '../../store/store';
import {selectMe} from '../session';

const GUEST_KEY = 'guestOffset';
/** Squares of some 5 km. */
const SQUARES_A_DEG = 20;

/** The ends of a hash, as the two numbers that an offset is drawn from. */
const offsetFrom = (uuid: string) => {
  const shares = [uuid.slice(0, 8), uuid.slice(-8)].map(
    hex => parseInt(hex, 16) / 2 ** 32,
  );
  return drawZoneOffset(() => shares.pop()!);
};

/**
 * The secret shift for a new circle. Fresh draws could be averaged away, so it is a hash of the
 * account's own secret and the place: the same in every photo, on every phone, and for a later zone.
 */
export const offsetAt = ({privacyOffset}: ZoneSettings, {lat, lon}: LatLon) => {
  const square = [lat, lon].map(deg => Math.floor(deg * SQUARES_A_DEG));
  return offsetFrom(
    idFor([privacyOffset.eastM, privacyOffset.northM, ...square].join()),
  );
};

/** What these circles would hide if they were added as zones. */
export const hiddenIfAdded = (
  account: ZoneSettings,
  circles: Circle[],
): Circle[] => {
  const added = circles.reduce(
    (so, circle) =>
      withZone(so, newId(), {
        ...circle,
        name: null,
        offset: offsetAt(account, circle.center),
      }),
    account,
  );
  return hiddenCircles(added).slice(hiddenCircles(account).length);
};

/** With no account there are no zones, and the secret is this phone's. */
const guestZones = once(async (): Promise<ZoneSettings> => {
  const secret = (await keyValueStorage.getItem(GUEST_KEY)) ?? newId();
  await keyValueStorage.setItem(GUEST_KEY, secret);
  return {
    privacyCenter: null,
    privacyRadiusM: 0,
    privacyOffset: offsetFrom(secret),
  };
});

export const myZoneSettings = async (): Promise<ZoneSettings> =>
  selectMe(store.getState()) ?? guestZones();

import {destination, directionDeg, distanceM, type LatLon} from '../geo';
import {rounded} from '../maths';
import type {Circle} from './circles';

/** How far a zone's hidden circle sits from its chosen centre. A secret, drawn once. */
export interface ZoneOffset {
  eastM: number;
  northM: number;
}

/** The circle that a sailor chose. */
export interface Zone extends Circle {
  id: string;
  name: string | null;
  offset: ZoneOffset;
}

/** The fields of an account that decide what is hidden. The first three are the home port's. */
export interface ZoneSettings {
  privacyCenter: LatLon | null;
  privacyRadiusM: number;
  privacyOffset: ZoneOffset;
  /** All but the home port. */
  zones?: Zone[];
  /** Roughly where zones have been, latest last, so that a new one there gets the same offset. */
  formerZones?: Pick<Zone, 'center' | 'offset'>[];
}

export const HOME_ZONE_ID = 'home';

export const MIN_OFFSET_M = 50;
/** The largest offset, and so the extra radius that keeps the chosen circle covered. */
export const ZONE_MARGIN_M = 150;
/** Two zones this close may be about one berth. */
const SAME_PLACE_M = 2000;
const MAX_FORMER_ZONES = 200;

/** `random` gives [0, 1) and must be unpredictable. Every spot in the ring is equally likely. */
export const drawZoneOffset = (random: () => number): ZoneOffset => {
  const lengthM = Math.sqrt(
    MIN_OFFSET_M ** 2 + random() * (ZONE_MARGIN_M ** 2 - MIN_OFFSET_M ** 2),
  );
  const angle = random() * 2 * Math.PI;
  return {eastM: lengthM * Math.sin(angle), northM: lengthM * Math.cos(angle)};
};

/** The home port first. */
export const allZones = ({
  privacyCenter: center,
  privacyRadiusM: radiusM,
  privacyOffset: offset,
  zones = [],
}: ZoneSettings): Zone[] =>
  center
    ? [{id: HOME_ZONE_ID, name: null, center, radiusM, offset}, ...zones]
    : zones;

/** Cut ends give away the centre of the circle that cut them, so that is never the chosen one. */
export const hiddenCircle = ({
  center,
  radiusM,
  offset: {eastM, northM},
}: Circle & Pick<Zone, 'offset'>): Circle => ({
  center: destination(
    center,
    directionDeg(eastM, northM),
    Math.hypot(eastM, northM),
  ),
  radiusM: radiusM + ZONE_MARGIN_M,
});

/** What these accounts' zones hide: a sailor's, and on a boat also its owner's. */
export const hiddenCircles = (
  ...accounts: (ZoneSettings | null | undefined)[]
): Circle[] =>
  accounts.flatMap(account =>
    account ? allZones(account).map(hiddenCircle) : [],
  );

/**
 * The account's hidden circles, each moved a further 100 to 300 m and widened to match: they hide
 * as much, and whoever traces one has not found the account's own.
 */
export const blurredCircles = (
  account: ZoneSettings,
  random: () => number,
): Circle[] =>
  hiddenCircles(account).map(circle => {
    const offset = drawZoneOffset(random);
    return hiddenCircle({...hiddenCircle({...circle, offset}), offset});
  });

/** Two offsets about one berth could be averaged, so a place keeps the first that it had. */
const offsetUsedNear = (account: ZoneSettings, place: LatLon) =>
  [...allZones(account), ...(account.formerZones ?? [])]
    .map(({center, offset}) => ({offset, awayM: distanceM(center, place)}))
    .filter(({awayM}) => awayM <= SAME_PLACE_M)
    .sort((a, b) => a.awayM - b.awayM)[0]?.offset;

export const withoutZone = <Account extends ZoneSettings>(
  account: Account,
  id: string,
): Account => {
  const {zones = [], formerZones = []} = account;
  const zone = allZones(account).find(each => each.id === id);
  if (!zone) {
    return account;
  }
  const center = {
    lat: rounded(zone.center.lat, 3),
    lon: rounded(zone.center.lon, 3),
  };
  return {
    ...account,
    privacyCenter: id === HOME_ZONE_ID ? null : account.privacyCenter,
    zones: zones.filter(each => each !== zone),
    formerZones: [
      ...formerZones.filter(former => distanceM(former.center, center) > 1),
      {center, offset: zone.offset},
    ].slice(-MAX_FORMER_ZONES),
  };
};

/** Adds or changes a zone. `offset` is a fresh draw, which serves only a new zone in a new place. */
export const withZone = <Account extends ZoneSettings>(
  account: Account,
  id: string,
  {center, radiusM, name, offset: fresh}: Omit<Zone, 'id'>,
): Account => {
  const {zones = [], privacyOffset} = account;
  const before = zones.find(each => each.id === id);
  const own = id === HOME_ZONE_ID ? privacyOffset : before?.offset;
  const offset = offsetUsedNear(account, center) ?? own ?? fresh;
  const zone = {id, name, center, radiusM, offset};
  return {
    ...withoutZone(account, id),
    ...(id === HOME_ZONE_ID
      ? {privacyCenter: center, privacyRadiusM: radiusM, privacyOffset: offset}
      : {
          zones: before
            ? zones.map(each => (each === before ? zone : each))
            : [...zones, zone],
        }),
  };
};

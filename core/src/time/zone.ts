import lookUpTimeZone from '@photostructure/tz-lookup';
import type {LatLon} from '../geo';

const usable = new Map<string, boolean>();

/** A phone's calendar data may be older than a zone's name, and `Intl` throws at one that it lacks. */
const isUsable = (timeZone: string) => {
  try {
    return !!new Intl.DateTimeFormat('en', {timeZone});
  } catch {
    return false;
  }
};

/**
 * The time zone kept at a position, as `Intl`'s `timeZone` option takes it: the coast's, or on the
 * high seas the nautical one. `undefined`, which means the device's own, where the device lacks it.
 */
export const timeZoneAt = ({lat, lon}: LatLon): string | undefined => {
  const timeZone = lookUpTimeZone(lat, lon);
  if (!usable.has(timeZone)) {
    usable.set(timeZone, isUsable(timeZone));
  }
  return usable.get(timeZone) ? timeZone : undefined;
};

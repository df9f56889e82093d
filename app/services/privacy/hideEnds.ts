import {MAX_ZONES} from '@sailtrack/core/limits';
import {allZones, trimToHide} from '@sailtrack/core/privacy';
import type {Stretch} from '@sailtrack/core/track';
import {FailureError} from '../../client';
import {store} from '../../store/store';
import {addZone, selectMe} from '../session';
import {coverOf, type ExposedEnd, type SailEnds} from './ends';
import {offsetAt} from './offsets';

/** By the zones as they are now: an earlier try at saving may have added some. */
export const planToHide = (ends: SailEnds, chosen: ExposedEnd[]) => {
  const account = selectMe(store.getState()) ?? ends.account;
  const {zones, hidden} = coverOf({...ends, account}, chosen);
  const fits = allZones(account).length + zones.length <= MAX_ZONES;
  const landfalls = chosen.flatMap(end => end.landfalls);
  const trim = fits ? null : trimToHide(ends.track, landfalls, hidden);
  return {account, zones, fits, trim};
};

/** Adds zones, and never changes one. With no room for them, gives the trim that hides as much of this sail. */
export const hideEnds = async (
  ends: SailEnds,
  chosen: ExposedEnd[],
  title: string,
): Promise<Stretch | null> => {
  const {account, zones, fits, trim} = planToHide(ends, chosen);
  if (!fits) {
    if (!trim) {
      throw new FailureError('no_room_to_hide');
    }
    return trim;
  }
  for (const zone of zones) {
    await addZone({
      ...zone,
      name: title,
      offset: offsetAt(account, zone.center),
    });
  }
  return null;
};

import {createSelector} from '@reduxjs/toolkit';
import {MAX_NAME_LENGTH, MAX_ZONES} from '@sailtrack/core/limits';
import {allZones, type Zone} from '@sailtrack/core/privacy';
import {FailureError} from '../../client';
import {newId} from '../../helpers/id';
import {store} from '../../store/store';
import {selectMe, zoneChanges} from './me';

// A zone counts on this phone at once, and no sail or post goes up before the server has it.

/** The home port first. */
export const selectZones = createSelector([selectMe], me =>
  me ? allZones(me) : [],
);

/** Adds or changes a zone; `HOME_ZONE_ID` is the home port. `offset` serves only in a new place. */
export const putZone = async (id: string, zone: Omit<Zone, 'id'>) => {
  const others = selectZones(store.getState()).filter(other => other.id !== id);
  if (others.length >= MAX_ZONES) {
    throw new FailureError('limit_reached');
  }
  await zoneChanges.enqueue({id, zone});
};

/** For an offer, which can so move no zone, not even one that this phone has yet to hear of. */
export const addZone = async (zone: Omit<Zone, 'id'>) => {
  const id = newId();
  await putZone(id, {
    ...zone,
    name: zone.name?.trim().slice(0, MAX_NAME_LENGTH) ?? null,
  });
  return id;
};

export const deleteZone = (id: string) => zoneChanges.enqueue({id, zone: null});

import {createSelector} from '@reduxjs/toolkit';
import type {Boat, BoatChanges, NewBoat} from '@sailtrack/core/api/boats';
import {assertConfirmed, isGone, request} from '../../client';
import {boatConfirmed, boatLeft, selectConfirmedBoats} from '../../store/boats';
import {currentAccount, dispatchFor} from '../../store/currentAccount';
import {boatChosen} from '../../store/settings';
import {type RootState, store} from '../../store/store';
import {defineOutboxKind, keepPhoto} from '../outbox';
import {storeConfirmed} from './confirmed';

export type BoatSettings = Pick<
  Boat,
  'name' | 'className' | 'sailNumber' | 'photoUrl'
>;

interface BoatEdit {
  id: string;
  /** A `photoUrl` is the path of a kept file. */
  changes: Partial<BoatSettings>;
}

export const boatSubject = (id: string) => `boat:${id}`;

const boatEdits = defineOutboxKind<BoatEdit>({
  name: 'boat',
  subject: ({id}) => boatSubject(id),
  merge: (older, {id, changes}) => ({
    id,
    changes: {...older.changes, ...changes},
  }),
  photos: ({changes: {photoUrl}}) => (photoUrl ? [photoUrl] : []),
  send: async ({id, changes}, {account, uploadPhoto, changedAt}) => {
    const body: BoatChanges = {
      ...changes,
      photoUrl: changes.photoUrl && (await uploadPhoto(changes.photoUrl)),
      changedAt,
    };
    const url = `/boats/${id}`;
    try {
      const boat = await request<Boat>(account, {method: 'PATCH', url, body});
      assertConfirmed(boat.id === id);
      await storeConfirmed(account, id, boatConfirmed(boat));
    } catch (error) {
      if (!isGone(error)) {
        throw error;
      }
      await storeConfirmed(account, id, boatLeft(id));
    }
  },
});

/** With the edits that are on their way. `undefined` until they are known. */
export const selectMyBoats = createSelector(
  [selectConfirmedBoats, boatEdits.selectWaiting],
  (boats, waiting) =>
    boats?.map(confirmed =>
      waiting
        .filter(({payload}) => payload.id === confirmed.id)
        .reduce<Boat>(
          (boat, {payload}) => ({...boat, ...payload.changes}),
          confirmed,
        ),
    ),
);

export const selectMyBoat = (state: RootState, boatId: string | null) =>
  selectMyBoats(state)?.find(({id}) => id === boatId);

/** Takes only what has changed, so a `photoUrl` is fresh from the picker. It works offline. */
export const editBoat = async (id: string, changes: Partial<BoatSettings>) =>
  boatEdits.enqueue({
    id,
    changes: changes.photoUrl
      ? {...changes, photoUrl: await keepPhoto(changes.photoUrl)}
      : changes,
  });

/** Needs the server, since sails and crew will name the boat. A repeat with the same `id` makes no second one. */
export const registerBoat = async (
  id: string,
  {photoUrl, ...settings}: BoatSettings,
) => {
  const account = currentAccount();
  const body: NewBoat = {id, ...settings};
  const boat = await request<Boat>(account, {
    method: 'POST',
    url: '/boats',
    body,
  });
  assertConfirmed(boat.id === id);
  await storeConfirmed(account, id, boatConfirmed(boat));
  dispatchFor(account, boatChosen(id));
  if (photoUrl) {
    await editBoat(id, {photoUrl});
  }
};

export const deleteBoat = async (id: string) => {
  const account = currentAccount();
  await request(account, {method: 'DELETE', url: `/boats/${id}`});
  await storeConfirmed(account, id, boatLeft(id));
};

export const leaveBoat = async (boatId: string) => {
  const account = currentAccount();
  const url = `/boats/${boatId}/crew/${account.userId}`;
  await request(account, {method: 'DELETE', url});
  await storeConfirmed(account, boatId, boatLeft(boatId));
};

/** The number that a sail on this boat would be sailed under today. */
export const sailNumberOf = (boatId: string | null) =>
  selectMyBoat(store.getState(), boatId)?.sailNumber || null;

import type {Boat, BoatChanges, NewBoat} from '@sailtrack/core/api/boats';
import type {Page} from '@sailtrack/core/api/common';
import {type Account, assertConfirmed, request, unlessGone} from '../../client';
import {currentAccount, dispatchFor} from '../../store/currentAccount';
import {requestAndKeep, selectReply} from '../../store/replies';
import {boatChosen} from '../../store/settings';
import {type RootState, store} from '../../store/store';
import {refreshSails} from '../library';
import {defineOutboxKind, keepPhoto} from '../outbox';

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

export const refreshBoats = (account: Account) =>
  requestAndKeep(account, {url: '/boats'});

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
    await request<Boat>(account, {method: 'PATCH', url, body}).then(
      boat => assertConfirmed(boat.id === id),
      unlessGone,
    );
    await refreshBoats(account);
  },
});

export const selectConfirmedBoats = (state: RootState) =>
  selectReply<Page<Boat>>(state, '/boats')?.items;

/** With the edits that are on their way. `undefined` until they are known. */
export const selectMyBoats = boatEdits.layOver(
  selectConfirmedBoats,
  (boats, {payload: {id, changes}}) =>
    Object.assign(boats?.find(boat => boat.id === id) ?? {}, changes),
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
  await refreshBoats(account);
  dispatchFor(account, boatChosen(id));
  if (photoUrl) {
    await editBoat(id, {photoUrl});
  }
};

const partWith = async (url: string) => {
  const account = currentAccount();
  await request(account, {method: 'DELETE', url}).catch(unlessGone);
  await refreshBoats(account);
};

export const deleteBoat = async (id: string) => {
  await partWith(`/boats/${id}`);
  // Its latest sails may not yet be known as sailed on a boat of mine.
  await refreshSails().catch(() => {});
};

export const leaveBoat = (id: string) =>
  partWith(`/boats/${id}/crew/${currentAccount().userId}`);

/** The number that a sail on this boat would be sailed under today. */
export const sailNumberOf = (boatId: string | null) =>
  selectMyBoat(store.getState(), boatId)?.sailNumber || null;

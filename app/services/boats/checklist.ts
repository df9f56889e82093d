import {createSelector} from '@reduxjs/toolkit';
import type {ChecklistItem} from '@sailtrack/core/api/boats';
import {assertConfirmed, type Call, isGone} from '../../client';
import {newId} from '../../helpers/id';
import {itemConfirmed, selectConfirmedItems} from '../../store/boats';
import {boatsApi} from '../../store/boatsApi';
import {store} from '../../store/store';
import {defineOutboxKind} from '../outbox';
import {selectMe} from '../session';
import {storeConfirmed} from './confirmed';

type ItemChange = {boatId: string; id: string} & (
  | {action: 'add'; text: string}
  | {action: 'tick'; done: boolean}
  | {action: 'delete'}
);

export type ShownItem = Pick<
  ChecklistItem,
  'id' | 'text' | 'done' | 'doneByName'
>;

export const checklistSubject = (boatId: string) => `checklist:${boatId}`;

export const fetchChecklist = (boatId: string) =>
  store.dispatch(
    boatsApi.endpoints.checklist.initiate(boatId, {
      subscribe: false,
      forceRefetch: true,
    }),
  );

const callFor = (change: ItemChange, changedAt: string): Call => {
  const {boatId, id} = change;
  const list = `/boats/${boatId}/checklist`;
  const url = `${list}/${id}`;
  switch (change.action) {
    case 'add':
      return {method: 'POST', url: list, body: {id, text: change.text}};
    case 'tick':
      return {method: 'PATCH', url, body: {done: change.done, changedAt}};
    case 'delete':
      return {method: 'DELETE', url};
  }
};

const itemChanges = defineOutboxKind<ItemChange>({
  name: 'checklist',
  subject: ({boatId}) => checklistSubject(boatId),
  send: async (change, {account, request, changedAt}) => {
    const {boatId, id} = change;
    try {
      const item = await request<ChecklistItem | null>(
        callFor(change, changedAt),
      );
      assertConfirmed(
        change.action === 'delete' ? item === null : item?.id === id,
      );
      await storeConfirmed(account, boatId, itemConfirmed({boatId, id, item}));
    } catch (error) {
      if (!isGone(error)) {
        throw error;
      }
      // Either the item is deleted, or I am no longer aboard. The list tells which.
      await fetchChecklist(boatId);
    }
  },
});

export const addItem = (boatId: string, text: string) =>
  itemChanges.enqueue({action: 'add', boatId, id: newId(), text: text.trim()});

export const tickItem = (boatId: string, id: string, done: boolean) =>
  itemChanges.enqueue({action: 'tick', boatId, id, done});

export const deleteItem = (boatId: string, id: string) =>
  itemChanges.enqueue({action: 'delete', boatId, id});

/** The list as it will be once the outbox is empty. `undefined` while nothing is known of it. */
export const selectChecklist = createSelector(
  [
    selectConfirmedItems,
    itemChanges.selectWaiting,
    selectMe,
    (_: unknown, boatId: string) => boatId,
  ],
  (confirmed, waiting, me, boatId) => {
    const items = new Map<string, ShownItem>(
      confirmed?.map(item => [item.id, item]),
    );
    for (const {payload: change} of waiting) {
      const {id} = change;
      const item = items.get(id);
      if (change.action === 'delete') {
        items.delete(id);
      } else if (change.action === 'tick' && item) {
        const doneByName = (change.done && me?.displayName) || null;
        items.set(id, {...item, done: change.done, doneByName});
      } else if (change.action === 'add' && change.boatId === boatId && !item) {
        items.set(id, {id, text: change.text, done: false, doneByName: null});
      }
    }
    return confirmed || items.size > 0 ? [...items.values()] : undefined;
  },
);

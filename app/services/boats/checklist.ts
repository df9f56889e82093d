import type {ChecklistItem} from '@sailtrack/core/api/boats';
import type {Page} from '@sailtrack/core/api/common';
import remove from 'lodash/remove';
import {
  type Account,
  assertConfirmed,
  type Call,
  unlessGone,
} from '../../client';
import {newId} from '../../helpers/id';
import {requestAndKeep, selectReply} from '../../store/replies';
import type {RootState} from '../../store/store';
import {defineOutboxKind} from '../outbox';
import {selectMe} from '../session';
import {refreshBoats} from './boats';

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

export const checklistUrl = (boatId: string) => `/boats/${boatId}/checklist`;

/** A list that is gone means that I am no longer aboard. */
const refreshChecklist = (account: Account, boatId: string) =>
  requestAndKeep(account, {url: checklistUrl(boatId)}).catch(error => {
    unlessGone(error);
    return refreshBoats(account);
  });

const callFor = (change: ItemChange, changedAt: string): Call => {
  const {boatId, id} = change;
  const list = checklistUrl(boatId);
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
    await request<ChecklistItem | null>(callFor(change, changedAt)).then(
      item =>
        assertConfirmed(
          change.action === 'delete' ? item === null : item?.id === change.id,
        ),
      unlessGone,
    );
    await refreshChecklist(account, change.boatId);
  },
});

export const addItem = (boatId: string, text: string) =>
  itemChanges.enqueue({action: 'add', boatId, id: newId(), text: text.trim()});

export const tickItem = (boatId: string, id: string, done: boolean) =>
  itemChanges.enqueue({action: 'tick', boatId, id, done});

export const deleteItem = (boatId: string, id: string) =>
  itemChanges.enqueue({action: 'delete', boatId, id});

const NONE: ShownItem[] = [];

const selectItems = itemChanges.layOver(
  (_, items: ShownItem[], _boatId: string, _myName: string | null) => items,
  (items, {payload: change}, _, boatId, myName) => {
    const {id} = change;
    const item = items.find(other => other.id === id);
    if (change.action === 'delete') {
      remove(items, {id});
    } else if (change.action === 'tick' && item) {
      item.done = change.done;
      item.doneByName = change.done ? myName : null;
    } else if (change.action === 'add' && change.boatId === boatId && !item) {
      items.push({id, text: change.text, done: false, doneByName: null});
    }
  },
);

/** The list as it will be once the outbox is empty. `undefined` while nothing is known of it. */
export const selectChecklist = (state: RootState, boatId: string) => {
  const known = selectReply<Page<ChecklistItem>>(state, checklistUrl(boatId));
  const myName = selectMe(state)?.displayName ?? null;
  const items = selectItems(state, known?.items ?? NONE, boatId, myName);
  return known || items.length > 0 ? items : undefined;
};

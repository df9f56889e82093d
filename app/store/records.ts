import {createAction, type Store, type UnknownAction} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import type {Account} from '../client';
import {listFolder, readJson, removePath, writeJson} from '../device/files';
import type {Format} from '../device/formats';
import {accountChanged, selectAccount} from './session';

let store: Store;

/** Imported here, the store would make a circle with its own reducers. */
export const attachRecords = (attached: Store) => {
  store = attached;
};

export const isCurrent = ({folder}: Account) =>
  selectAccount(store.getState()).folder === folder;

/** Drops the action when another account has taken over in the meantime. */
export const dispatchFor = (account: Account, action: UnknownAction) => {
  if (isCurrent(account)) {
    store.dispatch(action);
  }
};

const ENDING = '.json';

export const recordFile = (folder: string, id: string) =>
  `${folder}/${id}${ENDING}`;

export const listRecordIds = async (folder: string) =>
  (await listFolder(folder))
    .filter(name => name.endsWith(ENDING))
    .map(name => name.slice(0, -ENDING.length));

/**
 * How the phone holds an account's data: a file for each record, so that a change is constant work
 * and damage spoils nothing else, and the current account's records in the store. `name` is that of
 * both the folder and the slice.
 */
export const defineRecords = <Item extends {id: string}>(
  name: 'otherBoats' | 'outbox' | 'replies' | 'sails',
  format: Format<Item>,
) => {
  const closed = {opened: false, byId: {} as Record<string, Item>};
  type State = Record<typeof name, unknown>;
  const selectSlice = (state: State) => state[name] as typeof closed;

  const opened = createAction<Item[]>(`${name}/opened`);
  const stored = createAction<Item[]>(`${name}/stored`);
  const removed = createAction<string[]>(`${name}/removed`);

  // Frozen at the top, a record is spared immer's walk through all that it holds.
  const byIdOf = (items: Item[]) =>
    keyBy(items.map(Object.freeze) as Item[], 'id');

  const reducer = (state = closed, action: UnknownAction) => {
    if (opened.match(action)) {
      return {opened: true, byId: {...byIdOf(action.payload), ...state.byId}};
    }
    if (stored.match(action)) {
      return {...state, byId: {...state.byId, ...byIdOf(action.payload)}};
    }
    if (removed.match(action)) {
      return {...state, byId: omit(state.byId, action.payload)};
    }
    return accountChanged(action) ? closed : state;
  };

  const folderOf = (account: Account) => `${account.folder}/${name}`;
  const fileOf = (account: Account, id: string) =>
    recordFile(folderOf(account), id);

  const read = (account: Account, id: string) =>
    readJson(fileOf(account, id), format);

  const readAll = async (account: Account) => {
    const ids = await listRecordIds(folderOf(account));
    const items = await Promise.all(ids.map(id => read(account, id)));
    return items.filter(item => item !== null) as Item[];
  };

  const inStore = (account: Account): Partial<Record<string, Item>> =>
    isCurrent(account) ? selectSlice(store.getState()).byId : {};

  const write = async (account: Account, items: Item[]) => {
    const writes = items.map(item =>
      writeJson(fileOf(account, item.id), format, item),
    );
    dispatchFor(account, stored(items));
    await Promise.all(writes);
  };

  return {
    reducer,
    selectOpened: (state: State) => selectSlice(state).opened,
    selectById: (state: State) => selectSlice(state).byId,
    folderOf,
    read,
    inStore,

    open: async (account: Account, readItems = readAll) =>
      dispatchFor(account, opened(await readItems(account))),

    /** Shows at once, and is on disk when it resolves. What can't be written is taken back. */
    put: async (account: Account, items: Item[]) => {
      const before = inStore(account);
      await write(account, items).catch(error => {
        dispatchFor(account, removed(items.map(({id}) => id)));
        dispatchFor(account, stored(items.flatMap(({id}) => before[id] ?? [])));
        throw error;
      });
    },

    /** For what can be had again: on a full disk it still serves until the app closes. */
    note: (account: Account, item: Item) =>
      write(account, [item]).catch(() => {}),

    remove: async (account: Account, ids: string[]) => {
      if (ids.length > 0) {
        dispatchFor(account, removed(ids));
        await Promise.all(ids.map(id => removePath(fileOf(account, id))));
      }
    },
  };
};

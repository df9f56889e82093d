import {isoTime} from '@sailtrack/core/time';
import type {Account} from '../../client';
import {serverNowMs} from '../../client/clock';
import {listFolder, readJson, removePath, writeJson} from '../../device/files';
import {dispatchFor, isCurrent} from '../../store/currentAccount';
import {
  itemsQueued,
  itemsRemoved,
  itemsUpdated,
  type OutboxItem,
  selectOutboxItem,
} from '../../store/outbox';
import {store} from '../../store/store';

// One file an item, so that queueing is constant work and one damaged file loses nothing else.

const folderOf = (account: Account) => `${account.folder}/outbox`;
const fileOf = (account: Account, id: string) =>
  `${folderOf(account)}/${id}.json`;

const writeItem = (account: Account, item: OutboxItem) =>
  writeJson(fileOf(account, item.id), {version: 1, item});

let lastChangeMs = 0;

/** Now, but later than every change before it, even if the clock has been set back. */
export const nextChangeTime = () => {
  lastChangeMs = Math.max(serverNowMs(), lastChangeMs + 1);
  return isoTime(lastChangeMs);
};

export const loadItems = async (account: Account) => {
  const folder = folderOf(account);
  const files = await Promise.all(
    (await listFolder(folder)).map(name =>
      readJson<{item?: OutboxItem}>(`${folder}/${name}`),
    ),
  );
  const items = files.flatMap(file => file?.item ?? []);
  for (const {changedAt} of items) {
    lastChangeMs = Math.max(lastChangeMs, Date.parse(changedAt));
  }
  dispatchFor(account, itemsQueued(items));
};

export const removeItems = async (account: Account, items: OutboxItem[]) => {
  dispatchFor(account, itemsRemoved(items.map(({id}) => id)));
  for (const {id} of items) {
    await removePath(fileOf(account, id));
  }
};

/** Shows at once, and is on disk when it resolves. */
export const addItem = async (account: Account, item: OutboxItem) => {
  const written = writeItem(account, item);
  dispatchFor(account, itemsQueued([item]));
  try {
    await written;
  } catch (error) {
    dispatchFor(account, itemsRemoved([item.id]));
    throw error;
  }
};

/** Notes how the sending goes. Does nothing once the item has left the queue. */
export const updateItem = async (
  account: Account,
  id: string,
  changes: Partial<OutboxItem>,
) => {
  const item = isCurrent(account) && selectOutboxItem(store.getState(), id);
  if (item) {
    // The item itself is safe on disk; without this note it would only be sent again sooner.
    const written = writeItem(account, {...item, ...changes}).catch(() => {});
    store.dispatch(itemsUpdated([{id, changes}]));
    await written;
  }
};

import type {User} from '@sailtrack/core/api/accounts';
import type {Account} from '../client';
import {readJson, readText, removePath, writeJson} from '../device/files';
import {defineFormat} from '../device/formats';
import {keyValueStorage} from '../device/keyValueStorage';
import {parseJson} from '../helpers/json';
import {keysOf} from '../helpers/keysOf';
import {outboxRecords, selectOutbox} from '../store/outbox';
import {listRecordIds, recordFile} from '../store/records';
import {keepReply, type KeptReply, replyRecords} from '../store/replies';
import {sailRecords, type SailSettings} from '../store/sails';
import {selectIdentity} from '../store/session';
import {store} from '../store/store';
import {sailDeletions, sailEdits} from './library/outgoing';

// A format's migration changes one value. This moves what version 1 kept in other places. Each
// step is harmless when it runs again, so a kill at any point loses nothing.

const BOATS_SLICE = 'persist:boats';

const readOld = async <Value>(path: string) =>
  parseJson<Value>(await readText(path));

/** The session held the whole account, and a slice of its own the boats. */
const moveSlices = async (account: Account) => {
  const keep = (url: string, reply: object) => keepReply(account, {url}, reply);
  const user: Partial<User> | null = selectIdentity(store.getState());
  if (!user?.createdAt) {
    return;
  }
  await keep('/me', user);
  const slice = parseJson<{boats: string; checklists: string}>(
    await keyValueStorage.getItem(BOATS_SLICE),
  );
  const boats = slice && parseJson(slice.boats);
  if (boats) {
    const lists = parseJson<object>(slice.checklists) ?? {};
    for (const [id, items] of Object.entries(lists)) {
      await keep(`/boats/${id}/checklist`, {items, next: null});
    }
    await keep('/boats', {items: boats, next: null});
  }
};

const moveReplies = async (account: Account) => {
  type Listing = Pick<KeptReply, 'url' | 'laterPage'> & {name: string};
  const folder = `${account.folder}/replies-1`;
  const listed = await readOld<Listing[]>(recordFile(folder, 'list'));
  for (const {name: id, ...listing} of listed ?? []) {
    const saved = await readOld<{savedAt: string}>(recordFile(folder, id));
    if (saved) {
      const {savedAt, ...reply} = saved;
      await replyRecords.put(account, [{id, ...listing, savedAt, reply}]);
    }
  }
  const told = await readOld<{ids: string[]}>(`${account.folder}/told.json`);
  if (told) {
    await keepReply(account, {url: '/me/told'}, {ids: told.ids});
  }
};

/** A sail's entry said which of its changes were unsent, and the outbox held only a reminder. */
const moveUnsent = async (account: Account) => {
  type Entry = SailSettings & {
    unsent?: Record<keyof SailSettings, string>;
    deleted?: boolean;
  };
  const folder = sailRecords.folderOf(account);
  for (const id of await listRecordIds(folder)) {
    const file = await readOld<{entry?: Entry}>(recordFile(folder, id));
    const entry = file?.entry;
    if (entry?.deleted) {
      await sailDeletions.enqueue({id}, account);
    } else if (entry?.unsent) {
      for (const field of keysOf(entry.unsent)) {
        const edit = {id, field, value: entry[field]};
        await sailEdits.enqueue(edit, account, entry.unsent[field]);
      }
    }
  }
  await outboxRecords.remove(
    account,
    selectOutbox(store.getState()).flatMap(({id, kind}) =>
      kind === 'sail' ? id : [],
    ),
  );
};

/** Version 1 had no such file. */
const FOLDER_FORMAT = defineFormat(folder => folder);

/** With the outbox open, and before the library opens or anything is sent. */
export const upgradeFolder = async (account: Account) => {
  const inFolder = (name: string) => `${account.folder}/${name}`;
  if (await readJson(inFolder('version.json'), FOLDER_FORMAT)) {
    return;
  }
  // First, since it makes room.
  await removePath(inFolder('reports'));
  if (!account.userId) {
    return;
  }
  await moveSlices(account);
  await moveReplies(account);
  await moveUnsent(account);
  await writeJson(inFolder('version.json'), FOLDER_FORMAT, {}).catch(() => {});
  await keyValueStorage.removeItem(BOATS_SLICE);
  for (const name of ['replies-1', 'told.json', 'revision.json']) {
    await removePath(inFolder(name));
  }
};

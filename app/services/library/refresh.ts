import type {SailUpdates} from '@sailtrack/core/api/sails';
import {type Account, assertConfirmed, request} from '../../client';
import {readJson, writeJson} from '../../device/files';
import {currentAccount} from '../../store/currentAccount';
import {UNSYNCED} from './entry';
import {listIds, revisionFile} from './files';
import {takeInSails, withServer} from './pull';
import {queueSail} from './push';
import {eraseSails, findEntry, storeEntries, withLibrary} from './shelf';

/** They go back as private: the server may also have lost the privacy zone that they were cut by. */
const resendLostSails = async (account: Account, keptIds: string[]) => {
  const kept = new Set(keptIds);
  for (const id of await listIds(account.folder, 'tracks')) {
    const entry = !kept.has(id) && (await findEntry(account, id));
    if (entry && entry.uploaded && !entry.deleted) {
      const lost = {...entry, ...UNSYNCED, visibility: 'private' as const};
      await storeEntries(account, [lost]);
      await queueSail(account, lost);
    }
  }
};

const pullPage = async (account: Account) => {
  const file = revisionFile(account.folder);
  const since = (await readJson<number>(file)) ?? 0;
  const {sails, deletedIds, idsAfterRestore, revision, more} =
    await request<SailUpdates>(account, {url: '/me/sails', params: {since}});
  assertConfirmed(Array.isArray(sails));
  await takeInSails(account, sails);
  await withLibrary(() => eraseSails(account, deletedIds));
  if (idsAfterRestore) {
    await withLibrary(() => resendLostSails(account, idsAfterRestore));
  }
  if (revision !== since) {
    await writeJson(file, revision);
  }
  return more;
};

/** Fetches what my other phones have saved, changed and deleted. Tracks load when first opened. */
export const refreshSails = async () => {
  const account = currentAccount();
  let more = account.userId !== null;
  while (more) {
    more = await withServer(account, () => pullPage(account));
  }
};

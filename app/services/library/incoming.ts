import type {SailUpdates} from '@sailtrack/core/api/sails';
import {SUMMARY_VERSION} from '@sailtrack/core/summary';
import {type Account, assertConfirmed, request} from '../../client';
import {coalesced} from '../../helpers/lock';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import {keepReply, selectReply} from '../../store/replies';
import {store} from '../../store/store';
import {CHANGES_URL} from './entryIndex';
import {queueUploads} from './outgoing';
import {
  eraseSail,
  reviseEntry,
  storedEntry,
  takeInSails,
  withLibrary,
  withServer,
} from './storage';
import {rebuildSummaries} from './summaries';
import {listTrackIds} from './tracks';

interface Fetched {
  revision: number;
  /** Under a new one all is fetched again, for the sails whose tracks are not here to summarise. */
  summaryVersion: string;
}

/** They go back as private: the server may also have lost the privacy zone that they were cut by. */
const resendLostSails = async (account: Account, keptIds: string[]) => {
  const kept = new Set(keptIds);
  for (const id of await listTrackIds(account)) {
    if (!kept.has(id) && (await storedEntry(account, id))?.uploaded) {
      await reviseEntry(account, id, {uploaded: false, visibility: 'private'});
    }
  }
  await queueUploads(account);
};

const fetchPage = async (account: Account) => {
  const fetched = selectReply<Fetched>(store.getState(), CHANGES_URL);
  const since =
    fetched?.summaryVersion === SUMMARY_VERSION ? fetched.revision : 0;
  const {sails, deletedIds, idsAfterRestore, revision, more} =
    await request<SailUpdates>(account, {url: CHANGES_URL, params: {since}});
  assertConfirmed(Array.isArray(sails));
  await withLibrary(async () => {
    await takeInSails(account, sails);
    for (const id of deletedIds) {
      await eraseSail(account, id);
    }
    if (idsAfterRestore) {
      await resendLostSails(account, idsAfterRestore);
    }
  });
  if (revision !== since) {
    void rebuildSummaries();
    const now: Fetched = {revision, summaryVersion: SUMMARY_VERSION};
    await keepReply(account, {url: CHANGES_URL}, now);
  }
  return more;
};

/** Fetches what my other phones have saved, changed and deleted. Tracks load when first opened. */
export const refreshSails = coalesced('refresh sails', async () => {
  const account = currentAccount();
  let more = account.userId !== null;
  while (more && isCurrent(account)) {
    more = await withServer(account, () => fetchPage(account));
  }
});

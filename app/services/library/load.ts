import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Sail, SailDetail} from '@sailtrack/core/api/sails';
import type {Track} from '@sailtrack/core/track';
import isEqual from 'lodash/isEqual';
import {
  type Account,
  assertConfirmed,
  FailureError,
  request,
} from '../../client';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {openSail} from './entry';
import {selectMySail} from './outgoing';
import {takeInSails, withLibrary} from './storage';
import {rebuildSummaries} from './summaries';
import {readTrack, writeTrack} from './tracks';

export interface LoadedSail {
  track: Track;
  /** `null` when the track holds nothing to analyse. */
  analysed: AnalysedSail | null;
  /** Only of a sail that came from the server as others get it. */
  received?: Sail;
}

export const downloadSail = async (
  account: Account,
  id: string,
  asOthers?: boolean,
) => {
  if (!account.userId) {
    throw new FailureError('not_found');
  }
  const sail = await request<SailDetail>(account, {
    url: `/sails/${encodeURIComponent(id)}`,
    params: asOthers ? {as: 'others'} : undefined,
    slow: true,
  });
  assertConfirmed(sail.id === id && Array.isArray(sail.track));
  return sail;
};

const keepTrack = (account: Account, id: string, track: Track) =>
  withLibrary(async () => {
    const entry = isCurrent(account) && selectMySail(store.getState(), id);
    if (entry) {
      // With no room for it, it is fetched again the next time.
      await writeTrack(account, entry, track).catch(() => {});
      void rebuildSummaries();
    }
  });

export const trackOf = async (account: Account, entry: SailEntry) => {
  const stored = await readTrack(account, entry.id);
  if (stored) {
    return stored;
  }
  if (!entry.uploaded) {
    throw new FailureError('file_missing');
  }
  const {track} = await downloadSail(account, entry.id);
  await keepTrack(account, entry.id, track);
  return track;
};

/** Every point of one of my sails, on the same clock as its entry, fetched from the server if this phone lacks them. */
export const loadTrack = (entry: SailEntry) => trackOf(currentAccount(), entry);

export const loadMySail = async (
  account: Account,
  entry: SailEntry,
): Promise<LoadedSail> => {
  const track = await trackOf(account, entry);
  return openSail(track, entry);
};

/** Another's sail is never stored, so that it is gone as soon as its owner withdraws it. */
export const loadFromServer = async (
  account: Account,
  id: string,
  asOthers: boolean,
  former?: LoadedSail,
): Promise<LoadedSail> => {
  const received = await downloadSail(account, id, asOthers);
  if (former && isEqual(received, former.received)) {
    return former;
  }
  const {track} = received;
  if (received.userId === account.userId && !asOthers) {
    // Mine, from another phone, and not yet listed on this one.
    await withLibrary(() => takeInSails(account, [received]));
    await keepTrack(account, id, track);
  }
  return {...openSail(track, received), received};
};

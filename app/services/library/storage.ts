import {NO_EDITS} from '@sailtrack/core/analysis';
import type {Sail} from '@sailtrack/core/api/sails';
import isEqual from 'lodash/isEqual';
import {type Account, GUEST_FOLDER} from '../../client';
import {listFolder, moveFile, removePath} from '../../device/files';
import {withLock} from '../../helpers/lock';
import {otherBoatRecords} from '../../store/otherBoats';
import {type SailEntry, sailRecords} from '../../store/sails';
import {discardSubject} from '../outbox';
import {sailSubject, settingsOf, summaryFromServer} from './entry';
import {noteChanged, readEntries} from './entryIndex';
import {removeTrack} from './tracks';

/** Runs one change to the library at a time, so that each builds on the one before. */
export const withLibrary = <Result>(task: () => Promise<Result>) =>
  withLock('library', task);

/** One exchange about my sails at a time, so that no reply is older than one already taken in. */
export const withServer = <Result>(
  account: Account,
  task: () => Promise<Result>,
) => withLock(`sails of ${account.folder}`, task);

// These are for use within `withLibrary`.

const adoptGuestSails = async ({folder}: Account) => {
  for (const part of ['tracks', 'sails', 'otherTracks', 'otherBoats']) {
    for (const name of await listFolder(`${GUEST_FOLDER}/${part}`)) {
      const path = `${part}/${name}`;
      await moveFile(`${GUEST_FOLDER}/${path}`, `${folder}/${path}`);
    }
  }
  await removePath(GUEST_FOLDER);
};

export const openLibrary = async (account: Account) => {
  if (account.userId) {
    // What can't be moved now stays where it is, for the next launch.
    await adoptGuestSails(account).catch(() => {});
  }
  await otherBoatRecords.open(account);
  await sailRecords.open(account, readEntries);
};

/** Without the changes that wait in the outbox. Its account may have signed out meanwhile. */
export const storedEntry = async (account: Account, id: string) =>
  sailRecords.inStore(account)[id] ?? sailRecords.read(account, id);

export const storeEntries = async (account: Account, entries: SailEntry[]) => {
  if (entries.length > 0) {
    await noteChanged(account, entries);
    await sailRecords.put(account, entries);
  }
};

/** Does nothing to a sail that is no longer there. */
export const reviseEntry = async (
  account: Account,
  id: string,
  changes: Partial<SailEntry>,
) => {
  const entry = await storedEntry(account, id);
  await storeEntries(account, entry ? [{...entry, ...changes}] : []);
};

export const eraseSail = async (account: Account, id: string) => {
  await removeTrack(account, id);
  await sailRecords.remove(account, [id]);
  await discardSubject(sailSubject(id), account);
};

/** The server's word holds, but a summary that was made here is rebuilt here. */
const entryFor = (sail: Sail, mine: SailEntry | null): SailEntry => {
  const settings = {
    ...settingsOf(sail),
    onOthersBoat: sail.onOthersBoat,
    ownBoatId: (!sail.onOthersBoat && sail.boatId) || undefined,
  };
  if (mine?.summaryKey) {
    return {...mine, ...settings};
  }
  const origin = {
    id: sail.id,
    fingerprint: null,
    sample: false,
    uploaded: true,
    summaryKey: null,
  };
  return {
    ...NO_EDITS,
    ...origin,
    ...mine,
    ...settings,
    ...summaryFromServer(sail),
  };
};

export const takeInSails = async (account: Account, sails: Sail[]) => {
  const changed: SailEntry[] = [];
  for (const sail of sails) {
    const mine = await storedEntry(account, sail.id);
    const entry = entryFor(sail, mine);
    if (!isEqual(entry, mine)) {
      changed.push(entry);
    }
  }
  await storeEntries(account, changed);
};

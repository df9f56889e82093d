import {type Account, GUEST_FOLDER} from '../../client';
import {moveFile, removePath} from '../../device/files';
import {withLock} from '../../helpers/lock';
import {dispatchFor, isCurrent} from '../../store/currentAccount';
import {
  libraryOpened,
  type SailEntry,
  sailsErased,
  sailsStored,
  selectSailEntry,
} from '../../store/sails';
import {store} from '../../store/store';
import {
  listIds,
  readEntry,
  removeFiles,
  sailFile,
  SHELVES,
  writeEntry,
} from './files';
import {readIndex} from './readIndex';

/** Runs one change to the library at a time, so that each builds on the one before. */
export const withLibrary = <Result>(task: () => Promise<Result>) =>
  withLock('library', task);

const adoptGuestSails = async (folder: string) => {
  for (const shelf of SHELVES) {
    for (const id of await listIds(GUEST_FOLDER, shelf)) {
      await moveFile(
        sailFile(GUEST_FOLDER, shelf, id),
        sailFile(folder, shelf, id),
      );
    }
  }
  await removePath(GUEST_FOLDER);
};

export const openLibrary = (account: Account) =>
  withLibrary(async () => {
    if (account.userId) {
      // What can't be moved now stays where it is, for the next launch.
      await adoptGuestSails(account.folder).catch(() => {});
    }
    dispatchFor(account, libraryOpened(await readIndex(account.folder)));
  });

// The rest is for use within `withLibrary`.

/** From its file, which another tab of the browser may have changed, or else from memory. */
export const findEntry = async (account: Account, id: string) =>
  (await readEntry(account.folder, id)) ??
  (isCurrent(account) ? selectSailEntry(store.getState(), id) : undefined);

export const storeEntries = async (account: Account, entries: SailEntry[]) => {
  for (const entry of entries) {
    await writeEntry(account.folder, entry);
  }
  dispatchFor(account, sailsStored(entries));
};

export const eraseSails = async (account: Account, ids: string[]) => {
  for (const id of ids) {
    await removeFiles(account.folder, id);
  }
  dispatchFor(account, sailsErased(ids));
};

/** Takes its own turn. Does nothing to a sail that is no longer there. */
export const reviseEntry = (
  account: Account,
  id: string,
  revise: (entry: SailEntry) => Partial<SailEntry>,
) =>
  withLibrary(async () => {
    const entry = await findEntry(account, id);
    if (entry) {
      await storeEntries(account, [{...entry, ...revise(entry)}]);
    }
  });

import {selectSyncState, type SyncState} from '../../store/outbox';
import {
  selectLibraryLoaded,
  selectMySails,
  selectSailEntry,
} from '../../store/sails';
import {type RootState, useStoreState} from '../../store/store';
import {needsSending, sailSubject} from './entry';

export {deleteSail, editSail, saveSail} from './changes';
export {editsOf, sailSubject, summarise} from './entry';
export {loadTrack} from './load';
export {queueUnsentSails} from './push';
export {refreshSails} from './refresh';
export {openLibrary} from './shelf';
export {useSail} from './useSail';

/** Newest first. */
export const useMySails = () => ({
  sails: useStoreState(selectMySails),
  loading: !useStoreState(selectLibraryLoaded),
});

export const selectSailSyncState = (
  state: RootState,
  id: string,
): SyncState => {
  const entry = selectSailEntry(state, id);
  const queued = selectSyncState(state, sailSubject(id));
  return queued === 'synced' && entry && (entry.sample || needsSending(entry))
    ? 'local'
    : queued;
};

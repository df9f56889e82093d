import {createSelector} from '@reduxjs/toolkit';
import {selectSyncState, type SyncState} from '../../store/outbox';
import {type SailEntry, sailRecords} from '../../store/sails';
import {type RootState, useStoreState} from '../../store/store';
import {sailSubject} from './entry';
import {selectMySail, selectShownSails} from './outgoing';

export {deleteSail, editSail, saveSail} from './changes';
export {editsOf, sailSubject} from './entry';
export {refreshSails} from './incoming';
export {downloadSail, loadTrack} from './load';
export * from './otherBoats';
export {
  queueUploads,
  selectIsDeleted,
  selectIsUnsent,
  selectMySail,
} from './outgoing';
export {openLibrary, withLibrary} from './storage';
export {rebuildSummaries} from './summaries';
export {useSail} from './useSail';

/** Newest first. */
export const selectMySails = createSelector([selectShownSails], byId =>
  (Object.values(byId) as SailEntry[]).sort((a, b) =>
    a.startedAt < b.startedAt ? 1 : -1,
  ),
);

export const useMySails = () => ({
  sails: useStoreState(selectMySails),
  loading: !useStoreState(sailRecords.selectOpened),
});

export const selectSailSyncState = (
  state: RootState,
  id: string,
): SyncState => {
  const queued = selectSyncState(state, sailSubject(id));
  return queued === 'synced' && selectMySail(state, id)?.uploaded === false
    ? 'local'
    : queued;
};

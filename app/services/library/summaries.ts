import {coalesced} from '../../helpers/lock';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {withLibrary} from '.';
import {summaryKeyOf, summaryMadeHere} from './entry';
import {selectMySail, selectShownSails} from './outgoing';
import {reviseEntry} from './storage';
import {listTrackIds, readTrack} from './tracks';

const isStale = (sail?: SailEntry): sail is SailEntry =>
  !!sail && sail.summaryKey !== summaryKeyOf(sail);

/**
 * Summarises again each sail whose track is here and whose edits, or the analysis itself, have
 * changed. Each result is stored as it is made, so after a kill only the rest are stale.
 */
export const rebuildSummaries = coalesced('summaries', async () => {
  const account = currentAccount();
  const sails = selectShownSails(store.getState());
  for (const id of await listTrackIds(account)) {
    if (!isStale(sails[id]) || !isCurrent(account)) {
      continue;
    }
    const startMs = Date.now();
    await withLibrary(async () => {
      const track = await readTrack(account, id);
      const sail = selectMySail(store.getState(), id);
      if (track && isStale(sail)) {
        const summaryKey = summaryKeyOf(sail);
        const summary = summaryMadeHere(track, sail);
        await reviseEntry(account, id, {...summary, summaryKey});
      }
      // On a full disk the old figures go on serving.
    }).catch(() => {});
    // The screens get as much of the thread as this took.
    await new Promise<void>(resolve =>
      setTimeout(resolve, Date.now() - startMs),
    );
  }
});

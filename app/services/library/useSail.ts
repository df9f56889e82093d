import type {Sail} from '@sailtrack/core/api/sails';
import {shiftEdits} from '@sailtrack/core/track';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {type Failure, FailureError, failureOf, isGone} from '../../client';
import {type SailEntry, sailRecords} from '../../store/sails';
import {selectAccount} from '../../store/session';
import {store, useStoreState} from '../../store/store';
import {useRecheck} from '../../store/useRecheck';
import {editsOf} from './entry';
import {type LoadedSail, loadFromServer, loadMySail} from './load';
import {selectIsDeleted, selectMySail} from './outgoing';

interface Outcome {
  /** What it is the outcome of. */
  key: string;
  loaded?: LoadedSail;
  error?: Failure;
}

/**
 * A sail with its track and its analysis, done on this device. `entry` is set when it is mine;
 * `sail` is then that entry, and is there before the track. With `asOthers`, my own sail comes
 * from the server as others get it. All its times are on the corrected clock.
 */
export const useSail = (id: string, {asOthers = false} = {}) => {
  const account = useStoreState(selectAccount);
  const ready = useStoreState(sailRecords.selectOpened);
  const stored = useStoreState(state =>
    asOthers ? undefined : selectMySail(state, id),
  );
  const entry = useMemo(
    () => stored && shiftEdits(stored, stored.clockShiftMs ?? 0),
    [stored],
  );
  const [outcome, setOutcome] = useState<Outcome>();
  const [reloads, setReloads] = useState(0);
  const reload = useCallback(() => setReloads(count => count + 1), []);

  const key = JSON.stringify([account.folder, id, asOthers]);
  const edits = entry && JSON.stringify(editsOf(entry));

  const {loaded, error = null} =
    outcome?.key === key ? outcome : ({} as Partial<Outcome>);
  const shown = useEffectEvent(() => loaded);

  useEffect(() => {
    if (!ready) {
      return;
    }
    let wanted = true;
    const former = shown();
    const load = async () => {
      const mine = !asOthers && selectMySail(store.getState(), id);
      if (selectIsDeleted(store.getState(), id)) {
        throw new FailureError('not_found');
      }
      return mine
        ? loadMySail(account, mine)
        : loadFromServer(account, id, asOthers, former);
    };
    load().then(
      fresh => wanted && setOutcome({key, loaded: fresh}),
      // Out of reach, a sail that is open stays so.
      thrown =>
        wanted &&
        (!former?.received || isGone(thrown)) &&
        setOutcome({key, error: failureOf(thrown)}),
    );
    return () => {
      wanted = false;
    };
  }, [account, asOthers, edits, id, key, ready, reloads]);

  useRecheck(() => (error || !entry) && reload());

  const sail: SailEntry | Sail | null = entry ?? loaded?.received ?? null;
  return {
    sail,
    entry: entry ?? null,
    track: loaded?.track ?? null,
    analysed: loaded?.analysed ?? null,
    loading: !loaded && !error,
    error,
    reload,
  };
};

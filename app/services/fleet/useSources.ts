import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {type Account, type Failure, failureOf, isGone} from '../../client';
import {breathe} from '../../helpers/steps';
import {otherBoatRecords} from '../../store/otherBoats';
import {sailRecords} from '../../store/sails';
import {selectAccount} from '../../store/session';
import {type RootState, useStoreState} from '../../store/store';
import {editsOf, selectMySail} from '../library';
import {loadSource, type Source} from './sources';

interface Loaded {
  /** The same array for as long as no track, name or edit changes. */
  sources: Source[];
  /** Of each track that is out of reach. */
  failures: Failure[];
}

const AT_ONCE = 4;

const loadAll = async (
  account: Account,
  ids: string[],
  former: Source[],
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Loaded> => {
  const found = new Map<string, Source | undefined>();
  const failures: Failure[] = [];
  const waiting = [...ids];
  const work = async () => {
    while (waiting.length > 0 && !signal.aborted) {
      const id = waiting.shift()!;
      const shown = former.find(source => source.id === id);
      const source = await loadSource(account, id, shown).catch(thrown => {
        if (isGone(thrown)) {
          return undefined;
        }
        // Out of reach, a track that is open stays so.
        return shown ?? void failures.push(failureOf(thrown));
      });
      found.set(id, source);
      onProgress(found.size / ids.length);
      await breathe();
    }
  };
  await Promise.all(Array.from({length: AT_ONCE}, work));
  const sources = ids.flatMap(id => found.get(id) ?? []);
  const isSame =
    sources.length === former.length &&
    sources.every((source, i) => source === former[i]);
  return {sources: isSame ? former : sources, failures};
};

/** All that can change on this phone about some tracks. */
const selectLocalState = (state: RootState, ids: string[]) =>
  JSON.stringify(
    ids.map(id => {
      const mine = selectMySail(state, id);
      return mine
        ? editsOf(mine)
        : otherBoatRecords.selectById(state)[id]?.name;
    }),
  );

/** The tracks with these ids. They are loaded again on `reload`, and when one changes on this phone. */
export const useSources = (ids: string[] | undefined) => {
  const account = useStoreState(selectAccount);
  const ready = useStoreState(sailRecords.selectOpened);
  const local = useStoreState(state => selectLocalState(state, ids ?? []));
  const [outcome, setOutcome] = useState<Loaded & {key: string}>();
  const [share, setShare] = useState(0);
  const [reloads, setReloads] = useState(0);
  const reload = useCallback(() => setReloads(count => count + 1), []);

  const key = JSON.stringify([account.folder, ids]);
  const loaded = outcome?.key === key ? outcome : undefined;

  const load = useEffectEvent((signal: AbortSignal) => {
    const former = loaded?.sources ?? [];
    const onProgress = loaded ? () => {} : setShare;
    return ids && loadAll(account, ids, former, signal, onProgress);
  });
  useEffect(() => {
    const control = new AbortController();
    if (ready) {
      void load(control.signal)?.then(
        fresh => control.signal.aborted || setOutcome({key, ...fresh}),
      );
    }
    return () => control.abort();
  }, [key, local, ready, reloads]);

  return {
    sources: loaded?.sources,
    failures: loaded?.failures ?? [],
    withdrawn:
      loaded && ids!.length - loaded.sources.length - loaded.failures.length,
    share,
    reload,
  };
};

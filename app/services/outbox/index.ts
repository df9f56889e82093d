import {
  createNextState,
  createSelector,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Account, FailureError} from '../../client';
import {nextChangeTime} from '../../client/clock';
import {newId} from '../../helpers/id';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import {
  type OutboxItem,
  outboxRecords,
  selectNextBySubject,
  selectOutbox,
} from '../../store/outbox';
import {type RootState, store} from '../../store/store';
import {removeItems} from './items';
import {kinds, type OutboxKind} from './kinds';
import {sendDue, sendNow} from './sender';

export type {Delivery, PrivacyChange} from './kinds';
export {keepPhoto} from './items';
export * from './privacy';
export {resumeSending, sendDue, startSending, stopSending} from './sender';

const itemsOn = (account: Account, subject: string) =>
  isCurrent(account)
    ? selectOutbox(store.getState()).filter(item => item.subject === subject)
    : [];

/** Adds a kind of change to the outbox. Call it as a module loads, from one that every launch loads. */
export const defineOutboxKind = <Payload>(kind: OutboxKind<Payload>) => {
  kinds.set(kind.name, kind);
  void sendDue();

  const isOfKind = (item: OutboxItem): item is OutboxItem<Payload> =>
    item.kind === kind.name;

  const selectWaiting = createSelector(
    [selectOutbox],
    all => all.filter(isOfKind),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );

  const itemFor = (payload: Payload, changedAt?: string): OutboxItem => ({
    id: newId(),
    kind: kind.name,
    subject: kind.subject(payload),
    rank: kind.rank?.(payload) ?? 0,
    payload,
    changedAt:
      changedAt ??
      nextChangeTime(selectOutbox(store.getState()).at(-1)?.changedAt),
    photoUrls: {},
    attempts: 0,
    dueAt: 0,
    failure: null,
  });

  return {
    selectWaiting,

    /** For many changes that replace none. */
    enqueueAll: async (changes: Payload[], account: Account) => {
      await outboxRecords.put(
        account,
        changes.map(change => itemFor(change)),
      );
      void sendDue();
    },

    /** Resolves when the change is on disk, not when it is sent. */
    enqueue: async (
      change: Payload,
      account = currentAccount(),
      changedAt?: string,
    ) => {
      if (!account.userId) {
        throw new FailureError('unauthorized');
      }
      const subject = kind.subject(change);
      let payload = change;
      const replaced: OutboxItem[] = [];
      for (const older of itemsOn(account, subject)
        .filter(isOfKind)
        .reverse()) {
        const merged = kind.merge?.(older.payload, payload);
        if (merged) {
          payload = merged;
          replaced.push(older);
        }
      }
      await outboxRecords.put(account, [itemFor(payload, changedAt)]);
      await removeItems(account, replaced);
      sendNow(item => item.subject === subject);
    },

    /**
     * Turns a selector of what the server said into one of how it will be once this kind's changes
     * have arrived. `apply` alters a draft, as a reducer does, for each change from the oldest on.
     */
    layOver: <Data, Args extends unknown[] = []>(
      selectData: (state: RootState, ...args: Args) => Data,
      apply: (draft: Data, item: OutboxItem<Payload>, ...args: Args) => unknown,
    ) => {
      const applyAll = weakMapMemoize(
        (data: Data, waiting: OutboxItem<Payload>[], ...args: Args) =>
          createNextState(data, draft =>
            waiting.forEach(item => apply(draft as Data, item, ...args)),
          ),
      );
      return (state: RootState, ...args: Args): Data => {
        const data = selectData(state, ...args);
        const waiting = selectWaiting(state);
        return waiting.length > 0 ? applyAll(data, waiting, ...args) : data;
      };
    },
  };
};

/** Gives up what waits on this subject. A request already under way may still arrive. */
export const discardSubject = async (
  subject: string,
  account = currentAccount(),
) => {
  await removeItems(account, itemsOn(account, subject));
  void sendDue();
};

const withBlockers = (subject: string): string[] => {
  const item = selectNextBySubject(store.getState()).get(subject);
  const blockers = item && kinds.get(item.kind)?.waitsFor?.(item.payload);
  return [subject, ...(blockers ?? []).flatMap(withBlockers)];
};

/** Tries again now, with whatever the subject waits for. */
export const retrySubject = (subject: string) => {
  const subjects = withBlockers(subject);
  sendNow(item => subjects.includes(item.subject));
};

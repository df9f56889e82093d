import {createSelector} from '@reduxjs/toolkit';
import {type Account, FailureError} from '../../client';
import {newId} from '../../helpers/id';
import {currentAccount} from '../../store/currentAccount';
import {
  type OutboxItem,
  selectNextBySubject,
  selectOutbox,
} from '../../store/outbox';
import {store} from '../../store/store';
import {kinds, type OutboxKind} from './kinds';
import {removePhotos} from './photos';
import {addItem, nextChangeTime, removeItems} from './queue';
import {sendDue, sendNow} from './sender';

export type {Delivery} from './kinds';
export {keepPhoto} from './photos';
export {nextChangeTime} from './queue';
export {openOutbox, resumeSending, sendDue} from './sender';

/** Changes to who may see what. Whatever shows something to others waits for this subject. */
export const PRIVACY_SUBJECT = 'privacy';

const itemsOn = (subject: string) =>
  selectOutbox(store.getState()).filter(item => item.subject === subject);

const drop = async (account: Account, items: OutboxItem[]) => {
  await removeItems(account, items);
  await removePhotos(items);
  void sendDue();
};

/** Adds a kind of change to the outbox. Call it as a module loads, from one that every launch loads. */
export const defineOutboxKind = <Payload>(kind: OutboxKind<Payload>) => {
  const {name, merge} = kind;
  kinds.set(name, kind);
  void sendDue();

  const isOfKind = (item: OutboxItem): item is OutboxItem<Payload> =>
    item.kind === name;

  return {
    /** Resolves when the change is on disk, not when it is sent. */
    enqueue: async (change: Payload) => {
      const account = currentAccount();
      if (!account.userId) {
        throw new FailureError('unauthorized');
      }
      const subject = kind.subject(change);
      const replaced = merge ? itemsOn(subject).filter(isOfKind) : [];
      const older = replaced.at(-1);
      await addItem(account, {
        id: newId(),
        kind: name,
        subject,
        payload: merge && older ? merge(older.payload, change) : change,
        changedAt: nextChangeTime(),
        photoUrls: {},
        attempts: 0,
        dueAt: 0,
        failure: null,
      });
      await drop(account, replaced);
    },

    /** This kind's unconfirmed items, oldest first, to lay over what the server says. */
    selectWaiting: createSelector([selectOutbox], all => all.filter(isOfKind)),
  };
};

/** Gives up what waits on this subject. A request already under way may still arrive. */
export const discardSubject = (subject: string) =>
  drop(currentAccount(), itemsOn(subject));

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

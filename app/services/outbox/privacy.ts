import {createSelector} from '@reduxjs/toolkit';
import {SECOND_MS} from '@sailtrack/core/time';
import {selectOutbox, selectSyncState} from '../../store/outbox';
import {store} from '../../store/store';
import {kinds} from './kinds';
import {sendDue} from './sender';

/** Changes to who may see what. Whatever shows something to others waits for this subject. */
export const PRIVACY_SUBJECT = 'privacy';

/** A privacy change that takes longer is said to be waiting. */
export const CONFIRMED_WITHIN_MS = 2 * SECOND_MS;

/** Oldest first. */
export const selectWaitingPrivacy = createSelector([selectOutbox], items =>
  items.flatMap(({id, kind, subject, payload}) => {
    const change = kinds.get(kind)?.privacyChange?.(payload);
    return change ? {id, subject, ...change} : [];
  }),
);

/** Whether the server has confirmed, or does so in a moment, all that waits on the subject. */
export const isConfirmedSoon = async (subject: string) => {
  await Promise.race([
    sendDue(),
    new Promise<void>(resolve => setTimeout(resolve, CONFIRMED_WITHIN_MS)),
  ]);
  return selectSyncState(store.getState(), subject) === 'synced';
};

import type {Action} from '@reduxjs/toolkit';
import type {Account} from '../client';
import {selectAccount} from './session';
import {store} from './store';

export const currentAccount = () => selectAccount(store.getState());

export const isCurrent = (account: Account) =>
  account.folder === currentAccount().folder;

/** Drops the action when another account has taken over in the meantime. */
export const dispatchFor = (account: Account, action: Action) => {
  if (isCurrent(account)) {
    store.dispatch(action);
  }
};

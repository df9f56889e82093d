import type {Action} from '@reduxjs/toolkit';
import type {Account} from '../../client';
import {boatsApi} from '../../store/boatsApi';
import {dispatchFor} from '../../store/currentAccount';
import {persistor, store} from '../../store/store';

/** Stores a change that the server has confirmed, after any read that began before it and would undo it. */
export const storeConfirmed = async (
  account: Account,
  boatId: string,
  change: Action,
) => {
  const {getRunningQueryThunk} = boatsApi.util;
  await store.dispatch(getRunningQueryThunk('myBoats', undefined));
  await store.dispatch(getRunningQueryThunk('checklist', boatId));
  dispatchFor(account, change);
  await persistor.flush();
};

import type {Account} from '../../client';
import {dispatchFor} from '../../store/currentAccount';
import {socialApi} from '../../store/socialApi';
import {store} from '../../store/store';

const queriesSettled = () =>
  Promise.all(store.dispatch(socialApi.util.getRunningQueriesThunk()));

/**
 * Resolves once the screens show a change that the server has confirmed. Until then its item stays
 * in the outbox and is laid over them, so nothing flickers back to how it was.
 */
export const reloadShown = async (
  account: Account,
  tag: 'Post' | 'Relation',
) => {
  await queriesSettled();
  dispatchFor(account, socialApi.util.invalidateTags([tag]));
  await queriesSettled();
};

import type {User} from '@sailtrack/core/api/accounts';
import pick from 'lodash/pick';
import {keysOf} from '../../helpers/keysOf';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesChanged,
  selectPreferences,
} from '../../store/settings';
import {store} from '../../store/store';
import {watch} from '../../store/watch';
import {changeMe, selectMe} from './me';

/** Those of `wanted` that are not as in `present`; `null` when all are. */
const differences = (wanted: Preferences, present: Preferences) => {
  const fields = keysOf(DEFAULT_PREFERENCES).filter(
    field => wanted[field] !== present[field],
  );
  return fields.length > 0 ? pick(wanted, fields) : null;
};

/** Keeps the phone's preferences and the account's alike, whichever of them changes. */
export const linkPreferences = () => {
  const takeFromAccount = () => {
    const me = selectMe(store.getState());
    const changes = me && differences(me, selectPreferences(store.getState()));
    if (changes) {
      store.dispatch(preferencesChanged(changes));
    }
  };

  watch(selectPreferences, (preferences, former) => {
    const me = selectMe(store.getState());
    const changed = differences(preferences, former);
    const changes = me && changed && differences({...me, ...changed}, me);
    if (changes) {
      // A change that can't be stored is undone on screen, where the sailor sees it.
      changeMe(changes).catch(takeFromAccount);
    }
  });
  watch(selectMe, takeFromAccount);
};

/**
 * Gives the account what was chosen on this phone before signing in. Dated back to the account's
 * first moment, it yields to any choice that the account has made.
 */
export const offerPreferences = async (user: User, chosen: Preferences) => {
  const changes = differences(chosen, DEFAULT_PREFERENCES);
  if (changes) {
    await changeMe({...changes, changedAt: user.createdAt});
  }
};

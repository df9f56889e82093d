import type {User} from '@sailtrack/core/api/accounts';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import {keysOf} from '../../helpers/keysOf';
import {outboxRecords} from '../../store/outbox';
import {selectSignedIn} from '../../store/session';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesChanged,
  selectPreferences,
  unqueuedChanged,
} from '../../store/settings';
import {persistor, store} from '../../store/store';
import {watch} from '../../store/watch';
import {changeMe, selectMe} from './me';

/** Those of `wanted` that are not as in `present`. */
const differences = (wanted: Preferences, present: Preferences) =>
  pick(
    wanted,
    keysOf(DEFAULT_PREFERENCES).filter(
      field => wanted[field] !== present[field],
    ),
  );

const show = (changes: Partial<Preferences>) => {
  if (!isEmpty(changes)) {
    store.dispatch(preferencesChanged(changes));
    // Left to its timer, the write would wait until every screen is redrawn in the new theme.
    void persistor.flush();
  }
};

export const changePreferences = async (changes: Partial<Preferences>) => {
  if (!selectSignedIn(store.getState())) {
    return show(changes);
  }
  store.dispatch(unqueuedChanged(changes));
  await changeMe(changes).finally(() => store.dispatch(unqueuedChanged({})));
};

/** The phone's preferences are the account's, with the changes that are on their way. */
export const followAccountPreferences = () =>
  watch(
    state => outboxRecords.selectOpened(state) && selectMe(state),
    me => me && show(differences(me, selectPreferences(store.getState()))),
  );

/**
 * Gives the account what was chosen on this phone before signing in. Dated back to the account's
 * first moment, it yields to any choice that the account has made.
 */
export const offerPreferences = (user: User, chosen: Preferences) =>
  changeMe({
    ...differences(chosen, DEFAULT_PREFERENCES),
    changedAt: user.createdAt,
  });

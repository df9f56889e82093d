import type {User} from '@sailtrack/core/api/accounts';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {keysOf} from '../../helpers/keysOf';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesChanged,
  selectPreferences,
} from '../../store/settings';
import {persistor, store} from '../../store/store';
import {watch} from '../../store/watch';
import {changeMe, selectMe} from './me';

/** Those of `wanted` that are not as in `present`; `null` when all are. */
const differences = (wanted: Preferences, present: Preferences) => {
  const fields = keysOf(DEFAULT_PREFERENCES).filter(
    field => wanted[field] !== present[field],
  );
  return fields.length > 0 ? pick(wanted, fields) : null;
};

/** What was chosen here and not confirmed when the app last closed, until the outbox is open. */
let unconfirmed: string[] = [];

const accountDifferences = () => {
  const me = selectMe(store.getState());
  return me && differences(me, selectPreferences(store.getState()));
};

const takeFromAccount = () => {
  const changes = omit(accountDifferences(), unconfirmed);
  if (!isEmpty(changes)) {
    store.dispatch(preferencesChanged(changes));
  }
};

const giveToAccount = (chosen: Partial<Preferences> | null) => {
  const me = selectMe(store.getState());
  const changes = me && differences({...me, ...chosen}, me);
  if (changes) {
    // A change that can't be stored is undone on screen, where the sailor sees it.
    changeMe(changes).catch(takeFromAccount);
  }
};

/** Once the outbox is open: queues a choice that the app was closed too soon after to queue. */
export const queueUnsentPreferences = () => {
  const chosen = pick(selectPreferences(store.getState()), unconfirmed);
  unconfirmed = [];
  giveToAccount(chosen);
};

/** Keeps the phone's preferences and the account's alike, whichever of them changes. */
export const linkPreferences = () => {
  unconfirmed = Object.keys(accountDifferences() ?? {});
  watch(selectPreferences, (preferences, former) => {
    // Left to its timer, the write would wait until every screen is redrawn in the new theme.
    void persistor.flush();
    giveToAccount(differences(preferences, former));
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

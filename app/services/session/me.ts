import type {User, UserChanges} from '@sailtrack/core/api/accounts';
import pick from 'lodash/pick';
import type {Account} from '../../client';
import {keysOf} from '../../helpers/keysOf';
import {coalesced} from '../../helpers/lock';
import {api} from '../../store/api';
import {currentAccount, dispatchFor} from '../../store/currentAccount';
import {requestAndKeep, selectReply} from '../../store/replies';
import {defineOutboxKind, PRIVACY_SUBJECT} from '../outbox';

type Field = Exclude<keyof UserChanges, 'changedAt'>;

const PRIVACY_FIELDS: Field[] = [
  'privacyCenter',
  'privacyRadiusM',
  'approveFollowers',
];

/** The subject under which a change to this field waits in the outbox. */
export const meSubject = (field: Field) =>
  PRIVACY_FIELDS.includes(field) ? PRIVACY_SUBJECT : `me:${field}`;

/** Reads the account, after making any changes. */
export const syncMe = async (account: Account, changes?: UserChanges) => {
  await requestAndKeep<User>(
    account,
    {method: changes ? 'PATCH' : 'GET', url: '/me', body: changes},
    user => user.id === account.userId,
  );
  if (changes) {
    dispatchFor(account, api.util.invalidateTags(['Me', 'Sail']));
  }
};

export const refreshMe = coalesced('refresh me', () =>
  syncMe(currentAccount()),
);

const meChanges = defineOutboxKind<{subject: string; changes: UserChanges}>({
  name: 'me',
  subject: ({subject}) => subject,
  merge: (older, {subject, changes}) => ({
    subject,
    changes: {...older.changes, changedAt: undefined, ...changes},
  }),
  send: ({changes}, {account, changedAt}) =>
    syncMe(account, {...changes, changedAt: changes.changedAt ?? changedAt}),
});

/** Changes my account through the outbox. A field that the server refuses holds up no other. */
export const changeMe = async ({changedAt, ...changes}: UserChanges) => {
  const fields = keysOf(changes);
  await Promise.all(
    [...new Set(fields.map(meSubject))].map(subject => {
      const related = fields.filter(field => meSubject(field) === subject);
      return meChanges.enqueue({
        subject,
        changes: {...pick(changes, related), changedAt},
      });
    }),
  );
};

/** My account with the changes that are on their way; `null` with no account. */
export const selectMe = meChanges.layOver(
  state => selectReply<User>(state, '/me') ?? null,
  (me, {payload}) => me && Object.assign(me, payload.changes),
);

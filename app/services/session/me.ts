import type {User, UserChanges} from '@sailtrack/core/api/accounts';
import {withoutZone, withZone, type Zone} from '@sailtrack/core/privacy';
import pick from 'lodash/pick';
import {type Account, assertConfirmed, unlessGone} from '../../client';
import {keysOf} from '../../helpers/keysOf';
import {coalesced} from '../../helpers/lock';
import {api} from '../../store/api';
import {currentAccount, dispatchFor} from '../../store/currentAccount';
import {requestAndKeep, selectReply} from '../../store/replies';
import {defineOutboxKind, PRIVACY_SUBJECT, type PrivacyChange} from '../outbox';

type Field = Exclude<keyof UserChanges, 'changedAt'>;

const PRIVACY_FIELDS: {[field in keyof UserChanges]?: PrivacyChange['type']} = {
  privacyCenter: 'zone',
  privacyRadiusM: 'zone',
  approveFollowers: 'approval',
  matchPublicSails: 'matching',
};

/** The subject under which a change to this field waits in the outbox. */
export const meSubject = (field: Field) =>
  field in PRIVACY_FIELDS ? PRIVACY_SUBJECT : `me:${field}`;

const outdateMe = (account: Account) =>
  dispatchFor(account, api.util.invalidateTags(['Me', 'Sail']));

/** Reads the account, after making any changes. */
export const syncMe = async (account: Account, changes?: UserChanges) => {
  await requestAndKeep<User>(
    account,
    {method: changes ? 'PATCH' : 'GET', url: '/me', body: changes},
    user => user.id === account.userId,
  );
  if (changes) {
    outdateMe(account);
  }
};

export const refreshMe = coalesced('refresh me', () =>
  syncMe(currentAccount()),
);

const meChanges = defineOutboxKind<{subject: string; changes: UserChanges}>({
  name: 'me',
  subject: ({subject}) => subject,
  privacyChange: ({changes}) => {
    const type = keysOf(changes)
      .map(field => PRIVACY_FIELDS[field])
      .find(Boolean);
    return type ? {type} : null;
  },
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

/** A `null` zone is deleted. */
export const zoneChanges = defineOutboxKind<{
  id: string;
  zone: Omit<Zone, 'id'> | null;
}>({
  name: 'zone',
  subject: () => PRIVACY_SUBJECT,
  privacyChange: ({zone}) => ({
    type: zone ? 'zone' : 'zoneDeletion',
    name: zone?.name,
  }),
  // One that is refused still holds back every sail, but not the deletion that would make room.
  rank: (_, refused) => (refused ? 1 : 0),
  merge: (older, newer) => (older.id === newer.id ? newer : null),
  send: async ({id, zone}, {account, request, changedAt}) => {
    const url = `/me/zones/${id}`;
    await request<Zone | null>(
      zone
        ? {method: 'PUT', url, body: {...zone, changedAt}}
        : {method: 'DELETE', url, params: {changedAt}},
    ).then(
      reply => assertConfirmed(zone ? reply?.id === id : reply === null),
      unlessGone,
    );
    await syncMe(account);
    outdateMe(account);
  },
});

/** My account with the changes that are on their way; `null` with no account. */
export const selectMe = zoneChanges.layOver(
  meChanges.layOver(
    state => selectReply<User>(state, '/me') ?? null,
    (me, {payload}) => me && Object.assign(me, payload.changes),
  ),
  (me, {payload: {id, zone}}) =>
    me &&
    Object.assign(me, zone ? withZone(me, id, zone) : withoutZone(me, id)),
);

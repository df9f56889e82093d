import {NO_EDITS, reportOf} from '@sailtrack/core/analysis';
import type {
  Sail,
  SailChanges,
  SailReceipt,
  SailUpload,
} from '@sailtrack/core/api/sails';
import {pointCount, type Track} from '@sailtrack/core/track';
import {
  type Account,
  assertConfirmed,
  FailureError,
  failureOf,
  request,
  unlessGone,
} from '../../client';
import {api} from '../../store/api';
import {dispatchFor} from '../../store/currentAccount';
import {
  type SailEntry,
  sailRecords,
  type SailSettings,
} from '../../store/sails';
import {type RootState, store} from '../../store/store';
import {
  defineOutboxKind,
  type Delivery,
  PRIVACY_SUBJECT,
  type PrivacyChange,
} from '../outbox';
import {openSail, sailSubject, settingsOf} from './entry';
import {
  eraseSail,
  reviseEntry,
  takeInSails,
  withLibrary,
  withServer,
} from './storage';
import {readTrack} from './tracks';

// What happens to my sails, as changes in the outbox.

/** One field, since the server judges each by the time of its own change. */
export interface SailEdit {
  id: string;
  field: keyof SailSettings;
  value: unknown;
}

/** Hiding goes before the other edits and showing after them, so that no one sees a sail untrimmed. */
const RANKS = {deletion: -3, upload: -2, hiding: -1, edit: 0, showing: 1};

export const rankOf = ({field, value}: SailEdit) =>
  field !== 'visibility'
    ? RANKS.edit
    : RANKS[value === 'private' ? 'hiding' : 'showing'];

const shownSail = (id: string): SailEntry | undefined =>
  selectMySail(store.getState(), id);

const analysisOf = (track: Track | undefined, sail: SailEntry) => {
  const analysed = track && openSail(track, sail).analysed;
  return analysed && reportOf(analysed).analysis;
};

const upload = async (account: Account, sail: SailEntry) => {
  const {id} = sail;
  const track = await readTrack(account, id);
  if (!track) {
    throw new FailureError('file_missing');
  }
  const body: SailUpload = {
    ...settingsOf(sail),
    // A change to who sees it follows, when its own turn comes.
    ...(selectIsUnsent(store.getState(), id, 'visibility') && {
      visibility: 'private',
    }),
    sailNumber: sail.sailNumber ?? undefined,
    analysis: analysisOf(track, sail),
    track,
  };
  const receipt = await request<SailReceipt | null>(account, {
    method: 'PUT',
    url: `/sails/${id}`,
    body,
  });
  assertConfirmed(receipt?.id === id && receipt.points === pointCount(track));
  await withLibrary(() => reviseEntry(account, id, {uploaded: true}));
};

const patch = async (
  sail: SailEntry,
  {id, field, value}: SailEdit,
  {account, changedAt}: Delivery,
) => {
  const body: SailChanges = {[field]: value, changedAt};
  if (field in NO_EDITS) {
    body.analysis = analysisOf(await readTrack(account, id), sail);
  }
  const url = `/sails/${id}`;
  const confirmed = await request<Sail>(account, {method: 'PATCH', url, body});
  assertConfirmed(confirmed.id === id);
  await withLibrary(() => takeInSails(account, [confirmed]));
};

const erase = (account: Account, id: string) =>
  withLibrary(() => eraseSail(account, id));

/** A sail that another phone has deleted goes from this one too. */
const exchange = async (
  account: Account,
  id: string,
  task: () => Promise<unknown>,
) => {
  await withServer(account, task).catch(error =>
    failureOf(error).code === 'deleted'
      ? erase(account, id)
      : Promise.reject(error),
  );
  dispatchFor(account, api.util.invalidateTags(['Sail']));
};

/** Only of a sail that others can see, or will. */
const privacyChange = (id: string, type: PrivacyChange['type']) => {
  const entry = sailRecords.selectById(store.getState())[id];
  return entry && (type === 'visibility' || entry.visibility !== 'private')
    ? {type, name: entry.title}
    : null;
};

const subject = ({id}: {id: string}) => sailSubject(id);

const uploads = defineOutboxKind<{id: string}>({
  name: 'sailUpload',
  subject,
  rank: () => RANKS.upload,
  waitsFor: () => [PRIVACY_SUBJECT],
  send: async ({id}, {account}) => {
    const sail = shownSail(id);
    if (sail) {
      await exchange(account, id, () => upload(account, sail));
    }
  },
});

export const sailEdits = defineOutboxKind<SailEdit>({
  name: 'sailEdit',
  subject,
  rank: rankOf,
  privacyChange: ({id, field}) =>
    field === 'visibility' || field === 'trim'
      ? privacyChange(id, field)
      : null,
  waitsFor: ({id}): string[] =>
    shownSail(id)?.visibility === 'private' ? [] : [PRIVACY_SUBJECT],
  merge: (older, newer) => (older.field === newer.field ? newer : null),
  send: async (edit, delivery): Promise<void> => {
    const {account} = delivery;
    const sail = shownSail(edit.id);
    if (!sail) {
      return;
    }
    await exchange(account, sail.id, () =>
      patch(sail, edit, delivery).catch(async error => {
        unlessGone(error);
        // Either deleted from another phone, or lost by the server. An upload tells which.
        if (!(await readTrack(account, sail.id))) {
          return erase(account, sail.id);
        }
        await upload(account, sail);
        await patch(sail, edit, delivery);
      }),
    );
  },
});

export const sailDeletions = defineOutboxKind<{id: string}>({
  name: 'sailDeletion',
  subject,
  rank: () => RANKS.deletion,
  privacyChange: ({id}) => privacyChange(id, 'sailDeletion'),
  merge: (_, newer) => newer,
  send: ({id}, {account}) =>
    exchange(account, id, async () => {
      const call = {method: 'DELETE', url: `/sails/${id}`} as const;
      await request(account, call).then(
        reply => assertConfirmed(reply === null),
        unlessGone,
      );
      await erase(account, id);
    }),
});

/** Queues each sail that the server lacks: one saved with no account, say, or just before a kill. */
export const queueUploads = async (account: Account) => {
  const queued = new Set(
    uploads.selectWaiting(store.getState()).map(({payload}) => payload.id),
  );
  const lacking = Object.values(sailRecords.inStore(account)).flatMap(entry =>
    entry?.uploaded === false && !entry.sample && !queued.has(entry.id)
      ? {id: entry.id}
      : [],
  );
  if (account.userId && lacking.length > 0) {
    // Should they not fit on the disk, a later call makes them.
    await uploads.enqueueAll(lacking, account).catch(() => {});
  }
};

/** By id, with the changes that are on their way. */
export const selectShownSails = sailDeletions.layOver(
  sailEdits.layOver(
    (state): Partial<Record<string, SailEntry>> =>
      sailRecords.selectById(state),
    (sails, {payload: {id, field, value}}) =>
      Object.assign(sails[id] ?? {}, {[field]: value}),
  ),
  (sails, {payload}) => delete sails[payload.id],
);

export const selectMySail = (state: RootState, id: string) =>
  selectShownSails(state)[id];

/** Here, though not yet on the server. */
export const selectIsDeleted = (state: RootState, id: string) =>
  id in sailRecords.selectById(state) && !selectMySail(state, id);

export const selectIsUnsent = (
  state: RootState,
  id: string,
  ...fields: SailEdit['field'][]
): boolean =>
  sailEdits
    .selectWaiting(state)
    .some(({payload}) => payload.id === id && fields.includes(payload.field));

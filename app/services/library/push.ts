import {NO_EDITS} from '@sailtrack/core/analysis';
import type {
  Sail,
  SailChanges,
  SailReceipt,
  SailUpload,
} from '@sailtrack/core/api/sails';
import {pointCount} from '@sailtrack/core/track';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {
  type Account,
  assertConfirmed,
  FailureError,
  failureOf,
  isGone,
  request,
} from '../../client';
import {keysOf} from '../../helpers/keysOf';
import {api} from '../../store/api';
import {dispatchFor, isCurrent} from '../../store/currentAccount';
import {selectSyncState} from '../../store/outbox';
import {type SailEntry, selectSailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {defineOutboxKind, PRIVACY_SUBJECT} from '../outbox';
import {needsSending, sailSubject, settingsOf} from './entry';
import {readStoredTrack, reportFor} from './files';
import {takeInSails, withServer} from './pull';
import {eraseSails, reviseEntry, withLibrary} from './shelf';

// A change and the fact that it is unsent are one write, to the sail's entry. The outbox only
// holds a reminder to bring the server in line with that entry.

const urlOf = ({id}: SailEntry) => `/sails/${id}`;

const upload = async (account: Account, entry: SailEntry) => {
  const track = (await readStoredTrack(account.folder, entry.id))?.track;
  if (!track) {
    throw new FailureError('file_missing');
  }
  const report = await reportFor(account.folder, entry, track);
  const body: SailUpload = {
    ...settingsOf(entry),
    sailNumber: entry.sailNumber ?? undefined,
    analysis: report?.analysis,
    track,
  };
  const receipt = await request<SailReceipt | null>(account, {
    method: 'PUT',
    url: urlOf(entry),
    body,
  });
  assertConfirmed(
    receipt?.id === entry.id && receipt.points === pointCount(track),
  );
  await reviseEntry(account, entry.id, () => ({uploaded: true}));
};

const analysisOf = async ({folder}: Account, entry: SailEntry) => {
  const track = (await readStoredTrack(folder, entry.id))?.track;
  return track && (await reportFor(folder, entry, track))?.analysis;
};

/** Hiding goes first and showing last, so that no one sees the sail before its trim, say. */
const changeTimesOf = ({unsent, visibility}: SailEntry) => {
  const times = sortBy(
    uniq(Object.values(unsent)),
    time => time === unsent.visibility,
  );
  return visibility === 'private' ? times.reverse() : times;
};

/** One request for each time of change, since the server judges each field by its own. */
const sendChanges = async (account: Account, entry: SailEntry) => {
  const {unsent} = entry;
  for (const changedAt of changeTimesOf(entry)) {
    const fields = keysOf(unsent).filter(field => unsent[field] === changedAt);
    const body: SailChanges = {...pick(entry, fields), changedAt};
    if (fields.some(field => field in NO_EDITS)) {
      body.analysis = await analysisOf(account, entry);
    }
    const sail = await request<Sail>(account, {
      method: 'PATCH',
      url: urlOf(entry),
      body,
    });
    assertConfirmed(sail.id === entry.id);
    await reviseEntry(account, entry.id, now => ({
      unsent: pick(
        now.unsent,
        keysOf(now.unsent).filter(field => now.unsent[field] !== changedAt),
      ),
    }));
    await takeInSails(account, [sail]);
  }
};

const push = async (account: Account, entry: SailEntry) => {
  const erase = () => withLibrary(() => eraseSails(account, [entry.id]));
  try {
    if (entry.deleted) {
      const call = {method: 'DELETE', url: urlOf(entry)} as const;
      assertConfirmed((await request(account, call)) === null);
      return await erase();
    }
    if (!entry.uploaded) {
      await upload(account, entry);
    }
    await sendChanges(account, entry);
  } catch (error) {
    if (
      failureOf(error).code === 'deleted' ||
      (entry.deleted && isGone(error))
    ) {
      return erase();
    }
    if (!entry.uploaded || !isGone(error)) {
      throw error;
    }
    // Either deleted from another phone, or lost by the server. An upload tells which.
    if (await readStoredTrack(account.folder, entry.id)) {
      return push(account, {...entry, uploaded: false});
    }
    await erase();
  }
};

const entryOf = (id: string) => selectSailEntry(store.getState(), id);

/** Hiding a sail waits for nothing. */
const onlyHides = (entry?: SailEntry) =>
  entry?.deleted || (entry?.uploaded && entry.visibility === 'private');

const sailReminders = defineOutboxKind<{id: string}>({
  name: 'sail',
  subject: ({id}) => sailSubject(id),
  waitsFor: ({id}) => (onlyHides(entryOf(id)) ? [] : [PRIVACY_SUBJECT]),
  merge: (_, newer) => newer,
  send: async ({id}, {account}) => {
    // Read at once: this is the entry that `waitsFor` has let through.
    const entry = entryOf(id);
    if (entry) {
      await withServer(account, () => push(account, entry));
      dispatchFor(account, api.util.invalidateTags(['Sail']));
    }
  },
});

export const queueSail = async (account: Account, entry: SailEntry) => {
  if (account.userId && isCurrent(account) && needsSending(entry)) {
    // Should the reminder not fit on the disk, `queueUnsentSails` makes it later.
    await sailReminders.enqueue({id: entry.id}).catch(() => {});
  }
};

/** Makes the reminders that are missing: after a kill, a full disk, or sailing with no account. */
export const queueUnsentSails = async (account: Account) => {
  const state = store.getState();
  const forgotten = Object.values(state.sails.entities).filter(
    ({id}) => selectSyncState(state, sailSubject(id)) === 'synced',
  );
  for (const entry of forgotten) {
    await queueSail(account, entry);
  }
};

import {
  analyseSail,
  NO_EDITS,
  reportOf,
  type SailEdits,
} from '@sailtrack/core/analysis';
import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {pointCount, type Track} from '@sailtrack/core/track';
import defaults from 'lodash/defaults';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {type Account, FailureError} from '../../client';
import {newId} from '../../helpers/id';
import {currentAccount} from '../../store/currentAccount';
import type {SailEntry, SailSettings} from '../../store/sails';
import {storeRestored} from '../../store/store';
import {nextChangeTime} from '../outbox';
import {editsOf, SETTINGS_FIELDS, summarise, UNSYNCED} from './entry';
import {
  keepReport,
  readStoredTrack,
  removeFiles,
  writeStoredTrack,
} from './files';
import {trackOf} from './load';
import {queueSail} from './push';
import {eraseSails, findEntry, storeEntries, withLibrary} from './shelf';

interface NewSail extends Partial<Omit<SailSettings, keyof SailEdits>> {
  /** Already cleaned. */
  track: Track;
  title: string;
  visibility: SailSettings['visibility'];
  /** Saving the same track under the same id twice makes one sail. */
  id?: string;
  edits?: Partial<SailEdits>;
  fingerprint?: string;
  sample?: boolean;
}

const analysed = (track: Track, edits: SailEdits) => {
  const sail = analyseSail(track, editsOf(edits));
  if (!sail) {
    throw new FailureError('empty_track');
  }
  return {report: reportOf(sail), summary: summarise(track, edits, sail)};
};

const isSynced = (account: Account, entry: SailEntry) =>
  account.userId !== null && !entry.sample;

const liveEntry = async (account: Account, id: string) => {
  const entry = await findEntry(account, id);
  if (!entry || entry.deleted) {
    throw new FailureError('not_found');
  }
  return entry;
};

/** Changes only the fields that differ. It is on disk when this resolves. */
export const editSail = async (
  id: string,
  wanted: Partial<SailSettings>,
  account = currentAccount(),
) => {
  const differing = (entry: SailEntry) =>
    SETTINGS_FIELDS.filter(
      field =>
        wanted[field] !== undefined && !isEqual(wanted[field], entry[field]),
    );

  // The track may have to come from the server, which must not hold up other changes.
  const before = await withLibrary(() => liveEntry(account, id));
  const track =
    differing(before).some(field => field in NO_EDITS) &&
    (await trackOf(account, before));

  return withLibrary(async () => {
    const former = await liveEntry(account, id);
    const fields = differing(former);
    const entry = {...former, ...pick(wanted, fields)} as SailEntry;
    if (isSynced(account, entry)) {
      const changedAt = nextChangeTime();
      entry.unsent = {...former.unsent};
      fields.forEach(field => (entry.unsent[field] = changedAt));
    }
    if (track) {
      const {report, summary} = analysed(track, entry);
      Object.assign(entry, summary);
      await keepReport(account.folder, entry, report);
    }
    await storeEntries(account, [entry]);
    await queueSail(account, entry);
    return entry;
  });
};

/**
 * Analyses the sail and adds it to mine. It is on disk when this resolves; the upload follows. Work
 * that began earlier names its `owner`, since a session can end at any moment; begun with no
 * account, it goes to whoever has signed in meanwhile.
 */
export const saveSail = async (
  sail: NewSail,
  owner?: Account,
): Promise<SailEntry> => {
  await storeRestored;
  const account = owner?.userId ? owner : currentAccount();
  const {track, id = newId(), fingerprint = null, sample = false} = sail;
  if (pointCount(track) > MAX_SAIL_POINTS) {
    throw new FailureError('too_many_points');
  }
  const settings: SailSettings = {
    title: sail.title.trim(),
    visibility: sail.visibility,
    boatId: sail.boatId ?? null,
    sailNumber: sail.sailNumber ?? null,
    eventId: sail.eventId ?? null,
    ...editsOf(defaults({}, sail.edits, NO_EDITS)),
  };

  if (await withLibrary(() => findEntry(account, id))) {
    // The app was killed as it saved. The server never changes a track, so a longer one is a new sail.
    const saved = await readStoredTrack(account.folder, id);
    return saved && pointCount(saved.track) === pointCount(track)
      ? editSail(id, settings, account)
      : saveSail({...sail, id: undefined}, account);
  }

  const {report, summary} = analysed(track, settings);
  const entry = {id, fingerprint, sample, ...UNSYNCED, ...settings, ...summary};
  await withLibrary(async () => {
    await writeStoredTrack(account.folder, {entry, track});
    await storeEntries(account, [entry]);
    await keepReport(account.folder, entry, report);
    await queueSail(account, entry);
  });
  return entry;
};

export const deleteSail = (id: string) => {
  const account = currentAccount();
  return withLibrary(async () => {
    const entry = await findEntry(account, id);
    if (!entry || !isSynced(account, entry)) {
      return eraseSails(account, [id]);
    }
    // The track goes first, so that a sail can be deleted to make room on a full disk.
    await removeFiles(account.folder, id, ['tracks', 'reports']);
    // Even one that seems not to be uploaded may be, with only the reply lost.
    const deleted = {...entry, deleted: true};
    await storeEntries(account, [deleted]);
    await queueSail(account, deleted);
  });
};

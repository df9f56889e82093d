import {NO_EDITS, type SailEdits} from '@sailtrack/core/analysis';
import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {pointCount, shiftEdits, type Track} from '@sailtrack/core/track';
import defaults from 'lodash/defaults';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {type Account, FailureError} from '../../client';
import {newId} from '../../helpers/id';
import {currentAccount, isCurrent} from '../../store/currentAccount';
import type {SailEntry, SailSettings} from '../../store/sails';
import {store} from '../../store/store';
import {editsOf, SETTINGS_FIELDS, settingsOf, summaryMadeHere} from './entry';
import {trackOf} from './load';
import {
  queueUploads,
  rankOf,
  sailDeletions,
  type SailEdit,
  sailEdits,
  selectMySail,
} from './outgoing';
import {
  eraseSail,
  reviseEntry,
  storedEntry,
  storeEntries,
  withLibrary,
} from './storage';
import {readTrack, removeTrack, writeTrack} from './tracks';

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

const summarise = (track: Track, edits: SailEdits) => {
  const summary = summaryMadeHere(track, edits);
  if (!summary) {
    throw new FailureError('empty_track');
  }
  return summary;
};

const isSynced = (account: Account, sail: SailEntry) =>
  account.userId !== null && !sail.sample;

const findSail = async (account: Account, id: string) => {
  const sail = isCurrent(account)
    ? selectMySail(store.getState(), id)
    : await storedEntry(account, id);
  if (!sail) {
    throw new FailureError('not_found');
  }
  return sail;
};

/**
 * One phone may share a trimmed sail while another, to which it is private, takes the trim off, and
 * neither has looked at the end that then shows. So on such a sail the two are changed together.
 */
const withPartner = (edits: SailEdit[], former: SailEntry) => {
  const pair = (['visibility', 'trim'] as const).map(field => ({
    id: former.id,
    field,
    value: former[field],
  }));
  const touchesPair = edits.some(({field}) =>
    pair.some(each => each.field === field),
  );
  return touchesPair && former.trim && former.visibility === 'private'
    ? unionBy<SailEdit>(edits, pair, 'field')
    : edits;
};

/**
 * Changes only the fields that differ. It is on disk when this resolves. Times are given on the
 * corrected clock, and stored on the track's own, so that edits from two phones always fit together.
 */
export const editSail = async (
  id: string,
  asked: Partial<SailSettings>,
  account = currentAccount(),
): Promise<SailEntry> => {
  const before = await withLibrary(() => findSail(account, id));
  const wanted = shiftEdits(
    asked,
    -(asked.clockShiftMs ?? before.clockShiftMs ?? 0),
  );
  const editsTo = (sail: SailEntry) =>
    SETTINGS_FIELDS.map(field => ({id, field, value: wanted[field]})).filter(
      ({field, value}) => value !== undefined && !isEqual(value, sail[field]),
    );

  // The track may have to come from the server, which must not hold up other changes.
  const track =
    editsTo(before).some(({field}) => field in NO_EDITS) &&
    (await trackOf(account, before));

  return withLibrary(async () => {
    const former = await findSail(account, id);
    const sail = {...former, ...settingsOf(defaults({}, wanted, former))};
    const summary = track && summarise(track, sail);
    if (isSynced(account, sail)) {
      // In the order of their sending, which may begin with the first.
      for (const edit of sortBy(withPartner(editsTo(former), former), rankOf)) {
        await sailEdits.enqueue(edit, account);
      }
      await (summary && reviseEntry(account, id, summary));
    } else {
      await storeEntries(account, [{...sail, ...summary}]);
    }
    return {...sail, ...summary};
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

  if (await withLibrary(() => storedEntry(account, id))) {
    // The app was killed as it saved. The server never changes a track, so a longer one is a new sail.
    const saved = await readTrack(account, id);
    return saved && pointCount(saved) === pointCount(track)
      ? editSail(id, settings, account)
      : saveSail({...sail, id: undefined}, account);
  }

  const entry = {
    id,
    fingerprint,
    sample,
    uploaded: false,
    ...settings,
    ...summarise(track, settings),
  };
  await withLibrary(async () => {
    await writeTrack(account, entry, track);
    await storeEntries(account, [entry]);
    await queueUploads(account);
  });
  return entry;
};

export const deleteSail = (id: string) => {
  const account = currentAccount();
  return withLibrary(async () => {
    const entry = await storedEntry(account, id);
    if (!entry || !isSynced(account, entry)) {
      return eraseSail(account, id);
    }
    // The track goes first, so that a sail can be deleted to make room on a full disk.
    await removeTrack(account, id);
    // Even one that seems not to be uploaded may be, with only the reply lost.
    await sailDeletions.enqueue({id}, account);
  });
};

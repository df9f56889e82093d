import type {Track} from '@sailtrack/core/track';
import type {Account} from '../../client';
import {readJson, removePath, writeJson} from '../../device/files';
import {defineFormat} from '../../device/formats';
import {listRecordIds, recordFile} from '../../store/records';
import {entryOfVersion1, type SailEntry} from '../../store/sails';

// A track is written before its sail's entry, and never changes. It is too large for the store.

interface TrackFile {
  /** As it was at first: enough to list the sail again should its own file be lost. */
  entry: SailEntry;
  track: Track;
}

const FORMAT = defineFormat<TrackFile>(({entry, track}) => ({
  entry: entryOfVersion1(entry),
  track,
}));

const folderOf = ({folder}: Account) => `${folder}/tracks`;

export const listTrackIds = (account: Account) =>
  listRecordIds(folderOf(account));

export const readTrackFile = (account: Account, id: string) =>
  readJson(recordFile(folderOf(account), id), FORMAT);

export const readTrack = async (account: Account, id: string) =>
  (await readTrackFile(account, id))?.track;

export const writeTrack = (account: Account, entry: SailEntry, track: Track) =>
  writeJson(recordFile(folderOf(account), entry.id), FORMAT, {entry, track});

export const removeTrack = (account: Account, id: string) =>
  removePath(recordFile(folderOf(account), id));

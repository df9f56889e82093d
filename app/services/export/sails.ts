import {reportOf} from '@sailtrack/core/analysis';
import {writeGpx} from '@sailtrack/core/formats';
import {shiftEdits} from '@sailtrack/core/track';
import omit from 'lodash/omit';
import type {Account} from '../../client';
import type {Archive} from '../../device/zip.types';
import type {SailEntry} from '../../store/sails';
import {openSail} from '../library/entry';
import {downloadSail} from '../library/load';
import {readTrack} from '../library/tracks';

/** Short enough for any file system, at four bytes a letter. */
const MAX_NAME_LETTERS = 48;

/** Of the title only letters and digits are kept. The number keeps names apart, and in order. */
export const sailFileName = ({title, startedAt}: SailEntry, number: number) => {
  const words = title.normalize().match(/[\p{L}\p{N}]+/gu) ?? [];
  return [
    String(number).padStart(4, '0'),
    startedAt.slice(0, 10),
    [...words.join('-')].slice(0, MAX_NAME_LETTERS).join(''),
  ]
    .filter(Boolean)
    .join('_');
};

/** What comes from the server is not kept, so an export does not fill the phone with tracks. */
const readSail = async (account: Account, entry: SailEntry) => {
  const stored =
    (await readTrack(account, entry.id)) ??
    (await downloadSail(account, entry.id)).track;
  const {track, analysed} = openSail(stored, entry);
  return {track, analysis: analysed ? reportOf(analysed).analysis : undefined};
};

export const addSail = async (
  archive: Archive,
  account: Account,
  entry: SailEntry,
  name: string,
) => {
  const {track, analysis} = await readSail(account, entry);
  const details = omit(shiftEdits(entry, entry.clockShiftMs ?? 0), [
    'clockShiftMs',
    'outline',
    'fingerprint',
    'sample',
    'summaryKey',
  ]);
  await archive.addText(
    `sails/${name}.gpx`,
    writeGpx({title: entry.title, track}),
  );
  await archive.addText(
    `sails/${name}.json`,
    JSON.stringify({...details, analysis}, null, 2),
  );
};

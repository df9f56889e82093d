import {createSelector} from '@reduxjs/toolkit';
import {
  outlineOf,
  sliceTrack,
  type Track,
  trackTotals,
} from '@sailtrack/core/track';
import pick from 'lodash/pick';
import {type Account, FailureError} from '../../client';
import {readJson, removePath, writeJson} from '../../device/files';
import {defineFormat} from '../../device/formats';
import {idFor} from '../../helpers/id';
import {currentAccount} from '../../store/currentAccount';
import {type OtherBoat, otherBoatRecords} from '../../store/otherBoats';
import {recordFile} from '../../store/records';
import {withLibrary} from './storage';

const TRACK_FORMAT = defineFormat<{track: Track}>();
const ID_PREFIX = 'file-';

const trackFile = ({folder}: Account, id: string) =>
  recordFile(`${folder}/otherTracks`, id);

/** The same outing has the same id, however often it is imported. */
export const otherBoatId = (fingerprint: string) =>
  ID_PREFIX + idFor(fingerprint);

/** The server is never asked for such an id. */
export const isOtherBoatId = (id: string) => id.startsWith(ID_PREFIX);

export const selectOtherBoats = createSelector(
  [otherBoatRecords.selectById],
  Object.values<OtherBoat>,
);

export const saveOtherBoat = async (
  details: Pick<OtherBoat, 'name' | 'fingerprint' | 'trim' | 'starts'>,
  track: Track,
  account: Account,
): Promise<OtherBoat> => {
  const sailed = details.trim ? sliceTrack(track, details.trim) : track;
  const boat = {
    id: otherBoatId(details.fingerprint),
    ...details,
    ...pick(trackTotals(sailed)!, 'startedAt', 'endedAt', 'distanceNm'),
    outline: outlineOf(sailed),
  };
  await withLibrary(async () => {
    await writeJson(trackFile(account, boat.id), TRACK_FORMAT, {track});
    await otherBoatRecords.put(account, [boat]);
  });
  return boat;
};

export const readOtherTrack = async (account: Account, id: string) => {
  const file = await readJson(trackFile(account, id), TRACK_FORMAT);
  if (!file) {
    throw new FailureError('file_missing');
  }
  return file.track;
};

export const renameOtherBoat = (boat: OtherBoat, name: string) =>
  otherBoatRecords.put(currentAccount(), [{...boat, name}]);

export const deleteOtherBoats = (ids: string[], account = currentAccount()) =>
  withLibrary(async () => {
    await Promise.all(ids.map(id => removePath(trackFile(account, id))));
    await otherBoatRecords.remove(account, ids);
  });

import {suggestTrim} from '@sailtrack/core/analysis';
import type {Outing} from '@sailtrack/core/formats';
import {distanceM} from '@sailtrack/core/geo';
import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import {
  fixAt,
  outlineLines,
  sliceTrack,
  type Track,
  trackTotals,
} from '@sailtrack/core/track';
import type {Account} from '../../client';
import {currentAccount} from '../../store/currentAccount';
import type {OtherBoat} from '../../store/otherBoats';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';
import {
  deleteOtherBoats,
  otherBoatId,
  readOtherTrack,
  saveOtherBoat,
  saveSail,
  selectMySails,
} from '../library';
import {defaultTitle} from './defaultTitle';
import {isName} from './isName';

export interface Imported {
  sail: SailEntry;
  /** It was among my sails already, and has been left as it was. */
  known: boolean;
}

/** An outline is good to a metre. */
const SAME_START_M = 2;

/** A sail that came from another phone, or whose clock was corrected, is known by its figures. */
const twinByFigures = (track: Track) => {
  const totals = trackTotals(track);
  return selectMySails(store.getState()).find(
    sail =>
      sail.startedAt === totals?.startedAt &&
      sail.endedAt === totals.endedAt &&
      sail.points === totals.points &&
      // A race tracker gives every boat the same times.
      outlineLines(sail.outline).some(([start]) =>
        track.some(
          segment => distanceM(start, fixAt(segment, 0)) < SAME_START_M,
        ),
      ),
  );
};

const titleOf = ({title, boat, track}: Omit<Outing, 'clockDoubt'>) => {
  const name = isName(title) ? title : defaultTitle(track);
  return (boat && boat !== name ? `${boat} · ${name}` : name).slice(
    0,
    MAX_TITLE_LENGTH,
  );
};

/** Adds an outing to my sails, as private. If it was here as someone else's, it no longer is. */
export const keepAsMine = async (
  outing: Omit<Outing, 'clockDoubt'>,
  fingerprint: string,
  account: Account,
): Promise<Imported> => {
  const {track, starts} = outing;
  const trim = suggestTrim(track);
  const twin = twinByFigures(trim ? sliceTrack(track, trim) : track);
  const sail =
    twin ??
    (await saveSail(
      {
        track,
        title: titleOf(outing),
        visibility: 'private',
        edits: {trim, starts},
        fingerprint,
      },
      account,
    ));
  await deleteOtherBoats([otherBoatId(fingerprint)], account);
  return {sail, known: !!twin};
};

export const keepAsOthers = (
  {track, starts}: Outing,
  name: string,
  fingerprint: string,
  account: Account,
) =>
  saveOtherBoat(
    {name, fingerprint, starts, trim: suggestTrim(track)},
    track,
    account,
  );

/** For a boat of mine that was imported as someone else's. */
export const claimOtherBoat = async ({id, starts, fingerprint}: OtherBoat) => {
  const account = currentAccount();
  const track = await readOtherTrack(account, id);
  const outing = {title: null, boat: null, track, starts};
  return keepAsMine(outing, fingerprint, account);
};

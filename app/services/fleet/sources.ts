import {NO_EDITS, type SailEdits} from '@sailtrack/core/analysis';
import {onTrueClock, type Track} from '@sailtrack/core/track';
import isEqual from 'lodash/isEqual';
import {type Account, FailureError} from '../../client';
import {otherBoatRecords} from '../../store/otherBoats';
import {store} from '../../store/store';
import {
  downloadSail,
  editsOf,
  isOtherBoatId,
  loadTrack,
  readOtherTrack,
  selectIsDeleted,
  selectMySail,
} from '../library';

/** One track for a comparison, on its corrected clock. */
export interface Source {
  id: string;
  /** Tracks with the same one are one boat's, unless they were out together. */
  owner: string;
  name: string;
  isMine: boolean;
  track: Track;
  edits: SailEdits;
}

const fetchSource = async (account: Account, id: string): Promise<Source> => {
  const state = store.getState();
  const mine = selectMySail(state, id);
  const other = otherBoatRecords.selectById(state)[id];
  if (mine) {
    const sailed = onTrueClock(await loadTrack(mine), editsOf(mine));
    return {id, owner: 'me', name: mine.title, isMine: true, ...sailed};
  }
  if (other) {
    const {name, trim, starts} = other;
    const track = await readOtherTrack(account, id);
    const edits = {...NO_EDITS, trim, starts};
    return {id, owner: `file ${name}`, name, isMine: false, track, edits};
  }
  if (isOtherBoatId(id) || selectIsDeleted(state, id)) {
    throw new FailureError('not_found');
  }
  const sail = await downloadSail(account, id);
  const isMine = sail.userId === account.userId;
  return {
    id,
    owner: isMine ? 'me' : sail.userId,
    name: isMine ? sail.title : sail.owner.displayName,
    isMine,
    ...onTrueClock(sail.track, editsOf(sail)),
  };
};

/**
 * One of my sails, an imported boat, or another's sail, which is never stored. It gives `former` itself
 * where nothing has changed.
 */
export const loadSource = async (
  account: Account,
  id: string,
  former?: Source,
) => {
  const source = await fetchSource(account, id);
  return former && isEqual(source, former) ? former : source;
};

import {skipToken} from '@reduxjs/toolkit/query';
import {cutEdits, cutTrack, hiddenTrack} from '@sailtrack/core/privacy';
import {pointCount, sliceTrack, type Track} from '@sailtrack/core/track';
import {useMemo} from 'react';
import type {SailEntry} from '../../store/sails';
import {selectUserId} from '../../store/session';
import {useSailAsOthersQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {selectMyBoat} from '../boats';
import {editsOf, selectIsUnsent} from '../library';
import {selectMe} from '../session';
import {selectMyCircles} from './circles';

const whose = (
  mine: boolean,
  owners: boolean,
): 'mine' | 'owner' | 'both' | false =>
  owners ? (mine ? 'both' : 'owner') : mine && 'mine';

/**
 * My own sail, within its trim, as the part that others see and the part that they don't. The
 * phone cuts by my zone, offline too. A boat's owner has a secret zone of their own, so on another's
 * boat the cut is not `complete`, and nothing may be shared, until the server has given its own.
 */
export const useSailCut = (entry: SailEntry | null, track: Track | null) => {
  const userId = useStoreState(selectUserId);
  const knowsMyZones = useStoreState(state => !userId || !!selectMe(state));
  const circles = useStoreState(selectMyCircles);
  const boat = useStoreState(state =>
    selectMyBoat(state, entry?.boatId ?? null),
  );
  const onlyMyZone = entry?.boatId
    ? boat?.ownerId === userId || entry.boatId === entry.ownBoatId
    : !entry?.onOthersBoat;
  const {currentData} = useSailAsOthersQuery(
    !onlyMyZone && entry?.uploaded ? entry.id : skipToken,
  );
  const behind = useStoreState(
    state => !!entry && selectIsUnsent(state, entry.id, 'boatId', 'trim'),
  );
  const served = onlyMyZone || behind ? undefined : currentData;

  return useMemo(() => {
    if (!entry || !track) {
      return null;
    }
    const kept = entry.trim ? sliceTrack(track, entry.trim) : track;
    const visible = cutTrack(served?.track ?? kept, circles, entry.trim);
    const byMine = cutTrack(kept, circles);
    const mine = pointCount(byMine) < pointCount(kept);
    const owners = pointCount(visible) < pointCount(byMine);
    return {
      /** Whose zones hide some of it. */
      by: whose(mine, owners),
      visible,
      hidden: hiddenTrack(kept, visible),
      edits: cutEdits(editsOf(served ?? entry), visible, circles),
      complete: (onlyMyZone && knowsMyZones) || !!served,
    };
  }, [circles, entry, knowsMyZones, onlyMyZone, served, track]);
};

import maxBy from 'lodash/maxBy';
import {currentAccount} from '../../store/currentAccount';
import type {Take} from './take';

// A recording belongs to the account that began it. One begun with no account goes, as sails do,
// to the first that signs in.

/** Every recording on the phone that is neither saved nor discarded. */
export const takes = new Set<Take>();

export const isMine = (take: Take) =>
  [null, currentAccount().folder].includes(take.owner());

/** With no one signed in, a recording carries on until it is stopped. */
export const isInReach = (take: Take) =>
  isMine(take) || (!currentAccount().userId && !take.isStopped());

/** The recording that the screens show and the buttons act on. */
export const takeInHand = () =>
  maxBy([...takes].filter(isInReach), take => take.newestT()) ?? null;

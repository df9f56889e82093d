import maxBy from 'lodash/maxBy';
import {currentAccount} from '../../store/currentAccount';
import type {UnsavedRecording} from './unsavedRecording';

// A recording belongs to the account that began it. One begun with no account goes, as sails do,
// to the first that signs in.

/** Every recording on the phone that is neither saved nor discarded. */
export const unsaved = new Set<UnsavedRecording>();

export const isMine = (recording: UnsavedRecording) =>
  [null, currentAccount().folder].includes(recording.owner());

/** With no one signed in, a recording carries on until it is stopped. */
export const isInReach = (recording: UnsavedRecording) =>
  isMine(recording) || (!currentAccount().userId && !recording.isStopped());

/** The recording that the screens show and the buttons act on. */
export const currentRecording = () =>
  maxBy([...unsaved].filter(isInReach), recording => recording.newestT()) ??
  null;

import type {Boat} from '@sailtrack/core/api/boats';
import differenceBy from 'lodash/differenceBy';
import {currentAccount} from '../../store/currentAccount';
import {dropReplies, requestAndKeep} from '../../store/replies';
import {boatChosen, selectLastBoatId} from '../../store/settings';
import {type RootState, store} from '../../store/store';
import {watch} from '../../store/watch';
import {selectMySails} from '../library';
import {discardSubject} from '../outbox';
import {boatSubject, selectConfirmedBoats, selectMyBoat} from './boats';
import {checklistSubject, checklistUrl} from './checklist';

const letGo = ({id}: Boat) => {
  void discardSubject(boatSubject(id));
  void discardSubject(checklistSubject(id));
  void dropReplies(currentAccount(), checklistUrl(id));
  if (selectLastBoatId(store.getState()) === id) {
    store.dispatch(boatChosen(null));
  }
};

/** Keeps each checklist ready for use offline, and gives up what waits on a boat that I have left. */
const followBoats = (boats?: Boat[], before?: Boat[]) => {
  // At a sign-out there is no list, and what waits is kept for the next sign-in.
  if (boats) {
    differenceBy(before, boats, 'id').forEach(letGo);
    boats.forEach(({id}) =>
      requestAndKeep(currentAccount(), {url: checklistUrl(id)}).catch(() => {}),
    );
  }
};

const selectLatestSailsBoatId = (state: RootState) => {
  const latest = selectMySails(state).find(({sample}) => !sample);
  return latest && selectMyBoat(state, latest.boatId)?.id;
};

/** For a phone on which no boat has been picked yet. */
const suggestBoat = (id: string | undefined) => {
  if (id && !selectLastBoatId(store.getState())) {
    store.dispatch(boatChosen(id));
  }
};

export const startBoats = () => {
  watch(selectConfirmedBoats, followBoats);
  watch(selectLatestSailsBoatId, suggestBoat);
};

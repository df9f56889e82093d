import type {Boat} from '@sailtrack/core/api/boats';
import differenceBy from 'lodash/differenceBy';
import {selectConfirmedBoats} from '../../store/boats';
import {boatChosen, selectLastBoatId} from '../../store/settings';
import {store} from '../../store/store';
import {watch} from '../../store/watch';
import {discardSubject} from '../outbox';
import {boatSubject} from './boats';
import {checklistSubject, fetchChecklist} from './checklist';

const letGo = ({id}: Boat) => {
  void discardSubject(boatSubject(id));
  void discardSubject(checklistSubject(id));
  if (selectLastBoatId(store.getState()) === id) {
    store.dispatch(boatChosen(null));
  }
};

/** Keeps each boat's checklist ready for use offline, and gives up what waits on a boat that I have left. */
export const startBoats = () =>
  watch(selectConfirmedBoats, (boats, before) => {
    // At a sign-out there is no list, and what waits is kept for the next sign-in.
    if (boats) {
      differenceBy(before, boats, 'id').forEach(letGo);
      boats.forEach(({id}) => void fetchChecklist(id));
    }
  });

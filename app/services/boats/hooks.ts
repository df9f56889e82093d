import {useChecklistQuery, useMyBoatsQuery} from '../../store/boatsApi';
import {selectOnline} from '../../store/network';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {selectMyBoats} from './boats';
import {selectChecklist} from './checklist';

/** Often enough for a crew that works down the list together. */
const CHECKLIST_POLL_MS = 5000;

/** The boats that I own or crew. */
export const useMyBoats = () => {
  const signedIn = useStoreState(selectSignedIn);
  const {error, isFetching, refetch} = useMyBoatsQuery(undefined, {
    skip: !signedIn,
  });
  return {data: useStoreState(selectMyBoats), error, isFetching, refetch};
};

export const useChecklist = (boatId: string) => {
  const online = useStoreState(selectOnline);
  const {error, refetch} = useChecklistQuery(boatId, {
    pollingInterval: online ? CHECKLIST_POLL_MS : 0,
  });
  const data = useStoreState(state => selectChecklist(state, boatId));
  return {data, error, refetch};
};

import {useIsVisible} from '../../navigation/screenContext';
import {useOnReturn} from '../../navigation/useOnReturn';
import {useChecklistQuery, useMyBoatsQuery} from '../../store/boatsApi';
import {selectOnline} from '../../store/network';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {selectMyBoats} from './boats';
import {selectChecklist} from './checklist';

/** Often enough for a crew that works down the list together. */
const CHECKLIST_POLL_MS = 5000;

/** The boats that I own or crew, read afresh whenever the screen comes into view. */
export const useMyBoats = () => {
  const signedIn = useStoreState(selectSignedIn);
  const {error, refetch} = useMyBoatsQuery(undefined, {
    skip: !signedIn,
    refetchOnMountOrArgChange: true,
  });
  useOnReturn(() => signedIn && refetch());
  return {data: useStoreState(selectMyBoats), error, refetch};
};

export const useChecklist = (boatId: string) => {
  const visible = useIsVisible();
  const online = useStoreState(selectOnline);
  const {error, refetch} = useChecklistQuery(boatId, {
    refetchOnMountOrArgChange: true,
    pollingInterval: visible && online ? CHECKLIST_POLL_MS : 0,
  });
  const data = useStoreState(state => selectChecklist(state, boatId));
  return {data, error, refetch};
};

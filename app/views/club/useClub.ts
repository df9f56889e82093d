import {useClubQuery} from '../../store/clubsApi';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';

export const useClub = (clubId: string) => {
  const club = useClubQuery(clubId);
  const myId = useStoreState(selectUserId) ?? '';
  return {club, isAdmin: !!club.data?.adminIds.includes(myId)};
};

import {
  type Preferences,
  preferencesChanged,
  selectPreferences,
} from '../../store/settings';
import {useStoreDispatch, useStoreState} from '../../store/store';

export const usePreferences = () => {
  const dispatch = useStoreDispatch();
  const change = (changes: Partial<Preferences>) =>
    dispatch(preferencesChanged(changes));
  return [useStoreState(selectPreferences), change] as const;
};

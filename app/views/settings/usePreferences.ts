import {changePreferences} from '../../services/session';
import {type Preferences, selectPreferences} from '../../store/settings';
import {useStoreState} from '../../store/store';
import {showError} from '../../ui/Toast';

const change = (changes: Partial<Preferences>) =>
  changePreferences(changes).catch(showError);

export const usePreferences = () =>
  [useStoreState(selectPreferences), change] as const;

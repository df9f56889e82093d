import {hasMetNewerData} from '../device/formats';
import type {ScreenName} from '../navigation/destinations';
import {selectSessionStatus} from '../store/session';
import {selectDisclaimerAccepted} from '../store/settings';
import type {RootState} from '../store/store';

export const WELCOME_STACK_ID = 'welcome';

/** The screen that stands between the sailor and the tabs, if any. */
export const selectWelcomeScreen = (state: RootState): ScreenName | null => {
  if (hasMetNewerData()) {
    return 'UpdateNeeded';
  }
  if (!selectDisclaimerAccepted(state)) {
    return 'Disclaimer';
  }
  return selectSessionStatus(state) === 'mustSignIn' ? 'SignIn' : null;
};

import {selectSessionStatus} from '../store/session';
import {selectDisclaimerAccepted} from '../store/settings';
import type {RootState} from '../store/store';
import type {ScreenName} from './screens';

export const GATE_STACK_ID = 'gate';

/** The screen that stands between the sailor and the tabs, if any. */
export const selectGate = (state: RootState): ScreenName | null => {
  if (!selectDisclaimerAccepted(state)) {
    return 'Disclaimer';
  }
  return selectSessionStatus(state) === 'mustSignIn' ? 'SignIn' : null;
};

import {selectDisclaimerAccepted} from '../store/settings';
import type {RootState} from '../store/store';
import type {ScreenName} from './screens';

/** The screen that stands between the sailor and the tabs, if any. */
export const selectGate = (state: RootState): ScreenName | null =>
  selectDisclaimerAccepted(state) ? null : 'Disclaimer';

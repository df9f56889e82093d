import {isNight} from '@sailtrack/core/sun';
import {SECOND_MS} from '@sailtrack/core/time';
import {AppState} from 'react-native';
import {darknessChanged, selectDarkOutside} from '../store/daylight';
import {selectLastPosition} from '../store/lastPosition';
import {store} from '../store/store';
import {watch} from '../store/watch';

const LOOK_EVERY_MS = 30 * SECOND_MS;

/** Until the phone has had a position, it is day. */
const lookOutside = () => {
  const state = store.getState();
  const position = selectLastPosition(state);
  const dark = position !== null && isNight(position, Date.now());
  if (dark !== selectDarkOutside(state)) {
    store.dispatch(darknessChanged(dark));
  }
};

/** Follows sunset and sunrise at the last known position, for automatic night mode. */
export const startDaylight = () => {
  lookOutside();
  watch(selectLastPosition, lookOutside);
  AppState.addEventListener('change', lookOutside);
  setInterval(lookOutside, LOOK_EVERY_MS);
};

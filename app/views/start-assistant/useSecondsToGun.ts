import {msToNextSecond, secondsToGun} from '@sailtrack/core/start';
import {useEffect, useReducer} from 'react';
import {selectGunMs} from '../../store/start';
import {useStoreState} from '../../store/store';

/** `null` with no countdown. Renders as each second turns, so the figure is never late. */
export const useSecondsToGun = () => {
  const gunMs = useStoreState(selectGunMs);
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (gunMs !== null) {
      const timer = setTimeout(tick, msToNextSecond(gunMs, Date.now()));
      return () => clearTimeout(timer);
    }
  }, [gunMs, ticks]);
  return gunMs === null ? null : secondsToGun(gunMs, Date.now());
};

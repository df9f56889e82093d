import {SECOND_MS} from '@sailtrack/core/time';
import {MAX_ACCURACY_M} from '@sailtrack/core/track';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useNow} from '../../helpers/useNow';
import {selectGps} from '../../store/gps';
import {selectRecording} from '../../store/recording';
import {useStoreState} from '../../store/store';
import {watchGps} from './receiver';

export type GpsQuality = 'searching' | 'poor' | 'fair' | 'good';

const STALE_MS = 10 * SECOND_MS;
const GOOD_ACCURACY_M = 10;

const qualityOf = (accuracyM: number): GpsQuality => {
  if (accuracyM > MAX_ACCURACY_M) {
    return 'poor';
  }
  return accuracyM > GOOD_ACCURACY_M ? 'fair' : 'good';
};

const onAppStateChange = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription?.remove();
};

const isInFront = () => AppState.currentState !== 'background';

/** The boat's position and motion now. Keeps the GPS on while `active` and the app is in front. */
export const useGps = (active = true) => {
  const inFront = useSyncExternalStore(onAppStateChange, isInFront);
  useEffect(
    () => (active && inFront ? watchGps() : undefined),
    [active, inFront],
  );

  const {access, latest, signal, tripNm} = useStoreState(selectGps);
  const recordedNm = useStoreState(state => selectRecording(state)?.distanceNm);
  const freshSince = useNow(SECOND_MS) - STALE_MS;
  const heard = signal && signal.heardAt > freshSince ? signal : null;
  return {
    access,
    fix: latest && latest.heardAt > freshSince ? latest.fix : null,
    accuracyM: heard?.accuracyM ?? null,
    quality: heard ? qualityOf(heard.accuracyM ?? 0) : 'searching',
    tripNm: recordedNm ?? tripNm,
  };
};

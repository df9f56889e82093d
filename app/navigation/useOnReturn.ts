import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {useIsVisible} from './screenContext';

/** Runs when the screen comes back into view, or the app to the front. */
export const useOnReturn = (onReturn: () => void) => {
  const visible = useIsVisible();
  const wasSeen = useRef(false);
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    if (!visible) {
      return;
    }
    if (wasSeen.current) {
      returned();
    }
    wasSeen.current = true;
    const listener = AppState.addEventListener(
      'change',
      state => state === 'active' && returned(),
    );
    return () => listener.remove();
  }, [visible]);
};

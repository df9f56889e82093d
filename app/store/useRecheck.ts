import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {useIsVisible} from '../helpers/visibility';
import {selectComebacks} from './network';

/**
 * Runs whenever what a screen got from the server may be out of date: on a return to the screen
 * and, while it is in view, on reconnecting and on the app's coming to the front.
 */
export const useRecheck = (check: () => unknown) => {
  const comebacks = useSelector(selectComebacks);
  const visit = useIsVisible() ? comebacks : null;
  const lastVisit = useRef(visit);
  const run = useEffectEvent(check);
  useEffect(() => {
    if (visit !== null && visit !== lastVisit.current) {
      run();
    }
    lastVisit.current = visit;
  }, [visit]);
};

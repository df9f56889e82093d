import type {MyEvent} from '@sailtrack/core/api/events';
import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {useMyEventsQuery} from '../../store/eventsApi';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';

/** Events that my boats are registered for, those nearest to a moment first. It works offline. */
export const useMyEvents = (nearT: number): MyEvent[] => {
  const skip = !useStoreState(selectSignedIn);
  const {data} = useMyEventsQuery(undefined, {skip});
  return useMemo(
    () =>
      sortBy(data?.items, ({startsAt}) =>
        Math.abs(Date.parse(startsAt) - nearT),
      ),
    [data, nearT],
  );
};

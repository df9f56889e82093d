import type {ErrorCode} from '@sailtrack/core/api/errors';
import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FleetBoat, LiveStanding} from '@sailtrack/core/api/live';
import type {Result} from '@sailtrack/core/api/results';
import {SECOND_MS} from '@sailtrack/core/time';
import {useEffect, useState} from 'react';
import {selectAccount} from '../../store/session';
import {useStoreState} from '../../store/store';
import {createLink} from './link';

interface LiveRaceState {
  event?: RaceEvent;
  boats?: FleetBoat[];
  standings?: LiveStanding[];
  results?: Result[];
  /** Set from a failure until the race is joined again. */
  fault: ErrorCode | 'unreachable' | null;
}

/** The race as the server tells it, for as long as `active`. */
export const useLiveRace = (
  eventId: string,
  active: boolean,
): LiveRaceState => {
  const account = useStoreState(selectAccount);
  const [race, setRace] = useState<LiveRaceState>({fault: null});

  useEffect(() => {
    if (!active) {
      return;
    }
    const link = createLink({
      account,
      eventId,
      onDrop: () =>
        setRace(before => ({...before, fault: before.fault ?? 'unreachable'})),
      onMessage: message =>
        setRace(before => {
          switch (message.type) {
            case 'joined':
              return {...before, fault: null};
            case 'error':
              // The link answers an expired token by itself.
              return message.code === 'unauthorized'
                ? before
                : {...before, fault: message.code};
            default:
              return {...before, ...message};
          }
        }),
    });
    link.tend();
    const timer = setInterval(link.tend, SECOND_MS / 2);
    return () => {
      clearInterval(timer);
      link.close();
    };
  }, [account, eventId, active]);

  return race;
};

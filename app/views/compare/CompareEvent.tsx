import sortBy from 'lodash/sortBy';
import {type FC, useMemo} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import type {EventProps} from '../../components/race/useEvent';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {type Entry, eventEntries, useSources} from '../../services/fleet';
import {
  useEventQuery,
  useEventSailsQuery,
  useRaceReplayQuery,
} from '../../store/eventsApi';
import {useRecheck} from '../../store/useRecheck';
import {Failed} from '../../ui/states/Failed';
import {messages as eventMessages} from '../event/messages';
import {Comparing} from './Comparing';

/** An event's fleet. */
export const CompareEvent: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const {data: replay, ...query} = useRaceReplayQuery(eventId);
  const {data: saved, error: savedError} = useEventSailsQuery(eventId);
  const myBoats = useEventQuery(eventId).data?.myRegistrations;
  // Without the list of saved sails, the live positions still make a race.
  const sails = useMemo(
    () => saved?.sails ?? (savedError ? [] : undefined),
    [saved, savedError],
  );
  const {sources, share, reload} = useSources(sails?.map(({id}) => id));
  useRecheck(reload);
  useTopBar(replay?.event.name ?? text(eventMessages.replay));

  const entries = useMemo(() => {
    const boats =
      replay && sails && sources && eventEntries(replay, sails, sources);
    const named = boats?.map((boat): Entry => ({
      ...boat,
      name: boat.name || text(raceMessages.unnumbered),
      isMine: !!myBoats?.some(({boatId}) => boatId === boat.id),
    }));
    return named && sortBy(named, [({isMine}) => !isMine, 'name']);
  }, [replay, sails, sources, myBoats, text]);

  return !replay && query.error ? (
    <Failed error={query.error} onRetry={query.refetch} />
  ) : (
    <Comparing {...{entries, share, reload, replay}} />
  );
};

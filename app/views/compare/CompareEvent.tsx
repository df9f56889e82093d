import type {RaceReplay} from '@sailtrack/core/api/live';
import type {EventSail} from '@sailtrack/core/api/nearby';
import {withEventStart} from '@sailtrack/core/race';
import {isoTime, MINUTE_MS} from '@sailtrack/core/time';
import {endMsOf, sliceTrack} from '@sailtrack/core/track';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {type FC, useMemo} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import type {EventProps} from '../../components/race/useEvent';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {
  type Entry,
  type Source,
  trimmed,
  useSources,
} from '../../services/fleet';
import {
  useEventQuery,
  useEventSailsQuery,
  useRaceReplayQuery,
} from '../../store/eventsApi';
import {useRecheck} from '../../store/useRecheck';
import {Failed} from '../../ui/states/Failed';
import {messages as eventMessages} from '../event/messages';
import {Comparing} from './Comparing';

/** Of a saved sail, this much is kept before the gun and after the last live position. */
const MARGIN_MS = 10 * MINUTE_MS;

/** Each boat has its saved sail where the viewer may see one of this race, or else its live positions; never some of each. */
const entriesOf = (
  {event, boats}: RaceReplay,
  sails: EventSail[],
  sources: Source[],
) => {
  const liveEndMs = max(
    boats.flatMap(({track}) => (track.length > 0 ? endMsOf(track) : [])),
  );
  const saved = sails.flatMap(({id, boatId, sailNumber, owner}) => {
    const source = sources.find(each => each.id === id);
    if (!source || !boatId) {
      return [];
    }
    const {track, edits} = trimmed(source);
    const raced = sliceTrack(track, {
      from: isoTime(Date.parse(event.startsAt) - MARGIN_MS),
      to: isoTime((liveEndMs ?? endMsOf(source.track)) + MARGIN_MS),
    });
    return {
      id: boatId,
      name: sailNumber || owner.displayName,
      track: raced,
      edits,
    };
  });
  const live = boats.map(({boatId, sailNumber, track}) => ({
    id: boatId,
    name: sailNumber,
    track,
    edits: {starts: []},
  }));
  return unionBy(
    [...saved, ...live].filter(({track}) => track.length > 0),
    'id',
  ).map(boat => ({
    ...boat,
    edits: {
      ...boat.edits,
      starts: withEventStart(boat.edits.starts, event, boat.track),
    },
  }));
};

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
      replay && sails && sources && entriesOf(replay, sails, sources);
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

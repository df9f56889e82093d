import {type FC, useEffect, useState} from 'react';
import {ChartAndPanel} from '../../components/map/ChartAndPanel';
import {JoinButton} from '../../components/race/JoinButton';
import type {EventProps} from '../../components/race/useEvent';
import {useIsVisible} from '../../helpers/visibility';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {useLiveRace} from '../../services/live';
import {useEventQuery} from '../../store/eventsApi';
import {Notice} from '../../ui/Notice';
import {Failed} from '../../ui/states/Failed';
import {Loading} from '../../ui/states/Loading';
import {messages as eventMessages} from '../event/messages';
import {LiveFleet} from './LiveFleet';
import {LiveStandings} from './LiveStandings';
import {messages} from './messages';

export const LiveRace: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const {event, boats, standings, results, fault} = useLiveRace(
    eventId,
    useIsVisible(),
  );
  const {data: mine, refetch} = useEventQuery(eventId);
  useEffect(() => void refetch(), [event?.status, refetch]);
  const [followedId, onFollow] = useState<string | null>(null);
  const following = {followedId, onFollow};
  useTopBar(event?.name ?? text(eventMessages.live));

  if (!event || !boats || !standings || fault === 'not_found') {
    return fault ? <Failed error={{code: fault}} /> : <Loading />;
  }
  // With no connection nothing is known to be current.
  const fleet = fault ? boats.map(boat => ({...boat, noSignal: true})) : boats;
  return (
    <>
      {!!fault && <Notice tone="warning" text={text(messages.reconnecting)} />}
      <ChartAndPanel
        panel={
          <LiveStandings
            event={event}
            boats={fleet}
            standings={standings}
            results={event.status === 'official' ? results : undefined}
            {...following}
          />
        }>
        <LiveFleet
          event={event}
          boats={fleet}
          standings={standings}
          {...following}
        />
      </ChartAndPanel>
      {mine && <JoinButton event={{...mine, ...event}} />}
    </>
  );
};

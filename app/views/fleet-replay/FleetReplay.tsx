import type {FC} from 'react';
import type {EventProps} from '../../components/race/useEvent';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useRaceReplayQuery} from '../../store/eventsApi';
import {Empty} from '../../ui/states/Empty';
import {Loaded} from '../../ui/states/Loaded';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';
import {RaceAgain} from './RaceAgain';

export const FleetReplay: FC<EventProps> = ({eventId}) => {
  const text = useText();
  const {replace} = useNavigation();
  const query = useRaceReplayQuery(eventId);
  useTopBar(query.data?.event.name ?? text(eventMessages.replay));
  return (
    <Loaded query={query}>
      {replay =>
        replay.boats.some(({track}) => track.length > 0) ? (
          <RaceAgain replay={replay} />
        ) : (
          <Empty
            icon="play-circle-outline"
            text={text(messages.none)}
            action={{
              label: text(eventMessages.results),
              onPress: () => replace('Results', {eventId}),
            }}
          />
        )
      }
    </Loaded>
  );
};

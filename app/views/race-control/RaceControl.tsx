import type {FC} from 'react';
import {Page} from '../../components/Page';
import {type EventProps, useEvent} from '../../components/race/useEvent';
import {Loaded} from '../../components/states/Loaded';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {messages as eventMessages} from '../event/messages';
import {CourseControl} from './CourseControl';
import {StatusControl} from './StatusControl';

export const RaceControl: FC<EventProps> = ({eventId}) => {
  const query = useEvent(eventId);
  useTopBar(useText()(eventMessages.control));
  return (
    <Loaded query={query}>
      {event => (
        <Page>
          <StatusControl event={event} />
          <CourseControl event={event} />
        </Page>
      )}
    </Loaded>
  );
};

import type {FC} from 'react';
import {type EventProps, useEvent} from '../../components/race/useEvent';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {Page} from '../../ui/Page';
import {Loaded} from '../../ui/states/Loaded';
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

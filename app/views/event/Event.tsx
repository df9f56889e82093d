import type {FC} from 'react';
import {Page} from '../../components/Page';
import {JoinButton} from '../../components/race/JoinButton';
import {messages as raceMessages} from '../../components/race/messages';
import {type EventProps, useEvent} from '../../components/race/useEvent';
import {Loaded} from '../../components/states/Loaded';
import {SavedCopyNotice} from '../../components/sync/SavedCopyNotice';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {EventHeading} from './EventHeading';
import {EventLink} from './EventLink';
import {MyEntries} from './MyEntries';
import {OfficerSection} from './OfficerSection';
import {WatchSection} from './WatchSection';

export const Event: FC<EventProps> = ({eventId}) => {
  const query = useEvent(eventId);
  const text = useText();
  useTopBar(text(raceMessages.event));
  return (
    <Loaded query={query}>
      {event => (
        <Page>
          <SavedCopyNotice savedAt={event.savedAt} />
          <EventHeading event={event} />
          <JoinButton event={event} />
          <WatchSection event={event} />
          <MyEntries event={event} />
          {event.isAdmin && <OfficerSection event={event} />}
          <EventLink eventId={eventId} />
        </Page>
      )}
    </Loaded>
  );
};

import type {FC} from 'react';
import {JoinButton} from '../../components/race/JoinButton';
import {messages as raceMessages} from '../../components/race/messages';
import {type EventProps, useEvent} from '../../components/race/useEvent';
import {SavedCopyNotice} from '../../components/sync/SavedCopyNotice';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {Page} from '../../ui/Page';
import {Loaded} from '../../ui/states/Loaded';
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

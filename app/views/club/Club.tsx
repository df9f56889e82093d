import {type FC, useState} from 'react';
import {EventRow} from '../../components/race/EventRow';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useCalendarInfiniteQuery} from '../../store/eventsApi';
import {usePages} from '../../store/usePages';
import {Segments} from '../../ui/choosers';
import {Column} from '../../ui/Layout';
import {List} from '../../ui/lists/List';
import {ListRow} from '../../ui/lists/ListRow';
import {Loaded} from '../../ui/states/Loaded';
import {messages} from './messages';
import {useClub} from './useClub';

interface ClubProps {
  clubId: string;
}

const TIMES = ['upcoming', 'past'] as const;

export const Club: FC<ClubProps> = ({clubId}) => {
  const text = useText();
  const {open} = useNavigation();
  const {club, isAdmin} = useClub(clubId);
  const [when, setWhen] = useState<(typeof TIMES)[number]>('upcoming');
  const calendar = useCalendarInfiniteQuery({clubId, when});
  const {list} = usePages({...calendar, data: calendar.currentData});
  const create = {
    label: text(messages.createEvent),
    onPress: () => open('EditEvent', {clubId}),
  };
  const other = when === 'past' ? 'upcoming' : 'past';
  const showOther = {
    label: text(messages[`show.${other}`]),
    onPress: () => setWhen(other),
  };
  useTopBar(
    club.data?.name ?? text(messages.title),
    isAdmin ? [{icon: 'plus', ...create}] : [],
  );

  return (
    <Loaded query={club}>
      {({admins}) => (
        <>
          <ListRow
            icon="account-multiple-outline"
            title={text(messages.admins)}
            subtitle={admins.map(({displayName}) => displayName).join(', ')}
            onPress={() => open('ClubAdmins', {clubId})}
          />
          <Column padded>
            <Segments
              label={text(messages.calendar)}
              choices={TIMES.map(value => ({
                value,
                label: text(messages[value]),
              }))}
              value={when}
              onChange={setWhen}
            />
          </Column>
          <List
            {...list}
            renderItem={({item}) => <EventRow event={item} />}
            empty={{
              icon: 'calendar-blank-outline',
              text: text(messages[`none.${when}`]),
              action: isAdmin ? create : showOther,
            }}
          />
        </>
      )}
    </Loaded>
  );
};

import {type FC, useState} from 'react';
import {useText} from '../../locale/text';
import {messages as navigationMessages} from '../../navigation/messages';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useClubsInfiniteQuery} from '../../store/clubsApi';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';
import {usePages} from '../../store/usePages';
import {SearchBox} from '../../ui/forms/SearchBox';
import {List} from '../../ui/lists/List';
import {ListRow} from '../../ui/lists/ListRow';
import {useSettled} from '../../ui/useSettled';
import {messages} from './messages';
import {NextEvents} from './NextEvents';

export const Clubs: FC = () => {
  const text = useText();
  const {open} = useNavigation();
  const myId = useStoreState(selectUserId) ?? '';
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const {list} = usePages(useClubsInfiniteQuery(name));
  const create = {
    label: text(messages.create),
    onPress: () => open('NewClub', {name}),
  };
  const myRoleIn = (adminIds: string[]) =>
    adminIds.includes(myId) ? text(messages.youAreAdmin) : undefined;
  useTopBar(text(navigationMessages.clubs), [{icon: 'plus', ...create}]);

  return (
    <>
      <SearchBox
        label={text(messages.search)}
        value={typed}
        onChangeText={setTyped}
      />
      <List
        {...list}
        ListHeaderComponent={name ? null : <NextEvents />}
        renderItem={({item}) => (
          <ListRow
            icon="flag-variant-outline"
            title={item.name}
            subtitle={myRoleIn(item.adminIds)}
            onPress={() => open('Club', {clubId: item.id})}
          />
        )}
        empty={{
          icon: 'flag-variant-outline',
          text: text(name ? messages.noMatch : messages.none, {name}),
          action: create,
        }}
      />
    </>
  );
};

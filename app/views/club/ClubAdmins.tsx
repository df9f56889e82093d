import type {Sailor} from '@sailtrack/core/api/accounts';
import type {FC} from 'react';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useSetAdminMutation} from '../../store/clubsApi';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {IconButton} from '../../ui/IconButton';
import {List} from '../../ui/lists/List';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';
import {useClub} from './useClub';

interface ClubAdminsProps {
  clubId: string;
}

export const ClubAdmins: FC<ClubAdminsProps> = ({clubId}) => {
  const text = useText();
  const {open} = useNavigation();
  const {askBefore} = useDialogs();
  const {club, isAdmin} = useClub(clubId);
  const [setAdmin] = useSetAdminMutation();
  useTopBar(text(messages.admins));

  const remove = ({id: userId, displayName: name}: Sailor) =>
    askBefore(() => setAdmin({clubId, userId, isAdmin: false}).unwrap(), {
      title: text(messages['removeAdmin.title'], {name}),
      confirmLabel: text(messages['removeAdmin.confirm']),
      danger: true,
    });

  return (
    <List
      items={club.data?.admins}
      error={club.error}
      onRefresh={club.refetch}
      empty={{icon: 'account-multiple-outline', text: text(messages.noAdmins)}}
      ListHeaderComponent={
        isAdmin ? (
          <ListRow
            icon="plus"
            title={text(messages.addAdmin)}
            onPress={() => open('AddAdmin', {clubId})}
          />
        ) : null
      }
      renderItem={({item}) => (
        <SailorRow sailor={item}>
          {isAdmin && (
            <IconButton
              icon="close"
              color="danger"
              label={text(messages.removeAdmin, {name: item.displayName})}
              onPress={() => remove(item)}
            />
          )}
        </SailorRow>
      )}
    />
  );
};

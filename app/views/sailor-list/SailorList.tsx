import type {FC} from 'react';
import {SailorRow} from '../../components/sailors/SailorRow';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsMe, useSailorList} from '../../services/social';
import type {SailorListName} from '../../store/socialApi';
import {List} from '../../ui/lists/List';
import {messages as sailorSearchMessages} from '../sailor-search/messages';
import {messages} from './messages';
import {RowControls} from './RowControls';

export const SailorList: FC<SailorListName> = ({list, userId}) => {
  const text = useText();
  const {open} = useNavigation();
  const leadsToSearch = useIsMe(userId) && list === 'following';
  useTopBar(text(messages[list]));
  return (
    <List
      {...useSailorList({list, userId})}
      renderItem={({item}) => (
        <SailorRow sailor={item} closed={list === 'blocked'}>
          <RowControls list={list} userId={userId} sailor={item} />
        </SailorRow>
      )}
      empty={{
        icon: 'account-multiple-outline',
        text: text(messages[`${list}.empty`]),
        action: leadsToSearch
          ? {
              label: text(sailorSearchMessages.title),
              onPress: () => open('SailorSearch'),
            }
          : undefined,
      }}
    />
  );
};

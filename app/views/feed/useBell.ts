import {MAX_UNREAD} from '@sailtrack/core/limits';
import {MINUTE_MS} from '@sailtrack/core/time';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {selectUnreadCount} from '../../services/inbox';
import {useLatestNoticesQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {messages} from '../inbox/messages';

/** The top bar's button for the inbox. */
export const useBell = () => {
  const text = useText();
  const {open} = useNavigation();
  const {refetch} = useLatestNoticesQuery(undefined, {
    pollingInterval: MINUTE_MS,
  });
  const count = useStoreState(selectUnreadCount);
  return {
    icon: 'bell-outline',
    label: text(messages.bell, {count}),
    badge: count < MAX_UNREAD ? `${count || ''}` : `${MAX_UNREAD - 1}+`,
    onPress: () => open('Inbox'),
    refetch,
  } as const;
};

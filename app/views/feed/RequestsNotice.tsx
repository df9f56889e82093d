import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useSailorList} from '../../services/social';
import {Notice} from '../../ui/Notice';
import {messages} from './messages';

interface RequestsNoticeProps {
  userId: string;
}

export const RequestsNotice: FC<RequestsNoticeProps> = ({userId}) => {
  const text = useText();
  const {open} = useNavigation();
  const requests = {list: 'requests', userId} as const;
  const [first, second] = useSailorList(requests).items ?? [];
  return (
    first && (
      <Notice
        icon="account-clock-outline"
        text={text(
          second ? messages['requests.several'] : messages['requests.one'],
          {name: first.displayName},
        )}
        action={{
          label: text(messages['requests.open']),
          onPress: () => open('SailorList', requests),
        }}
      />
    )
  );
};

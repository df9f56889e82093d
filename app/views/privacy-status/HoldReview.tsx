import type {Hold} from '@sailtrack/core/api/restore';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {releaseHold} from '../../services/checkpoint';
import {selectUserId} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages as sailorMessages} from '../sailor/messages';
import {messages as sailorListMessages} from '../sailor-list/messages';
import {messages} from './messages';

interface HoldReviewProps {
  hold: Hold;
  /** A privacy change has yet to reach the server. */
  blocked: boolean;
}

/** Leads to all that a restore may have brought back, and then lets the sailor show it again. */
export const HoldReview: FC<HoldReviewProps> = ({hold, blocked}) => {
  const text = useText();
  const format = useFormat();
  const {open, close, openTab} = useNavigation();
  const {confirm} = useDialogs();
  const userId = useStoreState(selectUserId) ?? '';

  const leaveFor = (tab: Parameters<typeof openTab>[0]) => () =>
    close().then(() => openTab(tab));

  const release = async () => {
    const confirmed = await confirm({
      title: text(messages['release.title']),
      message: text(messages['release.message']),
      confirmLabel: text(messages['release.confirm']),
    });
    if (confirmed) {
      await releaseHold().then(close, showError);
    }
  };

  const rows = [
    ['sail-boat', sailorMessages.sails, hold.sails, leaveFor('sail')],
    ['waves', sailorMessages.posts, hold.posts, leaveFor('profile')],
    [
      'flag-variant-outline',
      messages.raceTracks,
      hold.liveTracks,
      leaveFor('clubs'),
    ],
    [
      'account-multiple-outline',
      sailorListMessages.followers,
      hold.followers,
      () => open('SailorList', {list: 'followers', userId}),
    ],
    ['shield-home-outline', messages.settings, '', () => open('Settings')],
  ] as const;

  return (
    <Section flush title={text(messages.held)}>
      <Column padded>
        <Text>
          {text(messages['held.body'], {
            backedUpAt: format.dateTime(hold.backedUpAt),
          })}
        </Text>
      </Column>
      {rows.map(([icon, title, count, onPress]) => (
        <ListRow
          key={icon}
          icon={icon}
          title={text(title)}
          value={String(count)}
          onPress={onPress}
        />
      ))}
      <Column padded>
        <Button
          label={text(messages.release)}
          disabled={blocked}
          onPress={release}
        />
        {blocked && (
          <Text variant="caption">{text(messages['release.blocked'])}</Text>
        )}
      </Column>
    </Section>
  );
};

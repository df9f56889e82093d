import type {ListedSailor} from '@sailtrack/core/api/social';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {selectShownSailor} from '../../services/social';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {messages} from './messages';
import {relate, useSailorActions} from './useSailorActions';

interface FollowButtonProps {
  sailor: ListedSailor;
  /** In a row, beside a name. */
  compact?: boolean;
}

const ICONS = {
  none: 'plus',
  pending: 'clock-outline',
  accepted: 'check',
} as const;

const sheet = StyleSheet.create({button: {minWidth: 92}});

export const FollowButton: FC<FollowButtonProps> = ({sailor, compact}) => {
  const text = useText();
  const {askThen} = useSailorActions();
  const {follow} = useStoreState(state => selectShownSailor(state, sailor));
  const hardToUndo = follow === 'accepted' && sailor.approveFollowers;
  return (
    <Button
      variant={follow === 'none' ? 'primary' : 'secondary'}
      compact={compact}
      icon={compact ? undefined : ICONS[follow]}
      label={text(messages[`follow.${follow}`])}
      onPress={() =>
        hardToUndo
          ? askThen('unfollow', sailor)
          : relate(follow === 'none' ? 'follow' : 'unfollow', sailor)
      }
      style={sheet.button}
    />
  );
};

import type {FC} from 'react';
import {FollowButton} from '../../components/sailors/FollowButton';
import {
  relate,
  useSailorActions,
} from '../../components/sailors/useSailorActions';
import {useText} from '../../locale/text';
import {type ShownSailor, useIsMe} from '../../services/social';
import type {SailorListName} from '../../store/socialApi';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {messages} from './messages';

interface RowControlsProps extends SailorListName {
  sailor: ShownSailor;
}

export const RowControls: FC<RowControlsProps> = ({list, userId, sailor}) => {
  const text = useText();
  const {askThen} = useSailorActions();
  const myList = useIsMe(userId);
  const isMe = useIsMe(sailor.id);

  if (list === 'blocked') {
    return (
      <Column gap={4}>
        {sailor.waiting && (
          <Chip
            tone="warning"
            icon="clock-outline"
            label={text(messages.waiting)}
          />
        )}
        <Button
          compact
          variant="secondary"
          label={text(messages.unblock)}
          onPress={() => relate('unblock', sailor)}
        />
      </Column>
    );
  }
  if (list === 'requests') {
    return (
      <Row gap={0}>
        <Button
          compact
          label={text(messages.approve)}
          onPress={() => relate('approve', sailor)}
        />
        <IconButton
          icon="close"
          color="textMuted"
          label={text(messages.decline, {name: sailor.displayName})}
          onPress={() => relate('remove', sailor)}
        />
      </Row>
    );
  }
  if (list === 'followers' && myList) {
    return (
      <Button
        compact
        variant="secondary"
        label={text(messages.remove)}
        onPress={() => askThen('remove', sailor)}
      />
    );
  }
  return !isMe && <FollowButton compact sailor={sailor} />;
};

import type {FC} from 'react';
import {isRefusal} from '../../client';
import {errorText} from '../../locale/errorText';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {
  sailSubject,
  selectMySail,
  selectSailSyncState,
} from '../../services/library';
import {retrySubject} from '../../services/outbox';
import {
  selectSyncFailure,
  selectSyncState,
  type SyncState,
} from '../../store/outbox';
import {selectSignedIn} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Chip} from '../../ui/Chip';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

const ICONS = {
  phoneOnly: 'cellphone',
  local: 'cloud-clock-outline',
  uploading: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
} as const;

interface BadgeProps {
  subject: string;
  state: SyncState | 'phoneOnly';
  /** On a tile. Elsewhere there is room to say why the server refused. */
  overPicture?: boolean;
}

const Badge: FC<BadgeProps> = ({subject, state, overPicture}) => {
  const text = useText();
  const failure = useStoreState(root => selectSyncFailure(root, subject));
  const label = text(messages[state]);
  if (state !== 'failed') {
    const tone = overPicture ? 'overPicture' : 'neutral';
    return (
      <Row>
        <Chip label={label} icon={ICONS[state]} tone={tone} />
      </Row>
    );
  }
  return (
    <Column gap={4}>
      <Row gap={8}>
        <Chip label={label} icon="cloud-alert-outline" tone="warning" />
        <Button
          variant={overPicture ? 'primary' : 'plain'}
          label={text(common.retry)}
          onPress={() => retrySubject(subject)}
        />
      </Row>
      {!overPicture && failure && isRefusal(failure) && (
        <Text variant="caption">{errorText(failure)}</Text>
      )}
    </Column>
  );
};

/** How a change in the outbox stands. Nothing, once the server has confirmed it. */
export const SyncBadge: FC<Omit<BadgeProps, 'state'>> = props => {
  const state = useStoreState(root => selectSyncState(root, props.subject));
  return state !== 'synced' && <Badge {...props} state={state} />;
};

interface SailSyncBadgeProps extends Pick<BadgeProps, 'overPicture'> {
  sailId: string;
}

/** Whether one of my sails is on the server. Nothing for another's, or for a sample. */
export const SailSyncBadge: FC<SailSyncBadgeProps> = ({sailId, ...props}) => {
  const state = useStoreState(root => {
    if (selectMySail(root, sailId)?.sample !== false) {
      return null;
    }
    return selectSignedIn(root)
      ? selectSailSyncState(root, sailId)
      : 'phoneOnly';
  });
  return (
    state && <Badge {...props} subject={sailSubject(sailId)} state={state} />
  );
};

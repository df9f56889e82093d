import type {Sail} from '@sailtrack/core/api/sails';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {VISIBILITY_ICONS} from '../../components/sharing/VisibilityField';
import {messages as visibilityMessages} from '../../components/sharing/VisibilityField.messages';
import {SailSyncBadge} from '../../components/sync/SyncBadge';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import type {SailEntry} from '../../store/sails';
import {GUTTER} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

interface SailHeadingProps {
  sail: Sail | SailEntry;
  startedAt: string;
}

const sheet = StyleSheet.create({
  heading: {flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingTop: 12},
});

export const SailHeading: FC<SailHeadingProps> = ({sail, startedAt}) => {
  const text = useText();
  const format = useFormat();
  const mine = 'sample' in sail;
  return (
    <Row gap={6} style={sheet.heading}>
      <Text variant="caption">{format.localDateTime(startedAt)}</Text>
      {!!sail.sailNumber && <Chip icon="sail-boat" label={sail.sailNumber} />}
      {mine && (
        <Chip
          icon={VISIBILITY_ICONS[sail.visibility]}
          label={text(visibilityMessages[sail.visibility])}
        />
      )}
      {mine && <SailSyncBadge sailId={sail.id} />}
    </Row>
  );
};

import {memo} from 'react';
import {SailTile} from '../../components/sails/SailTile';
import {useDeleteSail} from '../../components/sails/useDeleteSail';
import {VISIBILITY_ICONS} from '../../components/sharing/VisibilityField';
import {messages as visibilityMessages} from '../../components/sharing/VisibilityField.messages';
import {SailSyncBadge} from '../../components/sync/SyncBadge';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import type {SailEntry} from '../../store/sails';
import {Chip} from '../../ui/Chip';
import {SwipeRow} from '../../ui/lists/SwipeRow';
import {messages} from './messages';

interface MySailTileProps {
  sail: SailEntry;
}

export const MySailTile = memo(({sail}: MySailTileProps) => {
  const text = useText();
  const {open} = useNavigation();
  const askToDelete = useDeleteSail();
  const badge = sail.sample ? (
    <Chip tone="warning" icon="flask-outline" label={text(messages.sample)} />
  ) : (
    <Chip
      tone="overPicture"
      icon={VISIBILITY_ICONS[sail.visibility]}
      label={text(visibilityMessages[sail.visibility])}
    />
  );

  return (
    <SwipeRow
      actions={[
        {
          label: text(common.delete),
          icon: 'delete-outline',
          danger: true,
          onPress: () => askToDelete(sail),
        },
      ]}>
      <SailTile
        sail={sail}
        badges={badge}
        corner={<SailSyncBadge sailId={sail.id} overPicture />}
        onPress={() => open('SailDetail', {sailId: sail.id})}
      />
    </SwipeRow>
  );
});

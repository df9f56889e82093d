import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {useDialogs} from '../../components/dialogs/useDialogs';
import type {IconName} from '../../components/icons/Icon';
import {common} from '../../components/messages';
import {SailTile} from '../../components/SailTile';
import {SwipeRow} from '../../components/SwipeRow';
import {showError} from '../../components/Toast';
import {Touchable} from '../../components/Touchable';
import {VISIBILITY_ICONS} from '../../components/VisibilityField';
import {messages as visibilityMessages} from '../../components/VisibilityField.messages';
import {useText} from '../../helpers/locale';
import {GUTTER, TOUCH_TARGET} from '../../helpers/theme';
import {useNavigation} from '../../navigation/useNavigation';
import {
  deleteSail,
  sailSubject,
  selectSailSyncState,
} from '../../services/library';
import {retrySubject} from '../../services/outbox';
import type {SyncState} from '../../store/outbox';
import type {SailEntry} from '../../store/sails';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

interface MySailTileProps {
  sail: SailEntry;
}

const SYNC_ICONS: Record<SyncState, IconName> = {
  local: 'cellphone',
  uploading: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
  failed: 'cloud-alert-outline',
};

const sheet = StyleSheet.create({
  retry: {minHeight: TOUCH_TARGET, paddingHorizontal: GUTTER, paddingTop: 8},
});

export const MySailTile = memo(({sail}: MySailTileProps) => {
  const text = useText();
  const {open} = useNavigation();
  const {confirm} = useDialogs();
  const sync = useStoreState(state => selectSailSyncState(state, sail.id));

  const askToDelete = async () => {
    const sure = await confirm({
      title: text(messages['delete.title'], {title: sail.title}),
      message: text(messages['delete.message']),
      confirmLabel: text(common.delete),
      danger: true,
    });
    if (sure) {
      await deleteSail(sail.id).catch(showError);
    }
  };

  const badges = sail.sample ? (
    <Chip tone="warning" icon="flask-outline" label={text(messages.sample)} />
  ) : (
    <>
      <Chip
        icon={VISIBILITY_ICONS[sail.visibility]}
        label={text(visibilityMessages[sail.visibility])}
      />
      <Chip
        tone={sync === 'failed' ? 'danger' : 'neutral'}
        icon={SYNC_ICONS[sync]}
        label={text(messages[`sync.${sync}`])}
      />
    </>
  );
  const retry = sync === 'failed' && (
    <Touchable
      aria-label={text(common.retry)}
      onPress={() => retrySubject(sailSubject(sail.id))}
      style={sheet.retry}>
      <Chip tone="accent" icon="refresh" label={text(common.retry)} />
    </Touchable>
  );

  return (
    <SwipeRow
      actions={[
        {
          label: text(common.delete),
          icon: 'delete-outline',
          danger: true,
          onPress: askToDelete,
        },
      ]}>
      <SailTile
        sail={sail}
        badges={badges}
        corner={retry}
        onPress={() => open('SailDetail', {sailId: sail.id})}
      />
    </SwipeRow>
  );
});

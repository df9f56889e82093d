import {HOME_ZONE_ID} from '@sailtrack/core/privacy';
import type {FC} from 'react';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {PRIVACY_SUBJECT} from '../../services/outbox';
import {changeMe, selectMe, selectZones} from '../../services/session';
import {useStoreState} from '../../store/store';
import {Section} from '../../ui/forms/Section';
import {Toggle} from '../../ui/forms/Toggle';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {showError} from '../../ui/Toast';
import {messages} from '../privacy-zone/messages';
import {messages as sailorListMessages} from '../sailor-list/messages';

const LISTS = [
  {list: 'followers', icon: 'account-multiple-outline'},
  {list: 'requests', icon: 'account-clock-outline'},
  {list: 'blocked', icon: 'cancel'},
] as const;

export const PrivacySettings: FC = () => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const me = useStoreState(selectMe);
  const zones = useStoreState(selectZones);
  return (
    me && (
      <Section flush title={text(messages.section)}>
        <ListRow
          icon="shield-home-outline"
          title={text(messages.zones)}
          subtitle={text(messages['zone.hint'])}
          value={
            zones.length === 1
              ? format.metres(zones[0].radiusM)
              : text(messages.count, {count: zones.length})
          }
          onPress={() =>
            zones.length > 0
              ? open('PrivacyZones')
              : open('PrivacyZone', {zoneId: HOME_ZONE_ID})
          }
        />
        {LISTS.map(({list, icon}) => (
          <ListRow
            key={list}
            icon={icon}
            title={text(sailorListMessages[list])}
            onPress={() => open('SailorList', {list, userId: me.id})}
          />
        ))}
        <Column padded>
          <Toggle
            label={text(messages.approval)}
            hint={text(messages['approval.hint'])}
            value={me.approveFollowers}
            onChange={approveFollowers =>
              changeMe({approveFollowers}).catch(showError)
            }
          />
          <Toggle
            label={text(messages.matching)}
            hint={text(messages['matching.hint'])}
            value={!!me.matchPublicSails}
            onChange={matchPublicSails =>
              changeMe({matchPublicSails}).catch(showError)
            }
          />
          <SyncBadge subject={PRIVACY_SUBJECT} />
        </Column>
      </Section>
    )
  );
};

import {MAX_ZONES} from '@sailtrack/core/limits';
import {HOME_ZONE_ID, type Zone} from '@sailtrack/core/privacy';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ZonePicture} from '../../components/sharing/ZonePicture';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {selectZones} from '../../services/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {Column} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {SwipeRow} from '../../ui/lists/SwipeRow';
import {Page} from '../../ui/Page';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {useRemoveZone, zoneTitle} from './useRemoveZone';

const sheet = StyleSheet.create({picture: {width: 56, height: 56}});

export const PrivacyZones: FC = () => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const remove = useRemoveZone();
  useTopBar(text(messages.zones));
  const zones = useStoreState(selectZones);
  const isFull = zones.length >= MAX_ZONES;

  const row = (zone: Zone) => (
    <SwipeRow
      key={zone.id}
      actions={[
        {
          icon: 'shield-off-outline',
          label: text(messages['remove.confirm']),
          danger: true,
          onPress: () => remove(zone),
        },
      ]}>
      <ListRow
        leading={<ZonePicture circles={[zone]} style={sheet.picture} />}
        title={zoneTitle(zone)}
        value={format.metres(zone.radiusM)}
        onPress={() => open('PrivacyZone', {zoneId: zone.id})}
      />
    </SwipeRow>
  );

  return (
    <>
      <Page>
        {zones[0]?.id !== HOME_ZONE_ID && (
          <ListRow
            icon="home-outline"
            title={text(messages.home)}
            value={text(messages['zone.none'])}
            onPress={
              isFull
                ? undefined
                : () => open('PrivacyZone', {zoneId: HOME_ZONE_ID})
            }
          />
        )}
        {zones.map(row)}
        <Column padded>
          <Text variant="caption">
            {text(isFull ? messages.full : messages.about, {max: MAX_ZONES})}
          </Text>
        </Column>
      </Page>
      <ActionBar>
        <Button
          grow
          icon="plus"
          label={text(messages.add)}
          disabled={isFull}
          onPress={() => open('PrivacyZone')}
        />
      </ActionBar>
    </>
  );
};

import {timeZoneOfSail} from '@sailtrack/core/summary';
import {type FC, useMemo} from 'react';
import {View} from 'react-native';
import {TrackPicture} from '../../components/map';
import {useFormat} from '../../locale/format';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {type FleetDay, sailIdsOf} from '../../services/fleet';
import {GUTTER, themedSheet} from '../../theme';
import {Chip} from '../../ui/Chip';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {SwipeRow} from '../../ui/lists/SwipeRow';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {useDeleteBoats} from './useDeleteBoats';

interface DayTileProps {
  day: FleetDay;
}

const STRIP_HEIGHT = 56;

const useSheet = themedSheet(({colors}) => ({
  tile: {minHeight: 220, justifyContent: 'space-between'},
  chips: {paddingHorizontal: GUTTER, paddingVertical: 8},
  strip: {
    minHeight: STRIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    borderBottomWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.strip,
  },
  edit: {position: 'absolute', top: 8, right: GUTTER},
}));

export const DayTile: FC<DayTileProps> = ({day}) => {
  const {boats, mine} = day;
  const sheet = useSheet();
  const text = useText();
  const {open} = useNavigation();
  const deleteBoats = useDeleteBoats();
  const {date} = useFormat().datesIn(timeZoneOfSail(boats[0]));
  const outline = useMemo(
    () => boats.slice(0, 2).flatMap(boat => boat.outline),
    [boats],
  );
  const sailIds = sailIdsOf(day);

  return (
    <SwipeRow
      actions={[
        {
          label: text(common.delete),
          icon: 'delete-outline',
          danger: true,
          onPress: () => deleteBoats(boats),
        },
      ]}>
      <View>
        <Touchable
          onPress={() => open('Compare', {sailIds})}
          style={sheet.tile}>
          <TrackPicture outline={outline} insets={{bottom: STRIP_HEIGHT}} />
          <Row gap={4} style={sheet.chips}>
            <Chip
              tone="overPicture"
              label={text(messages.count, {count: boats.length})}
            />
            {mine.length > 0 && (
              <Chip tone="overPicture" label={text(messages.withMine)} />
            )}
          </Row>
          <View style={sheet.strip}>
            <Text variant="strong" color="onStrip">
              {date(boats[0].startedAt)}
            </Text>
            <Text variant="caption" color="onStrip" numberOfLines={1}>
              {boats.map(({name}) => name).join(', ')}
            </Text>
          </View>
        </Touchable>
        <IconButton
          floating
          icon="pencil-outline"
          label={text(messages.edit)}
          onPress={() => open('NameBoats', {sailIds})}
          style={sheet.edit}
        />
      </View>
    </SwipeRow>
  );
};

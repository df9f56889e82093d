import {memo} from 'react';
import {View} from 'react-native';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';

export interface PlaceRowProps {
  boatId: string;
  place?: number;
  name: string;
  detail?: string;
  /** A time, a speed or a scoring code. */
  figure?: string;
  /** The boat's colour on the chart. */
  color?: string;
  muted?: boolean;
  followed?: boolean;
  /** Given this, a tap follows the boat on the chart, and another lets it go. */
  onFollow?: (boatId: string | null) => void;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  followed: {backgroundColor: colors.accentSoft},
  place: {minWidth: 26, fontSize: 18, textAlign: 'right'},
  swatch: {width: 5, height: 28, borderRadius: 2},
  figure: {fontSize: 16},
}));

/** A line of the standings or the results. */
export const PlaceRow = memo((props: PlaceRowProps) => {
  const {boatId, place, name, detail, figure, color, followed, onFollow} =
    props;
  const sheet = useSheet();
  const ink = props.muted ? 'textMuted' : 'text';
  const content = (
    <>
      {place !== undefined && (
        <Text variant="figure" color={ink} style={sheet.place}>
          {place}
        </Text>
      )}
      {!!color && <View style={[sheet.swatch, {backgroundColor: color}]} />}
      <Column grow gap={0}>
        <Text variant="strong" color={ink}>
          {name}
        </Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </Column>
      {followed && <Icon name="crosshairs-gps" size={20} color="accent" />}
      {!!figure && (
        <Text variant="figure" color={ink} style={sheet.figure}>
          {figure}
        </Text>
      )}
    </>
  );
  return onFollow ? (
    <View role="listitem">
      <Touchable
        onPress={() => onFollow(followed ? null : boatId)}
        style={[sheet.row, followed && sheet.followed]}>
        {content}
      </Touchable>
    </View>
  ) : (
    <View role="listitem" accessible style={sheet.row}>
      {content}
    </View>
  );
});

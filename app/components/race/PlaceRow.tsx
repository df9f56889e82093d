import {memo} from 'react';
import {View} from 'react-native';
import {GUTTER, themedSheet} from '../../theme';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

export interface PlaceRowProps {
  place: number;
  name: string;
  detail?: string;
  /** A time, a speed or a scoring code. */
  figure?: string;
  /** The boat's colour on the chart. */
  color?: string;
  muted?: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    minHeight: 44,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  place: {minWidth: 26, fontSize: 18, textAlign: 'right'},
  swatch: {width: 5, height: 28, borderRadius: 2},
  figure: {fontSize: 16},
}));

/** A line of the standings or the results. */
export const PlaceRow = memo(
  ({place, name, detail, figure, color, muted}: PlaceRowProps) => {
    const sheet = useSheet();
    const ink = muted ? 'textMuted' : 'text';
    return (
      <Row gap={10} role="listitem" accessible style={sheet.row}>
        <Text variant="figure" color={ink} style={sheet.place}>
          {place}
        </Text>
        {!!color && <View style={[sheet.swatch, {backgroundColor: color}]} />}
        <Column grow gap={0}>
          <Text variant="strong" color={ink}>
            {name}
          </Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </Column>
        {!!figure && (
          <Text variant="figure" color={ink} style={sheet.figure}>
            {figure}
          </Text>
        )}
      </Row>
    );
  },
);

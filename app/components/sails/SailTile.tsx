import type {NoSummary, SailSummary} from '@sailtrack/core/api/sails';
import type {FC, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {useSize} from '../../ui/useSize';
import {TrackPicture} from '../map';
import {messages} from './SailTile.messages';

interface SailTileProps {
  sail: {title: string} & (SailSummary | NoSummary);
  onPress?: () => void;
  /** Chips at the top left. */
  badges?: ReactNode;
  /** A control of its own at the top right. */
  corner?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const CHIP_MARGIN = 8;
const BADGES_HEIGHT = 28;
/** The figures and the title, until they are measured: long words or large text make more lines. */
const USUAL_FOOT_HEIGHT = 78;

const useSheet = themedSheet(({colors}) => ({
  tile: {
    minHeight: 256,
    justifyContent: 'space-between',
    backgroundColor: colors.surface,
  },
  withoutTrack: {minHeight: 128},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: CHIP_MARGIN,
  },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.strip,
  },
  title: {flexGrow: 1, flexShrink: 1},
  corner: {position: 'absolute', top: 8, right: GUTTER, maxWidth: '60%'},
}));

/** A sail as a picture: its track on the chart, under its title and main figures. */
export const SailTile: FC<SailTileProps> = ({
  sail,
  onPress,
  badges,
  corner,
  style,
}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const [foot, onFootLayout] = useSize();
  const figures =
    sail.startedAt === null
      ? [text(messages.hidden)]
      : [
          format.distance(sail.distanceNm),
          format.duration(sail.durationS),
          // With no wind to go by, the count is zero though the boat may have tacked.
          ...(sail.tacks > 0
            ? [text(messages.tacks, {count: sail.tacks})]
            : []),
          text(messages.topSpeed, {speed: format.speed(sail.maxSogKn)}),
        ];

  const frame = [sheet.tile, !sail.outline && sheet.withoutTrack, style];
  const face = (
    <>
      <View style={StyleSheet.absoluteFill}>
        <TrackPicture
          outline={sail.outline}
          insets={{
            top: BADGES_HEIGHT,
            bottom: (foot?.height ?? USUAL_FOOT_HEIGHT) - CHIP_MARGIN,
          }}
        />
      </View>
      <View style={sheet.chips}>{badges}</View>
      <View onLayout={onFootLayout}>
        <View style={sheet.chips}>
          {figures.map(figure => (
            <Chip key={figure} label={figure} tone="overPicture" />
          ))}
        </View>
        <View style={sheet.strip}>
          <Text
            variant="strong"
            color="onStrip"
            numberOfLines={1}
            style={sheet.title}>
            {sail.title}
          </Text>
          {sail.startedAt !== null && (
            <Text variant="caption" color="onStrip">
              {format.startOf(sail)}
            </Text>
          )}
        </View>
      </View>
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={frame}>
          {face}
        </Touchable>
      ) : (
        <View style={frame}>{face}</View>
      )}
      {corner && <View style={sheet.corner}>{corner}</View>}
    </View>
  );
};

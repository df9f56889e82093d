import type {NoSummary, SailSummary} from '@sailtrack/core/api/sails';
import {timeZoneOfSail} from '@sailtrack/core/summary';
import type {FC, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {TimeZone} from '../../locale/timeZone';
import {GUTTER, themedSheet} from '../../theme';
import {Chip} from '../../ui/Chip';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {useSize} from '../../ui/useSize';
import {TrackPicture} from '../map';
import {findingMessages} from './findings.messages';
import {messages} from './SailTile.messages';
import {Totals} from './Totals';
import {useSentence} from './useSentence';

interface SailTileProps {
  sail: {title: string} & (SailSummary | NoSummary);
  onPress?: () => void;
  /** Chips at the picture's top left. */
  badges?: ReactNode;
  /** A control of its own at the picture's top right. */
  corner?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const CHIP_MARGIN = 8;
const CLEAR_OF_CHIPS = {left: 72};

const useSheet = themedSheet(({colors}) => ({
  tile: {backgroundColor: colors.background},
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
  picture: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    alignItems: 'flex-start',
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: CHIP_MARGIN,
  },
  withoutTrack: {flexBasis: 88},
  foot: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 10},
  corner: {position: 'absolute', right: GUTTER, maxWidth: '60%'},
}));

const Foot: FC<{sail: SailSummary}> = ({sail}) => {
  const sentence = useSentence(sail);
  const line = sail.racing?.line;
  return (
    <View style={useSheet().foot}>
      <Totals analysed={sail} />
      {/* A newer server may know a sentence that this app does not. */}
      {line && line.id in findingMessages && (
        <Text numberOfLines={3}>{sentence(line)}</Text>
      )}
    </View>
  );
};

/** A sail as a picture, between its title and its main figures. A race day's is of a race. */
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
  const [strip, onStripLayout] = useSize();
  const shown = sail.startedAt === null ? null : sail;
  const chips = [
    !shown && text(messages.hidden),
    shown?.racing && text(messages.races, {count: shown.racing.races}),
    // With no wind to go by, the count is zero though the boat may have tacked.
    shown && shown.tacks > 0 && text(messages.tacks, {count: shown.tacks}),
  ];

  const frame = [sheet.tile, style];
  const face = (
    <>
      <View onLayout={onStripLayout} style={sheet.strip}>
        <Text
          variant="strong"
          color="onStrip"
          numberOfLines={1}
          style={sheet.title}>
          {sail.title}
        </Text>
        {shown && (
          <Text variant="caption" color="onStrip">
            {format.startOf(shown)}
          </Text>
        )}
      </View>
      <View style={[sheet.picture, !shown && sheet.withoutTrack]}>
        <TrackPicture
          outline={shown?.racing ?? sail.outline}
          insets={CLEAR_OF_CHIPS}
        />
        {badges}
        {chips.map(
          label =>
            label && <Chip key={label} label={label} tone="overPicture" />,
        )}
      </View>
      {shown && (
        <TimeZone value={timeZoneOfSail(shown)}>
          <Foot sail={shown} />
        </TimeZone>
      )}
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
      {corner && (
        <View style={[sheet.corner, {top: (strip?.height ?? 0) + CHIP_MARGIN}]}>
          {corner}
        </View>
      )}
    </View>
  );
};

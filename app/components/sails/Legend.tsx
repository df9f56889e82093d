import type {Side} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {RADIUS, useTheme} from '../../theme';
import {Row} from '../../ui/Layout';
import {type ColorRole, Text} from '../../ui/Text';
import {messages} from './messages';
import type {SpeedRange} from './trackLines';

const sheet = StyleSheet.create({
  name: {fontWeight: '600', flexShrink: 1},
  overChart: {
    position: 'absolute',
    // Above the scale bar.
    bottom: 32,
    left: 8,
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  swatch: {width: 14, height: 6},
});

interface LineKeyProps {
  name: string;
  color: ColorRole;
  dashed?: boolean;
}

export const LineKey: FC<LineKeyProps> = ({name, color, dashed}) => (
  <Row gap={5}>
    <Svg aria-hidden width={16} height={4}>
      <Line
        x2={16}
        y1={2}
        y2={2}
        stroke={useTheme().colors[color]}
        strokeWidth={3}
        strokeDasharray={dashed ? '4 2' : undefined}
      />
    </Svg>
    <Text
      variant="caption"
      color={color}
      maxFontSizeMultiplier={1.3}
      style={sheet.name}>
      {name}
    </Text>
  </Row>
);

/** A side's name beside its line: port is dashed, for eyes and nights that can't tell red from green. */
export const SideKey: FC<{side: Side}> = ({side}) => (
  <LineKey
    name={useText()(messages[side])}
    color={side}
    dashed={side === 'port'}
  />
);

export const SidesLegend: FC = () => (
  <Row>
    <SideKey side="port" />
    <SideKey side="starboard" />
  </Row>
);

export const SpeedLegend: FC<SpeedRange> = ({slowKn, fastKn}) => {
  const format = useFormat();
  const {colors} = useTheme();
  return (
    <Row gap={5}>
      <Text variant="caption">{format.speedValue(slowKn)}</Text>
      <Row gap={0}>
        {colors.speedScale.map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[sheet.swatch, {backgroundColor}]}
          />
        ))}
      </Row>
      <Text variant="caption">{format.speed(fastKn)}</Text>
    </Row>
  );
};

/** What a track's colours mean, in a corner of its chart: its speeds, or else its sides. */
export const ChartLegend: FC<{speeds: SpeedRange | null}> = ({speeds}) => (
  <View
    style={[sheet.overChart, {backgroundColor: useTheme().colors.background}]}>
    {speeds ? (
      <SpeedLegend {...speeds} />
    ) : (
      <>
        <SideKey side="port" />
        <SideKey side="starboard" />
      </>
    )}
  </View>
);

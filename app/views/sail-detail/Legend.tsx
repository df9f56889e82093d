import type {Side} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {SpeedRange} from '../../components/sails/trackLines';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useTheme} from '../../theme';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

const sheet = StyleSheet.create({
  name: {fontWeight: '600', flexShrink: 1},
  swatch: {width: 14, height: 6},
});

interface SideKeyProps {
  side: Side;
}

/** A side's name beside its line: port is dashed, for eyes and nights that can't tell red from green. */
export const SideKey: FC<SideKeyProps> = ({side}) => {
  const text = useText();
  const {colors} = useTheme();
  return (
    <Row gap={5}>
      <Svg aria-hidden width={16} height={4}>
        <Line
          x2={16}
          y1={2}
          y2={2}
          stroke={colors[side]}
          strokeWidth={3}
          strokeDasharray={side === 'port' ? '4 2' : undefined}
        />
      </Svg>
      <Text variant="caption" color={side} style={sheet.name}>
        {text(messages[side])}
      </Text>
    </Row>
  );
};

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

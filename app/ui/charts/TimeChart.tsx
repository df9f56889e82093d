import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedSheet} from '../../theme';
import {DragArea} from '../DragArea';
import {Row} from '../Layout';
import {Text} from '../Text';
import {Needle} from './Needle';
import {momentAt, type Playhead} from './playhead';
import {Plot, type Plotted} from './Plot';

interface TimeChartProps {
  title: string;
  plotted: Plotted;
  /** Words the values at the top and the foot of the plot. */
  showValue: (value: number) => string;
  playhead: Playhead;
}

const useSheet = themedSheet(({colors}) => ({
  head: {justifyContent: 'space-between'},
  plot: {
    height: 84,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  scale: {textAlign: 'right', fontSize: 12},
}));

/** One figure through the sail. Dragging along it moves the playhead. */
export const TimeChart: FC<TimeChartProps> = ({
  title,
  plotted,
  showValue,
  playhead,
}) => {
  const sheet = useSheet();
  const {range, min, max} = plotted;
  return (
    <View>
      <Row style={sheet.head}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" style={sheet.scale}>
          {showValue(max)}
        </Text>
      </Row>
      <DragArea
        sidewaysOnly
        role="img"
        aria-label={title}
        onDrag={({x}) => playhead.set(momentAt(range, x))}
        style={sheet.plot}>
        <Plot {...plotted} />
        <Needle playhead={playhead} range={range} />
      </DragArea>
      <Text variant="caption" style={sheet.scale}>
        {showValue(min)}
      </Text>
    </View>
  );
};

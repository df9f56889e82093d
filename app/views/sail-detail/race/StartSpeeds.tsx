import type {SeriesPoint} from '@sailtrack/core/analysis';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {speedPlot} from '../../../components/sails/plots';
import {GUN_ICON} from '../../../components/sails/raceMarks';
import {useText} from '../../../locale/text';
import type {TimeRange} from '../../../ui/charts/playhead';
import {type Curve, Plot} from '../../../ui/charts/Plot';
import {TimeAxis} from '../../../ui/charts/TimeAxis';
import {TimeMarks} from '../../../ui/charts/TimeMarks';
import {Text} from '../../../ui/Text';
import {messages} from './messages';

interface StartSpeedsProps {
  series: SeriesPoint[][];
  range: TimeRange;
  gunMs: number;
  fullSpeedKn: number;
}

/** Room over the full-speed line for its name. */
const HEADROOM = 1.25;

const sheet = StyleSheet.create({
  plot: {height: 88, marginTop: 4},
  full: {position: 'absolute', left: 0, fontSize: 11, lineHeight: 14},
});

/** Speed building to the gun, against what the boat then settled at. */
export const StartSpeeds = memo(
  ({series, range, gunMs, fullSpeedKn}: StartSpeedsProps) => {
    const text = useText();
    const title = text(messages['start.speeds']);
    const plotted = speedPlot(series, range, fullSpeedKn * HEADROOM);
    const full: Curve = {
      color: 'outline',
      dashed: true,
      samples: [range.fromMs, range.toMs].map(t => ({t, value: fullSpeedKn})),
    };
    return (
      <View accessible role="img" aria-label={title}>
        <Text variant="label">{title}</Text>
        <View style={sheet.plot}>
          <Plot {...plotted} curves={[full, ...plotted.curves]} />
          <TimeMarks marks={[{t: gunMs, head: GUN_ICON}]} range={range} />
          <Text
            variant="caption"
            allowFontScaling={false}
            style={[
              sheet.full,
              {bottom: `${(100 * fullSpeedKn) / plotted.max}%`},
            ]}>
            {text(messages['start.full'])}
          </Text>
        </View>
        <TimeAxis range={range} zeroMs={gunMs} />
      </View>
    );
  },
);

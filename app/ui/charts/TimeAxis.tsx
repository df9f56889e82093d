import {DAY_MS, MINUTE_MS, SECOND_MS, toWallClock} from '@sailtrack/core/time';
import {memo, useContext} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useFormat} from '../../locale/format';
import {TimeZone} from '../../locale/timeZone';
import {themedSheet} from '../../theme';
import {Text} from '../Text';
import {useSize} from '../useSize';
import {clockTicks} from './clockTicks';
import {fractionOf, type TimeRange} from './playhead';

interface TimeAxisProps {
  range: TimeRange;
  /** Counts down to this moment, and up from it, in place of the time of day. */
  zeroMs?: number;
  style?: StyleProp<ViewStyle>;
}

const LABEL_WIDTH = 56;
/** A label may reach this far into the margin beside its plot. */
const OVERHANG = 14;

const useSheet = themedSheet(({colors}) => ({
  axis: {height: 18, borderTopWidth: 1, borderColor: colors.divider},
  tick: {position: 'absolute', width: LABEL_WIDTH, alignItems: 'center'},
  notch: {width: 1, height: 3, backgroundColor: colors.outline},
  label: {fontSize: 11, lineHeight: 14, fontVariant: ['tabular-nums']},
}));

/** Round times of day, to go under a plot of the same width. */
export const TimeAxis = memo(({range, zeroMs, style}: TimeAxisProps) => {
  const sheet = useSheet();
  const format = useFormat();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const timeZone = useContext(TimeZone);
  const aheadMs =
    zeroMs === undefined
      ? toWallClock(range.fromMs, timeZone) - range.fromMs
      : -zeroMs;
  const {stepMs, ticks} = clockTicks(range, width / LABEL_WIDTH, aheadMs);
  const labelOf = (t: number) => {
    if (zeroMs !== undefined) {
      return `${t < zeroMs ? '−' : ''}${format.clock((t - zeroMs) / SECOND_MS)}`;
    }
    if ((t + aheadMs) % DAY_MS === 0) {
      return format.day(t);
    }
    return stepMs < MINUTE_MS ? format.timeWithSeconds(t) : format.time(t);
  };
  const edge = LABEL_WIDTH / 2 - OVERHANG;

  return (
    <View aria-hidden onLayout={onLayout} style={[sheet.axis, style]}>
      {ticks.map(t => {
        const x = fractionOf(range, t) * width;
        return (
          x >= edge &&
          x <= width - edge && (
            <View key={t} style={[sheet.tick, {left: x - LABEL_WIDTH / 2}]}>
              <View style={sheet.notch} />
              <Text
                variant="caption"
                allowFontScaling={false}
                style={sheet.label}>
                {labelOf(t)}
              </Text>
            </View>
          )
        );
      })}
    </View>
  );
});

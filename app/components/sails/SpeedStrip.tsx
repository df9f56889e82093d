import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Plot} from '../../ui/charts/Plot';
import {type TimeMark, TimeMarks} from '../../ui/charts/TimeMarks';
import type {Study} from './useStudy';

interface SpeedStripProps {
  study: Study;
  marks: TimeMark[];
}

/** The marks' heads stand clear above the curve. */
const sheet = StyleSheet.create({
  underHeads: {...StyleSheet.absoluteFill, top: 12},
});

/** What a sail's scrubber shows: its speed, with its guns and roundings. */
export const SpeedStrip = memo(
  ({study: {speeds, range}, marks}: SpeedStripProps) => (
    <>
      <View
        style={marks.length > 0 ? sheet.underHeads : StyleSheet.absoluteFill}>
        <Plot {...speeds} />
      </View>
      <TimeMarks marks={marks} range={range} />
    </>
  ),
);

import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedSheet} from '../../theme';
import {useSize} from '../useSize';
import {fractionOf, type Playhead, type TimeRange, useMoment} from './playhead';

interface NeedleProps {
  playhead: Playhead;
  range: TimeRange;
  /** Shows that it can be dragged. */
  knob?: boolean;
}

const KNOB = 16;

const useSheet = themedSheet(({colors}) => ({
  way: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  needle: {
    flex: 1,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));

/** The line that marks a moment on a time axis. It moves by a transform, which needs no layout. */
export const Needle: FC<NeedleProps> = ({playhead, range, knob}) => {
  const sheet = useSheet();
  const [size, onLayout] = useSize();
  const translateX =
    fractionOf(range, useMoment(playhead)) * (size?.width ?? 0);
  return (
    <View onLayout={onLayout} style={sheet.way}>
      <View style={[sheet.needle, {transform: [{translateX}]}]}>
        {knob && <View style={sheet.knob} />}
      </View>
    </View>
  );
};

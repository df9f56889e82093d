import type {FC} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../../theme';
import {fractionOf, type Playhead, type TimeRange, useMoment} from './playhead';

interface NeedleProps {
  playhead: Playhead;
  range: TimeRange;
  /** Shows that it can be dragged. */
  knob?: boolean;
}

const KNOB = 20;

const useSheet = themedSheet(({colors}) => ({
  needle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
    pointerEvents: 'none',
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

/** The line that marks a moment on a time axis. */
export const Needle: FC<NeedleProps> = ({playhead, range, knob}) => {
  const sheet = useSheet();
  const left = `${fractionOf(range, useMoment(playhead)) * 100}%` as const;
  return (
    <View style={[sheet.needle, {left}]}>
      {knob && <View style={sheet.knob} />}
    </View>
  );
};

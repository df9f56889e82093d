import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet, TOUCH_TARGET} from '../../theme';
import {Needle} from '../../ui/charts/Needle';
import {
  clampTo,
  fractionOf,
  momentAt,
  type Playhead,
  type TimeRange,
  useMomentEvery,
} from '../../ui/charts/playhead';
import {DragArea} from '../../ui/DragArea';
import {messages} from './messages';

interface ScrubberProps {
  playhead: Playhead;
  range: TimeRange;
  /** Drawn along the time axis, in place of a plain rail. */
  children?: ReactNode;
  height?: number;
}

/** A screen reader crosses the whole range in this many steps. */
const STEPS = 100;
const ANNOUNCE_MS = 500;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const useSheet = themedSheet(({colors}) => ({
  area: {
    marginHorizontal: GUTTER,
    justifyContent: 'center',
  },
  rail: {height: 4, backgroundColor: colors.outline},
}));

export const Scrubber: FC<ScrubberProps> = ({
  playhead,
  range,
  children,
  height = TOUCH_TARGET,
}) => {
  const sheet = useSheet();
  const text = useText();
  const format = useFormat();
  const stepMs = Math.ceil((range.toMs - range.fromMs + 1) / STEPS);
  const t = clampTo(range, useMomentEvery(playhead, ANNOUNCE_MS));
  return (
    <DragArea
      accessible
      role="slider"
      aria-label={text(messages.time)}
      aria-valuemin={0}
      aria-valuemax={STEPS}
      aria-valuenow={Math.round(fractionOf(range, t) * STEPS)}
      aria-valuetext={format.time(t)}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        playhead.set(
          clampTo(
            range,
            playhead.get() + (actionName === 'increment' ? stepMs : -stepMs),
          ),
        )
      }
      onDrag={({x}) => playhead.set(momentAt(range, x))}
      style={[sheet.area, {height}]}>
      {children ?? <View style={sheet.rail} />}
      <Needle knob playhead={playhead} range={range} />
    </DragArea>
  );
};

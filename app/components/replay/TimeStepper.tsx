import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {
  clampTo,
  type Playhead,
  type TimeRange,
  useMoment,
} from '../../ui/charts/playhead';
import {Figure} from '../../ui/Figure';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {messages} from './messages';

interface TimeStepperProps {
  name: string;
  playhead: Playhead;
  range: TimeRange;
  stepMs: number;
  withDay?: boolean;
}

const sheet = StyleSheet.create({stepper: {flexGrow: 1, minWidth: 180}});

/** Sets a moment more finely than a finger can drag it. */
export const TimeStepper: FC<TimeStepperProps> = ({
  name,
  playhead,
  range,
  stepMs,
  withDay,
}) => {
  const text = useText();
  const format = useFormat();
  const t = useMoment(playhead);
  const step = (direction: number) =>
    playhead.set(clampTo(range, (Math.round(t / stepMs) + direction) * stepMs));
  return (
    <Row gap={0} style={sheet.stepper}>
      <IconButton
        repeats
        icon="minus"
        label={text(messages.earlier, {name})}
        onPress={() => step(-1)}
      />
      <Column grow>
        <Figure
          centered
          label={withDay ? `${name} · ${format.day(t)}` : name}
          value={format.timeWithSeconds(t)}
          size={20}
        />
      </Column>
      <IconButton
        repeats
        icon="plus"
        label={text(messages.later, {name})}
        onPress={() => step(1)}
      />
    </Row>
  );
};

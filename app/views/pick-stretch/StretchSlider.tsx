import {SECOND_MS} from '@sailtrack/core/time';
import {firstIndexFrom} from '@sailtrack/core/track';
import {type FC, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {TimeStepper} from '../../components/replay/TimeStepper';
import type {Study} from '../../components/sails/useStudy';
import {messages as errorMessages} from '../../locale/errorText.messages';
import {spansDays} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {Needle} from '../../ui/charts/Needle';
import {
  clampTo,
  momentAt,
  type Playhead,
  useMoment,
} from '../../ui/charts/playhead';
import {Plot} from '../../ui/charts/Plot';
import {DragArea} from '../../ui/DragArea';
import {PickerBar} from '../../ui/forms/PickerBar';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface StretchSliderProps {
  study: Study;
  ends: Playhead[];
  onPick: () => void;
}

/** The buttons' step, and the shortest stretch. */
const STEP_MS = 10 * SECOND_MS;

const sheet = StyleSheet.create({
  hint: {marginHorizontal: GUTTER},
  area: {height: 72, marginHorizontal: GUTTER},
  steppers: {flexWrap: 'wrap'},
});

export const StretchSlider: FC<StretchSliderProps> = ({
  study: {
    analysed: {track},
    speeds,
  },
  ends,
  onPick,
}) => {
  const text = useText();
  const held = useRef(0);
  const {range} = speeds;
  const [fromMs, toMs] = [useMoment(ends[0]), useMoment(ends[1])];
  const hasLine = track.some(
    ({t}) => firstIndexFrom(t, toMs + 1) - firstIndexFrom(t, fromMs) > 1,
  );
  // Neither end can pass the other.
  const rooms = [
    {fromMs: range.fromMs, toMs: clampTo(range, toMs - STEP_MS)},
    {fromMs: clampTo(range, fromMs + STEP_MS), toMs: range.toMs},
  ];

  return (
    <>
      <Text
        variant="caption"
        centered
        color={hasLine ? undefined : 'danger'}
        style={sheet.hint}>
        {text(hasLine ? messages.hint : errorMessages.empty_track)}
      </Text>
      <DragArea
        role="img"
        aria-label={text(messages.hint)}
        onGrab={({x}) =>
          (held.current = Number(momentAt(range, x) > (fromMs + toMs) / 2))
        }
        onDrag={({x}) =>
          ends[held.current].set(
            clampTo(rooms[held.current], momentAt(range, x)),
          )
        }
        style={sheet.area}>
        <Plot {...speeds} />
        {ends.map((end, index) => (
          <Needle key={index} knob playhead={end} range={range} />
        ))}
      </DragArea>
      <Row gap={0} style={sheet.steppers}>
        {[messages.from, messages.to].map((name, index) => (
          <TimeStepper
            key={name.id}
            name={text(name)}
            playhead={ends[index]}
            range={rooms[index]}
            stepMs={STEP_MS}
            withDay={spansDays(range.fromMs, range.toMs)}
          />
        ))}
      </Row>
      <PickerBar disabled={!hasLine} onPick={onPick} />
    </>
  );
};

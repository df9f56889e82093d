import {SECOND_MS} from '@sailtrack/core/time';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {type Playhead, useMoment} from '../../ui/charts/playhead';
import {Segments} from '../../ui/choosers';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {RATES, type usePlayback} from './usePlayback';

interface PlayControlsProps {
  playhead: Playhead;
  playback: ReturnType<typeof usePlayback>;
}

const sheet = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingBottom: 10},
  clock: {flex: 1, fontSize: 18},
});

const Clock: FC<{playhead: Playhead}> = ({playhead}) => (
  <Text
    variant="figure"
    numberOfLines={1}
    adjustsFontSizeToFit
    style={sheet.clock}>
    {useFormat().timeWithSeconds(useMoment(playhead, SECOND_MS))}
  </Text>
);

export const PlayControls: FC<PlayControlsProps> = ({
  playhead,
  playback: {playing, toggle, rate, setRate},
}) => {
  const text = useText();
  return (
    <Row gap={8} style={sheet.controls}>
      <IconButton
        floating
        icon={playing ? 'pause' : 'play'}
        label={text(playing ? messages.pause : messages.play)}
        onPress={toggle}
      />
      <Clock playhead={playhead} />
      <Segments
        label={text(messages.rate)}
        choices={RATES.map(value => ({value, label: `${value}×`}))}
        value={rate}
        onChange={setRate}
      />
    </Row>
  );
};

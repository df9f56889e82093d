import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Scrubber} from '../../components/replay/Scrubber';
import {Readout} from '../../components/sails/Readout';
import {SpeedStrip} from '../../components/sails/SpeedStrip';
import type {Study} from '../../components/sails/useStudy';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import type {Playhead} from '../../ui/charts/playhead';
import {useStageShape} from '../../ui/charts/StageLayout';
import {TimeAxis} from '../../ui/charts/TimeAxis';
import {LANE_NAME_WIDTH, TimeLane, type Trace} from '../../ui/charts/TimeChart';
import type {TimeMark} from '../../ui/charts/TimeMarks';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface DeckProps {
  study: Study;
  traces: Trace[];
  marks: TimeMark[];
  playhead: Playhead;
  onReplay?: () => void;
}

/** Shared by the lanes under the scrubber, down to what their names need. */
const LANES_HEIGHT = 104;

const sheet = StyleSheet.create({
  instruments: {minHeight: 50, maxWidth: 560},
  replay: {marginRight: 4, marginLeft: -GUTTER},
  axis: {marginHorizontal: GUTTER},
  speedName: {width: LANE_NAME_WIDTH, paddingLeft: GUTTER},
  lanes: {paddingHorizontal: GUTTER, paddingBottom: 4},
  laneAxis: {marginLeft: LANE_NAME_WIDTH},
});

/** The instruments at the playhead, and the time axis that moves it. On a laptop, every plot. */
export const Deck = memo(
  ({
    study,
    traces: [speed, ...others],
    marks,
    playhead,
    onReplay,
  }: DeckProps) => {
    const text = useText();
    const wide = useStageShape() === 'wide';
    const scrubber = (
      <Scrubber playhead={playhead} range={study.range}>
        <SpeedStrip study={study} marks={marks} />
      </Scrubber>
    );

    return (
      <>
        <Row gap={0} style={sheet.instruments}>
          <Column grow>
            <Readout study={study} playhead={playhead} />
          </Column>
          {onReplay && (
            <IconButton
              icon="play-circle"
              size={36}
              label={text(messages.replay)}
              onPress={onReplay}
              style={sheet.replay}
            />
          )}
        </Row>
        {wide ? (
          <>
            <Row gap={0}>
              <Text variant="label" style={sheet.speedName}>
                {speed.title}
              </Text>
              <Column grow>{scrubber}</Column>
            </Row>
            <View style={sheet.lanes}>
              {others.map(trace => (
                <TimeLane
                  key={trace.title}
                  {...trace}
                  marks={marks}
                  playhead={playhead}
                  height={LANES_HEIGHT / Math.max(2, others.length)}
                />
              ))}
              <TimeAxis range={study.range} style={sheet.laneAxis} />
            </View>
          </>
        ) : (
          <>
            {scrubber}
            <TimeAxis range={study.range} style={sheet.axis} />
          </>
        )}
      </>
    );
  },
);

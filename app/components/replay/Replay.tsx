import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import {trackBounds} from '@sailtrack/core/track';
import {type FC, type ReactNode, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {type Playhead, useMoment, usePlayhead} from '../../ui/charts/playhead';
import {Segments} from '../../ui/choosers';
import {IconButton} from '../../ui/IconButton';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {ChartMap, type MapLine, type MapMarker} from '../map';
import {ChartAndPanel} from '../map/ChartAndPanel';
import {messages} from './messages';
import {MovingBoats, type ReplayBoat} from './MovingBoats';
import {Scrubber} from './Scrubber';
import {RATES, usePlayback} from './usePlayback';

interface ReplayProps {
  /** At least one has a fix. Keep the array the same between renders. */
  boats: ReplayBoat[];
  /** What stands still, such as the course. */
  lines?: MapLine[];
  markers?: MapMarker[];
  startT?: number;
  /** What shows between the chart and the controls. It follows the playhead with `useMoment`. */
  children?: (playhead: Playhead) => ReactNode;
  /** A list that goes with the chart. */
  panel?: (playhead: Playhead) => ReactNode;
}

const TRAIL_MS = 3 * MINUTE_MS;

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

/** One boat or a whole fleet, sailing its tracks again. */
export const Replay: FC<ReplayProps> = ({
  boats,
  lines,
  markers,
  startT,
  children,
  panel,
}) => {
  const text = useText();
  const {range, recorded, camera} = useMemo(() => {
    const segments = boats.flatMap(({track}) => track);
    const spans = segments.map(({t}) => ({fromMs: t[0], toMs: t.at(-1)!}));
    return {
      recorded: spans,
      camera: {bounds: trackBounds(segments)!},
      range: {
        fromMs: Math.min(...spans.map(({fromMs}) => fromMs)),
        toMs: Math.max(...spans.map(({toMs}) => toMs)),
      },
    };
  }, [boats]);
  const playhead = usePlayhead(Math.max(range.fromMs, startT ?? 0));
  const {playing, toggle, rate, setRate} = usePlayback(
    playhead,
    range,
    recorded,
  );

  return (
    <Column grow gap={8}>
      <ChartAndPanel panel={panel?.(playhead)}>
        <ChartMap
          name={text(messages.chart)}
          camera={camera}
          lines={lines}
          markers={markers}>
          <MovingBoats boats={boats} playhead={playhead} trailMs={TRAIL_MS} />
        </ChartMap>
      </ChartAndPanel>
      {children?.(playhead)}
      <Scrubber playhead={playhead} range={range} />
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
    </Column>
  );
};

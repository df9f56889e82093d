import {trackBounds} from '@sailtrack/core/track';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {Bezel} from '../../ui/Bezel';
import {type Playhead, usePlayhead} from '../../ui/charts/playhead';
import {TimeAxis} from '../../ui/charts/TimeAxis';
import {Column} from '../../ui/Layout';
import type {CameraGoal, MapLine, MapMarker} from '../map';
import {FleetChart} from './FleetChart';
import {messages} from './messages';
import type {ReplayBoat} from './MovingBoats';
import {PlayControls} from './PlayControls';
import {Scrubber} from './Scrubber';
import {recordedOf, usePlayback} from './usePlayback';

interface ReplayProps {
  /** At least one has a fix. Keep the array the same between renders. */
  boats: ReplayBoat[];
  /** What stands still, such as the course. */
  lines?: MapLine[];
  markers?: MapMarker[];
  /** Left out, all the tracks, north up. */
  camera?: CameraGoal | null;
  startT?: number;
  /** What lies over the chart, and what is drawn along the scrubber. */
  overlay?: ReactNode;
  plot?: ReactNode;
  /** What shows between the chart and the controls. It follows the playhead with `useMoment`. */
  children?: (playhead: Playhead) => ReactNode;
}

const sheet = StyleSheet.create({
  deck: {paddingTop: 6},
  axis: {marginHorizontal: GUTTER, marginBottom: 6},
});

/** Boats sailing their tracks again. */
export const Replay: FC<ReplayProps> = ({
  boats,
  lines,
  markers,
  camera: chosen,
  startT,
  overlay,
  plot,
  children,
}) => {
  const text = useText();
  const {range, spans, camera} = useMemo(() => {
    const segments = boats.flatMap(({track}) => track);
    return {...recordedOf(segments), camera: {bounds: trackBounds(segments)!}};
  }, [boats]);
  const playhead = usePlayhead(Math.max(range.fromMs, startT ?? 0));
  const playback = usePlayback(playhead, range, spans);
  const [followedId, onFollow] = useState<string | null>(null);

  return (
    <Column grow gap={0}>
      <FleetChart
        name={text(messages.chart)}
        camera={chosen ?? camera}
        {...{boats, playhead, lines, markers, followedId, onFollow}}>
        {overlay}
      </FleetChart>
      <Bezel style={sheet.deck}>
        {children?.(playhead)}
        <Scrubber playhead={playhead} range={range}>
          {plot}
        </Scrubber>
        <TimeAxis range={range} style={sheet.axis} />
        <PlayControls playhead={playhead} playback={playback} />
      </Bezel>
    </Column>
  );
};

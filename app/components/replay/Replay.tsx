import {trackBounds} from '@sailtrack/core/track';
import {type FC, type ReactNode, useMemo, useState} from 'react';
import {useText} from '../../locale/text';
import {type Playhead, usePlayhead} from '../../ui/charts/playhead';
import {Column} from '../../ui/Layout';
import type {MapLine, MapMarker} from '../map';
import {ChartAndPanel} from '../map/ChartAndPanel';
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
  startT?: number;
  /** What lies over the chart, and what is drawn along the scrubber. */
  overlay?: (playhead: Playhead) => ReactNode;
  plot?: ReactNode;
  /** What shows between the chart and the controls. It follows the playhead with `useMoment`. */
  children?: (playhead: Playhead) => ReactNode;
  /** A list that goes with the chart. */
  panel?: (playhead: Playhead) => ReactNode;
}

/** Boats sailing their tracks again. */
export const Replay: FC<ReplayProps> = ({
  boats,
  lines,
  markers,
  startT,
  overlay,
  plot,
  children,
  panel,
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
    <Column grow gap={8}>
      <ChartAndPanel panel={panel?.(playhead)}>
        <FleetChart
          name={text(messages.chart)}
          {...{boats, playhead, camera, lines, markers, followedId, onFollow}}>
          {overlay?.(playhead)}
        </FleetChart>
      </ChartAndPanel>
      {children?.(playhead)}
      <Scrubber playhead={playhead} range={range}>
        {plot}
      </Scrubber>
      <PlayControls playhead={playhead} playback={playback} />
    </Column>
  );
};

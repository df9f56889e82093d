import {metresPerPx, type Viewport} from '@sailtrack/core/chart';
import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {MINUTE_MS} from '@sailtrack/core/time';
import {positionAt} from '@sailtrack/core/track';
import minBy from 'lodash/minBy';
import {type FC, type ReactNode, useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../locale/text';
import type {Playhead} from '../../ui/charts/playhead';
import {IconButton} from '../../ui/IconButton';
import {type CameraGoal, ChartMap, type MapLine, type MapMarker} from '../map';
import {messages} from './messages';
import {MovingBoats, type ReplayBoat} from './MovingBoats';
import {isWithin, useFollowing} from './useFollowing';

export interface Following {
  followedId: string | null;
  onFollow: (boatId: string | null) => void;
}

interface FleetChartProps extends Following {
  name: string;
  boats: ReplayBoat[];
  playhead: Playhead;
  /** Shows them all. */
  camera: CameraGoal | null;
  lines?: MapLine[];
  markers?: MapMarker[];
  /** When this changes, a chart that was moved by hand goes back to `camera`. */
  subject?: unknown;
  /** Given where `camera` shows only a part. */
  onShowAll?: () => void;
  /** Above the chart's own. */
  button?: ReactNode;
  /** Lies over the chart. */
  children?: ReactNode;
}

const TRAIL_MS = 3 * MINUTE_MS;
/** More than half a thumb, since the boat moves on as the thumb comes down. */
const TAP_REACH_PX = 32;

const sheet = StyleSheet.create({
  frame: {flex: 1},
  buttons: {position: 'absolute', top: 8, right: 8, gap: 6},
});

/** Boats under way, with their trails. A tap on one follows it, until it is dragged out of view. */
export const FleetChart: FC<FleetChartProps> = ({
  name,
  boats,
  playhead,
  camera,
  lines,
  markers = [],
  followedId,
  onFollow,
  subject,
  onShowAll,
  button,
  children,
}) => {
  const text = useText();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [hand, setHand] = useState<'off' | 'moving' | 'moved'>('off');
  useEffect(() => setHand('off'), [subject]);
  const followed = boats.find(({id}) => id === followedId);
  const behindBoat = useFollowing(
    hand === 'moving' ? undefined : followed?.track,
    playhead,
    viewport,
    hand === 'off',
  );
  const drawn = useMemo(
    () =>
      boats.map(boat => (boat === followed ? {...boat, featured: true} : boat)),
    [boats, followed],
  );

  const whereIs = ({track}: ReplayBoat) => positionAt(track, playhead.get());

  const followNearest = (tapped: LatLon) => {
    const awayM = (boat: ReplayBoat) => {
      const fix = whereIs(boat);
      return fix ? distanceM(fix, tapped) : Infinity;
    };
    const nearest = minBy(boats, awayM);
    if (
      nearest &&
      viewport &&
      awayM(nearest) < TAP_REACH_PX * metresPerPx(viewport)
    ) {
      onFollow(nearest.id);
    }
  };

  const settle = (settled: Viewport) => {
    setViewport(settled);
    if (hand === 'moving') {
      setHand('moved');
      const fix = followed && whereIs(followed);
      if (!fix || !isWithin(settled, 0.5, fix)) {
        onFollow(null);
      }
    }
  };

  return (
    <View style={sheet.frame}>
      <ChartMap
        name={name}
        camera={behindBoat ?? (hand === 'off' ? camera : null)}
        lines={lines}
        onPress={followNearest}
        onPan={() => setHand('moving')}
        onSettle={view => settle(view.viewport)}>
        <MovingBoats
          boats={drawn}
          playhead={playhead}
          trailMs={TRAIL_MS}
          marks={markers}
          chartWidth={viewport?.width}
        />
      </ChartMap>
      {children}
      <View style={sheet.buttons}>
        {button}
        {(!!followed || !!onShowAll || hand !== 'off') && (
          <IconButton
            floating
            icon="fit-to-screen-outline"
            label={text(messages.showAll)}
            onPress={() => {
              setHand('off');
              onFollow(null);
              onShowAll?.();
            }}
          />
        )}
      </View>
    </View>
  );
};

import {
  type Bounds,
  type Fix,
  type Track,
  trackBounds,
} from '@sailtrack/core/track';
import {type FC, useMemo} from 'react';
import {View} from 'react-native';
import {ChartMap} from '../../components/map';
import {Empty} from '../../components/states/Empty';
import {useText} from '../../helpers/locale';
import {themedSheet} from '../../helpers/theme';
import {useChartColors} from '../../helpers/theme/chartColors';
import {messages} from './messages';

interface TrackSoFarProps {
  trail: Track;
  fix: Fix | null;
  /** A chart that nobody sees would only drain the battery. */
  drawn: boolean;
}

const GRID_DEG = 0.002;

/** Widened to a grid of about 200 m, so that the chart moves now and then, not with every fix. */
const steadied = ({south, west, north, east}: Bounds): Bounds => ({
  south: Math.floor(south / GRID_DEG) * GRID_DEG,
  west: Math.floor(west / GRID_DEG) * GRID_DEG,
  north: Math.ceil(north / GRID_DEG) * GRID_DEG,
  east: Math.ceil(east / GRID_DEG) * GRID_DEG,
});

const useSheet = themedSheet(({colors}) => ({
  frame: {flexGrow: 1, minHeight: 130, backgroundColor: colors.surface},
}));

export const TrackSoFar: FC<TrackSoFarProps> = ({trail, fix, drawn}) => {
  const sheet = useSheet();
  const text = useText();
  const colors = useChartColors();
  const bounds = useMemo(() => trackBounds(trail), [trail]);
  const lines = useMemo(
    () => trail.map(points => ({points, color: colors.track})),
    [trail, colors],
  );

  return (
    <View style={sheet.frame}>
      {!bounds && (
        <Empty icon="satellite-variant" text={text(messages.waitingForGps)} />
      )}
      {bounds && drawn && (
        <ChartMap
          name={text(messages.trackSoFar)}
          interactive={false}
          camera={{bounds: steadied(bounds)}}
          lines={lines}
          markers={
            fix
              ? [
                  {
                    id: 'boat',
                    position: fix,
                    color: colors.ownBoat,
                    shape: fix.cogDeg === null ? 'dot' : 'arrow',
                    headingDeg: fix.cogDeg,
                  },
                ]
              : []
          }
        />
      )}
    </View>
  );
};

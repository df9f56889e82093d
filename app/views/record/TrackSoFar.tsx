import {steadyBounds} from '@sailtrack/core/chart';
import {type Fix, type Track, trackBounds} from '@sailtrack/core/track';
import {type FC, useMemo} from 'react';
import {View} from 'react-native';
import {ChartMap} from '../../components/map';
import {useText} from '../../locale/text';
import {themedSheet} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {Empty} from '../../ui/states/Empty';
import {messages} from './messages';

interface TrackSoFarProps {
  trail: Track;
  fix: Fix | null;
  /** A chart that nobody sees would only drain the battery. */
  drawn: boolean;
}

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
          camera={{bounds: steadyBounds(bounds)}}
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

import {boundsOf} from '@sailtrack/core/chart';
import {destination, type LatLon} from '@sailtrack/core/geo';
import {
  cutTrack,
  hiddenCircles,
  hiddenTrack,
  ZONE_MARGIN_M,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {type FC, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {type CameraGoal, ChartMap, type MapLine} from '../../components/map';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {messages} from './messages';
import {useNearbyTracks} from './useNearbyTracks';

interface ZoneChartProps {
  zone: ZoneSettings;
  /** Where the chart looks. A tap moves the zone, and leaves the chart still. */
  focus: LatLon | null;
  onPick: (center: LatLon) => void;
}

const cameraOn = (focus: LatLon, radiusM: number): CameraGoal | null => {
  const reachM = (radiusM + 2 * ZONE_MARGIN_M) * 1.3;
  const bounds = boundsOf(
    [0, 90, 180, 270].map(deg => destination(focus, deg, reachM)),
  );
  return bounds && {bounds};
};

export const ZoneChart: FC<ZoneChartProps> = ({zone, focus, onPick}) => {
  const text = useText();
  const colors = useChartColors();
  const height = Math.max(240, useWindowDimensions().height * 0.42);
  const {privacyCenter: center, privacyRadiusM: radiusM, privacyOffset} = zone;
  const tracks = useNearbyTracks(center);

  const lines = useMemo(() => {
    const hiding = hiddenCircles({
      privacyCenter: center,
      privacyRadiusM: radiusM,
      privacyOffset,
    });
    return tracks.flatMap((track): MapLine[] => {
      const visible = cutTrack(track, hiding);
      return [
        ...hiddenTrack(track, visible).map(points => ({
          points,
          color: colors.trackHidden,
          dash: 'dotted' as const,
        })),
        ...visible.map(points => ({points, color: colors.track})),
      ];
    });
  }, [center, colors, privacyOffset, radiusM, tracks]);
  const circles = useMemo(
    () => (center ? [{center, radiusM, color: colors.zone}] : []),
    [center, colors, radiusM],
  );

  return (
    <ChartMap
      name={text(messages.chart)}
      camera={focus && cameraOn(focus, radiusM)}
      lines={lines}
      circles={circles}
      markers={
        center
          ? [
              {
                id: 'centre',
                position: center,
                color: colors.zone,
                name: text(messages.centre),
              },
            ]
          : []
      }
      onPress={onPick}
      style={{height}}
    />
  );
};

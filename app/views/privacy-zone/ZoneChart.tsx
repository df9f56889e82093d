import type {LatLon} from '@sailtrack/core/geo';
import {
  allZones,
  hiddenCircles,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {type FC, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {ChartMap, type MapCircle, type MapLine} from '../../components/map';
import {cutLines} from '../../components/sharing/cutLines';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import {messages} from './messages';
import {useNearbyTracks} from './useNearbyTracks';
import type {ZoneCamera} from './useZoneCamera';

type ZoneChartProps = ZoneCamera['chart'] & {
  /** As it would be if the form were saved. */
  account: ZoneSettings;
  id: string;
  center: LatLon | null;
  onPress: (position: LatLon) => void;
};

/** The zone among the sailor's others, over the tracks that it would cut. */
export const ZoneChart: FC<ZoneChartProps> = ({
  account,
  id,
  center,
  ...chart
}) => {
  const text = useText();
  const colors = useChartColors();
  const height = Math.max(240, useWindowDimensions().height * 0.42);
  const tracks = useNearbyTracks(center);

  const lines = useMemo(
    () =>
      tracks.flatMap((track): MapLine[] => {
        const {visible, hidden} = cutLines(track, hiddenCircles(account));
        return [
          ...hidden.map(points => ({
            points,
            color: colors.trackHidden,
            dash: 'dotted' as const,
          })),
          ...visible.map(points => ({points, color: colors.track})),
        ];
      }),
    [account, colors, tracks],
  );
  const circles = useMemo(
    () =>
      allZones(account).map((zone): MapCircle => ({
        ...zone,
        color: colors.zone,
        dash: zone.id === id ? undefined : 'dashed',
      })),
    [account, colors, id],
  );

  return (
    <ChartMap
      {...chart}
      name={text(messages.chart)}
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
      style={{height}}
    />
  );
};

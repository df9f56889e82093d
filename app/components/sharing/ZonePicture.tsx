import {
  evenInsets,
  fitViewport,
  metresPerPx,
  projectionOf,
  type Size,
} from '@sailtrack/core/chart';
import type {Circle} from '@sailtrack/core/privacy';
import type {Track} from '@sailtrack/core/track';
import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Circle as Disc, G, Path} from 'react-native-svg';
import {RADIUS} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {useSize} from '../../ui/useSize';
import {Coastline, linePath} from '../map';
import {boundsRound, cutLines} from './cutLines';

interface ZonePictureProps {
  circles: Circle[];
  /** Drawn dotted where the circles hide it. */
  track?: Track;
  /** The circles only frame the picture, and hide nothing. */
  off?: boolean;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
}

const sheet = StyleSheet.create({
  picture: {overflow: 'hidden', borderRadius: RADIUS, pointerEvents: 'none'},
});

/** A place on its coastline, with the circles that hide it. */
export const ZonePicture: FC<ZonePictureProps> = ({
  circles,
  track = [],
  off,
  style,
}) => {
  const colors = useChartColors();
  const [measured, onLayout] = useSize();

  const draw = (size: Size) => {
    const viewport = fitViewport(boundsRound(circles), size, evenInsets(0));
    const project = projectionOf(viewport);
    const hiding = off ? [] : circles;
    const {visible, hidden} = cutLines(track, hiding);
    const pathOf = (part: Track) =>
      linePath(
        part.map(({lat, lon}) =>
          lat.map((_, i) => ({lat: lat[i], lon: lon[i]})),
        ),
        project,
      );
    return (
      <Svg {...size}>
        <Coastline viewport={viewport} colors={colors} />
        <G fill={colors.zone} fillOpacity={0.15} stroke={colors.zone}>
          {hiding.map(({center, radiusM}, i) => (
            <Disc
              key={i}
              cx={project(center).x}
              cy={project(center).y}
              r={radiusM / metresPerPx(viewport)}
            />
          ))}
        </G>
        <G
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d={pathOf(hidden)}
            stroke={colors.trackHidden}
            strokeDasharray={[0.5, 4]}
          />
          <Path d={pathOf(visible)} stroke={colors.track} />
        </G>
      </Svg>
    );
  };

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[sheet.picture, {backgroundColor: colors.water}, style]}>
      {measured && draw(measured)}
    </View>
  );
};

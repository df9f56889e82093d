import {
  boundsOf,
  evenInsets,
  fitViewport,
  type Insets,
  projectionOf,
  type Size,
} from '@sailtrack/core/chart';
import {type Outline, outlineLines} from '@sailtrack/core/track';
import {type FC, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useChartColors} from '../../theme/chartColors';
import {useSize} from '../../ui/useSize';
import {Coastline} from './Coastline';
import {graticulePath} from './graticule';
import {linePath} from './projection';

const MARGIN = 18;
const TRACK_WIDTH = 2.5;

interface DrawingProps extends Insets {
  outline: Outline;
  size: Size;
}

const Drawing = memo(({outline, size, ...covered}: DrawingProps) => {
  const colors = useChartColors();
  const lines = outlineLines(outline);
  const points = lines.flat();
  const bounds = boundsOf(points);
  if (!bounds) {
    return null;
  }
  const viewport = fitViewport(bounds, size, {
    top: covered.top + MARGIN,
    right: covered.right + MARGIN,
    bottom: covered.bottom + MARGIN,
    left: covered.left + MARGIN,
  });
  const project = projectionOf(viewport);
  const track = linePath(lines, project);
  const start = project(points[0]);
  const end = project(points[points.length - 1]);
  return (
    <Svg {...size}>
      <Path d={graticulePath(viewport)} stroke={colors.shore} />
      <Coastline viewport={viewport} colors={colors} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={track} stroke={colors.halo} strokeWidth={TRACK_WIDTH + 2} />
        <Path d={track} stroke={colors.track} strokeWidth={TRACK_WIDTH} />
      </G>
      <G strokeWidth={2}>
        <Circle
          cx={start.x}
          cy={start.y}
          r={3.5}
          fill={colors.halo}
          stroke={colors.track}
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={4.5}
          fill={colors.track}
          stroke={colors.halo}
        />
      </G>
    </Svg>
  );
});

interface TrackPictureProps {
  outline: Outline | null;
  /** What a title strip or chips cover. */
  insets?: Partial<Insets>;
}

const sheet = StyleSheet.create({
  picture: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

/** A track on its coastline: a drawing, light enough for a long list. It fills its parent. */
export const TrackPicture: FC<TrackPictureProps> = ({outline, insets}) => {
  const {water} = useChartColors();
  const [size, onLayout] = useSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[sheet.picture, {backgroundColor: water}]}>
      {size && outline && (
        <Drawing outline={outline} size={size} {...evenInsets(0)} {...insets} />
      )}
    </View>
  );
};

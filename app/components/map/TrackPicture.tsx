import type {Side} from '@sailtrack/core/analysis';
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
import {useTheme} from '../../theme';
import {useChartColors} from '../../theme/chartColors';
import {useSize} from '../../ui/useSize';
import {Coastline} from './Coastline';
import {graticulePath} from './graticule';
import {linePath} from './projection';

const MARGIN = 18;
const TRACK_WIDTH = 2.5;
const PORT_DASHES = [5, 4];

/** A whole track, or a race by tack. */
type Shape = Outline | Record<Side, Outline>;

interface DrawingProps extends Insets {
  outline: Shape;
  size: Size;
}

const Drawing = memo(({outline, size, ...covered}: DrawingProps) => {
  const colors = useChartColors();
  const {port, starboard} = useTheme().colors;
  const isWhole = Array.isArray(outline);
  const strokes = isWhole
    ? [{lines: outlineLines(outline), color: colors.track}]
    : [
        {lines: outlineLines(outline.starboard), color: starboard},
        {lines: outlineLines(outline.port), color: port, dashes: PORT_DASHES},
      ];
  const lines = strokes.flatMap(stroke => stroke.lines);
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
  const start = project(points[0]);
  const end = project(points[points.length - 1]);
  return (
    <Svg {...size}>
      <Path d={graticulePath(viewport)} stroke={colors.shore} />
      <Coastline viewport={viewport} colors={colors} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={linePath(lines, project)}
          stroke={colors.halo}
          strokeWidth={TRACK_WIDTH + 2}
        />
        {strokes.map((stroke, i) => (
          <Path
            key={i}
            d={linePath(stroke.lines, project)}
            stroke={stroke.color}
            strokeWidth={TRACK_WIDTH}
            strokeDasharray={stroke.dashes}
          />
        ))}
      </G>
      {isWhole && (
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
      )}
    </Svg>
  );
});

interface TrackPictureProps {
  outline: Shape | null;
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

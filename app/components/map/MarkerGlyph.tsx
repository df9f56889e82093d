import {memo} from 'react';
import {G, Path, Text} from 'react-native-svg';
import {useChartColors} from '../../theme/chartColors';
import {svgFontFamily} from '../../theme/font';
import {LABEL_RISE, type LabelSide, labelSides} from './labelSides';
import {useBearing, useProjection} from './projection';
import type {MapMarker, MarkerShape} from './types';

const DISC = 'M-10 0a10 10 0 1 0 20 0a10 10 0 1 0-20 0z';

/** Each is drawn 20 across, heading north. */
const SHAPES: Record<MarkerShape, {path: string; size: number}> = {
  dot: {path: DISC, size: 11},
  ring: {path: DISC, size: 12},
  square: {path: 'M-9-9h18v18h-18z', size: 13},
  diamond: {path: 'M0-10L10 0L0 10L-10 0z', size: 15},
  triangle: {path: 'M0-11L10 7H-10z', size: 17},
  arrow: {path: 'M0-11L8 9L0 4.5L-8 9z', size: 28},
  boat: {path: 'M0-10C4-5 5.2 2 3.6 10H-3.6C-5.2 2-4-5 0-10z', size: 24},
};

const LABEL_GAP = 4;

interface LabelProps {
  side: Exclude<LabelSide, 'none'>;
  /** From the marker's middle, when beside it. */
  reach: number;
  text: string;
  color?: string;
}

const LABEL_PLACES = {
  right: {across: 1, down: 0, textAnchor: 'start'},
  left: {across: -1, down: 0, textAnchor: 'end'},
  above: {across: 0, down: -1, textAnchor: 'middle'},
  below: {across: 0, down: 1, textAnchor: 'middle'},
} as const;

const Label = memo(({side, reach, text, color}: LabelProps) => {
  const {across, down, textAnchor} = LABEL_PLACES[side];
  const {label, halo} = useChartColors();
  const font = {
    x: across * reach,
    y: 4.5 + down * LABEL_RISE,
    fontSize: 13,
    fontWeight: '700',
    fontFamily: svgFontFamily,
    textAnchor,
  } as const;
  return (
    <>
      <Text {...font} stroke={halo} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...font} fill={color ?? label}>
        {text}
      </Text>
    </>
  );
});

type GlyphProps = Pick<MapMarker, 'color' | 'shape' | 'size' | 'headingDeg'>;

/** A marker's shape, about the origin. */
export const Glyph = memo(
  ({
    color,
    shape = 'dot',
    size = SHAPES[shape].size,
    headingDeg,
  }: GlyphProps) => {
    const {halo} = useChartColors();
    const scale = size / 20;
    const hollow = shape === 'ring';
    return (
      <Path
        d={SHAPES[shape].path}
        transform={`rotate(${headingDeg ?? 0}) scale(${scale})`}
        fill={hollow ? halo : color}
        stroke={hollow ? color : halo}
        strokeWidth={(hollow ? 2.5 : 1.5) / scale}
        strokeLinejoin="round"
      />
    );
  },
);

interface MarkerGlyphProps {
  marker: MapMarker;
  side: LabelSide;
}

const MarkerGlyph = ({marker, side}: MarkerGlyphProps) => {
  const {color, shape = 'dot', label, name = label} = marker;
  const bearingDeg = useBearing();
  // A buoy's shape stays upright on a turned chart.
  const headingDeg =
    typeof marker.headingDeg === 'number' ? marker.headingDeg - bearingDeg : 0;
  const {x, y} = useProjection()(marker.position);
  const size = marker.size ?? SHAPES[shape].size;
  return (
    <G
      transform={`translate(${x} ${y})`}
      {...(name && {role: 'img', 'aria-label': name})}>
      <Glyph {...{color, shape, size, headingDeg}} />
      {label && side !== 'none' ? (
        <Label
          side={side}
          reach={size / 2 + LABEL_GAP}
          color={marker.labelColor}
          text={label}
        />
      ) : null}
    </G>
  );
};

interface MarkerGlyphsProps {
  markers: MapMarker[];
  /** Given this, a label that would run off the right edge goes left. */
  chartWidth?: number;
}

/** Markers whose labels keep clear of each other. In a crowd, the first keep theirs. */
export const MarkerGlyphs = ({markers, chartWidth}: MarkerGlyphsProps) => {
  const project = useProjection();
  const sides = labelSides(
    markers.map(({position, label, keepsLabel}) => ({
      ...project(position),
      label,
      keepsLabel,
    })),
    chartWidth,
  );
  return markers.map((marker, i) => (
    <MarkerGlyph key={marker.id} marker={marker} side={sides[i]} />
  ));
};

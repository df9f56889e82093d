import {memo, useContext} from 'react';
import {G, Path, Text} from 'react-native-svg';
import {useChartColors} from '../../theme/chartColors';
import {svgFontFamily} from '../../theme/font';
import {type LabelSide, labelSides} from './labelSides';
import {BearingContext, useProjection} from './projection';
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
  x: number;
  text: string;
}

const Label = memo(({x, text}: LabelProps) => {
  const {label, halo} = useChartColors();
  const font = {
    x,
    y: 4.5,
    fontSize: 13,
    fontWeight: '700',
    fontFamily: svgFontFamily,
    textAnchor: x < 0 ? 'end' : 'start',
  } as const;
  return (
    <>
      <Text {...font} stroke={halo} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...font} fill={label}>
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
  const bearingDeg = useContext(BearingContext);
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
          x={(size / 2 + LABEL_GAP) * (side === 'left' ? -1 : 1)}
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
    markers.map(({position, label}) => ({...project(position), label})),
    chartWidth,
  );
  return markers.map((marker, i) => (
    <MarkerGlyph key={marker.id} marker={marker} side={sides[i]} />
  ));
};

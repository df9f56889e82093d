import type {CoastLayer, Viewport} from '@sailtrack/core/chart';
import type {FC} from 'react';
import {G, Path} from 'react-native-svg';
import type {CoastColors} from '../../theme/chartColors';
import {useCoast} from './useCoast';

const SHORE_WIDTH = 9;
const LINE_WIDTH = 1.2;

interface CoastlineProps {
  viewport: Viewport;
  colors: CoastColors;
}

/** Land and its coastline, in SVG, to lie on a ground of `colors.water`. */
export const Coastline: FC<CoastlineProps> = ({viewport, colors}) => {
  const tiles = useCoast(viewport) ?? [];

  // A layer at a time across all tiles, whose margins overlap, so that no seam shows.
  const draw = (layer: CoastLayer, color: string, width?: number, dash = 0) =>
    tiles.map(({paths, x, y, scale}, i) => {
      const d = paths[layer]?.[width ? 'edge' : 'area'];
      const ink = width
        ? {
            fill: 'none',
            stroke: color,
            strokeWidth: width / scale,
            strokeDasharray: dash ? [dash / scale, dash / scale] : undefined,
          }
        : {fill: color};
      const transform = `translate(${x} ${y}) scale(${scale})`;
      return d ? <Path key={i} d={d} transform={transform} {...ink} /> : null;
    });

  return (
    <G strokeLinejoin="round">
      {draw('land', colors.shore, SHORE_WIDTH)}
      {draw('land', colors.land)}
      {draw('lake', colors.water)}
      {draw('land', colors.coast, LINE_WIDTH)}
      {draw('lake', colors.coast, LINE_WIDTH)}
      {draw('estuary', colors.water)}
      {draw('estuary', colors.coast, LINE_WIDTH, 3)}
      {draw('mouth', colors.water, SHORE_WIDTH)}
    </G>
  );
};

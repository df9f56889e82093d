import type {
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {CoastLayer} from '@sailtrack/core/chart';
import type {ChartColors} from '../../../theme/chartColors';

type LinePaint = NonNullable<LineLayerSpecification['paint']>;

const byZoom = (far: number, near: number): LinePaint['line-width'] => [
  'interpolate',
  ['linear'],
  ['zoom'],
  2,
  far,
  14,
  near,
];

export const coastPaint = (colors: ChartColors): LinePaint => ({
  'line-color': colors.coast,
  'line-width': byZoom(0.5, 1.9),
});

export const coastLayers = (
  source: string,
  colors: ChartColors,
  zooms: {minzoom: number} | {maxzoom: number},
): LayerSpecification[] => {
  const fill = (layer: CoastLayer, color: string): LayerSpecification => ({
    id: `${source}-${layer}`,
    type: 'fill',
    source,
    'source-layer': layer,
    ...zooms,
    paint: {'fill-color': color, 'fill-antialias': false},
  });
  const line = (
    name: string,
    layer: CoastLayer,
    paint: LinePaint,
  ): LayerSpecification => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    'source-layer': layer,
    ...zooms,
    layout: {'line-join': 'round'},
    paint,
  });

  const innerShore: LinePaint = {
    'line-color': colors.shore,
    'line-width': byZoom(1.5, 7.5),
    'line-offset': byZoom(0.5, 2.5),
    'line-blur': byZoom(1, 4),
  };

  return [
    // Half of it stays within a tile's 8-pixel margin, so the tile's cut edges never show.
    line('shore', 'land', {
      'line-color': colors.shore,
      'line-width': byZoom(3, 15),
      'line-blur': byZoom(1, 6),
    }),
    fill('land', colors.land),
    fill('lake', colors.water),
    line('lake-shore', 'lake', innerShore),
    line('coast', 'land', coastPaint(colors)),
    line('lakeside', 'lake', coastPaint(colors)),
    fill('estuary', colors.water),
    line('estuary-shore', 'estuary', innerShore),
    // Dashed, as a chart marks a coast that is only approximate.
    line('estuary-edge', 'estuary', {
      ...coastPaint(colors),
      'line-dasharray': [4, 1.5],
    }),
    // Rubs out the coast across a mouth. Close in, it widens with the data's rounding.
    line('mouth', 'mouth', {
      'line-color': colors.water,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        8,
        4,
        11,
        10,
        14,
        14,
        18,
        70,
      ],
    }),
  ];
};

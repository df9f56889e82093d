import type {
  FillLayerSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import {type CellLayer, CHART_FONT} from '@sailtrack/core/chart';
import type {ChartColors} from '../../../theme/chartColors';
import {coastPaint} from './coastLayers';

export const SURVEYED: CellLayer[] = ['depthArea', 'surveyedLand'];

/** What official cells add, drawn over the world's coastline, which they correct. */
export const cellLayers = (
  source: string,
  colors: ChartColors,
): LayerSpecification[] => {
  const from = (layer: CellLayer, id: string = layer) => ({
    id,
    source,
    'source-layer': layer,
  });
  const fill = (
    layer: CellLayer,
    color: NonNullable<FillLayerSpecification['paint']>['fill-color'],
  ): LayerSpecification => ({
    ...from(layer),
    type: 'fill',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: {'fill-color': color, 'fill-antialias': false},
  });
  const text = (
    layer: CellLayer,
    color: string,
    layout: SymbolLayerSpecification['layout'],
  ): LayerSpecification => ({
    ...from(layer, `${layer}-label`),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [CHART_FONT],
      'text-size': 12,
      ...layout,
    },
    paint: {'text-color': color},
  });
  const {depths, buoys} = colors;

  return [
    fill('depthArea', [
      'step',
      ['get', 'depthM'],
      depths.drying,
      0,
      depths.under2M,
      2,
      depths.under5M,
      5,
      depths.under9M,
      // Not 10: American charts draw this contour at 30 feet, 9.1 m.
      9,
      colors.water,
    ]),
    fill('surveyedLand', colors.land),
    {
      ...from('contour'),
      type: 'line',
      paint: {'line-color': colors.contour, 'line-width': 0.7},
    },
    {
      ...from('surveyedCoast'),
      type: 'line',
      layout: {'line-join': 'round'},
      paint: coastPaint(colors),
    },
    // Where figures collide, the shoalest stays.
    text('sounding', colors.sounding, {
      'symbol-sort-key': ['get', 'depthM'],
      'text-padding': 8,
    }),
    {
      ...from('light'),
      type: 'circle',
      paint: {
        'circle-radius': 8,
        'circle-opacity': 0,
        'circle-stroke-width': 2,
        'circle-stroke-color': colors.light,
      },
    },
    {
      ...from('buoy'),
      type: 'circle',
      paint: {
        'circle-radius': 4.5,
        'circle-color': [
          'match',
          ['get', 'colour'],
          'red',
          buoys.red,
          'green',
          buoys.green,
          ['yellow', 'orange'],
          buoys.yellow,
          colors.halo,
        ],
        'circle-stroke-width': 1,
        'circle-stroke-color': colors.coast,
      },
    },
    text('light', colors.light, {'text-anchor': 'left', 'text-offset': [1, 0]}),
    // The letter tells red from green at night, and for colour-blind eyes.
    text('buoy', colors.label, {
      'text-anchor': 'right',
      'text-offset': [-1, 0],
    }),
  ];
};

import type {
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type {FeatureCollection} from 'geojson';
import type {ChartColors} from '../../../theme/chartColors';
import type {Dash} from '../types';
import {SEA} from './chartStyle';

/** In pixels. MapLibre drops any line shorter than this, and a broken track can be all short lines. */
export const DRAWING_TOLERANCE = 0.02;

/** A source that the app fills, with the layers that draw it. */
export interface Drawing {
  id: string;
  data: FeatureCollection;
  layers: LayerSpecification[];
  /** The layer to go under; otherwise on top. */
  beforeId?: string;
}

/** Under the tiles' sea, so that it shows just where a tile is missing. */
export const gridDrawing = (
  data: FeatureCollection,
  colors: ChartColors,
): Drawing => ({
  id: 'grid',
  data,
  beforeId: SEA,
  layers: [
    {
      id: 'grid',
      type: 'line',
      source: 'grid',
      paint: {'line-color': colors.grid, 'line-width': 1},
    },
  ],
});

// MapLibre Native cannot take a dash from a feature, so each has a layer.
const stroke = (
  id: string,
  dash: Dash | 'solid' | 'under',
  paint: LineLayerSpecification['paint'],
): LayerSpecification => ({
  id,
  type: 'line',
  source: 'shapes',
  filter: ['==', ['get', 'dash'], dash],
  layout: {'line-join': 'round', 'line-cap': 'round'},
  paint: {
    'line-color': ['get', 'color'],
    'line-width': ['get', 'width'],
    ...paint,
  },
});

export const shapesDrawing = (
  data: FeatureCollection,
  colors: ChartColors,
): Drawing => ({
  id: 'shapes',
  data,
  layers: [
    {
      id: 'circles',
      type: 'fill',
      source: 'shapes',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: {'fill-color': ['get', 'color'], 'fill-opacity': 0.14},
    },
    stroke('under', 'under', {}),
    stroke('casings', 'solid', {
      'line-color': colors.halo,
      'line-width': ['+', ['get', 'width'], 2],
    }),
    stroke('dashed', 'dashed', {'line-dasharray': [2, 2]}),
    stroke('solid', 'solid', {}),
    // On top, since it marks the hidden part of a track that is also drawn whole.
    stroke('dotted', 'dotted', {'line-dasharray': [0.1, 2]}),
  ],
});

import type {StyleSpecification} from '@maplibre/maplibre-react-native';
import {DETAIL_ZOOM, detailSource, glyphsUrl} from '@sailtrack/core/chart';
import type {ChartColors} from '../../../theme/chartColors';
import {cellLayers} from './cellLayers';
import {coastLayers} from './coastLayers';

export const DETAIL = 'detail';
export const SEA = 'sea';

/** The one style, for the phone and the browser. `overviewUrl` is the bundled archive's. */
export const chartStyle = (
  colors: ChartColors,
  serverUrl: string,
  overviewUrl: string,
): StyleSpecification => ({
  version: 8,
  // No fade, or a change to the night palette would pass through daylight colours.
  transition: {duration: 0, delay: 0},
  glyphs: glyphsUrl(serverUrl),
  sources: {
    overview: {type: 'vector', url: `pmtiles://${overviewUrl}`},
    [DETAIL]: detailSource(serverUrl),
  },
  layers: [
    {
      id: 'blank',
      type: 'background',
      paint: {'background-color': colors.blank},
    },
    {
      id: 'overview-sea',
      type: 'background',
      maxzoom: DETAIL_ZOOM,
      paint: {'background-color': colors.water},
    },
    {
      id: SEA,
      type: 'fill',
      source: DETAIL,
      'source-layer': 'sea',
      paint: {'fill-color': colors.water, 'fill-antialias': false},
    },
    ...coastLayers('overview', colors, {maxzoom: DETAIL_ZOOM}),
    ...coastLayers(DETAIL, colors, {minzoom: DETAIL_ZOOM}),
    ...cellLayers(DETAIL, colors),
  ],
});

import type {Viewport} from '@sailtrack/core/chart';
import {useMemo} from 'react';
import {overviewUrl} from '../../device/chartOverview';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {useChartColors} from '../../theme/chartColors';
import {gridFeatures, gridPatch, shapeFeatures} from './features';
import {chartStyle} from './style/chartStyle';
import {gridDrawing, shapesDrawing} from './style/drawingLayers';
import type {MapCircle, MapLine} from './types';

/** What MapLibre draws, each part made again only when it has changed. */
export const useDrawings = (
  viewport: Viewport,
  lines?: MapLine[],
  circles?: MapCircle[],
) => {
  const colors = useChartColors();
  const serverUrl = useStoreState(selectServerUrl);
  const {zoom, column, row} = gridPatch(viewport);
  return {
    mapStyle: useMemo(
      () => chartStyle(colors, serverUrl, overviewUrl),
      [colors, serverUrl],
    ),
    grid: useMemo(
      () => gridDrawing(gridFeatures(zoom, column, row), colors),
      [zoom, column, row, colors],
    ),
    shapes: useMemo(
      () => shapesDrawing(shapeFeatures(lines, circles), colors),
      [lines, circles, colors],
    ),
  };
};

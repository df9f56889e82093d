import {
  DETAIL_ZOOM,
  fromWorld,
  type Viewport,
  visibleBox,
} from '@sailtrack/core/chart';
import {destination} from '@sailtrack/core/geo';
import type {Feature, FeatureCollection, Geometry, Position} from 'geojson';
import type {MapCircle, MapLine} from './types';

const TRACK_WIDTH = 3;
const CIRCLE_WIDTH = 2;
const CIRCLE_STEP_DEG = 4;

const featureOf = (geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  properties,
  geometry,
});

const collect = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});

/** Longitudes run on past 180°, or a hop over the antimeridian would be drawn round the world. */
const coordinatesOf = (points: MapLine['points']): Position[] => {
  const coordinates = Array.isArray(points)
    ? points.map(({lat, lon}) => [lon, lat])
    : points.lon.map((lon, i) => [lon, points.lat[i]]);
  for (let i = 1; i < coordinates.length; i++) {
    const turns = Math.round((coordinates[i - 1][0] - coordinates[i][0]) / 360);
    coordinates[i][0] += 360 * turns;
  }
  return coordinates;
};

const lineFeatures = (line: MapLine): Feature[] => {
  const {points, color, width = TRACK_WIDTH, under} = line;
  const dash = under ? 'under' : (line.dash ?? 'solid');
  const coordinates = coordinatesOf(points);
  // MapLibre Native refuses a whole source over one line of a single point.
  return coordinates.length < 2
    ? []
    : [featureOf({type: 'LineString', coordinates}, {color, width, dash})];
};

const circleFeature = (circle: MapCircle): Feature => {
  const {center, radiusM, color, dash = 'solid'} = circle;
  const ring = Array.from({length: 360 / CIRCLE_STEP_DEG + 1}, (_, i) =>
    destination(center, (i * CIRCLE_STEP_DEG) % 360, radiusM),
  );
  return featureOf(
    {type: 'Polygon', coordinates: [coordinatesOf(ring)]},
    {color, width: CIRCLE_WIDTH, dash},
  );
};

export const shapeFeatures = (
  lines: MapLine[] = [],
  circles: MapCircle[] = [],
) => collect([...circles.map(circleFeature), ...lines.flatMap(lineFeatures)]);

/** Which grid a viewport needs: a square of the world that only changes after a long pan. */
export const gridPatch = (viewport: Viewport) => {
  const zoom = Math.floor(viewport.zoom);
  const {left, top, right, bottom} = visibleBox(viewport);
  return {
    zoom,
    column: Math.round(((left + right) / 2) * 2 ** zoom),
    row: Math.round(((top + bottom) / 2) * 2 ** zoom),
  };
};

const GRID_LINES_PER_TILE = 8;
const GRID_REACH_TILES = 3;

export const gridFeatures = (zoom: number, column: number, row: number) => {
  if (zoom < DETAIL_ZOOM) {
    return collect([]);
  }
  const at = (across: number, down: number) =>
    fromWorld({x: (column + across) / 2 ** zoom, y: (row + down) / 2 ** zoom});
  const reach = GRID_REACH_TILES;
  const offsets = Array.from(
    {length: 2 * reach * GRID_LINES_PER_TILE + 1},
    (_, i) => i / GRID_LINES_PER_TILE - reach,
  );
  const coordinates = offsets.flatMap(offset => [
    coordinatesOf([at(offset, -reach), at(offset, reach)]),
    coordinatesOf([at(-reach, offset), at(reach, offset)]),
  ]);
  return collect([featureOf({type: 'MultiLineString', coordinates})]);
};

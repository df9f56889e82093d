import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {HARBOUR_ZOOM, type Tile} from '@sailtrack/core/chart';
import type {Feature, Geometry} from 'geojson';
import GeoJSONVT, {type LegacyFeature} from 'geojson-vt';

/** MapLibre's own resolution. */
export const EXTENT = 8192;
/** Shapes run 16 pixels past a tile, so the edges made by cutting lie where nothing is drawn. */
const BUFFER = 256;

export type LayeredFeature = Feature<Geometry, {layer: string}>;
export type TileLayers = Record<string, LegacyFeature[]>;
export type Cutter = (tile: Tile) => TileLayers;

/** `zoomShift` is how many zoom levels the features' own coordinates are out from the real ones. */
export const createCutter = (
  features: LayeredFeature[],
  zoomShift = 0,
): Cutter => {
  const index = new GeoJSONVT(
    {type: 'FeatureCollection', features},
    {
      maxZoom: HARBOUR_ZOOM + zoomShift,
      indexMaxZoom: 0,
      extent: EXTENT,
      buffer: BUFFER,
      tolerance: 5,
    },
  );
  return ({z, x, y}) => {
    const layers: TileLayers = {};
    for (const feature of index.getTile(z, x, y)?.features ?? []) {
      const {layer, ...tags} = feature.tags ?? {};
      (layers[String(layer)] ??= []).push({...feature, tags});
    }
    return layers;
  };
};

const [NEAR, FAR] = [-BUFFER, EXTENT + BUFFER];
const SEA: LegacyFeature = {
  type: 3,
  tags: {},
  geometry: [
    [
      [NEAR, NEAR],
      [FAR, NEAR],
      [FAR, FAR],
      [NEAR, FAR],
      [NEAR, NEAR],
    ],
  ],
};

/** As a Mapbox Vector Tile. */
export const encodeTile = (layers: TileLayers) =>
  fromGeojsonVt(
    Object.fromEntries(
      Object.entries({sea: [SEA], ...layers}).map(([name, features]) => [
        name,
        {features},
      ]),
    ),
    {version: 2, extent: EXTENT},
  );

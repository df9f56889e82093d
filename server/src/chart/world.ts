import {open} from 'node:fs/promises';
import {VectorTile} from '@mapbox/vector-tile';
import {
  DETAIL_ZOOM,
  fromWorld,
  type Tile,
  tilePath,
} from '@sailtrack/core/chart';
import type {Point} from '@sailtrack/core/geo';
import type {Feature, Position} from 'geojson';
import {LRUCache} from 'lru-cache';
import {PbfReader} from 'pbf';
import {PMTiles} from 'pmtiles';
import {
  createCutter,
  type Cutter,
  type LayeredFeature,
  type TileLayers,
} from './cutter';
import {findMouths} from './mouths';

/**
 * Each stored tile is cut as if it lay here, mid-world, where the cutter neither wraps its margin
 * round the antimeridian nor clamps it at a pole.
 */
const STAGE = {z: 2, x: 1, y: 1, west: -90, east: 0};
const MARGIN_DEG = 1.4;

const PARENTS_KEPT = 16;

/** The data splits land at the antimeridian. Led out through the margin, that cut draws as no coast. */
const detour = (ring: Position[], edgeLon: number, outward: 1 | -1) => {
  const onEdge = ([lon]: Position) => (lon - edgeLon) * outward >= 0;
  const outside = ([, lat]: Position) => [edgeLon + outward * MARGIN_DEG, lat];
  return ring.flatMap((position, i) =>
    i > 0 && onEdge(position) && onEdge(ring[i - 1])
      ? [outside(ring[i - 1]), outside(position), position]
      : [position],
  );
};

const hideAntimeridian = ({geometry}: Feature, {z, x}: Tile) => {
  const polygons = geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
  for (const rings of geometry.type === 'Polygon'
    ? [geometry.coordinates]
    : polygons) {
    if (x === 0) {
      rings[0] = detour(rings[0], STAGE.west, -1);
    }
    if (x === 2 ** z - 1) {
      rings[0] = detour(rings[0], STAGE.east, 1);
    }
  }
};

const mouthsOf = ({estuary, land}: VectorTile['layers']): LayeredFeature[] => {
  if (!estuary || !land) {
    return [];
  }
  const staged = ({x, y}: Point) => {
    const {lat, lon} = fromWorld({
      x: (STAGE.x + x / land.extent) / 2 ** STAGE.z,
      y: (STAGE.y + y / land.extent) / 2 ** STAGE.z,
    });
    return [lon, lat];
  };
  const coordinates = findMouths(
    estuary.feature(0).loadGeometry(),
    land.feature(0).loadGeometry(),
  ).map(line => line.map(staged));
  return [
    {
      type: 'Feature',
      properties: {layer: 'mouth'},
      geometry: {type: 'MultiLineString', coordinates},
    },
  ];
};

const cutterOf = (data: ArrayBuffer | undefined, parent: Tile): Cutter => {
  const {layers} = new VectorTile(new PbfReader(data ?? new ArrayBuffer(0)));
  const features = Object.entries(layers).flatMap(([name, layer]) =>
    Array.from({length: layer.length}, (_, i) => ({
      ...layer.feature(i).toGeoJSON(STAGE.x, STAGE.y, STAGE.z),
      properties: {layer: name},
    })),
  );
  features.forEach(feature => hideAntimeridian(feature, parent));
  return createCutter(
    [...features, ...mouthsOf(layers)],
    STAGE.z - DETAIL_ZOOM,
  );
};

/** The world's coastline. The archive ends at zoom 8; closer tiles are cut from their parent there. */
export const openWorld = async (archivePath: string) => {
  const file = await open(archivePath);
  const archive = new PMTiles({
    getKey: () => archivePath,
    getBytes: async (offset, length) => {
      const bytes = new Uint8Array(length);
      await file.read(bytes, 0, length, offset);
      return {data: bytes.buffer};
    },
  });
  const parents = new LRUCache<string, Cutter, Tile>({
    max: PARENTS_KEPT,
    // A parent evicted while it loads must still reach those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: parent}) => {
      const stored = await archive.getZxy(parent.z, parent.x, parent.y);
      return cutterOf(stored?.data, parent);
    },
  });

  return {
    layersAt: async ({z, x, y}: Tile): Promise<TileLayers> => {
      const steps = Math.max(0, z - DETAIL_ZOOM);
      const side = 2 ** steps;
      const parent = {
        z: z - steps,
        x: Math.floor(x / side),
        y: Math.floor(y / side),
      };
      const cut = await parents.forceFetch(tilePath(parent), {context: parent});
      return cut({
        z: STAGE.z + steps,
        x: STAGE.x * side + (x % side),
        y: STAGE.y * side + (y % side),
      });
    },
    close: () => file.close(),
  };
};

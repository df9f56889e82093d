import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {VectorTile, type VectorTileLayer} from '@mapbox/vector-tile';
import {type Tile, toWorld} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {PbfReader} from 'pbf';
import type {TestServer} from './server';

export const tileOf = (position: LatLon, z: number) => {
  const {x, y} = toWorld(position);
  return {z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z)};
};

export const fetchLayers = async ({anonymous}: TestServer, {z, x, y}: Tile) => {
  const bytes = await anonymous.download(`/chart/tiles/${z}/${x}/${y}.pbf`);
  return new VectorTile(new PbfReader(bytes)).layers;
};

export const featuresOf = (layer?: VectorTileLayer) =>
  Array.from({length: layer?.length ?? 0}, (_, i) => layer!.feature(i));

export const sidesOf = (layer: VectorTileLayer) =>
  featuresOf(layer)
    .flatMap(feature => feature.loadGeometry())
    .flatMap(ring => ring.slice(1).map((to, i) => [ring[i], to]));

const node = (RCNM: number, RCID: number, coordinates: number[]) => ({
  properties: {RCNM, RCID, RVER: 1, RUIN: 1},
  geometry: {type: 'Point', coordinates},
});

const object = (
  RCID: number,
  OBJL: number,
  PRIM: number,
  [kind, id]: number[],
  attributes: object,
) => ({
  properties: {
    ...{RCID, OBJL, PRIM, GRUP: 2, RVER: 1, AGEN: 1, FIDN: RCID, FIDS: 1},
    ...{NAME_RCNM: [kind], NAME_RCID: [id], ORNT: [1], USAG: [1], MASK: [255]},
    ...attributes,
  },
  geometry: null,
});

const [ISOLATED, CONNECTED, EDGE] = [110, 120, 130];

/** Has GDAL write a harbour cell round a position: a depth area, soundings and a lit buoy. */
export const makeCell = (folder: string, {lat, lon}: LatLon) => {
  const at = (east: number, north: number) => [
    lon + east / 1000,
    lat + north / 1000,
  ];
  const soundings = [
    [...at(1, 0), 4.3],
    [...at(-1, 0), 33.8],
  ];
  const layers = {
    IsolatedNode: [
      node(ISOLATED, 1, at(0, 0)),
      {
        ...node(ISOLATED, 2, []),
        geometry: {type: 'MultiPoint', coordinates: soundings},
      },
    ],
    ConnectedNode: [node(CONNECTED, 1, at(-2, -2))],
    Edge: [
      {
        properties: {
          ...node(EDGE, 1, []).properties,
          ...{NAME_RCNM_0: CONNECTED, NAME_RCID_0: 1, TOPI_0: 1},
          ...{NAME_RCNM_1: CONNECTED, NAME_RCID_1: 1, TOPI_1: 2},
        },
        geometry: {
          type: 'LineString',
          coordinates: [at(-2, 2), at(2, 2), at(2, -2)],
        },
      },
    ],
    DEPARE: [object(1, 42, 3, [EDGE, 1], {DRVAL1: 2, DRVAL2: 5})],
    DEPCNT: [object(2, 43, 2, [EDGE, 1], {VALDCO: 5})],
    SOUNDG: [object(3, 129, 1, [ISOLATED, 2], {})],
    BOYLAT: [object(4, 17, 1, [ISOLATED, 1], {COLOUR: ['4']})],
    LIGHTS: [
      object(5, 75, 1, [ISOLATED, 1], {
        COLOUR: ['4'],
        LITCHR: 2,
        SIGGRP: '(2)',
        SIGPER: 6,
      }),
    ],
  };

  const sources = Object.entries(layers).map(([name, features]) => {
    const file = join(folder, `${name}.geojson`);
    const typed = features.map(feature => ({type: 'Feature', ...feature}));
    writeFileSync(
      file,
      JSON.stringify({type: 'FeatureCollection', features: typed}),
    );
    return `<OGRVRTLayer name="${name}"><SrcDataSource>${file}</SrcDataSource></OGRVRTLayer>`;
  });
  const source = join(folder, 'cell.vrt');
  const cell = join(folder, 'XX5TEST1.000');
  writeFileSync(
    source,
    `<OGRVRTDataSource>${sources.join('')}</OGRVRTDataSource>`,
  );
  const identity = ['S57_DSNM=XX5TEST1.000', 'S57_INTU=5', 'S57_EDTN=3'];
  execFileSync(
    'ogr2ogr',
    [
      '-f',
      'S57',
      ...identity.flatMap(option => ['-dsco', option]),
      cell,
      source,
    ],
    {stdio: 'pipe'},
  );
  return cell;
};

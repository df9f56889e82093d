import type {VectorTileLayer} from '@mapbox/vector-tile';
import {type Tile, toWorld} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {expect, it} from 'vitest';
import {fetchLayers, sidesOf, tileOf} from './support/chart';
import {ok} from './support/client';
import {serverForTests} from './support/server';

const server = serverForTests();
const EXTENT = 8192;

/** Where a shape's outline crosses the meridian `x` of its tile. */
const crossings = (layer: VectorTileLayer, x: number) =>
  sidesOf(layer)
    .filter(([a, b]) => a.x <= x !== b.x <= x)
    .map(([a, b]) => a.y + ((x - a.x) / (b.x - a.x)) * (b.y - a.y))
    .sort((a, b) => a - b);

const layersUnder = async (position: LatLon, z: number) => {
  const layers = await fetchLayers(server, tileOf(position, z));
  const {x, y} = toWorld(position);
  const within = (world: number) => ((world * 2 ** z) % 1) * EXTENT;
  return Object.keys(layers).filter(
    name =>
      name !== 'mouth' &&
      crossings(layers[name], within(x)).filter(at => at < within(y)).length %
        2,
  );
};

it.each([
  ['the town of Cascais', 38.7, -9.425, ['sea', 'land']],
  ['Cascais Bay', 38.69, -9.405, ['sea']],
  ['the Solent', 50.785, -1.29, ['sea']],
  ['Lake Garda', 45.7, 10.72, ['sea', 'land', 'lake']],
  ['Sydney Harbour', -33.842, 151.268, ['sea', 'land', 'estuary']],
  ['mid-Atlantic', 35, -40, ['sea']],
  ['Taveuni, just west of 180°', -16.83, 179.999, ['sea', 'land']],
  ['Taveuni, just east of 180°', -16.83, -179.999, ['sea', 'land']],
])('knows land from water at %s', async (_, lat, lon, expected) => {
  for (const z of [8, 11, 14]) {
    expect(await layersUnder({lat, lon}, z)).toEqual(expected);
  }
});

it.each([
  ['within one stored tile', {lat: 38.68, lon: -9.4}],
  ['between two stored tiles', {lat: 50.765, lon: -1.407}],
])('carries the coast on across a border %s', async (_, position) => {
  const tile = tileOf(position, 11);
  const west = await fetchLayers(server, tile);
  const east = await fetchLayers(server, {...tile, x: tile.x + 1});
  const inTile = (y: number) => y > 0 && y < EXTENT;
  const leaving = crossings(west.land, EXTENT).filter(inTile);
  const entering = crossings(east.land, 0).filter(inTile);

  expect(leaving.length).toBeGreaterThan(0);
  expect(entering).toHaveLength(leaving.length);
  // 16 units make a pixel.
  leaving.forEach((y, i) => expect(Math.abs(y - entering[i])).toBeLessThan(16));
});

it.each([179.999, -179.999])(
  'draws no coast along the antimeridian at %d',
  async lon => {
    const {land} = await fetchLayers(server, tileOf({lat: -16.83, lon}, 12));
    const edge = lon > 0 ? EXTENT : 0;
    const along = sidesOf(land).filter(
      ([a, b]) => a.x === edge && b.x === edge,
    );
    expect(along).toEqual([]);
  },
);

it("opens Sydney's Heads, and marks no mouth on a plain coast", async () => {
  const heads = await fetchLayers(
    server,
    tileOf({lat: -33.828, lon: 151.285}, 13),
  );
  const cascais = await fetchLayers(
    server,
    tileOf({lat: 38.69, lon: -9.42}, 13),
  );
  expect(sidesOf(heads.mouth).length).toBeGreaterThan(0);
  expect(Object.keys(cascais)).toEqual(['sea', 'land']);
});

it("gives a coast as SVG, without the tile's own border", async () => {
  const coast = ({z, x, y}: Tile) =>
    ok(server.anonymous.get(`/chart/coast/${z}/${x}/${y}.json`));
  const sahara = await coast(tileOf({lat: 23, lon: 5}, 12));
  const cascais = await coast(tileOf({lat: 38.69, lon: -9.42}, 12));

  expect(sahara.land?.area).toMatch(/^M-?\d+ -?\d+l[-\d ]+$/);
  expect(sahara.land?.edge).toBe('');
  expect(cascais.land?.edge).toMatch(/^(M-?\d+ -?\d+l[-\d ]+)+$/);
  expect(await coast(tileOf({lat: 35, lon: -40}, 12))).toEqual({});
});

it('compresses only for a client that asks', async () => {
  const url = '/chart/tiles/0/0/0.pbf';
  const plain = await server.app.inject({url});
  const zipped = await server.app.inject({
    url,
    headers: {'accept-encoding': 'gzip'},
  });
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(zipped.headers['content-encoding']).toBe('gzip');
  expect(plain.rawPayload).toEqual(await ok(server.anonymous.get(url)));
});

it.each(['15/0/0', '3/8/0', '3/0/-1', '3/1.5/0', 'a/b/c'])(
  'refuses the tile %s',
  async path => {
    const {status, headers} = await server.anonymous.get(
      `/chart/tiles/${path}.pbf`,
    );
    expect(status).toBe(404);
    expect(headers.get('cache-control') ?? '').not.toContain('max-age');
  },
);

it('names tiles and glyphs for an offline pack that it really serves', async () => {
  const style = await ok(
    server.anonymous.call<{
      layers: {layout: {'text-font': string[]}}[];
      glyphs: string;
      sources: {detail: {tiles: string[]}};
    }>('GET', `/chart/pack.json?server=${server.url}`),
  );
  const [font] = style.layers[0].layout['text-font'];
  const glyphs = (range: string) =>
    server.anonymous.download(
      style.glyphs.replace('{fontstack}', font).replace('{range}', range),
    );
  const tile = style.sources.detail.tiles[0].replace('{z}/{x}/{y}', '8/121/98');

  expect((await server.anonymous.download(tile)).length).toBeGreaterThan(1000);
  expect((await glyphs('0-255')).length).toBeGreaterThan(10_000);
  expect(await glyphs('256-511')).toHaveLength(0);
});

/** The layers of every tile. `sea` fills the tile, so that the app can tell open water from a missing tile. */
export const WORLD_LAYERS = ['sea', 'land', 'lake', 'estuary'] as const;
export type WorldLayer = (typeof WORLD_LAYERS)[number];

/** The layers that official cells add. */
export const CELL_LAYERS = [
  'depthArea',
  'contour',
  'sounding',
  'surveyedLand',
  'surveyedCoast',
  'buoy',
  'light',
] as const;
export type CellLayer = (typeof CELL_LAYERS)[number];

export type CoastLayer = Exclude<WorldLayer, 'sea'>;

/** A tile as SVG paths, `COAST_EXTENT` units a side. An `edge` leaves out the tile's own border. */
export type CoastTile = Partial<
  Record<CoastLayer, {area: string; edge: string}>
>;
export const COAST_EXTENT = 2048;

/** From here in, tiles hold the coastline in full. Further out, the app's own overview serves. */
export const DETAIL_ZOOM = 8;
export const HARBOUR_ZOOM = 14;

export const CHART_FONT = 'NotoSans';
export const CHART_ATTRIBUTION = '© OpenStreetMap contributors · GSHHG';

export const tileUrl = (serverUrl: string, path = '{z}/{x}/{y}') =>
  `${serverUrl}/chart/tiles/${path}.pbf`;

/** The same source serves the live chart and the offline packs, so that they share their tiles. */
export const detailSource = (serverUrl: string) => ({
  type: 'vector' as const,
  tiles: [tileUrl(serverUrl)],
  minzoom: DETAIL_ZOOM,
  maxzoom: HARBOUR_ZOOM,
});

export const glyphsUrl = (
  serverUrl: string,
  font = '{fontstack}',
  range = '{range}',
) => `${serverUrl}/chart/glyphs/${font}/${range}.pbf`;

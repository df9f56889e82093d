/**
 * The world's layers. A `mouth` is a line where an estuary meets the sea. Each vector tile also has
 * `sea`, which fills it, so that the app can tell open water from a missing tile.
 */
export type CoastLayer = 'land' | 'lake' | 'estuary' | 'mouth';

/** The layers that official cells add. */
export type CellLayer =
  | 'depthArea'
  | 'contour'
  | 'sounding'
  | 'surveyedLand'
  | 'surveyedCoast'
  | 'buoy'
  | 'light';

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

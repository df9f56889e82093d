import {addProtocol, type RequestTransformFunction} from 'maplibre-gl';
import {PMTiles, Protocol} from 'pmtiles';
import {overviewUrl} from '../../device/chartOverview.web';
import {savedChartFile} from '../../device/chartPacks.web';

let failures = 0;

/** How many downloads have failed so far. */
export const failureCount = () => failures;

/** Only after a 404 does MapLibre fall back on a coarser tile, which may well be kept. */
const missing = (url: string) => {
  failures++;
  return Object.assign(new Error(`No answer for ${url}`), {status: 404});
};

const download = async (url: string, signal?: AbortSignal) => {
  // Viewed tiles are in the browser's cache, and an old one is better than none.
  for (const cache of ['default', 'force-cache'] as const) {
    const response = await fetch(url, {signal, cache}).catch(() => null);
    signal?.throwIfAborted();
    if (response?.ok) {
      return response.arrayBuffer();
    }
  }
  throw missing(url);
};

const KEPT = 'kept://';

addProtocol('kept', async (request, {signal}) => {
  const url = request.url.slice(KEPT.length);
  return {data: (await savedChartFile(url)) ?? (await download(url, signal))};
});

/** Sends the server's tiles and glyphs by way of the saved areas. */
export const transformRequest: RequestTransformFunction = url => ({
  url: url.startsWith('http') ? KEPT + url : url,
});

// Fetched whole, as the phone has it, so that it is there once the connection has gone.
let overview: Promise<ArrayBuffer> | undefined;
const fetchOverview = () =>
  (overview ??= download(overviewUrl).catch(error => {
    overview = undefined;
    throw error;
  }));

const archives = new Protocol();
archives.add(
  new PMTiles({
    getKey: () => overviewUrl,
    getBytes: async (offset, length) => ({
      data: (await fetchOverview()).slice(offset, offset + length),
    }),
  }),
);
addProtocol('pmtiles', archives.tile);

import {addProtocol, type RequestTransformFunction} from 'maplibre-gl';
import {PMTiles, Protocol} from 'pmtiles';
import {overviewUrl} from '../../device/chartOverview.web';
import {savedChartFile} from '../../device/chartPacks.web';

const download = async (url: string, signal?: AbortSignal) => {
  // Viewed tiles are in the browser's cache, and an old one is better than none.
  const response = await fetch(url, {signal}).catch(() =>
    fetch(url, {signal, cache: 'force-cache'}),
  );
  if (!response.ok) {
    throw new Error(`${response.status} for ${url}`);
  }
  return response.arrayBuffer();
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

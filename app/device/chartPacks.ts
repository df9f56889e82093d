import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import {DETAIL_ZOOM, HARBOUR_ZOOM} from '@sailtrack/core/chart';
import type {Bounds} from '@sailtrack/core/track';
import type {ChartPack, PackListener} from './chartPacks.types';

const packOf = (pack: OfflinePack, status?: OfflinePackStatus): ChartPack => {
  const [west, south, east, north] = pack.bounds;
  return {
    id: pack.id,
    bounds: {west, south, east, north},
    savedAt: String(pack.metadata.savedAt),
    bytes: status?.completedResourceSize ?? 0,
    progress: (status?.percentage ?? 0) / 100,
  };
};

const listeners = ({onProgress, onFailure}: PackListener) =>
  [
    (pack: OfflinePack, status: OfflinePackStatus) =>
      onProgress(packOf(pack, status)),
    (pack: OfflinePack) => onFailure(pack.id),
  ] as const;

export const listPacks = async () =>
  Promise.all(
    (await OfflineManager.getPacks()).map(async pack =>
      packOf(pack, await pack.status()),
    ),
  );

/** Resolves once the download has begun. */
export const createPack = async (
  serverUrl: string,
  {west, south, east, north}: Bounds,
  listener: PackListener,
) =>
  packOf(
    await OfflineManager.createPack(
      {
        mapStyle: `${serverUrl}/chart/pack.json?server=${encodeURIComponent(serverUrl)}`,
        bounds: [west, south, east, north],
        minZoom: DETAIL_ZOOM,
        maxZoom: HARBOUR_ZOOM,
        metadata: {savedAt: new Date().toISOString()},
      },
      ...listeners(listener),
    ),
  );

export const resumePack = async (id: string, listener: PackListener) => {
  await OfflineManager.addListener(id, ...listeners(listener));
  await (await OfflineManager.getPack(id)).resume();
};

export const deletePack = (id: string) => {
  OfflineManager.removeListener(id);
  return OfflineManager.deletePack(id);
};

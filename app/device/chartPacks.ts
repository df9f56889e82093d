import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import {DETAIL_ZOOM, HARBOUR_ZOOM} from '@sailtrack/core/chart';
import {isoNow} from '@sailtrack/core/time';
import type {Bounds} from '@sailtrack/core/track';
import type {ChartPack, PackListener} from './chartPacks.types';
import {defineFormat} from './formats';

const METADATA = defineFormat<{savedAt: string}>();

/** The percentage is of the files known so far: 100 once the style has come, and on Android NaN before. */
const progressOf = (status?: OfflinePackStatus) =>
  status?.state === 'complete'
    ? 1
    : Math.min(0.99, (status?.percentage || 0) / 100);

const packOf = (pack: OfflinePack, status?: OfflinePackStatus): ChartPack => {
  const {metadata} = pack;
  const [west, south, east, north] = pack.bounds;
  return {
    id: pack.id,
    bounds: {west, south, east, north},
    savedAt: METADATA.upgrade(metadata, Number(metadata.version ?? 1)).savedAt,
    bytes: status?.completedResourceSize ?? 0,
    progress: progressOf(status),
  };
};

export const listPacks = async () =>
  Promise.all(
    (await OfflineManager.getPacks()).map(async pack =>
      packOf(pack, await pack.status()),
    ),
  );

const ignore = () => {};

/** `resumePack` then follows its download. */
export const createPack = async (
  serverUrl: string,
  {west, south, east, north}: Bounds,
) =>
  packOf(
    await OfflineManager.createPack(
      {
        mapStyle: `${serverUrl}/chart/pack.json?server=${encodeURIComponent(serverUrl)}`,
        bounds: [west, south, east, north],
        minZoom: DETAIL_ZOOM,
        maxZoom: HARBOUR_ZOOM,
        metadata: {version: METADATA.version, savedAt: isoNow()},
      },
      ignore,
      ignore,
    ),
  );

export const resumePack = async (
  id: string,
  {onProgress, onFailure}: PackListener,
) => {
  const pack = await OfflineManager.getPack(id);
  await OfflineManager.addListener(
    id,
    (_, status) => onProgress(packOf(pack, status)),
    () => onFailure(id),
  );
  await pack.resume();
  // A small area may be whole before anyone listens.
  const now = packOf(pack, await pack.status());
  if (now.progress === 1) {
    onProgress(now);
  }
};

export const deletePack = (id: string) => {
  OfflineManager.removeListener(id);
  return OfflineManager.deletePack(id);
};

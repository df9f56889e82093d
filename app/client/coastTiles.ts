import {type CoastTile, type Tile, tilePath} from '@sailtrack/core/chart';
import {SECOND_MS} from '@sailtrack/core/time';
import axios from 'axios';

/** A few screens of a list. Beyond that the system's HTTP cache has them, also offline. */
const TILES_KEPT = 48;
const TIMEOUT_MS = 15 * SECOND_MS;

interface Entry {
  loading: Promise<void>;
  tile?: CoastTile;
}

/** In order of last use. */
const kept = new Map<string, Entry>();

const urlOf = (serverUrl: string, tile: Tile) =>
  `${serverUrl}/chart/coast/${tilePath(tile)}.json`;

export const keptCoast = (serverUrl: string, tile: Tile) =>
  kept.get(urlOf(serverUrl, tile))?.tile;

export const loadCoast = async (serverUrl: string, tile: Tile) => {
  const url = urlOf(serverUrl, tile);
  const entry: Entry = kept.get(url) ?? {
    loading: axios.get<CoastTile>(url, {timeout: TIMEOUT_MS}).then(
      // A Wi-Fi login page would pass for open sea.
      ({data}) =>
        void (typeof data === 'object'
          ? (entry.tile = data)
          : kept.delete(url)),
      () => void kept.delete(url),
    ),
  };
  kept.delete(url);
  kept.set(url, entry);
  if (kept.size > TILES_KEPT) {
    const [oldest] = kept.keys();
    kept.delete(oldest);
  }
  await entry.loading;
  return entry.tile;
};

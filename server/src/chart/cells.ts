import {statSync} from 'node:fs';
import {boxOf, type Tile} from '@sailtrack/core/chart';
import {LRUCache} from 'lru-cache';
import {type CellHeader, readFeatures, readHeaders} from './cellFiles';
import {createCutter, type Cutter, type TileLayers} from './cutter';

/** By navigational purpose: the zoom from which a cell's detail can be read. */
const FIRST_ZOOMS = [8, 8, 9, 10, 11, 12];
const POINT_LAYERS = ['sounding', 'buoy', 'light'];
const CELLS_KEPT = 16;

const firstZoom = ({purpose}: CellHeader) => FIRST_ZOOMS[purpose - 1];

const reaches = (cell: CellHeader, {z, x, y}: Tile) => {
  const {left, top, right, bottom} = boxOf(cell.bounds);
  const side = 2 ** z;
  // A cell's bounds may run on past the antimeridian.
  const column = x + 1 < left * side ? x + side : x;
  return (
    z >= firstZoom(cell) &&
    right * side >= column &&
    top * side <= y + 1 &&
    bottom * side >= y
  );
};

const loadCells = async (folder: string, revision: number) => {
  // Coarse cells first, so that finer ones are drawn over them.
  const headers = (revision ? await readHeaders(folder) : []).sort(
    (a, b) => a.purpose - b.purpose,
  );
  const cutters = new LRUCache<string, Cutter>({
    max: CELLS_KEPT,
    ignoreFetchAbort: true,
    fetchMethod: async name => createCutter(await readFeatures(folder, name)),
  });

  const layersAt = async (tile: Tile) => {
    const layers: TileLayers = {};
    for (const cell of headers.filter(header => reaches(header, tile))) {
      const cut = await cutters.forceFetch(cell.name);
      for (const [name, features] of Object.entries(cut(tile))) {
        // At a cell's first zoom its points would be a crowd.
        if (tile.z > firstZoom(cell) || !POINT_LAYERS.includes(name)) {
          layers[name] = [...(layers[name] ?? []), ...features];
        }
      }
    }
    return layers;
  };
  return {revision, layersAt};
};

/** Gives the operator's official cells as they are now: one added meanwhile needs no restart. */
export const watchCells = (folder: string) => {
  let loaded: Awaited<ReturnType<typeof loadCells>> | undefined;
  return async () => {
    const revision = statSync(folder, {throwIfNoEntry: false})?.mtimeMs ?? 0;
    if (loaded?.revision !== revision) {
      loaded = await loadCells(folder, revision);
    }
    return loaded;
  };
};

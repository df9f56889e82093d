import {DETAIL_ZOOM, HARBOUR_ZOOM} from './layers';
import type {WorldBox} from './viewport';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const tilePath = ({z, x, y}: Tile) => `${z}/${x}/${y}`;

const tileRange = ({left, top, right, bottom}: WorldBox, z: number) => {
  const side = 2 ** z;
  const x = Math.floor(left * side);
  const y = Math.max(0, Math.floor(top * side));
  return {
    x,
    y,
    columns: Math.floor(right * side) - x + 1,
    rows: Math.min(side - 1, Math.floor(bottom * side)) - y + 1,
  };
};

/** `column` is `x` before wrapping: past the antimeridian it keeps counting. */
export const tilesIn = (box: WorldBox, z: number) => {
  const {x, y, columns, rows} = tileRange(box, z);
  const side = 2 ** z;
  return Array.from({length: columns * rows}, (_, i) => {
    const column = x + (i % columns);
    const row = y + Math.floor(i / columns);
    return {z, x: ((column % side) + side) % side, y: row, column};
  });
};

const AREA_ZOOMS = Array.from(
  {length: HARBOUR_ZOOM - DETAIL_ZOOM + 1},
  (_, i) => DETAIL_ZOOM + i,
);

/** About 80 by 80 nautical miles at 45° of latitude. */
export const MAX_AREA_TILES = 10_000;

/** What a saved area holds: every zoom that the overview does not serve. */
export const areaTiles = (box: WorldBox): Tile[] =>
  AREA_ZOOMS.flatMap(z => tilesIn(box, z));

export const areaTileCount = (box: WorldBox) =>
  AREA_ZOOMS.map(z => tileRange(box, z)).reduce(
    (count, {columns, rows}) => count + columns * rows,
    0,
  );

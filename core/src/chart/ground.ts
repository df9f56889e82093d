import type {LatLon, Point} from '../geo';
import {COAST_EXTENT, type CoastTile} from './layers';
import {toWorld} from './mercator';
import {type Tile, tilePath, tilesIn} from './tiles';

/**
 * What the chart has there; `undefined` beyond the part that is at hand. `inland` is a lake, a
 * harbour or a river mouth, whose shores can be a mile out.
 */
export type GroundAt = (
  position: LatLon,
) => 'land' | 'sea' | 'inland' | undefined;

/** A tile is then some 30 km across, and still holds all that the coastline has. */
const ZOOM = 10;
const SIDE = 2 ** ZOOM;
/** In tiles. */
const REACH = 0.35;

/** The rings of a path of the form `M x y l dx dy dx dy …`. */
const ringsOf = (path = ''): Point[][] =>
  path
    .split('M')
    .slice(1)
    .map(ring => {
      const steps = ring.split(/[l ]/).map(Number);
      let [x, y] = [0, 0];
      return Array.from({length: steps.length / 2}, (_, i) => ({
        x: (x += steps[2 * i]),
        y: (y += steps[2 * i + 1]),
      }));
    });

/** By the winding number, as the chart fills them. */
const encloses = (rings: Point[][], {x, y}: Point): boolean => {
  let winding = 0;
  for (const ring of rings) {
    let a = ring[ring.length - 1];
    for (const b of ring) {
      if (
        a.y > y !== b.y > y &&
        x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)
      ) {
        winding += Math.sign(b.y - a.y);
      }
      a = b;
    }
  }
  return winding !== 0;
};

/** The ground for some miles round these places, from whichever of its tiles can be had. */
export const groundRound = async (
  places: LatLon[],
  load: (tile: Tile) => Promise<CoastTile | undefined>,
): Promise<GroundAt> => {
  const reach = REACH / SIDE;
  const tiles = places
    .map(toWorld)
    .flatMap(({x, y}) =>
      tilesIn(
        {left: x - reach, top: y - reach, right: x + reach, bottom: y + reach},
        ZOOM,
      ),
    );
  const byPath = new Map(tiles.map(tile => [tilePath(tile), tile]));
  const shapes = new Map<
    string,
    Record<'land' | 'lake' | 'estuary', Point[][]>
  >();
  await Promise.all(
    [...byPath].map(async ([path, tile]) => {
      const coast = await load(tile);
      if (coast) {
        shapes.set(path, {
          land: ringsOf(coast.land?.area),
          lake: ringsOf(coast.lake?.area),
          estuary: ringsOf(coast.estuary?.area),
        });
      }
    }),
  );

  return position => {
    const world = toWorld(position);
    const [x, y] = [world.x * SIDE, world.y * SIDE];
    const tile = shapes.get(
      tilePath({z: ZOOM, x: Math.floor(x), y: Math.floor(y)}),
    );
    const at = {x: (x % 1) * COAST_EXTENT, y: (y % 1) * COAST_EXTENT};
    if (tile && (encloses(tile.lake, at) || encloses(tile.estuary, at))) {
      return 'inland';
    }
    return tile && (encloses(tile.land, at) ? 'land' : 'sea');
  };
};

import {COAST_EXTENT, type CoastTile} from '@sailtrack/core/chart';
import {EXTENT, type TileLayers} from './cutter';

type Ring = [number, number][];

const scaled = (units: number) => Math.round((units * COAST_EXTENT) / EXTENT);

const bothOutside = (a: number, b: number) =>
  (a < 0 && b < 0) || (a > EXTENT && b > EXTENT);

/** Relative steps, which are short and compress well. `lifted` says where the pen leaves the paper. */
const pathOf = (ring: Ring, lifted: (i: number) => boolean) => {
  let path = '';
  let penDown = false;
  for (let i = 1; i < ring.length; i++) {
    const [x, y] = ring[i - 1].map(scaled);
    const dx = scaled(ring[i][0]) - x;
    const dy = scaled(ring[i][1]) - y;
    if (lifted(i)) {
      penDown = false;
    } else if (dx !== 0 || dy !== 0) {
      path += `${penDown ? ' ' : `M${x} ${y}l`}${dx} ${dy}`;
      penDown = true;
    }
  }
  return path;
};

const areaOf = (ring: Ring) => pathOf(ring, () => false);

const edgeOf = (ring: Ring) =>
  pathOf(
    ring,
    i =>
      bothOutside(ring[i - 1][0], ring[i][0]) ||
      bothOutside(ring[i - 1][1], ring[i][1]),
  );

/** Ready to draw, so that a phone scrolling a list of sails decodes nothing. */
export const coastPaths = (layers: TileLayers): CoastTile =>
  Object.fromEntries(
    Object.entries(layers).map(([name, features]) => {
      const rings = features.flatMap(feature =>
        feature.type === 1 ? [] : feature.geometry,
      );
      return [
        name,
        {area: rings.map(areaOf).join(''), edge: rings.map(edgeOf).join('')},
      ];
    }),
  );

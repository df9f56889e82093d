import {type LatLon, METRES_PER_DEG, type Point, RAD_PER_DEG} from '../geo';
import {type Bounds, emptySegment, trackBounds} from '../track';
import {fromWorld, toWorld} from './mercator';

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: LatLon;
  zoom: number;
  /** The direction at the top of the screen. Left out, north. */
  bearingDeg?: number;
}

/** A chart on a screen. */
export type Viewport = Camera & Size;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In world units. Across the antimeridian, `left` is below 0 or `right` above 1. */
export type WorldBox = Insets;

const TILE_PX = 512;

export const worldPx = (zoom: number) => TILE_PX * 2 ** zoom;

export const metresPerPx = ({center, zoom}: Camera) =>
  (360 * METRES_PER_DEG * Math.cos(center.lat * RAD_PER_DEG)) / worldPx(zoom);

/** To screen points, on the copy of the world nearest the centre. */
export const projectionOf = (viewport: Viewport) => {
  const {center, zoom, width, height, bearingDeg = 0} = viewport;
  const middle = toWorld(center);
  const cos = worldPx(zoom) * Math.cos(bearingDeg * RAD_PER_DEG);
  const sin = worldPx(zoom) * Math.sin(bearingDeg * RAD_PER_DEG);
  return (position: LatLon): Point => {
    const {x, y} = toWorld(position);
    const east = x - middle.x - Math.round(x - middle.x);
    const south = y - middle.y;
    return {
      x: east * cos + south * sin + width / 2,
      y: south * cos - east * sin + height / 2,
    };
  };
};

export const visibleBox = (viewport: Viewport): WorldBox => {
  const {x, y} = toWorld(viewport.center);
  const across = viewport.width / 2 / worldPx(viewport.zoom);
  const down = viewport.height / 2 / worldPx(viewport.zoom);
  return {left: x - across, top: y - down, right: x + across, bottom: y + down};
};

export const boxOf = ({west, south, east, north}: Bounds): WorldBox => {
  const from = toWorld({lat: north, lon: west});
  const to = toWorld({lat: south, lon: east});
  return {left: from.x, top: from.y, right: to.x, bottom: to.y};
};

export const boundsOfBox = ({left, top, right, bottom}: WorldBox): Bounds => {
  const {lat: north, lon: west} = fromWorld({x: left, y: top});
  const {lat: south} = fromWorld({x: right, y: bottom});
  return {west, south, east: west + (right - left) * 360, north};
};

export const evenInsets = (px: number): Insets => ({
  top: px,
  right: px,
  bottom: px,
  left: px,
});

/** A boat that never left her mooring still gets some shore round her. */
const MAX_FIT_ZOOM = 16;

/** The middle and the zoom that show a box clear of the insets. */
const fitBox = (
  {left, top, right, bottom}: WorldBox,
  {width, height}: Size,
  insets: Insets,
  maxZoom = MAX_FIT_ZOOM,
) => {
  const scale = Math.min(
    Math.max(1, width - insets.left - insets.right) / (right - left),
    Math.max(1, height - insets.top - insets.bottom) / (bottom - top),
    worldPx(maxZoom),
  );
  return {
    x: (left + right + (insets.right - insets.left) / scale) / 2,
    y: (top + bottom + (insets.bottom - insets.top) / scale) / 2,
    zoom: Math.log2(scale / TILE_PX),
  };
};

/** The closest north-up view that shows all of `bounds` clear of the insets. */
export const fitViewport = (
  bounds: Bounds,
  size: Size,
  insets: Insets,
): Viewport => {
  const {zoom, ...middle} = fitBox(boxOf(bounds), size, insets);
  return {
    center: fromWorld(middle),
    zoom,
    width: size.width,
    height: size.height,
  };
};

/** The same for a chart that is turned, where the corners of bounds would waste half the screen. */
export const fitTurned = (
  positions: LatLon[],
  bearingDeg: number,
  size: Size,
  insets: Insets,
  maxZoom?: number,
): Viewport => {
  const [first] = positions;
  const worldUnits = {zoom: -Math.log2(TILE_PX), width: 0, height: 0};
  const points = positions.map(
    projectionOf({center: first, bearingDeg, ...worldUnits}),
  );
  const [xs, ys] = [points.map(({x}) => x), points.map(({y}) => y)];
  const {x, y, zoom} = fitBox(
    {
      left: Math.min(...xs),
      top: Math.min(...ys),
      right: Math.max(...xs),
      bottom: Math.max(...ys),
    },
    size,
    insets,
    maxZoom,
  );
  const origin = toWorld(first);
  const cos = Math.cos(bearingDeg * RAD_PER_DEG);
  const sin = Math.sin(bearingDeg * RAD_PER_DEG);
  const center = fromWorld({
    x: origin.x + x * cos - y * sin,
    y: origin.y + x * sin + y * cos,
  });
  return {center, zoom, bearingDeg, ...size};
};

/** The box round some positions; `null` if there are none. */
export const boundsOf = (positions: LatLon[]): Bounds | null =>
  trackBounds([
    {
      ...emptySegment(),
      lat: positions.map(({lat}) => lat),
      lon: positions.map(({lon}) => lon),
    },
  ]);

const STEPS_A_DEG = 500;

/** Widened to a grid of about 200 m, so that a chart that follows them moves now and then, not with every fix. */
export const steadyBounds = ({south, west, north, east}: Bounds): Bounds => ({
  south: Math.floor(south * STEPS_A_DEG) / STEPS_A_DEG,
  west: Math.floor(west * STEPS_A_DEG) / STEPS_A_DEG,
  north: Math.ceil(north * STEPS_A_DEG) / STEPS_A_DEG,
  east: Math.ceil(east * STEPS_A_DEG) / STEPS_A_DEG,
});

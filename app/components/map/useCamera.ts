import {
  type Camera,
  fitTurned,
  fitViewport,
  type Insets,
  projectionOf,
  type Size,
} from '@sailtrack/core/chart';
import {wrap180} from '@sailtrack/core/geo';
import {useMemo, useState} from 'react';
import {type CameraMove, clampZoom, MIN_ZOOM} from './surfaceTypes';
import type {CameraGoal} from './types';

const WHOLE_WORLD: Camera = {center: {lat: 30, lon: -15}, zoom: MIN_ZOOM};
const DEFAULT_ZOOM = 13;
/** From this far out, going to a position also closes in on it. */
const WORLD_BELOW_ZOOM = 6;
/** Near enough to see the shape of one turn. */
const CLOSE_UP_ZOOM = 17;
const GLIDE_MS = 350;
/** A step this short, such as a boat's in a second, needs no animation and saves the battery one. */
const SMALL_STEP_PX = 12;

const cameraFor = (
  goal: CameraGoal,
  size: Size,
  insets: Insets,
  zoomNow: number,
): Camera => {
  const {
    center,
    zoom = zoomNow,
    bearingDeg,
  } = 'bounds' in goal
    ? fitViewport(goal.bounds, size, insets)
    : 'points' in goal
      ? fitTurned(goal.points, goal.bearingDeg, size, insets, CLOSE_UP_ZOOM)
      : goal;
  return {center, zoom: clampZoom(zoom), bearingDeg};
};

/** A long way is jumped too: a glide would fetch every tile on the way. */
const glideMs = (from: Camera, to: Camera, size: Size) => {
  const {x, y} = projectionOf({...from, ...size})(to.center);
  const stepPx = Math.hypot(x - size.width / 2, y - size.height / 2);
  const zoomStep = Math.abs(to.zoom - from.zoom);
  const turnDeg = wrap180((to.bearingDeg ?? 0) - (from.bearingDeg ?? 0));
  const small =
    stepPx < SMALL_STEP_PX && zoomStep < 0.1 && Math.abs(turnDeg) < 1;
  return small || stepPx > 2 * size.height || zoomStep > 3 ? 0 : GLIDE_MS;
};

/** Where the camera is, and the move that the latest goal asks for. */
export const useCamera = (
  goal: CameraGoal | null,
  size: Size,
  insets: Insets,
) => {
  // This runs at every frame of a pan, and a goal can be long.
  const goalKey = useMemo(() => JSON.stringify(goal), [goal]);
  const fits = goal && !('center' in goal);
  const key = fits ? goalKey + JSON.stringify([size, insets]) : goalKey;
  const [camera, setCamera] = useState(() =>
    goal ? cameraFor(goal, size, insets, DEFAULT_ZOOM) : WHOLE_WORLD,
  );
  const [asked, setAsked] = useState<{key: string; move: CameraMove}>({
    key,
    move: {...camera, durationMs: 0},
  });

  if (key !== asked.key) {
    const zoomNow =
      camera.zoom >= WORLD_BELOW_ZOOM ? camera.zoom : DEFAULT_ZOOM;
    const to = goal && cameraFor(goal, size, insets, zoomNow);
    const move = to && {...to, durationMs: glideMs(camera, to, size)};
    setAsked({key, move: move ?? asked.move});
  }

  return {camera, setCamera, move: asked.move};
};

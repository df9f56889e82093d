import type {StyleSpecification} from '@maplibre/maplibre-react-native';
import type {Camera} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {clamp} from '@sailtrack/core/maths';
import type {Ref} from 'react';
import type {Drawing} from './style/drawingLayers';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

export const clampZoom = (zoom: number) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

/** Each new object moves the camera once. */
export interface CameraMove extends Camera {
  durationMs: number;
}

export interface SurfaceHandle {
  /** Whether any of these layers has something drawn at that point of the screen. */
  draws: (point: [number, number], layers: string[]) => Promise<boolean>;
}

/** All that the phone's MapLibre and the browser's are asked to do. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  mapStyle: StyleSpecification;
  grid: Drawing;
  shapes: Drawing;
  move: CameraMove;
  interactive: boolean;
  onMove: (camera: Camera) => void;
  onSettle: (camera: Camera) => void;
  onPan: () => void;
  onPress: (position: LatLon) => void;
}

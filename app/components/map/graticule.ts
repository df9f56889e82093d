import {
  fromWorld,
  projectionOf,
  type Viewport,
  visibleBox,
} from '@sailtrack/core/chart';
import {RAD_PER_DEG} from '@sailtrack/core/geo';

const MIN_SPACING_PX = 44;
const STEPS_DEG = [
  0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 60, 120, 300, 600, 1800,
].map(minutes => minutes / 60);

const roundValues = (fromDeg: number, toDeg: number, leastStepDeg: number) => {
  const stepDeg = STEPS_DEG.find(deg => deg >= leastStepDeg) ?? 90;
  const first = Math.ceil(fromDeg / stepDeg);
  const count = Math.floor(toDeg / stepDeg) - first + 1;
  return Array.from({length: count}, (_, i) => (first + i) * stepDeg);
};

/** Meridians and parallels at round minutes, as one SVG path, so that open water still looks like a chart. */
export const graticulePath = (viewport: Viewport) => {
  const {center, width, height} = viewport;
  const {left, top, right, bottom} = visibleBox(viewport);
  const project = projectionOf(viewport);
  const spanDeg = (right - left) * 360;
  const leastDeg = (spanDeg * MIN_SPACING_PX) / width;
  const latOf = (y: number) => fromWorld({x: 0, y}).lat;

  const meridians = roundValues(
    center.lon - spanDeg / 2,
    center.lon + spanDeg / 2,
    leastDeg,
  ).map(lon => `M${project({...center, lon}).x.toFixed(1)} 0V${height}`);
  const parallels = roundValues(
    latOf(bottom),
    latOf(top),
    leastDeg * Math.cos(center.lat * RAD_PER_DEG),
  ).map(lat => `M0 ${project({...center, lat}).y.toFixed(1)}H${width}`);
  return [...meridians, ...parallels].join('');
};

import {expect, it} from 'vitest';
import {destination} from '../geo';
import {
  areaTileCount,
  areaTiles,
  boxOf,
  evenInsets,
  fitTurned,
  fitViewport,
  metresPerPx,
  projectionOf,
  steadyBounds,
  tilePath,
  tilesIn,
} from '.';

const size = {width: 400, height: 300};
const taveuni = {west: 179.9, south: -16.9, east: 180.1, north: -16.88};

it('numbers tiles as OpenStreetMap does', () => {
  // The worked example of the "Slippy map tilenames" formula: Hachikō, Tokyo.
  const [lat, lon] = [35.6590699, 139.7006793];
  const box = boxOf({west: lon, east: lon, south: lat, north: lat});
  expect(tilesIn(box, 18).map(tilePath)).toEqual(['18/232798/103246']);
});

it('covers both sides of the antimeridian, and nothing between', () => {
  const box = boxOf(taveuni);
  expect(tilesIn(box, 8).map(tilePath)).toEqual(['8/255/140', '8/0/140']);
  expect(areaTiles(box)).toHaveLength(areaTileCount(box));
  expect(areaTileCount(box)).toBeLessThan(50);
});

it('fits bounds inside uneven insets, across the antimeridian', () => {
  const insets = {top: 100, right: 30, bottom: 0, left: 10};
  const project = projectionOf(fitViewport(taveuni, size, insets));
  const northWest = project({lat: taveuni.north, lon: taveuni.west});
  const southEast = project({lat: taveuni.south, lon: -179.9});
  expect(northWest.x).toBeCloseTo(10);
  expect(southEast.x).toBeCloseTo(370);
  expect((northWest.y + southEast.y) / 2).toBeCloseTo(200);
});

it('turns a course so that its wind comes from the top, and fills the height with it', () => {
  const leeward = {lat: -16.9, lon: 179.999};
  const windward = destination(leeward, 70, 1500);
  const insets = {top: 40, right: 0, bottom: 10, left: 100};
  const project = projectionOf(
    fitTurned([leeward, windward], 70, size, insets),
  );
  expect(project(windward).y).toBeCloseTo(40);
  expect(project(leeward).y).toBeCloseTo(290);
  expect(project(windward).x).toBeCloseTo(250, 1);
  expect(project(destination(leeward, 160, 600)).x).toBeCloseTo(350, 0);
});

it('fits a single position at harbour scale', () => {
  const point = {west: 10, south: 60, east: 10, north: 60};
  const viewport = fitViewport(point, size, evenInsets(20));
  // 40,030 km × cos 60° over 512 × 2^16 pixels.
  expect(metresPerPx(viewport)).toBeCloseTo(0.5965, 3);
});

it('widens bounds so that they stay put while the track grows a little', () => {
  const bounds = {south: 38.6811, west: -9.4013, north: 38.6829, east: -9.3991};
  const steady = {south: 38.68, west: -9.402, north: 38.684, east: -9.398};
  expect(steadyBounds(bounds)).toEqual(steady);
  expect(steadyBounds({...bounds, north: 38.6838})).toEqual(steady);
});

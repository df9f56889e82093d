import {destination, distanceM, type LatLon, planeAt, wrap180} from '../geo';
import type {Segment, Track} from '../track';

// Shared by the privacy tests here and on the server. It measures by other means than the cut does.

export const segmentThrough = (
  positions: readonly LatLon[],
  startMs = Date.UTC(2026, 5, 1, 10),
  stepMs = 1000,
): Segment => ({
  t: positions.map((_, i) => startMs + i * stepMs),
  lat: positions.map(({lat}) => lat),
  lon: positions.map(({lon}) => lon),
  sogKn: positions.map(() => null),
  cogDeg: positions.map(() => null),
  accuracyM: positions.map(() => 4),
});

export const straightRun = (
  from: LatLon,
  courseDeg: number,
  lengthM: number,
  stepM: number,
): LatLon[] =>
  Array.from({length: Math.floor(lengthM / stepM) + 1}, (_, i) =>
    destination(from, courseDeg, i * stepM),
  );

export const linesOf = (track: Track): LatLon[][] =>
  track.map(({lat, lon}) => lat.map((_, i) => ({lat: lat[i], lon: lon[i]})));

/** How near drawn lines come to a spot, found by walking them in steps of 5 m or less. */
export const nearestApproachM = (lines: LatLon[][], spot: LatLon): number => {
  let nearestM = Infinity;
  for (const line of lines) {
    line.forEach((to, i) => {
      const from = line[Math.max(0, i - 1)];
      const steps = Math.ceil(distanceM(from, to) / 5) + 1;
      for (let step = 1; step <= steps; step++) {
        const position = {
          lat: from.lat + ((to.lat - from.lat) * step) / steps,
          lon: from.lon + (wrap180(to.lon - from.lon) * step) / steps,
        };
        nearestM = Math.min(nearestM, distanceM(spot, position));
      }
    });
  }
  return nearestM;
};

/** The centre of the least-squares circle through these positions (Kåsa's method). */
export const fitCircleCenter = (ends: readonly LatLon[]): LatLon => {
  const plane = planeAt(ends[0]);
  const points = ends.map(plane.toPoint);
  const mean = (term: (x: number, y: number) => number) =>
    points.reduce((sum, {x, y}) => sum + term(x, y), 0) / points.length;
  const meanX = mean(x => x);
  const meanY = mean((_, y) => y);
  const moment = (term: (u: number, v: number) => number) =>
    mean((x, y) => term(x - meanX, y - meanY));
  const uu = moment(u => u * u);
  const vv = moment((_, v) => v * v);
  const uv = moment((u, v) => u * v);
  const ur = moment((u, v) => u * (u * u + v * v)) / 2;
  const vr = moment((u, v) => v * (u * u + v * v)) / 2;
  const determinant = uu * vv - uv * uv;
  return plane.toLatLon({
    x: meanX + (ur * vv - vr * uv) / determinant,
    y: meanY + (vr * uu - ur * uv) / determinant,
  });
};

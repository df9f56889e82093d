import type {LatLon, Point} from '@sailtrack/core/geo';
import {createContext, useContext} from 'react';

export type Projection = (position: LatLon) => Point;

export const ProjectionContext = createContext<Projection | null>(null);

/** For the SVG children of a `ChartMap`, which it draws again as the camera moves. */
export const useProjection = (): Projection => useContext(ProjectionContext)!;

export const BearingContext = createContext(0);

/** The direction at the top of the chart. */
export const useBearing = (): number => useContext(BearingContext);

/** Lines as one SVG path. */
export const linePath = (lines: LatLon[][], project: Projection) =>
  lines
    .flatMap(line =>
      line
        .map(project)
        .map(({x, y}, i) => `${i ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`),
    )
    .join('');

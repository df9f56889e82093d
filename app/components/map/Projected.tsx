import {projectionOf, type Viewport} from '@sailtrack/core/chart';
import {type FC, type ReactNode, useMemo} from 'react';
import {BearingContext, ProjectionContext} from './projection';

interface ProjectedProps {
  viewport: Viewport;
  children: ReactNode;
}

/** Markers inside it find their place, and their heading, in this viewport. */
export const Projected: FC<ProjectedProps> = ({viewport, children}) => (
  <ProjectionContext value={useMemo(() => projectionOf(viewport), [viewport])}>
    <BearingContext value={viewport.bearingDeg ?? 0}>{children}</BearingContext>
  </ProjectionContext>
);

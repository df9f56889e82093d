import {metresPerPx, projectionOf, type Viewport} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {type Circle, ZONE_MARGIN_M} from '@sailtrack/core/privacy';
import {useState} from 'react';
import type {CameraGoal} from '../../components/map';
import {boundsRound} from '../../components/sharing/cutLines';

/** A smaller circle lies under the finger that placed it, and may be a harbour away from the berth. */
const MIN_RADIUS_PX = 24;
const ZOOM_STEP = 4;
/** Close enough for the smallest zone at any latitude. */
const PLACING_ZOOM = 13.5;

const goalOn = ({center, radiusM}: Circle): CameraGoal => ({
  bounds: boundsRound([{center, radiusM: radiusM + 2 * ZONE_MARGIN_M}]),
});

/** Where the zone's chart looks, and whether a circle can be seen on it. */
export const useZoneCamera = (opening: Circle | null) => {
  const [goal, setGoal] = useState(opening && goalOn(opening));
  /** `null` while the chart is on its way to a circle. */
  const [view, setView] = useState<Viewport | null>(null);

  const isCloseEnough = (radiusM: number) =>
    !view || radiusM / metresPerPx(view) >= MIN_RADIUS_PX;

  const isInView = (center: LatLon) => {
    const at = view && projectionOf(view)(center);
    return (
      !at ||
      (at.x >= 0 && at.x <= view.width && at.y >= 0 && at.y <= view.height)
    );
  };

  return {
    isCloseEnough,
    shows: ({center, radiusM}: Circle) =>
      isCloseEnough(radiusM) && isInView(center),
    show: (circle: Circle) => {
      setGoal(goalOn(circle));
      setView(null);
    },
    zoomIn: (center: LatLon) => {
      const zoom = Math.min((view?.zoom ?? 0) + ZOOM_STEP, PLACING_ZOOM);
      setGoal({center, zoom});
      setView(view && {...view, center, zoom});
    },
    chart: {
      camera: goal,
      // So that the same goal, set again, moves the chart again.
      onPan: () => setGoal(null),
      onSettle: ({viewport}: {viewport: Viewport}) => setView(viewport),
    },
  };
};

export type ZoneCamera = ReturnType<typeof useZoneCamera>;

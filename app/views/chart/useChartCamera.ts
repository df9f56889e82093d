import type {Camera} from '@sailtrack/core/chart';
import type {LatLon} from '@sailtrack/core/geo';
import {useRef, useState} from 'react';
import {type CameraGoal, clampZoom} from '../../components/map';

/** Follows the boat until the sailor drags the chart. `shown` is where the chart now rests. */
export const useChartCamera = (
  fix: LatLon | null,
  lastPosition: LatLon | null,
  shown: Camera | null,
) => {
  const [following, setFollowing] = useState(true);
  const [zoomed, setZoomed] = useState<Camera | null>(null);
  // When the fix is lost the chart stays put: the stored position is only good to a kilometre.
  const boat = useRef(lastPosition);
  boat.current = fix ? {lat: fix.lat, lon: fix.lon} : boat.current;
  const followed = following && boat.current;
  const goal: CameraGoal | null = followed
    ? {center: followed, zoom: zoomed?.zoom}
    : zoomed;

  return {
    goal,
    following: !!followed,
    follow: () => {
      setZoomed(null);
      setFollowing(true);
    },
    release: () => {
      setZoomed(null);
      setFollowing(false);
    },
    zoomBy: (steps: number) =>
      setZoomed(
        shown && {
          center: shown.center,
          zoom: clampZoom((zoomed ?? shown).zoom + steps),
        },
      ),
  };
};

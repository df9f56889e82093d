import {type Camera, metresPerPx, type Viewport} from '@sailtrack/core/chart';
import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {positionAt, type Track} from '@sailtrack/core/track';
import {useEffect, useEffectEvent, useState} from 'react';
import type {Playhead} from '../../ui/charts/playhead';
import type {CameraGoal} from '../map';

/** From the whole course, following closes in by this much. */
const CLOSER_ZOOM = 1.5;
/** The chart moves only when the boat is this share of it from the middle: a phone's can't be moved in every frame. */
const SLACK = 0.22;

const chartSideM = (viewport: Viewport) =>
  Math.min(viewport.width, viewport.height) * metresPerPx(viewport);

/** Whether a position is within a share of the chart's shorter side from its middle. */
export const isWithin = (viewport: Viewport, share: number, at: LatLon) =>
  distanceM(viewport.center, at) < share * chartSideM(viewport);

/** Where the camera must go to keep a boat in view; `null` while there is none to follow. */
export const useFollowing = (
  track: Track | undefined,
  playhead: Playhead,
  viewport: Viewport | null,
  closesIn: boolean,
): CameraGoal | null => {
  const [goal, setGoal] = useState<Camera | null>(null);

  const keepUp = useEffectEvent(() => {
    const fix = track && positionAt(track, playhead.get());
    if (!track) {
      setGoal(null);
    } else if (
      fix &&
      viewport &&
      !(goal && isWithin({...viewport, ...goal}, SLACK, fix))
    ) {
      setGoal({
        center: {lat: fix.lat, lon: fix.lon},
        bearingDeg: viewport.bearingDeg,
        zoom: goal?.zoom ?? viewport.zoom + (closesIn ? CLOSER_ZOOM : 0),
      });
    }
  });
  useEffect(() => {
    keepUp();
    return playhead.subscribe(() => keepUp());
  }, [playhead, track]);

  return track ? goal : null;
};

import {boundsOf} from '@sailtrack/core/chart';
import {destination} from '@sailtrack/core/geo';
import {type Circle, cutTrack, hiddenTrack} from '@sailtrack/core/privacy';
import {pickFixes, pointCount, type Track} from '@sailtrack/core/track';

const POINTS_A_SAIL = 3000;
/** Enough beyond a circle to show the track coming out of it. */
const ROOM = 1.3;

/** Evenly thinned. A simplified track has long straight hops, and the cut would take each one whole. */
export const thinned = (track: Track): Track => {
  const step = Math.ceil(pointCount(track) / POINTS_A_SAIL);
  return track.map(segment =>
    pickFixes(
      segment,
      Array.from(
        {length: Math.ceil(segment.t.length / step)},
        (_, i) => i * step,
      ),
    ),
  );
};

export const cutLines = (track: Track, circles: Circle[]) => {
  const visible = cutTrack(track, circles);
  return {visible, hidden: hiddenTrack(track, visible)};
};

/** Of one circle or more. */
export const boundsRound = (circles: Circle[]) =>
  boundsOf(
    circles.flatMap(({center, radiusM}) =>
      [0, 90, 180, 270].map(deg => destination(center, deg, radiusM * ROOM)),
    ),
  )!;

import {
  courseAt,
  firstIndexFrom,
  type Fix,
  positionAt,
  type Track,
} from '@sailtrack/core/track';
import type {FC} from 'react';
import {Path} from 'react-native-svg';
import {type Playhead, useMoment} from '../../ui/charts/playhead';
import {MarkerGlyphs, useProjection} from '../map';

export interface ReplayBoat {
  id: string;
  track: Track;
  color: string;
  label?: string;
}

interface MovingBoatsProps {
  boats: ReplayBoat[];
  playhead: Playhead;
  trailMs?: number;
}

/** Shared out among the fleet, so that a frame costs the same for a hundred boats as for ten. */
const TRAIL_POINTS = 1200;
const MAX_POINTS_A_TRAIL = 120;

type Project = ReturnType<typeof useProjection>;

const trailPath = (
  track: Track,
  head: Fix,
  trailMs: number,
  points: number,
  project: Project,
) => {
  const {t, lat, lon} = track.find(segment => segment.t.at(-1)! >= head.t)!;
  const from = firstIndexFrom(t, head.t - trailMs);
  const to = firstIndexFrom(t, head.t);
  const stride = Math.ceil((to - from + 1) / points);
  let path = 'M';
  // The same fixes are picked in every frame, or the trail would shimmer.
  for (let i = Math.ceil(from / stride) * stride; i < to; i += stride) {
    const {x, y} = project({lat: lat[i], lon: lon[i]});
    path += `${x.toFixed(1)} ${y.toFixed(1)} `;
  }
  const {x, y} = project(head);
  return `${path}${x.toFixed(1)} ${y.toFixed(1)}`;
};

/** Each boat where it was at the playhead. In a break in its track it is not drawn. */
export const MovingBoats: FC<MovingBoatsProps> = ({
  boats,
  playhead,
  trailMs,
}) => {
  const project = useProjection();
  const t = useMoment(playhead);
  const points = Math.min(MAX_POINTS_A_TRAIL, TRAIL_POINTS / boats.length);
  const afloat = boats.flatMap(boat => {
    const fix = positionAt(boat.track, t);
    return fix ? [{...boat, fix}] : [];
  });
  return (
    <>
      {trailMs !== undefined &&
        afloat.map(({id, track, color, fix}) => (
          <Path
            key={id}
            d={trailPath(track, fix, trailMs, points, project)}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        ))}
      <MarkerGlyphs
        markers={afloat.map(({id, track, color, label, fix}) => ({
          id,
          color,
          label,
          position: fix,
          shape: 'boat',
          headingDeg: courseAt(track, fix),
        }))}
      />
    </>
  );
};

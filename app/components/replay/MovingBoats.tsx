import {
  courseAt,
  firstIndexFrom,
  type Fix,
  positionAt,
  type Track,
} from '@sailtrack/core/track';
import type {FC} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {type Playhead, useMoment} from '../../ui/charts/playhead';
import {type MapMarker, MarkerGlyphs, useProjection} from '../map';

export interface ReplayBoat {
  id: string;
  track: Track;
  color: string;
  label?: string;
  /** It stands out from a fleet, and keeps its name in a crowd. */
  featured?: boolean;
  /** Tells its trail from another's where colour can't. */
  dashed?: boolean;
}

interface MovingBoatsProps {
  /** In a crowd, the first keep their names. */
  boats: ReplayBoat[];
  playhead: Playhead;
  /** Drawn with the boats, so that their labels and the boats' keep apart. */
  marks?: MapMarker[];
  trailMs?: number;
  chartWidth?: number;
}

/** Shared out among the fleet, so that a frame costs the same for a hundred boats as for ten. */
const TRAIL_POINTS = 1200;
const MAX_POINTS_A_TRAIL = 120;
/** More boats than this are drawn small and faint behind the featured ones. */
export const CROWD = 12;
const FLEET_BOAT_SIZE = {featured: 22, few: 18, crowd: 14};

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
  marks = [],
  trailMs,
  chartWidth,
}) => {
  const project = useProjection();
  // At night only the brightest red can be read.
  const inksNames = useTheme().name !== 'night';
  const t = useMoment(playhead);
  const points = Math.min(MAX_POINTS_A_TRAIL, TRAIL_POINTS / boats.length);
  const isCrowd = boats.length > CROWD;
  const hasFeatured = boats.some(({featured}) => featured);
  const afloat = boats.flatMap(boat => {
    const fix = positionAt(boat.track, t);
    return fix ? [{...boat, fix}] : [];
  });
  const stacked = [
    ...afloat.filter(({featured}) => !featured),
    ...afloat.filter(({featured}) => featured),
  ];
  return (
    <>
      {trailMs !== undefined &&
        stacked.map(({id, track, color, fix, featured, dashed}) => (
          <Path
            key={id}
            d={trailPath(
              track,
              fix,
              trailMs,
              featured ? MAX_POINTS_A_TRAIL : points,
              project,
            )}
            fill="none"
            stroke={color}
            strokeWidth={featured || boats.length === 1 ? 3 : isCrowd ? 1 : 1.5}
            strokeOpacity={featured || !hasFeatured ? 1 : 0.55}
            strokeDasharray={dashed ? '7 4' : undefined}
            strokeLinejoin="round"
          />
        ))}
      <MarkerGlyphs
        chartWidth={chartWidth}
        markers={[
          ...marks,
          ...stacked.map(
            ({id, track, color, label, fix, featured}): MapMarker => ({
              id,
              color,
              label,
              labelColor: inksNames ? color : undefined,
              keepsLabel: featured,
              position: fix,
              shape: 'boat',
              size:
                boats.length > 1
                  ? FLEET_BOAT_SIZE[
                      featured ? 'featured' : isCrowd ? 'crowd' : 'few'
                    ]
                  : undefined,
              headingDeg: courseAt(track, fix),
            }),
          ),
        ]}
      />
    </>
  );
};

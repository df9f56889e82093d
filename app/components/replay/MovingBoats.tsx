import {
  courseAt,
  firstIndexFrom,
  type Fix,
  positionAt,
  type Track,
} from '@sailtrack/core/track';
import groupBy from 'lodash/groupBy';
import inRange from 'lodash/inRange';
import map from 'lodash/map';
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
/** So few that there is room for every name, even at a mark. */
const HANDFUL = 4;
const BOAT_SIZE = {featured: 23, few: 18, crowd: 14};
const TRAIL_WIDTH = {featured: 3, few: 1.5, crowd: 1};
/** A boat is drawn anew only when she has turned this far. */
const HEADING_STEP_DEG = 5;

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
  chartWidth = Infinity,
}) => {
  const project = useProjection();
  // At night only the brightest red can be read.
  const inksNames = useTheme().name !== 'night';
  const t = useMoment(playhead);
  const points = Math.min(MAX_POINTS_A_TRAIL, TRAIL_POINTS / boats.length);
  const rankOf = (featured?: boolean) =>
    featured || boats.length === 1
      ? 'featured'
      : boats.length > CROWD
        ? 'crowd'
        : 'few';
  const hasFeatured = boats.some(({featured}) => featured);
  const afloat = boats.flatMap(boat => {
    const fix = positionAt(boat.track, t);
    return fix ? [{...boat, fix}] : [];
  });
  const isInSight = (fix: Fix) => inRange(project(fix).x, chartWidth);
  const stacked = [
    ...afloat.filter(({featured}) => !featured),
    ...afloat.filter(({featured}) => featured),
  ];
  return (
    <>
      {trailMs !== undefined &&
        // Trails that look alike are one path, which is much quicker to draw than one for each.
        map(
          groupBy(stacked, ({id, color, featured}) => (featured ? id : color)),
          (alike, key) => {
            const [{color, featured, dashed}] = alike;
            const most = featured ? MAX_POINTS_A_TRAIL : points;
            return (
              <Path
                key={key}
                d={alike
                  .map(({track, fix}) =>
                    trailPath(track, fix, trailMs, most, project),
                  )
                  .join('')}
                fill="none"
                stroke={color}
                strokeWidth={TRAIL_WIDTH[rankOf(featured)]}
                strokeOpacity={featured || !hasFeatured ? 1 : 0.55}
                strokeDasharray={dashed ? '7 4' : undefined}
                strokeLinejoin="round"
              />
            );
          },
        )}
      <MarkerGlyphs
        chartWidth={chartWidth}
        markers={[
          ...marks,
          ...stacked.map(
            ({id, track, color, label, fix, featured}): MapMarker => ({
              id,
              color,
              label: isInSight(fix) ? label : undefined,
              name: label,
              labelColor: inksNames ? color : undefined,
              keepsLabel: featured || boats.length <= HANDFUL,
              position: fix,
              shape: 'boat',
              size: BOAT_SIZE[rankOf(featured)],
              headingDeg:
                Math.round((courseAt(track, fix) ?? 0) / HEADING_STEP_DEG) *
                HEADING_STEP_DEG,
            }),
          ),
        ]}
      />
    </>
  );
};

import {SECOND_MS} from '@sailtrack/core/time';
import {trackBounds} from '@sailtrack/core/track';
import {type FC, useMemo} from 'react';
import {Path} from 'react-native-svg';
import {ChartMap, linePath, useProjection} from '../../components/map';
import {MovingBoats} from '../../components/replay/MovingBoats';
import type {Study} from '../../components/sails/useStudy';
import {useChartColors} from '../../theme/chartColors';
import {type Playhead, useMoment} from '../../ui/charts/playhead';

interface StretchChartProps {
  study: Study;
  ends: Playhead[];
}

const Chosen: FC<StretchChartProps> = ({study: {series}, ends}) => {
  const project = useProjection();
  const color = useChartColors().ownBoat;
  const [fromMs, toMs] = [
    useMoment(ends[0], SECOND_MS),
    useMoment(ends[1], SECOND_MS),
  ];
  const lines = series
    .map(line => line.filter(({t}) => fromMs <= t && t <= toMs))
    .filter(line => line.length > 1);
  return (
    <Path
      d={linePath(lines, project)}
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
};

/** The whole track in grey, and the chosen stretch over it. */
export const StretchChart: FC<StretchChartProps> = ({study, ends}) => {
  const {trackHidden, ownBoat} = useChartColors();
  const {camera, lines, boats} = useMemo(
    () => ({
      camera: {bounds: trackBounds(study.analysed.track)!},
      lines: study.series.map(points => ({
        points,
        color: trackHidden,
        width: 1.5,
      })),
      boats: [{id: 'boat', track: study.analysed.track, color: ownBoat}],
    }),
    [study, trackHidden, ownBoat],
  );
  return (
    <ChartMap camera={camera} lines={lines}>
      <Chosen study={study} ends={ends} />
      {ends.map((end, index) => (
        <MovingBoats key={index} boats={boats} playhead={end} />
      ))}
    </ChartMap>
  );
};

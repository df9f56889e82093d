import type {SeriesPoint} from '@sailtrack/core/analysis';
import {fitViewport, projectionOf} from '@sailtrack/core/chart';
import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {Coastline, linePath} from '../../../components/map';
import {runsOf} from '../../../components/sails/runs';
import type {CoastColors} from '../../../theme/chartColors';
import {type Box, CARD, useCard} from './card';

interface RouteProps {
  /** The track is fitted into this. */
  within: Box;
  width?: number;
  /** Draws the coast under it, across the whole card. */
  coast?: CoastColors;
  dashed?: boolean;
  glow?: boolean;
  colorOf?: (point: SeriesPoint) => string;
}

export const Route: FC<RouteProps> = ({
  within,
  width = 2.5,
  coast,
  dashed,
  glow,
  colorOf,
}) => {
  const {series, bounds, ink} = useCard();
  const viewport = fitViewport(bounds, CARD, {
    left: within.x,
    top: within.y,
    right: CARD.width - within.x - within.width,
    bottom: CARD.height - within.y - within.height,
  });
  const project = projectionOf(viewport);
  const whole = linePath(series, project);
  const runs = colorOf ? series.flatMap(line => runsOf(line, colorOf)) : [];
  const end = project(series.at(-1)!.at(-1)!);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {coast && <Coastline viewport={viewport} colors={coast} />}
      {glow &&
        [6, 3.5].map(times => (
          <Path
            key={times}
            d={whole}
            stroke={ink.track}
            strokeOpacity={0.18}
            strokeWidth={width * times}
          />
        ))}
      {ink.halo && <Path d={whole} stroke={ink.halo} strokeWidth={width + 2} />}
      {colorOf ? (
        runs.map(({key: color, items}, index) => (
          <Path
            key={index}
            d={linePath([items], project)}
            stroke={color}
            strokeWidth={width}
          />
        ))
      ) : (
        <Path
          d={whole}
          stroke={ink.track}
          strokeWidth={width}
          strokeDasharray={dashed ? '5 5' : undefined}
        />
      )}
      <Circle cx={end.x} cy={end.y} r={width + 2} fill={ink.track} />
    </G>
  );
};

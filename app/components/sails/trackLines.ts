import type {SeriesPoint} from '@sailtrack/core/analysis';
import {clamp} from '@sailtrack/core/maths';
import type {Palette} from '../../theme';
import type {MapLine} from '../map';
import {runsOf} from './runs';

export interface SpeedRange {
  slowKn: number;
  fastKn: number;
}

const LINE_WIDTH = 3;

/** Without the ends, or the wait before the start and one surf would use up the colours. */
export const speedRangeOf = (series: SeriesPoint[][]): SpeedRange => {
  const speedsKn = Float64Array.from(series.flat(), ({sogKn}) => sogKn).sort();
  const at = (share: number) =>
    speedsKn[Math.floor(speedsKn.length * share)] ?? 0;
  return {slowKn: at(0.1), fastKn: at(0.95)};
};

export const linesBySide = (
  series: SeriesPoint[][],
  colors: Palette,
): MapLine[] =>
  series
    .flatMap(line => runsOf(line, ({side}) => side))
    .map(({key: side, items: points}) => ({
      points,
      color: colors[side ?? 'outline'],
      width: side ? LINE_WIDTH : 2,
      dash: side === 'port' ? 'dashed' : undefined,
    }));

export const speedColor = (
  sogKn: number,
  {slowKn, fastKn}: SpeedRange,
  scale: readonly string[],
): string => {
  const step = Math.floor(
    ((sogKn - slowKn) / (fastKn - slowKn || 1)) * scale.length,
  );
  return scale[clamp(step, 0, scale.length - 1)];
};

export const linesBySpeed = (
  series: SeriesPoint[][],
  range: SpeedRange,
  {speedScale}: Palette,
): MapLine[] =>
  series
    .flatMap(line =>
      runsOf(line, ({sogKn}) => speedColor(sogKn, range, speedScale)),
    )
    .map(({key: color, items: points}) => ({points, color, width: LINE_WIDTH}));

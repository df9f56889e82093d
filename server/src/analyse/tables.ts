import {type AnalysedSail, polarsByWind} from '@sailtrack/core/analysis';
import type {Pace, SailFigures} from '@sailtrack/core/debrief';
import {sumOf} from '@sailtrack/core/maths';
import {FORMATS} from './formats';

const {duration, speed, windSpeed} = FORMATS;
const angle = (deg: number) => `${Math.round(deg)}°`;

/** Rows under a row of headings. A column with nothing in it is left out. */
export const table = (headings: string[], rows: string[][]): string[] => {
  const columns = headings
    .map((heading, i) => [heading, ...rows.map(row => row[i])])
    .filter(cells => cells.slice(1).some(Boolean))
    .map((cells, i) => {
      const width = Math.max(...cells.map(cell => cell.length));
      return cells.map(cell => (i ? cell.padStart(width) : cell.padEnd(width)));
    });
  return (columns[0] ?? []).map((_, row) =>
    columns
      .map(cells => cells[row])
      .join('   ')
      .trimEnd(),
  );
};

export const sidesTable = (figures: SailFigures): string[] =>
  table(
    ['', 'time', 'speed', 'VMG', 'to wind', 'breeze', 'heel'],
    (['upwind', 'reach', 'downwind'] as const).flatMap(point =>
      (['port', 'starboard'] as const).flatMap(side => {
        const pace = figures[side][point];
        return pace
          ? [
              [
                `${point} on ${side}`,
                duration(pace.durationS),
                speed(pace.avgSogKn),
                point === 'reach' ? '' : speed((pace as Pace).vmgKn),
                angle(pace.windAngleDeg),
                pace.windKn === null ? '' : windSpeed(pace.windKn),
                pace.heelDeg === null ? '' : angle(pace.heelDeg),
              ],
            ]
          : [];
      }),
    ),
  );

/** Coarser than the app's drawing, to fit a line. */
const SECTORS_DEG = [
  [0, 60],
  [60, 90],
  [90, 120],
  [120, 150],
  [150, 180],
];

/** Average speed by the wind's strength and angle, both sides together. */
export const polarTable = (sail: AnalysedSail): string[] =>
  table(
    ['breeze', ...SECTORS_DEG.map(([from, to]) => `${from}–${to}°`)],
    polarsByWind(sail).map(({fromKn, toKn, points}) => [
      `${fromKn}–${windSpeed(toKn)}`,
      ...SECTORS_DEG.map(([from, to]) => {
        const held = points.filter(
          ({windAngleDeg}) => from <= windAngleDeg && windAngleDeg < to,
        );
        const heldS = sumOf(held, ({durationS}) => durationS);
        return heldS > 0
          ? speed(sumOf(held, p => p.avgSogKn * p.durationS) / heldS)
          : '';
      }),
    ]),
  );

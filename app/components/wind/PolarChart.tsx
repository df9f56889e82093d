import type {PolarPoint, Side} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Line, Polyline, Text} from 'react-native-svg';
import {useFormat} from '../../locale/format';
import {useTheme} from '../../theme';
import {svgFontFamily} from '../../theme/font';
import {rosePoint} from './rose';

interface PolarChartProps {
  name: string;
  points: PolarPoint[];
  /** The rings reach this, so that polars shown in turn share a scale. */
  topKn: number;
}

const RADIUS = 125;
const SPOKES_DEG = [0, 45, 90, 135, 180, -135, -90, -45];
const RING_STEPS = [1, 2, 5, 10, 20, 50];
const MAX_RINGS = 5;
/** Angles further apart than this were not sailed in between, so no line joins them. */
const MAX_JOIN_DEG = 20;
const SIDES: Side[] = ['port', 'starboard'];

const joinedRuns = (points: PolarPoint[]) => {
  const runs: PolarPoint[][] = [];
  points.forEach((point, index) => {
    if (
      index === 0 ||
      point.windAngleDeg - points[index - 1].windAngleDeg > MAX_JOIN_DEG
    ) {
      runs.push([]);
    }
    runs.at(-1)!.push(point);
  });
  return runs;
};

/** Average speed by heading, with the wind from the top: so port tack points right, as on the water. */
export const PolarChart: FC<PolarChartProps> = ({name, points, topKn}) => {
  const {colors} = useTheme();
  const {unitsPerNm, speedUnit, angle} = useFormat();
  const top = topKn * unitsPerNm;
  const step = RING_STEPS.find(size => top / size <= MAX_RINGS) ?? top;
  const rings = Array.from(
    {length: Math.ceil(top / step)},
    (_, i) => (i + 1) * step,
  );
  const scale = RADIUS / rings.at(-1)!;
  const place = ({side, windAngleDeg, avgSogKn}: PolarPoint) =>
    rosePoint(
      side === 'port' ? windAngleDeg : -windAngleDeg,
      avgSogKn * unitsPerNm * scale,
    );
  const font = {
    fill: colors.textMuted,
    fontSize: 12,
    fontFamily: svgFontFamily,
  };

  return (
    <View accessible role="img" aria-label={name}>
      <Svg width="100%" height={310} viewBox="-160 -155 320 310">
        {rings.map((speed, index) => (
          <G key={speed}>
            <Circle r={speed * scale} fill="none" stroke={colors.divider} />
            <Text {...font} x={4} y={13 - speed * scale}>
              {index === rings.length - 1 ? `${speed} ${speedUnit}` : speed}
            </Text>
          </G>
        ))}
        {SPOKES_DEG.map(deg => {
          const [end, label] = [
            rosePoint(deg, RADIUS),
            rosePoint(deg, RADIUS + 17),
          ];
          return (
            <G key={deg}>
              <Line x2={end.x} y2={end.y} stroke={colors.divider} />
              <Text {...font} x={label.x} y={label.y + 4} textAnchor="middle">
                {angle(Math.abs(deg))}
              </Text>
            </G>
          );
        })}
        {SIDES.flatMap(side =>
          joinedRuns(points.filter(point => point.side === side)).map(
            (run, index) => (
              <Polyline
                key={side + index}
                points={run
                  .map(place)
                  .flatMap(({x, y}) => [x, y])
                  .join(' ')}
                fill="none"
                stroke={colors[side]}
                strokeWidth={2.5}
                strokeDasharray={side === 'port' ? '5 3' : undefined}
              />
            ),
          ),
        )}
        {points.map((point, index) => {
          const {x, y} = place(point);
          return (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={3.5}
              fill={colors[point.side]}
            />
          );
        })}
      </Svg>
    </View>
  );
};

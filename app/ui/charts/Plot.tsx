import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import type {ColorRole} from '../Text';
import {fractionOf, type TimeRange} from './playhead';

export interface Sample {
  t: number;
  value: number;
}

export interface Curve {
  samples: Sample[];
  color: ColorRole;
  dashed?: boolean;
  /** Shades the area between the curve and the foot of the plot. */
  filled?: boolean;
}

export interface Plotted {
  curves: Curve[];
  range: TimeRange;
  min: number;
  max: number;
}

const WIDTH = 1000;
const HEIGHT = 100;

/** Curves over time, stretched to fill the parent. */
export const Plot = memo(({curves, range, min, max}: Plotted) => {
  const {colors} = useTheme();
  const x = ({t}: Sample) => (fractionOf(range, t) * WIDTH).toFixed(1);
  const y = ({value}: Sample) =>
    (((max - value) / (max - min || 1)) * HEIGHT).toFixed(1);
  const line = (samples: Sample[]) =>
    `M${samples.map(sample => `${x(sample)} ${y(sample)}`).join(' ')}`;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none">
      {curves.map(
        ({samples, color, filled}, index) =>
          filled && (
            <Path
              key={index}
              d={`${line(samples)}V${HEIGHT}H${x(samples[0])}Z`}
              fill={colors[color]}
              fillOpacity={0.14}
            />
          ),
      )}
      {curves.map(({samples, color, dashed}, index) => (
        <Path
          key={index}
          d={line(samples)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeDasharray={dashed ? '4 2' : undefined}
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </Svg>
  );
});

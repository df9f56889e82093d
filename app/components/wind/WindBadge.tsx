import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../theme';

interface WindBadgeProps {
  y: number;
  /** For a wind that is not set. */
  hollow: boolean;
}

/** An arrow in a disc, which flies down the drawing. */
export const WindBadge: FC<WindBadgeProps> = ({y, hollow}) => {
  const {wind, background} = useTheme().colors;
  return (
    <G transform={`translate(0 ${y})`}>
      <Circle
        r={19}
        fill={hollow ? background : wind}
        stroke={wind}
        strokeWidth={2}
      />
      <Path
        d="M0-10v19m-7-8l7 8l7-8"
        fill="none"
        stroke={hollow ? wind : background}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
};

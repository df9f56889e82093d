import type {FC} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../theme';

interface WindBadgeProps {
  fromDeg: number;
  /** From the middle of the drawing, up the wind. */
  offset?: number;
  /** For a wind that is not set. */
  hollow?: boolean;
}

/** An arrow in a disc, which flies with the wind. */
export const WindBadge: FC<WindBadgeProps> = ({
  fromDeg,
  offset = 0,
  hollow,
}) => {
  const {wind, background} = useTheme().colors;
  return (
    <G transform={`rotate(${fromDeg}) translate(0 ${-offset})`}>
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

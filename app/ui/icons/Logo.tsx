import type {FC} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../../theme';
import {LOGO_HULL, LOGO_SAIL, LOGO_TRACK, LOGO_TRACK_WIDTH} from './logoPaths';

interface LogoShapeProps {
  boatColor: string;
  trackColor: string;
}

/** The logo in a box of 100, for use inside another drawing. */
export const LogoShape: FC<LogoShapeProps> = ({boatColor, trackColor}) => (
  <G>
    <Path d={LOGO_SAIL + LOGO_HULL} fill={boatColor} />
    <Path
      d={LOGO_TRACK}
      fill="none"
      stroke={trackColor}
      strokeWidth={LOGO_TRACK_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </G>
);

interface LogoProps {
  size: number;
}

export const Logo: FC<LogoProps> = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <LogoShape boatColor={colors.text} trackColor={colors.accent} />
    </Svg>
  );
};

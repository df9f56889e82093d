import {isEstimate, statedWindDeg} from '@sailtrack/core/debrief';
import type {Wind} from '@sailtrack/core/wind';
import type {FC} from 'react';
import Svg, {Circle, G, Text as SvgText} from 'react-native-svg';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet, useTheme} from '../../theme';
import {svgFontFamily} from '../../theme/font';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {rosePoint} from './rose';
import {WindBadge} from './WindBadge';

interface WindPlateProps {
  wind: Wind;
  /** The chart is turned so that the wind comes from the top. */
  windUp: boolean;
  onChange: (windUp: boolean) => void;
}

const ROSE = 46;
const RING = 17.5;

const useSheet = themedSheet(({colors}) => ({
  plate: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  direction: {fontSize: 13, lineHeight: 16},
}));

/** The wind in a compass ring, to lay over a chart. A tap turns the chart to the wind, or back to north. */
export const WindPlate: FC<WindPlateProps> = ({wind, windUp, onChange}) => {
  const sheet = useSheet();
  const text = useText();
  const {colors} = useTheme();
  const fromDeg = statedWindDeg(wind);
  const direction = useFormat().direction(fromDeg);
  const estimate = isEstimate(wind);
  const view = text(windUp ? messages.windUp : messages.northUp);
  const north = rosePoint(windUp ? -fromDeg : 0, RING);
  return (
    <Touchable
      aria-label={`${text(estimate ? messages.about : messages.from, {direction})}. ${view}`}
      onPress={() => onChange(!windUp)}
      style={sheet.plate}>
      <Svg
        aria-hidden
        width={ROSE}
        height={ROSE}
        viewBox={`${-ROSE / 2} ${-ROSE / 2} ${ROSE} ${ROSE}`}>
        <Circle r={RING} fill="none" stroke={colors.outline} />
        <Circle cx={north.x} cy={north.y} r={5.5} fill={colors.background} />
        {/* North is N in all six languages, on a compass. */}
        <SvgText
          x={north.x}
          y={north.y + 3.6}
          textAnchor="middle"
          fontSize={10}
          fontWeight="700"
          fontFamily={svgFontFamily}
          fill={colors.text}>
          N
        </SvgText>
        <G transform="scale(0.58)">
          <WindBadge fromDeg={windUp ? 0 : fromDeg} />
        </G>
      </Svg>
      <Text
        variant="figure"
        maxFontSizeMultiplier={1.3}
        style={sheet.direction}>
        {estimate ? `≈${direction}` : direction}
      </Text>
    </Touchable>
  );
};

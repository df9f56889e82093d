import {isEstimate, statedWindDeg} from '@sailtrack/core/debrief';
import type {Wind} from '@sailtrack/core/wind';
import type {FC} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {WindBadge} from './WindBadge';

interface WindPlateProps {
  wind: Wind;
  /** The chart is turned so that the wind comes from the top. */
  windUp: boolean;
  onChange: (windUp: boolean) => void;
}

const ARROW = 28;

const useSheet = themedSheet(({colors}) => ({
  plate: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  direction: {fontSize: 15, lineHeight: 18},
  view: {fontSize: 11, lineHeight: 14, fontWeight: '600'},
}));

/** The wind, to lay over a chart. A tap turns the chart to the wind, or back to north. */
export const WindPlate: FC<WindPlateProps> = ({wind, windUp, onChange}) => {
  const sheet = useSheet();
  const text = useText();
  const fromDeg = statedWindDeg(wind);
  const direction = useFormat().direction(fromDeg);
  const estimate = isEstimate(wind);
  const view = text(windUp ? messages.windUp : messages.northUp);
  return (
    <Touchable
      aria-label={`${text(estimate ? messages.about : messages.from, {direction})}. ${view}`}
      onPress={() => onChange(!windUp)}
      style={sheet.plate}>
      <Svg aria-hidden width={ARROW} height={ARROW} viewBox="-20 -20 40 40">
        <WindBadge fromDeg={windUp ? 0 : fromDeg} />
      </Svg>
      <View>
        <Text
          variant="figure"
          maxFontSizeMultiplier={1.3}
          style={sheet.direction}>
          {estimate ? `≈${direction}` : direction}
        </Text>
        <Text color="accent" maxFontSizeMultiplier={1.3} style={sheet.view}>
          {view}
        </Text>
      </View>
    </Touchable>
  );
};

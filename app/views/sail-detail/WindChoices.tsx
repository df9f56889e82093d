import type {FC} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {rosePoint} from '../../components/wind/rose';
import {WindBadge} from '../../components/wind/WindBadge';
import {useText} from '../../locale/text';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../../theme';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {useSize} from '../../ui/useSize';
import {messages} from './messages';
import {useWindName} from './useWindName';
import type {OpenQuestion} from './useWindQuestion';

interface WindChoicesProps {
  question: OpenQuestion;
  /** What the chart's key takes up. */
  top: number;
}

const SIZE = TOUCH_TARGET;
const WIDTH = 112;
const NAME_HEIGHT = 18;

const useSheet = themedSheet(({colors}) => ({
  over: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Clear of the scale and the chart's credit.
    bottom: 16,
    pointerEvents: 'box-none',
  },
  choice: {position: 'absolute', width: WIDTH, alignItems: 'center'},
  name: {
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    fontWeight: '600',
    backgroundColor: colors.background,
  },
}));

/** Two arrows that blow at the track, each from its side of the chart. */
export const WindChoices: FC<WindChoicesProps> = ({question, top}) => {
  const sheet = useSheet();
  const text = useText();
  const nameOf = useWindName();
  const [size, onLayout] = useSize();
  const {width = 0, height = 0} = size ?? {};
  const room = {x: (width - WIDTH) / 2, y: (height - SIZE - NAME_HEIGHT) / 2};

  return (
    <View onLayout={onLayout} style={[sheet.over, {top}]}>
      {size &&
        question.choices.map(choice => {
          const {x, y} = rosePoint(choice.fromDeg, 1);
          // As far out as it fits along its own bearing, and clear of the buttons in the corners.
          const reach = 1 / Math.hypot(x / room.x, y / room.y);
          const point = nameOf(choice);
          return (
            <Touchable
              key={choice.answerDeg}
              aria-label={text(messages['question.arrow'], {point})}
              onPress={() => question.answer(choice)}
              style={[
                sheet.choice,
                {left: room.x + x * reach, top: room.y + y * reach},
              ]}>
              <Svg
                aria-hidden
                width={SIZE}
                height={SIZE}
                viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
                <WindBadge fromDeg={choice.fromDeg} />
              </Svg>
              <Text variant="caption" color="text" centered style={sheet.name}>
                {point}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
};

import {memo, type Ref, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {CHEQUER} from '../../theme/cardInks';
import type {CardStyle} from './cardStyles';
import {CARD, type CardContent, CardContext} from './parts/card';

interface CardProps {
  content: CardContent;
  style: CardStyle;
  width: number;
  /** The view to capture: the image alone, without the chequer behind it. */
  imageRef?: Ref<View>;
}

const VIEW_BOX = `0 0 ${CARD.width} ${CARD.height}`;
const SQUARE = 30;
const CHEQUER_PATH = Array.from(
  {length: CARD.height / SQUARE},
  (_, row) => `M${(row % 2) * SQUARE} ${(row + 0.5) * SQUARE}H${CARD.width}`,
).join('');

export const Card = memo(
  ({content, style: {ink, Drawing}, width, imageRef}: CardProps) => {
    const size = {width, height: (width * CARD.height) / CARD.width};
    const card = useMemo(() => ({...content, ink}), [content, ink]);
    return (
      <View aria-hidden style={size}>
        {!ink.ground && (
          <Svg {...size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
            <Rect {...CARD} fill={CHEQUER[0]} />
            <Path
              d={CHEQUER_PATH}
              stroke={CHEQUER[1]}
              strokeWidth={SQUARE}
              strokeDasharray={[SQUARE, SQUARE]}
            />
          </Svg>
        )}
        <View ref={imageRef} collapsable={false}>
          <Svg {...size} viewBox={VIEW_BOX}>
            {ink.ground && <Rect {...CARD} fill={ink.ground} />}
            <CardContext value={card}>
              <Drawing />
            </CardContext>
          </Svg>
        </View>
      </View>
    );
  },
);

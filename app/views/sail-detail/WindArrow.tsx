import {isEstimate, statedWindDeg} from '@sailtrack/core/debrief';
import type {Wind} from '@sailtrack/core/wind';
import type {FC} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Icon} from '../../ui/icons/Icon';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface WindArrowProps {
  wind: Wind;
}

/** Flies with the wind. */
export const WindArrow: FC<WindArrowProps> = ({wind}) => {
  const fromDeg = statedWindDeg(wind);
  const text = useText();
  const format = useFormat();
  return (
    <Row gap={4}>
      <View style={{transform: [{rotate: `${fromDeg}deg`}]}}>
        <Icon name="arrow-down-thin" size={26} color="wind" />
      </View>
      <Text variant="caption" color="text">
        {text(messages[isEstimate(wind) ? 'windAbout' : 'windFrom'], {
          direction: format.direction(fromDeg),
        })}
      </Text>
    </Row>
  );
};

import type {Line} from '@sailtrack/core/geo';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {MAX_PING_ACCURACY_M, pingEnd} from '../../services/start';
import {selectStartSetup} from '../../store/start';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Row} from '../../ui/Layout';
import {showToast} from '../../ui/Toast';
import {messages} from './messages';

const ENDS = ['pin', 'boat'] as const;

const sheet = StyleSheet.create({
  button: {flex: 1, alignSelf: 'stretch', paddingHorizontal: 6},
});

export const PingButtons: FC = () => {
  const text = useText();
  const format = useFormat();
  const setup = useStoreState(selectStartSetup);

  const ping = (end: keyof Line) =>
    showToast(
      text(messages[pingEnd(end) ?? `pinged.${end}`], {
        accuracy: format.metres(MAX_PING_ACCURACY_M),
      }),
    );

  return (
    <Row gap={8}>
      {ENDS.map(end => (
        <Button
          key={end}
          large
          variant={setup[end] ? 'secondary' : 'primary'}
          label={text(messages[`ping.${end}`])}
          onPress={() => ping(end)}
          style={sheet.button}
        />
      ))}
    </Row>
  );
};

import {COUNTDOWN_PRESETS_MIN} from '@sailtrack/core/start';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {
  startCountdown,
  stopCountdown,
  syncCountdown,
} from '../../services/start';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Figure} from '../../ui/Figure';
import {Column, Row} from '../../ui/Layout';
import {messages} from './messages';

/** Any later, Sync would move the gun of a race already under way. */
const SYNC_UNTIL_S = -20;

const sheet = StyleSheet.create({
  narrow: {flex: 1, paddingHorizontal: 4},
  wide: {flex: 2.5},
});

interface CountdownProps {
  /** Negative after the gun. */
  seconds: number | null;
}

export const Countdown: FC<CountdownProps> = ({seconds}) => {
  const text = useText();
  const format = useFormat();
  const {confirm} = useDialogs();
  const started = seconds !== null && seconds < 0;

  const stop = async () => {
    const question = {
      title: text(messages.stopTitle),
      confirmLabel: text(messages.stop),
    };
    if (started || (await confirm(question))) {
      stopCountdown();
    }
  };

  return (
    <Column gap={4}>
      <Figure
        centered
        size={88}
        label={text(started ? messages.sinceGun : messages.toGun)}
        color={seconds === null ? 'textMuted' : undefined}
        value={
          seconds === null
            ? '–:––'
            : (started ? '+' : '') + format.clock(seconds)
        }
      />
      <Row gap={8}>
        {seconds !== null && seconds > SYNC_UNTIL_S ? (
          <Button
            large
            label={text(messages.sync)}
            onPress={syncCountdown}
            style={sheet.wide}
          />
        ) : (
          COUNTDOWN_PRESETS_MIN.map(minutes => (
            <Button
              key={minutes}
              large
              label={text(messages.preset, {minutes})}
              onPress={() => startCountdown(minutes)}
              style={sheet.narrow}
            />
          ))
        )}
        {seconds !== null && (
          <Button
            large
            variant="secondary"
            label={text(messages.stop)}
            onPress={stop}
            style={sheet.narrow}
          />
        )}
      </Row>
    </Column>
  );
};

import {wrap360} from '@sailtrack/core/geo';
import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Message} from '../../i18n/scopedMessages';
import {useText} from '../../locale/text';
import {enterWind} from '../../services/start';
import {selectStartSetup} from '../../store/start';
import {useStoreState} from '../../store/store';
import {Field} from '../../ui/forms/Field';
import {TextBox} from '../../ui/forms/TextBox';
import {parseDecimal} from '../../ui/forms/validation';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

const STEP_DEG = 5;

const windOf = (typed: string) => {
  const deg = parseDecimal(typed.replace('°', ''));
  return deg >= 0 && deg <= 360 ? wrap360(Math.round(deg)) : null;
};

const sheet = StyleSheet.create({
  box: {flex: 1, minWidth: 0, fontSize: 28, fontWeight: '700'},
  step: {width: 68},
});

export const WindEntry: FC = () => {
  const text = useText();
  const {windFromDeg} = useStoreState(selectStartSetup);
  const [typed, setTyped] = useState<string | null>(null);
  const invalid = !!typed && windOf(typed) === null;

  const stepButton = (icon: 'minus' | 'plus', label: Message, deg: number) => (
    <IconButton
      floating
      repeats
      icon={icon}
      label={text(label, {step: STEP_DEG})}
      disabled={windFromDeg === null}
      onPress={() => {
        setTyped(null);
        enterWind(wrap360((windFromDeg ?? 0) + deg));
      }}
      style={sheet.step}
    />
  );

  return (
    <Field
      label={text(messages.wind)}
      error={invalid ? text(messages.windRange) : undefined}>
      <Row gap={8}>
        <TextBox
          label={text(messages.wind)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          invalid={invalid}
          value={typed ?? windFromDeg?.toString().padStart(3, '0') ?? ''}
          onChangeText={next => {
            setTyped(next);
            enterWind(windOf(next));
          }}
          onBlur={() => invalid || setTyped(null)}
          style={sheet.box}
        />
        {stepButton('minus', messages.windLeft, -STEP_DEG)}
        {stepButton('plus', messages.windRight, STEP_DEG)}
      </Row>
    </Field>
  );
};

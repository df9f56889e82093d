import {type Outline, outlineLines} from '@sailtrack/core/track';
import type {Wind} from '@sailtrack/core/wind';
import {useField} from 'formik';
import {type FC, useMemo} from 'react';
import {WindDial} from '../../components/wind/WindDial';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {messages} from './messages';
import {windOf} from './values';

interface WindSectionProps {
  outline: Outline;
  /** The wind that the analysis would now use. */
  wind: Wind | null;
}

export const WindSection: FC<WindSectionProps> = ({outline, wind}) => {
  const text = useText();
  const format = useFormat();
  const [{value: typed}, , {setValue}] = useField<string>('wind');
  const lines = useMemo(() => outlineLines(outline), [outline]);
  const hint = wind
    ? messages[wind.source === 'track' ? 'wind.estimated' : 'wind.entered']
    : messages['wind.unknown'];

  return (
    <Section title={text(messages.wind)}>
      <WindDial
        name={text(messages['wind.dial'])}
        lines={lines}
        fromDeg={windOf(typed) ?? wind?.fromDeg ?? null}
        onChange={deg => setValue(String(deg))}
      />
      <TextField
        name="wind"
        label={text(messages['wind.from'])}
        hint={text(hint, {direction: format.direction(wind?.fromDeg ?? null)})}
        inputMode="decimal"
      />
      {typed !== '' && (
        <Button
          variant="secondary"
          label={text(messages['wind.clear'])}
          onPress={() => setValue('')}
        />
      )}
    </Section>
  );
};

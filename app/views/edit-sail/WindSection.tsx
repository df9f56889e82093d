import type {AnalysedSail} from '@sailtrack/core/analysis';
import {isEstimate, statedWindDeg} from '@sailtrack/core/debrief';
import {type Outline, outlineLines} from '@sailtrack/core/track';
import type {Wind} from '@sailtrack/core/wind';
import {useField} from 'formik';
import {type FC, useMemo} from 'react';
import {findingMessages} from '../../components/sails/findings.messages';
import {WindDial} from '../../components/wind/WindDial';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {Text} from '../../ui/Text';
import {messages} from './messages';
import {windOf} from './values';

interface WindSectionProps {
  outline: Outline;
  preview: AnalysedSail;
}

const hintFor = (wind: Wind | null) => {
  if (!wind) {
    return messages['wind.unknown'];
  }
  if (isEstimate(wind)) {
    return messages['wind.estimated'];
  }
  return messages[wind.source === 'entered' ? 'wind.entered' : 'wind.measured'];
};

export const WindSection: FC<WindSectionProps> = ({
  outline,
  preview: {wind, tacks, gybes},
}) => {
  const text = useText();
  const format = useFormat();
  const [{value: typed}, , {setValue}] = useField<string>('wind');
  const lines = useMemo(() => outlineLines(outline), [outline]);
  const fromDeg = wind && statedWindDeg(wind);

  return (
    <Section title={text(messages.wind)}>
      <WindDial
        name={text(messages['wind.dial'])}
        lines={lines}
        fromDeg={windOf(typed) ?? fromDeg}
        onChange={deg => setValue(String(deg))}
      />
      {/* What the wind does to the sail shows where it is set. */}
      <Text variant="strong" centered>
        {wind
          ? `${text(findingMessages.tacks, {count: tacks})} ${text(findingMessages.gybes, {count: gybes})}`
          : '\u00a0'}
      </Text>
      <TextField
        name="wind"
        label={text(messages['wind.from'])}
        hint={text(hintFor(wind), {direction: format.direction(fromDeg)})}
        inputMode="decimal"
      />
      {typed !== '' && (
        <Button
          variant="secondary"
          label={text(messages['wind.clear'])}
          onPress={() => setValue('')}
        />
      )}
      <TextField
        name="breeze"
        label={text(messages['wind.speed'], {unit: format.speedUnit})}
        inputMode="decimal"
      />
    </Section>
  );
};

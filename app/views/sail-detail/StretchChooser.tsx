import {type AnalysedSail, racesOf} from '@sailtrack/core/analysis';
import type {Stretch} from '@sailtrack/core/track';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../../ui/Button';
import type {Choice} from '../../ui/choosers';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './messages';

interface StretchChooserProps {
  whole: AnalysedSail;
  stretch: Stretch | null;
  onChange: (stretch: Stretch | null) => void;
}

/** The whole sail, one of its races, or any stretch picked on the chart. */
export const StretchChooser: FC<StretchChooserProps> = ({
  whole,
  stretch,
  onChange,
}) => {
  const text = useText();
  const format = useFormat();
  const {choose} = useDialogs();
  const {open} = useNavigation();
  const time = format.timeIn(whole);
  const title = text(messages.stretch);

  const presets: Choice<Stretch | null>[] = [
    {value: null, label: text(messages['stretch.whole'])},
    ...racesOf(whole).map((race, index) => ({
      value: race,
      label: text(messages['stretch.race'], {
        number: index + 1,
        time: time(race.from),
      }),
    })),
  ];
  const preset = presets.find(
    ({value}) => value?.from === stretch?.from && value?.to === stretch?.to,
  );

  const pick = async () => {
    const choices = [
      ...presets,
      {value: 'other' as const, label: text(messages['stretch.choose'])},
    ];
    const picked = await choose<Stretch | null | 'other'>({
      title,
      choices,
      value: preset ? preset.value : 'other',
    });
    if (picked === 'other') {
      await open('PickStretch', {
        title,
        analysed: whole,
        initial: stretch,
        onPick: onChange,
      });
    } else if (picked !== undefined) {
      onChange(picked);
    }
  };

  const label =
    preset?.label ??
    text(messages['stretch.chosen'], {
      from: time(stretch!.from),
      to: time(stretch!.to),
    });
  return (
    <Button
      variant="plain"
      icon="arrow-expand-horizontal"
      label={label}
      onPress={pick}
    />
  );
};

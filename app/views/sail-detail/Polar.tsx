import {
  type AnalysedSail,
  polarsByWind,
  speedPolar,
} from '@sailtrack/core/analysis';
import {type FC, useMemo, useState} from 'react';
import {SidesLegend} from '../../components/sails/Legend';
import {PolarChart} from '../../components/wind/PolarChart';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Section} from '../../ui/forms/Section';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface PolarProps {
  analysed: AnalysedSail;
}

/** In all the day's wind, or in one band of it where instruments measured its strength. */
export const Polar: FC<PolarProps> = ({analysed}) => {
  const text = useText();
  const format = useFormat();
  const {choose} = useDialogs();
  const all = useMemo(() => speedPolar(analysed), [analysed]);
  const bands = useMemo(() => polarsByWind(analysed), [analysed]);
  const [bandKn, setBandKn] = useState<number | null>(null);
  if (all.length === 0) {
    return null;
  }

  const choices = [
    {value: null, label: text(messages['polar.all']), points: all},
    ...bands.map(({fromKn, toKn, points}) => ({
      value: fromKn,
      label: `${format.number(fromKn * format.unitsPerNm)}–${format.windSpeed(toKn)}`,
      points,
    })),
  ];
  const shown = choices.find(({value}) => value === bandKn) ?? choices[0];
  const pick = async () => {
    const title = text(messages.windSpeed);
    const picked = await choose({title, choices, value: shown.value});
    setBandKn(picked === undefined ? bandKn : picked);
  };

  return (
    <Section
      title={text(messages.polar)}
      aside={
        bands.length > 0 && (
          <Button
            variant="plain"
            icon="weather-windy"
            label={shown.label}
            onPress={pick}
          />
        )
      }>
      <Text variant="caption">{text(messages['polar.hint'])}</Text>
      <PolarChart
        name={text(messages.polar)}
        points={shown.points}
        topKn={Math.max(
          ...choices.flatMap(({points}) => points.map(p => p.avgSogKn)),
        )}
      />
      <SidesLegend />
    </Section>
  );
};

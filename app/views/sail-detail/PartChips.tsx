import type {Race} from '@sailtrack/core/analysis';
import type {FC} from 'react';
import {legName, raceName} from '../../components/sails/raceNames';
import {messages as raceMessages} from '../../components/sails/races.messages';
import {useText} from '../../locale/text';
import {useStageShape} from '../../ui/charts/StageLayout';
import {ChipBar} from '../../ui/ChipBar';
import {messages} from './messages';
import type {Part} from './parts';

interface PartChipsProps {
  races: Race[];
  part: Part;
  onChange: (part: Part) => void;
}

export const RaceTabs: FC<PartChipsProps> = ({races, part, onChange}) => {
  const text = useText();
  return (
    <ChipBar
      tabs
      wrap={useStageShape() === 'wide'}
      label={text(messages.races)}
      choices={[
        {value: undefined, label: text(messages.day)},
        ...races.map((_, value) => ({value, label: raceName(text, value)})),
      ]}
      value={part.race}
      onChange={race => onChange({race})}
    />
  );
};

/** Of the race that is chosen. */
export const LegChips: FC<PartChipsProps> = ({
  races,
  part: {race, leg},
  onChange,
}) => {
  const text = useText();
  const {legs} = races[race!];
  return (
    <ChipBar<Part['leg']>
      key={race}
      wrap={useStageShape() === 'wide'}
      label={text(messages.legs)}
      choices={[
        {value: undefined, label: text(messages.verdict)},
        {value: 'start', label: text(raceMessages.start)},
        ...legs.map((_, value) => ({value, label: legName(text, legs, value)})),
      ]}
      value={leg}
      onChange={chosen => onChange({race, leg: chosen})}
    />
  );
};

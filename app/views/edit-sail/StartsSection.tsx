import {analyseSail, type Start} from '@sailtrack/core/analysis';
import type {Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Section} from '../../ui/forms/Section';
import {ListRow} from '../../ui/lists/ListRow';
import {messages as raceMessages} from '../edit-races/messages';
import {messages as sailDetailMessages} from '../sail-detail/messages';
import {EditRow} from './EditRow';
import {messages} from './messages';
import {type EditValues, withItem} from './values';

interface StartsSectionProps {
  sailId: string;
  track: Track;
}

export const StartsSection: FC<StartsSectionProps> = ({sailId, track}) => {
  const text = useText();
  const format = useFormat();
  const {open} = useNavigation();
  const {values, setFieldValue} = useFormikContext<EditValues>();
  const {starts} = values;
  const setValue = (changed: Start[]) => setFieldValue('starts', changed);

  const edit = (index: number) =>
    open('EditStart', {
      // Untrimmed, or a gun that the trim leaves out would be moved into it.
      analysed: analyseSail(track)!,
      others: withItem(starts, index),
      // The next race usually starts on the same line.
      initial: starts[index] ?? starts.at(-1),
      onPick: (start: Start) => setValue(withItem(starts, index, start)),
    });

  return (
    <Section flush title={text(messages.starts)}>
      {starts.map(({gunAt}, index) => (
        <EditRow
          key={index}
          icon="flag-outline"
          title={text(sailDetailMessages.start, {
            time: format.timeWithSeconds(gunAt),
          })}
          onPress={() => edit(index)}
          onRemove={() => setValue(withItem(starts, index))}
        />
      ))}
      <ListRow
        icon="plus"
        title={text(messages['start.add'])}
        subtitle={text(messages['start.hint'])}
        onPress={() => edit(starts.length)}
      />
      <ListRow
        icon="flag-checkered"
        title={text(raceMessages.row)}
        subtitle={text(raceMessages.hint)}
        onPress={() => open('EditRaces', {sailId})}
      />
    </Section>
  );
};

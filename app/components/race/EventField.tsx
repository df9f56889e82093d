import type {MyEvent} from '@sailtrack/core/api/events';
import {useField} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {useText} from '../../locale/text';
import {Picker} from '../../ui/forms/Picker';
import {messages} from './messages';

interface EventFieldProps {
  events: MyEvent[];
  onPick?: (event: MyEvent | undefined) => void;
}

/** Picks the form's `eventId`. A sailor with no events is not asked. */
export const EventField: FC<EventFieldProps> = ({events, onPick}) => {
  const text = useText();
  const format = useFormat();
  const [{value}, , {setValue}] = useField<string | null>('eventId');
  const label = text(messages.event);
  const choices = [
    {value: null, label: text(messages.noEvent)},
    ...events.map(({id, name, startsAt}) => ({
      value: id,
      label: name,
      hint: format.dateTime(startsAt),
    })),
  ];
  const pick = (eventId: string | null) => {
    setValue(eventId);
    onPick?.(events.find(({id}) => id === eventId));
  };
  return (
    events.length > 0 && (
      <Picker label={label} choices={choices} value={value} onChange={pick} />
    )
  );
};

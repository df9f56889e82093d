import type {MyEvent} from '@sailtrack/core/api/events';
import {withEventStart} from '@sailtrack/core/race';
import type {Track} from '@sailtrack/core/track';
import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {EventField} from '../../components/race/EventField';
import {useMyEvents} from '../../components/race/useMyEvents';
import {selectPreferences} from '../../store/settings';
import {useStoreState} from '../../store/store';
import type {EditValues} from './values';

interface EventChoiceProps {
  track: Track;
}

/** Picking an event brings its line and gun, and takes away those of the one before. */
export const EventChoice: FC<EventChoiceProps> = ({track}) => {
  const {values, setFieldValue} = useFormikContext<EditValues>();
  const {bowOffsetM} = useStoreState(selectPreferences);
  const events = useMyEvents(track[0].t[0]);
  const pick = (event?: MyEvent) => {
    const former = events.find(({id}) => id === values.eventId);
    const own = values.starts.filter(({gunAt}) => gunAt !== former?.startsAt);
    setFieldValue(
      'starts',
      withEventStart(own, event, track).map(start =>
        own.includes(start) ? start : {bowOffsetM, ...start},
      ),
    );
  };
  return <EventField events={events} onPick={pick} />;
};

import type {RaceEvent} from '@sailtrack/core/api/events';
import {MAX_TITLE_LENGTH} from '@sailtrack/core/limits';
import type {Layout} from '@sailtrack/core/race';
import pick from 'lodash/pick';
import {type FC, useState} from 'react';
import {messages as raceMessages} from '../../components/race/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {
  useCreateEventMutation,
  useUpdateEventMutation,
} from '../../store/eventsApi';
import {Form} from '../../ui/forms/Form';
import {
  MomentFields,
  momentOf,
  momentRules,
  type MomentValues,
  momentValues,
} from '../../ui/forms/MomentFields';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {requiredText, yup} from '../../ui/forms/validation';
import {ListRow} from '../../ui/lists/ListRow';
import {messages as clubMessages} from '../club/messages';
import {messages as eventMessages} from '../event/messages';
import {messages} from './messages';

interface EditEventProps {
  clubId: string;
  /** Left out for a new one. */
  event?: RaceEvent;
}

interface EventValues extends MomentValues {
  name: string;
  layout: Layout;
}

const schema = yup.object({
  ...momentRules,
  name: requiredText(MAX_TITLE_LENGTH),
});

const NO_COURSE: Layout = {startLine: null, marks: [], finishLine: null};

const valuesOf = (event?: RaceEvent): EventValues =>
  event
    ? {
        ...momentValues(event.startsAt),
        name: event.name,
        layout: pick(event, 'startLine', 'marks', 'finishLine'),
      }
    : {day: new Date(), time: '', name: '', layout: NO_COURSE};

export const EditEvent: FC<EditEventProps> = ({clubId, event}) => {
  const text = useText();
  const {open, close, replace} = useNavigation();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [initial] = useState(valuesOf(event));
  useTopBar(text(event ? eventMessages.edit : clubMessages.createEvent));

  const save = async ({name, layout, ...moment}: EventValues) => {
    const startsAt = momentOf(moment);
    if (!event) {
      const {id} = await createEvent({
        clubId,
        name,
        startsAt,
        ...layout,
      }).unwrap();
      return replace('Event', {eventId: id});
    }
    // Only what was changed here, or a rename would undo another officer's new gun.
    await updateEvent({
      id: event.id,
      name,
      ...(startsAt !== momentOf(initial) && {startsAt}),
      ...(layout !== initial.layout && layout),
    }).unwrap();
    return close();
  };

  return (
    <Form initialValues={initial} schema={schema} onSubmit={save}>
      {({values: {layout}, setFieldValue}) => (
        <>
          <Section>
            <TextField name="name" required label={text(messages.name)} />
            <MomentFields timeLabel={text(messages.gun)} />
          </Section>
          <Section flush title={text(raceMessages.course)}>
            <ListRow
              icon="map-marker-path"
              title={text(messages.setCourse)}
              subtitle={text(messages.courseSummary, {
                hasLine: !!layout.startLine,
                marks: layout.marks.length,
              })}
              onPress={() =>
                open('CourseEditor', {
                  layout,
                  onPick: (picked: Layout) => setFieldValue('layout', picked),
                })
              }
            />
          </Section>
        </>
      )}
    </Form>
  );
};

import type {RaceEvent} from '@sailtrack/core/api/events';
import {MINUTE_MS} from '@sailtrack/core/time';
import {type FC, useState} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {useUpdateEventMutation} from '../../store/eventsApi';
import {Button} from '../../ui/Button';
import {Field} from '../../ui/forms/Field';
import {Form} from '../../ui/forms/Form';
import {
  MomentFields,
  momentOf,
  momentRules,
  type MomentValues,
  momentValues,
} from '../../ui/forms/MomentFields';
import {Section} from '../../ui/forms/Section';
import {yup} from '../../ui/forms/validation';
import {Row} from '../../ui/Layout';
import {messages} from './messages';

interface NewGunProps {
  event: RaceEvent;
}

/** One to tap on each signal: warning, preparatory, one minute and the start. */
const SIGNALS_MIN = [5, 4, 1, 0];

const schema = yup.object(momentRules);

export const NewGun: FC<NewGunProps> = ({event}) => {
  const text = useText();
  const {close} = useNavigation();
  const [update] = useUpdateEventMutation();
  const [initial] = useState(momentValues(event.startsAt));
  useTopBar(text(messages.newGun));

  const save = async (values: MomentValues) => {
    await update({id: event.id, startsAt: momentOf(values)}).unwrap();
    await close();
  };

  return (
    <Form initialValues={initial} schema={schema} onSubmit={save}>
      {({setValues}) => (
        <Section>
          <Field label={text(messages.fromNow)}>
            <Row gap={6}>
              {SIGNALS_MIN.map(minutes => (
                <Button
                  key={minutes}
                  grow
                  variant="secondary"
                  label={text(messages.inMinutes, {minutes})}
                  onPress={() =>
                    setValues(momentValues(Date.now() + minutes * MINUTE_MS))
                  }
                />
              ))}
            </Row>
          </Field>
          <MomentFields timeLabel={text(messages.gunTime)} />
        </Section>
      )}
    </Form>
  );
};

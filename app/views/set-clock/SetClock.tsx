import {dateDoubtOf, ROLLOVER_MS} from '@sailtrack/core/formats';
import {
  fromWallClock,
  HOUR_MS,
  isoTime,
  MINUTE_MS,
  SECOND_MS,
  toWallClock,
} from '@sailtrack/core/time';
import type {FormikHelpers} from 'formik';
import {type FC, useState} from 'react';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {parseTimeOfDay} from '../../locale/typedTime';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {Form} from '../../ui/forms/Form';
import {
  MomentFields,
  momentRules,
  type MomentValues,
} from '../../ui/forms/MomentFields';
import {Section} from '../../ui/forms/Section';
import {yup} from '../../ui/forms/validation';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {messages} from './messages';

interface SetClockProps {
  /** The track's first time, as it stands. */
  startMs: number;
  timeZone: string | undefined;
  /** What to add to every time. It is called once this screen has closed. */
  onPick: (shiftMs: number) => void;
}

const schema = yup.object(momentRules);

/** The calendar holds a day as a date in the phone's zone, wherever it was sailed. */
const valuesAt = (wallMs: number): MomentValues => {
  const [day, time] = isoTime(wallMs).split('T');
  return {day: new Date(`${day}T12:00`), time: time.slice(0, 5)};
};

const wallMsOf = ({day, time}: MomentValues) =>
  Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) +
  (parseTimeOfDay(time) ?? 0) * SECOND_MS;

export const SetClock: FC<SetClockProps> = ({startMs, timeZone, onPick}) => {
  const text = useText();
  const {close} = useNavigation();
  const doubt = dateDoubtOf(startMs);
  const [initialValues] = useState(() =>
    doubt === 'unset'
      ? {day: new Date(), time: ''}
      : valuesAt(toWallClock(startMs, timeZone)),
  );
  useTopBar(text(messages.title));

  const pick = async (
    values: MomentValues,
    form: FormikHelpers<MomentValues>,
  ) => {
    const pickedMs = fromWallClock(wallMsOf(values), timeZone);
    // The phone's own clock may be a little slow.
    if (pickedMs > Date.now() + HOUR_MS) {
      form.setFieldError('time', text(messages.future));
      return;
    }
    // A time with no seconds keeps the track's own, which a GPS has right in any zone.
    const stepMs = pickedMs % MINUTE_MS ? SECOND_MS : MINUTE_MS;
    await close();
    onPick(pickedMs - (startMs - (startMs % stepMs)));
  };

  return (
    <Form
      initialValues={initialValues}
      schema={schema}
      submitLabel={text(common.ok)}
      onSubmit={pick}>
      {form => (
        <>
          {doubt === 'rollover' && (
            <Notice
              text={text(messages.rollover)}
              action={{
                label: text(messages['rollover.add']),
                onPress: () =>
                  void form.setValues(
                    valuesAt(toWallClock(startMs + ROLLOVER_MS, timeZone)),
                  ),
              }}
            />
          )}
          <Section>
            <Text>{text(messages.hint)}</Text>
            <MomentFields
              timeLabel={text(messages.time)}
              timeHint={text(messages['time.hint'])}
            />
          </Section>
        </>
      )}
    </Form>
  );
};

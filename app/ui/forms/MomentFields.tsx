import {format} from 'date-fns/format';
import {set} from 'date-fns/set';
import {useField} from 'formik';
import type {FC} from 'react';
import {useFormat} from '../../locale/format';
import {translate, useText} from '../../locale/text';
import {parseTimeOfDay} from '../../locale/typedTime';
import {Dialog} from '../dialogs/Dialog';
import {useDialogs} from '../dialogs/useDialogs';
import {Calendar} from './Calendar';
import {messages} from './Calendar.messages';
import {PickerButton} from './Picker';
import {TextField} from './TextField';
import {yup} from './validation';

/** A moment in the phone's time zone, as a form holds it. */
export interface MomentValues {
  day: Date;
  time: string;
}

export const momentRules = {
  time: yup
    .string()
    .required()
    .test(
      'time',
      () => translate(messages.notTime),
      typed => parseTimeOfDay(typed ?? '') !== null,
    ),
};

export const momentValues = (moment: string | number): MomentValues => {
  const day = new Date(moment);
  return {day, time: format(day, day.getSeconds() ? 'HH:mm:ss' : 'HH:mm')};
};

/** Of values that passed `momentRules`. */
export const momentOf = ({day, time}: MomentValues): string => {
  const s = parseTimeOfDay(time) ?? 0;
  const clock = {
    hours: Math.floor(s / 3600),
    minutes: Math.floor(s / 60) % 60,
    seconds: s % 60,
    milliseconds: 0,
  };
  return set(day, clock).toISOString();
};

interface MomentFieldsProps {
  timeLabel: string;
  /** For a time that is not by the phone's clock. */
  timeHint?: string;
}

/** Edits the form's `day` and `time`. */
export const MomentFields: FC<MomentFieldsProps> = ({timeLabel, timeHint}) => {
  const text = useText();
  const {dated} = useFormat();
  const {ask} = useDialogs();
  const [{value: day}, , {setValue}] = useField<Date>('day');
  const label = text(messages.date);

  const pickDay = async () =>
    setValue(
      await ask<Date>(answer => (
        <Dialog title={label} onDismiss={() => answer(day)}>
          <Calendar value={day} onPick={answer} />
        </Dialog>
      )),
    );

  return (
    <>
      <PickerButton
        required
        label={label}
        chosen={dated('PPPP')(day)}
        onPress={pickDay}
      />
      <TextField
        name="time"
        required
        selectTextOnFocus
        keyboardType="numbers-and-punctuation"
        label={timeLabel}
        hint={timeHint ?? text(messages.timeHint)}
      />
    </>
  );
};

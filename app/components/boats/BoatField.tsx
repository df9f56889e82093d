import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {sailNumberOf} from '../../services/boats';
import type {SailSettings} from '../../store/sails';
import {Picker} from '../../ui/forms/Picker';
import {messages} from './messages';
import {useBoatChoices} from './useBoatChoices';

type BoatValues = Pick<SailSettings, 'boatId' | 'sailNumber'>;

/** Picks the form's `boatId`, and its `sailNumber` with it. A sail keeps the number that it was sailed under. */
export const BoatField: FC = () => {
  const text = useText();
  const {values, initialValues, setValues} = useFormikContext<BoatValues>();
  const choices = useBoatChoices(initialValues.boatId);
  const pick = (boatId: string | null) =>
    setValues({
      ...values,
      boatId,
      sailNumber:
        boatId === initialValues.boatId
          ? initialValues.sailNumber
          : sailNumberOf(boatId),
    });
  return (
    choices.length > 0 && (
      <Picker
        label={text(messages.boat)}
        hint={values.sailNumber ?? undefined}
        choices={choices}
        value={values.boatId}
        onChange={pick}
      />
    )
  );
};

import type {Boat} from '@sailtrack/core/api/boats';
import pick from 'lodash/pick';
import {type FC, useState} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {type BoatSettings, deleteBoat, editBoat} from '../../services/boats';
import {changedValues} from '../../ui/forms/changedValues';
import {Form} from '../../ui/forms/Form';
import {BoatFields, boatSchema} from './BoatFields';
import {ChecklistLink} from './ChecklistLink';
import {Crew} from './Crew';
import {messages} from './messages';
import {Parting} from './Parting';

interface OwnBoatProps {
  boat: Boat;
}

export const OwnBoat: FC<OwnBoatProps> = ({boat}) => {
  const text = useText();
  const {close} = useNavigation();
  const [initial] = useState(() =>
    pick(boat, 'name', 'className', 'sailNumber', 'photoUrl'),
  );
  const save = (values: BoatSettings) =>
    editBoat(boat.id, changedValues(initial, values)).then(close);

  return (
    <Form initialValues={initial} schema={boatSchema} onSubmit={save}>
      <BoatFields sailNumberHint={text(messages['sailNumber.hint'])} />
      <ChecklistLink boatId={boat.id} />
      <Crew boatId={boat.id} editable />
      <Parting kind="delete" name={boat.name} act={() => deleteBoat(boat.id)} />
    </Form>
  );
};

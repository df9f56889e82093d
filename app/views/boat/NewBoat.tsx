import {type FC, useState} from 'react';
import {newId} from '../../helpers/id';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {type BoatSettings, registerBoat} from '../../services/boats';
import {Form} from '../../ui/forms/Form';
import {BoatFields, boatSchema} from './BoatFields';
import {messages} from './messages';

const BLANK: BoatSettings = {
  name: '',
  className: '',
  sailNumber: '',
  photoUrl: null,
};

export const NewBoat: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const [id] = useState(newId);
  useTopBar(text(messages.register));
  return (
    <Form
      initialValues={BLANK}
      schema={boatSchema}
      onSubmit={values => registerBoat(id, values).then(close)}>
      <BoatFields />
    </Form>
  );
};

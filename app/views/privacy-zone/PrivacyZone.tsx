import type {ZoneSettings} from '@sailtrack/core/privacy';
import pick from 'lodash/pick';
import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {changeMe, selectMe} from '../../services/session';
import {useStoreState} from '../../store/store';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Form} from '../../ui/forms/Form';
import {yup} from '../../ui/forms/validation';
import {ListRow} from '../../ui/lists/ListRow';
import {showError} from '../../ui/Toast';
import {messages} from './messages';
import {ZoneFields} from './ZoneFields';

const schema = yup.object({privacyCenter: yup.mixed().required()});

export const PrivacyZone: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const {confirm} = useDialogs();
  const me = useStoreState(selectMe);
  useTopBar(text(messages.zone));

  const save = ({privacyCenter, privacyRadiusM}: ZoneSettings) =>
    changeMe({privacyCenter, privacyRadiusM}).then(close);

  const remove = async () =>
    (await confirm({
      title: text(messages['remove.title']),
      message: text(messages['remove.message']),
      confirmLabel: text(messages['remove.confirm']),
      danger: true,
    })) && changeMe({privacyCenter: null}).then(close, showError);

  return (
    me && (
      <Form
        initialValues={pick(
          me,
          'privacyCenter',
          'privacyRadiusM',
          'privacyOffset',
        )}
        schema={schema}
        onSubmit={save}>
        <ZoneFields />
        {me.privacyCenter && (
          <ListRow
            danger
            icon="shield-off-outline"
            title={text(messages.remove)}
            onPress={remove}
          />
        )}
      </Form>
    )
  );
};

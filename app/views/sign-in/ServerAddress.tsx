import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {Section} from '../../components/forms/Section';
import {TextField} from '../../components/forms/TextField';
import {yup} from '../../components/forms/validation';
import {Notice} from '../../components/Notice';
import {OWN_SERVER_URL} from '../../device/serverAddress';
import {translate, useText} from '../../helpers/locale';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {chooseServer, serverUrlOf} from '../../services/session';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {messages} from './messages';

const schema = yup.object({
  address: yup.string().test({
    message: () => translate(messages['server.invalid']),
    test: typed => serverUrlOf(typed ?? '') !== null,
  }),
});

export const ServerAddress: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const present = useStoreState(selectServerUrl);
  useTopBar(text(messages['server.title']));
  return (
    <Form
      initialValues={{address: present}}
      schema={schema}
      onSubmit={async ({address}) => {
        await chooseServer(serverUrlOf(address) ?? present);
        await close();
      }}>
      {({values: {address}, setFieldValue}) => (
        <Section>
          <TextField
            name="address"
            label={text(messages['server.address'])}
            hint={text(messages['server.hint'])}
            required
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          {serverUrlOf(address)?.startsWith('http:') && (
            <Notice
              tone="warning"
              text={text(messages['server.unencrypted'])}
            />
          )}
          {address !== OWN_SERVER_URL && (
            <Button
              variant="plain"
              label={text(messages['server.useOwn'])}
              onPress={() => setFieldValue('address', OWN_SERVER_URL)}
            />
          )}
        </Section>
      )}
    </Form>
  );
};

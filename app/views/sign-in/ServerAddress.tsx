import type {FC} from 'react';
import {OWN_SERVER_URL} from '../../device/serverAddress';
import {translate, useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {useTopBar} from '../../navigation/useTopBar';
import {chooseServer, serverUrlOf} from '../../services/session';
import {selectServerUrl} from '../../store/session';
import {useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Form} from '../../ui/forms/Form';
import {Section} from '../../ui/forms/Section';
import {TextField} from '../../ui/forms/TextField';
import {yup} from '../../ui/forms/validation';
import {Notice} from '../../ui/Notice';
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

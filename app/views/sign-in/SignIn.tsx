import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {CAN_CHOOSE_SERVER} from '../../device/serverAddress';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {
  continuedAsGuest,
  selectExpiredSession,
  selectServerUrl,
} from '../../store/session';
import {useStoreDispatch, useStoreState} from '../../store/store';
import {Button} from '../../ui/Button';
import {Logo} from '../../ui/icons/Logo';
import {Column, Row} from '../../ui/Layout';
import {ListRow} from '../../ui/lists/ListRow';
import {Notice} from '../../ui/Notice';
import {Page} from '../../ui/Page';
import {Text} from '../../ui/Text';
import {EmailForm} from './EmailForm';
import {messages} from './messages';
import {ProviderButtons} from './ProviderButtons';

const sheet = StyleSheet.create({
  brand: {justifyContent: 'center', paddingTop: 28, paddingBottom: 0},
});

export const SignIn: FC = () => {
  const text = useText();
  const dispatch = useStoreDispatch();
  const {open} = useNavigation();
  const expired = useStoreState(selectExpiredSession);
  const serverUrl = useStoreState(selectServerUrl);
  return (
    <Page>
      {expired && <Notice text={text(messages.expired)} />}
      <Row padded style={sheet.brand}>
        <Logo size={56} />
        <Text variant="title">Sailtrack</Text>
      </Row>
      <EmailForm initialEmail={expired?.email ?? ''} />
      <ProviderButtons />
      <Column padded gap={0}>
        <Button
          variant="plain"
          label={text(messages.asGuest)}
          onPress={() => dispatch(continuedAsGuest())}
        />
        <Text variant="caption" centered>
          {text(messages.asGuestHint)}
        </Text>
      </Column>
      {CAN_CHOOSE_SERVER && (
        <ListRow
          icon="server-network"
          title={text(messages['server.title'])}
          subtitle={serverUrl}
          onPress={() => open('ServerAddress')}
        />
      )}
    </Page>
  );
};

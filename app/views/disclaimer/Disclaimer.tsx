import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {messages as notForNavigationMessages} from '../../components/dialogs/useDisclaimer.messages';
import {ActionBar, barButton} from '../../components/forms/ActionBar';
import {Section} from '../../components/forms/Section';
import {Logo} from '../../components/icons/Logo';
import {Column} from '../../components/Layout';
import {Page} from '../../components/Page';
import {Text} from '../../components/Text';
import {useText} from '../../helpers/locale';
import {useTopBar} from '../../navigation/useTopBar';
import {disclaimerAccepted} from '../../store/settings';
import {useStoreDispatch} from '../../store/store';
import {messages} from './messages';

const sheet = StyleSheet.create({
  welcome: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});

export const Disclaimer: FC = () => {
  const text = useText();
  const dispatch = useStoreDispatch();
  useTopBar('Sailtrack');
  return (
    <>
      <Page>
        <Column padded gap={24} style={sheet.welcome}>
          <Logo size={136} />
          <Text variant="title" centered>
            {text(messages.tagline)}
          </Text>
        </Column>
        <Section title={text(notForNavigationMessages.title)}>
          <Text>{text(notForNavigationMessages.body)}</Text>
        </Section>
      </Page>
      <ActionBar>
        <Button
          label={text(messages.accept)}
          onPress={() => dispatch(disclaimerAccepted())}
          style={barButton}
        />
      </ActionBar>
    </>
  );
};

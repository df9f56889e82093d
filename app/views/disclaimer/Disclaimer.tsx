import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {messages as notForNavigationMessages} from '../../components/map/useDisclaimer.messages';
import {useText} from '../../locale/text';
import {useTopBar} from '../../navigation/useTopBar';
import {disclaimerAccepted} from '../../store/settings';
import {useStoreDispatch} from '../../store/store';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {Section} from '../../ui/forms/Section';
import {Logo} from '../../ui/icons/Logo';
import {Column} from '../../ui/Layout';
import {Page} from '../../ui/Page';
import {Text} from '../../ui/Text';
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
          grow
          label={text(messages.accept)}
          onPress={() => dispatch(disclaimerAccepted())}
        />
      </ActionBar>
    </>
  );
};

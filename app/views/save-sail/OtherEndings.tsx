import type {FC} from 'react';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {discardRecording, resumeRecording} from '../../services/recorder';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Column} from '../../ui/Layout';
import {messages} from './messages';

/** What can be done with a stopped recording, other than saving it. */
export const OtherEndings: FC = () => {
  const text = useText();
  const {close} = useNavigation();
  const {askBefore} = useDialogs();

  const discard = () =>
    askBefore(() => discardRecording().then(close), {
      title: text(messages['discard.title']),
      message: text(messages['discard.message']),
      confirmLabel: text(messages['discard.confirm']),
      danger: true,
    });

  return (
    <Column padded gap={4}>
      <Button
        variant="plain"
        icon="play"
        label={text(messages.carryOn)}
        onPress={() => resumeRecording().then(close)}
      />
      <Button
        variant="plainDanger"
        icon="delete-outline"
        label={text(messages.discard)}
        onPress={discard}
      />
    </Column>
  );
};

import {useText} from '../../locale/text';
import type {Action} from '../../ui/actions';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './useDisclaimer.messages';

/** The action that shows the disclaimer again. */
export const useDisclaimer = (): Action => {
  const text = useText();
  const {confirm} = useDialogs();
  const title = text(messages.title);
  return {
    label: title,
    onPress: () => confirm({title, message: text(messages.body)}),
  };
};

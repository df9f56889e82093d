import {useDialogs} from '../../components/dialogs/useDialogs';
import type {Action} from '../../components/Notice';
import {useText} from '../../helpers/locale';
import {messages} from './messages';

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

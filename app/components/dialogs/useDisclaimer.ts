import {useText} from '../../helpers/locale';
import type {Action} from '../actions';
import {useDialogs} from './useDialogs';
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

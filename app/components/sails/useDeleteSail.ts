import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {deleteSail} from '../../services/library';
import type {SailEntry} from '../../store/sails';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './messages';

/** Asks first. */
export const useDeleteSail = () => {
  const text = useText();
  const {askBefore} = useDialogs();
  return ({id, title}: SailEntry, onDeleted?: () => void) =>
    askBefore(() => deleteSail(id).then(onDeleted), {
      title: text(messages['delete.title']),
      message: text(messages['delete.message'], {title}),
      confirmLabel: text(common.delete),
      danger: true,
    });
};

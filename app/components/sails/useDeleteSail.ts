import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {deleteSail} from '../../services/library';
import type {SailEntry} from '../../store/sails';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

/** Asks first. */
export const useDeleteSail = () => {
  const text = useText();
  const {confirm} = useDialogs();
  return async ({id, title}: SailEntry, onDeleted?: () => void) => {
    const confirmed = await confirm({
      title: text(messages['delete.title']),
      message: text(messages['delete.message'], {title}),
      confirmLabel: text(common.delete),
      danger: true,
    });
    if (confirmed) {
      await deleteSail(id).then(onDeleted, showError);
    }
  };
};

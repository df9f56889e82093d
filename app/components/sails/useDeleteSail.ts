import {useText} from '../../helpers/locale';
import {deleteSail} from '../../services/library';
import type {SailEntry} from '../../store/sails';
import {useDialogs} from '../dialogs/useDialogs';
import {common} from '../messages';
import {showError} from '../Toast';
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

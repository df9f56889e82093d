import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {deleteOtherBoats} from '../../services/library';
import type {OtherBoat} from '../../store/otherBoats';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {messages} from './messages';

/** Asks first. */
export const useDeleteBoats = () => {
  const text = useText();
  const {askBefore} = useDialogs();
  return (boats: OtherBoat[]) =>
    askBefore(() => deleteOtherBoats(boats.map(({id}) => id)), {
      title: text(messages['delete.title'], {count: boats.length}),
      message: text(messages['delete.message']),
      confirmLabel: text(common.delete),
      danger: true,
    });
};

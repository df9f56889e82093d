import type {IconAction} from '../actions';
import {ListRow} from '../lists/ListRow';
import {Dialog} from './Dialog';
import {useDialogs} from './useDialogs';

/** Shows a list of actions, and runs the one that is chosen. */
export const useMenu = () => {
  const {ask} = useDialogs();
  return async (title: string, actions: IconAction[]) => {
    const chosen = await ask<IconAction | null>(answer => (
      <Dialog title={title} onDismiss={() => answer(null)}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            danger={action.danger}
            onPress={() => answer(action)}
          />
        ))}
      </Dialog>
    ));
    chosen?.onPress();
  };
};

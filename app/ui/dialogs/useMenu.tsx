import type {FC} from 'react';
import type {IconAction} from '../actions';
import {ListRow} from '../lists/ListRow';
import {Dialog} from './Dialog';
import {useDialogs} from './useDialogs';

interface MenuDialogProps {
  title: string;
  actions: IconAction[];
  onAnswer: (action: IconAction | null) => void;
}

const MenuDialog: FC<MenuDialogProps> = ({title, actions, onAnswer}) => (
  <Dialog title={title} onDismiss={() => onAnswer(null)}>
    {actions.map(action => (
      <ListRow
        key={action.label}
        icon={action.icon}
        title={action.label}
        danger={action.danger}
        onPress={() => onAnswer(action)}
      />
    ))}
  </Dialog>
);

/** Shows a list of actions, and runs the one that is chosen. */
export const useMenu = () => {
  const {ask} = useDialogs();
  return async (title: string, actions: IconAction[]) =>
    (
      await ask<IconAction | null>(answer => (
        <MenuDialog title={title} actions={actions} onAnswer={answer} />
      ))
    )?.onPress();
};

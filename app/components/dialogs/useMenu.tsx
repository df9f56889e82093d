import type {FC} from 'react';
import {useText} from '../../helpers/locale';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {common} from '../messages';
import type {SwipeAction} from '../SwipeRow';
import {Dialog} from './Dialog';
import {useDialogs} from './useDialogs';

interface MenuDialogProps {
  title: string;
  actions: SwipeAction[];
  onAnswer: (action: SwipeAction | null) => void;
}

const MenuDialog: FC<MenuDialogProps> = ({title, actions, onAnswer}) => {
  const text = useText();
  const dismiss = () => onAnswer(null);
  return (
    <Dialog
      title={title}
      onDismiss={dismiss}
      buttons={
        <Button variant="plain" label={text(common.cancel)} onPress={dismiss} />
      }>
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
};

/** Shows a list of actions, and runs the one that is chosen. */
export const useMenu = () => {
  const {ask} = useDialogs();
  return async (title: string, actions: SwipeAction[]) =>
    (
      await ask<SwipeAction | null>(answer => (
        <MenuDialog title={title} actions={actions} onAnswer={answer} />
      ))
    )?.onPress();
};

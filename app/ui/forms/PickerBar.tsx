import type {FC} from 'react';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {useNavigation} from '../../navigation/useNavigation';
import {Button} from '../Button';
import {ActionBar} from './ActionBar';

interface PickerBarProps {
  onPick: () => void;
  disabled?: boolean;
}

/** Cancel and OK, for a screen that only picks a value for the one under it. */
export const PickerBar: FC<PickerBarProps> = ({onPick, disabled}) => {
  const text = useText();
  const {close} = useNavigation();
  const accept = () => {
    onPick();
    close();
  };
  return (
    <ActionBar>
      <Button
        grow
        variant="secondary"
        label={text(common.cancel)}
        onPress={close}
      />
      <Button
        grow
        label={text(common.ok)}
        disabled={disabled}
        onPress={accept}
      />
    </ActionBar>
  );
};

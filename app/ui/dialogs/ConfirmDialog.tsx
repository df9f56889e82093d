import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {GUTTER} from '../../theme';
import {Button} from '../Button';
import {Text} from '../Text';
import {Dialog} from './Dialog';

export interface Question {
  title: string;
  message?: string;
  /** Without one, the dialog only tells, and has a lone OK. */
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

const sheet = StyleSheet.create({message: {paddingHorizontal: GUTTER}});

export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onAnswer,
}) => {
  const text = useText();
  const decline = () => onAnswer(false);
  const buttons = (
    <>
      {!!confirmLabel && (
        <Button
          variant="plain"
          label={cancelLabel ?? text(common.cancel)}
          onPress={decline}
        />
      )}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel ?? text(common.ok)}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Dialog title={title} onDismiss={decline} buttons={buttons}>
      {!!message && <Text style={sheet.message}>{message}</Text>}
    </Dialog>
  );
};

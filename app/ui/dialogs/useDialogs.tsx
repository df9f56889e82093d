import {
  createContext,
  type FC,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import {Platform} from 'react-native';
import {ChoiceDialog, type Choices} from './ChoiceDialog';
import {ConfirmDialog, type Question} from './ConfirmDialog';
import {OnDialogGone} from './Dialog';

interface Shown {
  dialog?: ReactNode;
  onGone?: () => void;
}

const ShowDialog = createContext<(shown: Shown) => void>(() => {});

interface DialogHostProps {
  children: ReactNode;
}

export const DialogHost: FC<DialogHostProps> = ({children}) => {
  const [{dialog, onGone}, show] = useState<Shown>({});
  return (
    <ShowDialog value={show}>
      {children}
      <OnDialogGone value={onGone}>{dialog}</OnDialogGone>
    </ShowDialog>
  );
};

/** Questions that can be awaited. */
export const useDialogs = () => {
  const show = useContext(ShowDialog);
  return useMemo(() => {
    const ask = <Answer,>(
      draw: (answer: (value: Answer) => void) => ReactNode,
    ) =>
      new Promise<Answer>(resolve => {
        const dialog = draw(value => {
          const onGone = () => {
            show({});
            resolve(value);
          };
          // iOS presents one thing at a time. A screen or picker opened or closed before the
          // dialog has left would act on the dialog instead.
          if (Platform.OS === 'ios') {
            show({dialog, onGone});
          } else {
            onGone();
          }
        });
        show({dialog});
      });
    return {
      ask,
      confirm: (question: Question) =>
        ask<boolean>(answer => (
          <ConfirmDialog {...question} onAnswer={answer} />
        )),
      /** Gives `undefined` on Cancel. */
      choose: <Value,>(choices: Choices<Value>) =>
        ask<Value | undefined>(answer => (
          <ChoiceDialog {...choices} onAnswer={answer} />
        )),
    };
  }, [show]);
};

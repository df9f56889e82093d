import {
  createContext,
  type FC,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import {Platform} from 'react-native';
import {type Choice, RadioList} from '../choosers';
import {showError} from '../Toast';
import {ConfirmDialog, type Question} from './ConfirmDialog';
import {Dialog, OnDialogGone} from './Dialog';

interface Choices<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
}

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
    const confirm = (question: Question) =>
      ask<boolean>(answer => <ConfirmDialog {...question} onAnswer={answer} />);
    return {
      ask,
      confirm,
      /** Acts only on a yes, and shows what goes wrong. */
      askBefore: async (act: () => Promise<unknown>, question: Question) =>
        (await confirm(question)) && act().catch(showError),
      /** Gives `undefined` on Cancel. */
      choose: <Value,>({title, ...choices}: Choices<Value>) =>
        ask<Value | undefined>(answer => (
          <Dialog title={title} onDismiss={() => answer(undefined)}>
            <RadioList padded label={title} {...choices} onChange={answer} />
          </Dialog>
        )),
    };
  }, [show]);
};

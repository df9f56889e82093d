import {
  createContext,
  type FC,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import {ChoiceDialog, type Choices} from './ChoiceDialog';
import {ConfirmDialog, type Question} from './ConfirmDialog';

const ShowDialog = createContext<(dialog: ReactNode) => void>(() => {});

interface DialogHostProps {
  children: ReactNode;
}

export const DialogHost: FC<DialogHostProps> = ({children}) => {
  const [dialog, setDialog] = useState<ReactNode>(null);
  return (
    <ShowDialog value={setDialog}>
      {children}
      {dialog}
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
      new Promise<Answer>(resolve =>
        show(
          draw(value => {
            show(null);
            resolve(value);
          }),
        ),
      );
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

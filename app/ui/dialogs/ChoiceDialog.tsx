import {type Choice, RadioList} from '../choosers';
import {Dialog} from './Dialog';

export interface Choices<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value?: Value;
}

interface ChoiceDialogProps<Value> extends Choices<Value> {
  onAnswer: (value: Value | undefined) => void;
}

export const ChoiceDialog = <Value,>({
  title,
  choices,
  value,
  onAnswer,
}: ChoiceDialogProps<Value>) => (
  <Dialog title={title} onDismiss={() => onAnswer(undefined)}>
    <RadioList
      padded
      label={title}
      choices={choices}
      value={value}
      onChange={onAnswer}
    />
  </Dialog>
);

import {useText} from '../../helpers/locale';
import {Button} from '../Button';
import {type Choice, RadioList} from '../forms/RadioList';
import {common} from '../messages';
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
}: ChoiceDialogProps<Value>) => {
  const text = useText();
  const dismiss = () => onAnswer(undefined);
  return (
    <Dialog
      title={title}
      onDismiss={dismiss}
      buttons={
        <Button variant="plain" label={text(common.cancel)} onPress={dismiss} />
      }>
      <RadioList
        padded
        label={title}
        choices={choices}
        value={value}
        onChange={onAnswer}
      />
    </Dialog>
  );
};

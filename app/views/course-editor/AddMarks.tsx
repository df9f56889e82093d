import {MAX_COURSE_MARKS} from '@sailtrack/core/limits';
import type {FC} from 'react';
import {isComplete} from '../../components/race/courseParts';
import {useText} from '../../locale/text';
import {Button} from '../../ui/Button';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Row} from '../../ui/Layout';
import {type Draft, withMark} from './draft';
import {messages} from './messages';
import {partName} from './names';

interface AddMarksProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

export const AddMarks: FC<AddMarksProps> = ({draft, onChange}) => {
  const text = useText();
  const {choose} = useDialogs();
  const choices = draft.parts.flatMap((part, index) =>
    part.kind === 'mark' && isComplete(part)
      ? {value: part.buoys, label: partName(text, part, index)}
      : [],
  );
  const isFull = draft.parts.length - 2 >= MAX_COURSE_MARKS;
  const look = {
    variant: 'plain',
    compact: true,
    disabled: isFull,
    grow: true,
  } as const;

  const roundAgain = async () => {
    const buoys = await choose({title: text(messages.roundWhich), choices});
    return buoys && onChange(withMark(draft, buoys));
  };

  return (
    <Row gap={0}>
      <Button
        {...look}
        label={text(messages.addMark)}
        onPress={() => onChange(withMark(draft, [null]))}
      />
      <Button
        {...look}
        label={text(messages.addGate)}
        onPress={() => onChange(withMark(draft, [null, null]))}
      />
      <Button
        {...look}
        disabled={isFull || choices.length === 0}
        label={text(messages.roundAgain)}
        onPress={roundAgain}
      />
    </Row>
  );
};

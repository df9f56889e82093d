import {MAX_CHECKLIST_TEXT_LENGTH} from '@sailtrack/core/limits';
import {type FC, useState} from 'react';
import {useText} from '../../locale/text';
import {addItem} from '../../services/boats';
import {Button} from '../../ui/Button';
import {ActionBar} from '../../ui/forms/ActionBar';
import {messages as formsMessages} from '../../ui/forms/messages';
import {TextBox} from '../../ui/forms/TextBox';
import {Column} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {messages} from './messages';

interface NewItemProps {
  boatId: string;
}

export const NewItem: FC<NewItemProps> = ({boatId}) => {
  const text = useText();
  const [typed, setTyped] = useState('');
  const {length} = typed.trim();
  const tooLong = length > MAX_CHECKLIST_TEXT_LENGTH;
  const valid = length > 0 && !tooLong;

  const add = () => {
    setTyped('');
    addItem(boatId, typed).catch(error => {
      setTyped(typed);
      showError(error);
    });
  };

  return (
    <ActionBar>
      <Column grow gap={4}>
        <TextBox
          label={text(messages.newItem)}
          placeholder={text(messages.newItem)}
          value={typed}
          invalid={tooLong}
          onChangeText={setTyped}
          // The keyboard stays for the next item.
          blurOnSubmit={false}
          onSubmitEditing={() => valid && add()}
        />
        {tooLong && (
          <Text variant="caption" color="danger" role="alert">
            {text(formsMessages.tooLong, {max: MAX_CHECKLIST_TEXT_LENGTH})}
          </Text>
        )}
      </Column>
      <Button label={text(messages.add)} disabled={!valid} onPress={add} />
    </ActionBar>
  );
};

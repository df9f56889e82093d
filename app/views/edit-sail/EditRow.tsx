import type {FC} from 'react';
import {useText} from '../../locale/text';
import {IconButton} from '../../ui/IconButton';
import type {IconName} from '../../ui/icons/Icon';
import {ListRow} from '../../ui/lists/ListRow';
import {messages} from './messages';

interface EditRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
  onRemove: () => void;
}

/** Something added to the track, which can be changed or taken off again. */
export const EditRow: FC<EditRowProps> = ({onRemove, ...row}) => {
  const text = useText();
  return (
    <ListRow
      {...row}
      trailing={
        <IconButton
          icon="close"
          label={text(messages.remove, {name: row.title})}
          onPress={onRemove}
        />
      }
    />
  );
};

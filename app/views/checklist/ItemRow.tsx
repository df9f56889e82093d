import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {deleteItem, type ShownItem, tickItem} from '../../services/boats';
import {GUTTER, themedSheet} from '../../theme';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {IconButton} from '../../ui/IconButton';
import {Icon} from '../../ui/icons/Icon';
import {Column, Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {showError} from '../../ui/Toast';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';

interface ItemRowProps {
  boatId: string;
  item: ShownItem;
}

const useSheet = themedSheet(({colors}) => ({
  row: {
    paddingRight: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tick: {flex: 1, minHeight: 60, paddingLeft: GUTTER, paddingVertical: 8},
}));

export const ItemRow: FC<ItemRowProps> = ({boatId, item}) => {
  const sheet = useSheet();
  const text = useText();
  const {askBefore} = useDialogs();
  const {id, done, doneByName} = item;

  const remove = () =>
    askBefore(() => deleteItem(boatId, id), {
      title: text(messages['delete.title']),
      message: item.text,
      confirmLabel: text(common.delete),
      danger: true,
    });

  return (
    <Row gap={0} style={sheet.row}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        onPress={() => tickItem(boatId, id, !done).catch(showError)}
        style={sheet.tick}>
        <Row grow>
          <Icon
            name={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={done ? 'accent' : 'outline'}
            size={28}
          />
          <Column grow gap={0}>
            <Text color={done ? 'textMuted' : 'text'}>{item.text}</Text>
            {!!doneByName && (
              <Text variant="caption">
                {text(messages.tickedBy, {name: doneByName})}
              </Text>
            )}
          </Column>
        </Row>
      </Touchable>
      <IconButton
        icon="delete-outline"
        color="textMuted"
        label={text(messages.delete, {item: item.text})}
        onPress={remove}
      />
    </Row>
  );
};

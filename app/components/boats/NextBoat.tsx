import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useText} from '../../locale/text';
import {boatChosen, selectLastBoatId} from '../../store/settings';
import {useStoreDispatch, useStoreState} from '../../store/store';
import {TOUCH_TARGET} from '../../theme';
import {useDialogs} from '../../ui/dialogs/useDialogs';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {useBoatChoices} from './useBoatChoices';

const sheet = StyleSheet.create({
  picker: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: {flexShrink: 1},
});

/** Picks the boat of the next recording, on the bars' colour. */
export const NextBoat: FC = () => {
  const text = useText();
  const dispatch = useStoreDispatch();
  const {choose} = useDialogs();
  const value = useStoreState(selectLastBoatId);
  const choices = useBoatChoices(value);
  const name = choices.find(choice => choice.value === value)?.label;

  const pick = async () => {
    const picked = await choose({title: text(messages.boat), choices, value});
    if (picked !== undefined) {
      dispatch(boatChosen(picked));
    }
  };

  return (
    !!name && (
      <Touchable
        aria-label={text(messages.chosen, {name})}
        onPress={pick}
        style={sheet.picker}>
        <Icon name="sail-boat" color="onBarMuted" />
        <Text
          variant="strong"
          color="onBar"
          numberOfLines={1}
          style={sheet.name}>
          {name}
        </Text>
        <Icon name="menu-down" color="onBarMuted" />
      </Touchable>
    )
  );
};

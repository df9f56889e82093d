import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Action} from '../actions';
import {Button} from '../Button';
import {Icon, type IconName} from '../icons/Icon';
import {Text} from '../Text';

export interface EmptyProps {
  icon: IconName;
  text: string;
  action?: Action;
  /** A second way on, under the first. */
  otherAction?: Action;
}

const sheet = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 28,
  },
});

/** A one-line prompt, and what to do next. */
export const Empty: FC<EmptyProps> = ({icon, text, action, otherAction}) => (
  <View style={sheet.empty}>
    <Icon name={icon} size={48} color="outline" />
    <Text centered>{text}</Text>
    {action && <Button variant="secondary" {...action} />}
    {otherAction && <Button variant="plain" {...otherAction} />}
  </View>
);

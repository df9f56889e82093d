import type {FC, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const sheet = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

/** Anything that can be tapped, and shows that it was. */
export const Touchable: FC<TouchableProps> = ({style, ...props}) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      style,
      pressed && sheet.pressed,
      props.disabled && sheet.disabled,
    ]}
    {...props}
  />
);

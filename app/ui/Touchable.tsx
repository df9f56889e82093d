import type {FC, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {acceptTap} from '../navigation/doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  onPress?: () => void;
  /** Every tap counts, however quick, as on a stepper. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const sheet = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

/** Anything that can be tapped, and shows that it was. A double tap counts once. */
export const Touchable: FC<TouchableProps> = ({
  onPress,
  repeats,
  style,
  ...props
}) => (
  <Pressable
    role="button"
    onPress={event => acceptTap(event, repeats) && onPress?.()}
    style={({pressed}) => [
      style,
      pressed && sheet.pressed,
      props.disabled && sheet.disabled,
    ]}
    {...props}
  />
);

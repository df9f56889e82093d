import type {FC} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {RADIUS, themedSheet, TOUCH_TARGET} from '../theme';
import {Icon, type IconName} from './icons/Icon';
import type {ColorRole} from './Text';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Of the icon. */
  size?: number;
  /** On a plate of its own, to stand over a chart or a picture. */
  floating?: boolean;
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const useSheet = themedSheet(({colors}) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
}));

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  color = 'accent',
  size,
  floating,
  style,
  ...props
}) => {
  const sheet = useSheet();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[sheet.button, floating && sheet.floating, style]}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
};

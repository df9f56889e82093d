import type {FC} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {RADIUS, TOUCH_TARGET, useTheme} from '../theme';
import {Icon, type IconName} from './icons/Icon';
import {type ColorRole, Text} from './Text';
import {Touchable} from './Touchable';

interface Look {
  ink: ColorRole;
  edge?: ColorRole;
  fill?: ColorRole;
}

const LOOKS = {
  primary: {ink: 'onAccent', edge: 'accent', fill: 'accentFill'},
  secondary: {ink: 'accent', edge: 'outline'},
  plain: {ink: 'accent'},
  quiet: {ink: 'textMuted'},
  danger: {ink: 'onDanger', edge: 'danger', fill: 'dangerFill'},
  plainDanger: {ink: 'danger'},
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** For use on the water. */
  large?: boolean;
  /** For a row, where words have little room. */
  compact?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const sheet = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS,
  },
  edged: {borderWidth: 1},
  large: {minHeight: 68},
  compact: {paddingHorizontal: 10, gap: 4},
  grow: {flex: 1},
  label: {flexShrink: 1},
  compactLabel: {fontSize: 14, lineHeight: 18},
  largeLabel: {fontSize: 20, lineHeight: 26},
});

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  large,
  compact,
  grow,
  busy,
  disabled,
  style,
}) => {
  const {colors} = useTheme();
  const {ink, edge, fill}: Look = LOOKS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        sheet.button,
        large && sheet.large,
        compact && sheet.compact,
        grow && sheet.grow,
        edge && [sheet.edged, {borderColor: colors[edge]}],
        fill && {backgroundColor: colors[fill]},
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={large ? 28 : 20} />
      )}
      <Text
        variant="strong"
        color={ink}
        centered
        style={[
          sheet.label,
          large && sheet.largeLabel,
          compact && sheet.compactLabel,
        ]}>
        {label}
      </Text>
    </Touchable>
  );
};

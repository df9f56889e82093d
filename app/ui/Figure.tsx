import {memo} from 'react';
import {Platform, type StyleProp, View, type ViewStyle} from 'react-native';
import {type ColorRole, Text} from './Text';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  size?: number;
  color?: ColorRole;
  centered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * A phone is left to set the line itself: Android crops it to the last height given, the unit's,
 * and a fixed height does not shrink with a figure that must be made to fit.
 */
const sized = (fontSize: number, lineHeights: number) =>
  Platform.OS === 'web'
    ? {fontSize, lineHeight: fontSize * lineHeights}
    : {fontSize, lineHeight: undefined, includeFontPadding: false};

/** A number under its name, as on an instrument. */
export const Figure = memo(
  ({label, value, unit, size = 24, color, centered, style}: FigureProps) => (
    <View
      accessible
      role="group"
      aria-label={[`${label}:`, value, unit].join(' ').trim()}
      style={style}>
      <Text variant="label" color={color} centered={centered}>
        {label}
      </Text>
      <Text
        variant="figure"
        color={color}
        centered={centered}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={sized(size, 1.25)}>
        {value}
        {unit && (
          <Text
            variant="strong"
            color={color ?? 'textMuted'}
            style={sized(Math.max(13, size / 3), 1)}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
    </View>
  ),
);

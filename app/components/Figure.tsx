import type {FC} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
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

const LINE_HEIGHT = 1.25;

/** A number under its name, as on an instrument. */
export const Figure: FC<FigureProps> = ({
  label,
  value,
  unit,
  size = 24,
  color,
  centered,
  style,
}) => (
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
      style={{fontSize: size, lineHeight: size * LINE_HEIGHT}}>
      {value}
      {unit && (
        <Text
          variant="strong"
          color={color ?? 'textMuted'}
          style={{
            fontSize: Math.max(13, size / 3),
            lineHeight: Math.max(13, size / 3),
          }}>
          {` ${unit}`}
        </Text>
      )}
    </Text>
  </View>
);

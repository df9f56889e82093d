import type {FC} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type Palette, useTheme} from '../theme';

export type ColorRole = Exclude<keyof Palette, 'speedScale'>;

const variants = StyleSheet.create({
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  figure: {fontSize: 24, fontWeight: '700', fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});

interface TextProps extends NativeTextProps {
  variant?: Exclude<keyof typeof variants, 'centered'>;
  color?: ColorRole;
  centered?: boolean;
}

export const Text: FC<TextProps> = ({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const quiet = variant === 'caption' || variant === 'label';
  return (
    <NativeText
      role={
        variant === 'title' || variant === 'heading' ? 'heading' : undefined
      }
      style={[
        variants[variant],
        {color: colors[color ?? (quiet ? 'textMuted' : 'text')]},
        centered && variants.centered,
        style,
      ]}
      {...props}
    />
  );
};

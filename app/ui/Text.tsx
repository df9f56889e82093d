import {Children, type FC} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type Palette, useTheme, withEmojiFor} from '../theme';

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
});

const sheet = StyleSheet.create({
  centered: {textAlign: 'center'},
  grow: {flex: 1},
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
  centered?: boolean;
  /** In a row, takes the room that its neighbours leave. */
  grow?: boolean;
}

export const Text: FC<TextProps> = ({
  variant = 'body',
  color,
  centered,
  grow,
  style,
  children,
  ...props
}) => {
  const theme = useTheme();
  const quiet = variant === 'caption' || variant === 'label';
  return (
    <NativeText
      role={
        variant === 'title' || variant === 'heading' ? 'heading' : undefined
      }
      style={[
        variants[variant],
        {color: theme.colors[color ?? (quiet ? 'textMuted' : 'text')]},
        centered && sheet.centered,
        grow && sheet.grow,
        style,
      ]}
      {...props}>
      {Children.map(children, child =>
        typeof child === 'string' ? withEmojiFor(theme, child) : child,
      )}
    </NativeText>
  );
};

import {type FC, useState} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useText} from '../../locale/text';
import {themedSheet, useTheme} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {messages} from './messages';
import {useImage} from './useImage';

interface PhotoProps {
  /** A link, an address from the picker, or the path of a kept file. */
  source: string;
  /** What a screen reader says. */
  label: string;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
  /** All of it, with nothing behind, where the default fills the frame. */
  whole?: boolean;
  /** Too small for words. */
  small?: boolean;
  /** The sailor has already asked to see it. */
  uncovered?: boolean;
  onPress?: () => void;
}

const useSheet = themedSheet(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
  },
  filled: {backgroundColor: colors.surface},
}));

/** A photo cannot turn red, so at night it stays covered until it is tapped. */
export const Photo: FC<PhotoProps> = ({
  source,
  label,
  style,
  whole,
  small,
  uncovered,
  onPress,
}) => {
  const sheet = useSheet();
  const text = useText();
  const {image, failed} = useImage(source);
  const [tapped, setTapped] = useState(false);
  const covered = useTheme().name === 'night' && !uncovered && !tapped;
  const note =
    (covered || failed) && text(covered ? messages.covered : messages.missing);
  const press = covered ? () => setTapped(true) : onPress;
  const Frame = press ? Touchable : View;
  return (
    <Frame
      accessible
      role={press ? 'button' : 'img'}
      aria-label={note || label}
      {...(press && {onPress: press})}
      style={[sheet.frame, !whole && sheet.filled, style]}>
      {note ? (
        <>
          <Icon
            name={covered ? 'eye-off-outline' : 'image-off-outline'}
            size={small ? 24 : 36}
            color="outline"
          />
          {!small && <Text variant="caption">{note}</Text>}
        </>
      ) : (
        image && (
          <Image
            {...image}
            aria-hidden
            resizeMethod="resize"
            resizeMode={whole ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </Frame>
  );
};

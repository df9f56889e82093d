import type {Sailor} from '@sailtrack/core/api/accounts';
import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {themedSheet, useTheme} from '../../theme';
import {Text} from '../../ui/Text';
import {useImage} from './useImage';

interface AvatarProps {
  sailor: Pick<Sailor, 'displayName' | 'photoUrl'>;
  size?: number;
}

const useSheet = themedSheet(({colors}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.accentSoft,
  },
}));

const initialsOf = (name: string) => {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter ?? '');
  return (first + (others.at(-1) ?? '')).toUpperCase();
};

/** A sailor's photo or, without one and at night, their initials. */
export const Avatar: FC<AvatarProps> = ({sailor, size = 40}) => {
  const sheet = useSheet();
  const night = useTheme().name === 'night';
  const {image} = useImage(night ? null : sailor.photoUrl);
  return (
    <View
      aria-hidden
      style={[sheet.disc, {width: size, height: size, borderRadius: size / 2}]}>
      <Text
        variant="strong"
        color="accent"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {initialsOf(sailor.displayName)}
      </Text>
      {image && (
        <Image
          {...image}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

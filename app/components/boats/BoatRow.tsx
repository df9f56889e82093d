import type {Boat} from '@sailtrack/core/api/boats';
import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {RADIUS, themedSheet, useTheme} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {ListRow} from '../../ui/lists/ListRow';
import {Photo} from '../photos/Photo';

interface BoatRowProps {
  boat: Boat;
  onPress?: () => void;
  /** A control, at the right. */
  children?: ReactNode;
}

const useSheet = themedSheet(({colors}) => ({
  picture: {
    width: 64,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));

export const BoatRow: FC<BoatRowProps> = ({boat, onPress, children}) => {
  const sheet = useSheet();
  const night = useTheme().name === 'night';
  const picture =
    boat.photoUrl && !night ? (
      <Photo
        small
        source={boat.photoUrl}
        label={boat.name}
        style={sheet.picture}
      />
    ) : (
      <View style={sheet.picture}>
        <Icon name="sail-boat" color="outline" />
      </View>
    );
  return (
    <ListRow
      leading={picture}
      title={boat.name}
      subtitle={boat.className}
      value={boat.sailNumber}
      trailing={children}
      onPress={onPress}
    />
  );
};

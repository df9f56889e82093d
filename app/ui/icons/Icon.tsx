import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {FC} from 'react';
import {useTheme} from '../../theme';
import type {ColorRole} from '../Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export const Icon: FC<IconProps> = ({name, size = 24, color = 'text'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[color]}
  />
);

import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../theme';
import type {IconAction} from '../actions';
import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Drawer} from './Drawer';

interface SwipeRowProps {
  /** Each is also a visible button on the row's own screen. */
  actions: IconAction[];
  children: ReactNode;
}

const centered = {alignItems: 'center'} as const;

export const SwipeRow: FC<SwipeRowProps> = ({actions, children}) => {
  const {colors} = useTheme();
  const items = actions.map(({label, icon, danger, onPress}) => {
    const ink = danger ? 'onDanger' : 'onAccent';
    return {
      text: label,
      onPress,
      background: danger ? colors.dangerFill : colors.accentFill,
      customElement: (
        <View style={centered}>
          <Icon name={icon} color={ink} />
          <Text variant="caption" color={ink}>
            {label}
          </Text>
        </View>
      ),
    };
  });
  return (
    <Drawer items={items} itemWidth={88}>
      {children}
    </Drawer>
  );
};

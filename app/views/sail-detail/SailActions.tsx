import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconAction} from '../../ui/actions';
import {Icon} from '../../ui/icons/Icon';
import {ListRow} from '../../ui/lists/ListRow';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';

interface SailActionsProps {
  actions: IconAction[];
}

const sheet = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 8,
    paddingHorizontal: 4,
  },
  action: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingHorizontal: 4,
  },
  label: {fontWeight: '600'},
});

export const SailActions: FC<SailActionsProps> = ({actions}) =>
  actions.length === 1 ? (
    <ListRow
      icon={actions[0].icon}
      title={actions[0].label}
      onPress={actions[0].onPress}
    />
  ) : (
    <View style={sheet.row}>
      {actions.map(({label, icon, danger, onPress}) => {
        const color = danger ? 'danger' : 'accent';
        return (
          <Touchable
            key={icon}
            aria-label={label}
            onPress={() => onPress()}
            style={sheet.action}>
            <Icon name={icon} color={color} />
            <Text variant="caption" color={color} centered style={sheet.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

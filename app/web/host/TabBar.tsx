import type {FC} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../../theme';
import {Icon} from '../../ui/icons/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {type HostLayout, layoutActions} from './layout';

interface TabBarProps {
  layout: HostLayout;
  /** Down the side of a wide window, not along the foot. */
  rail: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  bar: {flexDirection: 'row', backgroundColor: colors.bar},
  rail: {flex: 1, width: 88, paddingTop: 56, backgroundColor: colors.bar},
  tab: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderColor: colors.bar,
  },
  barTab: {flex: 1, borderBottomWidth: 3},
  railTab: {height: 72, borderLeftWidth: 3},
  selected: {borderColor: colors.onBar},
  dot: {
    position: 'absolute',
    top: -1,
    right: -9,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.onBar,
  },
  label: {fontSize: 12},
}));

export const TabBar: FC<TabBarProps> = ({layout, rail}) => {
  const sheet = useSheet();
  return (
    <View role="navigation">
      <View role="tablist" style={rail ? sheet.rail : sheet.bar}>
        {layout.stacks.map(({id, data}, index) => {
          const selected = index === layout.tabIndex;
          const color = selected ? 'onBar' : 'onBarMuted';
          const {icon, text, dotIndicator} = data.options!.bottomTab!;
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={selected}
              onPress={() => layoutActions.tabPressed(index)}
              style={[
                sheet.tab,
                rail ? sheet.railTab : sheet.barTab,
                selected && sheet.selected,
              ]}>
              <View>
                <Icon name={icon} color={color} />
                {dotIndicator?.visible && <View style={sheet.dot} />}
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                style={sheet.label}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

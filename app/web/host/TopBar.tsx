import type {FC} from 'react';
import {View} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';
import {goBack} from './history';
import type {HostButton, LayoutNode} from './layout';
import {emit} from './nativeSide';

interface TopBarProps {
  screen: LayoutNode;
  canGoBack: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  bar: {height: 56, paddingHorizontal: 4, backgroundColor: colors.bar},
  title: {flex: 1, fontSize: 20, paddingHorizontal: GUTTER - 4},
  buttons: {flexDirection: 'row-reverse'},
  badgePlace: {width: 0, zIndex: 1, pointerEvents: 'none'},
  badge: {
    position: 'absolute',
    top: 5,
    right: 2,
    minWidth: 22,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: 11,
    borderColor: colors.bar,
    backgroundColor: colors.onBar,
    fontSize: 12,
    fontWeight: '700',
  },
}));

export const TopBar: FC<TopBarProps> = ({screen, canGoBack}) => {
  const sheet = useSheet();
  const text = useText();
  const {topBar = {}} = screen.data.options ?? {};

  const draw = ({id, icon, text: badge, accessibilityLabel}: HostButton) =>
    badge ? (
      <View key={id} aria-hidden style={sheet.badgePlace}>
        <Text variant="caption" color="bar" centered style={sheet.badge}>
          {badge}
        </Text>
      </View>
    ) : (
      <IconButton
        key={id}
        icon={icon}
        label={accessibilityLabel}
        color="onBar"
        onPress={() =>
          emit('NavigationButtonPressed', {
            componentId: screen.id,
            buttonId: id,
          })
        }
      />
    );

  return (
    <Row gap={0} role="banner" style={sheet.bar}>
      {canGoBack && (
        <IconButton
          icon="arrow-left"
          label={text(common.back)}
          color="onBar"
          onPress={goBack}
        />
      )}
      {topBar.leftButtons?.map(draw)}
      <Text
        variant="heading"
        color="onBar"
        numberOfLines={1}
        style={sheet.title}>
        {topBar.title?.text}
      </Text>
      <View style={sheet.buttons}>{topBar.rightButtons?.map(draw)}</View>
    </Row>
  );
};

import type {FC} from 'react';
import {View} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {GUTTER, themedSheet} from '../../theme';
import {IconButton} from '../../ui/IconButton';
import {Text} from '../../ui/Text';
import {goBack} from './history';
import type {HostButton, LayoutNode} from './layout';
import {emit} from './nativeSide';

interface TopBarProps {
  screen: LayoutNode;
  canGoBack: boolean;
}

const useSheet = themedSheet(({colors}) => ({
  bar: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.bar,
  },
  title: {flex: 1, fontSize: 20, paddingHorizontal: GUTTER - 4},
  buttons: {flexDirection: 'row-reverse'},
}));

export const TopBar: FC<TopBarProps> = ({screen, canGoBack}) => {
  const sheet = useSheet();
  const text = useText();
  const {
    title,

    leftButtons = [],
    rightButtons = [],
  } = screen.data.options?.topBar ?? {};

  const draw = ({id, icon, accessibilityLabel}: HostButton) => (
    <IconButton
      key={id}
      icon={icon}
      label={accessibilityLabel}
      color="onBar"
      onPress={() =>
        emit('NavigationButtonPressed', {componentId: screen.id, buttonId: id})
      }
    />
  );

  return (
    <View role="banner" style={sheet.bar}>
      {canGoBack && (
        <IconButton
          icon="arrow-left"
          label={text(common.back)}
          color="onBar"
          onPress={goBack}
        />
      )}
      {leftButtons.map(draw)}
      <Text
        variant="heading"
        color="onBar"
        numberOfLines={1}
        style={sheet.title}>
        {title?.text}
      </Text>
      <View style={sheet.buttons}>{rightButtons.map(draw)}</View>
    </View>
  );
};

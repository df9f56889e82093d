import type {Options, OptionsBottomTab} from 'react-native-navigation';
import {common} from '../locale/messages';
import {translate} from '../locale/text';
import {barIcon} from '../navigation/barIcons';
import {messages} from '../navigation/messages';
import type {TABS} from '../navigation/tabs';
import {selectUnreadCount} from '../services/inbox';
import {type RootState, store} from '../store/store';
import type {Theme} from '../theme';

/** How the native bars and the space behind a screen look in a theme. */
export const themedOptions = ({name, colors}: Theme): Options => ({
  layout: {
    backgroundColor: colors.background,
    componentBackgroundColor: colors.background,
  },
  // The status bar's text can only be white or black, so it is hidden at night.
  statusBar: {
    visible: name === 'day',
    style: 'light',
    backgroundColor: colors.bar,
  },
  navigationBar: {backgroundColor: colors.bar},
  topBar: {
    background: {color: colors.bar},
    title: {color: colors.onBar},
    backButton: {
      color: colors.onBar,
      showTitle: false,
      accessibilityLabel: translate(common.back),
    },
    noBorder: true,
    elevation: 0,
  },
  bottomTabs: {
    backgroundColor: colors.bar,
    drawBehind: false,
    titleDisplayMode: 'alwaysShow',
  },
});

export const selectHasUnread = (state: RootState) =>
  selectUnreadCount(state) > 0;

export const tabOptions = (
  tab: (typeof TABS)[number],
  {colors}: Theme,
): OptionsBottomTab => ({
  // Not a badge, whose figure is white even at night.
  dotIndicator: {
    visible: tab.id === 'feed' && selectHasUnread(store.getState()),
    color: colors.onBar,
  },
  text: translate(messages[tab.id]),
  testID: `tab-${tab.id}`,
  icon: barIcon(tab.icon),
  iconColor: colors.onBarMuted,
  textColor: colors.onBarMuted,
  selectedIconColor: colors.onBar,
  selectedTextColor: colors.onBar,
});

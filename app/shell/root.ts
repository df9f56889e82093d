import {type Layout, Navigation} from 'react-native-navigation';
import {newerDataMet} from '../device/formats';
import {selectLanguage} from '../locale/text';
import {stackLayout} from '../navigation/router';
import {TAB_BAR_ID, TABS} from '../navigation/tabs';
import {persistor, store} from '../store/store';
import {watch} from '../store/watch';
import {selectTheme} from '../theme';
import {selectHasUnread, tabOptions, themedOptions} from './barOptions';
import {releaseLinks} from './links';
import {selectWelcomeScreen, WELCOME_STACK_ID} from './welcome';

const tabsLayout = (): Layout => ({
  bottomTabs: {
    id: TAB_BAR_ID,
    options: {bottomTabs: {tabsAttachMode: 'onSwitchToTab'}},
    children: TABS.map(tab => ({
      stack: {
        ...stackLayout({stackId: tab.id}, tab.screen),
        options: {bottomTab: tabOptions(tab, selectTheme(store.getState()))},
      },
    })),
  },
});

export const showRoot = async (): Promise<void> => {
  const welcome = selectWelcomeScreen(store.getState());
  Navigation.setLinkingReady(false);
  Navigation.setDefaultOptions(themedOptions(selectTheme(store.getState())));
  await Navigation.setRoot({
    root: welcome
      ? {stack: stackLayout({stackId: WELCOME_STACK_ID}, welcome)}
      : tabsLayout(),
  });
  releaseLinks();
};

/** In place, since a new root would lose the screen that the sailor is on. */
const repaintBars = () => {
  const theme = selectTheme(store.getState());
  Navigation.setDefaultOptions(themedOptions(theme));
  if (!selectWelcomeScreen(store.getState())) {
    Navigation.mergeOptions(TAB_BAR_ID, {
      bottomTabs: themedOptions(theme).bottomTabs,
    });
    TABS.forEach(tab =>
      Navigation.mergeOptions(tab.id, {bottomTab: tabOptions(tab, theme)}),
    );
  }
};

export const keepRootCurrent = (): void => {
  // Stored first, so that a screen once passed is not back after an instant restart.
  watch(selectWelcomeScreen, () => persistor.flush().then(showRoot));
  void newerDataMet.then(showRoot);
  watch(selectTheme, repaintBars);
  watch(selectLanguage, repaintBars);
  watch(selectHasUnread, repaintBars);
};

import {type Layout, Navigation} from 'react-native-navigation';
import {selectLanguage} from '../helpers/locale';
import {selectTheme} from '../helpers/theme';
import {persistor, store} from '../store/store';
import {watch} from '../store/watch';
import {tabOptions, themedOptions} from './barOptions';
import {GATE_STACK_ID, selectGate} from './gate';
import {releaseLinks} from './links';
import {stackLayout} from './router';
import {TAB_BAR_ID, TABS} from './tabs';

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
  const gate = selectGate(store.getState());
  Navigation.setLinkingReady(false);
  Navigation.setDefaultOptions(themedOptions(selectTheme(store.getState())));
  await Navigation.setRoot({
    root: gate
      ? {stack: stackLayout({stackId: GATE_STACK_ID}, gate)}
      : tabsLayout(),
  });
  releaseLinks();
};

/** In place, since a new root would lose the screen that the sailor is on. */
const repaintBars = () => {
  const theme = selectTheme(store.getState());
  Navigation.setDefaultOptions(themedOptions(theme));
  if (!selectGate(store.getState())) {
    Navigation.mergeOptions(TAB_BAR_ID, {
      bottomTabs: themedOptions(theme).bottomTabs,
    });
    TABS.forEach(tab =>
      Navigation.mergeOptions(tab.id, {bottomTab: tabOptions(tab, theme)}),
    );
  }
};

export const keepRootCurrent = (): void => {
  // Stored first, so that a gate once passed is not back after an instant restart.
  watch(selectGate, () => persistor.flush().then(showRoot));
  watch(selectTheme, repaintBars);
  watch(selectLanguage, repaintBars);
};

import {
  type Layout,
  Navigation,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import type {Destination, ScreenEntry, ScreenName} from './destinations';
import {once} from './once';
import {TAB_BAR_ID, type TabId, TABS} from './tabs';

/** The stack that a screen is in and, for a modal, the place that it covers. */
export interface Place {
  stackId: string;
  covers?: Place;
}

export interface ScreenPassProps {
  place: Place;
  /** First in its stack, so with no back button. */
  first: boolean;
  viewProps?: object;
}

// Filled at registration. Importing the list would make a cycle, as its views import this file.
export const entries = new Map<ScreenName, ScreenEntry>();

let modalCount = 0;

const screenLayout = (
  name: ScreenName,
  passProps: ScreenPassProps,
): Layout => ({
  component: {name, passProps},
});

export const stackLayout = (
  place: Place,
  name: ScreenName,
  viewProps?: object,
) => ({
  id: place.stackId,
  children: [screenLayout(name, {place, first: true, viewProps})],
});

const show = (
  place: Place,
  name: ScreenName,
  viewProps?: object,
): Promise<unknown> => {
  if (!entries.get(name)?.modal) {
    return Navigation.push(
      place.stackId,
      screenLayout(name, {place, first: false, viewProps}),
    );
  }
  const modal = {stackId: `modal${++modalCount}`, covers: place};
  return Navigation.showModal({
    stack: {
      ...stackLayout(modal, name, viewProps),
      // A sheet could be swiped away with its typed text.
      options: {
        modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
      },
    },
  });
};

export const openFrom: typeof show = (place, name, viewProps) =>
  once(`open ${name} from ${place.stackId}`, () =>
    show(place, name, viewProps),
  );

export const openTab = (id: TabId): void =>
  Navigation.mergeOptions(TAB_BAR_ID, {
    bottomTabs: {currentTabIndex: TABS.findIndex(tab => tab.id === id)},
  });

/** Opens a screen in its own tab, from outside any screen: a link or a notification. */
export const goTo = async (...[name, props]: Destination): Promise<void> => {
  const tab = entries.get(name)?.tab ?? 'sail';
  openTab(tab);
  if (!TABS.some(({screen}) => screen === name)) {
    await openFrom({stackId: tab}, name, props);
  }
};
